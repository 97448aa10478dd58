import {
  anyOf,
  daysBetween,
  describeOutlook,
  FOLLOW_PRESCRIBER,
  formatMeanScore,
  MEAN_LIMITS,
  meanScore,
  PERIOD_DAYS,
  skinReferral,
  whole,
  type SkinScores,
} from '@skingrade/core';
import type { Question } from '../reading/question';
import { answer, bullets, sentences, type Answerer } from './answer';
import { todayOf } from './calendar';

function referralNote(question: Question) {
  const { checkIns, titration } = question.context;
  const referral = skinReferral(checkIns, titration, todayOf(question));
  return (
    referral && `${referral.reason} Please see a dermatologist about that, and rest your actives meanwhile.`
  );
}

const STEPPING_UP = whole(
  anyOf(`(?:step|move|go|bump|ramp|level)(?:ping|ing)?_(?:it_|things_|my_\\w+_)?(?:up|down) (?:next|another)_(?:step_up|level)
    (?:more|extra|another|third|fourth)_nights? add_a_night increas\\w+ up_(?:my|the)_(?:\\w+_)?(?:frequency|nights|retinoid) more_(?:often|frequently)
    my_titration my_retinoid_(?:plan|schedule) stay_(?:at|on)_\\w+_nights (?:cut|scale|dial)_back (?:reduce|lower)_my_(?:retinoid|nights) ready_(?:for|to)_(?:\\w+_){0,3}(?:nights|more|nightly) to_(?:3|5|7|three|five|seven)_nights`),
);
const OF_NIGHTS = whole(
  'step\\w* (?:it )?(?:up|down)|titration|nights?|frequency|retinoid|ready|(?:move|go) up',
);

export const answerStepUp: Answerer = (question) => {
  const { gist, named, earlier, context, shelf } = question;
  const things = named.length > 0 ? named.flat() : earlier;
  const ofRetinoid = things.some(({ card }) => card?.family === 'retinoid');
  if (!STEPPING_UP.test(gist) || !(ofRetinoid || (named.length === 0 && OF_NIGHTS.test(gist))))
    return undefined;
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
  const standing = {
    active: `${forecast.outcome === 'up' ? 'Nearly, but wait for the plan.' : 'Not yet.'} ${level} The period is judged ${wait > 1 ? `in ${wait} days` : 'tomorrow'}.`,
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
      referralNote(question),
    ],
    { about: product, next: ['Is my irritation getting worse?'] },
  );
};

const SCORES = {
  irritation: /\b(?:irritat|sting|redness|sensitiv)/,
  breakouts: /\b(?:break|acne|pimple|spots|zits)/,
  dryness: /\b(?:dry|drier|flak)/,
};
type Score = keyof typeof SCORES;

const FEWEST_CHECK_INS = 4;
/** On a scale of whole points, a smaller change in the mean is noise. */
const NOTICEABLE = 0.5;

function trendOf(checkIns: SkinScores[], score: Score) {
  const half = Math.floor(checkIns.length / 2);
  const [before = 0, lately = 0] = [checkIns.slice(0, half), checkIns.slice(half)].map(
    (some) => meanScore(some, score) ?? 0,
  );
  const direction =
    Math.abs(lately - before) < NOTICEABLE ? 'steady' : lately > before ? 'getting worse' : 'getting better';
  const line = `Your ${score} ${score === 'breakouts' ? 'are' : 'is'} ${direction}: ${formatMeanScore(lately)} out of 5 in your last ${checkIns.length - half} check-ins, against ${formatMeanScore(before)} in the ${half} before.`;
  return { score, line, worse: direction === 'getting worse' };
}

const ADVICE: Record<Score, string> = {
  irritation: 'Give retinoids and acids a few nights off, and moisturise.',
  breakouts:
    'Think back to what you added lately, and see a dermatologist if the spots are painful or go on.',
  dryness: 'Try a richer moisturiser and an extra recovery night.',
};

const TRACKED = anyOf('irritation irritated breakouts? acne dryness redness skin scores? things check_?ins');
const ASKS_TREND = whole(
  anyOf(`(?:is|are|has|have|am)_(?:my|the|i|things)(?:_\\w+){0,3}_(?:worse|better(?!_(?:off|than))|improv\\w+|worsen\\w*|calm\\w+_down|settl\\w+|gone_(?:up|down)|going_(?:up|down)|increas\\w+|decreas\\w+|changed|progress)
    (?:hows|how_(?:is|has|have|are|was))_my_${TRACKED} how_am_i_doing trend\\w* my_progress my_logs? (?:than|compared_(?:to|with))_last_week
    my_(?:\\w+_){0,2}check_?ins (?:been|am_i|is_my_skin)_(?:getting_)?(?:more|less)_(?:irritated|dry|breakouts)`),
);

export const answerTrend: Answerer = (question) => {
  const { text, context, isFollowUp } = question;
  const asked = (Object.keys(SCORES) as Score[]).filter((score) => SCORES[score].test(text));
  const carriesOn =
    isFollowUp &&
    context.subject?.topic === 'my-trend' &&
    asked.length > 0 &&
    /^(?:and|what about|how about)\b/.test(text);
  const asks = ASKS_TREND.test(text) && whole(`${TRACKED}|progress|how am i doing`).test(text);
  if (!asks && !carriesOn) return undefined;

  const checkIns = context.checkIns.toSorted((a, b) => a.date.localeCompare(b.date));
  if (checkIns.length < FEWEST_CHECK_INS) {
    return answer('my-trend', [
      `I need at least ${FEWEST_CHECK_INS} check-ins to see a trend in irritation, breakouts or dryness, and I can see ${checkIns.length}. Check in each day from Home. If your skin feels worse, rest your actives rather than wait for the numbers.`,
      referralNote(question),
    ]);
  }
  const trends = (asked.length > 0 ? asked : (Object.keys(SCORES) as Score[])).map((score) =>
    trendOf(checkIns, score),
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
