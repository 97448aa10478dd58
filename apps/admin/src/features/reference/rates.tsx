import { ActionIcon, Button, Group, NativeSelect, Text, TextInput } from '@mantine/core';
import {
  changedFields,
  entryOf,
  LABELS,
  problemsCausedBy,
  type Change,
  type Entries,
} from '@skingrade/contract/admin';
import { CURRENCIES, localDay, type Reference } from '@skingrade/core';
import { Plus, X } from 'lucide-react';
import { useState } from 'react';
import { editDraft, freshDraft, useDraft, type OpenDraft } from '../../data/draft';
import { bind } from '../../forms/bind';
import { EditorForm } from '../../forms/editor-form';
import { errorsOf } from '../../forms/errors';
import { DecimalField } from '../../forms/fields';
import { useEditor } from '../../forms/use-editor';
import { Page } from '../../ui/page';
import { Loaded } from '../../ui/states';
import { DataTable } from '../../ui/table';
import { ChangeTag } from '../../ui/tags';
import { toast } from '../../ui/toast';

/** Each currency is a field of the form, so two curators may update different rates at once. */
type Rates = Record<string, (Omit<Entries['exchangeRates'], 'perUsd'> & { perUsd: number | null }) | null>;

const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
const titleOf = (currency: string) => `${currency}, ${currencyNames.of(currency) ?? ''}`;

function ratesOf(reference: Reference | null): Rates {
  const currencies = [...CURRENCIES, ...(reference?.exchangeRates ?? []).map((rate) => rate.currency)];
  return Object.fromEntries(
    currencies.map((code) => [code, reference && entryOf(reference, 'exchangeRates', code)]),
  );
}

function changesOf(rates: Rates, base: Reference | null): Change[] {
  const before = ratesOf(base);
  return changedFields(before, rates).map((key) => ({
    section: 'exchangeRates',
    key,
    before: before[key] ?? null,
    after: rates[key] ?? null,
  }));
}

function RatesForm({ draft, onSaved }: { draft: OpenDraft; onSaved: () => void }) {
  const editor = useEditor<Reference, Rates>({
    loaded: draft.reference,
    valuesOf: ratesOf,
    check: (rates, base) =>
      errorsOf(
        problemsCausedBy(changesOf(rates, base), draft.reference).map(({ key, field, message }) => ({
          field: `${key}.${field}`,
          message,
        })),
        rates,
      ),
    save: async (rates, base) => {
      await editDraft(changesOf(rates, base));
      toast('The rates are saved to the draft.');
      onSaved();
    },
    reload: async () => (await freshDraft()).reference,
  });
  const { form } = editor;
  const today = localDay(new Date());
  const unused = CURRENCIES.filter((currency) => !form.values[currency]);
  const [picked, setPicked] = useState('');
  const next = unused.includes(picked) ? picked : unused[0];
  const [added, setAdded] = useState<string>();

  function add(currency: string) {
    form.setFieldValue(currency, { currency, perUsd: null, date: today });
    setAdded(currency);
  }

  const input = (currency: string, field: 'perUsd' | 'date') => ({
    ...bind(form, `${currency}.${field}`),
    label: undefined,
    'aria-label': `${currency}: ${LABELS[field]}`,
    disabled: currency === 'USD',
  });

  return (
    <EditorForm editor={editor} saveLabel="Save to draft">
      <DataTable
        label="Exchange rates"
        wraps
        rows={Object.keys(form.values).filter((currency) => form.values[currency])}
        keyOf={(currency) => currency}
        columns={[
          {
            title: LABELS.currency,
            whole: true,
            cell: (currency) => {
              const change = draft.changes.find(
                ({ section, key }) => section === 'exchangeRates' && key === currency,
              );
              return (
                <Group gap="xs">
                  <b>{currency}</b>
                  <Text inherit c="dimmed">
                    {currencyNames.of(currency)}
                  </Text>
                  {change && <ChangeTag change={change} />}
                </Group>
              );
            },
          },
          {
            title: LABELS.perUsd,
            width: 240,
            cell: (currency) => (
              <DecimalField
                {...input(currency, 'perUsd')}
                w={{ base: 96, md: 'auto' }}
                autoFocus={currency === added}
                onChange={(perUsd) => {
                  form.setFieldValue(`${currency}.date`, today);
                  input(currency, 'perUsd').onChange(perUsd);
                }}
              />
            ),
          },
          {
            title: LABELS.date,
            width: 200,
            cell: (currency) => <TextInput type="date" {...input(currency, 'date')} />,
          },
          {
            title: 'Remove',
            untitled: true,
            width: 64,
            cell: (currency) =>
              currency !== 'USD' && (
                <ActionIcon
                  variant="subtle"
                  size="lg"
                  aria-label={`Remove ${currency}`}
                  onClick={() => form.setFieldValue(currency, null)}
                >
                  <X size={18} />
                </ActionIcon>
              ),
          },
        ]}
      />
      {next && (
        <Group align="flex-end" gap="xs">
          <NativeSelect
            label="Another currency"
            data={unused.map((value) => ({ value, label: titleOf(value) }))}
            value={next}
            onChange={(event) => setPicked(event.currentTarget.value)}
          />
          <Button variant="default" leftSection={<Plus size={16} />} onClick={() => add(next)}>
            Add rate
          </Button>
        </Group>
      )}
    </EditorForm>
  );
}

export function RatesPage() {
  const [saves, setSaves] = useState(0);
  return (
    <Page
      key={saves}
      title="Exchange rates"
      lead="Dupes compare prices through these, each in units to 1 USD. A search by price leaves out products in a currency that has no rate. A rate that you change is dated today."
    >
      <Loaded query={useDraft()} fresh>
        {(draft) => <RatesForm draft={draft} onSaved={() => setSaves(saves + 1)} />}
      </Loaded>
    </Page>
  );
}
