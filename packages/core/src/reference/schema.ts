import * as v from 'valibot';

const percent = v.pipe(v.number(), v.gtValue(0), v.maxValue(100));
const interval = v.tuple([v.number(), v.number()]);

/** Actives that do the same job share a class. Classes are reference data, so the set is open. */
export const activeClassSchema = v.pipe(v.string(), v.regex(/^[a-z][A-Za-z]{0,39}$/));
export type ActiveClass = v.InferOutput<typeof activeClassSchema>;

export const evidenceTierSchema = v.picklist([1, 2, 3]);
export type EvidenceTier = v.InferOutput<typeof evidenceTierSchema>;

export const studySchema = v.object({
  title: v.string(),
  authors: v.nullable(v.string()),
  year: v.nullable(v.number()),
  journal: v.nullable(v.string()),
  url: v.nullable(v.pipe(v.string(), v.url(), v.regex(/^https?:/))),
  finding: v.string(),
});
export type Study = v.InferOutput<typeof studySchema>;

export const stabilityRuleSchema = v.object({
  rule: v.picklist(['requiresAnyOf', 'conflictsWithAnyOf']),
  /** Keys of the reference's `ingredientGroups`. */
  groups: v.array(v.string()),
  onlyAboveOnePercentLine: v.boolean(),
  anhydrousExempt: v.boolean(),
  penalise: v.boolean(),
  reason: v.string(),
});
export type StabilityRule = v.InferOutput<typeof stabilityRuleSchema>;

export const estimatedFieldSchema = v.picklist([
  'effectiveMin',
  'effectiveMax',
  'irritationMax',
  'phRange',
  'typicalUse',
]);

export const activeSchema = v.object({
  id: v.string(),
  name: v.string(),
  class: activeClassSchema,
  /** An ungraded active is shown and counts for conflicts, but has no range and gets no score. */
  graded: v.boolean(),
  inciAliases: v.array(v.string()),
  effectiveMin: v.nullable(percent),
  effectiveMax: v.nullable(percent),
  irritationMax: v.nullable(percent),
  typicalUse: v.nullable(interval),
  evidenceTier: v.nullable(evidenceTierSchema),
  phRange: v.nullable(interval),
  /** The figures that no source states: the screens mark them as estimates. */
  estimatedFields: v.array(estimatedFieldSchema),
  stability: v.array(stabilityRuleSchema),
  stabilityNotes: v.string(),
  /** What it does for a formula when it is not there as an active. */
  nonActiveRole: v.nullable(v.string()),
  pregnancyCaution: v.boolean(),
  /** A printed percentage above `suspectLabelAbove` describes a supplier's blend. */
  tradeSolution: v.nullable(
    v.object({
      name: v.string(),
      activeFraction: v.nullable(v.number()),
      suspectLabelAbove: percent,
    }),
  ),
  studies: v.array(studySchema),
});
export type Active = v.InferOutput<typeof activeSchema>;

export const markerSchema = v.object({
  id: v.string(),
  names: v.array(v.string()),
  maxPercent: percent,
  kind: v.picklist(['legal', 'typical']),
  useAsOnePercentLine: v.boolean(),
});
export type Marker = v.InferOutput<typeof markerSchema>;

export const referenceSchema = v.object({
  version: v.string(),
  actives: v.array(activeSchema),
  markers: v.array(markerSchema),
  ingredientGroups: v.record(v.string(), v.array(v.string())),
  /** Units of each currency to one US dollar, on the day given. */
  exchangeRates: v.array(
    v.object({
      currency: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)),
      perUsd: v.pipe(v.number(), v.gtValue(0)),
      date: v.pipe(v.string(), v.isoDate()),
    }),
  ),
});
export type Reference = v.InferOutput<typeof referenceSchema>;
