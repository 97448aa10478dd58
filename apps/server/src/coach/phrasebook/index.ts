import { BUYING } from './buying';
import { CONCERNS } from './concerns';
import { LIVING } from './living';
import { OTHERS } from './others';
import { OWN } from './own';
import { USING } from './using';

/** Model-written ways to say each thing, with `|` between them. A key is the topic of the reply that they call for. */
export const PHRASEBOOK: Record<string, string> = {
  ...OWN,
  ...CONCERNS,
  ...USING,
  ...LIVING,
  ...BUYING,
  ...OTHERS,
};
