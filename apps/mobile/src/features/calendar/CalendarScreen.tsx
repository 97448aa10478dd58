import { useNavigation } from '@react-navigation/native';
import {
  addDays,
  daysFrom,
  routineEntry,
  SLOTS,
  startOfWeek,
  weekday,
  weekdayName,
  type Day,
} from '@skingrade/core';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useToday } from '../../data/clock';
import { useReadShelfAhead } from '../../data/routine/shelf';
import { useRoutine } from '../../data/routine/store';
import { Button, IconButton } from '../../ui/Button';
import { CycleLegend } from '../../ui/routine/cycle';
import { Card, Inline, Section } from '../../ui/layout';
import { formatDay, formatWeekday } from '../../ui/routine/routine-format';
import { RunCard } from '../../ui/routine/RunCard';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { useLargeText } from '../../ui/text-scale';
import { GUTTER, space } from '../../ui/theme';
import { Attention } from './Attention';
import { Programmes } from './Programmes';
import { SlotCard } from './SlotCard';
import { WeekGrid } from './WeekGrid';

const NARROW_WIDTH = 360;

export function CalendarScreen() {
  const navigation = useNavigation();
  const today = useToday();
  useReadShelfAhead();
  const largeText = useLargeText();
  const narrow = useWindowDimensions().width < NARROW_WIDTH;
  /** Null follows today, past midnight too. */
  const [picked, setPicked] = useState<Day | null>(null);
  const wanted = picked ?? today;
  // The eighth day holds the morning after Sunday night.
  const view = useRoutine({ from: startOfWeek(wanted), until: addDays(startOfWeek(wanted), 7) });
  if (!view?.window) return <Screen title="Routine" />;

  const { routine } = view;
  const monday = view.window.from;
  const selected = addDays(monday, weekday(wanted));
  const week = daysFrom(monday, 7).map((date) => ({
    date,
    AM: routineEntry(routine, date, 'AM'),
    PM: routineEntry(routine, date, 'PM'),
  }));
  const pick = (date: Day) => setPicked(date === today ? null : date);
  const empty = routine.assignments.length === 0 && monday === startOfWeek(today);
  const protocols = { icon: BookOpen, label: 'Protocols', onPress: () => navigation.navigate('Protocols') };

  return (
    <Screen
      title="Routine"
      action={largeText ? <IconButton {...protocols} /> : <Button kind="secondary" {...protocols} />}
    >
      {empty && (
        <Card tone="accent">
          <Heading>Let your shelf plan the week</Heading>
          <Text>
            Retinoid, exfoliation and recovery nights, with nothing that clashes. Or add steps yourself below.
          </Text>
          <Button
            icon={WandSparkles}
            label="Plan my cycle"
            onPress={() => navigation.navigate('PlanCycle')}
          />
        </Card>
      )}
      <Attention view={view} />
      <Card gap="sm" style={[styles.week, narrow && styles.wide]}>
        <Inline spread>
          <IconButton label="Previous week" icon={ChevronLeft} onPress={() => pick(addDays(wanted, -7))} />
          <Text variant="strong" aria-live="polite" maxFontSizeMultiplier={1.5}>
            {formatDay(monday)} – {formatDay(addDays(monday, 6))}
          </Text>
          <IconButton label="Next week" icon={ChevronRight} onPress={() => pick(addDays(wanted, 7))} />
        </Inline>
        <WeekGrid week={week} today={today} selected={selected} onSelect={pick} />
        <CycleLegend />
      </Card>
      <Section
        title={formatWeekday(selected)}
        action={picked !== null && <Button kind="quiet" label="Today" onPress={() => setPicked(null)} />}
        hint={selected < today ? 'A past day shows what was planned and ticked.' : undefined}
      >
        <RunCard routine={routine} date={selected} />
        {SLOTS.map((slot) => (
          <SlotCard key={selected + slot} entry={routineEntry(routine, selected, slot)} view={view} />
        ))}
        {selected < today && (
          <Button
            kind="secondary"
            label={`Plan next ${weekdayName(selected)}`}
            onPress={() => pick(addDays(today, (weekday(selected) - weekday(today) + 7) % 7 || 7))}
          />
        )}
      </Section>
      <Programmes routine={routine} offersPlan={!empty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  week: { padding: space.xs, paddingBottom: space.md },
  // Into the margins, so that each day is wide enough for a thumb on the smallest phone.
  wide: { marginHorizontal: space.xs - GUTTER, paddingHorizontal: 0 },
});
