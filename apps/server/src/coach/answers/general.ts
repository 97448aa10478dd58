import type { Draft } from '../model';
import type { Question } from '../reading/question';
import { isElsewhere, searchTopics } from '../reading/search';
import { isKind, type Thing } from '../reading/things';
import { cardById, CONCERNS, type Topic } from '../topics';
import { answer, sentences, type Answerer } from './answer';
import { aspectAnswer, cardAnswer } from './cards';
import { goalShelfNote, skinNote } from './fitting';

/** A match with no cue must share this much with a topic's phrasings to be trusted, and twice that to beat a card. */
const SURE_WITHOUT_CUE = 9;

/** The topic that a message surely asks about, given the things that it is about. */
export function topicOf({ gist, named }: Question, things: Thing[]): Topic | undefined {
  const enough = SURE_WITHOUT_CUE * (named.length > 0 ? 2 : 1);
  const families = things.map(({ card }) => card?.family);
  return searchTopics(gist, families).find(({ cued, score }) => cued || score >= enough)?.topic;
}

function topicAnswer(question: Question, topic: Topic, thing?: Thing): Draft {
  const lead = cardById(topic.leadsTo);
  const subject = thing ?? lead;
  return answer(
    topic.id,
    [sentences(topic.answer, skinNote(question, topic)), goalShelfNote(question, topic)],
    {
      about: subject && [subject],
      next: lead && !thing && CONCERNS.includes(topic) ? [lead.title] : undefined,
    },
  );
}

/** Topics whose words turn up in any question about a product. */
const IN_PASSING = ['basics', 'actives', 'grading', 'makeup'];

/** Whether a message that names a thing and touches a topic is mainly about the thing. */
function isAboutThing(thing: Thing, topic: Topic): boolean {
  if (isKind(thing)) return topic.isSkinType ?? IN_PASSING.includes(topic.id);
  return topic.broad ?? (!thing.owned && topic.goal !== undefined && topic.id !== 'barrier');
}

/** Anything that is not about the user's own records. */
export const answerGenerally: Answerer = (question) => {
  const { text, gist, earlier, implied } = question;
  const named = question.named.flat().toSorted((a, b) => Number(isKind(a)) - Number(isKind(b)));
  const topic = topicOf(question, named.length > 0 ? named : earlier);
  const [thing] = named;
  const [subject, ...others] = thing ? [thing] : implied;
  const concern = topic && CONCERNS.includes(topic) ? topic : undefined;

  if (topic?.aspect && subject && question.named.length <= 2) {
    return aspectAnswer(question, [subject, ...others], { ...topic, aspect: topic.aspect });
  }
  if (thing) {
    return topic && !isAboutThing(thing, topic)
      ? topicAnswer(question, topic, thing)
      : cardAnswer(question, thing, concern);
  }
  // "Is it all right for oily skin?"
  if (subject && concern?.broad && /\b(?:is|does|will|can|use) (?:it|that|this)\b(?! \w+ to)/.test(text)) {
    return cardAnswer(question, subject, concern);
  }
  return topic && !isElsewhere(gist, topic) ? topicAnswer(question, topic) : undefined;
};
