import { bundledReference, coachReferral, EMPTY_COACH_CONTEXT } from '@skingrade/core';
import { lastCheck } from './last-check';
import { SYSTEM_PROMPT } from './model';
import { ruleModel } from './rule-model';

const QUESTIONS = [
  'Can I use retinol with an AHA?',
  'Is my red skin dry?',
  'What does a serum do?',
  'What do I use tonight?',
  'Should I step up my retinol?',
  'Why did my toner get a C?',
  'The spot on my cheek is red now. What helps?',
];

let isWarm = false;

/** Builds the indexes and compiles the rules' patterns, which would otherwise hold up the first replies. */
export async function warmUp(): Promise<void> {
  if (isWarm) return;
  isWarm = true;
  const model = ruleModel(() => Promise.resolve(bundledReference));
  // V8 interprets a pattern at its first use, and compiles it at its second.
  for (const question of [...QUESTIONS, ...QUESTIONS]) {
    coachReferral(question);
    lastCheck(await model.reply(SYSTEM_PROMPT, EMPTY_COACH_CONTEXT, question));
  }
}
