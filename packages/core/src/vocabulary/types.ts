/** The job that an ingredient mostly does in a skincare formula. */
export type Role =
  | 'water'
  | 'plant water'
  | 'solvent'
  | 'humectant'
  | 'emollient'
  | 'oil'
  | 'silicone'
  | 'wax'
  | 'emulsifier'
  | 'surfactant'
  | 'thickener'
  | 'film former'
  | 'powder'
  | 'colourant'
  | 'UV filter'
  | 'preservative'
  | 'chelator'
  | 'pH adjuster'
  | 'salt'
  | 'antioxidant'
  | 'fragrance'
  | 'extract'
  | 'ferment'
  | 'peptide'
  | 'amino acid'
  | 'protein'
  | 'lipid'
  | 'vitamin'
  | 'skin conditioner'
  | 'hair conditioner'
  | 'propellant';

/** What the product knows of an ingredient, by its own entry or by its family. */
export interface Substance {
  /** The canonical name, in lower case. */
  name: string;
  role: Role;
  /** The usual level in a leave-on face product, in percent. */
  usual: readonly [low: number, high: number];
}

export interface VocabularyEntry extends Substance {
  /** Translations, common names and older names, in lower case. */
  synonyms: readonly string[];
}

/** Ingredients of one role and level. `;` parts them, and `=` leads each synonym. */
export type Group = readonly [role: Role, low: number, high: number, names: string];
