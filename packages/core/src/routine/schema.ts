import * as v from 'valibot';
import { daySchema } from '../days';
import { categorySchema } from '../grade/schema';
import { activeClassSchema } from '../reference/schema';

const wholeNumber = (min: number, max: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

export const SLOTS = ['AM', 'PM'] as const;
export const slotSchema = v.picklist(SLOTS);
export type Slot = v.InferOutput<typeof slotSchema>;

/** What a product brings into a routine. */
export const traitsSchema = v.object({
  category: categorySchema,
  classes: v.array(activeClassSchema),
  /** Its vitamin C is ascorbic acid, not a gentler derivative. */
  acidVitaminC: v.boolean(),
  /** The kind of its retinoid. Adapalene stands up to benzoyl peroxide; a prescriber doses the last. */
  retinoid: v.nullable(v.picklist(['cosmetic', 'adapalene', 'prescription'])),
  /** `ask`: it lists UV filters, which may only protect the formula. It counts as `no` until answered. */
  sunscreen: v.picklist(['yes', 'no', 'ask']),
});
export type Traits = v.InferOutput<typeof traitsSchema>;

export const routineProductSchema = v.object({ id: v.string(), name: v.string(), traits: traitsSchema });
export type RoutineProduct = v.InferOutput<typeof routineProductSchema>;

const weekdaysSchema = v.pipe(v.array(wholeNumber(0, 6)), v.maxLength(7));

/** The days from `from` to `until`, both included, that fall on one of `weekdays` (0 is Monday). */
export const scheduleSchema = v.object({
  from: daySchema,
  until: v.nullable(daySchema),
  weekdays: weekdaysSchema,
});
export type Schedule = v.InferOutput<typeof scheduleSchema>;

/** A product's place in the calendar. A change ends it and begins another, so the past stays as it was. */
export const assignmentSchema = v.object({
  productId: v.string(),
  slot: slotSchema,
  ...scheduleSchema.entries,
  /** Who wrote it: `user`, `titration`, or a protocol run's id. */
  source: v.string(),
});
export type Assignment = v.InferOutput<typeof assignmentSchema>;

export const tickSchema = v.object({ productId: v.string(), slot: slotSchema, date: daySchema });
export type Tick = v.InferOutput<typeof tickSchema>;

export const blockingRuleSchema = v.picklist(['retinoidWithAcid', 'retinoidWithPeroxide', 'twoRetinoids']);
export type BlockingRule = v.InferOutput<typeof blockingRuleSchema>;

/** A recorded "Use anyway". */
export const overrideSchema = v.object({
  rule: blockingRuleSchema,
  productIds: v.tuple([v.string(), v.string()]),
  /** Null for always. */
  date: v.nullable(daySchema),
});
export type Override = v.InferOutput<typeof overrideSchema>;

export const NOTE_LIMIT = 500;
const score = wholeNumber(0, 5);

export const skinScoresSchema = v.object({
  date: daySchema,
  irritation: score,
  breakouts: score,
  dryness: score,
});
export type SkinScores = v.InferOutput<typeof skinScoresSchema>;

export const checkInFormSchema = v.object({
  irritation: score,
  breakouts: score,
  dryness: score,
  routineDone: v.boolean(),
  note: v.pipe(v.string(), v.maxLength(NOTE_LIMIT, `Keep the note to ${NOTE_LIMIT} characters.`)),
});
export type CheckInForm = v.InferOutput<typeof checkInFormSchema>;

export const checkInSchema = v.object({
  date: daySchema,
  ...checkInFormSchema.entries,
  /** The streak through this day, kept so that a long one is read from a single record. */
  streak: v.pipe(v.number(), v.integer(), v.minValue(0)),
});
export type CheckIn = v.InferOutput<typeof checkInSchema>;

const nightsSchema = wholeNumber(1, 7);

/** How one period was judged. */
export const titrationStepSchema = v.object({
  date: daySchema,
  outcome: v.picklist(['up', 'hold', 'down', 'complete']),
  cause: v.picklist([
    'calm',
    'unsettled',
    'irritated',
    'fewCheckIns',
    'referral',
    'skipped',
    'ceiling',
    'stayed',
  ]),
  nightsBefore: nightsSchema,
  nightsAfter: nightsSchema,
  checkIns: wholeNumber(0, 14),
  meanIrritation: v.nullable(v.number()),
  peakIrritation: v.nullable(score),
  /** The period's nights that blocking conflicts kept the retinoid from. */
  skippedNights: v.pipe(v.number(), v.integer(), v.minValue(0)),
});
export type TitrationStep = v.InferOutput<typeof titrationStepSchema>;

export const titrationPlanSchema = v.object({
  productId: v.string(),
  state: v.picklist(['active', 'paused', 'complete']),
  startedAt: daySchema,
  nightsPerWeek: nightsSchema,
  /** The most nights a week that the user wants. */
  ceiling: nightsSchema,
  periodStart: daySchema,
  /** The day on which the period is judged. Resuming moves it on by the days paused. */
  nextStepAt: daySchema,
  /** The pauses of this period. The last is open while the plan is paused. */
  pauses: v.array(scheduleSchema),
  /** Nights that the plan wants but a blocking conflict keeps it from. */
  skipped: v.array(scheduleSchema),
  /** How many of this period's skipped nights have passed and left `skipped`. */
  skippedEarlier: v.pipe(v.number(), v.integer(), v.minValue(0)),
  /** The weekdays in use when it was last paused, which resuming goes back to. */
  pausedWeekdays: weekdaysSchema,
  /** The nights as they stood before the last step, to go back to if that step is taken back. */
  earlierNights: v.array(scheduleSchema),
  steps: v.array(titrationStepSchema),
});
export type TitrationPlan = v.InferOutput<typeof titrationPlanSchema>;

export const protocolRunSchema = v.object({
  id: v.string(),
  protocolId: v.string(),
  state: v.picklist(['active', 'finished', 'abandoned']),
  startedAt: daySchema,
  /** Its last day, or the day on which it was abandoned. */
  endsAt: daySchema,
  /** The product that stands for each of the protocol's classes. */
  matches: v.array(v.object({ activeClass: v.string(), productId: v.string() })),
  /** The user's own steps that made room for it. Abandoning gives them back. */
  setAside: v.array(assignmentSchema),
});
export type ProtocolRun = v.InferOutput<typeof protocolRunSchema>;

/**
 * All that the rules read. It needs only what reaches the days in question: the rules give the same
 * answers without earlier assignments, ticks, overrides and runs, and without unused products.
 */
export const routineSchema = v.object({
  products: v.array(routineProductSchema),
  assignments: v.array(assignmentSchema),
  ticks: v.array(tickSchema),
  overrides: v.array(overrideSchema),
  titration: v.nullable(titrationPlanSchema),
  runs: v.array(protocolRunSchema),
});
export type Routine = v.InferOutput<typeof routineSchema>;

export const EMPTY_ROUTINE: Routine = {
  products: [],
  assignments: [],
  ticks: [],
  overrides: [],
  titration: null,
  runs: [],
};
