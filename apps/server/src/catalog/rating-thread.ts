import type { Reference } from '@skingrade/core';
import { rate, type Label, type Rated } from './rating';

export interface RatingTask {
  labels: Label[];
  /** As JSON, which is quick to hand over and to recognise. */
  reference: string;
}

// Core builds its indexes once for each reference object.
let last: { text: string; reference: Reference } | undefined;

export default function rateLabels({ labels, reference: text }: RatingTask): Rated[] {
  if (last?.text !== text) last = { text, reference: JSON.parse(text) as Reference };
  const { reference } = last;
  return labels.map((label) => rate(label, reference));
}
