import { isWater } from '../lexicon';
import type { Token } from '../names/parts';
import { startsSentence } from '../text/cut';
import { hasGrammar, isNegation, opensDenial, opensPredicate } from '../text/prose';

/** The tokens between two full stops, headings or turns from prose to names. */
interface Sentence {
  heading: Token | null;
  /** The earlier words of a heading that is a product's name: `Retinol 1%` in `Retinol 1% Night Cream:`. */
  title: Token[];
  tokens: Token[];
}

const LONG_PHRASE = 30;

const isHeading = ({ part }: Token): boolean => part.kind !== 'name' && part.kind !== 'prose';

/** Prose, or a footnote such as `*Organic`, which a name with a leading asterisk differs from by its comma. */
export const isAside = ({ part, gap }: Token): boolean =>
  part.kind === 'prose' || (gap !== 'comma' && !part.identity && part.text.startsWith('*'));

/** Whether a sentence is only the first words of the title that follows it. */
const isTitle = ([first]: readonly Token[], { part, offset }: Token): boolean =>
  part.kind === 'title' && first?.offset === offset && startsSentence(first.gap);

export function sentencesOf(tokens: readonly Token[]): Sentence[] {
  let current: Sentence = { heading: null, title: [], tokens: [] };
  const sentences = [current];
  let hasProse = false;
  for (const token of tokens) {
    const heading = isHeading(token) ? token : null;
    const aside = !heading && isAside(token);
    // A Drug Facts panel runs on from a drug's strength into its purpose and warnings.
    const leavesPanel =
      aside &&
      token.part.text.length > LONG_PHRASE &&
      typeof current.tokens.at(-1)?.part.percent === 'number';
    const breaks = startsSentence(token.gap) || (token.gap === 'line' && (aside || hasProse)) || leavesPanel;
    if (heading || (breaks && current.tokens.length > 0)) {
      const title = heading && isTitle(current.tokens, heading) ? current.tokens.splice(0) : [];
      sentences.push((current = { heading, title, tokens: [] }));
      hasProse = false;
    }
    if (!heading) current.tokens.push(token);
    hasProse ||= aside;
  }
  return sentences;
}

export const opensWithWater = ([first, second]: readonly Token[]): boolean =>
  isWater(first?.part.identity ?? null) && second?.gap === 'comma';

export function countKnown(tokens: readonly Token[]): number {
  let count = 0;
  for (const { part } of tokens) if (part.identity) count++;
  return count;
}

/**
 * How strongly a token suggests that the list is here. One short remark never outweighs one name, and between
 * the commas of a sentence that opens with water it hardly counts, being most likely a name after all.
 */
function evidence(token: Token, afterWater: boolean): number {
  const { part, gap } = token;
  if (isAside(token)) {
    if (part.text.length > LONG_PHRASE) return afterWater && gap === 'comma' ? -0.9 : -2;
    if (!afterWater || gap !== 'comma') return -0.9;
    return hasGrammar(part.text) ? -0.1 : 0;
  }
  if (!part.identity) return 0;
  if (!part.opensProse || part.percent !== null) return 1;
  return gap === 'comma' ? 0.5 : 0;
}

/** The stretch with the most evidence, out to the prose on either side. */
function densest(tokens: Token[]): Token[] {
  let best = { sum: 0, from: 0, to: 0 };
  let [sum, from] = [0, 0];
  const afterWater = opensWithWater(tokens);
  tokens.forEach((token, index) => {
    sum += evidence(token, afterWater);
    if (sum < 0) [sum, from] = [0, index + 1];
    else if (sum >= best.sum && sum > 0) best = { sum, from, to: index + 1 };
  });
  return tokens.slice(best.from, best.to);
}

/** In `…, Parfum, free from retinol, urea and caffeine`, the denial runs to the end of the sentence. */
function beforeDenial(tokens: Token[]): Token[] {
  const at = tokens.findIndex((token, index) => index > 0 && isAside(token) && opensDenial(token.part.text));
  if (at < 0 || tokens.length - at > LIST_AFTER_PROSE) return tokens;
  const [last, beforeLast] = [tokens.at(-1), tokens.at(-2)];
  const endsAsProse = last && (isAside(last) || last.offset === beforeLast?.offset);
  return endsAsProse || tokens[at]?.gap !== 'comma' ? tokens.slice(0, at) : tokens;
}

/** A phrase runs into this many known names only when they are the list itself. */
const LIST_AFTER_PROSE = 8;
const LIST_AFTER_TITLE = 4;

/** The tokens of a sentence that belong to an ingredient list, which for prose are none. */
export function listedIn({ heading, tokens }: Sentence): Token[] {
  const [first] = tokens;
  if (!first) return tokens;
  const absent = heading?.part.kind === 'other';
  const isFootnote =
    !heading && startsSentence(first.gap) && first.offset > 0 && /^\*+\S/.test(first.part.text);
  if (isFootnote && countKnown(tokens) < 4) return [];
  if (!absent && !tokens.some(isAside)) return tokens;

  const names = densest(beforeDenial(tokens));
  const lead = tokens.slice(0, names[0] ? tokens.indexOf(names[0]) : 0);
  if (!absent && lead.length === 0) {
    const proseAfter = tokens.slice(names.length).filter(isAside).length;
    const known = countKnown(names);
    const areSubject =
      known < 5 && !opensWithWater(names) && opensPredicate(tokens[names.length]?.part.text ?? '');
    if (areSubject) return [];
    return known > 2 || known >= proseAfter || first.part.percent !== null ? names : [];
  }
  // Prose can mention ingredients, and even list them, but only the real list opens with water or an amount.
  const opening = names.findIndex(
    ({ part }, index) =>
      part.percent !== null || (isWater(part.identity) && names[index + 1]?.part.kind !== 'prose'),
  );
  const fromOpening = opening < 0 ? [] : names.slice(opening);
  const negated =
    (absent || isNegation(lead.at(-1)?.part.text.slice(-60) ?? '')) &&
    countKnown(names) < 2 * LIST_AFTER_PROSE;
  const least = lead.some(({ part }) => hasGrammar(part.text)) ? LIST_AFTER_PROSE : LIST_AFTER_TITLE;
  if (!negated && (countKnown(names) >= least || heading?.part.kind === 'main')) return names;
  if (!negated && names[0]?.gap === 'space' && opening === 0 && names[0].part.percent !== null) return names;
  return countKnown(fromOpening) > 2 ? fromOpening : [];
}
