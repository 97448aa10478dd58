import { BASES } from './entries/bases';
import type { Group, VocabularyEntry } from './types';

const GROUPS: readonly Group[] = [...BASES];

function entriesOf([role, low, high, names]: Group): VocabularyEntry[] {
  const usual = [low, high] as const;
  return names.split(';').map((entry) => {
    const [name = '', ...synonyms] = entry.split('=').map((part) => part.trim());
    return { name, role, usual, synonyms };
  });
}

let entries: readonly VocabularyEntry[] | undefined;

/**
 * The common ingredients, other than the reference's actives. Names, roles and levels are
 * model-compiled from general formulating knowledge, and no chemist has reviewed them.
 */
export function vocabulary(): readonly VocabularyEntry[] {
  return (entries ??= GROUPS.flatMap(entriesOf));
}
