import { bundledReference, readLabel, type Ingredient } from '@skingrade/core';

export interface Score {
  names: number;
  right: number;
  /** Actives that were read and are not on the label. */
  invented: string[];
  missed: string[];
}

const ingredientsOf = (text: string): Ingredient[] => {
  const read = readLabel(text, bundledReference);
  return read.ok ? read.label.ingredients : [];
};

/** A name that the vocabulary lacks is right only when every letter is. */
const keyOf = ({ name, text }: Pick<Ingredient, 'name' | 'text'>) =>
  (name ?? text).toLowerCase().replace(/[^\p{L}\d]/gu, '');

/** Counts the printed names that come out right after repair, and in their order. */
export function scoreReading(printed: readonly string[], text: string): Score {
  const expected = printed.map(
    (name) => ingredientsOf(`Squalane, ${name}`)[1] ?? { name: null, text: name, activeId: null },
  );
  const found = ingredientsOf(text);
  // The longest common subsequence, as the indices of the printed names in it.
  let previous: number[][] = [];
  expected.forEach((ingredient, index) => {
    const current: number[][] = [];
    found.forEach((other, at) => {
      const [above = [], before = []] = [previous[at], current[at - 1]];
      if (keyOf(ingredient) === keyOf(other)) current.push([...(previous[at - 1] ?? []), index]);
      else current.push(above.length > before.length ? above : before);
    });
    previous = current;
  });
  const right = previous.at(-1) ?? [];
  const actives = new Set(ingredientsOf(printed.join(', ')).map(({ activeId }) => activeId));
  return {
    names: printed.length,
    right: right.length,
    invented: found.flatMap(({ activeId }) => (activeId === null || actives.has(activeId) ? [] : [activeId])),
    missed: printed.filter((_, index) => !right.includes(index)),
  };
}
