// The grammar of one word of an INCI name. Only RADICALS is a large pattern, as those are slow to compile on a phone.

import { setOf } from '../words';

const anyOf = (words: string): string => `(?:${[...setOf(words)].join('|')})`;

const COUNTS = 'mono di tri tetra penta hexa hepta octa nona deca sesqui poly bis tris';
const FATTY = `capro capryl capr undecylen laur myrist palmit palm stear cetear cet ole linole linolen ricinole
  arachid behen eruc coc coco oliv tallow jojob macadami sunflowerseed rapeseed soy lanol rosin`;
const CHAIN =
  anyOf(`${FATTY} meth eth prop but am pent hex hept oct non dec undec dodec tridec tetradec hexadec
  eicos alk phen benz vin all glycer erythrit phytoster cholester xylit sorbit acet acryl methacryl succin sil`);
const PREFIX = anyOf(`${COUNTS} iso neo cyclo hydroxy carboxy amino`);

export const COUNT = anyOf(COUNTS);
export const METAL = anyOf(
  'sodium potassium magnesium calcium zinc copper manganese aluminum aluminium ammonium lithium',
);

/** Any run of groups, or none: `diisostearoyl`, `cocamidopropyl`, `ethylhexyl`. */
const RADICALS = new RegExp(`^(?:${PREFIX}|${CHAIN}(?:o?yl|oxy|amido))*$`);
/** The pattern can split a word in many ways, so the word's length bounds the work. */
const LONGEST_WORD = 48;

const areRadicals = (text: string): boolean =>
  text === '' || (text.length <= LONGEST_WORD && RADICALS.test(text));

const ACID_STEMS =
  setOf(`${FATTY} hexano heptano octano nonano pentano decano undecano eicosadio acet adip sebac succin mal male
  fumar citr lact lactyl glucon carbon carboxyl phosph sulf sulfon sulfosuccin sulfoacet silic silyl glutam glycin
  alanin aspart sarcosin taur isethion propion amphoacet amphodiacet acryl methacryl`);

/** Whether a word is groups, an acid's stem and this ending: `triisostear` and `ate`. */
function isOfAcid(word: string, ending: RegExp): boolean {
  const end = word.search(ending);
  for (let start = Math.max(0, end - 13); start < end; start++) {
    if (ACID_STEMS.has(word.slice(start, end)) && areRadicals(word.slice(0, start))) return true;
  }
  return false;
}

export const isEster = (word: string): boolean => isOfAcid(word, /ate$/);

const SERIES = setOf('peg ppg pg polyglyceryl polyglycerin myreth pareth sorbeth gluceth choleth');

/** `peg`, or an alcohol's name with `eth` for its `yl`: `laureth`, `oleth`. */
const isEthoxylated = (base: string): boolean =>
  SERIES.has(base) ||
  (base.endsWith('th') &&
    (areRadicals(base.replace(/e?th$/, 'yl')) || areRadicals(base.replace(/th$/, 'yl'))));

/** `peg-8`, `laureth-4`, `ppg-5-ceteth-20`. */
export const isEthoxylate = (word: string): boolean =>
  /^(?:[a-z]+-\d+m?-?){1,2}$/.test(word) && (word.match(/[a-z]+(?=-\d)/g) ?? []).every(isEthoxylated);

const PLAIN_QUALIFIER = new RegExp(
  `^${anyOf(`${COUNT}?(?:${METAL}|(?:prop|but|eth)ylene) c\\d+-\\d+ \\d+ peg ppg tea mea hydrogenated hydrolyzed sorbitan sucrose
    trimethylolpropane dimer glycol propanediol biotinoyl nicotinoyl caffeoyl galloyl azelaoyl trifluoroacetyl`)}$`,
);
const NUMBERED = new RegExp(`^(?:${COUNT}|[nt])-`);

/** A word that only ever qualifies another, so that it cannot be a neighbouring ingredient run together with it. */
export function isQualifier(printed: string): boolean {
  const word = printed.includes('-') ? printed.replace(NUMBERED, '') : printed;
  return (
    PLAIN_QUALIFIER.test(word) || (/(?:yl|oxy|amido)$/.test(word) && areRadicals(word)) || isEthoxylate(word)
  );
}

const PLAIN_COMPONENTS =
  setOf(`acid ether glucose castor oil vp va ma pvp pvm hdi hpdi idi ipdi smdi styrene isoprene butadiene olive almond
  palm kernel coco shea butter jojoba avocado soy glycerides`);
const SILICONE = /(?:methicone|methiconol|siloxy|siloxyethyl|silsesquioxane)$/;

/** A word that may stand before the end of a compound name, such as one acid of a mixed ester. */
export const isComponent = (word: string): boolean =>
  PLAIN_COMPONENTS.has(word) ||
  isOfAcid(word, /(?:ates?|ic|amide)$/) ||
  (SILICONE.test(word) && areRadicals(word.replace(SILICONE, '')));
