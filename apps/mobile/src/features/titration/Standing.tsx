import {
  counted,
  daysBetween,
  describeTitrationStep,
  describeWeekdays,
  earliestStepUp,
  judgePeriod,
  LAST_LEVEL,
  nextUse,
  repeatDays,
  titrationLadder,
  type Day,
} from '@skingrade/core';
import Pause from 'lucide-react-native/icons/pause';
import { StyleSheet } from 'react-native';
import type { PlanView } from '../../data/routine/titration';
import { Icon, type Glyph } from '../../ui/Icon';
import { Card, Inline, Stack } from '../../ui/layout';
import { VERDICTS } from '../../ui/routine/retinoid';
import { formatDay, formatWeekday } from '../../ui/routine/routine-format';
import { Heading, Text } from '../../ui/Text';
import { useLargeText } from '../../ui/text-scale';
import { space, useColors, type Tone } from '../../ui/theme';
import { Ladder } from './Ladder';

/** A review is called a step-up only while the check-ins leave it heading for one. */
function reviewLabel({ plan, checkIns }: PlanView, firstStepUp: Day): string {
  if (plan.nightsPerWeek === LAST_LEVEL) return 'Final review';
  const { cause } = judgePeriod(plan, checkIns);
  const heading = firstStepUp === plan.nextStepAt && (cause === 'calm' || cause === 'fewCheckIns');
  return heading ? 'Next step-up' : 'Next review';
}

/** Where the plan stands: its level, the ladder, and the next dates that matter. */
export function Standing(view: PlanView) {
  const { routine, plan, product, checkIns, today } = view;
  const colors = useColors();
  const weekdays = repeatDays(routine, plan.productId, 'PM');
  const nextNight = nextUse(routine, plan.productId, today);
  const firstStepUp = earliestStepUp(plan, checkIns, today);
  return (
    <Card gap="none" style={styles.card}>
      <Stack gap="lg" style={[styles.part, { backgroundColor: colors.accentSoft }]}>
        <Stack gap="xs">
          <Text variant="overline" color="accent">
            {product.name}
          </Text>
          <Heading level={2} variant="display">
            {plan.nightsPerWeek} nights a week
          </Heading>
          <Why {...view} />
        </Stack>
        <Ladder today={today} rungs={titrationLadder(plan, firstStepUp)} />
      </Stack>
      {plan.state !== 'paused' && (
        <Inline wrap align="flex-start" gap="md" style={styles.part}>
          <Fact
            label="Next night"
            value={nextNight === today ? 'Tonight' : nextNight ? formatWeekday(nextNight) : 'None free'}
            detail={
              weekdays.length > 0
                ? describeWeekdays(weekdays).replace('every day', 'Every night')
                : 'No weekly nights'
            }
          />
          {plan.state === 'active' && (
            <Fact
              label={reviewLabel(view, firstStepUp)}
              value={formatWeekday(plan.nextStepAt)}
              detail={`In ${counted(daysBetween(today, plan.nextStepAt), 'day')}`}
            />
          )}
        </Inline>
      )}
    </Card>
  );
}

/** The pause, or the verdict that set the present level. */
function Why({ plan, today }: PlanView) {
  const last = plan.steps.at(-1);
  if (plan.state === 'paused') {
    return (
      <Status
        icon={Pause}
        tone="muted"
        text={`Paused since ${formatDay(plan.pauses.at(-1)?.from ?? today)}`}
      />
    );
  }
  if (last?.nightsAfter !== plan.nightsPerWeek) return null;
  const { word, ...look } = VERDICTS[last.outcome];
  return (
    <>
      <Status {...look} text={`${word} ${last.date === today ? 'today' : `on ${formatDay(last.date)}`}`} />
      <Text variant="small" color="muted">
        {describeTitrationStep(last).reason}
      </Text>
    </>
  );
}

const Status = ({ icon, tone, text }: { icon: Glyph; tone: Tone; text: string }) => (
  <Inline gap="xs">
    <Icon glyph={icon} color={tone} size={18} />
    <Text variant="strong" color={tone}>
      {text}
    </Text>
  </Inline>
);

function Fact({ label, value, detail }: Record<'label' | 'value' | 'detail', string>) {
  const alone = useLargeText();
  return (
    <Stack
      gap="none"
      accessible
      role="group"
      aria-label={`${label}: ${value}. ${detail}`}
      style={[styles.fact, alone && styles.alone]}
    >
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant="strong">{value}</Text>
      <Text variant="small" color="muted">
        {detail}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  part: { padding: space.lg },
  fact: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  alone: { flexBasis: '100%' },
});
