import { abandonRun, counted, type Protocol, type ProtocolRun } from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useHistory } from '../../data/routine/check-ins';
import { changeRoutine } from '../../data/routine/store';
import { Button } from '../../ui/Button';
import { ScoreChart } from '../../ui/chart/ScoreChart';
import { Card, Inline, List, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { describeRun, formatDay } from '../../ui/routine/routine-format';
import { PlanCycleRow, TitrationRow } from '../../ui/routine/routine-rows';
import { SCORE_NAMES } from '../../ui/routine/scores';
import { Confirm } from '../../ui/Sheet';
import { Heading, Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';

interface Props {
  protocol: Protocol;
  run: ProtocolRun;
  day: number;
  followed: number[];
}

/** How far a run has come, with the way out of it, or the ways on once it has finished. */
export function RunProgress({ protocol, run, day, followed }: Props) {
  const active = run.state === 'active';
  return (
    <Stack>
      <Card gap="sm">
        <Inline spread wrap>
          <Heading>{active ? `Day ${day} of ${protocol.days}` : describeRun(run)}</Heading>
          {active && <Abandon protocol={protocol} run={run} />}
        </Inline>
        <ProgressBar share={day / protocol.days} />
        <Text variant="small" color="muted">
          {followed.length > 0
            ? `Every step ticked on ${counted(followed.length, 'day')}.`
            : 'A day gets a tick here once all its steps have one.'}
          {active && ` It ends on ${formatDay(run.endsAt)}.`}
        </Text>
      </Card>
      {!active && <Outcome run={run} />}
      {!active && <WaysOn run={run} />}
    </Stack>
  );
}

function Abandon({ protocol, run }: Pick<Props, 'protocol' | 'run'>) {
  const [asking, setAsking] = useState(false);
  const abandon = useMutation({
    mutationFn: () => changeRoutine((routine, today) => abandonRun(routine, run.id, today)),
    onSuccess: () => showToast('Protocol abandoned'),
  });
  const returning = run.setAside.length > 0 ? ', and those that it set aside come back' : '';
  return (
    <>
      <Button kind="quiet" label="Abandon" onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          title={`Abandon ${protocol.title}?`}
          text={`Its steps leave your calendar from today. Your own steps and past days stay${returning}.`}
          action="Abandon protocol"
          busy={abandon.isPending}
          onConfirm={abandon.mutate}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** The check-ins of the run's own days. */
function Outcome({ run }: Pick<Props, 'run'>) {
  const history = useHistory(run.startedAt, run.endsAt);
  if (!history || history.checkIns.length === 0) return null;
  return (
    <Card gap="sm">
      <Heading>How your skin did</Heading>
      <ScoreChart range={history.range} checkIns={history.checkIns} scores={SCORE_NAMES} />
    </Card>
  );
}

const WaysOn = ({ run }: Pick<Props, 'run'>) => (
  <List>
    <PlanCycleRow />
    {run.matches.some(({ activeClass }) => activeClass === 'retinoid') && <TitrationRow />}
  </List>
);
