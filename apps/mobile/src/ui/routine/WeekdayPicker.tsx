import { WEEKDAY_NAMES } from '@skingrade/core';
import { StyleSheet } from 'react-native';
import { toggled } from '../choices';
import { Inline } from '../layout';
import { Text } from '../Text';
import { radius, useColors } from '../theme';
import { Touchable } from '../Touchable';

interface Props {
  /** Names the group for a screen reader. */
  label: string;
  weekdays: readonly number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ label, weekdays, onChange }: Props) {
  const colors = useColors();
  return (
    <Inline role="group" aria-label={label} gap="none" style={[styles.week, { borderColor: colors.outline }]}>
      {WEEKDAY_NAMES.map((name, day) => {
        const on = weekdays.includes(day);
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-label={name}
            aria-checked={on}
            onPress={() => onChange(toggled(weekdays, day))}
            style={[
              styles.day,
              { backgroundColor: on ? colors.accent : colors.surface, borderColor: colors.line },
              day > 0 && styles.divided,
            ]}
          >
            <Text variant="label" color={on ? 'onAccent' : 'muted'} maxFontSizeMultiplier={1.4}>
              {name.slice(0, 2)}
            </Text>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  week: { borderWidth: 1, borderRadius: radius.md, overflow: 'hidden' },
  day: { flex: 1, minWidth: 0, alignItems: 'center' },
  divided: { borderLeftWidth: 1 },
});
