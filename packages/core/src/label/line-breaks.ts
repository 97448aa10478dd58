import { fold } from './keys';
import { familyIdentity, type Lexicon } from './lexicon';

const isGenus = (word: string): boolean => familyIdentity(`${word} officinalis`) !== null;

/** Whether a line break, with or without a hyphen, fell in the middle of a word. */
function splitsWord(left: string, right: string, hyphenated: boolean, lexicon: Lexicon): boolean {
  const [first, second] = [fold(left), fold(right)];
  if (lexicon.hasWord(first + second) || isGenus(first + second)) return true;
  if (lexicon.hasWord(first) && lexicon.hasWord(second) && first.length > 2) return false;
  if (hyphenated) return right === right.toLowerCase() || left === left.toUpperCase();
  // Where words start with a capital, a small letter carries a word on.
  if (!/^[A-Z][a-z]*$/.test(left) || !/^[a-z]/.test(right)) return false;
  return left.length < 3 || !(lexicon.hasWord(first) || isGenus(first));
}

/** A name on one line: `Ethyl-⏎hexyl`, `Ext⏎ract` and `PEG-⏎40` are joined, and any other break is a space. */
export function closeUp(text: string, lexicon: Lexicon): string {
  if (!text.includes('\n')) return text;
  return text
    .replace(
      /(?<![A-Za-z])([A-Za-z]{1,40})(-?) ?\n ?(?=([A-Za-z]{1,40}))/g,
      (_, left: string, hyphen: string, right: string) =>
        splitsWord(left, right, hyphen !== '', lexicon) ? left : left + (hyphen || ' '),
    )
    .replace(/(?<=[-/(,.]) ?\n ?| ?\n ?(?=[-/).])|(?<=-\d{1,2})\n(?=\d{1,2}(?:$|\s[a-z]))/gi, '')
    .replace(/\s+/g, ' ');
}
