import {
  addDays,
  coversDay,
  daysBetween,
  daysFrom,
  REFERRAL_LOOKBACK_DAYS,
  routineProduct,
  type CheckIn,
  type Day,
  type Routine,
  type RoutineProduct,
  type TitrationPlan,
} from '@skingrade/core';
import { useToday } from '../clock';
import { Q, useStored } from '../database';
import { products } from '../products';
import { downloadedReference } from '../reference';
import { readCheckIns } from './check-ins';
import { readRoutine } from './store';
import { assignments, routineTables, titrationPlans } from './tables';

/** The chart goes back as far as the quickest whole plan. History has the rest. */
const CHART_DAYS = 56;

export interface PlanView {
  today: Day;
  plan: TitrationPlan;
  product: RoutineProduct;
  routine: Routine;
  chartFrom: Day;
  /** The retinoid's nights, from the chart's or the period's first day to the next review. */
  nights: Day[];
  /** In order of date: those of the chart, of the period, and that a referral can rest on. */
  checkIns: CheckIn[];
}

async function readPlan(today: Day): Promise<PlanView | null> {
  const [stored] = await titrationPlans.where();
  if (!stored) return null;
  const { routine } = await readRoutine(today);
  const plan = routine.titration;
  const product = routineProduct(routine, stored.productId);
  if (!plan || !product) return null;
  const periodStart = plan.state === 'complete' ? today : plan.periodStart;
  const recent = addDays(today, -CHART_DAYS);
  const chartFrom = plan.startedAt > recent ? plan.startedAt : recent;
  const first = periodStart < chartFrom ? periodStart : chartFrom;

  // What is stored holds until the first review that has not been saved. From there, the judged routine does.
  const judgedFrom = stored.state === 'active' && stored.nextStepAt < today ? stored.nextStepAt : today;
  const earlier = await assignments.where(Q.where('productId', product.id), Q.where('lastDay', Q.gte(first)));
  const last = plan.nextStepAt > today ? plan.nextStepAt : today;
  const nights = daysFrom(first, daysBetween(first, last) + 1).filter((date) =>
    (date < judgedFrom ? earlier : routine.assignments).some(
      (one) => one.productId === product.id && one.slot === 'PM' && coversDay(one, date),
    ),
  );
  const checkIns = await readCheckIns(addDays(first, -REFERRAL_LOOKBACK_DAYS), today);
  return { today, plan, product, routine, chartFrom, nights, checkIns };
}

/** The titration plan, judged up to today. Null when there is none. */
export function usePlan(): PlanView | null | undefined {
  const today = useToday();
  return useStored(['titration', today], [products, downloadedReference.table, ...routineTables], () =>
    readPlan(today),
  );
}
