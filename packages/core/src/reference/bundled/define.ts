import type { Active, Study } from '../schema';

/** A paper or a legal text. What is left out was not confirmed. */
export type Publication = Pick<Study, 'title'> & Partial<Omit<Study, 'finding'>>;

export const cite = (publication: Publication, finding: string): Study => ({
  authors: null,
  year: null,
  journal: null,
  url: null,
  ...publication,
  finding,
});

export const active = ({
  id,
  name,
  ...facts
}: Pick<Active, 'id' | 'name' | 'class' | 'inciAliases'> & Partial<Active>): Active => ({
  id,
  name,
  graded: true,
  effectiveMin: null,
  effectiveMax: null,
  irritationMax: null,
  typicalUse: null,
  evidenceTier: null,
  phRange: null,
  estimatedFields: [],
  stability: [],
  stabilityNotes: 'It keeps well in most formulas.',
  nonActiveRole: null,
  pregnancyCaution: false,
  tradeSolution: null,
  studies: [],
  ...facts,
});
