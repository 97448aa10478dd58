import {
  daysBetween,
  describeTitrationStep,
  LAST_LEVEL,
  nextUse,
  repeatDays,
  titrationLadder,
  type TitrationPlan,
} from '@skingrade/core';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import { StyleSheet } from 'react-native';
import type { PlanView } from '../../data/routine/titration';
import { counted } from '../../ui/format';
import { Card, Divider, Inline, Stack } from '../../ui/layout';
import { describeRepeat, formatDay, formatWeekday } from '../../ui/routine-format';
import { Tag } from '../../ui/Tag';
import { Heading, Text } from '../../ui/Text';
import { useLargeText } from '../../ui/text-scale';
import { Ladder } from './Ladder';

function nextStepLabel({ nightsPerWeek, ceiling }: TitrationPlan): string {
  if (nightsPerWeek === LAST_LEVEL) return 'Final review';
  return nightsPerWeek < ceiling ? 'Next step-up' : 'Next review';
}

/** Where the plan stands: its level, the ladder, and the next dates that matter. */
export function Standing({ routine, plan, product, today }: PlanView) {
  const weekdays = repeatDays(routine, plan.productId, 'PM');
  const nextNight = nextUse(routine, plan.productId, today);
  const pausedOn = plan.pauses.at(-1)?.from ?? today;
  const last = plan.steps.at(-1);
  const why = last?.nightsAfter === plan.nightsPerWeek && plan.state !== 'paused' && last;
  return (
    <Card gap="lg">
      <Stack gap="xs">
        <Text variant="overline" color="muted">
          {product.name}
        </Text>
        <Heading level={2} variant="display">
          {plan.nightsPerWeek} nights a week
        </Heading>
        {plan.state === 'paused' && <Tag icon={Pause} label={`Paused since ${formatDay(pausedOn)}`} />}
        {plan.state === 'complete' && <Tag tone="good" icon={Check} label="Complete" />}
        {why && (
          <Text variant="small" color="muted">
            Reviewed {why.date === today ? 'today' : formatDay(why.date)}. {describeTitrationStep(why).reason}
          </Text>
        )}
      </Stack>
      <Ladder today={today} rungs={titrationLadder(plan)} />
      {plan.state !== 'paused' && (
        <>
          <Divider />
          <Inline wrap align="flex-start" gap="md">
            <Fact
              label="Next night"
              value={nextNight === today ? 'Tonight' : nextNight ? formatWeekday(nextNight) : 'None free'}
              detail={
                weekdays.length > 0 ? describeRepeat('PM', weekdays).replace(/^e/, 'E') : 'No weekly nights'
              }
            />
            {plan.state === 'active' && (
              <Fact
                label={nextStepLabel(plan)}
                value={formatWeekday(plan.nextStepAt)}
                detail={`In ${counted(daysBetween(today, plan.nextStepAt), 'day')}`}
              />
            )}
          </Inline>
        </>
      )}
    </Card>
  );
}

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
  fact: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  alone: { flexBasis: '100%' },
});
