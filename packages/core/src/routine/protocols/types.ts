import type { ActiveClass } from '../../reference';
import type { Slot } from '../schema';

export interface ProtocolStep {
  /** Counted from 1. */
  day: number;
  slot: Slot;
  /** A class of actives, or one of the basics: `cleanser`, `moisturiser` or `sunscreen`. */
  activeClass: ActiveClass;
  instruction: string;
}

export interface Protocol {
  id: string;
  title: string;
  premium: boolean;
  summary: string;
  days: number;
  /** The classes that it is still worth following without. */
  optional: readonly ActiveClass[];
  steps: readonly ProtocolStep[];
}
