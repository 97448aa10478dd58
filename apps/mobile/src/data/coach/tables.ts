import { coachReplySchema } from '@skingrade/contract';
import * as v from 'valibot';
import { defineDocument, defineTable, type Table } from '../database';
import { idSchema, instantSchema } from '../schemas';

const messageSchema = v.object({
  id: idSchema,
  role: v.picklist(['user', 'assistant']),
  text: v.string(),
  createdAt: instantSchema,
  ...v.partial(v.pick(coachReplySchema, ['kind', 'topic', 'subject', 'suggestions'])).entries,
});
export type CoachMessage = v.InferOutput<typeof messageSchema>;

export const coachMessages = defineTable('coach_messages', messageSchema, { indexes: ['createdAt'] });

/** Whether the summary of the user's data goes with their messages. */
export const sharesSummary = defineDocument('coach_sharing', v.boolean(), () => true);

export const coachTables: Table[] = [coachMessages, sharesSummary.table];
