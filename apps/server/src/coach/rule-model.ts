import type { CoachContext, Reference } from '@skingrade/core';
import type { Answerer } from './answers/answer';
import { answerSteps } from './answers/calendar';
import { answerClashes, answerWhatClashes } from './answers/clashes';
import { declineMedical, mindingConditions } from './answers/declines';
import { answerGenerally } from './answers/general';
import { answerGaps } from './answers/goals';
import { isSure, weighingLikeness } from './answers/likeness';
import { answerPair } from './answers/pairs';
import { answerGrade, answerShelf } from './answers/products';
import { answerStepUp, answerTrend } from './answers/progress';
import { answerSmallTalk } from './answers/small-talk';
import { answerFit } from './answers/fit';
import { isBarred } from './last-check';
import type { CoachModel, Draft } from './model';
import { twoQuestionsIn } from './reading/parts';
import { readQuestion } from './reading/question';
import { discreetly, readShelf, type Owned } from './reading/shelf';

const firstOf =
  (...answerers: Answerer[]): Answerer =>
  (question) =>
    answerers.reduce<Draft | undefined>((draft, answerer) => draft ?? answerer(question), undefined);

/** From the most particular kind of question to the most general. */
const answerSkincare = mindingConditions(
  weighingLikeness(
    firstOf(
      answerGrade,
      answerClashes,
      answerShelf,
      answerPair,
      answerStepUp,
      answerTrend,
      answerFit,
      answerGaps,
      answerSteps,
      answerWhatClashes,
      answerGenerally,
    ),
  ),
);

function write(message: string, context: CoachContext, reference: Reference): Draft {
  const draftWith = (shelf: Owned[]) => {
    const question = readQuestion(message, context, shelf, reference);
    return declineMedical(question) ?? answerSmallTalk(question) ?? answerSkincare(question);
  };
  const shelf = readShelf(context, reference);
  const draft = draftWith(shelf);
  // A name such as "Acne Gel 0.05%" would cost the whole reply at the last check.
  return isBarred(draft.text) ? draftWith(shelf.map(discreetly)) : draft;
}

const isAnswer = (draft: Draft) => isSure(draft) && !/^(?:coach|decline)/.test(draft.topic ?? '');

/** Two questions get two answers, provided that each is understood and the whole is not a question of its own. */
function writeForEach(message: string, context: CoachContext, reference: Reference): Draft {
  const whole = write(message, context, reference);
  const parts = twoQuestionsIn(message);
  if (!parts || !isAnswer(whole)) return whole;
  const first = write(parts[0], context, reference);
  const second = write(parts[1], { ...context, subject: first.subject ?? null }, reference);
  const isOneOfThem = [first.topic, second.topic].includes(whole.topic);
  const areSeparate = /\?.*\?/s.test(message) && whole.topic !== 'pair' && whole.topic !== 'compare';
  if (!isAnswer(first) || !isAnswer(second) || !(isOneOfThem || areSeparate)) return whole;
  const paragraphs = new Set([first, second].flatMap(({ text }) => text.split('\n\n')));
  return { ...second, topic: isOneOfThem ? whole.topic : first.topic, text: [...paragraphs].join('\n\n') };
}

/** The coach that ships. It has the system prompt's rules built in, and so does not read the prompt. */
export const ruleModel = (readReference: () => Promise<Reference>): CoachModel => ({
  reply: async (_systemPrompt, context, message) => writeForEach(message, context, await readReference()),
});
