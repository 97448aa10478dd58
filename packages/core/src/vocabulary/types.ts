/** What the product knows of an ingredient, by its own entry or by its family. */
export interface Substance {
  /** The canonical name, in lower case. */
  name: string;
  role: string;
  /** The usual level in a leave-on face product, in percent. */
  usual: readonly [low: number, high: number];
}

export interface VocabularyEntry extends Substance {
  /** Translations, common names and older names, in lower case. */
  synonyms: readonly string[];
}
