import { ApiError, unwrap, type CoachReply } from '@skingrade/contract';
import { coachReferral, localDay } from '@skingrade/core';
import { api } from '../api';
import { checkEntitlement } from '../account/billing';
import { newId, Q, transact, useStored } from '../database';
import { readSummary } from './summary';
import { coachMessages, sharesSummary, type CoachMessage } from './tables';

const readLatest = async (count: number) =>
  (await coachMessages.where(Q.sortBy('createdAt', Q.desc), Q.take(count))).reverse();

/** The last `count` messages, oldest first. */
export const useMessages = (count: number): CoachMessage[] | undefined =>
  useStored(['coach-messages', count], [coachMessages], () => readLatest(count));

async function askServer(message: string): Promise<CoachReply> {
  const [last] = await readLatest(1);
  const summary = (await sharesSummary.read()) ? await readSummary(localDay(new Date())) : {};
  try {
    return await unwrap(api.askCoach({ body: { message, context: { ...summary, subject: last?.subject } } }));
  } catch (error) {
    const hasLapsed =
      error instanceof ApiError && error.failure.kind === 'refused' && error.failure.status === 402;
    if (hasLapsed) await checkEntitlement();
    throw error;
  }
}

const storeExchange = (message: string, reply: CoachReply) =>
  transact(async (transaction) => {
    const [last] = await readLatest(1);
    // The order must survive a clock that is set back.
    const at = Math.max(Date.now(), last ? Date.parse(last.createdAt) + 1 : 0);
    const stamp = (later: number) => ({ id: newId(), createdAt: new Date(at + later).toISOString() });
    transaction.put(coachMessages, { ...stamp(0), role: 'user', text: message });
    transaction.put(coachMessages, { ...stamp(1), role: 'assistant', ...reply });
  });

/** Stores the message with its reply, or neither. A red flag is answered here, so it never waits on the server. */
export async function askCoach(message: string): Promise<CoachReply> {
  const reply = coachReferral(message) ?? (await askServer(message));
  await storeExchange(message, reply);
  return reply;
}

export const clearConversation = () =>
  transact(async (transaction) => {
    for (const { id } of await coachMessages.where()) transaction.remove(coachMessages, id);
  });
