import { anyOf, whole, wordsIn } from '@skingrade/core';
import { stemmer } from 'stemmer';

/** Everyday words, and the one word that the topics use for them. */
const SYNONYMS = Object.entries({
  'brown spots': '(?:spots|stains|marks)_(?:brown|dark)',
  breakout: `(?<!(?:dark|brown|sun|age|liver|dry|red|white)_)spots?(?!_(?:treat|test)) spotty zits? pimples? acne blemish(?:es)?
    br(?:eak|oke|oken)(?:s|ing)?_(?:(?:me|my_skin|my_face)_)?outs? breakouts?`,
  not: 'dont doesnt didnt isnt arent wasnt hasnt havent shouldnt cant cannot wont',
  night: 'evenings? pm nighttime nites?',
  morning: '(?<=(?:the|in|for|or|my|and|vs)_)am am(?=_(?:or|and|vs|routine)) mornings',
  makeup: 'make_up',
  'splashed eye': '(?<=(?:got|get|gets|getting|went|gone)(?:_\\w+){0,4}_)in(?:to)?_my_eyes?',
  wrinkle: 'crows_?feet',
  on: '(?<!^)when_i(?=_(?:apply|put|use))',
  checkin: 'check_?ins? checking_in',
  aging: 'ageing anti_ag(?:e|ing|eing)',
  pigmentation: 'melasma sunspots? hyper_pigmentation',
  'arms rough': 'keratosis_pilaris kp',
  blackhead: 'black_(?:heads?|points)',
  whitehead: 'white_heads?',
  dermatologist: 'derms?',
  skincare: 'skin_care',
  routine: 'regimens? regimes?',
  exfoliant: 'exfoliat\\w+',
  what: 'whats',
  nothing: 'nothings',
  drugstore: 'drug_store',
  'year old': '(?<=\\d_)yrs?(?:_old)?',
  'strength percent': 'how_much(?=_(?:ingredient|vitaminc|retinoid|exfoliant)_(?:is_(?:there_)?in|does))',
  'dark skin': '(?:im|i_am)_(?:black|brown|south_asian|mixed_race)(?!_(?:and_blue|from|after))',
  beginner: 'noob newb newbie novice',
  sun: 'sunshine',
  combination: 'combo(?=_(?:skin|oily|dry|face))',
  'dermatologist tested': 'dermatologically_(?:tested|approved)',
  too_many: 'too_much_(?=products|skincare)',
}).map(([word, others]) => [whole(anyOf(others), 'g'), word] as const);

const FILLER = new Set(
  wordsIn(`a an the my your our their his her i me im ive id is are am be being been was were it its this that these
    those them they do does did should can could would will to of for so just really very please you u we have has had
    got some any on in and but also actually ever like bit there about as now ok okay hi hey rid`),
);

/** Their stems are other words, with other meanings. */
const UNSTEMMED = new Set(
  wordsIn(`fasting heating opened opening naturally facials running cycling aging rating icing acidic thinning
    bedding reminder paste dependent threading marketing preservatives pitted`),
);

/** The stems of a clause's words, less its filler. */
export const stemsOf = (clause: string): string[] =>
  wordsIn(SYNONYMS.reduce((text, [others, word]) => text.replace(others, word), clause))
    .filter((word) => !FILLER.has(word))
    .map((word) => (UNSTEMMED.has(word) || /^\d/.test(word) ? word : stemmer(word)));

/** Each stem, and each run of two or three. */
export const termsOf = (stems: string[]): string[] =>
  stems.flatMap((_, start) =>
    [1, 2, 3]
      .filter((length) => start + length <= stems.length)
      .map((length) => stems.slice(start, start + length).join('_')),
  );

const combinations = (choices: string[][], join: (parts: string[]) => string): string[] =>
  choices
    .reduce<string[][]>(
      (heads, options) => heads.flatMap((head) => options.map((one) => [...head, one])),
      [[]],
    )
    .map(join);

/** Every term that a cue stands for: `hot|cold_water+wash` gives `hot_water+wash` and `cold_water+wash`. */
export function termsOfCue(cue: string): string[] {
  const phrasesOf = (part: string) =>
    combinations(
      part.split('_').map((word) => word.split('|')),
      (words) => stemsOf(words.join(' ')).join('_'),
    );
  return combinations(cue.split('+').map(phrasesOf), (phrases) => phrases.join('+'));
}
