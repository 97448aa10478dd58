import type { Day } from '@skingrade/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Divider, Inline, Stack } from '../../ui/layout';
import { formatDay } from '../../ui/routine/routine-format';
import { Heading, Text } from '../../ui/Text';
import { radius, useColors } from '../../ui/theme';
import type { StartMark } from './start-marks';

const PIN = 22;

export const StartPins = ({ marks, xOf }: { marks: readonly StartMark[]; xOf: (date: Day) => number }) => (
  <View aria-hidden style={styles.pins}>
    {marks.map(
      ({ dates: [first], pin }) =>
        first && (
          <View key={first} style={[styles.place, { left: xOf(first) - PIN / 2 }]}>
            <Pin label={pin} />
          </View>
        ),
    )}
  </View>
);

/** Past this many days with a start, each pin lists only its first day until the rest are asked for. */
const LONG_LIST = 12;

export function StartsLegend({ marks }: { marks: readonly StartMark[] }) {
  const [opened, setOpened] = useState(false);
  const whole = opened || marks.flatMap(({ dates }) => dates).length <= LONG_LIST;
  return (
    <>
      <Divider />
      <Heading level={2} variant="overline" color="muted">
        Products started
      </Heading>
      {marks.map(({ pin, dates, starts }) => {
        const listed = whole ? dates : dates.slice(0, 1);
        const more = starts.filter(({ date }) => !listed.includes(date)).length;
        return (
          <Inline key={pin} align="flex-start">
            <Pin label={pin} />
            <Stack gap="xs" grow>
              {listed.map((day) => (
                <Text key={day} variant="small" color="muted">
                  <Text variant="label">{formatDay(day)}: </Text>
                  {starts.flatMap(({ date, name }) => (date === day ? name : [])).join(', ')}
                  {more > 0 && `, then ${more} more`}
                </Text>
              ))}
            </Stack>
          </Inline>
        );
      })}
      {!whole && <Button kind="quiet" label="List every product" onPress={() => setOpened(true)} />}
    </>
  );
}

function Pin({ label }: { label: string }) {
  return (
    <View style={[styles.pin, { backgroundColor: useColors().ink }]}>
      <Text variant="caption" color="ground" maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pins: { height: PIN },
  place: { position: 'absolute' },
  pin: {
    width: PIN,
    height: PIN,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
