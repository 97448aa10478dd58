import { useNavigation } from '@react-navigation/native';
import { addDays, counted, localDate } from '@skingrade/core';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useToday } from '../../data/clock';
import { useHistory } from '../../data/routine/check-ins';
import { Button, IconButton } from '../../ui/Button';
import { ScoreChart } from '../../ui/chart/ScoreChart';
import { formatDate } from '../../ui/format';
import { Card, Inline, Stack } from '../../ui/layout';
import { SCORE_NAMES } from '../../ui/routine/scores';
import { Screen } from '../../ui/Screen';
import { Segments } from '../../ui/Segments';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { PastCheckIns } from './PastCheckIns';
import { startMarks } from './start-marks';
import { StartPins, StartsLegend } from './Starts';

const RANGES = [
  { value: 14, label: '14 days' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 364, label: 'Year' },
];

export function HistoryScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const [{ days, pagesBack }, setShown] = useState({ days: 30, pagesBack: 0 });
  const until = addDays(today, -days * pagesBack);
  const history = useHistory(addDays(until, 1 - days), until);
  if (!history) return <Screen />;

  const { range, checkIns, starts, hasEarlier } = history;
  if (checkIns.length === 0 && !hasEarlier && range.until === today) {
    return (
      <Screen>
        <EmptyState
          icon={ChartLine}
          title="No check-ins yet"
          text="Rate your skin each day, and see here how it changes as you start each product."
        >
          <Button label="Check in" onPress={() => navigation.navigate('CheckIn', undefined, { pop: true })} />
        </EmptyState>
      </Screen>
    );
  }

  const marks = startMarks(starts, range);
  const turn = (pages: number) => setShown({ days, pagesBack: pagesBack + pages });
  return (
    <Screen>
      <Stack>
        <Segments
          label="Range"
          options={RANGES}
          selected={days}
          onPress={(chosen) => setShown({ days: chosen, pagesBack: 0 })}
        />
        <Inline gap="none">
          <IconButton label="Earlier" icon={ChevronLeft} disabled={!hasEarlier} onPress={() => turn(1)} />
          <Stack gap="none" grow aria-live="polite">
            <Text variant="label" centered>
              {formatDate(localDate(range.from))} – {formatDate(localDate(range.until))}
            </Text>
            <Text variant="small" color="muted" centered>
              {checkIns.length > 0 ? counted(checkIns.length, 'check-in') : 'No check-ins on these days'}
            </Text>
          </Stack>
          <IconButton label="Later" icon={ChevronRight} disabled={pagesBack === 0} onPress={() => turn(-1)} />
        </Inline>
        <Card>
          <ScoreChart range={range} checkIns={checkIns} scores={SCORE_NAMES} marks={marks}>
            {(xOf) => marks.length > 0 && <StartPins marks={marks} xOf={xOf} />}
          </ScoreChart>
          {marks.length > 0 && <StartsLegend marks={marks} />}
        </Card>
      </Stack>
      {checkIns.length > 0 && <PastCheckIns key={range.from} checkIns={checkIns} />}
    </Screen>
  );
}
