import { formatMeanScore, meanScore, skinReferral } from '@skingrade/core';
import { todayOf, type Question } from '../reading/question';

export type Score = 'irritation' | 'breakouts' | 'dryness';

export const FEWEST_CHECK_INS = 4;
/** On a scale of whole points, a smaller change in the mean is noise. */
const NOTICEABLE = 0.5;

/** The later half of the check-ins against the earlier. */
export function trendOf({ context }: Question, score: Score) {
  const checkIns = context.checkIns.toSorted((a, b) => a.date.localeCompare(b.date));
  const half = Math.floor(checkIns.length / 2);
  const [before = 0, lately = 0] = [checkIns.slice(0, half), checkIns.slice(half)].map(
    (some) => meanScore(some, score) ?? 0,
  );
  const direction =
    Math.abs(lately - before) < NOTICEABLE ? 'steady' : lately > before ? 'getting worse' : 'getting better';
  const line = `Your ${score} ${score === 'breakouts' ? 'are' : 'is'} ${direction}: ${formatMeanScore(lately)} out of 5 in your last ${checkIns.length - half} check-ins, against ${formatMeanScore(before)} in the ${half} before.`;
  return { score, line, lately, worse: direction === 'getting worse' };
}

export function referralNote(question: Question) {
  const { checkIns, titration } = question.context;
  const referral = skinReferral(checkIns, titration, todayOf(question));
  return (
    referral && `${referral.reason} Please see a dermatologist about that, and rest your actives meanwhile.`
  );
}

/** Below this, a rise in irritation is not worth a warning. */
const UNCOMFORTABLE = 2;

/** What to say before anyone puts on a strong active, if the check-ins give cause. */
export function irritationNote(question: Question) {
  const { worse, lately } = trendOf(question, 'irritation');
  const isRising = question.context.checkIns.length >= FEWEST_CHECK_INS && worse && lately >= UNCOMFORTABLE;
  return (
    referralNote(question) ??
    (isRising &&
      `Your irritation has risen to ${formatMeanScore(lately)} out of 5 lately. If your skin is sore, give retinoids and acids a few nights off.`)
  );
}
