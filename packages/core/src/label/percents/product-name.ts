import { oncePer } from '../../once-per';
import type { ActiveClass, Reference } from '../../reference/schema';
import { setOf } from '../../vocabulary/words';
import { keyOf } from '../keys';
import { lexiconOf } from '../lexicon';
import { findAmounts, withoutAmounts } from '../text/amounts';

/** What some words of a product's name stand for: any of a few actives, or a whole class. */
export type Subject = { activeIds: readonly string[] } | { class: ActiveClass };

interface Mention {
  subject: Subject;
  percent: number | null;
}

const CLASS_WORDS: Record<ActiveClass, string> = {
  vitaminC: 'vitamin c, vitamine c, vitamina c, vit c, vita c, vc',
  retinoid: 'retinoid, retinoids, vitamin a, vitamine a, vitamina a, vit a, pro-retinol',
  aha: 'aha, ahas, alpha hydroxy, alpha hydroxy acid, alpha hydroxy acids',
  bha: 'bha, bhas, beta hydroxy, beta hydroxy acid',
  pha: 'pha, phas, polyhydroxy acid, polyhydroxy acids',
  peptide: 'peptide, peptides, polypeptide',
};

/** What makers call an active on the front of the pack, and never in the list. */
const SHORT_NAMES: Record<string, string> = {
  'hydroxypinacolone-retinoate': 'granactive retinoid, granactive, hpr',
  'l-ascorbic-acid': 'ascorbic, l-ascorbic',
  'tetrahexyldecyl-ascorbate': 'thd, thd vitamin c',
  niacinamide: 'b3, vitamin b3',
  'glycolic-acid': 'glycolic',
  'lactic-acid': 'lactic',
  'mandelic-acid': 'mandelic',
  'salicylic-acid': 'salicylic',
  'capryloyl-salicylic-acid': 'lha',
  'azelaic-acid': 'azelaic',
  'benzoyl-peroxide': 'bpo',
  'tranexamic-acid': 'tranexamic, txa',
  'alpha-arbutin': 'arbutin',
  arbutin: 'arbutin',
  'kojic-acid': 'kojic',
  'palmitoyl-pentapeptide-4': 'matrixyl',
  'palmitoyl-tripeptide-1-tetrapeptide-7': 'matrixyl, matrixyl 3000',
  'copper-tripeptide-1': 'copper peptide, copper peptides',
  ceramides: 'ceramide, ceramides',
  'hyaluronic-acid': 'hyaluronic, hyaluron, ha',
  panthenol: 'b5, vitamin b5',
};

/** Spaces never decide a match, but `Vita` and `Vitamina` are not `Vit A` and `Vitamin A`. */
const NOT_VITAMIN_A = /^vit(?:amin)?a$/;

const LONGEST_SUBJECT_IN_WORDS = 4;

const subjectsOf = oncePer((reference: Reference) => {
  const subjects = new Map<string, Subject>();
  for (const { key, identity } of lexiconOf(reference).spellings.values()) {
    if (identity.activeId) subjects.set(key, { activeIds: [identity.activeId] });
  }
  for (const { id, class: activeClass } of reference.actives) {
    for (const key of SHORT_NAMES[id]?.split(',').map(keyOf) ?? []) {
      const other = subjects.get(key);
      const others = other && 'activeIds' in other ? other.activeIds.filter((otherId) => otherId !== id) : [];
      subjects.set(key, { activeIds: [...others, id] });
    }
    const words = Object.hasOwn(CLASS_WORDS, activeClass) ? CLASS_WORDS[activeClass] : undefined;
    for (const key of words?.split(',').map(keyOf) ?? []) subjects.set(key, { class: activeClass });
  }
  const openings = new Set(Array.from(subjects.keys(), (key) => key.slice(0, 2)));
  return { subjects, openings };
});

/** Words that may stand between a percentage and its active: `10% Waterless Vitamin C`, `Vitamin C Serum 15%`. */
const FILLERS =
  setOf(`pure clean active waterless encapsulated liposomal stabilised stabilized micronized natural
  vegan multi acid acids high strength usp topical serum solution suspension emulsion spheres booster complex cream
  creme gel lotion toner liquid peel drops treatment ampoule essence concentrate oil cleanser wash mask moisturizer
  moisturiser ointment face facial eye body skin night day daily overnight exfoliating brightening toning hydrating
  firming smoothing refining renewing renewal resurfacing repair intensive advanced anti aging ageing wrinkle pore
  acne blemish de di of at al au`);
/** A percentage before one of these is about price, size or origin. */
const NO_DOSE = /^(?:off|more|extra|less|free|discount|organic)$/;
/** Ingredients that names give figures for, and that the vocabulary has only within longer names. */
const HEADLINERS =
  /^(?:zinc|snail|mucin|cica|centella|collagen|heartleaf|propolis|rice|ginseng|mugwort|aloe|ferulic|acid)$/;
/** A figure above this that follows any other word is that word's: `Birch 70% Niacinamide Toner`. */
const HIGHEST_LEADING = 40;
const DENIED_BEFORE =
  /\b(?:no|non|not|without|zero|sans|ohne|sin|senza|bio|phyto|botanical|plant|post|than|alternative to)$/;
const DENIED_AFTER = /^(?:free|frei|alternative|alt|like|substitute|replacement)$/;

type Item = { mention: Mention } | { percent: number } | { word: string };

const wordOf = (item: Item | undefined): string => (item && 'word' in item ? item.word : '');

function itemsIn(name: string, reference: Reference): Item[] {
  const { subjects, openings } = subjectsOf(reference);
  const amounts = findAmounts(name);
  const text = withoutAmounts(name, amounts, '\0');
  const words = (text.match(/\0+|[+&|,;]|[^\s\0+&|,;()[\]/:–—®™*-]+/g) ?? []).map(
    (word) => keyOf(word) || word,
  );
  const items: Item[] = [];
  for (let at = 0; at < words.length; at++) {
    const word = words[at] ?? '';
    let found: { subject: Subject; last: number } | null = null;
    const end =
      word.length < 2 || openings.has(word.slice(0, 2))
        ? Math.min(words.length, at + LONGEST_SUBJECT_IN_WORDS)
        : at;
    for (let last = at, key = ''; last < end; last++) {
      const subject = subjects.get((key += words[last] ?? ''));
      if (subject && !(last === at && NOT_VITAMIN_A.test(word))) found = { subject, last };
    }
    const percent = word.startsWith('\0') ? amounts.shift()?.percent : null;
    if (typeof percent === 'number') {
      // In `Niacinamide Serum, 10%`, the mark parts the figure from nothing.
      if (/^[,|]$/.test(wordOf(items.at(-1))) && !/^[a-z]/.test(words[at + 1] ?? '')) items.pop();
      items.push({ percent });
    } else if (!found) items.push({ word });
    else {
      const before = items.at(-1);
      const denied =
        DENIED_BEFORE.test(words.slice(Math.max(0, at - 2), at).join(' ')) ||
        DENIED_AFTER.test(words[found.last + 1] ?? '') ||
        (before && 'percent' in before && before.percent === 0);
      items.push(denied ? { word } : { mention: { subject: found.subject, percent: null } });
      at = found.last;
    }
  }
  return items;
}

/** The index of the nearest item on one side that is no filler. */
function pastFillers(items: Item[], at: number, step: 1 | -1): number {
  let index = at + step;
  while (FILLERS.has(wordOf(items[index]))) index += step;
  return index;
}

/** The item's mention, if it is one that has no figure yet. */
const unclaimed = (item: Item | undefined): Mention | null =>
  item && 'mention' in item && item.mention.percent === null ? item.mention : null;

const classOf = ({ subject }: Mention, { actives }: Reference): string | undefined =>
  'class' in subject ? subject.class : actives.find(({ id }) => id === subject.activeIds[0])?.class;

/** The mention that a percentage belongs to. Where that is in doubt, none has it. */
function ownerOf(items: Item[], at: number, percent: number, reference: Reference): Mention | null {
  const before = wordOf(items[at - 1]);
  if (before === 'save' || NO_DOSE.test(wordOf(items[at + 1]))) return null;
  const isIngredient = (word: string): boolean =>
    HEADLINERS.test(word) || lexiconOf(reference).spellings.has(word);
  const [back, next] = [pastFillers(items, at, -1), items[pastFillers(items, at, 1)]];

  // `AHA/BHA 10%` and `Vitamin C Lactic 15%` may give a total, or either one's share.
  const [earlier, other] = [unclaimed(items[back]), unclaimed(items[back - 1])];
  const behind =
    earlier && other && classOf(other, reference) !== classOf(earlier, reference) ? null : earlier;
  if (earlier && back === at - 1) return behind;

  // In `1% Zinc 10% Niacinamide`, the zinc has its figure already.
  const hasItsOwn = at === 2 && 'percent' in (items[0] ?? {});
  const isTaken = /\w/.test(before) && !hasItsOwn && (percent > HIGHEST_LEADING || isIngredient(before));
  return (isTaken ? null : unclaimed(next)) ?? (isIngredient(wordOf(next)) ? null : behind);
}

/** The actives and classes that a product's name speaks of, each with the percentage printed beside it. */
export function mentionsIn(name: string, reference: Reference): Mention[] {
  const items = itemsIn(name.normalize('NFKC'), reference);
  items.forEach((item, at) => {
    if (!('percent' in item) || item.percent === 0) return;
    const owner = ownerOf(items, at, item.percent, reference);
    if (owner) owner.percent = item.percent;
  });
  return items.flatMap((item) => ('mention' in item ? item.mention : []));
}

/** The actives that a product's name advertises, and every class that it claims by an active or a class word. */
export function claimsInName(
  name: string,
  reference: Reference,
): { activeIds: string[]; classes: ActiveClass[] } {
  const activeIds = new Set<string>();
  const classes = new Set<ActiveClass>();
  for (const { subject } of mentionsIn(name, reference)) {
    if ('class' in subject) classes.add(subject.class);
    else for (const id of subject.activeIds) activeIds.add(id);
  }
  if (activeIds.size > 0)
    for (const active of reference.actives) if (activeIds.has(active.id)) classes.add(active.class);
  return { activeIds: [...activeIds], classes: [...classes] };
}
