import type { TitrationStep } from '@skingrade/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Equal from 'lucide-react-native/icons/equal';
import { Button } from '../Button';
import type { Glyph } from '../Icon';
import { Notice } from '../Notice';
import { Text } from '../Text';
import type { Tone } from '../theme';

/** How each verdict of a titration review is shown. */
export const VERDICTS: Record<TitrationStep['outcome'], { tone: Tone; icon: Glyph; word: string }> = {
  up: { tone: 'good', icon: ArrowUp, word: 'Stepped up' },
  hold: { tone: 'caution', icon: Equal, word: 'Held' },
  down: { tone: 'bad', icon: ArrowDown, word: 'Stepped down' },
  complete: { tone: 'good', icon: Check, word: 'Completed' },
};

export const OfferToStay = ({ step, onStay }: { step: TitrationStep; onStay: () => void }) => (
  <>
    <Text variant="small">One day’s irritation reached {step.peakIrritation}. Not ready for more?</Text>
    <Button kind="secondary" label={`Stay at ${step.nightsBefore} nights`} onPress={onStay} />
  </>
);

/** Shown wherever a retinoid enters the calendar, since a shelf product may have no report to say it. */
export const PregnancyCaution = () => (
  <Notice
    tone="caution"
    text="If you are pregnant, trying to be or breastfeeding, ask your doctor or midwife before using a retinoid."
  />
);
