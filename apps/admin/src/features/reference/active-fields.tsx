import { Autocomplete, Checkbox, Group, NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import { LABELS } from '@skingrade/contract/admin';
import { estimatedFieldSchema, evidenceTierSchema, TIER_EXPLANATIONS, type Active } from '@skingrade/core';
import { useRef } from 'react';
import { bind, bindCheckbox } from '../../forms/bind';
import { DecimalField, NamesField, OptionalTextField, RangeField } from '../../forms/fields';
import { Card } from '../../ui/page';
import type { FieldsProps } from './entry-page';
import { StabilityFields, StudyFields } from './evidence-fields';

const idFrom = (name: string) => (name.toLowerCase().match(/[a-z0-9]+/g) ?? []).join('-');

function IdentityFields({ form, reference, isNew }: FieldsProps<Active>) {
  form.watch('name', ({ previousValue, value }) => {
    if (isNew && form.getValues().id === idFrom(previousValue)) form.setFieldValue('id', idFrom(value));
  });
  return (
    <Card title="Identity">
      <SimpleGrid cols={{ base: 1, md: 3 }}>
        <TextInput {...bind(form, 'name')} description="As reports show it." />
        <TextInput
          {...bind(form, 'id')}
          readOnly={!isNew}
          description="Stored grades refer to it, so it never changes."
        />
        <Autocomplete
          {...bind(form, 'class')}
          data={[...new Set(reference.actives.map((active) => active.class))].sort()}
          description="Actives of one class count as dupes. Pick one, or type a new one."
        />
      </SimpleGrid>
      <NamesField
        {...bind(form, 'inciAliases')}
        description="One a line. A name matches whole, in any letter case."
      />
      <OptionalTextField
        {...bind(form, 'nonActiveRole')}
        description="Such as “adjusts the pH”. If it has one, a trace of it is listed as a helper and not scored."
      />
      <Checkbox
        {...bindCheckbox(form, 'pregnancyCaution')}
        description="Shown on every report, locked ones too."
      />
    </Card>
  );
}

function DoseFields({ form }: Pick<FieldsProps<Active>, 'form'>) {
  const tier = form.values.evidenceTier;
  return (
    <Card title="Dose" lead="Write 0.5 or 0,5.">
      <Checkbox
        {...bindCheckbox(form, 'graded')}
        description="An ungraded active is shown and counts for conflicts, but gets no score."
      />
      <SimpleGrid cols={{ base: 1, md: 3 }}>
        <DecimalField
          {...bind(form, 'effectiveMin')}
          most={100}
          description="Under it, a dose is under-dosed."
        />
        <DecimalField
          {...bind(form, 'effectiveMax')}
          most={100}
          description="More is not shown to do more."
        />
        <DecimalField
          {...bind(form, 'irritationMax')}
          most={100}
          description="Leave it empty if there is none."
        />
        <RangeField {...bind(form, 'typicalUse')} most={100} description="Guides the dose estimate." />
        <RangeField {...bind(form, 'phRange')} most={14} description="Where it works and keeps." />
        <NativeSelect
          {...bind(form, 'evidenceTier')}
          data={[
            { value: '', label: 'None' },
            ...evidenceTierSchema.options.map((n) => ({ value: String(n), label: `Tier ${n}` })),
          ]}
          value={tier ?? ''}
          onChange={({ currentTarget }) =>
            form.setFieldValue(
              'evidenceTier',
              evidenceTierSchema.options[currentTarget.selectedIndex - 1] ?? null,
            )
          }
          description={tier ? TIER_EXPLANATIONS[tier] : 'Sets its weight in the score.'}
        />
      </SimpleGrid>
      <Checkbox.Group
        {...bind(form, 'estimatedFields')}
        description="Tick those that no source states. Receipts mark them."
      >
        <Group my="xs">
          {estimatedFieldSchema.options.map((field) => (
            <Checkbox key={field} value={field} label={LABELS[field].replace(' (%)', '')} />
          ))}
        </Group>
      </Checkbox.Group>
    </Card>
  );
}

function BlendFields({ form }: Pick<FieldsProps<Active>, 'form'>) {
  const { tradeSolution } = form.values;
  const unticked = useRef<Active['tradeSolution']>({ name: '', activeFraction: null, suspectLabelAbove: 1 });
  function toggle() {
    form.setFieldValue('tradeSolution', tradeSolution ? null : unticked.current);
    unticked.current = tradeSolution ?? unticked.current;
  }
  return (
    <Card title={LABELS.tradeSolution}>
      <Checkbox
        label="Labels often print the percentage of a blend that holds it"
        checked={tradeSolution !== null}
        onChange={toggle}
      />
      {tradeSolution && (
        <SimpleGrid cols={{ base: 1, md: 3 }}>
          <TextInput {...bind(form, 'tradeSolution.name')} label="Name of the blend" />
          <DecimalField
            {...bind(form, 'tradeSolution.activeFraction')}
            most={1}
            description="0.1 for a tenth. If empty, such a percentage is ignored."
          />
          <DecimalField {...bind(form, 'tradeSolution.suspectLabelAbove')} most={100} />
        </SimpleGrid>
      )}
    </Card>
  );
}

export function ActiveFields(props: FieldsProps<Active>) {
  return (
    <>
      <IdentityFields {...props} />
      <DoseFields form={props.form} />
      <StabilityFields {...props} />
      <BlendFields form={props.form} />
      <StudyFields {...props} />
    </>
  );
}
