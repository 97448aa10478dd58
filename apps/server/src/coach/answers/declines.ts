import { showsAny } from '@skingrade/core';
import { NAMES_CONDITION } from '../medical';
import type { Draft } from '../model';
import { asksOfMedicine, DIAGNOSIS, PREGNANCY } from '../reading/medical-requests';
import type { Question } from '../reading/question';
import { answer, type Answerer } from './answer';

const CONDITION_REPLY = answer('decline-diagnosis', [
  'I cannot tell what a skin problem is, or advise on treating a condition: that takes a doctor or dermatologist who can see your skin. Photos, and a note of when it began and what you use, will help them.',
  'Until then, a gentle cleanser, a plain moisturiser and sunscreen are a safe routine.',
]);

export const declineMedical: Answerer = (question) => {
  const said = `${question.gist} . ${question.aside}`;
  if (showsAny(`${question.text} . ${question.aside}`, PREGNANCY)) {
    return answer('decline-pregnancy', [
      'I cannot say what is safe in pregnancy, while trying for a baby or while breastfeeding. Please ask your doctor, midwife or dermatologist, and take your products’ ingredient lists along.',
      'Retinoids are the ones to ask about first, before you use them again.',
    ]);
  }
  if (asksOfMedicine(question)) {
    return answer('decline-prescription', [
      'I cannot advise on prescription medicines: which to use, at what strength, how often, or what goes with them. Please ask your doctor, dermatologist or pharmacist, and change nothing that was prescribed until you have.',
    ]);
  }
  return showsAny(said, DIAGNOSIS) ? CONDITION_REPLY : undefined;
};

/** Someone who mentions a condition gets the general answer, if there is one, and is pointed to their clinician. */
export const mindingConditions =
  (write: (question: Question) => Draft) =>
  (question: Question): Draft => {
    const draft = write(question);
    if (draft.kind === 'referral' || !NAMES_CONDITION.test(`${question.gist} ${question.aside}`))
      return draft;
    const note =
      'That is general information. For the condition that you mention, please ask a doctor or dermatologist what suits you.';
    return draft.kind === 'answer' ? { ...draft, text: `${draft.text}\n\n${note}` } : CONDITION_REPLY;
  };
