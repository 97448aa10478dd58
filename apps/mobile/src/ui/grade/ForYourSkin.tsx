import {
  GOAL_LABELS,
  matchGoals,
  SKIN_TYPE_LABELS,
  skinCautions,
  STATUS_LABELS,
  type GoalMatch,
  type Grade,
} from '@skingrade/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { Icon } from '../Icon';
import { List, Section } from '../layout';
import { Notice } from '../Notice';
import { Row } from '../Row';
import type { SkinProfile } from '../SkinProfileFields';

interface Props {
  grade: Grade;
  skin: SkinProfile;
  /** A locked report names the actives, and says nothing of whether they work. */
  locked: boolean;
}

/** What a product means for the user's skin type and goals. Nothing shows where neither bears on it. */
export function ForYourSkin({ grade, skin: { skinType, goals }, locked }: Props) {
  const cautions = skinCautions(grade, skinType);
  const matches = grade.items.length > 0 ? matchGoals(grade, goals) : [];
  if (cautions.length + matches.length === 0) return null;
  return (
    <Section title="For your skin" hint="From your skin profile. It never changes the grade.">
      {skinType !== null && cautions.length > 0 && (
        <Notice tone="caution" title={`${SKIN_TYPE_LABELS[skinType]} skin`} text={cautions.join(' ')} />
      )}
      {matches.length > 0 && (
        <List>
          {matches.map((match) => (
            <GoalRow key={match.goal} match={match} locked={locked} />
          ))}
        </List>
      )}
    </Section>
  );
}

function GoalRow({ match: { goal, actives }, locked }: { match: GoalMatch; locked: boolean }) {
  const served = !locked && actives.some(({ item }) => item.status === 'working');
  const lines = actives.map(({ item, evidence }) => {
    const studied = evidence === 'tested' ? 'tested for this' : 'early evidence for this';
    const dose = item.status === 'working' ? 'working here' : `but ${STATUS_LABELS[item.status]} here`;
    return `${item.name}: ${studied}${locked ? '' : `, ${dose}`}`;
  });
  return (
    <Row
      leading={
        <Icon
          glyph={served ? CircleCheck : actives.length > 0 ? CircleDot : CircleDashed}
          color={served ? 'good' : 'muted'}
        />
      }
      title={GOAL_LABELS[goal]}
      detail={lines.join('\n') || 'None of the studies that we cite tested its actives for this.'}
    />
  );
}
