import * as v from 'valibot';
import { daySchema, daysFrom, type Day } from '../days';
import { letterSchema, statusSchema, type Grade } from '../grade';
import {
  periodProgress,
  productsOn,
  skinScoresSchema,
  slotSchema,
  titrationPlanSchema,
  titrationStepSchema,
  traitsSchema,
  type Routine,
  type RoutineProduct,
  type SkinScores,
  type Slot,
} from '../routine';
import { goalSchema, skinTypeSchema, type Goal, type SkinType } from '../skin';

export const COACH_LIMITS = {
  messagesPerDay: 50,
  messageLength: 2000,
  products: 100,
  activesPerProduct: 12,
  stepsPerSlot: 20,
  /** A week, and the morning after its last night. */
  days: 8,
  checkIns: 14,
};

const text = (limit: number) =>
  v.pipe(
    v.string(),
    v.transform((value) => value.slice(0, limit)),
  );
const optional = <S extends v.GenericSchema>(schema: S) => v.fallback(v.nullish(schema, null), null);
const list = <S extends v.GenericSchema>(item: S, limit: number) =>
  v.fallback(v.optional(v.pipe(v.array(item), v.maxLength(limit)), []), []);

const idSchema = text(64);

const productSchema = v.object({
  id: optional(idSchema),
  name: text(120),
  brand: optional(text(60)),
  /** Where these are missing, the name decides them. */
  traits: optional(traitsSchema),
  grade: optional(
    v.object({
      letter: letterSchema,
      score: v.number(),
      verdict: text(400),
      actives: list(v.object({ activeId: idSchema, status: statusSchema }), COACH_LIMITS.activesPerProduct),
      /** The receipts of the two actives that bear most on the letter. */
      receipts: list(v.object({ activeId: idSchema, reason: text(300) }), 2),
    }),
  ),
});

const stepsSchema = list(idSchema, COACH_LIMITS.stepsPerSlot);

/** What a reply was about. It comes back with the next message, in place of the conversation. */
export const coachSubjectSchema = v.object({
  topic: idSchema,
  /** The ids of shelf products and ingredients. */
  things: list(idSchema, 4),
  /** The slot that was described, and how many days from today. */
  when: optional(v.object({ slot: slotSchema, day: v.picklist([0, 1, 2, 3, 4, 5, 6]) })),
});
export type CoachSubject = v.InferOutput<typeof coachSubjectSchema>;

/** All that the coach knows of a person. A part that is missing or malformed is left out, and the rest is used. */
export const coachContextSchema = v.object({
  today: optional(daySchema),
  skinType: optional(skinTypeSchema),
  goals: list(goalSchema, goalSchema.options.length),
  shelf: list(productSchema, COACH_LIMITS.products),
  /** The product ids of each slot, from today on. */
  days: list(v.object({ AM: stepsSchema, PM: stepsSchema }), COACH_LIMITS.days),
  titration: optional(
    v.object({
      ...v.pick(titrationPlanSchema, ['productId', 'state', 'startedAt']).entries,
      /** What the present period's check-ins come to so far. */
      forecast: titrationStepSchema,
      checkInsNeeded: v.number(),
      chancesLeft: v.number(),
    }),
  ),
  checkIns: list(skinScoresSchema, COACH_LIMITS.checkIns),
  subject: optional(coachSubjectSchema),
});
export type CoachContext = v.InferOutput<typeof coachContextSchema>;

export const EMPTY_COACH_CONTEXT: CoachContext = v.parse(coachContextSchema, {});

function summariseGrade({ letter, score, verdict, items }: Grade) {
  const lost = ({ subscore, weight }: Grade['items'][number]) => (100 - subscore) * weight;
  const ranked = [...items].sort((a, b) => lost(b) - lost(a) || b.weight - a.weight);
  return {
    letter,
    score,
    verdict,
    actives: items
      .slice(0, COACH_LIMITS.activesPerProduct)
      .map(({ activeId, status }) => ({ activeId, status })),
    receipts: ranked.slice(0, 2).map(({ activeId, reason }) => ({ activeId, reason })),
  };
}

interface Records {
  today: Day;
  skinType: SkinType | null;
  goals: Goal[];
  shelf: readonly (RoutineProduct & { brand: string; grade: Grade | null })[];
  routine: Routine;
  /** In order of date, reaching back over the titration period. */
  checkIns: readonly SkinScores[];
}

/** The summary that goes with a message. It holds no note, price or ingredient list. */
export function coachContext({ today, skinType, goals, shelf, routine, checkIns }: Records): CoachContext {
  const idsOn = (date: Day, slot: Slot) =>
    productsOn(routine, date, slot)
      .slice(0, COACH_LIMITS.stepsPerSlot)
      .map(({ id }) => id);
  const inUse = new Set(routine.products.map(({ id }) => id));
  const plan = routine.titration;
  return v.parse(coachContextSchema, {
    today,
    skinType,
    goals,
    shelf: [...shelf]
      .sort((a, b) => Number(inUse.has(b.id)) - Number(inUse.has(a.id)))
      .slice(0, COACH_LIMITS.products)
      .map((product) => ({ ...product, grade: product.grade && summariseGrade(product.grade) })),
    days: daysFrom(today, COACH_LIMITS.days).map((date) => ({
      AM: idsOn(date, 'AM'),
      PM: idsOn(date, 'PM'),
    })),
    titration: plan && { ...plan, ...periodProgress(plan, checkIns, today) },
    checkIns: checkIns.slice(-COACH_LIMITS.checkIns),
  });
}
