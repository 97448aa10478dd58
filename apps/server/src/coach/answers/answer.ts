import { listOf, type CoachSubject } from '@skingrade/core';
import type { Draft } from '../model';
import type { Question } from '../reading/question';

/** Answers the questions of one kind, and gives undefined for any other. */
export type Answerer = (question: Question) => Draft | undefined;

export type Paragraph = string | false | null | undefined;

interface Extras {
  /** What a follow-up will be taken to mean. */
  about?: readonly { id: string }[];
  when?: CoachSubject['when'];
  next?: string[];
}

export const answer = (
  topic: string,
  paragraphs: Paragraph[],
  { about = [], when = null, next }: Extras = {},
): Draft => ({
  kind: 'answer',
  topic,
  text: paragraphs.filter(Boolean).join('\n\n'),
  subject: { topic, things: about.slice(0, 4).map(({ id }) => id), when },
  suggestions: next,
});

export const sentences = (...parts: Paragraph[]): string => parts.filter(Boolean).join(' ');

/** A single line needs no bullet. */
export const bullets = (lines: string[]): string =>
  lines.map((line) => (lines.length > 1 ? `• ${line}` : line)).join('\n');

export const namesOf = (things: readonly { name: string }[]): string =>
  listOf(
    things.map(({ name }) => name),
    4,
  );

export const EMPTY_SHELF =
  'I cannot see any products on your shelf yet. Add them on the Shelf tab, and I can be specific.';
