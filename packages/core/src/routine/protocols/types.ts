import type { Category } from '../../grade';
import type { ActiveClass } from '../../reference';
import type { Goal } from '../../skin';
import type { Slot } from '../schema';

export interface ProtocolStep {
  /** Counted from 1. */
  day: number;
  slot: Slot;
  /** A class of actives, `exfoliant` for any acid, or a basic: `cleanser`, `moisturiser` or `sunscreen`. */
  activeClass: ActiveClass;
  instruction: string;
}

/** A kind of product that a protocol calls for. */
export interface ProtocolNeed {
  activeClass: ActiveClass;
  title: string;
  lookFor: string;
  /** The kind of product that it usually is. */
  category: Category;
  /** The protocol is still worth following without it. */
  optional: boolean;
}

export interface ProtocolPhase {
  title: string;
  aim: string;
  days: { day: number; note: string }[];
}

export interface Protocol {
  id: string;
  title: string;
  premium: boolean;
  tagline: string;
  summary: string;
  goals: readonly Goal[];
  /** What may change in this time, and what will not. */
  expect: string;
  /** What has been tested, and what is only custom. */
  evidence: string;
  /** The actives whose studies `evidence` rests on. */
  studied: readonly string[];
  /** Who should not start it, and when to stop. */
  caution: string;
  days: number;
  needs: readonly ProtocolNeed[];
  phases: readonly ProtocolPhase[];
  steps: readonly ProtocolStep[];
}
