// The sentences that fit a general answer to the person who asks.
import { listOf, needsCare, skinTypeSchema, STATUS_LABELS, whole, type SkinType } from '@skingrade/core';
import type { Question } from '../reading/question';
import { isHarsh } from '../reading/shelf';
import { activeIdsOf, ownedAs, thingsById, type Thing } from '../reading/things';
import type { Topic } from '../topics';
import { namesOf, sentences } from './answer';
import { servingGoal } from './goals';

const SPOKEN_OF = skinTypeSchema.options.map(
  (type) => [type, whole(`${type} (?:\\w+ ){0,2}skin|skin (?:is )?(?:\\w+ )?${type}`)] as const,
);

/** The skin type that the message speaks of, or else the user's. */
const skinTypeOf = ({ text, context }: Question): SkinType | null =>
  SPOKEN_OF.find(([, words]) => words.test(text))?.[0] ?? context.skinType;

export function skinNote(question: Question, entry: Pick<Topic, 'skin'> | undefined) {
  const type = skinTypeOf(question);
  return type && entry?.skin?.[type];
}

export function careNote(question: Question, { active }: Thing) {
  const type = skinTypeOf(question);
  if (!type || !active || !needsCare({ activeId: active.id, class: active.class }, type)) return undefined;
  return `It can be hard on ${type} skin, so patch test, start slowly and follow it with moisturiser.`;
}

export function shelfNote({ shelf }: Question, thing: Thing) {
  const names = ownedAs(thing, shelf).map(({ name, grade }) => {
    const found = grade?.actives.find(({ activeId }) => activeIdsOf(thing.card).includes(activeId));
    return found ? `${name} (${STATUS_LABELS[found.status]})` : name;
  });
  return names.length > 0 && `On your shelf: ${listOf(names, 4)}.`;
}

/** The products on the shelf that a topic's answer bears on. */
export function topicShelfNote({ shelf, reference }: Question, { goal, namesHarsh, about }: Topic) {
  const harsh = namesHarsh ? shelf.filter(isHarsh) : [];
  const serving = goal ? servingGoal(shelf, goal, reference) : [];
  const family = thingsById(about === 'retinoid' ? 'retinoids' : (about ?? ''), [], reference);
  const own = family.flatMap((thing) => ownedAs(thing, shelf));
  return sentences(
    harsh.length > 0 &&
      `On your shelf, ${namesOf(harsh)} ${harsh.length > 1 ? 'have' : 'has'} a retinoid or an acid.`,
    serving.length > 0 && `Of your own products, ${namesOf(serving)} may help.`,
    own.length > 0 && `On your shelf, this goes for ${namesOf(own)}.`,
  );
}
