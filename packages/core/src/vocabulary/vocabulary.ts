import { BASES } from './entries/bases';
import { COLOUR_AND_SUN } from './entries/colour';
import { CONDITIONERS } from './entries/conditioners';
import { EMOLLIENTS } from './entries/emollients';
import { KEEPING } from './entries/keeping';
import { SURFACTANTS } from './entries/surfactants';
import { TEXTURE } from './entries/texture';
import { TRANSLATED_ACTIVES } from './entries/translations';
import type { Group, VocabularyEntry } from './types';

const GROUPS = [
  BASES,
  EMOLLIENTS,
  SURFACTANTS,
  TEXTURE,
  COLOUR_AND_SUN,
  KEEPING,
  CONDITIONERS,
  TRANSLATED_ACTIVES,
];

function entriesOf([role, low, high, names]: Group): VocabularyEntry[] {
  const usual = [low, high] as const;
  return names.split(';').map((entry) => {
    const synonyms = entry.split('=').map((name) => name.trim());
    return { name: synonyms.shift() ?? '', role, usual, synonyms };
  });
}

let entries: readonly VocabularyEntry[] | undefined;

/**
 * The common ingredients, other than the reference's actives. Names, roles and levels are
 * model-compiled from general formulating knowledge, and no chemist has reviewed them.
 */
export function vocabulary(): readonly VocabularyEntry[] {
  return (entries ??= GROUPS.flat().flatMap(entriesOf));
}
