import { Group, Text } from '@mantine/core';
import { className, formatPercent, type Active } from '@skingrade/core';
import { DoseBar } from '../../ui/dose-bar';
import { Tag } from '../../ui/tags';
import { ActiveFields } from './active-fields';
import { EntryList } from './entry-list';
import { EntryPage } from './entry-page';

function EffectiveRange({ graded, effectiveMin, effectiveMax }: Active) {
  if (!graded || effectiveMin === null || effectiveMax === null) return <Tag>Not graded</Tag>;
  return (
    <Group gap="sm" style={{ rowGap: 0 }}>
      <DoseBar band={[effectiveMin, effectiveMax]} width={110} />
      <Text inherit span style={{ whiteSpace: 'nowrap' }}>
        {formatPercent(effectiveMin)} to {formatPercent(effectiveMax)}
      </Text>
    </Group>
  );
}

export function ActivesPage() {
  return (
    <EntryList
      section="actives"
      lead="The ingredients that are graded, with the doses at which they are shown to work. Edits wait in the draft until it is published."
      searchedWords={(active) => [active.name, className(active.class), ...active.inciAliases]}
      columns={() => [
        { title: 'Class', cell: (active) => className(active.class), minor: true },
        { title: 'Effective range', cell: (active) => <EffectiveRange {...active} /> },
        {
          title: 'Evidence',
          cell: ({ evidenceTier }) => evidenceTier && `Tier ${evidenceTier}`,
          minor: true,
        },
        { title: 'Studies', cell: ({ studies }) => studies.length, align: 'right', minor: true },
      ]}
    />
  );
}

const BLANK: Active = {
  id: '',
  name: '',
  class: '',
  graded: true,
  inciAliases: [],
  effectiveMin: null,
  effectiveMax: null,
  irritationMax: null,
  typicalUse: null,
  evidenceTier: null,
  phRange: null,
  estimatedFields: [],
  stability: [],
  stabilityNotes: '',
  nonActiveRole: null,
  pregnancyCaution: false,
  tradeSolution: null,
  studies: [],
};

export function ActivePage() {
  return <EntryPage section="actives" blank={BLANK} Fields={ActiveFields} />;
}
