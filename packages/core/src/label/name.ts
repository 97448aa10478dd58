import { findAmounts, type Amount } from './amounts';
import { blank, bracketPairs, splitBrackets } from './brackets';
import { identify, plainName } from './identify';
import { displayName, hasLetters, keyOf } from './keys';
import type { Spelling } from './lexicon';
import { closeUp } from './line-breaks';
import { makePart, type Part, type Reading } from './parts';
import { isProse } from './prose';
import { correct } from './spelling';
import type { Span } from './types';

/** A vitamin is a family of ingredients, so the user says which one the pack means. */
const VITAMIN_FORMS = new Map([
  ['vitamina', ['Retinol', 'Retinyl Palmitate', 'Retinal']],
  ['vitaminc', ['Ascorbic Acid', 'Ascorbyl Glucoside', 'Sodium Ascorbyl Phosphate']],
]);

/** Past this, text is several names or none. */
const LONGEST_NAME = 400;

/** In `Parfum (100% natural)`, the amount describes the remark and is no dose. */
function doseAmong(amounts: Amount[], text: string): number | null {
  const pairs = bracketPairs(text);
  const dose = amounts.find(({ start, end }) => {
    const pair = pairs.find(([open, close]) => open < start && end <= close);
    return !pair || !/^\s*[a-z]/i.test(text.slice(end, pair[1]));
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

function applyRepair(part: Part, text: string, to: Spelling, { lexicon, keepAsTyped }: Reading): void {
  const span = coreOf(text);
  const from = closeUp(text.slice(...span), lexicon);
  const shown = from === from.toUpperCase() ? to.text.toUpperCase() : displayName(to.text);
  if (keepAsTyped.includes(from)) return;
  part.identity = to.identity;
  part.key = to.key;
  part.repairs = [{ kind: 'spelling', from, to: shown, span }];
}

/** Reads text as one name with its amount, repairing it if there is one clear way to. */
export function readName(text: string, reading: Reading): Part {
  const { lexicon } = reading;
  const part = makePart('name', closeUp(text, lexicon), 0, text.length);
  const amounts = findAmounts(text);
  const printed =
    amounts.length > 0
      ? blank(
          text,
          amounts.map(({ start, end }) => [start, end]),
        )
      : text;
  if (amounts.length > 0) part.percent = doseAmong(amounts, text);
  part.key = keyOf(printed);
  part.identity = lexicon.spellings.get(part.key)?.identity ?? null;
  if (part.identity) return part;
  if (text.length > LONGEST_NAME) return { ...part, kind: 'prose' };

  const closed = closeUp(printed, lexicon);
  const bracketed = splitBrackets(closed);
  const name = plainName(bracketed.outer);
  part.identity = identify(name, bracketed, lexicon);
  if (part.identity?.byFamily === false) return part;
  if (!part.identity && amounts.length > 0 && !hasLetters(printed)) return { ...part, kind: 'amount' };
  if (!part.identity && isProse(name)) return { ...part, kind: 'prose' };

  const { repair, suggestions } = correct(name, lexicon, part.identity !== null);
  if (repair) applyRepair(part, printed, repair, reading);
  else if (!part.identity) {
    part.suggestions = VITAMIN_FORMS.get(part.key) ?? suggestions.map(({ text }) => displayName(text));
  }
  return part;
}
