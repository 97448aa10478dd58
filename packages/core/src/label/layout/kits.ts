import { continuesList } from '../headings';
import { isWater } from '../lexicon';
import type { Token } from '../names/parts';
import { startsSentence } from '../text/cut';
import { namesProduct } from '../text/prose';
import { untitled, type Block } from './sections';

/** One product's blocks. */
export type List = Block[];

/** The known names, but for a Drug Facts panel's, which the list may repeat. */
function namesOf(tokens: readonly Token[]): Set<string> {
  const names = new Set<string>();
  for (const { part } of tokens) if (part.identity && part.percent === null) names.add(part.identity.name);
  return names;
}

const mainTokens = (list: List): Token[] =>
  list.flatMap(({ section, tokens }) => (section === 'main' ? tokens : []));

const shared = (a: Set<string>, b: Set<string>): number => [...a].filter((name) => b.has(name)).length;

/** Cuts a block wherever another list might start: at water, or at a full stop that a run of commas follows. */
function candidates(block: Block): Block[] {
  if (block.section !== 'main') return [block];
  const { tokens } = block;
  const starts = [0];
  const firstWater = tokens.findIndex(({ part }) => isWater(part.identity));
  for (let index = 3; index < tokens.length - 2; index++) {
    const token = tokens[index];
    // The stop in `Alcohol Denat. Aqua` only ends an abbreviation.
    const abbreviated = index <= firstWater && tokens[index - 1]?.part.key.endsWith('denat');
    if (!token || token.part.inBlend || abbreviated) continue;
    const restarts =
      isWater(token.part.identity) &&
      (token.gap !== 'comma' || (index > firstWater && index - (starts.at(-1) ?? 0) > 4));
    if (restarts || (startsSentence(token.gap) && tokens[index + 1]?.gap === 'comma')) starts.push(index);
  }
  if (starts.length === 1) return [block];
  return starts.map((start, index) => {
    const some = tokens.slice(start, starts[index + 1]);
    return index === 0 ? { ...block, tokens: some } : untitled(some);
  });
}

/** One formula names an ingredient once, so repeats are the surest sign of a second. A heading or a fresh start with water is another. */
function startsAnother(earlier: Set<string>, wasTitled: boolean, { heading, title, tokens }: Block): boolean {
  const later = namesOf(tokens);
  const [first, second] = tokens;
  if (!first || earlier.size < 2 || later.size < 2) return false;
  const repeats = shared(later, earlier);
  const water = isWater(first.part.identity);
  if (heading?.part.kind === 'main')
    return repeats > 0 || (earlier.size > 2 && !continuesList(heading.part.text));
  // A colon amid the commas may be a speck in a photo, so it needs more to back it.
  if (heading?.gap === 'comma')
    return (water && earlier.size > 2) || (repeats > 2 && repeats >= later.size / 5);
  if (heading)
    return (water && earlier.size > 2) || repeats > 1 || (wasTitled && earlier.size > 2 && later.size > 2);
  if (title !== null && first.gap === 'paragraph' && earlier.size > 4 && later.size > 4) return true;
  if (wasTitled && namesProduct(title) && earlier.size > 2 && later.size > 2) return true;
  const setApart = first.gap !== 'comma' && first.gap !== 'space' && second?.gap !== first.gap;
  if (setApart && first.gap === 'paragraph' && earlier.size > 4 && later.size > 4) return true;
  if (setApart && water) return earlier.has('water') || earlier.size > 4;
  if (setApart && repeats > 1 && earlier.has('water') && later.has('water')) return true;
  return setApart ? repeats > 2 && repeats >= later.size / 5 : repeats > 4 && repeats >= later.size * 0.4;
}

/** The same list printed twice or translated, or a few of its names picked out, is not another product. */
function restates(list: List, other: List): boolean {
  const [tokens, otherTokens] = [mainTokens(list), mainTokens(other)];
  const [names, otherNames] = [namesOf(tokens), namesOf(otherTokens)];
  const sameLength = Math.abs(tokens.length - otherTokens.length) <= tokens.length / 10;
  const isExcerpt = !names.has('water') && !list.some(({ heading }) => heading);
  const unknown = tokens.length - names.size;
  const inCommon = shared(names, otherNames);
  if (inCommon === names.size)
    return names.size === otherNames.size || isExcerpt || (sameLength && unknown > 0);
  // In a language that the vocabulary has little of, a few names come out as near relatives.
  return (
    sameLength && unknown > tokens.length / 4 && otherNames.size > names.size && inCommon >= 0.6 * names.size
  );
}

/** Divides a text's blocks among the products that it lists. */
export function listsOf(blocks: readonly Block[]): List[] {
  const all: Block[] = [];
  for (const block of blocks) all.push(...candidates(block));
  if (all.filter(({ section }) => section === 'main').length < 2) return [all];

  let list: List = [];
  const lists = [list];
  let earlier = new Set<string>();
  for (const block of all) {
    if (block.section === 'main') {
      const wasTitled = list.some(
        ({ heading, title }) => heading?.part.kind === 'title' || namesProduct(title),
      );
      if (startsAnother(earlier, wasTitled, block)) {
        // A Drug Facts panel belongs with the list that follows it.
        const panel = /drugFacts|highlights/.test(list.at(-1)?.section ?? '') ? list.splice(-1) : [];
        lists.push((list = panel));
        earlier = new Set();
      }
      for (const name of namesOf(block.tokens)) earlier.add(name);
    }
    list.push(block);
  }
  // Only the first few are compared, as text with more lists than that is a kit either way.
  if (lists.length > 4) return lists;
  return lists.reduceRight(
    (kept, one) =>
      kept.some((other) => other !== one && restates(one, other))
        ? kept.filter((other) => other !== one)
        : kept,
    lists,
  );
}
