import type { CoachReply } from '@skingrade/contract';
import { coachReferral, type CoachContext } from '@skingrade/core';
import type { Knex } from 'knex';
import { takeMessage } from './allowance';
import { lastCheck } from './last-check';
import { SYSTEM_PROMPT, type CoachModel } from './model';

/** The referral comes first, so that it is given even past the cap. A call that fails uses no message. */
export async function consult(
  db: Knex,
  model: CoachModel,
  accountId: string,
  { message, context }: { message: string; context: CoachContext },
): Promise<CoachReply> {
  const referral = coachReferral(message);
  if (referral) return referral;

  const { remaining, giveBack } = await takeMessage(db, accountId);
  try {
    return { ...lastCheck(await model.reply(SYSTEM_PROMPT, context, message)), remaining };
  } catch (error) {
    await giveBack();
    throw error;
  }
}
