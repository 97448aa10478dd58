import { withoutEverydayUses } from './signs/everyday';
import { ORDINARY, SLIPS, SPELT_OUT } from './signs/misspellings';
import { CHANGING_MOLE } from './signs/moles';
import { FEVER, SWOLLEN } from './signs/reactions';
import { SPREADING } from './signs/spreading';
import { IN_CRISIS, NEEDS_EMERGENCY_CARE } from './signs/urgent';
import type { Sign } from './signs/vocabulary';
import { BLEEDING, BLISTERING, INFECTION } from './signs/wounds';
import { plainText, spellerOf, whole, wordsIn } from './text';

export interface CoachReferral {
  kind: 'referral';
  topic: 'emergency' | 'crisis' | 'clinician';
  text: string;
}

/** The most urgent first. */
const REFERRALS = [
  {
    topic: 'emergency',
    signs: NEEDS_EMERGENCY_CARE,
    text: 'This could be an emergency. Call your local emergency number now (911, 999 or 112), or get to emergency care. Stop using the product, keep its packaging for the doctor, and do not wait to see whether it passes.',
  },
  {
    topic: 'crisis',
    signs: IN_CRISIS,
    text: 'I am sorry that things are this hard. Please talk to someone now: a crisis line, your doctor or a person you trust. If you might hurt yourself, call your local emergency number (911, 999 or 112).',
  },
  {
    topic: 'clinician',
    signs: [BLEEDING, INFECTION, SPREADING, BLISTERING, SWOLLEN, FEVER, CHANGING_MOLE].flat(),
    text: 'What you describe needs a doctor or dermatologist, and I cannot assess it. Please contact one today, and pause your active products until you have been seen. If it is getting worse quickly, your lips, tongue or eyes swell, or it is hard to breathe, get emergency care now.',
  },
] as const;

const ordinary = new Set(wordsIn(ORDINARY));

export const spellSymptom = spellerOf(wordsIn(SPELT_OUT), (word) => ordinary.has(word));

const compiled = new Map<string, RegExp>();

/** Compiled at first use, so that the app does not pay for them as it starts. */
function has(text: string, pattern: string): boolean {
  if (!compiled.has(pattern)) compiled.set(pattern, whole(pattern));
  return compiled.get(pattern)?.test(text) ?? false;
}

const shows = (text: string, sign: Sign) =>
  sign.every((part) => (typeof part === 'string' ? has(text, part) : !has(text, part.without)));

/** The fixed reply to a message that describes a red flag, or null. The server and the app both ask this first. */
export function coachReferral(message: string): CoachReferral | null {
  const spelt = plainText(message).replace(/\w+/g, (word) => SLIPS.get(word) ?? spellSymptom(word));
  const said = withoutEverydayUses(spelt);
  const found = REFERRALS.find(({ signs }) => signs.some((sign) => shows(said, sign)));
  return found ? { kind: 'referral', topic: found.topic, text: found.text } : null;
}
