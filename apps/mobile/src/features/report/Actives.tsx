import type { Grade } from '@skingrade/core';
import { DoseBar, doseText, spanText } from '../../ui/grade/DoseBar';
import { Inline, List, Section } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { StatusTag } from '../../ui/grade/StatusTag';
import { Text } from '../../ui/Text';

export function Actives({ grade: { items }, onOpen }: { grade: Grade; onOpen: (activeId: string) => void }) {
  if (items.length === 0) return null;
  return (
    <Section title="Actives">
      <List>
        {items.map((item) => (
          <Row key={item.activeId} title={item.name} onPress={() => onOpen(item.activeId)}>
            <Inline wrap>
              <StatusTag status={item.status} />
              {item.basis !== 'unknown' && (
                <Text variant="small">{`${doseText(item)}, by ${item.basis}`}</Text>
              )}
            </Inline>
            <DoseBar item={item} compact />
            <Text variant="caption" color="muted">
              Works at {spanText(item.thresholds.effectiveMin, item.thresholds.effectiveMax)}
              {item.thresholds.estimatedFields.some((field) => field.startsWith('effective')) &&
                ' (estimated)'}
              {item.doubt !== null && '. A close call: see why.'}
            </Text>
          </Row>
        ))}
      </List>
    </Section>
  );
}

export function Unscored({ grade: { helpers, ungraded } }: { grade: Grade }) {
  if (helpers.length + ungraded.length === 0) return null;
  return (
    <Section title="Also in it" hint="These neither raise nor lower the grade.">
      <List>
        {ungraded.map(({ activeId, name }) => (
          <Row
            key={activeId}
            title={name}
            detail="Not graded. It still counts when your routine is checked for conflicts."
          />
        ))}
        {helpers.map((helper) => (
          <Row key={helper.activeId} title={helper.name} detail={`${helper.role}: ${doseText(helper)}`} />
        ))}
      </List>
    </Section>
  );
}
