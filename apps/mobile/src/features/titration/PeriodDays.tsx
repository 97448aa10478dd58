import { MEAN_LIMITS, PERIOD_DAYS, weekdayName, type Day, type PeriodProgress } from '@skingrade/core';
import { StyleSheet, View } from 'react-native';
import { CYCLE_LOOKS } from '../../ui/routine/cycle';
import { dotted } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Inline, Stack } from '../../ui/layout';
import { formatWeekday } from '../../ui/routine/routine-format';
import { Text } from '../../ui/Text';
import { radius, useColors, type Tone } from '../../ui/theme';

const toneOfIrritation = (irritation: number): Tone =>
  irritation <= MEAN_LIMITS.up ? 'good' : irritation <= MEAN_LIMITS.hold ? 'caution' : 'bad';

interface Props {
  days: PeriodProgress['days'];
  today: Day;
  nights: readonly Day[];
}

/** The period as two weeks, with each day's irritation. Days after a pause have no date yet, and stay blank. */
export function PeriodDays({ days, today, nights }: Props) {
  const places = Array.from({ length: PERIOD_DAYS }, (_, place) => days[place]);
  return (
    <Stack gap="sm">
      {[places.slice(0, 7), places.slice(7)].map((week, row) => (
        <Inline key={row} gap="xs" align="flex-start">
          {week.map((day, place) =>
            day ? (
              <DayCell key={place} {...day} today={today} retinoid={nights.includes(day.date)} />
            ) : (
              <View key={place} style={styles.day} />
            ),
          )}
        </Inline>
      ))}
      <Inline aria-hidden wrap spread gap="xs">
        <Text variant="caption" color="muted">
          Each day’s irritation, 0 to 5
        </Text>
        <Inline gap="xs">
          <NightMark />
          <Text variant="caption" color="muted">
            Retinoid night
          </Text>
        </Inline>
      </Inline>
    </Stack>
  );
}

const NightMark = () => <Icon glyph={CYCLE_LOOKS.retinoid.icon} color="accent" size={13} />;

function DayCell(props: PeriodProgress['days'][number] & { today: Day; retinoid: boolean }) {
  const { date, irritation, today, retinoid } = props;
  const colors = useColors();
  const tone = irritation === null ? 'muted' : toneOfIrritation(irritation);
  const open = irritation === null && date >= today;
  const spoken = irritation === null ? !open && 'no check-in' : `irritation ${irritation}`;
  return (
    <View
      accessible
      role="img"
      aria-label={dotted(formatWeekday(date), retinoid && 'retinoid night', spoken)}
      style={styles.day}
    >
      <Text variant="caption" color={date === today ? 'accent' : 'muted'} maxFontSizeMultiplier={1.2}>
        {weekdayName(date).slice(0, 2)}
      </Text>
      <View
        style={[
          styles.cell,
          { borderColor: open ? colors.line : colors[`${tone}Soft`] },
          !open && { backgroundColor: colors[`${tone}Soft`] },
          date === today && { borderColor: colors.accent },
        ]}
      >
        <Text variant="strong" color={tone} maxFontSizeMultiplier={1.2}>
          {open ? ' ' : (irritation ?? '–')}
        </Text>
        <View style={styles.mark}>{retinoid && <NightMark />}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: 'center', gap: 2 },
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: 3,
    borderWidth: 1.5,
    borderRadius: radius.sm,
  },
  mark: { height: 14 },
});
