import type { CoachContext, Reference } from '@skingrade/core';
import type { Answerer } from './answers/answer';
import { answerSteps } from './answers/calendar';
import { answerClashes, answerWhatClashes } from './answers/clashes';
import { declineMedical, mindingConditions } from './answers/declines';
import { answerGenerally } from './answers/general';
import { answerGaps } from './answers/goals';
import { answerPair } from './answers/pairs';
import { answerGrade, answerShelf } from './answers/products';
import { answerStepUp, answerTrend } from './answers/progress';
import { answerSmallTalk, unsure } from './answers/small-talk';
import { answerFit } from './answers/fit';
import { isBarred } from './last-check';
import type { CoachModel, Draft } from './model';
import { readQuestion } from './reading/question';
import { discreetly, readShelf, type Owned } from './reading/shelf';

const firstOf =
  (...answerers: Answerer[]): Answerer =>
  (question) =>
    answerers.reduce<Draft | undefined>((draft, answerer) => draft ?? answerer(question), undefined);

/** From the most particular kind of question to the most general. */
const respond = firstOf(
  declineMedical,
  answerSmallTalk,
  mindingConditions(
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
    return respond(question) ?? unsure(question);
  };
  const shelf = readShelf(context, reference);
  const draft = draftWith(shelf);
  // A name such as "Acne Gel 0.05%" would cost the whole reply at the last check.
  return isBarred(draft.text) ? draftWith(shelf.map(discreetly)) : draft;
}

/** The coach that ships. It has the system prompt's rules built in, and so does not read the prompt. */
export const ruleModel = (readReference: () => Promise<Reference>): CoachModel => ({
  reply: async (_systemPrompt, context, message) => write(message, context, await readReference()),
});
