import { Checkbox, Grid, Group, NativeSelect, SimpleGrid, Textarea } from '@mantine/core';
import { CHOICES, LABELS } from '@skingrade/contract/admin';
import { stabilityRuleSchema, type Active, type StabilityRule, type Study } from '@skingrade/core';
import { bind, bindCheckbox, choices } from '../../forms/bind';
import { DecimalField, OptionalTextField } from '../../forms/fields';
import { Repeated } from '../../forms/repeated';
import { Card } from '../../ui/page';
import { TwoLines } from '../../ui/table';
import type { FieldsProps } from './entry-page';

const BLANK_RULE: StabilityRule = {
  rule: 'requiresAnyOf',
  groups: [],
  onlyAboveOnePercentLine: false,
  anhydrousExempt: false,
  penalise: true,
  reason: '',
};

const ruleSummary = ({ rule, groups, reason }: StabilityRule) => (
  <TwoLines below={reason}>
    <b>
      {LABELS.rule} {CHOICES[rule]}: {groups.join(', ')}
    </b>
  </TwoLines>
);

export function StabilityFields({ form, reference }: FieldsProps<Active>) {
  return (
    <Card title="Stability" lead="A list that fails a rule gets the rule’s reason on its receipt.">
      <Textarea {...bind(form, 'stabilityNotes')} autosize minRows={2} />
      <Repeated
        form={form}
        field="stability"
        noun="rule"
        items={form.values.stability}
        blank={BLANK_RULE}
        summary={ruleSummary}
      >
        {(path, rule) => (
          <>
            <NativeSelect
              {...bind(form, `${path}.rule`)}
              data={choices(stabilityRuleSchema.entries.rule)}
              maw="20rem"
            />
            <Checkbox.Group {...bind(form, `${path}.groups`)}>
              <Group my={6}>
                {/* A group that no longer exists stays on offer, so that it can be unticked. */}
                {[...new Set([...Object.keys(reference.ingredientGroups), ...rule.groups])].map((group) => (
                  <Checkbox key={group} value={group} label={group} />
                ))}
              </Group>
            </Checkbox.Group>
            <Textarea {...bind(form, `${path}.reason`)} autosize />
            <SimpleGrid cols={{ base: 1, md: 3 }}>
              <Checkbox
                {...bindCheckbox(form, `${path}.penalise`)}
                description="Otherwise it is only a note."
              />
              <Checkbox
                {...bindCheckbox(form, `${path}.anhydrousExempt`)}
                description="A water-free formula passes."
              />
              <Checkbox
                {...bindCheckbox(form, `${path}.onlyAboveOnePercentLine`)}
                description="Traces of the groups do not count."
              />
            </SimpleGrid>
          </>
        )}
      </Repeated>
    </Card>
  );
}

const BLANK_STUDY: Study = { title: '', authors: null, year: null, journal: null, url: null, finding: '' };

const studySummary = ({ title, year, finding }: Study) => (
  <TwoLines below={finding}>
    <b>{title}</b> {year && `(${year})`}
  </TwoLines>
);

export function StudyFields({ form }: FieldsProps<Active>) {
  return (
    <Card title="Studies" lead="The evidence that receipts cite.">
      <Repeated
        form={form}
        field="studies"
        noun="study"
        items={form.values.studies}
        blank={BLANK_STUDY}
        summary={studySummary}
      >
        {(path) => (
          <>
            <Textarea {...bind(form, `${path}.title`)} autosize />
            <Grid>
              <Grid.Col span={{ base: 12, md: 6 }}>
                <OptionalTextField {...bind(form, `${path}.authors`)} />
              </Grid.Col>
              <Grid.Col span={{ base: 8, md: 4 }}>
                <OptionalTextField {...bind(form, `${path}.journal`)} />
              </Grid.Col>
              <Grid.Col span={{ base: 4, md: 2 }}>
                <DecimalField {...bind(form, `${path}.year`)} inputMode="numeric" />
              </Grid.Col>
            </Grid>
            <OptionalTextField {...bind(form, `${path}.url`)} inputMode="url" />
            <Textarea {...bind(form, `${path}.finding`)} autosize />
          </>
        )}
      </Repeated>
    </Card>
  );
}
