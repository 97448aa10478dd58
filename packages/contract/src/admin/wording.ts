import { changedFields, type Entry } from './changes';

/** What each field is called, on its input and wherever a change to it is shown. */
export const LABELS = {
  id: 'Id',
  name: 'Name',
  class: 'Class',
  graded: 'Graded',
  inciAliases: 'Names on labels',
  effectiveMin: 'Effective minimum (%)',
  effectiveMax: 'Effective maximum (%)',
  irritationMax: 'Irritation limit (%)',
  typicalUse: 'Typical use (%)',
  evidenceTier: 'Evidence tier',
  phRange: 'pH range',
  estimatedFields: 'Figures that are estimates',
  stability: 'Stability rules',
  stabilityNotes: 'Stability notes',
  nonActiveRole: 'Other role in a formula',
  pregnancyCaution: 'Pregnancy caution',
  tradeSolution: 'Supplier blend',
  studies: 'Studies',
  rule: 'The list must',
  groups: 'Ingredient groups',
  onlyAboveOnePercentLine: 'Only before the 1% line',
  anhydrousExempt: 'Waived without water',
  penalise: 'Costs 20 points',
  reason: 'Reason',
  title: 'Title',
  authors: 'Authors',
  year: 'Year',
  journal: 'Journal',
  url: 'Link',
  finding: 'Finding',
  activeFraction: 'Active fraction',
  suspectLabelAbove: 'Taken for the blend above (%)',
  names: 'Names on labels',
  maxPercent: 'Highest use (%)',
  kind: 'Source of the limit',
  useAsOnePercentLine: 'Marks the 1% line',
  currency: 'Currency',
  perUsd: 'Units to 1 USD',
  date: 'Date',
  brand: 'Brand',
  barcode: 'Barcode',
  category: 'Category',
  inciText: 'Ingredient list',
  labelPercents: 'Label percentages',
  activeId: 'Active',
  percent: 'Percent',
  classTotal: 'The total of its class',
  price: 'Price',
  priceDate: 'Price date',
  size: 'Size',
  source: 'Source',
  licence: 'Licence',
};

/** The words for values that are stored as codes. */
export const CHOICES = {
  requiresAnyOf: 'hold one of the groups',
  conflictsWithAnyOf: 'hold none of the groups',
  legal: 'The law',
  typical: 'Formulating practice',
};

export const labelOf = (field: string): string => (LABELS as Record<string, string>)[field] ?? field;

const FIELD_ORDER = Object.keys(LABELS);
const WORDS = new Map(Object.entries(CHOICES));

function wordsOf(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return String(value);
  if (typeof value === 'string') return WORDS.get(value) ?? value;
  if (Array.isArray(value)) return value.map(wordsOf).join(typeof value[0] === 'number' ? ' to ' : ', ');
  // The same study may list its fields in two orders, and must read the same in both.
  return Object.entries(value ?? {})
    .sort(([a], [b]) => FIELD_ORDER.indexOf(a) - FIELD_ORDER.indexOf(b))
    .flatMap(([field, inner]) => (inner === null ? [] : `${labelOf(field)}: ${wordsOf(inner)}`))
    .join(' · ');
}

/** A line for each item of a list, so that only the items that differ are shown. */
function linesOf(field: string, value: unknown): string[] {
  if (field === 'estimatedFields') return ((value ?? []) as string[]).map(labelOf);
  const isList = Array.isArray(value) && typeof value[0] !== 'number';
  return (isList ? value.map(wordsOf) : [wordsOf(value)]).filter(Boolean);
}

/** The lines that a field had, lost and gained. A reordered list has lost and gained none. */
interface FieldChange {
  label: string;
  was: string[];
  gone: string[];
  come: string[];
}

const isEntries = (value: unknown): value is Entry[] => Array.isArray(value) && typeof value[0] === 'object';

/** Where a list of studies or rules keeps its length, each is compared with the one in its place. */
export const fieldChanges = (before: Entry, after: Entry, prefix = ''): FieldChange[] =>
  changedFields(before, after).flatMap((field) => {
    const [label, old, fresh] = [prefix + labelOf(field), before[field], after[field]];
    if (isEntries(old) && isEntries(fresh) && old.length === fresh.length)
      return old.flatMap((item, at) => fieldChanges(item, fresh[at] ?? {}, `${label}, no. ${at + 1}, `));

    const [was, now] = [linesOf(field, old), linesOf(field, fresh)];
    if (was.length + now.length === 0) return [];
    const gone = was.filter((line) => !now.includes(line));
    return { label, was, gone, come: now.filter((line) => !was.includes(line)) };
  });

const LONGEST_QUOTED = 80;

/** A line for each changed field, as the audit log keeps it: `Price: 6.00 → 7.00`. */
export const describeChanges = (before: Entry, after: Entry): string =>
  fieldChanges(before, after)
    .map(({ label, was, gone, come }) => {
      const [from, to] = [gone.join(', '), come.join(', ')];
      if (from + to === '' || (from + to).length > LONGEST_QUOTED) return `${label} changed`;
      if (from && to) return `${label}: ${from} → ${to}`;
      return from ? `${label}: removed ${from}` : `${label}: ${was.length > 0 ? 'added ' : ''}${to}`;
    })
    .join('\n');
