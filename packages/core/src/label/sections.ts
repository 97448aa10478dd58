import { isDecisive, isWater } from './lexicon';
import { isSame, type Token } from './parts';
import { countKnown, isAside, listedIn, sentencesOf } from './sentences';
import type { Ingredient } from './types';

/** Names in a row under one heading, with no prose between them. */
export interface Block {
  section: Ingredient['section'] | 'highlights';
  heading: Token | null;
  /** The words just before it, which in a kit name the product. */
  title: string | null;
  tokens: Token[];
  /** It carries on a list that a bracket interrupted. */
  resumes?: true;
}

const SECTIONS: Partial<Record<Token['part']['kind'], Block['section']>> = {
  active: 'drugFacts',
  highlights: 'highlights',
  mayContain: 'mayContain',
  trace: 'trace',
};

const LONGEST_TITLE = 60;
/** Fewer known names than this, set apart by prose, are a mention and not a list. */
const SHORTEST_LIST = 3;

function blocksOf(tokens: readonly Token[]): Block[] {
  const blocks: Block[] = [];
  let open: Block | null = null;
  let heading: Token | null = null;
  let title: string | null = null;
  // Unknown names in sentences of their own, which count only if the list goes on after them.
  let held: Token[] = [];
  let stops = 0;
  for (const sentence of sentencesOf(tokens)) {
    if (sentence.heading) {
      const { kind, text } = sentence.heading.part;
      title = kind === 'title' ? text : (held.at(-1)?.part.text ?? title);
      if (kind !== 'title' || !heading) heading = sentence.heading;
      [open, held] = [null, []];
    }
    const [first] = sentence.tokens;
    if (!first) continue;
    const names = listedIn(sentence);
    if (countKnown(names) === 0) {
      const isShort = sentence.tokens.length === 1 && first.part.text.length <= LONGEST_TITLE;
      const mayBeName = names.length > 0 || (isShort && first.gap === 'line');
      if (mayBeName) held.push(...sentence.tokens);
      else [open, held, heading, title] = [null, [], null, isShort ? first.part.text : null];
      continue;
    }
    const returnsToMain = open?.section !== 'main' && names.some(({ part }) => isWater(part.identity));
    if (!open || returnsToMain || names[0] !== first) {
      const lead = sentence.tokens[sentence.tokens.indexOf(names[0] ?? first) - 1] ?? held.at(-1);
      const section = (heading && SECTIONS[heading.part.kind]) ?? 'main';
      open = { section, heading, title: title ?? lead?.part.text ?? null, tokens: [] };
      blocks.push(open);
      if (!heading) held = [];
      [heading, title, stops] = [null, null, 0];
    }
    open.tokens = open.tokens.length + held.length === 0 ? names : open.tokens.concat(held, names);
    held = [];
    stops++;
    if (names.at(-1) !== sentence.tokens.at(-1) && sentence.tokens.at(-1)?.gap !== 'space') open = null;
  }
  // Where full stops are the separator, an unknown name after the last of them is still a name.
  if (open && stops > 2 && stops > open.tokens.length / 2)
    open.tokens.push(...held.filter((token) => !isAside(token)));
  return blocks;
}

export const untitled = (tokens: Token[]): Block => ({ section: 'main', heading: null, title: null, tokens });

const hasAmount = ({ part }: Token): boolean => part.identity !== null && part.percent !== null;

/** An `Active ingredients` heading covers the names with amounts, or those ahead of the water. */
function splitActives(block: Block): Block[] {
  if (block.section !== 'drugFacts') return [block];
  const { tokens } = block;
  const water = tokens.findIndex(({ part }) => isWater(part.identity));
  if (water < 0) return [block];
  return [{ ...block, tokens: tokens.slice(0, water) }, untitled(tokens.slice(water))];
}

/** A `may contain` that opens with a bracket ends with it, and the list may go on. */
function splitMayContain(block: Block): Block[] {
  if (block.section !== 'mayContain') return [block];
  const { tokens } = block;
  const closes = ({ part }: Token): boolean =>
    part.text.split(/[)\]]/).length > part.text.split(/[([]/).length;
  const end = tokens.findIndex(closes) + 1;
  const rest = tokens.slice(end);
  const goesOn =
    end > 0 && !rest.some(closes) && rest.some(({ part }) => part.identity && isDecisive(part.identity));
  return goesOn
    ? [
        { ...block, tokens: tokens.slice(0, end) },
        { ...untitled(rest), resumes: true },
      ]
    : [block];
}

const MOST_NAMES_IN_TITLE = 5;

/** A product's name on the line above the water, such as `Niacinamide 10% + Zinc 1%`, holds no first ingredient. */
function splitTitle(block: Block): Block[] {
  const { section, tokens } = block;
  const water = tokens.findIndex(({ part }) => isWater(part.identity));
  if (section !== 'main' || water < 1 || water > MOST_NAMES_IN_TITLE) return [block];
  const [title, list] = [tokens.slice(0, water), tokens.slice(water)];
  const setApart = list[0]?.gap !== list[1]?.gap || title.at(-1)?.part.percent !== null;
  const named = title.filter(({ part }) => part.identity);
  const recurs = ({ part }: Token): boolean => list.some((token) => isSame(token.part, part));
  return setApart && named.length > 0 && named.every(recurs)
    ? [
        { ...block, section: 'highlights', heading: null, tokens: named },
        { ...block, tokens: list },
      ]
    : [block];
}

const isPlainList = (tokens: readonly Token[]): boolean =>
  tokens.every(({ part, gap }, index) => part.kind === 'name' && (gap === 'comma' || index === 0));

function isList({ section, heading, tokens, resumes }: Block): boolean {
  if (section !== 'main') return false;
  const opensWithWater = isWater(tokens[0]?.part.identity ?? null) && tokens[1]?.gap === 'comma';
  return (
    resumes ?? (heading?.part.kind === 'main' || countKnown(tokens) >= SHORTEST_LIST - Number(opensWithWater))
  );
}

/** Sorts the text's names into the label's sections, and leaves out prose and the ingredients that it mentions. */
export function sectionsOf(tokens: Token[]): Block[] {
  if (isPlainList(tokens)) return [untitled(tokens)];
  const blocks = blocksOf(tokens).flatMap(splitActives).flatMap(splitMayContain).flatMap(splitTitle);

  if (!blocks.some(isList)) {
    const hasMain = blocks.some(({ section }) => section === 'main');
    return blocks.map((block) => {
      const standsIn = block.section === 'drugFacts' && !hasMain && !block.tokens.some(hasAmount);
      return standsIn || block.section === 'highlights' ? { ...block, section: 'main' } : block;
    });
  }
  const lists = blocks.filter(isList).length;
  return blocks.flatMap((block): Block[] => {
    if (block.section === 'drugFacts') {
      const isDrug = (token: Token): boolean =>
        token.part.identity !== null ||
        token.part.percent !== null ||
        (token.gap === 'comma' && !isAside(token));
      return [{ ...block, tokens: block.tokens.filter(isDrug) }];
    }
    if (block.section === 'mayContain' || block.section === 'trace') return [block];
    if (isList(block) && (lists === 1 || !block.tokens.every(hasAmount))) return [block];
    const dosed = block.tokens.filter(hasAmount);
    return dosed.length > 0 ? [{ ...block, section: 'drugFacts', tokens: dosed }] : [];
  });
}
