import { useNavigation } from '@react-navigation/native';
import {
  canTitrate,
  checkStep,
  FOLLOW_PRESCRIBER,
  repeatDays,
  SLOTS,
  startingWeekdays,
  weeklyFrom,
  withProduct,
  type Slot,
} from '@skingrade/core';
import { useFormContext, useWatch } from 'react-hook-form';
import type { ShelfProduct } from '../../data/routine/shelf-products';
import type { RoutineView } from '../../data/routine/store';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/choices';
import { StepConflicts } from '../../ui/routine/conflicts';
import { List, Section, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { PregnancyCaution } from '../../ui/routine/retinoid';
import { describePlacement, SLOT_LABELS } from '../../ui/routine/routine-format';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { WeekdayPicker } from '../../ui/routine/WeekdayPicker';
import type { ShelfForm } from './form';

interface Props {
  edited: ShelfProduct;
  view: RoutineView;
}

export function SlotFields({ edited, view }: Props) {
  const navigation = useNavigation();
  const plan = view.routine.titration;
  if (plan?.productId === edited.id) {
    return (
      <Section title="When you use it">
        <List>
          <Row
            title={plan.state === 'paused' ? 'Paused' : `${plan.nightsPerWeek} nights a week`}
            detail="Set by your titration plan"
            onPress={() => navigation.navigate('Titration')}
          />
        </List>
      </Section>
    );
  }
  return (
    <Section title="When you use it" hint="This fills your calendar. Or leave it to “Plan my cycle”.">
      {edited.traits.retinoid === 'prescription' && <Notice text={FOLLOW_PRESCRIBER} />}
      {SLOTS.map((slot) => (
        <SlotField key={slot} slot={slot} edited={edited} view={view} />
      ))}
      {canTitrate(edited) && (
        <>
          <Text variant="small" color="muted">
            A retinoid is best started slowly, at night. Titration adds nights as your skin allows.
          </Text>
          <PregnancyCaution />
        </>
      )}
    </Section>
  );
}

function SlotField({ slot, edited, view: { routine, today } }: Props & { slot: Slot }) {
  const { control, setValue } = useFormContext<ShelfForm>();
  const repeats = useWatch({ control, name: 'repeats' });
  const { weekdays, useAnyway } = repeats[slot];
  const set = (where: Slot, days: number[], anyway = false) =>
    setValue(
      `repeats.${where}`,
      { weekdays: weeklyFrom(today, days).weekdays, useAnyway: anyway },
      { shouldDirty: true },
    );

  const known = withProduct(routine, edited);
  const before = repeatDays(routine, edited.id, slot);
  const kept = weekdays.filter((day) => before.includes(day));
  const check = (days: number[]) =>
    checkStep(known, { product: edited, slot, schedule: weeklyFrom(today, days) }, today);
  const { blocks, nearestFree } = check(weekdays.filter((day) => !kept.includes(day)));

  return (
    <Stack gap="sm">
      <Checkbox
        label={SLOT_LABELS[slot]}
        checked={weekdays.length > 0}
        onChange={(on) => set(slot, on ? startingWeekdays(known, edited, today) : [])}
      />
      {weekdays.length > 0 && (
        <WeekdayPicker
          label={`${SLOT_LABELS[slot]} days`}
          weekdays={weekdays}
          onChange={(days) => set(slot, days)}
        />
      )}
      <StepConflicts check={check(weekdays)} accepted={useAnyway}>
        {blocks.length > 0 && !useAnyway && (
          <>
            {nearestFree && (
              <Button
                kind="secondary"
                label={`Use ${describePlacement(nearestFree)} instead`}
                onPress={() => {
                  const staying = nearestFree.slot === slot ? kept : repeats[nearestFree.slot].weekdays;
                  set(slot, kept);
                  set(nearestFree.slot, [...staying, ...nearestFree.schedule.weekdays]);
                }}
              />
            )}
            <Button kind="danger" label="Use anyway" onPress={() => set(slot, weekdays, true)} />
          </>
        )}
      </StepConflicts>
    </Stack>
  );
}
