import {
  addDays,
  REFERRAL_LOOKBACK_DAYS,
  routineProduct,
  type CheckIn,
  type Day,
  type Routine,
  type RoutineProduct,
  type TitrationPlan,
} from '@skingrade/core';
import { useToday } from '../clock';
import { useStored } from '../database';
import { products } from '../products';
import { downloadedReference } from '../reference';
import { readCheckIns } from './check-ins';
import { readRoutine } from './store';
import { routineTables, titrationPlans } from './tables';

/** The chart goes back as far as the quickest whole plan. History has the rest. */
const CHART_DAYS = 56;

export interface PlanView {
  today: Day;
  plan: TitrationPlan;
  product: RoutineProduct;
  /** With the past nights of the present period. */
  routine: Routine;
  chartFrom: Day;
  /** In order of date: those of the chart, of the period, and that a referral can rest on. */
  checkIns: CheckIn[];
}

async function readPlan(today: Day): Promise<PlanView | null> {
  const [stored] = await titrationPlans.where();
  if (!stored) return null;
  const { routine } = await readRoutine(today, { from: stored.periodStart, until: stored.nextStepAt });
  const plan = routine.titration;
  const product = routineProduct(routine, stored.productId);
  if (!plan || !product) return null;
  const periodStart = plan.state === 'complete' ? today : plan.periodStart;
  const recent = addDays(today, 1 - CHART_DAYS);
  const chartFrom = plan.startedAt > recent ? plan.startedAt : recent;
  const first = addDays(periodStart < chartFrom ? periodStart : chartFrom, -REFERRAL_LOOKBACK_DAYS);
  return { today, plan, product, routine, chartFrom, checkIns: await readCheckIns(first, today) };
}

/** The titration plan, judged up to today. Null when there is none. */
export function usePlan(): PlanView | null | undefined {
  const today = useToday();
  return useStored(['titration', today], [products, downloadedReference.table, ...routineTables], () =>
    readPlan(today),
  );
}
