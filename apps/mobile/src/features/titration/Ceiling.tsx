import { TITRATION_LEVELS, type TitrationLevel } from '@skingrade/core';
import { Stack } from '../../ui/layout';
import { Segments } from '../../ui/Segments';
import { Text } from '../../ui/Text';

const LABEL = 'The most nights a week';
const OPTIONS = TITRATION_LEVELS.map((value) => ({
  value,
  label: String(value),
  spokenLabel: `At most ${value} nights`,
}));

export function Ceiling({ value, onChange }: { value: number; onChange: (ceiling: TitrationLevel) => void }) {
  return (
    <Stack gap="sm">
      <Text variant="label">{LABEL}</Text>
      <Segments label={LABEL} options={OPTIONS} selected={value} onPress={onChange} />
      <Text variant="small" color="muted">
        The plan never goes above this. You do not have to reach every night.
      </Text>
    </Stack>
  );
}
