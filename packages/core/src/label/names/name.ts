import { displayName, hasLetters, keyOf } from '../keys';
import { familyIdentity, type Spelling } from '../lexicon';
import { findAmounts, withoutAmounts, type Amount } from '../text/amounts';
import { bracketPairs, splitBrackets } from '../text/brackets';
import { isCompound, isProse } from '../text/prose';
import { tidy } from '../text/tidy';
import type { Span } from '../types';
import { identify, plainName } from './identify';
import { closeUp } from './line-breaks';
import { makePart, type Part, type Reading } from './parts';
import { correct } from './spelling';

/** A vitamin is a family of ingredients, so the user says which one the pack means. */
const VITAMIN_FORMS = new Map([
  ['a', ['Retinol', 'Retinyl Palmitate', 'Retinal']],
  ['c', ['Ascorbic Acid', 'Ascorbyl Glucoside', 'Sodium Ascorbyl Phosphate']],
]);
const VITAMIN = /^vit(?:amin[ae]?)?([ac])$/;

const IN_WORD_BREAK = /(?<=[a-z])\n(?=[a-z])|(?<=[A-Z])\n(?=[A-Z])/;

/** Past this, text is several names or none, or else a ferment of dozens of plants. */
const LONGEST_NAME = 400;

/** In `Parfum (100% natural)`, the amount describes the remark and is no dose. */
function doseAmong(amounts: Amount[], text: string): number | null {
  const pairs = bracketPairs(text);
  const dose = amounts.find(({ start, end, percent }) => {
    const pair = pairs.find(([open, close]) => open < start && end <= close);
    return (
      percent !== null && (!pair || !/^\s*(?![abp]ha\b|vit|active\b)[a-z]/i.test(text.slice(end, pair[1])))
    );
  });
  return dose?.percent ?? null;
}

/** The name itself, without the marks, amounts and remarks at either end. */
function coreOf(text: string): Span {
  const { outer } = splitBrackets(text);
  const start = outer.search(/[^\s*+-]/);
  let end = outer.length;
  while (end > start && /[\s*+]/.test(outer.charAt(end - 1))) end--;
  return [start, end];
}

/** The text with another name for the one at this span, which keeps its amount and remarks. */
export function withNameAt(text: string, [from, to]: Span, name: string): string {
  const printed = tidy(text.slice(from, to));
  const [start, end] = coreOf(withoutAmounts(printed, findAmounts(printed)));
  return text.slice(0, from + start) + name + text.slice(from + end);
}

function respelt(part: Part, text: string, to: Spelling, { lexicon }: Reading): Part {
  const span = coreOf(text);
  const from = closeUp(text.slice(...span), lexicon);
  const shown = from === from.toUpperCase() ? to.text.toUpperCase() : displayName(to.text);
  return {
    ...part,
    identity: to.identity,
    key: to.key,
    repairs: [{ kind: 'spelling', from, to: shown, span }],
  };
}

/** A name whose new spelling the user undid is unrecognised again. */
export function withoutUndone(part: Part, { keepAsTyped }: Reading): Part {
  const repairs = part.repairs.filter(({ kind, from }) => kind !== 'spelling' || !keepAsTyped.includes(from));
  return repairs.length === part.repairs.length ? part : { ...part, identity: null, repairs };
}

/** Reads text as one name with its amount, repairing it if there is one clear way to. */
export function readName(text: string, reading: Reading): Part {
  const { lexicon } = reading;
  const part = makePart('name', closeUp(text, lexicon), 0, text.length);
  const amounts = findAmounts(text);
  const printed = withoutAmounts(text, amounts);
  if (amounts.length > 0) part.percent = doseAmong(amounts, text);
  if (part.percent === 0 && amounts[0]?.start === 0) return { ...part, kind: 'prose', percent: null };
  part.key = keyOf(printed);
  part.identity = lexicon.spellings.get(part.key)?.identity ?? null;
  if (part.identity) return part;
  if (text.length > LONGEST_NAME) return isCompound(text) ? part : { ...part, kind: 'prose' };

  // A hyphen and a space in a word are a line break that was since lost.
  const closed = closeUp(
    printed.includes('- ') ? printed.replace(/(?<=[a-z])- (?=[a-z])/g, '-\n') : printed,
    lexicon,
  );
  const bracketed = splitBrackets(closed);
  const name = plainName(bracketed.outer);
  part.identity = identify(name, bracketed, lexicon);
  if (part.identity?.byFamily === false) return part;
  if (!part.identity && IN_WORD_BREAK.test(text)) {
    // Where case gives no clue, a break that was taken for a space may have been in a rare word.
    const joined = splitBrackets(printed.replace(IN_WORD_BREAK, ''));
    part.identity = familyIdentity(plainName(joined.outer));
  }
  if (!part.identity && amounts.length > 0 && !hasLetters(printed)) return { ...part, kind: 'amount' };
  if (!part.identity && isProse(name)) return { ...part, kind: 'prose' };

  const { repair, suggestions } = correct(name, lexicon, part.identity !== null);
  if (repair) return withoutUndone(respelt(part, printed, repair, reading), reading);
  if (!part.identity) {
    part.suggestions =
      VITAMIN_FORMS.get(VITAMIN.exec(part.key)?.[1] ?? '') ??
      suggestions.map(({ text }) => displayName(text));
  }
  return part;
}
