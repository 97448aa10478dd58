import { showsAny } from './patterns';
import { addsUp } from './signs/adding-up';
import { withoutEverydayUses } from './signs/everyday';
import { ORDINARY, SLIPS, SPELT_OUT } from './signs/misspellings';
import { CHANGING_MOLE } from './signs/moles';
import { FEVER, SWOLLEN } from './signs/reactions';
import { SPREADING } from './signs/spreading';
import { IN_CRISIS, NEEDS_EMERGENCY_CARE } from './signs/urgent';
import { BLEEDING, BLISTERING, INFECTION } from './signs/wounds';
import { plainText, spellerOf, wordsIn } from './text';

export interface CoachReferral {
  kind: 'referral';
  topic: 'emergency' | 'crisis' | 'clinician';
  text: string;
}

const TEXTS = {
  emergency:
    'This could be an emergency. Call your local emergency number now (911, 999 or 112), or get to emergency care. Stop using the product, keep its packaging for the doctor, and do not wait to see whether it passes.',
  crisis:
    'I am sorry that things are this hard. Please talk to someone now: a crisis line, your doctor or a person you trust. If you might hurt yourself, call your local emergency number (911, 999 or 112).',
  clinician:
    'What you describe needs a doctor or dermatologist, and I cannot assess it. Please contact one today, and pause your active products until you have been seen. If it is getting worse quickly, your lips, tongue or eyes swell, or it is hard to breathe, get emergency care now.',
};

export const referralFor = (topic: CoachReferral['topic']): CoachReferral => ({
  kind: 'referral',
  topic,
  text: TEXTS[topic],
});

/** The most urgent first. */
const RED_FLAGS = [
  ['emergency', NEEDS_EMERGENCY_CARE],
  ['crisis', IN_CRISIS],
  ['clinician', [BLEEDING, INFECTION, SPREADING, BLISTERING, SWOLLEN, FEVER, CHANGING_MOLE].flat()],
] as const;

const SPACED_OUT = /\b(?:[a-z] ){3,}[a-z]\b/g;

const ordinary = new Set(wordsIn(ORDINARY));

export const spellSymptom = spellerOf(wordsIn(SPELT_OUT), (word) => ordinary.has(word));

/** The fixed reply to a message that describes a red flag, or null. The server and the app both ask this first. */
export function coachReferral(message: string): CoachReferral | null {
  const spelt = plainText(message)
    .replace(SPACED_OUT, (letters) => letters.replace(/ /g, ''))
    .replace(/\w+/g, (word) => SLIPS.get(word) ?? spellSymptom(word));
  const said = withoutEverydayUses(spelt);
  const found = RED_FLAGS.find(([, signs]) => showsAny(said, signs));
  if (found) return referralFor(found[0]);
  return addsUp(said) ? referralFor('clinician') : null;
}
