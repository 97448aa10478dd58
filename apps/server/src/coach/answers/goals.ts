import {
  activesForGoal,
  anyOf,
  GOAL_LABELS,
  isSunscreen,
  listOf,
  midSentence,
  needsCare,
  whole,
  type Goal,
  type Reference,
} from '@skingrade/core';
import { IS_MEDICINE } from '../medical';
import type { Question } from '../reading/question';
import { searchTopics } from '../reading/search';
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

const ASKS = whole(
  anyOf(`(?<!(?:keep|been|after)_)missing(?!_(?:a|one|two)_(?:night|day)) (?<!a_)gaps? my_(?:shelf|products)_(?:cover|enough) what_(?:product_)?should_i_(?:get|buy|try)_next lack\\w*(?:_\\w+){0,3}_(?:routine|shelf) (?:routine|shelf)_lack\\w*
    my_goals? am_i_lacking what(?:_else)?_(?:should|could|can|do)_i_(?:need_to_)?(?:add|buy_next|get_next) (?:anything|what)_else_(?:do_|should_)?i_(?:need|should|use)
    (?:review|rate|check|improve|audit|assess|think_of|think_about)_my_(?:current_|skincare_)?(?:routine|shelf)
    my_(?:current_)?routine_(?:look_)?(?:ok|okay|good|complete|enough|any_good|alright|balanced|cover|need) (?:anything|something)_i_should_add`),
);

export const answerGaps: Answerer = (question) => {
  const { text, gist, context, shelf } = question;
  if (!ASKS.test(text)) return undefined;
  const planned = inUse(question);
  const used = planned.length > 0 ? planned : shelf;
  const spoken = searchTopics(gist, []).find(({ cued, topic }) => cued && topic.goal)?.topic.goal;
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
