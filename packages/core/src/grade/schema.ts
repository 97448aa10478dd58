import * as v from 'valibot';
import { activeClassSchema, estimatedFieldSchema, evidenceTierSchema } from '../reference/schema';

export const CATEGORIES = [
  'serum',
  'moisturiser',
  'toner',
  'eye',
  'sunscreen',
  'cleanser',
  'mask',
  'peel',
  'other',
] as const;
export const categorySchema = v.picklist(CATEGORIES);
export type Category = v.InferOutput<typeof categorySchema>;

export const letterSchema = v.picklist(['A', 'B', 'C', 'D', 'F', 'none']);
export type Letter = v.InferOutput<typeof letterSchema>;

export const statusSchema = v.picklist(['working', 'underDosed', 'unstable', 'decorative', 'unknown']);
export type Status = v.InferOutput<typeof statusSchema>;

export const labelPercentSchema = v.object({
  activeId: v.string(),
  percent: v.number(),
  /** The figure is the total of all the listed actives of this one's class, as in `AHA 30%`. */
  classTotal: v.optional(v.boolean()),
});
export type LabelPercent = v.InferOutput<typeof labelPercentSchema>;

export const gradeInputSchema = v.object({
  inciText: v.string(),
  name: v.optional(v.string()),
  /** Inferred from the name when left out. */
  category: v.optional(categorySchema),
  labelPercents: v.optional(v.array(labelPercentSchema)),
  keepAsTyped: v.optional(v.array(v.string())),
});
export type GradeInput = v.InferOutput<typeof gradeInputSchema>;

export interface GradeError {
  code: string;
  message: string;
  field: 'inciText' | 'labelPercents' | 'name';
  /** The lists to choose from, where the text holds several products. */
  lists?: { title: string; text: string }[];
}

export const doseSchema = v.object({
  estimatedPercent: v.nullable(v.number()),
  /** Holds the true dose four times in five. Null for a label's figure and for an unknown dose. */
  range: v.nullable(v.tuple([v.number(), v.number()])),
  confidence: v.picklist(['high', 'medium', 'low']),
  basis: v.picklist(['label', 'position', 'unknown']),
  /** One sentence on where the figure comes from, with the side of the marker. */
  explanation: v.string(),
});
export type Dose = v.InferOutput<typeof doseSchema>;

const foundActive = {
  activeId: v.string(),
  name: v.string(),
  class: activeClassSchema,
};

export const gradeItemSchema = v.object({
  ...foundActive,
  ...doseSchema.entries,
  /** The other actives of a class total (`AHA 30%`), which are judged together with this one. */
  otherActiveIds: v.array(v.string()),
  status: statusSchema,
  subscore: v.number(),
  /** Its share of the score, from its evidence tier. */
  weight: v.number(),
  /** How the dose compares with the thresholds. */
  reason: v.string(),
  /** Set when the range straddles a threshold, so that the label's percentage could change the status. */
  doubt: v.nullable(v.string()),
  /** A helper's trace, scored only because nothing else is. It carries no class into a routine. */
  traceOnly: v.boolean(),
  /** The stability rules that it fails. */
  instabilities: v.array(v.object({ reason: v.string(), penalised: v.boolean() })),
  /** Copied from the reference, so that a stored grade's receipts outlive it. */
  thresholds: v.object({
    effectiveMin: v.number(),
    effectiveMax: v.number(),
    irritationMax: v.nullable(v.number()),
    evidenceTier: evidenceTierSchema,
    estimatedFields: v.array(estimatedFieldSchema),
  }),
});
export type GradeItem = v.InferOutput<typeof gradeItemSchema>;

export const helperSchema = v.object({ ...foundActive, ...doseSchema.entries, role: v.string() });
export type Helper = v.InferOutput<typeof helperSchema>;

export const gradeSchema = v.object({
  score: v.number(),
  letter: letterSchema,
  rulesetVersion: v.string(),
  category: categorySchema,
  /** One sentence: what works, and what pulls the grade down. */
  verdict: v.string(),
  items: v.array(gradeItemSchema),
  helpers: v.array(helperSchema),
  ungraded: v.array(v.object(foundActive)),
  ingredients: v.array(
    v.object({
      text: v.string(),
      name: v.nullable(v.string()),
      activeId: v.nullable(v.string()),
      position: v.nullable(v.number()),
      section: v.picklist(['main', 'drugFacts', 'mayContain', 'trace']),
      suggestions: v.optional(v.array(v.string())),
    }),
  ),
  /** The index in `ingredients` of the first marker, which stands just after the 1% line. */
  lineIndex: v.nullable(v.number()),
  repairs: v.array(v.object({ from: v.string(), to: v.string() })),
  /** Safety text, which names no locked value and is shown on every report. */
  cautions: v.array(
    v.object({
      kind: v.picklist(['pregnancy', 'irritation', 'prescription']),
      activeIds: v.array(v.string()),
      text: v.string(),
    }),
  ),
  /** What the grade does not cover: rinse-off use, sun protection, an unordered list. */
  notes: v.array(v.string()),
});
export type Grade = v.InferOutput<typeof gradeSchema>;

export type GradeResult = { ok: true; grade: Grade } | { ok: false; error: GradeError };
