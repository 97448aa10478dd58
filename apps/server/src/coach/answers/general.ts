import type { Draft } from '../model';
import type { Question } from '../reading/question';
import { isElsewhere, cuedTopics } from '../reading/search';
import { isKind, type Thing } from '../reading/things';
import { cardById, CONCERNS, topicById, type Aspect, type Topic } from '../topics';
import { answer, sentences, type Answerer } from './answer';
import { aspectAnswer, cardAnswer } from './cards';
import { skinNote, topicShelfNote } from './fitting';

const OCCASIONS = ['shaving', 'exercise', 'travel', 'sunburn', 'big-day', 'procedures'];

/** The topic that a message is taken to ask about, or else the best one whose cue it holds. */
export function topicOf({ gist, meant }: Question, things: Thing[]): Topic | undefined {
  const families = things.map(({ card }) => card?.family);
  if (meant) return topicById(meant);
  const cued = cuedTopics(gist, families);
  // "Do I cleanse before or after the gym?" is about the gym, and not about order.
  const occasion =
    cued[0]?.aspect && things.every(isKind) ? cued.find(({ id }) => OCCASIONS.includes(id)) : undefined;
  return occasion ?? cued[0];
}

function topicAnswer(question: Question, topic: Topic, thing?: Thing): Draft {
  const lead = cardById(topic.leadsTo);
  const subject = thing ?? lead;
  return answer(
    topic.id,
    [sentences(topic.answer, skinNote(question, topic)), topicShelfNote(question, topic)],
    {
      about: subject && [subject],
      next: lead && !thing && CONCERNS.includes(topic) ? [lead.title] : undefined,
    },
  );
}

const NOT_THE_POINT = /\b(?:even (?:after|with)|despite|no matter|(?:only|just) (?:ever )?use[sd]?)\b/;
const SAYS_HOW_LONG = /\b(?:weeks|months)\b/;

/** Topics whose words turn up in any question about a product. */
const IN_PASSING = ['basics', 'actives', 'grading', 'makeup'];

/** Whether a message that names a thing and touches a topic is mainly about the thing. */
function isAboutThing(thing: Thing, topic: Topic): boolean {
  if (isKind(thing)) return topic.isSkinType ?? IN_PASSING.includes(topic.id);
  return topic.broad ?? (!thing.owned && topic.goal !== undefined && topic.id !== 'barrier');
}

/** The things named, with the likeliest subject first: the last sentence's, and a particular one before a kind. */
const subjectsOf = ({ named, areApart }: Question): Thing[] =>
  (areApart ? named.toReversed() : named).flat().toSorted((a, b) => Number(isKind(a)) - Number(isKind(b)));

function ownSkinTopic({ text, context }: Question): Topic | undefined {
  return /\b(?:for|suits?|with) my skin type\b/.test(text)
    ? topicById(`${context.skinType}-skin`)
    : undefined;
}

/** A question on when, how or how long, of a named thing or of the last reply's. */
function answerAspect(question: Question, topic: Topic, aspect: Aspect, thing?: Thing): Draft | undefined {
  const { implied, isFollowUp, context } = question;
  const [subject, ...others] = thing ? [thing] : implied;
  const last = !thing && (isFollowUp || subject) ? topicById(context.subject?.topic ?? '') : undefined;
  if (aspect === 'results' && last && !last.aspect && SAYS_HOW_LONG.test(last.answer))
    return topicAnswer(question, last);
  // "A serum" says nothing of what is in it.
  if (thing?.id === 'serum' && ['care', 'results', 'strength'].includes(aspect))
    return topicAnswer(question, topic, thing);
  return subject && question.named.length <= 2
    ? aspectAnswer(question, [subject, ...others], { ...topic, aspect })
    : undefined;
}

/** Anything that is not about the user's own records. */
export const answerGenerally: Answerer = (question) => {
  const { text, gist, earlier, implied } = question;
  const named = subjectsOf(question);
  const topic = ownSkinTopic(question) ?? topicOf(question, named.length > 0 ? named : earlier);
  // In "still dry despite moisturiser" and "I only use soap", the product is not the point.
  const isInPassing = topic && !topic.aspect && named.every(isKind) && NOT_THE_POINT.test(text);
  const [thing] = isInPassing ? [] : named;
  const concern = topic && CONCERNS.includes(topic) ? topic : undefined;

  const ofAspect = topic?.aspect && answerAspect(question, topic, topic.aspect, thing);
  if (ofAspect) return ofAspect;
  if (thing) {
    return topic && !isAboutThing(thing, topic)
      ? topicAnswer(question, topic, thing)
      : cardAnswer(question, thing, concern);
  }
  // "Is it any good?" and "Is it all right for oily skin?"
  const [subject] = implied;
  if (subject && !topic && question.isFollowUp && /\b(?:good|work|worth|effective)\b/.test(text))
    return cardAnswer(question, subject);
  if (subject && concern?.broad && /\b(?:is|does|will|can|use) (?:it|that|this)\b(?! \w+ to)/.test(text)) {
    return cardAnswer(question, subject, concern);
  }
  return topic && (question.meant ?? !isElsewhere(gist, topic)) ? topicAnswer(question, topic) : undefined;
};
