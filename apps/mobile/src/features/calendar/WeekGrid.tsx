import { CYCLE_LABELS, weekdayName, type Day, type RoutineEntry } from '@skingrade/core';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { CycleDisc, CycleLegend, SLOT_ICONS, STRIP_TEXT_SCALE } from '../../ui/cycle';
import { counted } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Inline, Stack } from '../../ui/layout';
import { formatWeekday } from '../../ui/routine-format';
import { Text } from '../../ui/Text';
import { GUTTER, radius, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface CalendarDay {
  date: Day;
  AM: RoutineEntry;
  PM: RoutineEntry;
}

interface Props {
  week: CalendarDay[];
  today: Day;
  selected: Day;
  onSelect: (date: Day) => void;
}

const MARKS = {
  blocked: { glyph: CircleAlert, color: 'bad', spoken: 'has a blocking conflict' },
  warned: { glyph: TriangleAlert, color: 'caution', spoken: 'has a warning' },
  done: { glyph: Check, color: 'good', spoken: 'all done' },
} as const;

function markOf({ AM, PM }: CalendarDay) {
  const conflicts = [...AM.conflicts, ...PM.conflicts];
  const steps = [...AM.steps, ...PM.steps];
  if (conflicts.some(({ severity, overridden }) => severity === 'block' && !overridden)) return MARKS.blocked;
  if (steps.length > 0 && steps.every(({ done }) => done)) return MARKS.done;
  return conflicts.length > 0 ? MARKS.warned : null;
}

export function WeekGrid({ week, today, selected, onSelect }: Props) {
  const colors = useColors();
  return (
    <Stack>
      <Inline role="radiogroup" aria-label="Day" gap="none" align="stretch" style={styles.week}>
        {week.map((day) => {
          const { date, AM, PM } = day;
          const night = PM.steps.length > 0 ? PM.cycleType : null;
          const mark = markOf(day);
          const spoken = [
            formatWeekday(date),
            date === today && 'today',
            `${counted(AM.steps.length, 'step')} in the morning`,
            night ? `${CYCLE_LABELS[night]} night` : 'nothing in the evening',
            mark?.spoken,
          ];
          return (
            <Touchable
              key={date}
              role="radio"
              aria-checked={date === selected}
              aria-label={spoken.filter(Boolean).join(', ')}
              onPress={() => onSelect(date)}
              style={[
                styles.day,
                date === selected && { backgroundColor: colors.surface, borderColor: colors.accent },
              ]}
            >
              <Text variant="caption" color="muted" maxFontSizeMultiplier={STRIP_TEXT_SCALE}>
                {weekdayName(date).slice(0, 3)}
              </Text>
              <View style={[styles.number, date === today && { backgroundColor: colors.accent }]}>
                <Text
                  variant="strong"
                  color={date === today ? 'onAccent' : 'ink'}
                  maxFontSizeMultiplier={STRIP_TEXT_SCALE}
                >
                  {Number(date.slice(8))}
                </Text>
              </View>
              <Inline gap="none" style={styles.line}>
                <Icon glyph={SLOT_ICONS.AM} size={13} color={AM.steps.length > 0 ? 'caution' : 'outline'} />
                <Text variant="caption" color="muted" maxFontSizeMultiplier={STRIP_TEXT_SCALE}>
                  {' '}
                  {AM.steps.length}
                </Text>
              </Inline>
              <CycleDisc type={night} />
              <View style={styles.line}>
                {mark && <Icon glyph={mark.glyph} color={mark.color} size={15} />}
              </View>
            </Touchable>
          );
        })}
      </Inline>
      <CycleLegend />
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Into the margins, so that each day is wide enough for a thumb on the smallest phone.
  week: { marginHorizontal: 6 - GUTTER },
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.lg,
  },
  number: {
    minWidth: 30,
    minHeight: 30,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { minHeight: 18, justifyContent: 'center' },
});
