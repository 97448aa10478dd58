import { rulesetVersion, type Grade } from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { regrade } from '../../data/grades';
import { useReference } from '../../data/reference';
import { Button } from '../../ui/Button';
import { formatDate } from '../../ui/format';
import { GradeBadge } from '../../ui/grade/GradeBadge';
import { Icon } from '../../ui/Icon';
import { Inline, List, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { changesBetween } from './changes';
import type { ReportProps } from './withReport';

/** Offers a new grade where the reference or the rules have moved on, and then shows what changed. */
export function Regrade({ report, locked }: ReportProps) {
  const outdated = report.grade.rulesetVersion !== rulesetVersion(useReference());
  const [before, setBefore] = useState<Grade | null>(null);
  const { mutate, isPending } = useMutation({
    mutationFn: (old: Grade) => regrade(report.product).then(() => setBefore(old)),
  });
  return (
    <>
      {outdated && (
        <Notice
          tone="accent"
          icon={RefreshCw}
          title="Our reference has been updated"
          text={`This report, from ${formatDate(new Date(report.createdAt))}, used an earlier one. Grading it again is free.`}
        >
          <Button label="Re-grade" busy={isPending} onPress={() => mutate(report.grade)} />
        </Notice>
      )}
      {before && (
        <WhatChanged before={before} after={report.grade} locked={locked} onClose={() => setBefore(null)} />
      )}
    </>
  );
}

interface Props {
  before: Grade;
  after: Grade;
  locked: boolean;
  onClose: () => void;
}

function WhatChanged({ before, after, locked, onClose }: Props) {
  const changes = changesBetween(before, after, locked);
  return (
    <Sheet title="What changed" onClose={onClose}>
      <Stack align="center">
        <Inline gap="lg">
          <GradeBadge letter={before.letter} size={56} />
          <Icon glyph={ArrowRight} color="muted" />
          <GradeBadge letter={after.letter} size={72} />
        </Inline>
      </Stack>
      {changes.length > 0 ? (
        <List>
          {changes.map(({ title, lines }) => (
            <Row key={title} title={title} detail={lines.join('\n')} />
          ))}
        </List>
      ) : (
        <Text centered>
          {locked
            ? 'The letter and the actives are the same.'
            : 'Nothing: the update does not move this grade.'}
        </Text>
      )}
      {locked && (
        <Text variant="small" color="muted" centered>
          Scores and doses are part of the full report.
        </Text>
      )}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
