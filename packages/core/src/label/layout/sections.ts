import { isDecisive, isWater } from '../lexicon';
import { isSame, type Token } from '../names/parts';
import { introducesMention } from '../text/prose';
import type { Ingredient } from '../types';
import { countKnown, isAside, listedIn, opensWithWater, sentencesOf } from './sentences';

/** Names in a row under one heading, with no prose between them. */
export interface Block {
  /** `highlights` are names that are picked out or spoken of, away from the list. */
  section: Ingredient['section'] | 'highlights';
  heading: Token | null;
  /** The words just before it, which in a kit name the product. */
  title: string | null;
  tokens: Token[];
  /** It carries on a list that a bracket interrupted. */
  resumes?: true;
}

export const untitled = (tokens: Token[]): Block => ({ section: 'main', heading: null, title: null, tokens });

const SECTIONS: Partial<Record<Token['part']['kind'], Block['section']>> = {
  active: 'drugFacts',
  highlights: 'highlights',
  mayContain: 'mayContain',
  trace: 'trace',
};

const LONGEST_TITLE = 60;
/** Fewer known names than this, set apart by prose, are a mention and not a list. */
const SHORTEST_LIST = 3;
/** More than this are a list, whatever describes or introduces them. */
const LONGEST_MENTION = 15;

const waterIn = (tokens: readonly Token[]): number => tokens.findIndex(({ part }) => isWater(part.identity));

/** Whether names are only spoken of: `Retinol, Urea and Caffeine: smooth the skin`, `Pairs well with: Retinol`. */
function areMentioned(names: Token[], sentence: Token[], heading: Token | null, afterList: boolean): boolean {
  if (countKnown(names) > LONGEST_MENTION || waterIn(names) >= 0) return false;
  if (afterList && heading?.part.kind === 'title') return introducesMention(heading.part.text);
  return !afterList && !heading && countKnown(names) > 1 && sentence.some(({ part }) => part.describes);
}

function blocksOf(tokens: readonly Token[]): Block[] {
  const blocks: Block[] = [];
  let open: Block | null = null;
  let heading: Token | null = null;
  let title: string | null = null;
  // Unknown names in sentences of their own, which count only if the list goes on after them.
  let held: Token[] = [];
  let sentences = 0;
  let afterList = false;
  const stopsSeparate = (): boolean => open !== null && sentences > Math.max(2, open.tokens.length / 2);
  for (const sentence of sentencesOf(tokens)) {
    if (sentence.heading) {
      const { kind, text } = sentence.heading.part;
      if (sentence.title.length > 0) blocks.push({ ...untitled(sentence.title), section: 'highlights' });
      const words = [...sentence.title.map(({ part }) => part.text), text].join(' ');
      title = kind === 'title' ? words : (held.at(-1)?.part.text ?? title);
      if (kind !== 'title' || !heading) heading = sentence.heading;
      [open, held] = [null, []];
    }
    const [first] = sentence.tokens;
    if (!first) continue;
    const names = listedIn(sentence);
    if (countKnown(names) === 0) {
      const isShort = sentence.tokens.length === 1 && first.part.text.length <= LONGEST_TITLE;
      const mayBeName = names.length > 0 || (isShort && (first.gap === 'line' || stopsSeparate()));
      if (mayBeName) held.push(...sentence.tokens);
      else [open, held, heading, title] = [null, [], null, isShort ? first.part.text : null];
      continue;
    }
    const mentioned: boolean = !open && areMentioned(names, sentence.tokens, heading, afterList);
    const returnsToMain = open?.section !== 'main' && waterIn(names) >= 0;
    if (!open || returnsToMain || names[0] !== first) {
      const lead = sentence.tokens[sentence.tokens.indexOf(names[0] ?? first) - 1] ?? held.at(-1);
      const section: Block['section'] = mentioned
        ? 'highlights'
        : ((heading && SECTIONS[heading.part.kind]) ?? 'main');
      open = { section, heading, title: title ?? lead?.part.text ?? null, tokens: [] };
      blocks.push(open);
      if (!heading) held = [];
      [heading, title, sentences] = [null, null, 0];
    }
    open.tokens.push(...held, ...names);
    held = [];
    sentences++;
    afterList ||= open.section === 'main' && open.tokens.length >= SHORTEST_LIST;
    const last = sentence.tokens.at(-1);
    const endsInProse = names.at(-1) !== last && last?.gap !== 'space';
    const isLineEach = open.tokens.length > 1 && names.at(-1)?.gap === 'line';
    if (mentioned || (endsInProse && !isLineEach)) open = null;
  }
  // Where full stops are the separator, an unknown name after the last of them is still a name.
  if (open && stopsSeparate()) open.tokens.push(...held.filter((token) => !isAside(token)));
  return blocks;
}

/** An `Active ingredients` heading covers only the names ahead of the water. */
function splitActives(block: Block): Block[] {
  const { tokens } = block;
  const water = waterIn(tokens);
  return water < 0 ? [block] : [{ ...block, tokens: tokens.slice(0, water) }, untitled(tokens.slice(water))];
}

const closesBracket = ({ part }: Token): boolean =>
  part.text.split(/[)\]]/).length > part.text.split(/[([]/).length;

/** A `may contain` that opens with a bracket ends with it, and the list may go on. */
function splitMayContain(block: Block): Block[] {
  const { tokens } = block;
  const end = tokens.findIndex(closesBracket) + 1;
  const rest = tokens.slice(end);
  const goesOn =
    end > 0 &&
    !rest.some(closesBracket) &&
    rest.some(({ part }) => part.identity && isDecisive(part.identity));
  return goesOn
    ? [
        { ...block, tokens: tokens.slice(0, end) },
        { ...untitled(rest), resumes: true },
      ]
    : [block];
}

const MOST_NAMES_IN_TITLE = 5;

/** Names on a line above the list that it has again, such as `Salicylic Acid`, are the product's name. */
function splitTitle(block: Block): Block[] {
  const { tokens } = block;
  const start = tokens.findIndex(({ gap }, index) => index > 0 && gap !== 'comma' && gap !== 'space');
  if (start < 1 || start > MOST_NAMES_IN_TITLE || tokens[start + 1]?.gap !== 'comma') return [block];
  const [title, list] = [tokens.slice(0, start), tokens.slice(start)];
  if (waterIn(title) >= 0) return [block];
  const recurs = ({ part }: Token): boolean =>
    !part.identity || list.some((token) => isSame(token.part, part));
  if (!title.every(recurs) || countKnown(title) === 0) return [block];
  return [
    { ...untitled(title), section: 'highlights' },
    { ...block, title: block.title ?? title[0]?.part.text ?? null, tokens: list },
  ];
}

/** What starts on a new line after a comma-separated list, and holds no known name, is an address or the like. */
function withoutTrailer(block: Block): Block {
  const { tokens } = block;
  let end = tokens.length;
  while (end > 0 && !tokens[end - 1]?.part.identity) end--;
  const isTrailer = end > 1 && tokens[end]?.gap === 'line' && tokens[end - 1]?.gap === 'comma';
  return isTrailer ? { ...block, tokens: tokens.slice(0, end) } : block;
}

function split(block: Block): Block[] {
  if (block.section === 'drugFacts') return splitActives(block);
  if (block.section === 'mayContain') return splitMayContain(block);
  return block.section === 'main' ? splitTitle(withoutTrailer(block)) : [block];
}

function isPlainList(tokens: readonly Token[]): boolean {
  return tokens.every(({ part, gap }, index) => part.kind === 'name' && (gap === 'comma' || index === 0));
}

function isList({ section, heading, tokens, resumes }: Block): boolean {
  if (section !== 'main') return false;
  if (resumes || heading?.part.kind === 'main') return true;
  return countKnown(tokens) >= (opensWithWater(tokens) ? 2 : SHORTEST_LIST);
}

const hasAmount = ({ part }: Token): boolean => part.identity !== null && part.percent !== null;

/** A panel also holds purposes and footnotes. */
const isDrug = (token: Token): boolean =>
  token.part.identity !== null || (token.part.percent !== null && !isAside(token));

/** With no proper list in the text, whatever names it has are all that there is to read. */
function asList(blocks: Block[]): Block[] {
  const hasMain = blocks.some(({ section }) => section === 'main');
  return blocks.map((block) => {
    const { section, tokens } = block;
    if (section === 'highlights' && hasMain) return { ...block, tokens: tokens.filter(hasAmount) };
    const standsIn =
      section === 'highlights' || (section === 'drugFacts' && !hasMain && !tokens.some(hasAmount));
    return standsIn ? { ...block, section: 'main' } : block;
  });
}

/** Sorts the text's names into the label's sections, and leaves out prose. Of a mention, only the amounts are kept. */
export function sectionsOf(tokens: Token[]): Block[] {
  if (isPlainList(tokens)) return [untitled(tokens)];
  const blocks = blocksOf(tokens).flatMap(split);
  const lists = blocks.filter(isList).length;
  if (lists === 0) return asList(blocks);
  return blocks.flatMap((block): Block[] => {
    if (block.section === 'drugFacts') return [{ ...block, tokens: block.tokens.filter(isDrug) }];
    if (block.section === 'mayContain' || block.section === 'trace') return [block];
    if (isList(block) && (lists === 1 || !block.tokens.every(hasAmount))) return [block];
    const dosed = block.tokens.filter(hasAmount);
    return dosed.length > 0 ? [{ ...block, section: 'highlights', tokens: dosed }] : [];
  });
}
