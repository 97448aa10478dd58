import { Divider, Group, Stack, Text } from '@mantine/core';
import {
  formatPercent,
  STATUS_LABELS,
  type Grade,
  type GradeItem,
  type Reference,
  type Status,
} from '@skingrade/core';
import { useDeferredValue, useMemo } from 'react';
import { DoseBar } from '../../ui/dose-bar';
import { Card } from '../../ui/page';
import { LetterBadge, Tag, type Tone } from '../../ui/tags';
import { gradeOf, type ProductValues } from './product-values';

const STATUS_TONES: Record<Status, Tone> = {
  working: 'good',
  underDosed: 'caution',
  unstable: 'caution',
  decorative: 'bad',
  unknown: 'plain',
};

function Item({ name, status, basis, estimatedPercent, thresholds }: GradeItem) {
  const { effectiveMin, effectiveMax } = thresholds;
  const dose = estimatedPercent !== null && formatPercent(estimatedPercent);
  return (
    <Stack gap={4}>
      <Group justify="space-between" wrap="nowrap" gap="xs">
        <Text size="sm" fw={600}>
          {name}
        </Text>
        <Tag tone={STATUS_TONES[status]}>{STATUS_LABELS[status]}</Tag>
      </Group>
      <DoseBar band={[effectiveMin, effectiveMax]} estimate={estimatedPercent} width="100%" />
      <Text size="sm" c="dimmed">
        {dose && (basis === 'label' ? `${dose} on the label. ` : `About ${dose}. `)}
        Works from {formatPercent(effectiveMin)} to {formatPercent(effectiveMax)}.
      </Text>
    </Stack>
  );
}

function Report({ letter, score, verdict, items, helpers, ungraded, repairs, ingredients }: Grade) {
  const asides = {
    'Formula helpers': helpers.map(({ name }) => name),
    'Shown, not graded': ungraded.map(({ name }) => name),
    'Read as': repairs.map(({ from, to }) => `${from} → ${to}`),
    'Not recognised': ingredients.filter(({ name }) => name === null).map(({ text }) => text),
  };
  return (
    <>
      <Group wrap="nowrap" align="flex-start" role="status">
        <LetterBadge letter={letter} size={60} />
        <div>
          <Text fw={600}>{letter === 'none' ? 'No graded actives' : `${score} of 100`}</Text>
          <Text size="sm">{verdict}</Text>
        </div>
      </Group>
      {items.length > 0 && <Divider color="var(--line)" />}
      {items.map((item) => (
        <Item key={item.activeId} {...item} />
      ))}
      {Object.entries(asides).map(
        ([title, names]) =>
          names.length > 0 && (
            <Text key={title} size="sm" c="dimmed" lineClamp={6} style={{ overflowWrap: 'anywhere' }}>
              <b>{title}:</b> {names.join(' · ')}
            </Text>
          ),
      )}
    </>
  );
}

export function LiveGrade({ values, reference }: { values: ProductValues; reference: Reference }) {
  const settled = useDeferredValue(values);
  const result = useMemo(
    () => settled.inciText.trim() !== '' && gradeOf(settled, reference),
    [settled, reference],
  );
  return (
    <Card title="Live grade" lead={`By the published reference, ${reference.version}.`}>
      {result && result.ok ? (
        <Report {...result.grade} />
      ) : (
        <Text size="sm">
          {result ? result.error.message : 'Paste the ingredient list, and its grade appears here.'}
        </Text>
      )}
    </Card>
  );
}
