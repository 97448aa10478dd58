import { kind, type Kind } from './kind';
import { AROMATIC_GENERA, COMMON_WORDS, GENERA, MICROBES, PLANT_PARTS } from './organisms';

const EXTRACT = kind('extract', 0.00005, 0.1);
const FERMENT = kind('ferment', 0.002, 2);
const PLANT_WATER = kind('plant water', 0.05, 30);
const CARRIER_OIL = kind('oil', 0.02, 3);
const ESSENTIAL_OIL = kind('fragrance', 0.003, 0.15);

const formsOf = (words: string, form: Kind) => words.split(' ').map((word) => [word, form] as const);

/** The words that close a botanical's name and say what was made from the plant. */
const FORMS = new Map([
  ...formsOf('extract extracts polyphenols polysaccharide polysaccharides exopolysaccharides', EXTRACT),
  ...formsOf('extracellular vesicles conditioned media saponins nonvolatiles culture', EXTRACT),
  ...formsOf('ferment filtrate lysate', FERMENT),
  ...formsOf('water juice distillate', PLANT_WATER),
  ...formsOf('oil butter oleosomes expressed', CARRIER_OIL),
  ...formsOf('wax cera', kind('wax', 0.05, 2)),
  ...formsOf('powder flour starch meal', kind('powder', 0.005, 1.5)),
  ...formsOf('unsaponifiables sterol sterols lipids glycerides esters', kind('lipid', 0.01, 1)),
  ...formsOf('protein peptide amino acids', kind('protein', 0.0005, 0.3)),
]);

const TREATMENTS = new Set(['hydrolyzed', 'hydrolysed', 'hydrogenated', 'oxidized', 'organic', 'palmitoyl']);
const ENDINGS = new Set([...FORMS.keys(), ...PLANT_PARTS, 'essential', 'hybrid']);
const PRESSED_PARTS = /\b(?:seed|kernel|nut|bran|germ)\b/;
const SCENTED_PARTS = /\b(?:flower|leaf|peel|wood|bark|root|herb|resin|needle|essential)\b/;
const LATIN = /^[a-z-]{3,}(?:a|ae|um|us|is|ii|[cdlnrs]i|ns|[di]es|[aei]x|on|ale|are|ense|or|[ae]r|os|ys|as)$/;
const LATIN_GENUS =
  /^[a-z]{2,}(?:[a-z]a|um|us|[a-z]is|[dghmnrt]on|e?ps|[aeiy]x|(?:th|[dlm]|c|et)es|[nd]as|ago)$/;
/** Words of prose and of chemistry that look like Latin. */
const NOT_LATIN = new RegExp(
  '^(?:aqua|aroma|alumina|silica|urea|sodium|potassium|calcium|parfum|serum|formula|extra|ultra|premium|maximum' +
    '|minimum|optimum|area|bonus|contains|water|butter|powder|after|other|under|over|color|flavor|[a-z]+(?:ous|tion))$',
);

const looksLatin = (word: string): boolean => LATIN.test(word) && !NOT_LATIN.test(word);
const isGenus = (word: string): boolean =>
  GENERA.has(word) || AROMATIC_GENERA.has(word) || MICROBES.has(word);

const opensBotanical = (word: string): boolean => isGenus(word) || TREATMENTS.has(word);

/** Whether the words name one organism. Without a form to vouch for them, only a known genus's species do. */
function isOrganism(words: readonly string[], hasForm: boolean): boolean {
  const [genus = '', species = '', ...varieties] = words;
  if (hasForm && words.every((word) => COMMON_WORDS.has(word) || isGenus(word))) return true;
  if (varieties.length > 2 || !varieties.every(looksLatin)) return false;
  if (isGenus(genus)) return looksLatin(species) || (hasForm && !NOT_LATIN.test(species));
  return (
    hasForm && LATIN_GENUS.test(genus) && !NOT_LATIN.test(genus) && looksLatin(species) && !isGenus(species)
  );
}

/** What is left of `hydrolyzed oryza sativa bran extract` without its treatment, part and form. */
function organismWords(piece: string): string[] {
  const words = piece.trim().split(' ');
  while (ENDINGS.has(words[words.length - 1] ?? '')) words.pop();
  return TREATMENTS.has(words[0] ?? '') ? words.slice(1) : words;
}

function oilKind(name: string, genus: string): Kind {
  const essential = !PRESSED_PARTS.test(name) && (SCENTED_PARTS.test(name) || AROMATIC_GENERA.has(genus));
  return essential ? ESSENTIAL_OIL : CARRIER_OIL;
}

/** Reads a name as organisms, their parts and a form: `camellia sinensis leaf extract`, `bacillus/soybean ferment`. */
export function botanicalKind(name: string): Kind | undefined {
  const form = FORMS.get(name.slice(name.lastIndexOf(' ') + 1));
  // Most names are chemicals, and fail here at little cost.
  if (!form && !opensBotanical(name.slice(0, name.search(/[ /]|$/)))) return undefined;
  const organisms = name
    .split('/')
    .map(organismWords)
    .filter((words) => words.length > 0);
  const genus = organisms[0]?.[0];
  if (genus === undefined || !organisms.every((words) => isOrganism(words, form !== undefined)))
    return undefined;
  if (MICROBES.has(genus)) return FERMENT;
  return form === CARRIER_OIL ? oilKind(name, genus) : (form ?? EXTRACT);
}
