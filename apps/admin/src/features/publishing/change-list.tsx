import { Divider, Group, Stack, Text, Title } from '@mantine/core';
import { nameOf, SECTION_NOUNS, type Change } from '@skingrade/contract/admin';
import { Fragment, type ReactNode } from 'react';
import { FieldChanges } from '../../ui/field-changes';
import { ChangeTag } from '../../ui/tags';

interface ChangeListProps<C> {
  changes: readonly C[];
  aside?: (change: C) => ReactNode;
}

export function ChangeList<C extends Change>({ changes, aside }: ChangeListProps<C>) {
  return changes.map((change) => (
    <Fragment key={`${change.section}/${change.key}`}>
      <Divider color="var(--line)" />
      <Stack gap="xs">
        <Group justify="space-between" gap="xs">
          <Group gap="xs">
            <Title order={3}>{nameOf(change)}</Title>
            <Text size="sm" c="dimmed">
              {SECTION_NOUNS[change.section]}
            </Text>
            <ChangeTag change={change} />
          </Group>
          {aside?.(change)}
        </Group>
        {change.after && <FieldChanges before={change.before ?? {}} after={change.after} />}
      </Stack>
    </Fragment>
  ));
}
