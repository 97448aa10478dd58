import { describeOutlook, formatMeanScore, PERIOD_DAYS, periodProgress } from '@skingrade/core';
import type { PlanView } from '../../data/routine/titration';
import { Card, Divider, Inline, Section, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MeanGauge } from './MeanGauge';
import { PeriodDays } from './PeriodDays';

/** How the 14 days that decide the next step are going. */
export function Period({ plan, today, nights, checkIns }: PlanView) {
  const progress = periodProgress(plan, checkIns, today);
  const { checkIns: count, meanIrritation: mean } = progress.forecast;
  const reached = progress.days.filter(({ date }) => date <= today).length;
  const paused = plan.state === 'paused';
  return (
    <Section
      title="This period"
      action={
        <Text color="muted">
          {paused ? `${reached} of ${PERIOD_DAYS} days done` : `Day ${reached} of ${PERIOD_DAYS}`}
        </Text>
      }
    >
      <Card gap="lg">
        <Text variant="lead">
          {paused
            ? 'Paused days do not count. The period carries on when you resume.'
            : describeOutlook(progress)}
        </Text>
        {progress.days.length > 0 && <PeriodDays days={progress.days} today={today} nights={nights} />}
        <Divider />
        <Inline wrap align="flex-start" gap="md">
          <Figure value={String(count)} label="Check-ins so far" />
          <Figure value={mean === null ? '–' : formatMeanScore(mean)} label="Average irritation" />
        </Inline>
        <MeanGauge mean={mean} nights={plan.nightsPerWeek} />
      </Card>
    </Section>
  );
}

function Figure({ value, label }: { value: string; label: string }) {
  return (
    <Stack gap="none" grow accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="display">{value}</Text>
      <Text variant="small" color="muted">
        {label}
      </Text>
    </Stack>
  );
}
