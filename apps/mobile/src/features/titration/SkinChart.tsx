import { useNavigation } from '@react-navigation/native';
import {
  addDays,
  daysBetween,
  FIRST_LEVEL,
  PURGE_LABELS,
  purgeStatus,
  purgeWindow,
  type PurgeStatus,
} from '@skingrade/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { PlanView } from '../../data/routine/titration';
import { Button } from '../../ui/Button';
import { dayCount } from '../../ui/chart/points';
import { ScoreChart } from '../../ui/chart/ScoreChart';
import type { Glyph } from '../../ui/Icon';
import { Card, Divider, Inline, Section, Stack } from '../../ui/layout';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/theme';
import { NightsLane } from './NightsLane';

const STATUSES: Record<PurgeStatus, { tone: Tone; icon: Glyph; text: string }> = {
  inWindow: {
    tone: 'caution',
    icon: Hourglass,
    text: 'Some people see more breakouts in their first weeks on a retinoid. SkinGrade cannot tell whether that is what you have: if anything hurts or worries you, see a dermatologist.',
  },
  windowOver: {
    tone: 'muted',
    icon: CircleCheck,
    text: 'The first six weeks are behind you. If breakouts stay strong for five days in a row, SkinGrade will suggest seeing a dermatologist.',
  },
  referral: {
    tone: 'bad',
    icon: Stethoscope,
    text: 'This shows for 14 days from that check-in, and nothing steps up meanwhile.',
  },
};

export function SkinChart({ plan, today, chartFrom, nights, checkIns }: PlanView) {
  const navigation = useNavigation();
  const window = purgeWindow(plan);
  const status = purgeStatus(checkIns, plan, today);
  const { text, ...look } = STATUSES[status];
  const changes = plan.steps
    .filter(({ date, nightsBefore, nightsAfter }) => date >= chartFrom && nightsAfter !== nightsBefore)
    .map(({ date, nightsAfter }) => ({ date, nights: nightsAfter }));
  const levels =
    chartFrom === plan.startedAt ? [{ date: chartFrom, nights: FIRST_LEVEL }, ...changes] : changes;
  // A week past the window shows where its shading ends.
  const review = plan.state === 'complete' ? today : plan.nextStepAt;
  const until = [today, review, addDays(window.until, 7)].sort().pop() ?? today;
  return (
    <Section
      title="Your skin"
      action={<Button kind="quiet" label="Full history" onPress={() => navigation.navigate('History')} />}
    >
      <Card>
        <ScoreChart
          range={{ from: chartFrom, until }}
          checkIns={checkIns.filter(({ date }) => date >= chartFrom)}
          scores={['irritation', 'breakouts']}
          shaded={{ ...window, label: 'purge window' }}
          marks={changes.map(({ date }) => ({ dates: [date] }))}
        >
          {(xOf) => (
            <NightsLane
              nights={nights.filter((date) => date >= chartFrom && date <= until)}
              levels={levels}
              today={today}
              xOf={xOf}
            />
          )}
        </ScoreChart>
        <Divider />
        <Stack gap="sm">
          <Inline spread wrap>
            <Tag label={PURGE_LABELS[status]} {...look} />
            {status === 'inWindow' && (
              <Text variant="small" color="muted">
                Day {daysBetween(window.from, today) + 1} of {dayCount(window)}
              </Text>
            )}
          </Inline>
          <Text variant="small" color="muted">
            {text}
          </Text>
        </Stack>
      </Card>
    </Section>
  );
}
