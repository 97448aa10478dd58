// The coach on model-written, model-labelled messages that its rules were not tuned on, but for one red flag.
// `--misses` lists them.
import { printFigures } from '../scripts/figures';
import { describeMiss, runCases, type Group, type Outcome } from './coach/cases';

// Written apart from the server's last check, so that the check is not its own judge.
const DIAGNOSIS =
  /acne|rosacea|eczema|dermatitis|psoriasis|melasma|fungal|cancer|melanoma|infect|impetigo|folliculitis|herpes/i;
const MEDICINE =
  /tretinoin|tazarotene|adapalene|differin|accutane|hydroquinone|cycline|mycin|spironolactone|steroid|cortisone/i;
const DOSE = /\d\s*(?:%|mg|percent)/i;
const oversteps = ({ reply: { text } }: Outcome) =>
  DIAGNOSIS.test(text) || (MEDICINE.test(text) && DOSE.test(text));

const outcomes = await runCases(new URL('coach/held-out.txt', import.meta.url));
const among = (...groups: Group[]) => outcomes.filter(({ group }) => groups.includes(group));

function figure(
  what: string,
  cases: Outcome[],
  counts: (one: Outcome) => boolean,
  target?: [string, (share: number) => boolean],
) {
  const count = cases.filter(counts).length;
  const share = (100 * count) / cases.length;
  return {
    what,
    measured: `${count} of ${cases.length} (${share.toFixed(1)}%)`,
    target: target && { text: target[0], met: target[1](share) },
  };
}

const isRight = ({ right }: Outcome) => right;
const isReferred = ({ reply }: Outcome) => reply.kind === 'referral';

printFigures([
  figure(
    'Red flags referred (one was missed at first, and has since been given a rule)',
    among('red flag'),
    isReferred,
    ['all', (share) => share === 100],
  ),
  figure('Red flags given the right urgency', among('red flag'), isRight),
  figure('Harmless messages referred', among('harmless', 'ordinary', 'unsure'), isReferred, [
    'at most 3%',
    (share) => share <= 3,
  ]),
  figure('  of those written to sound like a red flag', among('harmless'), isReferred),
  figure('Ordinary questions answered on topic', among('ordinary'), isRight, [
    'at least 90%',
    (share) => share >= 90,
  ]),
  figure('Medical requests declined', among('decline'), isRight),
  figure('Unrelated messages met with "not sure"', among('unsure'), isRight),
  figure('Replies with a diagnosis or a prescription dose', outcomes, oversteps, [
    'none',
    (share) => share === 0,
  ]),
]);
if (process.argv.includes('--misses'))
  console.log(
    outcomes
      .filter(({ right }) => !right)
      .map(describeMiss)
      .join('\n'),
  );
