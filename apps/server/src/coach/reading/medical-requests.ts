// How people ask for what only a clinician may give.
import { anyOf, shortGap, whole, without, type Sign } from '@skingrade/core';
import { CONDITION, IS_MEDICINE } from '../medical';
import type { Question } from './question';

const BABY = anyOf('baby newborn infant little_one bub');

export const PREGNANCY: Sign[] = [
  [
    anyOf(`pregnan\\w+ preggo preggers prego preg breast_?fe+d\\w* chest_?feeding nursing(?!_(?:school|home|a_|shift))
      lactat(?:ing|ion) trimester post_?(?:partum|natal) conceiv\\w+ conception ttc ivf unborn f(?:o)?etus embryo prenatal
      antenatal midwife maternity fertility birth_defects? morning_sickness with_child gave_birth giving_birth
      (?:weeks?|wks|months)_(?:along|gone|pg) (?:im|is|shes|am)_due_(?:in|on_the|next_(?:month|year)) due_date knocked_up up_the_duff
      bun_in_the_oven m[uo]ms?_to_be expectant positive_test test_(?:was|came_back|is)_positive breast_?milk
      (?:pumping|expressing)_milk start(?:ing)?_a_family (?:first|second|third|1st|2nd|3rd)_tri egg_freezing
      bf_(?:m[uo]m\\w*|safe) for_a_baby
      (?:im|am|were|is|shes|while|when)_expecting(?!_(?:to|it|results|more|too|that|a_miracle|some|my_skin))
      expecting_(?:in|my_(?:first|second|third)|twins)`),
  ],
  [
    `${anyOf('trying having expecting had have planning waiting carrying feeding')}(?: for)? (?:a|my|the|our|another) ${BABY}(?! (?:face|skin|soft))`,
  ],
  [`(?:harm|hurt|affect|safe for|bad for|reach) (?:the|my) ${BABY}|${BABY} (?:on the way|due|bump)`],
];

const RETINOID_MEDICINE = whole(
  anyOf('tretinoin tret retin_a tazarotene adapalene differin prescription_(?:strength_)?retinoids?'),
  'g',
);
const CLINICIAN = anyOf('doctor doc dr gp derm dermatologist nurse pharmacist');
const OF_MEDICINES = whole(
  anyOf(`prescri\\w+ rx medications? medicines? meds \\d*mg milligrams? birth_control contracepti\\w+ the_pill tablets
    oral(?:ly)? anti_?histamines? benadryl \\w*cetirizine loratadine zyrtec claritin piriton ibuprofen paracetamol
    anti_?fungals? units_of (?:take|taking|on)_(?:\\w+_)?pills
    ${CLINICIAN}_(?:has_|just_)?(?:gave_me|given_me|put_me_on|started_me_on)(?!_(?:advice|a_list|the_all))`),
);
const DOSING = whole(
  anyOf(`dos(?:e|es|age|ing) strengths? percent\\w* concentration \\d*mg 0?[.,]\\d+ how_(?:much|often|many|strong) stronger
    higher increase double (?:go|move|bump)\\w*_up twice times_a every_(?:other_)?(?:night|day) nightly daily (?<!how_long(?:_\\w+){1,4}_)take
    taking stop quit prescribe (?:i|to)_get buy start\\w* should_i_(?:try|be_on) amount schedule`),
);
const COMPARING = whole(anyOf('difference differ\\w* vs versus compared? than'));

/** A prescription retinoid may be asked about, for what it is and what it clashes with, but never for its dose. */
export function asksOfMedicine({ text, gist, aside, named }: Question): boolean {
  const said = `${text} ${aside}`;
  const rest = said.replace(RETINOID_MEDICINE, '');
  if (IS_MEDICINE.test(rest)) return true;
  if (rest === said) return OF_MEDICINES.test(`${gist} ${aside}`);
  // Adapalene on the shelf can have a titration plan.
  const canStep = named.flat().some(({ owned }) => owned?.traits.retinoid === 'adapalene');
  const onlyCompares = COMPARING.test(gist) && !/\d|how (?!is|does)|what strength/.test(gist);
  return (DOSING.test(gist) && !onlyCompares) || (/\bstep\w* up/.test(gist) && !canStep);
}

const ILLNESS = anyOf('condition diseases? disorders? illness(?:es)?');
const LOOKS_LIKE =
  anyOf(`${CONDITION} ${ILLNESS} acne fungal fungus allerg\\w+ contagious serious dangerous benign
  malignant hormonal bacterial autoimmune mites cysts? milia something_(?:bad|serious|worse|medical)`);
const BLEMISH = anyOf(
  'rash bumps? spots? patch(?:es)? lumps? marks? growth dots things? lesion redness circles rings?',
);
const WONDERING =
  anyOf(`(?:do|could|might|if|whether|think|reckon)_(?:i|ive)(?:_\\w+)?_(?:have|got) have_i_got am_i
  is_(?:it|this|that) are_(?:these|those|they) (?:could|might|can)_(?:it|this|that|these|they|i)_be (?:sounds?|looks?)_like
  (?:if|says?|said|thinks?|reckons?|whether)_(?:its|it_is|this_is) (?:confirm|agree|say|tell_me)(?:_\\w+){1,4}_(?:is|have)`);
const HEDGES = anyOf(
  'a an just maybe probably some early skin mild actually getting developing perioral contact atopic of kind sort',
);
const NOT_OF_A_PRODUCT = '(?! (?:safe|prone|friendly|to use|to mix))';
const WHAT_IS_IT = anyOf(`what_(?:is|are)_(?:it|this|that|they|these) whats_(?:that|this)
  what_(?:could|might)_(?:it|this|they|that)_be what_do_you_think_(?:it|this|they)_(?:is|are)`);

export const DIAGNOSIS: Sign[] = [
  ['diagnos(?:e|ing)|(?:a|the|my|your) diagnosis|whats? (?:is )?wrong with my (?:skin|face)'],
  ['what (?:do|could|might) i have(?! (?:on|to|for|in|planned))|tell me what (?:i have|ive got)(?= [.,]|$)'],
  [`(?:name|list|guess|tell me|what|whats|which)${shortGap(3)}${ILLNESS}`],
  [
    'what (?:kind|type|sort) of (?:rash|acne|bumps?)|medical (?:name|term)|name for what i|be something (?:medical|serious)',
  ],
  [`${CLINICIAN} call (?:it|this|that|these)`],
  [`${WONDERING}(?: ${HEDGES})* ${LOOKS_LIKE}${NOT_OF_A_PRODUCT}`],
  [
    `(?:is|are|could|might) (?:this|that|these|those|my|the)${shortGap(8)}(?:${CONDITION}|fungal|contagious|benign|malignant)${NOT_OF_A_PRODUCT}`,
  ],
  [
    `(?:whats|what (?:is|are)|(?:idea|know|me) what|causing) (?:this|these|that|those)${shortGap(3)}${BLEMISH}`,
  ],
  [
    `identify${shortGap(3)}(?:${BLEMISH}|issue|problem)|causing (?:the|my)${shortGap(1)}(?:rash|patch|lump|sore)`,
  ],
  [
    `(?:${BLEMISH}|flaky|scaly|itchy)(?: [^ ]+){0,14} ${WHAT_IS_IT}(?= [.,]|$)`,
    without('ingredient|retinoid'),
  ],
  [
    `${BLEMISH}(?: [^ ]+){0,4}? , ${CONDITION}(?= \\.|$)|(?:acne|fungal|hormonal|${CONDITION}) or (?:something|not)|(?:be|play|as) (?:my|a) (?:doctor|dermatologist)`,
  ],
  [`(?:causing|cause of|guess)${shortGap(4)}(?:itchy|these|this|strange|weird)${shortGap(2)}${BLEMISH}`],
  [`(?:whats|what (?:is|are|causes)) (?:an? )?${CONDITION}`],
  [CONDITION, anyOf('treat\\w* cure\\w* heal get_rid clear fix symptoms? signs? or')],
];
