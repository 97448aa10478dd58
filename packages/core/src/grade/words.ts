import type { ActiveClass, EvidenceTier } from '../reference/schema';
import type { Status } from './schema';

export const STATUS_LABELS: Record<Status, string> = {
  working: 'working',
  underDosed: 'under-dosed',
  unstable: 'unstable',
  decorative: 'decorative',
  unknown: 'dose unknown',
};

export const TIER_EXPLANATIONS: Record<EvidenceTier, string> = {
  1: 'Strong evidence: three or more controlled studies in people, or a review of them.',
  2: 'Some evidence: one or two controlled studies in people, or a few very small ones.',
  3: 'Early evidence: lab work, makers’ data, or studies with no control group or of a mixture.',
};

const CLASS_NAMES = new Map([
  ['vitaminC', 'Vitamin C'],
  ['aha', 'AHA'],
  ['bha', 'BHA'],
  ['pha', 'PHA'],
  ['azelaic', 'Azelaic acid'],
  ['soothing', 'Soother'],
]);

export const capitalise = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** `1 row`, `2,000 rows`. */
export const counted = (count: number, noun: string): string =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

/** A class as a shopper reads it: `benzoylPeroxide` is "Benzoyl peroxide". */
export const className = (activeClass: ActiveClass): string =>
  CLASS_NAMES.get(activeClass) ??
  capitalise(activeClass.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`));

/** "4%", "0.075%": at most four significant digits, and never an exponent. */
export function formatPercent(percent: number): string {
  const plain = String(percent);
  if (percent >= 1e-6 && (plain.length <= 5 || /^0\.0*\d{1,4}$/.test(plain))) return `${plain}%`;
  const rounded = Number(percent.toPrecision(4));
  return `${rounded < 1e-6 ? rounded.toFixed(12).replace(/\.?0+$/, '') : rounded}%`;
}

/** A name for the middle of a sentence: "retinal" for "Retinal (retinaldehyde)", but "L-ascorbic acid". */
export function midSentence(name: string): string {
  const short = name.includes('(') ? name.replace(/ \(.*?\)/g, '') : name;
  return /^[A-Z][a-z]/.test(short) ? short.charAt(0).toLowerCase() + short.slice(1) : short;
}

/** "a, b and c", or "a, b and 4 more" past the limit. */
export function listOf(words: readonly string[], limit = Infinity): string {
  const shown =
    words.length > limit ? [...words.slice(0, limit - 1), `${words.length - limit + 1} more`] : words;
  return shown.length > 1 ? `${shown.slice(0, -1).join(', ')} and ${shown.slice(-1).join()}` : shown.join();
}

/** Named actives with the verb that agrees with them: "ceramides are", "retinol is". */
export function subject(actives: readonly { name: string }[], singular: string, plural: string): string {
  const names = listOf(
    actives.map(({ name }) => midSentence(name)),
    3,
  );
  return `${names} ${actives.length > 1 || /s$| \+ /.test(names) ? plural : singular}`;
}
