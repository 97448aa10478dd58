import { fold } from '../keys';
import { familyIdentity, type Lexicon } from '../lexicon';
import { isGrammar } from '../text/prose';

const isGenus = (word: string): boolean => familyIdentity(`${word} officinalis`) !== null;

/** Whether a line break, with or without a hyphen, fell in the middle of a word. */
function splitsWord(
  left: string,
  right: string,
  hyphenated: boolean,
  name: string,
  lexicon: Lexicon,
): boolean {
  const [first, second] = [fold(left), fold(right)];
  if (lexicon.hasWord(first + second) || isGenus(first + second)) return true;
  // Where words start with a capital, a small letter carries a word on.
  const carriesOn =
    /^[A-Z][a-z]*$/.test(left) && /^[a-z]/.test(right) && !isGenus(first) && !isGrammar(second);
  if (carriesOn && / \(?[A-Z][a-z]/.test(name)) return true;
  if (lexicon.hasWord(first) && lexicon.hasWord(second) && first.length > 2) return false;
  if (hyphenated) return right === right.toLowerCase() || left === left.toUpperCase();
  return carriesOn && (left.length < 3 || !lexicon.hasWord(first));
}

/** A name on one line: `Ethyl-⏎hexyl`, `Ext⏎ract` and `PEG-⏎40` are joined, and any other break is a space. */
export function closeUp(text: string, lexicon: Lexicon): string {
  if (!text.includes('\n')) return text;
  return text
    .replace(
      /(?<![A-Za-z])([A-Za-z]{1,40})(-?) ?\n ?(?=([A-Za-z]{1,40}))/g,
      (_, left: string, hyphen: string, right: string) =>
        splitsWord(left, right, hyphen !== '', text, lexicon) ? left : left + (hyphen || ' '),
    )
    .replace(/(?<=[-/(,.]) ?\n ?| ?\n ?(?=[-/).])|(?<=-\d{1,2})\n(?=\d{1,2}(?:$|\s[a-z]))/gi, '')
    .replace(/\s+/g, ' ');
}
