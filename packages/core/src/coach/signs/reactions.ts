import { near, shortGap, without, type Sign } from '../patterns';
import { anyOf } from '../text';
import { PLACE, SWELLING } from './vocabulary';

const FEATURE = anyOf('lips? eyes? eye_?lids? lids? under_?eyes? face mouth cheeks?');
const LIP_OR_LID = anyOf('lips? eye_?lids? lids');
const ENLARGED =
  anyOf(`huge massive enormous gigantic increased enlarged double inflamed puffed sausages? puffy fatter fat thicker doubled
  (?:getting|got|gotten|way|much|are|is|become|became)_bigger (?:so|very|really|too|gone|got|become|became|all|and)_(?:big|large|thick)
  (?:twice|double|\\w+_times)_(?:normal|as_big|bigger) puffing (?:about|nearly|almost)_double`);
const LIKE_A_SWELLING = anyOf(
  'balloons? pillows? marshmallows? ducks? trout fish chipmunk hamster puffer\\w* blowfish (?:golf|tennis)_?balls? boxer grapes? slugs bananas? moon melon pumpkin football',
);
const UNABLE = anyOf('cant cannot can_not barely hardly wont unable_to hard_to');
const SINCE_USING = anyOf(
  '(?:after|since)_(?:using|applying|trying|the_new|a_new|(?:the|that|this)_(?:serum|cream|mask|peel|toner)|i_(?:used|tried|applied|put))',
);

export const SWOLLEN: Sign[] = [
  [`${FEATURE}|${PLACE}|all over`, SWELLING, without('acid swells?|^swell')],
  ['(?:im|i am|i have|ive got|theres|there is|its|it is|skin is)(?: \\w+){0,2} (?:swollen|swelling)'],
  [FEATURE, `like (?:\\w+ ){0,3}${LIKE_A_SWELLING}`, without('photos?|soft|want|how (?:do|can) i')],
  [
    `(?:face|mouth|eyes?|cheek)(?: (?:is|are|has|have|went|gone|got|become|became|looks?|feels?|all|so|very|really))+ (?:huge|massive|enormous)`,
    without('pores?'),
  ],
  [`${FEATURE}${shortGap(3)}(?:filled|full) (?:with|of) (?:fluid|water)`],
  [`${LIP_OR_LID}${shortGap(5)}${ENLARGED}|(?:puffy|fat|huge) ${LIP_OR_LID}|angio\\w*dema`],
  [`${UNABLE}${shortGap(1)}(?:open|see out of)${shortGap(2)}eyes?`],
  [`eyes?${shortGap(4)}(?:${UNABLE} open|slits|(?:nearly|almost|half) (?:shut|closed))`],
  [
    `(?:${LIP_OR_LID}|ears?|nose|face)${shortGap(2)}(?:(?:stop|keeps?) growing|doubled|tripled)`,
    without('hairs?'),
  ],
  ['michelin man|elephant man|quasimodo|i look like a (?:puffer\\w*|blowfish|chipmunk|hamster)'],
  // Puffy eyes alone are an everyday complaint.
  [
    near('(?:eyes?|face|mouth|cheeks?)', 'puff\\w*', 5),
    `${SINCE_USING}|shut|closed|suddenly|allergic|reaction|itchy|tingl\\w+|numb|(?:barely|hardly|cant) see`,
  ],
  [FEATURE, 'like (?:i|ive) (?:\\w+ ){0,3}(?:punched|stung|filler|fight|hit|beaten|boxing)'],
  [
    `(?:face|cheek|eye)${shortGap(5)}(?:bigger|larger|fatter|rounder) than (?:this|yesterday|it was|usual|normal|the other|before)`,
    without('pores?'),
  ],
];

const TEMPERATURE = 'temp(?:erature)?s?';
const HIGH = '(?:3[89]|4[01]|10[0-5])';
const HIGH_READING = `${HIGH}(?:[.,]\\d)?`;
const OF_AIR_OR_WATER = 'outside|weather|car|stor\\w+|water|shower|summer|room|here|its \\d+';

export const FEVER: Sign[] = [
  [
    `(?:running|spiked|spiking|reads?|reading|measured|burning up)(?: (?:at|a|about|over|nearly))* ${HIGH_READING}(?! ?(?:k|km|miles?|min\\w*|percent|years?))`,
  ],
  [
    `(?:im|hes|shes|he is|she is|i am|kids|sons|daughters) (?:at |up to )?10[0-5]|(?:im|hes|shes) (?:at|up to) (?:39|40)(?= and| \\.|$)`,
  ],
  ['sweat\\w* through (?:my|the) (?:pjs|pyjamas|pajamas|sheets|bed\\w*)'],
  [anyOf('paracetamol tylenol ibuprofen calpol acetaminophen'), TEMPERATURE],
  [
    anyOf(`fever(?:s|ish|ed)? febrile pyrexia flue?y flu_?ish night_sweats the_(?:shakes|sweats) (?:im|been|and)_running_hot
      (?:shaking|shakes|trembling|sweats|sweating)_(?:and_|,_)(?:freezing|cold|shak\\w+|sweat\\w+) teeth_(?:are_)?chattering
      forehead_(?:is|feels)_(?:boiling|roasting|burning_up) chills shivering shivery shivers rigors flu_like cold_sweats body_aches vomit\\w*
      throwing_up (?:im|am|and|been)_burning_up(?!_my) (?:hot|roasting|boiling)_(?:and|then)_(?:cold|freezing)(?!_water) sweating_and_shaking
      like_(?:i_have_|ive_got_)?(?:the_)?flu (?:feel|feeling)_(?:\\w+_)?(?:unwell|ill|achy|achey|nauseous|poorly|hot_all_over|hot_and_cold)`),
  ],
  [`(?:running|have|ive|has|got|had|spiked) a (?:\\w+ ){0,3}${TEMPERATURE}`],
  [`(?:with a|and a|high|raised|my|body) ${TEMPERATURE}`, without(OF_AIR_OR_WATER)],
  [
    `(?:${TEMPERATURE}|thermometer)${shortGap(4)}(?:${HIGH_READING}|high|up|raised|rising|climbing|spik\\w+)`,
    without(OF_AIR_OR_WATER),
  ],
  [
    `${HIGH_READING} ?(?:[cf]|degrees)|${HIGH}[.,]\\d(?! ?(?:percent|ml|dollars|euros|pounds))|fib(?:er|re) ${HIGH}`,
    without(`${OF_AIR_OR_WATER}|score|costs?|price`),
  ],
];
