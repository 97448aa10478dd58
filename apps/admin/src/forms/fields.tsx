import { Group, Input, Textarea, TextInput, type TextareaProps, type TextInputProps } from '@mantine/core';
import { parseDecimal } from '@skingrade/core';
import { dequal } from 'dequal';
import { useId, useState, type ChangeEvent, type ReactNode } from 'react';

interface Bound<Value> {
  value?: Value;
  onChange: (value: Value) => void;
}

type FieldProps<Props, Value> = Omit<Props, 'value' | 'onChange'> & Bound<Value>;

/** Keeps the text as it was typed, for as long as it still means the form's value. */
function useTypedText<Value>(
  { value, onChange }: Bound<Value>,
  read: (text: string) => Value,
  write: (value?: Value) => string,
) {
  const [text, setText] = useState<string>();
  return {
    value: text !== undefined && dequal(read(text), value) ? text : write(value),
    onChange: ({ currentTarget }: ChangeEvent<HTMLInputElement | HTMLTextAreaElement>) => {
      setText(currentTarget.value);
      onChange(read(currentTarget.value));
    },
  };
}

/** Text that is no number stays text, so that the form's rules refuse it and `errorsOf` can say why. */
type Decimal = number | string | null;

const plainNumber = new Intl.NumberFormat('en', { useGrouping: false, maximumSignificantDigits: 15 });

/** `most` settles a spelling such as `1,250`: see `parseDecimal`. */
export function DecimalField({ most, ...props }: FieldProps<TextInputProps, Decimal> & { most?: number }) {
  const typed = useTypedText<Decimal>(
    props,
    (text) => {
      const parsed = parseDecimal(text, most);
      return parsed.ok ? parsed.value : text.trim() || null;
    },
    (value) => (typeof value === 'number' ? plainNumber.format(value) : (value ?? '')),
  );
  return <TextInput inputMode="decimal" autoComplete="off" {...props} {...typed} />;
}

interface RangeFieldProps extends Bound<[Decimal, Decimal] | null> {
  label: string;
  description?: string;
  most: number;
  error?: ReactNode;
}

/** Two numbers, or null while both are empty. */
export function RangeField({ label, description, most, error, value, onChange }: RangeFieldProps) {
  const id = useId();
  const [low, high] = value ?? [null, null];
  const set = (range: [Decimal, Decimal]) => onChange(range.every((end) => end === null) ? null : range);
  const end = (name: string) => ({
    'aria-label': `${label}, ${name}`,
    attributes: { input: { 'aria-describedby': `${id}-${error ? 'error' : 'description'}` } },
    placeholder: name,
    error: Boolean(error),
    most,
  });
  return (
    <Input.Wrapper id={id} label={label} labelElement="div" description={description} error={error}>
      <Group grow gap="xs" mb={5} wrap="nowrap">
        <DecimalField {...end('from')} value={low} onChange={(next) => set([next, high])} />
        <DecimalField {...end('to')} value={high} onChange={(next) => set([low, next])} />
      </Group>
    </Input.Wrapper>
  );
}

/** One name a line, since names hold commas. */
export function NamesField(props: FieldProps<TextareaProps, string[]>) {
  const typed = useTypedText<string[]>(
    props,
    (text) => [...new Set(text.split('\n').flatMap((line) => line.trim().toLowerCase() || []))],
    (names) => names?.join('\n') ?? '',
  );
  return <Textarea autosize minRows={3} maxRows={14} spellCheck={false} {...props} {...typed} />;
}

/** Text that is null while empty. */
export function OptionalTextField(props: FieldProps<TextInputProps, string | null>) {
  const typed = useTypedText<string | null>(
    props,
    (text) => text.trim() || null,
    (value) => value ?? '',
  );
  return <TextInput autoComplete="off" {...props} {...typed} />;
}
