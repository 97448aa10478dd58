import type { Role, Substance } from './types';

const FAMILIES: readonly (readonly [RegExp, Role, number, number])[] = [
  [/^[a-z]+ [a-z/ -]+ extract$/, 'extract', 0.001, 0.5],
  [/^[a-z]+ [a-z/ -]+ (?:oil|butter)$/, 'oil', 0.1, 3],
  [/^(?:peg|ppg|polyglyceryl)-\d+\b/, 'emulsifier', 0.2, 2],
  [/peptide-\d+$/, 'peptide', 0.00001, 0.002],
  [/^ci \d{5}$/, 'colourant', 0.0001, 0.1],
];

/** What a lower-case name that has no entry of its own is, going by the family that it belongs to. */
export function familyOf(name: string): Substance | null {
  const family = FAMILIES.find(([pattern]) => pattern.test(name));
  return family ? { name, role: family[1], usual: [family[2], family[3]] } : null;
}
