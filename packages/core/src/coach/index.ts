export * from './context';
export { coachReferral, type CoachReferral } from './referral';
export { anyOf, plainText, spellerOf, whole, wordsIn } from './text';
