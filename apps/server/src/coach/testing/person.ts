import {
  addDays,
  addStep,
  bundledReference,
  coachContext,
  coachReferral,
  dailyFrom,
  EMPTY_COACH_CONTEXT,
  EMPTY_ROUTINE,
  gradeProduct,
  inferCategory,
  productTraits,
  settleRoutine,
  startTitration,
  weeklyFrom,
  type CoachContext,
  type Routine,
  type Slot,
} from '@skingrade/core';
import { lastCheck } from '../last-check';
import { SYSTEM_PROMPT, type Draft } from '../model';
import { ruleModel } from '../rule-model';

/** A Monday. */
const TODAY = '2027-01-11';

function shelved(brand: string, name: string, inciText: string) {
  const input = { name, inciText, category: inferCategory({ name }) };
  const result = gradeProduct(input, bundledReference);
  return {
    id: name.toLowerCase().replace(/\W+/g, '-'),
    name,
    brand,
    traits: productTraits(input, bundledReference),
    grade: result.ok ? result.grade : null,
  };
}

const SHELF = [
  shelved(
    'Solenne',
    'Midnight Retinol 0.3% Serum',
    'Aqua, Squalane, Glycerin, Phenoxyethanol, Retinol, Tocopherol',
  ),
  shelved('Verdana Labs', 'Glow Tonic', 'Aqua, Glycolic Acid 7%, Glycerin, Sodium Hydroxide, Phenoxyethanol'),
  shelved(
    'Verdana Labs',
    'Daybreak Vitamin C Serum',
    'Aqua, Ascorbic Acid 3%, Niacinamide 1%, Hyaluronic Acid 1%, Glycerin, Sodium Hydroxide, Tocopherol, Phenoxyethanol',
  ),
  shelved('Okapi', 'Cloud Cleanser', 'Aqua, Glycerin, Coco-Glucoside, Phenoxyethanol'),
  shelved('Okapi', 'Barrier Cream', 'Aqua, Glycerin, Panthenol 2%, Cetearyl Alcohol, Phenoxyethanol'),
  shelved('Solenne', 'Daily Fluid SPF 50', 'Aqua, Zinc Oxide, Glycerin, Phenoxyethanol'),
] as const;

/** Someone with dry skin, a week into a titration plan, whose irritation is rising. Tonight is a retinoid night. */
export function person(): CoachContext {
  const [retinol, tonic, vitaminC, cleanser, cream, sunscreen] = SHELF;
  const start = addDays(TODAY, -7);
  const place = (
    routine: Routine,
    product: (typeof SHELF)[number],
    slot: Slot,
    schedule = dailyFrom(start),
  ) => {
    const added = addStep(routine, { product, slot, schedule }, start);
    if (!added.ok) throw new Error(`${product.name} does not fit.`);
    return added.routine;
  };
  let routine = place(EMPTY_ROUTINE, tonic, 'PM', weeklyFrom(start, [5]));
  for (const product of [cleanser, vitaminC, sunscreen]) routine = place(routine, product, 'AM');
  for (const product of [cleanser, cream]) routine = place(routine, product, 'PM');
  const checkIns = [0, 0, 1, 1, 2, 2, 3, 2].map((irritation, day) => ({
    date: addDays(start, day),
    irritation,
    breakouts: 1,
    dryness: day < 4 ? 3 : 1,
  }));
  return coachContext({
    today: TODAY,
    skinType: 'dry',
    goals: ['lines', 'breakouts'],
    shelf: SHELF,
    routine: settleRoutine(startTitration(routine, retinol, start), checkIns, TODAY).routine,
    checkIns,
  });
}

const model = ruleModel(() => Promise.resolve(bundledReference));

/** The reply to the last of these messages, as the endpoint gives it, less the cap. */
export async function converse(messages: string[], context = EMPTY_COACH_CONTEXT): Promise<Draft> {
  let reply: Draft = { kind: 'fallback', text: '' };
  for (const message of messages) {
    const carried = { ...context, subject: reply.subject ?? null };
    reply = coachReferral(message) ?? lastCheck(await model.reply(SYSTEM_PROMPT, carried, message));
  }
  return reply;
}
