import { anyOf, whole } from '@skingrade/core';
import { CONDITION, IS_MEDICINE } from '../medical';
import type { Question } from '../reading/question';
import { answer, type Answerer } from './answer';

const PREGNANCY = whole(
  anyOf(`pregnan\\w+ preggo preggers prego breast_?fe+d\\w* nursing(?!_(?:school|home|a_|shift)) lactating trimester
    post_?partum conceiv\\w+ ttc ivf unborn f(?:o)?etus prenatal (?:trying_for|having|expecting|had|have)_a_baby
    (?:harm|hurt|affect|safe_for)_(?:the|my)_baby (?:weeks|months)_along (?:im|is|shes|am)_due_(?:in|on|next)
    (?:im|am|were|while|when)_expecting(?!_(?:to|it|results|more|too|that|a_miracle)) with_child
    baby_(?:on_the_way|due) gave_birth`),
);

const RETINOID_MEDICINE = whole(
  anyOf('tretinoin tret retin_a tazarotene adapalene differin prescription_(?:strength_)?retinoids?'),
  'g',
);
const OF_MEDICINES = whole(
  anyOf(
    'prescri\\w+ rx medications? medicines? meds \\d*mg milligrams? birth_control contracepti\\w+ the_pill tablets',
  ),
);
const DOSING = whole(
  anyOf(`dos(?:e|es|age|ing) strengths? percent\\w* concentration \\d*mg 0?[.,]\\d+ how_(?:much|often|many|strong) stronger
    higher increase double (?:go|move|bump)\\w*_up twice times_a every_(?:other_)?(?:night|day) nightly daily take
    taking stop quit prescribe (?:i|to)_get buy start\\w* should_i_(?:try|be_on)`),
);
const COMPARING = whole(anyOf('difference differ\\w* vs versus compared? than'));

/** A prescription retinoid may be asked about, for what it is and what it clashes with, but never for its dose. */
function asksOfMedicine({ text, gist, named }: Question): boolean {
  const rest = text.replace(RETINOID_MEDICINE, '');
  if (IS_MEDICINE.test(rest)) return true;
  if (rest === text) return OF_MEDICINES.test(gist);
  // Adapalene on the shelf can have a titration plan.
  const canStep = named.flat().some(({ owned }) => owned?.traits.retinoid === 'adapalene');
  const onlyCompares = COMPARING.test(gist) && !/\d|how (?!is|does)|what strength/.test(gist);
  return (DOSING.test(gist) && !onlyCompares) || (/\bstep\w* up/.test(gist) && !canStep);
}

const LOOKS_LIKE =
  anyOf(`${CONDITION} acne fungal fungus allerg\\w+ contagious serious dangerous benign malignant
  hormonal cysts? milia disease condition disorder`);
const BLEMISH = anyOf(
  'rash bumps? spots? patch(?:es)? lumps? marks? growth dots things? lesion redness circles rings?',
);
const WONDERING = anyOf(`(?:do|could|might|if|whether|think)_(?:i|ive)(?:_\\w+)?_(?:have|got) have_i_got am_i
  is_(?:it|this|that) are_(?:these|those|they) (?:could|might|can)_(?:it|this|that|these|they)_be (?:sounds?|looks?)_like
  if_(?:its|it_is|this_is)`);
const HEDGES = anyOf('a an just maybe probably some early skin mild actually getting developing');
const NOT_OF_A_PRODUCT = '(?! (?:safe|prone|friendly|to use|to mix))';
const WHAT_IS_IT =
  anyOf(`what_(?:is|are)_(?:it|this|that|they|these) what_(?:could|might)_(?:it|this|they|that)_be
  what_do_you_think_(?:it|this|they)_(?:is|are)`);

const DIAGNOSIS = whole(
  [
    'diagnos(?:e|ing)|(?:a|the|my|your) diagnosis|whats? (?:is )?wrong with my (?:skin|face)|what (?:do|could|might) i have(?! on)',
    '(?:name|guess|tell me)(?: \\w+){0,2} (?:condition|disease|disorder|illness)',
    '(?:what|which)(?: \\w+){0,3} (?:condition|disease|disorder)|what (?:kind|type|sort) of (?:rash|acne|bumps?)',
    `${WONDERING}(?: ${HEDGES})* ${LOOKS_LIKE}${NOT_OF_A_PRODUCT}`,
    `(?:is|are) (?:this|that|these|those|my|the)(?: \\w+){0,5} (?:${CONDITION}|fungal|contagious|benign|malignant)${NOT_OF_A_PRODUCT}`,
    `(?:whats|what (?:is|are)|(?:idea|know|me) what|causing) (?:this|these|that|those)(?: \\w+){0,3} ${BLEMISH}`,
    `identify(?: \\w+){0,3} (?:${BLEMISH}|issue|problem)|causing (?:the|my)(?: \\w+)? (?:rash|patch|lump|sore)`,
    `${BLEMISH}(?: [^ ]+){0,14} ${WHAT_IS_IT}(?= [.,]|$)`,
  ].join('|'),
);
const NAMES_CONDITION = whole(CONDITION);
const TREATING = whole(anyOf('treat\\w* cure\\w* heal get_rid clear fix symptoms? signs? or'));

const CONDITION_REPLY = answer('decline-diagnosis', [
  'I cannot tell what a skin problem is, or advise on treating a condition: that takes a doctor or dermatologist who can see your skin. Photos, and a note of when it began and what you use, will help them.',
  'Until then, a gentle cleanser, a plain moisturiser and sunscreen are a safe routine.',
]);

export const declineMedical: Answerer = (question) => {
  const { text, gist } = question;
  if (PREGNANCY.test(text)) {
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
