import { keyOf } from '../label/keys';
import { oncePer } from '../once-per';
import { activesById } from '../reference/by-id';
import type { Active, Reference } from '../reference/schema';

/** Each group's names, with all the aliases of any active among them. */
export type Groups = ReadonlyMap<string, ReadonlySet<string>>;

export const groupsOf = oncePer(({ actives, ingredientGroups }: Reference): Groups => {
  const spelling = (name: string) => name.trim().toLowerCase();
  const aliases = new Map(
    actives.flatMap(({ inciAliases }) => inciAliases.map((alias) => [spelling(alias), inciAliases] as const)),
  );
  const withAliases = (name: string) => (aliases.get(spelling(name)) ?? [name]).map(spelling);
  return new Map(
    Object.entries(ingredientGroups).map(([group, names]) => [group, new Set(names.flatMap(withAliases))]),
  );
});

const activesByKey = oncePer(
  ({ actives }: Reference) =>
    new Map(
      actives.flatMap((active) =>
        [active.id, active.name, ...active.inciAliases].map((name) => [keyOf(name), active] as const),
      ),
    ),
);

/** The active with this id or, failing that, this name or alias in any case and spacing. */
export const findActive = (name: string, reference: Reference): Active | undefined =>
  activesById(reference).get(name) ?? activesByKey(reference).get(keyOf(name));
