import { bundledReference, gradeProduct, readLabel, type Ingredient } from '@skingrade/core';
import { catalogRows, cosingNames, doseCases, openBeautyFactsLists } from '@skingrade/core/testing';
import { cleanNames, RETYPINGS } from './retypings';

export interface Tally {
  total: number;
  misses: string[];
}

export const shareOf = ({ total, misses }: Tally): number => 1 - misses.length / total;

export const realLists = (): Record<'catalog' | 'dose cases' | 'Open Beauty Facts', string[]> => ({
  catalog: catalogRows().map(({ ingredients }) => ingredients),
  'dose cases': [...new Set(doseCases().map(({ inciText }) => inciText))],
  'Open Beauty Facts': openBeautyFactsLists().map(({ inciText }) => inciText),
});

/** What a user gets: the list, or each list of a kit in turn. */
function ingredientsOf(text: string): Ingredient[] {
  const result = readLabel(text, bundledReference);
  if (result.ok) return result.label.ingredients;
  return result.error.code === 'severalLists'
    ? result.error.lists.flatMap((list) => ingredientsOf(list.text))
    : [];
}

/** Words between single spaces, with a comma as a word of its own. It shares no code with the reader. */
const spaced = (text: string): string => ` ${(text.toLowerCase().match(/[a-z0-9αβ]+|,/g) ?? []).join(' ')} `;

const aliases = bundledReference.actives.flatMap(({ id, inciAliases }) =>
  inciAliases.filter((alias) => !alias.endsWith(')')).map((alias) => ({ id, words: spaced(alias) })),
);

/**
 * An active counts as present wherever a search finds one of its names as whole words, unless those words
 * are inside a longer name that CosIng or the reference has. Mentions in prose count, so this errs against the reader.
 */
export function activesFound(lists: string[]): Tally {
  const names = [...cosingNames().map(({ name }) => spaced(name)), ...aliases.map(({ words }) => words)];
  const searches = aliases.map(({ id, words }) => ({
    id,
    words,
    longer: names.filter((name) => name !== words && name.includes(words)),
  }));
  const tally: Tally = { total: 0, misses: [] };
  for (const list of lists) {
    const text = spaced(list);
    const present = searches.filter(
      ({ words, longer }) =>
        text.includes(words) &&
        longer.reduce((rest, name) => rest.replaceAll(name, ' , '), text).includes(words),
    );
    const found = new Set(ingredientsOf(list).map(({ activeId }) => activeId));
    for (const [id, words] of new Map(present.map((search) => [search.id, search.words]))) {
      tally.total++;
      const at = text.indexOf(words);
      if (!found.has(id)) tally.misses.push(`${id} in "${text.slice(Math.max(0, at - 50), at + 70)}"`);
    }
  }
  return tally;
}

/** Reads every CosIng name in the middle of a list. */
export function cosingReadings(): Record<'actives' | 'respelt' | 'whole', Tally> {
  const names = cosingNames();
  const tally = (): Tally => ({ total: names.length, misses: [] });
  const [actives, respelt, whole] = [tally(), tally(), tally()];
  for (const { name } of names) {
    const result = readLabel(`Aqua, ${name}, Glycerin`, bundledReference);
    if (!result.ok) {
      whole.misses.push(name);
      continue;
    }
    const { ingredients, repairs } = result.label;
    const own = aliases.find(({ words }) => words === spaced(name))?.id;
    const taken = ingredients.find(({ activeId }) => activeId !== null && activeId !== own);
    if (taken) actives.misses.push(`${name} as ${taken.activeId ?? ''}`);
    const spelling = repairs.find(({ kind }) => kind === 'spelling');
    if (spelling) respelt.misses.push(`${name} to ${spelling.to}`);
    if (ingredients.length !== 3) whole.misses.push(name);
  }
  return { actives, respelt, whole };
}

export function namesRecognised(lists: string[]): Tally {
  const ingredients = lists.flatMap(ingredientsOf);
  return {
    total: ingredients.length,
    misses: ingredients.flatMap(({ name, text }) => (name === null ? text : [])),
  };
}

function outcomeOf(inciText: string): string {
  const result = gradeProduct({ inciText }, bundledReference);
  if (!result.ok) return result.error.code;
  const { score, letter, items, helpers } = result.grade;
  const doses = [...items, ...helpers].map(({ activeId, estimatedPercent }) => [activeId, estimatedPercent]);
  return JSON.stringify([score, letter, items.map(({ status }) => status), doses]);
}

/** The same grade means the same score, statuses and estimates. */
export function sameGrade(lists: string[]): Record<string, Tally> {
  const clean = lists.flatMap((list) => {
    const names = cleanNames(list);
    return names ? { names, outcome: outcomeOf(names.join(', ')) } : [];
  });
  return Object.fromEntries(
    Object.entries(RETYPINGS).map(([way, retype]) => [
      way,
      {
        total: clean.length,
        misses: clean.flatMap(({ names, outcome }) =>
          outcomeOf(retype(names)) === outcome ? [] : names.join(', '),
        ),
      },
    ]),
  );
}
