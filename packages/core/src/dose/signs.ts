import type { Ingredient } from '../label/types';
import type { Role } from '../vocabulary/types';

/** What makers like to show early whatever its level, and what suppliers sell as blends of many names. */
const SHOWPIECES: ReadonlySet<Role> = new Set<Role>([
  'extract',
  'ferment',
  'plant water',
  'oil',
  'peptide',
  'protein',
  'amino acid',
  'lipid',
  'vitamin',
  'skin conditioner',
  'antioxidant',
]);

export const isShowpiece = ({ activeId, substance }: Ingredient): boolean =>
  activeId === null && (substance === null || SHOWPIECES.has(substance.role));

/** Whether nothing before the line is water or a plant's water. */
export const isWaterless = (ingredients: readonly Ingredient[], line: number): boolean =>
  !ingredients.some(({ substance }, index) => index < line && substance?.role.endsWith('water'));

/** Names that mark a formula as built the Korean way (1) or the Western way (-1). */
const STYLE: ReadonlyMap<string | null, number> = new Map(
  Object.entries({
    '1,2-hexanediol': 1,
    'dipropylene glycol': 1,
    tromethamine: 1,
    adenosine: 1,
    'polyglyceryl-10 laurate': 1,
    'hydrogenated lecithin': 1,
    phenoxyethanol: -1,
    'sodium benzoate': -1,
    'potassium sorbate': -1,
    'sodium hydroxide': -1,
  }),
);

/** Korean makers keep to descending order below 1% too, and declare more token amounts. */
export function isKoreanStyle(ingredients: readonly Ingredient[]): boolean {
  let balance = 0;
  for (const { name, section } of ingredients) if (section !== 'mayContain') balance += STYLE.get(name) ?? 0;
  return balance > 0;
}
