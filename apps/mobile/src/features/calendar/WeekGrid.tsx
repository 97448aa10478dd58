import { counted, CYCLE_LABELS, weekdayName, type Day, type RoutineEntry } from '@skingrade/core';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CycleDisc, SLOT_ICONS, STRIP_TEXT_SCALE } from '../../ui/routine/cycle';
import { Icon } from '../../ui/Icon';
import { Inline } from '../../ui/layout';
import { formatWeekday } from '../../ui/routine/routine-format';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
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

function markOf(...entries: RoutineEntry[]) {
  const conflicts = entries.flatMap((entry) => entry.conflicts);
  const steps = entries.flatMap((entry) => entry.steps);
  if (conflicts.some(({ severity, overridden }) => severity === 'block' && !overridden)) return MARKS.blocked;
  if (steps.length > 0 && steps.every(({ done }) => done)) return MARKS.done;
  return conflicts.length > 0 ? MARKS.warned : null;
}

/** A column for each day: its morning over its night. */
export function WeekGrid({ week, today, selected, onSelect }: Props) {
  const colors = useColors();
  return (
    <Inline role="radiogroup" aria-label="Day" gap="none" align="stretch">
      {week.map(({ date, AM, PM }) => {
        const night = PM.steps.length > 0 ? PM.cycleType : null;
        const spoken = [
          formatWeekday(date),
          date === today && 'today',
          `${counted(AM.steps.length, 'step')} in the morning`,
          night ? `${CYCLE_LABELS[night]} night` : 'nothing in the evening',
          markOf(AM, PM)?.spoken,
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
              date === selected && { backgroundColor: colors.ground, borderColor: colors.accent },
            ]}
          >
            <Text variant="caption" color="muted" maxFontSizeMultiplier={STRIP_TEXT_SCALE}>
              {weekdayName(date).slice(0, 3)}
            </Text>
            <View style={[styles.disc, date === today && { backgroundColor: colors.accent }]}>
              <Text
                variant="strong"
                color={date === today ? 'onAccent' : 'ink'}
                maxFontSizeMultiplier={STRIP_TEXT_SCALE}
              >
                {Number(date.slice(8))}
              </Text>
            </View>
            <Marked entry={AM}>
              {AM.steps.length > 0 ? (
                <View style={[styles.disc, { backgroundColor: colors.cautionSoft }]}>
                  <Icon glyph={SLOT_ICONS.AM} size={18} color="caution" />
                </View>
              ) : (
                <CycleDisc type={null} />
              )}
            </Marked>
            <Marked entry={PM}>
              <CycleDisc type={night} />
            </Marked>
          </Touchable>
        );
      })}
    </Inline>
  );
}

function Marked({ entry, children }: { entry: RoutineEntry; children: ReactNode }) {
  const colors = useColors();
  const mark = markOf(entry);
  return (
    <View>
      {children}
      {mark && (
        <View style={[styles.mark, { backgroundColor: colors[mark.color], borderColor: colors.surface }]}>
          <Icon glyph={mark.glyph} color="surface" size={11} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    gap: 6,
    paddingVertical: space.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.md,
  },
  disc: {
    minWidth: 32,
    minHeight: 32,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 2,
    borderWidth: 1.5,
    borderRadius: radius.round,
  },
});
