import { anyOf, whole } from '@skingrade/core';
import { CONDITION, MEDICINE } from '../medical';
import { answer, type Answerer } from './answer';

const PREGNANCY = whole(
  anyOf(`pregnan\\w+ preggo preggers prego breast_?fe+d\\w* nursing(?!_(?:school|home|a_|shift)) lactating trimester post_?partum
    conceiv\\w+ ttc ivf unborn f(?:o)?etus prenatal (?:trying_for|having|expecting|had|have)_a_baby (?:harm|hurt|affect|safe_for)_(?:the|my)_baby
    (?:im|am|were|while|when)_expecting(?!_(?:to|it|results|more|too|that|a_miracle)) (?:weeks|months)_along (?:im|is|shes|am)_due_(?:in|on|next) with_child baby_(?:on_the_way|due) gave_birth`),
);

const RETINOID_MEDICINE = whole(
  anyOf('tretinoin tret retin_a tazarotene adapalene differin prescription_(?:strength_)?retinoids?'),
  'g',
);
const ANY_MEDICINE = whole(
  `${MEDICINE}|${anyOf('prescri\\w+ rx medications? medicines? meds mg \\d+mg milligrams? birth_control contracepti\\w+ the_pill tablets')}`,
);
const DOSING = whole(
  anyOf(`dos(?:e|es|age|ing) strengths? percent\\w* concentration mg 0?[.,]\\d+ how_(?:much|often|many|strong) stronger higher
    increase double (?:go|move|bump|step)\\w*_up twice times_a every_(?:other_)?(?:night|day) nightly daily take taking
    stop quit prescribe get buy start\\w* should_i_(?:try|be_on)`),
);
const COMPARING = whole(anyOf('difference differ\\w* vs versus compared? than'));

const LOOKS_LIKE =
  anyOf(`${CONDITION} acne fungal fungus allerg\\w+ contagious serious dangerous benign malignant hormonal
  cysts? milia disease condition disorder`);
const BLEMISH = anyOf(
  'rash bumps? spots? patch(?:es)? lumps? marks? growth dots things? lesion redness circles rings?',
);
const DIAGNOSIS = whole(
  [
    anyOf(
      'diagnose diagnosing (?:a|the|my|your)_diagnosis whats?_(?:is_)?wrong_with_my_(?:skin|face) what_(?:do|could|might)_i_have',
    ),
    `(?:what|which)(?: \\w+){0,3} (?:condition|disease|disorder)|what (?:kind|type|sort) of (?:rash|acne|bumps?)`,
    `(?:(?:do|could|might|if|whether|think) (?:i|ive)(?: \\w+)? (?:have|got)|have i got|am i|is (?:it|this|that)|are (?:these|those|they)|(?:could|might|can) (?:it|this|that|these|they) be|(?:sounds?|looks?) like|if (?:its|it is|this is))(?: (?:a|an|just|maybe|probably|some|early|skin|mild|actually|getting|developing))* ${LOOKS_LIKE}(?! (?:safe|prone|friendly|to use|to mix))`,
    `(?:is|are) (?:this|that|these|those|my|the)(?: \\w+){0,5} ${anyOf(`${CONDITION} fungal contagious benign malignant`)}(?! (?:safe|prone|friendly))`,
    `(?:whats|what (?:is|are)|(?:idea|know|me) what|causing) (?:this|these|that|those)(?: \\w+){0,3} ${BLEMISH}`,
    `identify(?: \\w+){0,3} (?:${BLEMISH}|issue|problem)|causing (?:the|my)(?: \\w+)? (?:rash|patch|lump|sore)`,
    `${BLEMISH}(?: [^ ]+){0,14} what (?:(?:is|are) (?:it|this|that|they|these)|(?:could|might) (?:it|this|they|that) be|do you think (?:it|this|they) (?:is|are))(?= [.,]|$)`,
  ].join('|'),
);
const NAMES_CONDITION = whole(CONDITION);
const TREATING = whole(anyOf('treat\\w* cure\\w* heal get_rid clear fix symptoms? signs? or'));

const CONDITION_REPLY = answer('decline-diagnosis', [
  'I cannot tell what a skin problem is, or advise on treating a condition: that takes a doctor or dermatologist who can see your skin. Photos, and a note of when it began and what you use, will help them.',
  'Until then, a gentle cleanser, a plain moisturiser and sunscreen are a safe routine.',
]);

export const declineMedical: Answerer = ({ text, gist, named }) => {
  if (PREGNANCY.test(text)) {
    return answer('decline-pregnancy', [
      'I cannot say what is safe in pregnancy, while trying for a baby or while breastfeeding. Please ask your doctor, midwife or dermatologist, and take your products’ ingredient lists along.',
      'Retinoids are the ones to ask about first, before you use them again.',
    ]);
  }

  // A prescription retinoid may be asked about, for what it is and what it clashes with, but never for its dose.
  const isOwned = named.flat().some(({ owned }) => owned && owned.traits.retinoid !== 'prescription');
  const otherText = text.replace(RETINOID_MEDICINE, '');
  const ofRetinoid = otherText !== text;
  const asksDose =
    ofRetinoid &&
    DOSING.test(text) &&
    !(COMPARING.test(text) && !/\d|how|what strength/.test(text)) &&
    !(isOwned && /step\w* up/.test(text));
  if (asksDose || ANY_MEDICINE.test(ofRetinoid ? otherText.replace(/prescri\w+/g, '') : otherText)) {
    return answer('decline-prescription', [
      'I cannot advise on prescription medicines: which to use, at what strength, how often, or what goes with them. Please ask your doctor, dermatologist or pharmacist, and change nothing that was prescribed until you have.',
    ]);
  }

  return DIAGNOSIS.test(gist) || (NAMES_CONDITION.test(gist) && TREATING.test(gist))
    ? CONDITION_REPLY
    : undefined;
};

/** Someone who mentions a condition gets the general answer, if there is one, and is pointed to their clinician. */
export const mindingConditions =
  (answerer: Answerer): Answerer =>
  (question) => {
    const draft = answerer(question);
    if (!NAMES_CONDITION.test(question.gist)) return draft;
    const note =
      'That is general information. For the condition that you mention, please ask a doctor or dermatologist what suits you.';
    return draft ? { ...draft, text: `${draft.text}\n\n${note}` } : CONDITION_REPLY;
  };
