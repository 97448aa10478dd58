import {
  daysBetween,
  describeOutlook,
  FOLLOW_PRESCRIBER,
  formatMeanScore,
  MEAN_LIMITS,
  meanScore,
  PERIOD_DAYS,
} from '@skingrade/core';
import { STEP_UP, STEP_UP_IN_PLAN, TREND } from '../reading/intents';
import { isFor, todayOf } from '../reading/question';
import { answer, bullets, sentences, type Answerer } from './answer';
import { FEWEST_CHECK_INS, irritationNote, referralNote, trendOf, type Score } from './check-ins';

const EASING = /\b(?:less|fewer|down|back|reduce|lower|decrease|drop|ease|pause|overdoing|too fast)\b/;

export const answerStepUp: Answerer = (question) => {
  const { gist, named, earlier, context, shelf } = question;
  const things = named.length > 0 ? named.flat() : earlier;
  const ofRetinoid = things.some(({ card }) => card?.family === 'retinoid');
  const asks = isFor(
    question,
    'my-titration',
    ofRetinoid ? `${gist} , retinoid` : gist,
    context.titration ? [...STEP_UP, ...STEP_UP_IN_PLAN] : STEP_UP,
  );
  const asksWhy =
    context.subject?.topic === 'my-titration' &&
    /^(?:but |and )?(?:why(?: not)?|how come|when)(?: \.)*$/.test(gist);
  if (!(asks || asksWhy) || (named.length > 0 && !ofRetinoid)) return undefined;
  if (things.some(({ owned }) => owned?.traits.retinoid === 'prescription'))
    return answer('my-titration', [FOLLOW_PRESCRIBER]);

  const plan = context.titration;
  if (!plan) {
    const mean = meanScore(context.checkIns, 'irritation');
    return answer('my-titration', [
      `Step a retinoid up only after ${PERIOD_DAYS} calm days, with irritation averaging ${MEAN_LIMITS.up} or less out of 5, and change one thing at a time: more nights first, a higher strength last.`,
      sentences(
        mean !== null && `Your recent check-ins average ${formatMeanScore(mean)}.`,
        referralNote(question),
      ),
      'I see no titration plan of yours. Start one from the Routine tab, and it will judge each step from your check-ins.',
    ]);
  }

  const { forecast, state } = plan;
  const product = shelf.filter(({ id }) => id === plan.productId);
  const level = `${product[0]?.name ?? 'Your retinoid'} is at ${forecast.nightsBefore} nights a week.`;
  const wait = daysBetween(todayOf(question), forecast.date);
  const upward = forecast.outcome === 'up' ? 'Nearly, but wait for the plan.' : 'Not yet.';
  const verdict = EASING.test(gist) ? 'You can always skip a night when your skin is sore.' : upward;
  const standing = {
    active: `${verdict} ${level} The period is judged ${wait > 1 ? `in ${wait} days` : 'tomorrow'}.`,
    paused: `Not now: your plan is paused. ${level} Resume it when your skin is comfortable.`,
    complete: `There is no step left: your plan is complete. ${level}`,
  };
  const mean = forecast.meanIrritation;
  return answer(
    'my-titration',
    [
      standing[state],
      state === 'active' &&
        sentences(
          mean !== null &&
            `Your irritation averages ${formatMeanScore(mean)} so far, and a step up needs ${MEAN_LIMITS.up} or less.`,
          describeOutlook({ ...plan, days: [] }),
        ),
      irritationNote(question),
    ],
    { about: product, next: ['Is my irritation getting worse?'] },
  );
};

const SCORES: Record<Score, RegExp> = {
  irritation: /\b(?:irritat|sting|redness|sensitiv|angr)/,
  breakouts: /\b(?:break|acne|pimple|spots|zits)/,
  dryness: /\b(?:dry|drier|flak)/,
};

const ADVICE: Record<Score, string> = {
  irritation: 'Give retinoids and acids a few nights off, and moisturise.',
  breakouts:
    'Think back to what you added lately, and see a dermatologist if the spots are painful or go on.',
  dryness: 'Try a richer moisturiser and an extra recovery night.',
};

export const answerTrend: Answerer = (question) => {
  const { text, context, isFollowUp } = question;
  const asked = (Object.keys(SCORES) as Score[]).filter((score) => SCORES[score].test(text));
  const carriesOn =
    isFollowUp &&
    context.subject?.topic === 'my-trend' &&
    asked.length > 0 &&
    /^(?:and|what about|how about)\b/.test(text);
  if (!isFor(question, 'my-trend', text, TREND) && !carriesOn) return undefined;

  const { checkIns } = context;
  if (checkIns.length < FEWEST_CHECK_INS) {
    return answer('my-trend', [
      `I need at least ${FEWEST_CHECK_INS} check-ins to see a trend in irritation, breakouts or dryness, and I can see ${checkIns.length}. Check in each day from Home. If your skin feels worse, rest your actives rather than wait for the numbers.`,
      referralNote(question),
    ]);
  }
  const trends = (asked.length > 0 ? asked : (Object.keys(SCORES) as Score[])).map((score) =>
    trendOf(question, score),
  );
  const lines = trends.map(({ line }) => line);
  return answer(
    'my-trend',
    [
      bullets(lines),
      referralNote(question) ?? sentences(...trends.map(({ score, worse }) => worse && ADVICE[score])),
    ],
    { next: context.titration ? ['Should I step up?'] : undefined },
  );
};
