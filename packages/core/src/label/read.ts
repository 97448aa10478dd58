import type { Reference } from '../reference/schema';
import { hasLetters } from './keys';
import { listsOf, type List } from './layout/kits';
import { labelOf } from './layout/label';
import { sectionsOf } from './layout/sections';
import { tokenise } from './layout/tokens';
import { lexiconOf } from './lexicon';
import type { Ingredient, ReadOptions, ReadRefusal, ReadResult } from './types';

export const LIST_LIMITS = { characters: 20_000, ingredients: 500 } as const;

const refuse = (code: Exclude<ReadRefusal['code'], 'severalLists'>, message: string): ReadResult => ({
  ok: false,
  error: { code, message },
});

const tooMany = (): ReadResult =>
  refuse(
    'tooManyIngredients',
    `That is more than ${LIST_LIMITS.ingredients} ingredients. Paste one product's list.`,
  );

const WEB_ADDRESS = /^\s*(?:https?:\/\/|www\.|[\w.-]{1,200}\.(?:com|org|net|[a-z]{2})\/)\S+\s*$/i;
const OTHER_SCRIPT = /[\u0370-\u1dff\u3040-\ud7af]/;

const NOTHING_RECOGNISED = {
  address:
    'That is a web address, and no ingredient was recognised in it. Open the page, and paste the ingredient list itself.',
  script:
    'No ingredient list was recognised, as SkinGrade reads only the Latin alphabet. Look on the pack for the list in INCI names, which often starts with "Aqua" or "Water".',
  prose:
    'No ingredient list was recognised in this text. Look on the pack for the list that often starts with "Aqua" or "Water".',
};

const isRecognised = ({ name, text }: Ingredient): boolean => name !== null && hasLetters(text);

/** Why these names make no list, if they do not. One in another script keeps a few Latin ones, such as `BHT`. */
function whyNoList(text: string, ingredients: readonly Ingredient[]): string | null {
  if (!ingredients.some(isRecognised)) {
    const inOtherScript = text.split(OTHER_SCRIPT).length > text.split(/[a-z]/i).length;
    return NOTHING_RECOGNISED[inOtherScript ? 'script' : 'prose'];
  }
  if (!OTHER_SCRIPT.test(text)) return null;
  if (ingredients.some(({ activeId, name }) => activeId !== null || name === 'water')) return null;
  const unread = ingredients.filter((each) => each.name === null && OTHER_SCRIPT.test(each.text));
  return unread.length > ingredients.filter(isRecognised).length ? NOTHING_RECOGNISED.script : null;
}

function severalLists(text: string, lists: List[]): ReadResult {
  const choices = lists.map((list, index) => {
    const [first] = list;
    const start = (first?.section === 'main' ? null : first?.heading) ?? first?.tokens[0];
    const end = list.at(-1)?.tokens.at(-1);
    return {
      title: first?.title?.replace(/\s+/g, ' ').slice(0, 60) ?? `List ${index + 1}`,
      text: start && end ? text.slice(start.offset + start.part.start, end.offset + end.part.end) : '',
    };
  });
  const message = `This text holds the lists of ${lists.length} products. Grade one at a time.`;
  return { ok: false, error: { code: 'severalLists', message, lists: choices } };
}

/** Reads an ingredient list as it was pasted, typed or photographed. */
export function readLabel(
  text: string,
  reference: Reference,
  { keepAsTyped = [] }: ReadOptions = {},
): ReadResult {
  if (text.length > LIST_LIMITS.characters) {
    return refuse(
      'tooLong',
      "That is more than 20,000 characters. Paste only one product's ingredient list.",
    );
  }
  if (!/\S/.test(text)) return refuse('empty', 'The ingredient list is empty. Paste or type it first.');
  if (WEB_ADDRESS.test(text)) return refuse('nothingRecognised', NOTHING_RECOGNISED.address);

  const tokens = tokenise(text, { lexicon: lexiconOf(reference), keepAsTyped }, LIST_LIMITS.ingredients);
  if (!tokens) return tooMany();
  const blocks = sectionsOf(tokens);
  if (blocks.reduce((sum, block) => sum + block.tokens.length, 0) > LIST_LIMITS.ingredients) return tooMany();
  const lists = listsOf(blocks);
  if (lists.length > 1) return severalLists(text, lists);

  const label = labelOf(lists[0] ?? []);
  const why = whyNoList(text, label.ingredients);
  return why === null ? { ok: true, label } : refuse('nothingRecognised', why);
}
