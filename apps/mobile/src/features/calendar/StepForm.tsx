import { useNavigation } from '@react-navigation/native';
import {
  addStep,
  checkStep,
  dailyFrom,
  isSunscreen,
  onceOn,
  weekday,
  weeklyFrom,
  type Day,
  type Placement,
  type RoutineProduct,
  type Slot,
} from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { changeRoutine, unlessBlocked, type RoutineView } from '../../data/routine/store';
import { Button } from '../../ui/Button';
import { Checkbox, optionsOf } from '../../ui/choices';
import { StepConflicts } from '../../ui/routine/conflicts';
import { List, Section, Stack } from '../../ui/layout';
import { ProductArt } from '../../ui/product/packs';
import { describePlacement, describeTraits } from '../../ui/routine/routine-format';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Segments } from '../../ui/Segments';
import { showToast } from '../../ui/toast';
import { WeekdayPicker } from '../../ui/routine/WeekdayPicker';

const REPEATS = { once: 'Just once', weekly: 'Weekly', daily: 'Every day' };

interface Props {
  title: string;
  product: RoutineProduct;
  date: Day;
  slot: Slot;
  view: RoutineView;
  onBack: () => void;
}

export function StepForm({ title, product, date, slot, view, onBack }: Props) {
  const navigation = useNavigation();
  const [repeat, setRepeat] = useState<keyof typeof REPEATS>(isSunscreen(product) ? 'daily' : 'once');
  const [weekdays, setWeekdays] = useState([weekday(date)]);
  const [always, setAlways] = useState(false);
  const add = useMutation({
    mutationFn: ({ placement, useAnyway }: { placement: Placement; useAnyway?: 'once' | 'always' }) =>
      changeRoutine((routine, today) => unlessBlocked(addStep(routine, placement, today, useAnyway))),
    onSuccess: (_, { placement }) => {
      navigation.goBack();
      showToast(`Added: ${describePlacement(placement)}`);
    },
  });

  const schedule = { once: onceOn(date), weekly: weeklyFrom(date, weekdays), daily: dailyFrom(date) }[repeat];
  const placement = { product, slot, schedule };
  const check = checkStep(view.routine, placement, view.today);
  const { blocks, nearestFree } = check;
  const blocked = blocks.length > 0;
  // A repeat that meets its blocks on a single day each needs no wider override than that.
  const meetsOnce = blocks.every(({ days, firstDate }) =>
    days.every(({ from, until }) => from === firstDate && until === from),
  );

  const actions = blocked ? (
    <>
      {nearestFree && (
        <Button
          label={`Add to ${describePlacement(nearestFree)} instead`}
          disabled={add.isPending}
          onPress={() => add.mutate({ placement: nearestFree })}
        />
      )}
      <Button
        kind="danger"
        label="Use anyway"
        disabled={add.isPending}
        onPress={() => add.mutate({ placement, useAnyway: meetsOnce && !always ? 'once' : 'always' })}
      />
    </>
  ) : (
    <Button
      label="Add to routine"
      busy={add.isPending}
      disabled={schedule.weekdays.length === 0}
      onPress={() => add.mutate({ placement })}
    />
  );

  return (
    <Screen footer={actions}>
      <Section title={title}>
        <List>
          <Row
            leading={<ProductArt traits={product.traits} />}
            title={product.name}
            detail={describeTraits(product.traits)}
            trailing={<Button kind="quiet" label="Change" onPress={onBack} />}
          />
        </List>
      </Section>
      <Stack>
        <Segments label="Repeat" options={optionsOf(REPEATS)} selected={repeat} onPress={setRepeat} />
        {repeat === 'weekly' && <WeekdayPicker label="Days" weekdays={weekdays} onChange={setWeekdays} />}
      </Stack>
      <Stack gap="sm">
        <StepConflicts check={check}>
          {blocked && (
            <Checkbox
              label="Always allow this pair"
              detail={
                meetsOnce
                  ? 'Otherwise “Use anyway” covers that one day.'
                  : 'They meet more than once, so “Use anyway” allows them for good.'
              }
              checked={always || !meetsOnce}
              disabled={!meetsOnce}
              onChange={setAlways}
            />
          )}
        </StepConflicts>
      </Stack>
    </Screen>
  );
}
