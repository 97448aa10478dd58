import { counted } from '../grade/words';
import type { TitrationStep } from './schema';
import { MEAN_LIMITS, MIN_CHECK_INS, PERIOD_DAYS } from './titration-period';
import type { PeriodProgress } from './titration-progress';

/** One decimal is enough: over 14 whole scores, a mean that is past a limit is past it by 0.07 or more. */
export const formatMeanScore = (mean: number): string => String(Number(mean.toFixed(1)));

const shareSkipped = ({ skippedNights, nightsBefore }: TitrationStep) =>
  `${skippedNights} of the period’s ${Math.max(skippedNights, (nightsBefore * PERIOD_DAYS) / 7)} nights`;

const REFERRAL_HOLD =
  'The plan does not move on for 14 days after a check-in that suggests seeing a dermatologist.';

/** It speaks of the plan and the check-ins only: the app cannot know on which nights a product was used. */
export function describeTitrationStep(step: TitrationStep): { title: string; reason: string } {
  const nights = `${step.nightsAfter} nights a week`;
  const count = counted(step.checkIns, 'check-in');
  const mean = `Irritation averaged ${formatMeanScore(step.meanIrritation ?? 0)} over ${count}`;
  const skipped = step.skippedNights > 0 ? ` Conflicts kept the retinoid from ${shareSkipped(step)}.` : '';
  if (step.outcome === 'complete') {
    return { title: 'Plan complete', reason: `${mean} in ${PERIOD_DAYS} days at ${nights}.${skipped}` };
  }
  const titles = { up: 'Stepped up to', hold: 'Held at', down: 'Stepped down to' };
  const reasons = {
    calm: `${mean}, and ${MEAN_LIMITS.up} or less steps up.${skipped}`,
    unsettled: `${mean}. The plan steps up only at ${MEAN_LIMITS.up} or less.`,
    irritated:
      step.outcome === 'down'
        ? `${mean}, and more than ${MEAN_LIMITS.hold} steps down.`
        : `${mean}, and this is the lowest level. Consider a pause until your skin settles.`,
    fewCheckIns: `The period had ${count}. It takes ${MIN_CHECK_INS} to move on.`,
    referral: REFERRAL_HOLD,
    skipped: `${mean}, but this level has not had a fair trial.${skipped}`,
    ceiling: `${mean}, but this is the most nights that you chose.`,
    stayed: 'You chose to stay at this level.',
  };
  return { title: `${titles[step.outcome]} ${nights}`, reason: reasons[step.cause] };
}

/** Where the present period is heading. */
export function describeOutlook({ forecast, checkInsNeeded, chancesLeft }: PeriodProgress): string {
  const { outcome, cause, nightsAfter } = forecast;
  if (outcome === 'up') return `On course to step up to ${nightsAfter} nights.`;
  if (outcome === 'complete') return 'On course to finish the plan.';
  if (outcome === 'down') return `At this average the plan will step down to ${nightsAfter} nights.`;
  const held = `hold at ${nightsAfter} nights`;
  switch (cause) {
    case 'fewCheckIns':
      return checkInsNeeded <= chancesLeft
        ? `${counted(checkInsNeeded, 'more check-in')} before the plan can move on.`
        : `Too few days are left for ${MIN_CHECK_INS} check-ins, so the plan will ${held}.`;
    case 'referral':
      return REFERRAL_HOLD;
    case 'skipped':
      return `Conflicts take ${shareSkipped(forecast)}, so the plan will ${held}.`;
    case 'ceiling':
      return `You are at your ceiling, so the plan will ${held}.`;
    case 'irritated':
      return 'Irritation is high, and this is the lowest level. Consider a pause.';
    default:
      return `At this average the plan will ${held}.`;
  }
}
