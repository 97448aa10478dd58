import { useNavigation } from '@react-navigation/native';
import { Button } from '../../ui/Button';
import { DoseBar, doseText, spanText } from '../../ui/grade/DoseBar';
import { List, Section } from '../../ui/layout';
import { StatusTag } from '../../ui/grade/StatusTag';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { Pair, type Sides } from './Pair';
import { activesOf, openGrade, type Side } from './side';

const itemOf = (side: Side, activeId: string) =>
  openGrade(side)?.items.find((item) => item.activeId === activeId);

export function Actives({ sides }: { sides: Sides }) {
  const navigation = useNavigation();
  const actives = activesOf(sides);
  if (actives.length === 0) return <Text color="muted">Neither product has an active that we grade.</Text>;
  const locked = sides.some(({ detail }) => detail === 'locked');
  return (
    <Section
      title="Actives"
      hint={
        locked
          ? 'Premium shows each dose in both products, on one scale.'
          : 'Each pair of bars is on one scale. The band is the range that works.'
      }
    >
      <List>
        {actives.map(({ activeId, name }) => {
          const { thresholds } = itemOf(sides[0], activeId) ?? itemOf(sides[1], activeId) ?? {};
          const hint = thresholds && `Works at ${spanText(thresholds.effectiveMin, thresholds.effectiveMax)}`;
          return (
            <Pair key={activeId} title={name} hint={hint} sides={sides}>
              {(side, other) => <Dose activeId={activeId} side={side} other={other} />}
            </Pair>
          );
        })}
      </List>
      {locked && (
        <Button
          label="Upgrade to compare doses"
          onPress={() => navigation.navigate('Paywall', { reason: 'report' })}
        />
      )}
    </Section>
  );
}

function Dose({ activeId, side, other }: { activeId: string; side: Side; other: Side }) {
  const item = itemOf(side, activeId);
  if (item) {
    const beside = itemOf(other, activeId);
    return (
      <>
        {item.basis !== 'unknown' && <Text variant="lead">{doseText(item)}</Text>}
        <StatusTag status={item.status} />
        <DoseBar item={item} beside={beside && [beside]} compact />
      </>
    );
  }
  const grade = openGrade(side);
  const named = side.actives.some((active) => active.activeId === activeId);
  if (named && !grade) {
    return (
      <>
        <Text variant="lead">In it</Text>
        <Tag label="dose locked" />
      </>
    );
  }
  const helper = grade?.helpers.find((found) => found.activeId === activeId);
  const within = grade?.items.find(({ otherActiveIds }) => otherActiveIds.includes(activeId));
  let text = side.detail === 'unreadable' ? 'No list to read' : 'Not one of its actives';
  if (named) text = 'In it, and not graded';
  if (helper) text = `Only a helper: ${doseText(helper)}`;
  if (within) text = `Counted with ${within.name}`;
  return (
    <Text variant="small" color="muted">
      {text}
    </Text>
  );
}
