import { explainScore, GRADE_BANDS, type Grade } from '@skingrade/core';
import { GradeBadge } from '../../ui/grade/GradeBadge';
import { List, Section } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

export function ScoreSum({ grade }: { grade: Grade }) {
  const { rows, totalPoints, totalWeight, score, letter } = explainScore(grade);
  if (rows.length === 0) return <Text variant="lead">{grade.verdict}</Text>;
  return (
    <Section
      title="How the score adds up"
      hint="Each active scores up to 100. The better its evidence, the more it weighs."
    >
      <List>
        {rows.map(({ activeId, name, subscore, weight, points }) => (
          <Row
            key={activeId}
            title={name}
            detail={`Subscore ${subscore} × weight ${weight}`}
            trailing={<Text variant="strong">{points}</Text>}
          />
        ))}
        <Row
          title={`Score ${score}`}
          detail={`${totalPoints} points ÷ total weight ${totalWeight}`}
          trailing={<GradeBadge letter={letter} size={40} />}
        />
      </List>
      <Text variant="small" color="muted">
        {GRADE_BANDS.map((band) =>
          band.from > 0 ? `${band.letter} from ${band.from}` : `${band.letter} below that`,
        ).join(', ')}
        .
      </Text>
    </Section>
  );
}
