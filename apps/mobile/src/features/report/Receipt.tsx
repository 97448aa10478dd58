import { formatPercent, TIER_EXPLANATIONS, type Grade, type GradeItem } from '@skingrade/core';
import type { ReactNode } from 'react';
import { useReference } from '../../data/reference';
import { Button } from '../../ui/Button';
import { DoseBar, doseText, spanText } from '../../ui/grade/DoseBar';
import { Card, Inline, List, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { StatusTag } from '../../ui/grade/StatusTag';
import { Heading, Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Studies } from '../../ui/grade/Studies';

const bases = { label: 'Basis: label', position: 'Basis: position in the list', unknown: 'Basis: unknown' };

interface Props {
  item: GradeItem;
  grade: Grade;
  onAddPercent: () => void;
}

export function Receipt({ item, grade, onAddPercent }: Props) {
  // Thresholds come from the stored grade. Only the background reading comes from today's reference.
  const active = useReference().actives.find(({ id }) => id === item.activeId);
  const { effectiveMin, effectiveMax, irritationMax, evidenceTier, estimatedFields } = item.thresholds;
  const guessedEnds = [
    estimatedFields.includes('effectiveMin') && 'lower',
    estimatedFields.includes('effectiveMax') && 'upper',
  ].filter(Boolean);
  const pregnancy = grade.cautions.find(
    ({ kind, activeIds }) => kind === 'pregnancy' && activeIds.includes(item.activeId),
  );
  const doubt =
    item.doubt ??
    (item.basis === 'unknown' ? 'If the pack prints a percentage, adding it settles this.' : null);

  return (
    <Stack gap="lg">
      <Stack gap="sm">
        <Inline spread wrap>
          <Heading>{item.name}</Heading>
          <StatusTag status={item.status} />
        </Inline>
        <Text>{item.reason}</Text>
      </Stack>
      <Card>
        <Text variant="display">{doseText(item)}</Text>
        <DoseBar item={item} />
      </Card>
      {doubt !== null && (
        <Notice tone="accent" title="We are not sure" text={doubt}>
          <Button label="Add the label’s percentage" onPress={onAddPercent} />
        </Notice>
      )}
      <List>
        <Fact title="Dose" value={bases[item.basis]}>
          {item.explanation}
          {item.range &&
            ` Four times in five the true dose would be ${spanText(...item.range)}. Our confidence is ${item.confidence}.`}
        </Fact>
        <Fact title="Effective range" value={spanText(effectiveMin, effectiveMax)}>
          {guessedEnds.length === 0 && 'Both ends come from published sources.'}
          {guessedEnds.length === 1 &&
            `The ${guessedEnds.join()} end is our estimate, not a published figure.`}
          {guessedEnds.length === 2 && 'Both ends are our estimates, not published figures.'}
          {irritationMax !== null &&
            ` Irritation is more likely above ${formatPercent(irritationMax)}${estimatedFields.includes('irritationMax') ? ' (estimated)' : ''}.`}
        </Fact>
        <Fact title="Evidence" value={`Tier ${evidenceTier}`}>
          {TIER_EXPLANATIONS[evidenceTier]}
        </Fact>
        <Fact title="Stability" value={stabilityOf(item)}>
          {[...item.instabilities.map(({ reason }) => reason), active?.stabilityNotes]
            .filter(Boolean)
            .join(' ')}
        </Fact>
      </List>
      {pregnancy && <Notice tone="caution" title="Pregnant or planning to be?" text={pregnancy.text} />}
      {active && <Studies studies={active.studies} />}
    </Stack>
  );
}

function stabilityOf({ instabilities }: GradeItem): string {
  if (instabilities.length === 0) return 'No problem seen in the list';
  return instabilities.some(({ penalised }) => penalised)
    ? 'At risk, which costs points'
    : 'A small risk, at no cost in points';
}

function Fact({ title, value, children }: { title: string; value: string; children: ReactNode }) {
  return (
    <Stack gap="xs" style={{ padding: space.lg }}>
      <Text variant="overline" color="muted">
        {title}
      </Text>
      <Text variant="strong">{value}</Text>
      <Text variant="small" color="muted">
        {children}
      </Text>
    </Stack>
  );
}
