export * from './context';
export { gap, near, shortGap, showsAny, without, type Sign } from './patterns';
export { coachReferral, referralFor, type CoachReferral } from './referral';
export { anyOf, plainText, spellerOf, whole, wordsIn } from './text';
