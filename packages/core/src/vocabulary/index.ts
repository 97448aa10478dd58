export type { Role, Substance, VocabularyEntry } from './types';
export { vocabulary } from './vocabulary';
export { familyOf } from './families';
