export * from './context';
export { coachReferral, type CoachReferral } from './referral';
export { anyOf, plainText, spellerOf, wordsIn } from './text';
