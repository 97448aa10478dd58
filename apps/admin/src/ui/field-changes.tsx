import { Box, Stack, Text, VisuallyHidden } from '@mantine/core';
import { changedFields, type Entry } from '@skingrade/contract/admin';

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

const WORDS = new Map(Object.entries(CHOICES));

function wordsOf(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return String(value);
  if (typeof value === 'string') return WORDS.get(value) ?? value;
  if (Array.isArray(value)) return value.map(wordsOf).join(typeof value[0] === 'number' ? ' to ' : ', ');
  return Object.entries(value ?? {})
    .flatMap(([field, inner]) => (inner === null ? [] : `${labelOf(field)}: ${wordsOf(inner)}`))
    .join(' · ');
}

/** A line for each item of a list, so that only the items that differ are shown. */
function linesOf(field: string, value: unknown): string[] {
  if (field === 'estimatedFields') return ((value ?? []) as string[]).map(labelOf);
  const isList = Array.isArray(value) && typeof value[0] !== 'number';
  return (isList ? value.map(wordsOf) : [wordsOf(value)]).filter(Boolean);
}

export function FieldChanges({ before, after }: { before: Entry; after: Entry }) {
  return (
    <Stack component="dl" gap={6} m={0} fz="sm">
      {changedFields(before, after).map((field) => {
        const [was, now] = [linesOf(field, before[field]), linesOf(field, after[field])];
        if (was.length + now.length === 0) return null;
        const gone = was.filter((line) => !now.includes(line));
        const come = now.filter((line) => !was.includes(line));
        return (
          <div key={field} className="field-change">
            <Text component="dt" inherit c="dimmed">
              {labelOf(field)}
            </Text>
            <Box component="dd" m={0}>
              {gone.map((line, index) => (
                <del key={index}>
                  <VisuallyHidden>Was: </VisuallyHidden>
                  {line}
                </del>
              ))}
              {come.map((line, index) => (
                <ins key={index}>
                  <VisuallyHidden>Now: </VisuallyHidden>
                  {line}
                </ins>
              ))}
              {gone.length + come.length === 0 && 'Reordered'}
            </Box>
          </div>
        );
      })}
    </Stack>
  );
}
