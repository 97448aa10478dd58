import { CYCLE_LABELS, type CycleType, type Slot } from '@skingrade/core';
import Droplets from 'lucide-react-native/icons/droplets';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Inline } from './layout';
import { SLOT_LABELS } from './routine-format';
import { Tag } from './Tag';
import { Heading } from './Text';
import { radius, space, useColors, type Tone } from './theme';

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

/** The first row of a slot's `List`. Its children stand at the far end. */
export function SlotHeader({
  slot,
  level = 3,
  children,
}: {
  slot: Slot;
  level?: 2 | 3;
  children: ReactNode;
}) {
  return (
    <Inline spread wrap style={styles.header}>
      <Inline>
        <Icon glyph={SLOT_ICONS[slot]} color="muted" />
        <Heading level={level} variant="lead">
          {SLOT_LABELS[slot]}
        </Heading>
      </Inline>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingVertical: space.md },
  disc: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
  empty: { borderWidth: 1, borderStyle: 'dashed' },
});
