import {
  CYCLE_LABELS,
  daysFrom,
  routineEntry,
  weekdayName,
  type CycleType,
  type Day,
  type Routine,
  type Slot,
} from '@skingrade/core';
import Droplets from 'lucide-react-native/icons/droplets';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from '../Icon';
import { Inline, Stack } from '../layout';
import { SLOT_LABELS } from './routine-format';
import { Tag } from '../Tag';
import { Heading, Text } from '../Text';
import { radius, space, TARGET, useColors, type Tone } from '../theme';

export const SLOT_ICONS: Record<Slot, Glyph> = { AM: Sun, PM: Moon };

export const CYCLE_LOOKS: Record<CycleType, { tone: Tone; icon: Glyph }> = {
  retinoid: { tone: 'accent', icon: Sparkles },
  exfoliation: { tone: 'poor', icon: Droplets },
  recovery: { tone: 'good', icon: Leaf },
};

export const CycleTag = ({ type }: { type: CycleType }) => (
  <Tag label={CYCLE_LABELS[type]} {...CYCLE_LOOKS[type]} />
);

/** A night's cycle type as a picture, or an empty ring for a night with nothing planned. */
export function CycleDisc({ type, size = 32 }: { type: CycleType | null; size?: number }) {
  const colors = useColors();
  const look = type && CYCLE_LOOKS[type];
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size },
        look
          ? { backgroundColor: colors[`${look.tone}Soft`] }
          : [styles.empty, { borderColor: colors.outline }],
      ]}
    >
      {look && <Icon glyph={look.icon} color={look.tone} size={size * 0.55} />}
    </View>
  );
}

/** Seven columns cannot grow with the text, so what they say is also written or spoken elsewhere. */
export const STRIP_TEXT_SCALE = 1.3;

export function CycleLegend() {
  return (
    <Inline aria-hidden wrap gap="md" style={styles.legend}>
      {(Object.keys(CYCLE_LABELS) as CycleType[]).map((type) => (
        <Inline key={type} gap="xs">
          <Icon glyph={CYCLE_LOOKS[type].icon} color={CYCLE_LOOKS[type].tone} size={14} />
          <Text variant="caption" color="muted">
            {CYCLE_LABELS[type]}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}

/** Seven nights in a row, each as its cycle type. */
export function NightStrip({ routine, from, legend }: { routine: Routine; from: Day; legend?: boolean }) {
  const nights = daysFrom(from, 7).map((date) => routineEntry(routine, date, 'PM'));
  const spoken = nights.map(({ date, cycleType }) => `${weekdayName(date)} ${cycleType}`).join(', ');
  return (
    <Stack>
      <Inline accessible role="img" aria-label={`Nights: ${spoken}`} gap="none">
        {nights.map(({ date, cycleType, steps }) => (
          <Stack key={date} gap="xs" align="center" grow>
            <CycleDisc type={steps.length > 0 ? cycleType : null} />
            <Text variant="caption" color="muted" maxFontSizeMultiplier={STRIP_TEXT_SCALE}>
              {weekdayName(date).slice(0, 3)}
            </Text>
          </Stack>
        ))}
      </Inline>
      {legend && <CycleLegend />}
    </Stack>
  );
}

/** The first row of a slot's `List`. Its children stand at the far end. */
export function SlotHeader({
  slot,
  level = 3,
  children,
}: {
  slot: Slot;
  level?: 2 | 3;
  children?: ReactNode;
}) {
  return (
    <Inline spread wrap style={styles.header}>
      <Inline>
        <Icon glyph={SLOT_ICONS[slot]} color="muted" />
        <Heading level={level} variant="lead">
          {SLOT_LABELS[slot]}
        </Heading>
      </Inline>
      <View>{children}</View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TARGET + space.sm,
    alignContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  legend: { justifyContent: 'center' },
  disc: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
  empty: { borderWidth: 1, borderStyle: 'dashed' },
});
