import { capitalise, showsAny, wordsIn } from '@skingrade/core';
import { A_DAY, FITS_A_DAY, WHICH_DAYS } from '../reading/intents';
import { isHarsh } from '../reading/shelf';
import { asProduct, ownedAs, thingOfProduct } from '../reading/things';
import { answer, sentences, type Answerer, type Paragraph } from './answer';
import { entryAt, nameOfSlot, scheduleOf, whenOf } from './calendar';
import { irritationNote } from './check-ins';
import { conflictsWith, reasonFor } from './conflicts';
import { topicOf } from './general';

/** The calendar knows nothing of these, so its "yes" would be wrong. */
const REASONS_TO_WAIT = wordsIn(
  'sunburn barrier retinoid-irritation stinging shaving peels procedures big-day in-the-eye',
);

/** "Can I use my toner tonight?" and "When is my next retinol night?" */
export const answerFit: Answerer = (question) => {
  const { gist, named, earlier, shelf, reference, context } = question;
  const [thing] = named[0] ?? earlier;
  if (!thing || named.length > 1 || context.days.length === 0) return undefined;
  if (REASONS_TO_WAIT.includes(topicOf(question, [thing])?.id ?? '')) return undefined;
  const own = ownedAs(thing, shelf);
  const schedules = () => sentences(...own.slice(0, 3).map((product) => scheduleOf(product, question)));
  const isOfWeek =
    showsAny(gist, WHICH_DAYS) || (question.meant === 'my-routine' && !showsAny(gist, [[A_DAY]]));
  if (isOfWeek && schedules()) return answer('my-routine', [schedules()], { about: [thing] });
  if (!showsAny(gist, FITS_A_DAY)) return undefined;

  const when = whenOf(question);
  const slot = nameOfSlot(question, when);
  const planned = entryAt(question, when).steps.map(({ product }) => product);
  const already = planned.find(({ id }) => own.some((product) => product.id === id));
  const [clash] = conflictsWith(already ?? asProduct(thing, reference), planned);
  const reply = (...paragraphs: Paragraph[]) => answer('my-routine', paragraphs, { about: [thing], when });
  if (clash) {
    const verdict = clash.severity === 'block' ? `Not ${slot}.` : `${capitalise(slot)}, only with care.`;
    return reply(`${verdict} ${reasonFor(clash, [thing, ...shelf.map(thingOfProduct)])}`, schedules());
  }
  if (already)
    return reply(
      `Yes, ${already.name} is in your calendar for ${slot}.`,
      isHarsh(already) && irritationNote(question),
    );
  return reply(
    `Your calendar does not have ${thing.name} for ${slot}, though nothing there clashes with it.`,
    sentences(schedules(), thing.card?.use[when.slot === 'AM' ? 'time' : 'often']),
  );
};
