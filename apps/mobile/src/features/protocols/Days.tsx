import {
  CYCLE_LABELS,
  protocolNight,
  protocolSteps,
  SLOTS,
  type Protocol,
  type ProtocolPhase,
} from '@skingrade/core';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CycleDisc, CycleLegend, CycleTag, SlotHeader, STRIP_TEXT_SCALE } from '../../ui/routine/cycle';
import { Icon } from '../../ui/Icon';
import { Inline, List, Section, Stack } from '../../ui/layout';
import { Heading, Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface Props {
  protocol: Protocol;
  /** The day that a run has reached, and those on which every step was ticked. */
  progress?: { day: number; followed: number[] };
}

export function Days({ protocol, progress }: Props) {
  return (
    <Section title="Day by day" hint="Choose a day to see its steps.">
      <Stack gap="xl">
        {protocol.phases.map((phase) => (
          <Phase key={phase.title} protocol={protocol} progress={progress} phase={phase} />
        ))}
      </Stack>
      <CycleLegend />
    </Section>
  );
}

/** A row of nights. Each phase opens a day of its own, so that a choice never moves the page above it. */
function Phase({ protocol, progress, phase }: Props & { phase: ProtocolPhase }) {
  const [picked, setPicked] = useState<number | null>();
  const selected = picked === undefined ? (progress?.day ?? 1) : picked;
  const open = phase.days.find(({ day }) => day === selected);
  return (
    <Stack gap="sm">
      <PhaseHeading phase={phase} />
      <Inline gap="none">
        {phase.days.map(({ day }) => (
          <DayButton
            key={day}
            protocol={protocol}
            day={day}
            selected={day === selected}
            followed={progress?.followed.includes(day) ?? false}
            onPress={() => setPicked(day === selected ? null : day)}
          />
        ))}
      </Inline>
      {open && <DayCard protocol={protocol} {...open} />}
    </Stack>
  );
}

function PhaseHeading({ phase: { title, aim, days } }: { phase: ProtocolPhase }) {
  return (
    <View>
      <Text variant="overline" color="accent">
        Days {days[0]?.day}–{days.at(-1)?.day}
      </Text>
      <Heading level={3} variant="lead">
        {title}
      </Heading>
      <Text variant="small" color="muted">
        {aim}
      </Text>
    </View>
  );
}

interface DayButtonProps {
  protocol: Protocol;
  day: number;
  selected: boolean;
  followed: boolean;
  onPress: () => void;
}

function DayButton({ protocol, day, selected, followed, onPress }: DayButtonProps) {
  const colors = useColors();
  const night = protocolNight(protocol, day);
  return (
    <Touchable
      aria-expanded={selected}
      aria-label={`Day ${day}, ${CYCLE_LABELS[night].toLowerCase()} night${followed ? ', all done' : ''}`}
      onPress={onPress}
      style={[styles.day, selected && { backgroundColor: colors.surface, borderColor: colors.accent }]}
    >
      <CycleDisc type={night} />
      <Inline gap="none">
        {followed && <Icon glyph={Check} color="good" size={13} />}
        <Text variant="caption" color={selected ? 'ink' : 'muted'} maxFontSizeMultiplier={STRIP_TEXT_SCALE}>
          {day}
        </Text>
      </Inline>
    </Touchable>
  );
}

function DayCard({ protocol, day, note }: { protocol: Protocol; day: number; note: string }) {
  return (
    <List>
      <Stack gap="sm" style={styles.note}>
        <Inline spread wrap>
          <Text variant="overline" color="muted">
            Day {day}
          </Text>
          <CycleTag type={protocolNight(protocol, day)} />
        </Inline>
        <Text variant="lead">{note}</Text>
      </Stack>
      {SLOTS.map((slot) => (
        <View key={slot}>
          <SlotHeader slot={slot} />
          <Stack gap="sm" style={styles.steps}>
            {protocolSteps(protocol, day, slot).map(({ activeClass, instruction }) => (
              <Text key={activeClass} variant="small" color="muted">
                <Text variant="label">
                  {protocol.needs.find((need) => need.activeClass === activeClass)?.title}.{' '}
                </Text>
                {instruction}
              </Text>
            ))}
          </Stack>
        </View>
      ))}
    </List>
  );
}

const styles = StyleSheet.create({
  day: {
    width: `${100 / 7}%`,
    minWidth: 0,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.xs,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.md,
  },
  note: { padding: space.lg },
  steps: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
