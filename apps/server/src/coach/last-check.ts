import { anyOf, plainText, whole } from '@skingrade/core';
import { CONDITION, MEDICINE, PRESCRIPTION_ONLY } from './medical';
import type { Draft } from './model';

const FREQUENCY =
  anyOf(`(?:once|twice|times|nights?|days?)_(?:a|per|each|every)_(?:day|night|week) nightly daily
  every_(?:other_)?(?:day|night|morning|evening) pea_sized? tablets? pills? capsules?`);
const inOneSentence = (a: string, b: string) => whole(`${a}\\b[^.]*\\b${b}|${b}\\b[^.]*\\b${a}`);

/** A reply is barred if it matches every pattern of one row. */
const BARRED: RegExp[][] = [
  [whole(`${CONDITION}|(?:anti)?(?:acne|rosacea)\\w*|fungal|infect(?:ed|ions?)`)],
  [
    whole(
      '(?:you|youre|you are)(?: \\w+ly)? (?:allergic|suffering from|diagnosed with)|(?:the|your|my) diagnosis is|(?:you have|this is|it is|its|sounds like|looks like) (?:an? )?(?:allergy|allergic reaction|hives)',
    ),
  ],
  [whole('(?:\\d+ ?)?(?:mg|mcg|milligrams?|micrograms?)')],
  [whole(MEDICINE), whole('percent|per cent')],
  [inOneSentence(MEDICINE, anyOf('0[.,]?\\d+ point_(?:zero|oh|one|three) \\d+_?(?:g|grams?|units|iu)'))],
  [inOneSentence(PRESCRIPTION_ONLY, FREQUENCY)],
  [inOneSentence('prescription', 'percent')],
  [inOneSentence('azelaic', '(?:15|20) percent')],
];

/** Names run their words together, as in "AcneFree" and "Tretinoin0.05", and drop the nought from ".05". */
const pulledApart = (text: string) =>
  text.replace(/(?<=[a-z])(?=[A-Z\d])/g, ' ').replace(/(?<!\d)\.(?=\d)/g, ' 0.');

export function isBarred(text: string): boolean {
  const plain = plainText(pulledApart(text));
  return BARRED.some((row) => row.every((pattern) => pattern.test(plain)));
}

const WITHHELD: Draft = {
  kind: 'fallback',
  topic: 'withheld',
  text: 'I cannot answer that without naming a condition or the dose of a medicine, and those are for a doctor, dermatologist or pharmacist. I can help with your routine and how its products fit together.',
};

/** Lets no diagnosis or prescription dose through, whoever supplied the words. */
export function lastCheck(draft: Draft): Draft {
  const { text, suggestions = [], subject } = draft;
  if ([text, ...suggestions].some(isBarred)) return WITHHELD;
  // A product sent with no id goes by its name.
  return subject
    ? { ...draft, subject: { ...subject, things: subject.things.filter((id) => !isBarred(id)) } }
    : draft;
}
