import { activesForGoal, findActive, GOAL_LABELS, type Goal, type GoalEvidence } from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { profile, updateProfile } from '../../data/profile';
import { useReference } from '../../data/reference';
import { Card, Inline, Section } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { SkinProfileFields, type SkinProfile } from '../../ui/SkinProfileFields';
import { Tag } from '../../ui/Tag';
import { Heading, Text } from '../../ui/Text';

export function SkinScreen() {
  const stored = profile.useValue();
  // Shown at once, so that a second tap builds on the first before that is saved.
  const [chosen, setChosen] = useState<SkinProfile | null>(null);
  const save = useMutation({ mutationFn: updateProfile, onError: () => setChosen(null) });
  if (!stored) return null;
  const skin = chosen ?? stored;
  return (
    <Screen>
      <Text color="muted">
        Reports point out the actives that serve your goals, and those to go gently with on sensitive or dry
        skin. None of this changes a grade.
      </Text>
      <SkinProfileFields
        value={skin}
        onChange={(value) => {
          setChosen(value);
          save.mutate(value);
        }}
      />
      {skin.goals.length > 0 && (
        <Section
          title="What to look for"
          hint="An active helps only at a working dose, which is what a report checks."
        >
          {skin.goals.map((goal) => (
            <GoalCard key={goal} goal={goal} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

function GoalCard({ goal }: { goal: Goal }) {
  const reference = useReference();
  const names = (wanted: GoalEvidence) =>
    activesForGoal(goal).flatMap(({ activeId, evidence }) =>
      evidence === wanted ? (findActive(activeId, reference)?.name ?? []) : [],
    );
  const early = names('early');
  return (
    <Card gap="sm">
      <Heading level={3} variant="lead">
        {GOAL_LABELS[goal]}
      </Heading>
      <Text variant="small" color="muted">
        Tested for this in people
      </Text>
      <Inline wrap>
        {names('tested').map((name) => (
          <Tag key={name} tone="accent" label={name} />
        ))}
      </Inline>
      {early.length > 0 && (
        <Text variant="small" color="muted">
          Early evidence only: {early.join(', ')}.
        </Text>
      )}
    </Card>
  );
}
