import type { Day } from '../days';
import { finishRuns } from './protocols/runs';
import type { Routine, SkinScores, TitrationStep } from './schema';
import { advanceTitration } from './titration';

/**
 * Brings a routine up to today. Call it before and after every change: calling it again does nothing.
 * `checkIns` must reach back to REFERRAL_LOOKBACK_DAYS before the plan's `periodStart`.
 */
export function settleRoutine(
  routine: Routine,
  checkIns: readonly SkinScores[],
  today: Day,
): { routine: Routine; steps: TitrationStep[] } {
  return advanceTitration(finishRuns(routine, today), checkIns, today);
}
