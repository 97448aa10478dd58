import { COACH_LIMITS, coachContextSchema, coachSubjectSchema, EMPTY_COACH_CONTEXT } from '@skingrade/core';
import * as v from 'valibot';
import { defineEndpoints } from '../endpoint';

const coachMessageSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Write a question first.'),
  v.maxLength(COACH_LIMITS.messageLength, `Keep a message to ${COACH_LIMITS.messageLength} characters.`),
);

export const coachReplySchema = v.object({
  text: v.string(),
  /** `fallback`: the coach is unsure what was meant. */
  kind: v.picklist(['answer', 'referral', 'fallback']),
  /** The id of the topic or rule that answered. */
  topic: v.optional(v.string()),
  /** To send as `context.subject` with the next message, so that a follow-up is understood. */
  subject: v.optional(coachSubjectSchema),
  /** Questions that the coach can answer next: for a fallback, the nearest topics. */
  suggestions: v.optional(v.array(v.string())),
  /** How many messages are left today. A referral uses none, and does not say. */
  remaining: v.optional(v.number()),
});
export type CoachReply = v.InferOutput<typeof coachReplySchema>;

export const coachEndpoints = defineEndpoints({
  askCoach: {
    method: 'POST',
    path: '/api/coach',
    access: 'premium',
    summary: 'Ask the coach. Neither the message nor the context is stored or logged',
    body: v.object({
      message: coachMessageSchema,
      context: v.optional(v.fallback(coachContextSchema, EMPTY_COACH_CONTEXT), {}),
    }),
    reply: coachReplySchema,
    maxBytes: 256 * 1024,
    timeoutMs: 30_000,
  },
});
