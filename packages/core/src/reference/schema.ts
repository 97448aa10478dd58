import * as v from 'valibot';
import { inconsistencies } from './consistency';

const text = (limit: number) =>
  v.pipe(v.string('Enter some text.'), v.maxLength(limit, `Use at most ${limit} characters.`));
const filledText = (limit: number) => v.pipe(text(limit), v.regex(/\S/, 'This cannot be empty.'));
const list = <Item extends v.GenericSchema>(item: Item, limit: number) =>
  v.pipe(v.array(item), v.maxLength(limit, `There can be at most ${limit} of these.`));
const span = (end: v.GenericSchema<number>) =>
  v.pipe(
    v.tuple([end, end], 'Give both ends of the range, or neither.'),
    v.check(([low, high]) => low <= high, 'The low end cannot be above the high end.'),
  );

const number = v.number('Enter a number.');
const percent = v.pipe(
  number,
  v.gtValue(0, 'A percentage must be above 0.'),
  v.maxValue(100, 'A percentage cannot be above 100.'),
);
const ph = v.pipe(
  number,
  v.check((value) => value >= 0 && value <= 14, 'A pH lies between 0 and 14.'),
);
const id = v.pipe(
  text(60),
  v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use lower-case letters and digits, joined by hyphens.'),
);
const camelCaseWord = v.pipe(
  v.string(),
  v.regex(/^[a-z][A-Za-z]{0,39}$/, 'Use one word of up to 40 letters, the first in lower case.'),
);
const ingredientNames = v.pipe(list(filledText(150), 200), v.nonEmpty('Give at least one name.'));

/** Actives that do the same job share a class. Classes are reference data, so the set is open. */
export const activeClassSchema = camelCaseWord;
export type ActiveClass = v.InferOutput<typeof activeClassSchema>;

export const evidenceTierSchema = v.picklist([1, 2, 3], 'The evidence tier is 1, 2 or 3.');
export type EvidenceTier = v.InferOutput<typeof evidenceTierSchema>;

export const studySchema = v.object({
  title: filledText(400),
  authors: v.nullable(text(300)),
  year: v.nullable(
    v.pipe(
      number,
      v.check((year) => Number.isInteger(year) && year >= 1800 && year <= 2200, 'Enter a four-digit year.'),
    ),
  ),
  journal: v.nullable(text(200)),
  url: v.nullable(
    v.pipe(text(500), v.regex(/^https?:\/\/[^\s/]+\S*$/, 'Enter a link that starts with https://.')),
  ),
  finding: filledText(600),
});
export type Study = v.InferOutput<typeof studySchema>;

export const stabilityRuleSchema = v.object({
  rule: v.picklist(['requiresAnyOf', 'conflictsWithAnyOf']),
  /** Keys of the reference's `ingredientGroups`. */
  groups: v.pipe(list(camelCaseWord, 10), v.nonEmpty('Choose at least one group.')),
  onlyAboveOnePercentLine: v.boolean(),
  anhydrousExempt: v.boolean(),
  penalise: v.boolean(),
  reason: filledText(300),
});
export type StabilityRule = v.InferOutput<typeof stabilityRuleSchema>;

export const estimatedFieldSchema = v.picklist([
  'effectiveMin',
  'effectiveMax',
  'irritationMax',
  'phRange',
  'typicalUse',
]);

const activeFields = v.object({
  id,
  name: filledText(80),
  class: activeClassSchema,
  /** An ungraded active is shown and counts for conflicts, but has no range and gets no score. */
  graded: v.boolean(),
  inciAliases: ingredientNames,
  effectiveMin: v.nullable(percent),
  effectiveMax: v.nullable(percent),
  irritationMax: v.nullable(percent),
  typicalUse: v.nullable(span(percent)),
  evidenceTier: v.nullable(evidenceTierSchema),
  phRange: v.nullable(span(ph)),
  /** The figures that no source states: the screens mark them as estimates. */
  estimatedFields: list(estimatedFieldSchema, estimatedFieldSchema.options.length),
  stability: list(stabilityRuleSchema, 10),
  stabilityNotes: text(600),
  /** What it does for a formula when it is not there as an active. Null if it is only ever an active. */
  nonActiveRole: v.nullable(filledText(200)),
  pregnancyCaution: v.boolean(),
  /** A printed percentage above `suspectLabelAbove` describes a supplier's blend. */
  tradeSolution: v.nullable(
    v.object({
      name: filledText(80),
      activeFraction: v.nullable(
        v.pipe(
          number,
          v.check((share) => share > 0 && share <= 1, 'Enter a fraction above 0 and at most 1.'),
        ),
      ),
      suspectLabelAbove: percent,
    }),
  ),
  studies: list(studySchema, 50),
});
export type Active = v.InferOutput<typeof activeFields>;

const activeRule = (
  field: 'effectiveMin' | 'effectiveMax' | 'irritationMax' | 'evidenceTier',
  holds: (active: Active) => boolean,
  message: string,
) => v.forward<Active, v.CheckIssue<Active>, [typeof field]>(v.check(holds, message), [field]);
const neededToGrade = (field: 'effectiveMin' | 'effectiveMax' | 'evidenceTier') =>
  activeRule(field, (active) => !active.graded || active[field] !== null, 'A graded active needs this.');

export const activeSchema = v.pipe(
  activeFields,
  neededToGrade('effectiveMin'),
  neededToGrade('effectiveMax'),
  neededToGrade('evidenceTier'),
  activeRule(
    'effectiveMin',
    ({ effectiveMin, effectiveMax }) => (effectiveMin ?? 0) < (effectiveMax ?? Infinity),
    'The effective minimum must be under the maximum.',
  ),
  activeRule(
    'irritationMax',
    ({ effectiveMax, irritationMax }) => (effectiveMax ?? 0) <= (irritationMax ?? Infinity),
    'The irritation limit cannot be under the effective maximum.',
  ),
);

export const markerSchema = v.pipe(
  v.object({
    id,
    names: ingredientNames,
    maxPercent: percent,
    kind: v.picklist(['legal', 'typical']),
    useAsOnePercentLine: v.boolean(),
  }),
  v.forward(
    v.check(
      (marker) => !marker.useAsOnePercentLine || marker.maxPercent <= 1,
      'An ingredient that can exceed 1% cannot mark the 1% line.',
    ),
    ['maxPercent'],
  ),
);
export type Marker = v.InferOutput<typeof markerSchema>;

/** Units of a currency to one US dollar, on the day given. */
export const exchangeRateSchema = v.pipe(
  v.object({
    currency: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/, 'Enter a three-letter code, such as EUR.')),
    perUsd: v.pipe(number, v.finite('Enter a number.'), v.gtValue(0, 'A rate must be above 0.')),
    date: v.pipe(v.string(), v.isoDate('Enter the date as YYYY-MM-DD.')),
  }),
  v.forward(
    v.check((rate) => rate.currency !== 'USD' || rate.perUsd === 1, 'The rate of the US dollar is 1.'),
    ['perUsd'],
  ),
);

const referenceFields = v.object({
  version: filledText(40),
  actives: v.pipe(list(activeSchema, 500), v.nonEmpty('A reference needs at least one active.')),
  markers: list(markerSchema, 500),
  ingredientGroups: v.pipe(
    v.record(camelCaseWord, ingredientNames),
    v.maxEntries(50, 'There can be at most 50 groups.'),
  ),
  exchangeRates: list(exchangeRateSchema, 200),
});
export type Reference = v.InferOutput<typeof referenceFields>;

const pathItem = (key: string | number): v.UnknownPathItem => ({
  type: 'unknown',
  origin: 'value',
  input: undefined,
  key,
  value: undefined,
});

export const referenceSchema = v.pipe(
  referenceFields,
  v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed) return;
    for (const { path, message } of inconsistencies(dataset.value)) {
      const [first, ...rest] = path;
      addIssue({ message, path: [pathItem(first), ...rest.map(pathItem)] });
    }
  }),
);
