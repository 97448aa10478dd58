import { addDays, CYCLE_LABELS, routineEntry, type CycleType } from '@skingrade/core';
import type { RoutineView } from '../../data/routine/store';
import { CYCLE_LOOKS } from '../../ui/cycle';
import { Icon } from '../../ui/Icon';
import { Card, Inline, Stack } from '../../ui/layout';
import { useOpenTab } from '../../ui/routes';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const ADVICE: Record<CycleType, string> = {
  retinoid: 'A pea-sized amount, on dry skin.',
  exfoliation: 'One thin layer is enough.',
  recovery: 'No retinoid or acid tonight.',
};

export function Tonight({ view: { routine, today } }: { view: RoutineView }) {
  const openTab = useOpenTab();
  const { cycleType, steps } = routineEntry(routine, today, 'PM');
  const tomorrow = routineEntry(routine, addDays(today, 1), 'PM').cycleType;
  const { tone, icon } = CYCLE_LOOKS[cycleType];
  const prescribed = steps.some(({ product }) => product.traits.retinoid === 'prescription');
  return (
    <Touchable accessibilityHint="Opens the calendar" onPress={() => openTab('Routine')}>
      <Card tone={tone}>
        <Inline gap="md">
          <Stack gap="xs" grow>
            <Text variant="overline" color={tone}>
              Tonight
            </Text>
            <Text variant="title">{CYCLE_LABELS[cycleType]} night</Text>
            <Text variant="small">
              {prescribed ? 'Use it as your prescriber said.' : ADVICE[cycleType]} Tomorrow:{' '}
              {CYCLE_LABELS[tomorrow].toLowerCase()}.
            </Text>
          </Stack>
          <Icon glyph={icon} color={tone} size={40} />
        </Inline>
      </Card>
    </Touchable>
  );
}
