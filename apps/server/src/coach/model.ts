import type { CoachReply } from '@skingrade/contract';
import type { CoachContext } from '@skingrade/core';

export type Draft = Omit<CoachReply, 'remaining'>;

/** Writes a reply. It never sees a red flag that core knows, and what it writes is checked before anyone reads it. */
export interface CoachModel {
  reply(systemPrompt: string, context: CoachContext, message: string): Promise<Draft>;
}

export const SYSTEM_PROMPT = `You are SkinGrade's coach. You give educational, cosmetic information about skincare, \
fitted to the shelf, routine and check-ins in the context. You never name a diagnosis, never give the dose of a \
prescription medicine and never say what is safe in pregnancy: for these, point to a doctor or dermatologist. \
Never tell anyone that a breakout is a purge. When you are unsure, say so.`;

/** Gives the same reply to everything, for tests of what stands around a model. */
export const cannedModel = (text = 'Cleanse gently, moisturise, and wear sunscreen.'): CoachModel => ({
  reply: () => Promise.resolve({ kind: 'answer', text }),
});
