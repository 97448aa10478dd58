import { Text, TextInput } from '@mantine/core';
import type { Entries } from '@skingrade/contract/admin';
import { counted, type Reference } from '@skingrade/core';
import { bind } from '../../forms/bind';
import { NamesField } from '../../forms/fields';
import { Card } from '../../ui/page';
import { EntryList } from './entry-list';
import { EntryPage, type FieldsProps } from './entry-page';

const usersOf = (reference: Reference, group: string) =>
  reference.actives.filter((active) => active.stability.some((rule) => rule.groups.includes(group)));

export function GroupsPage() {
  return (
    <EntryList
      section="ingredientGroups"
      lead="Sets of ingredients that stability rules look for, such as antioxidants or pH adjusters."
      searchedWords={(group) => [group.id, ...group.names]}
      columns={(reference) => [
        {
          title: 'Names on labels',
          cell: ({ names }) => (
            <Text inherit lineClamp={2}>
              {names.join(' · ')}
            </Text>
          ),
        },
        {
          title: 'Used by',
          cell: ({ id }) => counted(usersOf(reference, id).length, 'active'),
          width: 120,
          minor: true,
          align: 'right',
        },
      ]}
    />
  );
}

function GroupFields({ form, reference, isNew }: FieldsProps<Entries['ingredientGroups']>) {
  const users = usersOf(reference, form.values.id).map((active) => active.name);
  return (
    <Card title="Group" lead={users.length > 0 && `The rules of these actives use it: ${users.join(', ')}.`}>
      <TextInput
        {...bind(form, 'id')}
        readOnly={!isNew}
        maw="20rem"
        description="One word, such as phAdjuster."
      />
      <NamesField {...bind(form, 'names')} description="One a line." />
    </Card>
  );
}

export function GroupPage() {
  return <EntryPage section="ingredientGroups" blank={{ id: '', names: [] }} Fields={GroupFields} />;
}
