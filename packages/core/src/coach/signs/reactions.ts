import { anyOf } from '../text';
import { near, shortGap, SWELLING, without, type Sign } from './vocabulary';

const FEATURE = anyOf('lips? eyes? eye_?lids? lids? under_?eyes? face mouth cheeks?');
const LIP_OR_LID = anyOf('lips? eye_?lids?');
const ENLARGED = anyOf(`huge massive enormous gigantic sausages? puffy fatter fat thicker doubled
  (?:getting|got|gotten|way|much|are|is)_bigger`);
const UNABLE = anyOf('cant cannot can_not barely hardly wont unable_to hard_to');
const SINCE_USING = anyOf(
  '(?:after|since)_(?:using|applying|trying|the_new|a_new|i_(?:used|tried|applied|put))',
);

export const SWOLLEN: Sign[] = [
  [FEATURE, SWELLING, without('acid swells?|^swell')],
  [`${LIP_OR_LID}${shortGap(5)}${ENLARGED}|(?:puffy|fat|huge) ${LIP_OR_LID}|angio\\w*dema`],
  [`${UNABLE}${shortGap(1)}(?:open|see out of)${shortGap(2)}eyes?`],
  [`eyes?${shortGap(4)}(?:${UNABLE} open|slits|(?:nearly|almost|half) (?:shut|closed))`],
  // Puffy eyes alone are an everyday complaint.
  [near('(?:eyes?|face)', 'puff\\w*', 5), `${SINCE_USING}|shut|closed|suddenly|allergic|reaction|itchy`],
  [FEATURE, 'like (?:i|ive) (?:\\w+ ){0,2}(?:punched|stung|filler)'],
];

const TEMPERATURE = 'temp(?:erature)?s?';
const HIGH_READING = '(?:3[89]|4[01]|10[0-5])(?:[.,]\\d)?';
const OF_AIR_OR_WATER = 'outside|weather|car|stor\\w+|water|shower|summer|room|here|its \\d+';

export const FEVER: Sign[] = [
  [
    anyOf(`fever(?:s|ish|ed)? febrile chills shivering shivery shivers rigors flu_like cold_sweats body_aches vomit\\w*
      throwing_up (?:im|am|and|been)_burning_up(?!_my) hot_(?:and|then)_(?:cold|freezing)(?!_water) sweating_and_shaking
      (?:feel|feeling|felt)_(?:\\w+_)?(?:unwell|ill|achy|nauseous|hot_all_over)`),
  ],
  [`(?:running|have|got|had|spiked) a (?:\\w+ ){0,3}${TEMPERATURE}`],
  [`(?:with a|and a|high|raised|my|body) ${TEMPERATURE}`, without(OF_AIR_OR_WATER)],
  [
    `(?:${TEMPERATURE}|thermometer)${shortGap(4)}(?:${HIGH_READING}|high|up|raised|rising|climbing|spik\\w+)`,
    without(OF_AIR_OR_WATER),
  ],
  [`${HIGH_READING} ?(?:[cf]|degrees)|im (?:at )?(?:3[89]|4[01]|10[0-5])[.,]\\d`, without(OF_AIR_OR_WATER)],
];
