import { Checkbox, NativeSelect, SimpleGrid, Text, TextInput } from '@mantine/core';
import { CHOICES } from '@skingrade/contract/admin';
import { formatPercent, markerSchema, type Marker } from '@skingrade/core';
import { bind, bindCheckbox, choices } from '../../forms/bind';
import { DecimalField, NamesField } from '../../forms/fields';
import { Card } from '../../ui/page';
import { Tag } from '../../ui/tags';
import { EntryList } from './entry-list';
import { EntryPage, type FieldsProps } from './entry-page';

export function MarkersPage() {
  return (
    <EntryList
      section="markers"
      lead="Ingredients that are only used in small amounts. The first one in a list shows where the 1% line falls."
      searchedWords={(marker) => [marker.id, ...marker.names]}
      columns={() => [
        {
          title: 'Names on labels',
          minor: true,
          cell: ({ names }) => (
            <Text inherit lineClamp={2}>
              {names.join(' · ')}
            </Text>
          ),
        },
        {
          title: 'Highest use',
          cell: ({ maxPercent }) => formatPercent(maxPercent),
          align: 'right',
          minor: true,
        },
        { title: 'Source', cell: ({ kind }) => CHOICES[kind], width: 175, minor: true },
        {
          title: '1% line',
          cell: (marker) =>
            marker.useAsOnePercentLine ? <Tag tone="good">Marks it</Tag> : <Tag>Not used</Tag>,
        },
      ]}
    />
  );
}

function MarkerFields({ form, isNew }: FieldsProps<Marker>) {
  return (
    <Card title="Marker">
      <SimpleGrid cols={{ base: 1, md: 3 }}>
        <TextInput {...bind(form, 'id')} readOnly={!isNew} description="Such as sodium-benzoate." />
        <DecimalField {...bind(form, 'maxPercent')} most={100} description="Write 0.5 or 0,5." />
        <NativeSelect {...bind(form, 'kind')} data={choices(markerSchema.entries.kind)} />
      </SimpleGrid>
      <NamesField {...bind(form, 'names')} description="One a line." />
      <Checkbox
        {...bindCheckbox(form, 'useAsOnePercentLine')}
        description="Everything from it on is then taken to be at 1% or less."
      />
    </Card>
  );
}

const BLANK: Marker = { id: '', names: [], maxPercent: 1, kind: 'typical', useAsOnePercentLine: true };

export function MarkerPage() {
  return <EntryPage section="markers" blank={BLANK} Fields={MarkerFields} />;
}
