import type { ActiveClass, Reference } from '../reference/schema';
import type { DeclaredPercent, Ingredient, Label, ReadOptions, ReadResult } from './types';

export const LIST_LIMITS = { characters: 20_000, ingredients: 500 } as const;

export function readLabel(text: string, reference: Reference, options: ReadOptions = {}): ReadResult {
  if (text.trim() === '')
    return { ok: false, error: { code: 'empty', message: 'Paste the ingredient list.' } };
  const ingredients = [...text.matchAll(/(?:[^,;•\n]|(?<=\d),(?=\d))+/g)].map((match, index): Ingredient => {
    const printed = match[0].trim().replace(/\.$/, '');
    const amount = /(\d+(?:[.,]\d+)?)\s*%/.exec(printed);
    const name = printed
      .replace(/\(.*?\)|[\d.,]+\s*%/g, '')
      .replace(/\s+/g, ' ')
      .trim()
      .toLowerCase();
    const known = !options.keepAsTyped?.includes(printed);
    return {
      text: printed,
      name: known ? name : null,
      substance: null,
      activeId: reference.actives.find((active) => active.inciAliases.includes(name))?.id ?? null,
      markerId: reference.markers.find((marker) => marker.names.includes(name))?.id ?? null,
      position: index + 1,
      section: 'main',
      percent: amount?.[1] ? Number(amount[1].replace(',', '.')) : null,
      suggestions: [],
      span: [match.index, match.index + match[0].length],
    };
  });
  return { ok: true, label: { ingredients, repairs: [], alphabetical: false } };
}

export function claimsInName(
  name: string,
  reference: Reference,
): { activeIds: string[]; classes: ActiveClass[] } {
  const actives = reference.actives.filter((active) =>
    active.inciAliases.some((alias) => name.toLowerCase().includes(alias)),
  );
  return {
    activeIds: actives.map(({ id }) => id),
    classes: [...new Set(actives.map((active) => active.class))],
  };
}

export const declaredPercents: (
  label: Label | null,
  name: string | undefined,
  reference: Reference,
) => DeclaredPercent[] = (label) =>
  (label?.ingredients ?? []).flatMap(({ activeId, percent }): DeclaredPercent[] =>
    activeId && percent !== null ? [{ activeIds: [activeId], percent, source: 'list' }] : [],
  );
