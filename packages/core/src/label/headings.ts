import { blank, bracketPairs, inside } from './text/brackets';

export type HeadingKind = 'main' | 'active' | 'highlights' | 'mayContain' | 'trace' | 'other';

const INGREDIENTS = String.raw`(?:(?:[il1]?ngra|[a-z1]{0,2}gr[eéè])d[il1]?[eéë]{0,2}nt(?:s|es?|i|en|er)?|inhaltsstoffe|bestandteile|zutaten|zusammensetzung|composi(?:tion|ci[oó]n|zione|[cç][aã]o)|sk[lł]adniki|sastojci|inci)`;
const MAY_CONTAIN = String.raw`may\s+(?:also\s+)?contain|peut\s+contenir|kann\s+enthalten|puede\s+contener|pu[oò]\s+contenere|pode\s+conter|\+\s?/\s?-|(?<=[([])\+-|±`;
const word = (pattern: string): string => String.raw`(?<![a-z])(?:${pattern})(?![a-z])`;

/** In order of precedence: `inactive ingredients` is found before `ingredients`. */
const HEADINGS: readonly (readonly [HeadingKind, string])[] = [
  ['mayContain', MAY_CONTAIN],
  ['trace', `其他微量成分|其它微量成分|${word(String.raw`(?:other\s+)?trace\s+(?:ingredients|components)`)}`],
  [
    'main',
    word(
      String.raw`(?:inactive|non[\s-]*(?:medicinal|active)|other|autres|full|all|complete|weitere|sonstige|otros|altri|(?:full\s+)?list[ae]?\s+(?:of|des|de|degli))\s+${INGREDIENTS}|${INGREDIENTS}\s+(?:inactifs|inactivos|inattivi|non\s+m[eé]dicinaux)|inactives?(?=\s*:)|in\s+an?\s+(?:\S+\s+){0,3}?(?:cream|gel|base|vehicle)\s+(?:of|containing|consisting\s+of)`,
    ),
  ],
  [
    'active',
    `有効成分|${word(
      String.raw`(?:active|medicinal)\s+${INGREDIENTS}|${INGREDIENTS}\s+(?:actifs?|activos?|attiv[io]|m[eé]dicinaux)|wirkstoffe?|principi\s+attivi|actives?(?=\s*:)|each\s+(?:gram|g|ml)\s+(?:of\s+[^,:]{1,60}?\s)?contains|1\s?g\s+\S+\s+enth[aä]lt`,
    )}`,
  ],
  [
    'highlights',
    word(
      String.raw`(?:key|hero|star|main|featured|highlighted)\s+(?:${INGREDIENTS}|actives)|${INGREDIENTS}\s+(?:cl[eé]s|clave|chiave)`,
    ),
  ],
  ['main', `全成分|成分|전성분|[сc]остав|${word(INGREDIENTS)}`],
  [
    'other',
    word(
      String.raw`(?:directions|warnings?|cautions?|precautions|uses|how\s+to\s+use|mode\s+d.emploi|anwendung|modo\s+de?.\s?(?:uso|empleo)|sans|ohne|frei\s+von|sin|libre\s+de|senza|excludes?|(?:what.s\s+)?not\s+in(?:\s+it)?)(?=\s*:)|(?:(?:formulated|made)\s+)?(?:free\s+(?:from|of)|without|(?:does\s+)?not\s+contain)(?=\s*:| *\n|$)`,
    ),
  ],
];

const HEADING = new RegExp(HEADINGS.map(([, pattern]) => `(${pattern})`).join('|'), 'i');
const CLUE =
  /gr[eéèa]d|[:±+成성]|став|free|without| in\s+an?\s|contain|conte|enth[aä]lt|stoffe|teile|zutat|setzung|compo|adniki|sastoj|inci/i;
const OPENS_MAY_CONTAIN = new RegExp(String.raw`^[\s([]*(?:${MAY_CONTAIN})`, 'i');
/** What may trail a heading: `Ingredients list (INCI) / `, up to its colon. */
const TAIL =
  /^(?:[\s/\\\-=\]).]|\(s\)|(?:list|are|include|purposes?)\b|\([^(),]{0,30}\)(?=\s*:))*(?:\/[^:,\n]{0,80}(?=:))?:?/i;

/** Whether bracketed text is a `may contain` section, whose commas separate names as usual. */
export const opensMayContain = (text: string): boolean => OPENS_MAY_CONTAIN.test(text);

/** Whether a heading announces the rest of a list that has begun: `Inactive ingredients`, `Ingredients (continued)`. */
export const continuesList = (heading: string): boolean =>
  /ina[ct]|other|non|autre|weitere|sonstige|otros|altri|其[他它]|\((?:cont|suite|forts)/i.test(heading);

export interface Heading {
  kind: HeadingKind;
  start: number;
  end: number;
}

/** The first heading in a piece of text. A bracketed remark, such as `(a soothing ingredient)`, holds none. */
export function findHeading(text: string): Heading | null {
  if (!CLUE.test(text)) return null;
  const remarks = bracketPairs(text).filter((pair) => pair[0] > 0 && !opensMayContain(inside(text, pair)));
  const match = HEADING.exec(blank(text, remarks));
  const kind = match && HEADINGS.find((_, index) => match[index + 1] !== undefined)?.[0];
  if (!kind) return null;
  const end = match.index + match[0].length;
  const tail = TAIL.exec(text.slice(end, end + 200))?.[0] ?? '';
  // In `made with natural ingredients only`, the word is part of a sentence.
  const midSentence = /[a-z*%] +$/i.test(text.slice(Math.max(0, match.index - 4), match.index));
  const bare = kind === 'main' && !/\s|^[A-Z][a-z]/.test(match[0]) && !tail.includes(':');
  const rest = text.slice(end + tail.length);
  // In `Secret Ingredient` and `Ingredient X`, it is part of a name.
  const inName =
    /^ingredient$/i.test(match[0]) && !/[:\n]|list/i.test(tail) && (midSentence || /^\S{1,6}$/.test(rest));
  if ((inName || (bare && midSentence)) && !/^\s*(?:aqua|water)\b/i.test(rest)) return null;
  return { kind, start: match.index, end: end + tail.length };
}
