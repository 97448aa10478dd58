import { referenceSchema, type Reference } from '@skingrade/core';
import { dequal } from 'dequal';
import * as v from 'valibot';

const SECTIONS = ['actives', 'markers', 'ingredientGroups', 'exchangeRates'] as const;
export type Section = (typeof SECTIONS)[number];

export const SECTION_NOUNS: Record<Section, string> = {
  actives: 'active',
  markers: 'marker',
  ingredientGroups: 'group',
  exchangeRates: 'exchange rate',
};

const KEY_FIELDS = {
  actives: 'id',
  markers: 'id',
  ingredientGroups: 'id',
  exchangeRates: 'currency',
} as const;

/** One active, marker, group or rate. `problemsOf` checks its fields, as part of a whole reference. */
const entrySchema = v.nullable(v.record(v.string(), v.unknown()));
export type Entry = Record<string, unknown>;

/** `before` is null for an addition, and `after` for a removal. */
export const changeSchema = v.object({
  section: v.picklist(SECTIONS),
  // Valibot's records skip these keys in silence.
  key: v.pipe(v.string(), v.notValues(['__proto__', 'prototype', 'constructor'], 'Choose another id.')),
  before: entrySchema,
  after: entrySchema,
});
export type Change = v.InferOutput<typeof changeSchema>;

export function nameOf({ key, before, after }: Omit<Change, 'section'>): string {
  const name = (after ?? before)?.name;
  return typeof name === 'string' ? name : key;
}

export interface Entries {
  actives: Reference['actives'][number];
  markers: Reference['markers'][number];
  ingredientGroups: { id: string; names: string[] };
  exchangeRates: Reference['exchangeRates'][number];
}

export function listOf<S extends Section>(reference: Reference, section: S): Entries[S][] {
  const lists: { [Name in Section]: Entries[Name][] } = {
    ...reference,
    ingredientGroups: Object.entries(reference.ingredientGroups).map(([id, names]) => ({ id, names })),
  };
  return lists[section];
}

export const keyOf = (section: Section, entry: Entry): string => String(entry[KEY_FIELDS[section]]);

export const entryOf = <S extends Section>(
  reference: Reference,
  section: S,
  key: string,
): Entries[S] | null => listOf(reference, section).find((entry) => keyOf(section, entry) === key) ?? null;

const entriesByKey = (reference: Reference, section: Section) =>
  new Map<string, Entry>(listOf(reference, section).map((entry) => [keyOf(section, entry), entry]));

export function changesBetween(from: Reference, to: Reference): Change[] {
  return SECTIONS.flatMap((section) => {
    const [before, after] = [entriesByKey(from, section), entriesByKey(to, section)];
    return [...new Set([...before.keys(), ...after.keys()])]
      .map((key) => ({ section, key, before: before.get(key) ?? null, after: after.get(key) ?? null }))
      .filter((change) => !dequal(change.before, change.after));
  });
}

/** An edited entry keeps its place, and a new one goes last. The result is unchecked: see `problemsOf`. */
export function applyChanges(reference: Reference, changes: readonly Omit<Change, 'before'>[]): Reference {
  const changed = (section: Section) => {
    const entries = entriesByKey(reference, section);
    for (const { key, after } of changes.filter((change) => change.section === section)) {
      if (after) entries.set(key, { ...after, [KEY_FIELDS[section]]: key });
      else entries.delete(key);
    }
    return [...entries.values()];
  };
  return {
    ...reference,
    actives: changed('actives'),
    markers: changed('markers'),
    ingredientGroups: Object.fromEntries(
      changed('ingredientGroups').map(({ id, names }) => [String(id), names] as const),
    ),
    exchangeRates: changed('exchangeRates'),
  } as Reference;
}

export const changedFields = (before: Entry, after: Entry): string[] =>
  Object.keys({ ...before, ...after }).filter((field) => !dequal(before[field], after[field]));

/** Joins two edits of `base`, field by field. Where both changed a field, `mine` stands and the field is named. */
export function mergeFields<T extends Entry>(base: T, mine: T, theirs: T): { merged: T; clashes: string[] } {
  const edited = changedFields(base, mine);
  const merged = { ...theirs, ...Object.fromEntries(edited.map((field) => [field, mine[field]])) };
  return {
    merged,
    clashes: edited.filter(
      (field) => !dequal(theirs[field], base[field]) && !dequal(theirs[field], mine[field]),
    ),
  };
}

/** Makes changes again on another reference, touching only the fields that they touched. */
export function carryChanges(changes: readonly Change[], onto: Reference): Reference {
  const carried = changes.map(({ section, key, before, after }) => {
    const theirs = entryOf(onto, section, key);
    return {
      section,
      key,
      after: before && after && theirs ? mergeFields(before, after, theirs).merged : after,
    };
  });
  return applyChanges(onto, carried);
}

export interface Problem {
  section: Section;
  key: string;
  /** A dotted path inside the entry, or '' for the entry as a whole. */
  field: string;
  message: string;
}

/** What breaks the reference's rules, by entry and field. */
export function problemsOf(reference: Reference): Problem[] {
  return (v.safeParse(referenceSchema, reference).issues ?? []).map(({ path, message }) => {
    const [list, item, ...inner] = path ?? [];
    const section = list?.key as Section;
    if (!item) return { section, key: '', field: '', message };
    if (section === 'ingredientGroups') {
      return { section, key: String(item.key), field: item.origin === 'key' ? 'id' : 'names', message };
    }
    const key = keyOf(section, reference[section][item.key as number] as Entry);
    return { section, key, field: inner.map((step) => String(step.key)).join('.'), message };
  });
}

/**
 * What stops `changes` from being saved: their own entries' problems, and those that they cause elsewhere.
 * A problem that another entry already had does not, so a draft can be mended one entry at a time.
 */
export function problemsCausedBy(changes: readonly Change[], draft: Reference): Problem[] {
  // A name used twice is blamed on the later entry, so the changed ones are moved to the end.
  const removals = changes.map((change) => ({ ...change, after: null }));
  const problems = problemsOf(applyChanges(draft, [...removals, ...changes]));
  const earlier = problems.length > 0 ? problemsOf(draft) : [];
  return problems.filter(
    (problem) =>
      changes.some(({ section, key }) => section === problem.section && key === problem.key) ||
      !earlier.some((other) => dequal(other, problem)),
  );
}
