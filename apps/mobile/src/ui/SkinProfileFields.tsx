import { GOAL_LABELS, SKIN_TYPE_LABELS, type Goal, type SkinType } from '@skingrade/core';
import { Chips, optionsOf, toggled } from './choices';

export interface SkinProfile {
  skinType: SkinType | null;
  goals: Goal[];
}

export function SkinProfileFields({
  value: { skinType, goals },
  onChange,
}: {
  value: SkinProfile;
  onChange: (value: SkinProfile) => void;
}) {
  return (
    <>
      <Chips
        label="Skin type"
        options={optionsOf(SKIN_TYPE_LABELS)}
        selected={skinType}
        onPress={(pressed) => onChange({ goals, skinType: pressed === skinType ? null : pressed })}
      />
      <Chips
        label="Goals"
        options={optionsOf(GOAL_LABELS)}
        selected={goals}
        onPress={(goal) => onChange({ skinType, goals: toggled(goals, goal) })}
      />
    </>
  );
}
