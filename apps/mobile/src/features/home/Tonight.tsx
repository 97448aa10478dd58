import { CYCLE_LABELS, routineEntry, type CycleType } from '@skingrade/core';
import { StyleSheet } from 'react-native';
import { referralOf, type RoutineView } from '../../data/routine/store';
import { CYCLE_LOOKS, NightStrip } from '../../ui/routine/cycle';
import { Card, Stack } from '../../ui/layout';
import { useOpenTab } from '../../ui/routes';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const ADVICE: Record<CycleType, string> = {
  retinoid: 'A pea-sized amount, on dry skin.',
  exfoliation: 'One thin layer is enough.',
  recovery: 'No retinoid or acid tonight.',
};

/** Tonight's cycle type, over the nights that follow it. */
export function Tonight({ view }: { view: RoutineView }) {
  const { routine, today } = view;
  const openTab = useOpenTab();
  const colors = useColors();
  const { cycleType, steps } = routineEntry(routine, today, 'PM');
  const { tone } = CYCLE_LOOKS[cycleType];

  let advice = ADVICE[cycleType];
  if (steps.some(({ product }) => product.traits.retinoid === 'prescription')) {
    advice = 'Use it as your prescriber said.';
  } else if (cycleType !== 'recovery' && referralOf(view)) {
    advice = 'Consider leaving it out until you have had advice.';
  }

  return (
    <Touchable accessibilityHint="Opens the calendar" onPress={() => openTab('Routine')}>
      <Card gap="none" style={styles.card}>
        <Stack gap="xs" style={[styles.words, { backgroundColor: colors[`${tone}Soft`] }]}>
          <Text variant="overline" color={tone}>
            Tonight
          </Text>
          <Text variant="title">{CYCLE_LABELS[cycleType]} night</Text>
          <Text variant="small">{advice}</Text>
        </Stack>
        <Stack style={styles.strip}>
          <NightStrip routine={routine} from={today} />
        </Stack>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  words: { padding: space.lg },
  strip: { paddingVertical: space.md, paddingHorizontal: space.sm },
});
