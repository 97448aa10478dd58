import { activesForGoal, capitalise, formatPercent, GOAL_LABELS, type Active } from '@skingrade/core';
import { IS_MEDICINE } from '../medical';
import type { Draft } from '../model';
import type { Question } from '../reading/question';
import { activeIdsOf, isKind, type Thing } from '../reading/things';
import type { Aspect, Topic } from '../topics';
import { answer, sentences } from './answer';
import { scheduleOf } from './calendar';
import { careNote, shelfNote, skinNote } from './fitting';
import { describeProduct } from './products';

const FOLLOW_UPS = {
  time: 'Morning or night?',
  often: 'How often should I use it?',
  results: 'How long until I see results?',
};

/** The reference's range, so that the coach and the receipts never differ. */
function strengthOf(active: Active | undefined): string | undefined {
  if (!active?.effectiveMin || !active.effectiveMax || IS_MEDICINE.test(active.id)) return undefined;
  const name = active.name.replace(/ \(.*/, '');
  const from = formatPercent(active.effectiveMin);
  // The top of its range is sold only on prescription.
  if (active.class === 'azelaic') return `${name} is worth using from about ${from}.`;
  const range = `${name} has an effective range of ${from} to ${formatPercent(active.effectiveMax)}`;
  return active.irritationMax === null
    ? `${range}.`
    : `${range}, and above ${formatPercent(active.irritationMax)} it is more likely to irritate.`;
}

function describeAspect(question: Question, { name, card, active, owned }: Thing, aspect: Aspect) {
  if (aspect !== 'strength')
    return card && `${capitalise(name.replace(/^an? (.*)/, '$1s'))}: ${card.use[aspect]}`;
  if (owned) return describeProduct(owned, question);
  const strength = strengthOf(active);
  return strength ? `${strength} Start at the low end: more is mostly harsher, not better.` : card?.answer;
}

/** One side of using some things: when, how often, how, how strong, how soon or with what care. */
export function aspectAnswer(
  question: Question,
  things: [Thing, ...Thing[]],
  topic: Topic & { aspect: Aspect },
): Draft {
  const [first] = things;
  const { aspect } = topic;
  const schedules =
    aspect === 'time' || aspect === 'often'
      ? things.map(({ owned }) => owned && scheduleOf(owned, question))
      : [];
  return answer(
    (aspect === 'strength' && first.owned ? 'my-product' : first.card?.id) ?? topic.id,
    [
      ...new Set(things.map((thing) => describeAspect(question, thing, aspect) ?? topic.answer)),
      sentences(...schedules, aspect !== 'results' && careNote(question, first)),
    ],
    {
      about: things,
      next: Object.entries(FOLLOW_UPS).flatMap(([other, next]) => (other === aspect ? [] : next)),
    },
  );
}

/** What is known of a thing for a concern. Where nothing is, the concern's own answer says what does help. */
function forConcern(question: Question, thing: Thing, concern: Topic): string | undefined {
  const isFitted = isKind(thing) ? skinNote(question, thing.card) : careNote(question, thing);
  if (concern.isSkinType && isFitted) return undefined;
  if (!concern.broad || !concern.goal) return concern.answer;
  const ids = [thing.active?.id, ...activeIdsOf(thing.card)];
  const found = activesForGoal(concern.goal).find(({ activeId }) => ids.includes(activeId));
  if (!found) return concern.answer;
  const goal = GOAL_LABELS[concern.goal].toLowerCase();
  return found.evidence === 'tested'
    ? `For ${goal}, the evidence for ${thing.name} includes controlled studies in people.`
    : `For ${goal}, the evidence for ${thing.name} is early.`;
}

/** A card about this many actives is about a family, which has no one range. */
const FAMILY = 4;

/** What a thing is and does. */
export function cardAnswer(question: Question, thing: Thing, concern?: Topic): Draft {
  const { name, card, active, owned } = thing;
  const extras = { about: [thing], next: Object.values(FOLLOW_UPS) };
  if (owned) {
    return answer(
      'my-product',
      [describeProduct(owned, question), scheduleOf(owned, question), concern?.answer],
      extras,
    );
  }
  return answer(
    card?.id ?? 'actives',
    [
      sentences(
        card?.answer ?? `${capitalise(name)} is one of the actives in SkinGrade’s reference.`,
        !concern && activeIdsOf(card).length < FAMILY && strengthOf(active),
      ),
      concern && forConcern(question, thing, concern),
      sentences(skinNote(question, card), careNote(question, thing)),
      shelfNote(question, thing),
    ],
    extras,
  );
}
