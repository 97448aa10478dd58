import { className, foundPercents, type Active, type Reference } from '@skingrade/core';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useMemo, useState } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { Button, IconButton } from '../Button';
import { Field, FieldError } from '../Field';
import { Inline, Section, Stack } from '../layout';
import { Picker } from '../Picker';

interface Typed {
  activeId: string;
  percent: string;
  classTotal?: boolean;
}

interface Values {
  inciText: string;
  name: string;
  keepAsTyped: string[];
  percents: Typed[];
}

interface Props {
  reference: Reference;
  /** The actives that a percentage can be added for. */
  offered: readonly Active[];
}

/** The percentages found in the list and the name, and the user's own, for the form that a `FormProvider` gives. */
export function PercentFields({ reference, offered }: Props) {
  const { control } = useFormContext<Values>();
  const { value: typed, onChange } = useController({ control, name: 'percents' }).field;
  const errors = useFormState({ control, name: 'percents' }).errors.percents;
  const source = useDeferredValue(useWatch({ control, name: ['inciText', 'name', 'keepAsTyped'] }));
  const [inciText, name, keepAsTyped] = source;
  const found = useMemo(
    () => foundPercents({ inciText, name, keepAsTyped }, reference),
    [inciText, name, keepAsTyped, reference],
  );
  const [adding, setAdding] = useState(false);
  const [added, setAdded] = useState<string | null>(null);

  const ids = [...new Set([...found, ...typed].map(({ activeId }) => activeId))];
  const others = (activeId: string) => typed.filter((entry) => entry.activeId !== activeId);

  return (
    <Section title="Percentages on the label" hint="Optional. A printed figure beats our estimate.">
      {ids.map((activeId) => {
        const printed = found.find((entry) => entry.activeId === activeId);
        const index = typed.findIndex((entry) => entry.activeId === activeId);
        const own = typed[index];
        const title = printed?.name ?? reference.actives.find(({ id }) => id === activeId)?.name ?? activeId;
        const edit = (percent: string) =>
          onChange(
            own
              ? typed.map((entry) => (entry === own ? { ...own, percent } : entry))
              : [...typed, { activeId, percent, classTotal: printed?.classTotal }],
          );
        return (
          <Inline key={activeId} gap="xs" align="flex-start">
            <Stack grow>
              <Field
                label={`${title} (%)`}
                inputMode="decimal"
                autoFocus={activeId === added}
                value={own?.percent ?? String(printed?.percent)}
                placeholder={printed && String(printed.percent)}
                onChangeText={edit}
                hint={printed && `The ${printed.source} says ${printed.percent}%.`}
                error={errors?.[index]?.percent?.message}
              />
            </Stack>
            {own && (
              <Stack style={{ marginTop: 24 }}>
                <IconButton
                  label={`Remove your percentage for ${title}`}
                  icon={X}
                  onPress={() => onChange(others(activeId))}
                />
              </Stack>
            )}
          </Inline>
        );
      })}
      {errors?.message !== undefined && <FieldError message={errors.message} />}
      <Inline>
        <Button kind="quiet" icon={Plus} label="Add a percentage" onPress={() => setAdding(true)} />
      </Inline>
      {adding && (
        <Picker
          title="Which active?"
          options={offered
            .filter(({ id }) => !ids.includes(id))
            .map((active) => ({ value: active.id, label: active.name, detail: className(active.class) }))}
          onPick={(activeId) => {
            onChange([...typed, { activeId, percent: '' }]);
            setAdded(activeId);
          }}
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  );
}
