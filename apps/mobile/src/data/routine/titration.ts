import {
  addDays,
  REFERRAL_LOOKBACK_DAYS,
  routineProduct,
  type CheckIn,
  type Day,
  type Routine,
  type TitrationPlan,
} from '@skingrade/core';
import { useToday } from '../clock';
import { useStored } from '../database';
import { products } from '../products';
import { useReference } from '../reference';
import { readCheckIns } from './check-ins';
import { readRoutine } from './store';
import { routineTables } from './tables';

/** The chart goes back this far. History has the rest. */
const CHART_DAYS = 84;

export interface PlanView {
  today: Day;
  plan: TitrationPlan;
  /** The retinoid's. */
  name: string;
  /** With the past nights of the present period. */
  routine: Routine;
  chartFrom: Day;
  /** In order of date: those of the chart, of the period, and that a referral can rest on. */
  checkIns: CheckIn[];
}

async function readPlan(today: Day): Promise<PlanView | null> {
  const ahead = (await readRoutine(today)).routine;
  const plan = ahead.titration;
  if (!plan) return null;
  const periodStart = plan.state === 'complete' ? today : plan.periodStart;
  const { routine } = await readRoutine(today, { from: periodStart, until: today });
  const recent = addDays(today, 1 - CHART_DAYS);
  const chartFrom = plan.startedAt > recent ? plan.startedAt : recent;
  const first = addDays(periodStart < chartFrom ? periodStart : chartFrom, -REFERRAL_LOOKBACK_DAYS);
  const name = routineProduct(routine, plan.productId)?.name ?? '';
  return { today, plan, name, routine, chartFrom, checkIns: await readCheckIns(first, today) };
}

/** The titration plan, judged up to today. Null when there is none. */
export function usePlan(): PlanView | null | undefined {
  const today = useToday();
  const { version } = useReference();
  return useStored(['titration', today, version], [products, ...routineTables], () => readPlan(today));
}
