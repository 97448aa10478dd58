import {
  activesForGoal,
  GOAL_LABELS,
  isSunscreen,
  listOf,
  midSentence,
  needsCare,
  type Goal,
  type Reference,
} from '@skingrade/core';
import { IS_MEDICINE } from '../medical';
import { GAPS } from '../reading/intents';
import { isFor, type Question } from '../reading/question';
import { cuedTopics } from '../reading/search';
import type { Owned } from '../reading/shelf';
import { answer, bullets, EMPTY_SHELF, namesOf, type Answerer } from './answer';
import { inUse } from './products';

/** The products with an active that was studied for a goal, and is not known to be dosed too low. */
export function servingGoal(products: Owned[], goal: Goal, reference: Reference): Owned[] {
  const ids = activesForGoal(goal).map(({ activeId }) => activeId);
  const classes = reference.actives.filter(({ id }) => ids.includes(id)).map((active) => active.class);
  return products.filter(({ grade, traits }) =>
    grade
      ? grade.actives.some(
          ({ activeId, status }) => ids.includes(activeId) && !['underDosed', 'decorative'].includes(status),
        )
      : traits.classes.some((name) => classes.includes(name)),
  );
}

/** The best-tested actives for a goal, with those that this skin type takes easily first. */
function suggestionsFor(goal: Goal, { reference, context }: Question): string[] {
  return activesForGoal(goal)
    .filter(({ activeId, evidence }) => evidence === 'tested' && !IS_MEDICINE.test(activeId))
    .flatMap(({ activeId }) => reference.actives.filter(({ id }) => id === activeId))
    .map((active) => ({
      active,
      hard: needsCare({ activeId: active.id, class: active.class }, context.skinType),
    }))
    .sort((a, b) => Number(a.hard) - Number(b.hard))
    .slice(0, 2)
    .map(({ active }) => midSentence(active.name));
}

function describeGoal(goal: Goal, used: Owned[], question: Question): string {
  const names = (products: Owned[]) => namesOf(servingGoal(products, goal, question.reference));
  const [covering, idle] = [names(used), names(question.shelf)];
  if (covering) return `${GOAL_LABELS[goal]}: covered by ${covering}.`;
  if (idle) return `${GOAL_LABELS[goal]}: you own ${idle}, but this week’s routine leaves that out.`;
  return `${GOAL_LABELS[goal]}: nothing that is dosed to work. Look for ${suggestionsFor(goal, question).join(' or ')}.`;
}

const BASICS: [string, (product: Owned) => boolean][] = [
  ['a cleanser', ({ traits }) => traits.category === 'cleanser'],
  ['a moisturiser', ({ traits }) => traits.category === 'moisturiser'],
  ['a sunscreen', isSunscreen],
];

export const answerGaps: Answerer = (question) => {
  const { text, gist, context, shelf } = question;
  if (!isFor(question, 'my-gaps', text, GAPS)) return undefined;
  const planned = inUse(question);
  const used = planned.length > 0 ? planned : shelf;
  const spoken = cuedTopics(gist, []).find(({ goal }) => goal)?.goal;
  const goals = spoken ? [spoken] : context.goals;
  const missing = BASICS.filter(([, fits]) => !used.some(fits)).map(([name]) => name);
  const basics =
    missing.length > 0
      ? `Your routine is missing ${listOf(missing)}. The basics come before any active.`
      : 'You have the basics: a cleanser, a moisturiser and a sunscreen.';
  return answer('my-gaps', [
    shelf.length > 0
      ? basics
      : `${EMPTY_SHELF} Every routine needs a cleanser, a moisturiser and a sunscreen.`,
    goals.length > 0
      ? bullets(goals.map((goal) => describeGoal(goal, used, question)))
      : 'Choose your goals in Settings, or name one here, and I will say what is missing for each.',
  ]);
};
