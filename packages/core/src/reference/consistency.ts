/** What of a reference these rules read. */
interface Entries {
  actives: { id: string; name: string; inciAliases: string[]; stability: { groups: string[] }[] }[];
  markers: { id: string; names: string[] }[];
  ingredientGroups: Record<string, string[]>;
  exchangeRates: { currency: string }[];
}

/** A broken rule, with the keys that lead to the field at fault. */
interface Problem {
  path: [string, ...(string | number)[]];
  message: string;
}

const spelling = (name: string): string => name.trim().replace(/\s+/g, ' ').toLowerCase();

/** Each value that an entry shares with an earlier one, or holds twice. */
function repeats<Entry>(
  entries: readonly Entry[],
  valuesOf: (entry: Entry) => readonly string[],
): { index: number; value: string; holder: Entry }[] {
  const holders = new Map<string, Entry>();
  return entries.flatMap((entry, index) =>
    valuesOf(entry).flatMap((value) => {
      const holder = holders.get(spelling(value));
      if (holder) return [{ index, value, holder }];
      holders.set(spelling(value), entry);
      return [];
    }),
  );
}

/** The rules that span a reference's entries, which no entry's own schema can see. */
export function inconsistencies({ actives, markers, ingredientGroups, exchangeRates }: Entries): Problem[] {
  const problems: Problem[] = [];
  const report = (path: Problem['path'], message: string) => problems.push({ path, message });

  for (const { index, value, holder } of repeats(actives, (active) => [active.id]))
    report(['actives', index, 'id'], `The id “${value}” already belongs to ${holder.name}.`);
  for (const { index, value, holder } of repeats(actives, (active) => active.inciAliases))
    report(['actives', index, 'inciAliases'], `“${value}” is already a name of ${holder.name}.`);
  for (const { index, value } of repeats(markers, (marker) => [marker.id]))
    report(['markers', index, 'id'], `Another marker already has the id “${value}”.`);
  for (const { index, value, holder } of repeats(markers, (marker) => marker.names))
    report(['markers', index, 'names'], `“${value}” is already a name of the marker ${holder.id}.`);
  for (const { index, value } of repeats(exchangeRates, (rate) => [rate.currency]))
    report(['exchangeRates', index, 'currency'], `There is already a rate for ${value}.`);

  const groupNames = new Set(Object.keys(ingredientGroups));
  actives.forEach((active, index) =>
    active.stability.forEach((rule, ruleIndex) => {
      for (const group of rule.groups.filter((name) => !groupNames.has(name)))
        report(
          ['actives', index, 'stability', ruleIndex, 'groups'],
          `There is no ingredient group called “${group}”.`,
        );
    }),
  );
  if (!groupNames.has('water'))
    report(['ingredientGroups'], 'The group “water” is needed, to tell water-based formulas from others.');
  return problems;
}
