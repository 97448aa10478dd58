import {
  activesForGoal,
  anyOf,
  capitalise,
  formatPercent,
  GOAL_LABELS,
  listOf,
  needsCare,
  skinTypeSchema,
  STATUS_LABELS,
  whole,
  type Active,
  type Goal,
  type SkinType,
} from '@skingrade/core';
import { MEDICINE } from '../medical';
import type { Draft } from '../model';
import type { Question } from '../reading/question';
import { isElsewhere, searchTopics, type Hit } from '../reading/search';
import { activeIdsOf, holds, isKind, type Thing } from '../reading/things';
import { cardById, CONCERNS, topicById, type Aspect, type Topic } from '../topics';
import { answer, sentences, type Answerer } from './answer';
import { scheduleOf } from './calendar';
import { servingGoal } from './goals';
import { describeProduct } from './products';

const nearestTopics = ({ gist }: Question, things: Thing[]) =>
  searchTopics(
    gist,
    things.map(({ card }) => card?.family),
  );

export const bestTopic = (question: Question, things: Thing[]): Hit | undefined =>
  nearestTopics(question, things).find(({ cued }) => cued);

/** The skin type that the message speaks of, or else the user's. */
const skinTypeOf = ({ text, context }: Question): SkinType | null =>
  skinTypeSchema.options.find((type) =>
    new RegExp(`\\b${type} (?:\\w+ ){0,2}skin|skin (?:is )?(?:\\w+ )?${type}\\b`).test(text),
  ) ?? context.skinType;

const skinNote = (question: Question, entry: Pick<Topic, 'skin'> | undefined) => {
  const type = skinTypeOf(question);
  return type && entry?.skin?.[type];
};

function careNote(question: Question, { active }: Thing) {
  const type = skinTypeOf(question);
  return (
    active &&
    needsCare({ activeId: active.id, class: active.class }, type) &&
    `It can be hard on ${type ?? ''} skin, so patch test, start slowly and follow it with moisturiser.`
  );
}

const IS_MEDICINE = whole(MEDICINE);

/** The reference's range, so that the coach and the receipts never differ. */
function strengthOf(active: Active | undefined): string | undefined {
  if (!active || active.effectiveMin === null || active.effectiveMax === null || IS_MEDICINE.test(active.id))
    return undefined;
  const { effectiveMin, effectiveMax, irritationMax } = active;
  const name = active.name.replace(/ \(.*/, '');
  // The top of its range is sold only on prescription.
  if (active.class === 'azelaic') return `${name} is worth using from about ${formatPercent(effectiveMin)}.`;
  const ceiling =
    irritationMax === null ? '' : `, and above ${formatPercent(irritationMax)} it is more likely to irritate`;
  return `${name} has an effective range of ${formatPercent(effectiveMin)} to ${formatPercent(effectiveMax)}${ceiling}.`;
}

function shelfNote({ shelf }: Question, { card }: Thing) {
  const holders = card ? shelf.filter((product) => holds(product, card)) : [];
  const names = holders.map(({ name, grade }) => {
    const found = grade?.actives.find(({ activeId }) => activeIdsOf(card).includes(activeId));
    return found ? `${name} (${STATUS_LABELS[found.status]})` : name;
  });
  return names.length > 0 && `On your shelf: ${listOf(names, 4)}.`;
}

const NEXT: Record<Aspect, string> = {
  time: 'Morning or night?',
  often: 'How often should I use it?',
  results: 'How long until I see results?',
  apply: 'How do I apply it?',
  care: 'Any side effects?',
  strength: 'What strength works?',
};
const followUps = (...aspects: Aspect[]) => aspects.map((aspect) => NEXT[aspect]);

function aspectAnswer(question: Question, things: Thing[], topic: Topic, aspect: Aspect): Draft {
  const about = (thing: Thing) => {
    const strength = thing.owned ? describeProduct(thing.owned, question) : strengthOf(thing.active);
    const text =
      aspect === 'strength'
        ? strength && sentences(strength, !thing.owned && 'Start at the low end.')
        : thing.card?.use[aspect];
    return (
      text &&
      (aspect === 'strength' ? text : `${capitalise(thing.name.replace(/^an? (.*)/, '$1s'))}: ${text}`)
    );
  };
  const [first] = things;
  const texts = things.map(about).filter(Boolean);
  const planned =
    ['time', 'often'].includes(aspect) && things.map(({ owned }) => owned && scheduleOf(owned, question));
  return answer(
    (aspect === 'strength' && first?.owned ? 'my-product' : first?.card?.id) ?? topic.id,
    [
      ...(texts.length > 0 ? texts : [first?.card?.answer ?? topic.answer]),
      sentences(...(planned || []), first && aspect !== 'results' && careNote(question, first)),
    ],
    {
      about: things,
      next: followUps(...(['time', 'often', 'results'] as const).filter((other) => other !== aspect)),
    },
  );
}

function goalNote({ card, active, name }: Thing, goal: Goal) {
  const ids = [active?.id, ...activeIdsOf(card)];
  const found = activesForGoal(goal).find(({ activeId }) => ids.includes(activeId));
  const label = GOAL_LABELS[goal].toLowerCase();
  if (!found) return undefined;
  return found.evidence === 'tested'
    ? `For ${label}, ${name} has controlled studies in people behind it.`
    : `For ${label}, the evidence for ${name} is early.`;
}

function cardAnswer(question: Question, thing: Thing, concern?: Topic): Draft {
  const { card, active } = thing;
  const forConcern =
    concern && ((concern.broad && concern.goal && goalNote(thing, concern.goal)) || concern.answer);
  const isOfSkinType = concern?.id.endsWith('-skin');
  return answer(
    card?.id ?? 'actives',
    [
      sentences(
        card?.answer,
        (!concern || !card) && (card?.activeIds?.split(' ').length ?? 1) <= 3 && strengthOf(active),
      ),
      !(isOfSkinType && (isKind(thing) || careNote(question, thing))) && forConcern,
      sentences(skinNote(question, card), careNote(question, thing)),
      shelfNote(question, thing),
    ].map(
      (text, index) =>
        text ||
        (index === 0 && `${capitalise(thing.name)} is in SkinGrade’s reference, with no tested range.`),
    ),
    { about: [thing], next: followUps('time', 'often', 'apply') },
  );
}

function topicAnswer(question: Question, topic: Topic, things: Thing[]): Draft {
  const serving = topic.goal ? servingGoal(question.shelf, topic.goal, question.reference) : [];
  const lead = cardById(topic.leadsTo);
  return answer(
    topic.id,
    [
      sentences(topic.answer, skinNote(question, topic)),
      serving.length > 0 &&
        `On your shelf, ${listOf(
          serving.map(({ name }) => name),
          4,
        )} may help.`,
    ],
    {
      about: things.length > 0 || !lead ? things : [lead],
      next: lead && things.length === 0 && CONCERNS.includes(topic) ? [lead.title] : undefined,
    },
  );
}

/** A match with no cue must share this much with a topic's phrasings to be trusted. */
const SURE_WITHOUT_CUE = 9;

/** Anything that is not about the user's own records. */
export const answerGenerally: Answerer = (question) => {
  const named = question.named.flat().toSorted((a, b) => Number(isKind(a)) - Number(isKind(b)));
  const things = named.length > 0 ? named : question.earlier;
  const [thing] = named;
  const enough = thing ? SURE_WITHOUT_CUE * 2 : SURE_WITHOUT_CUE;
  const topic = nearestTopics(question, things).find(({ cued, score }) => cued || score >= enough)?.topic;

  if (topic?.id === 'order' && question.named.length > 2) return topicAnswer(question, topic, []);
  if (topic?.aspect && things.length > 0) {
    return aspectAnswer(question, named.length > 0 ? named.slice(0, 1) : things, topic, topic.aspect);
  }
  if (!thing) {
    const [earlier] = question.earlier;
    if (topic?.broad && topic.id.endsWith('-skin') && earlier && /\b(?:it|that|this)\b/.test(question.text)) {
      return cardAnswer(question, earlier, topic);
    }
    return topic && !isElsewhere(question.gist) ? topicAnswer(question, topic, []) : undefined;
  }

  const concern = topic && CONCERNS.includes(topic) ? topic : undefined;
  if (thing.owned && (!topic || topic.broad)) {
    return answer(
      'my-product',
      [describeProduct(thing.owned, question), scheduleOf(thing.owned, question), concern?.answer],
      {
        about: [thing],
        next: followUps('time', 'often', 'apply'),
      },
    );
  }
  if (
    concern &&
    (isKind(thing) ? concern.id.endsWith('-skin') : concern.broad || concern.goal) &&
    concern.id !== 'barrier' &&
    !thing.owned
  ) {
    return cardAnswer(question, thing, concern);
  }
  const isInPassing =
    topic?.broad &&
    !concern &&
    (!isKind(thing) || ['basics', 'actives', 'grading', 'makeup'].includes(topic.id));
  return topic && !isInPassing
    ? topicAnswer(question, topic, named.slice(0, 1))
    : cardAnswer(question, thing);
};

const GREETING = new RegExp(
  `^${anyOf('hi hello hey hiya yo good_(?:morning|afternoon|evening) help how_are_you')}(?: there| coach)?[ .,]*$`,
);
const THANKS = new RegExp(
  `^(?:${anyOf('ok okay thanks thank_you thx ty cheers great cool perfect nice got_it bye goodbye so_much a_lot that_helps that_helped very_helpful')}[ .,]*)+$`,
);
const WHAT_CAN_YOU_DO =
  /\b(?:what (?:else )?(?:can|do) (?:you|u) (?:do|help|know)|(?:who|what) are you)\b(?: me)?(?: with)?[ .,]*$/;
const STARTERS = ['What do I use tonight?', 'What is a good basic routine?', 'What can you help with?'];

export const answerSmallTalk: Answerer = (question) => {
  const { text, context } = question;
  const coach = topicById('coach');
  if (coach && WHAT_CAN_YOU_DO.test(text)) return topicAnswer(question, coach, []);
  if (GREETING.test(text)) {
    return answer('coach', ['Hello! Ask me about your products, your routine or any active.'], {
      next: STARTERS,
    });
  }
  return THANKS.test(text)
    ? {
        ...answer('coach', ['You are welcome. Ask again whenever you like.']),
        subject: context.subject ?? undefined,
      }
    : undefined;
};

/** Says that it is unsure, and offers the nearest topics. The subject stands, for another try. */
export function unsure(question: Question): Draft {
  const nearest = isElsewhere(question.gist)
    ? []
    : nearestTopics(question, []).map(({ topic }) => topic.title);
  const suggestions = [...new Set([...nearest, ...STARTERS])].slice(0, 3);
  return {
    kind: 'fallback',
    text: 'I am not sure what you are asking, and I would rather not guess. I know about skincare ingredients, routines and the products on your shelf. Try other words, or one of these.',
    subject: question.context.subject ?? undefined,
    suggestions,
  };
}
