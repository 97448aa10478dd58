import type { UseFormReturnType } from '@mantine/form';
import { CHOICES, labelOf } from '@skingrade/contract/admin';

const labelAt = (path: string) => labelOf(path.slice(path.lastIndexOf('.') + 1));

/** An input's label, value, error and change handler. */
export const bind = <Values>(form: UseFormReturnType<Values>, path: string) => ({
  label: labelAt(path),
  ...(form.getInputProps(path) as { error?: string; onChange: (eventOrValue: unknown) => void }),
});

export const bindCheckbox = <Values>(form: UseFormReturnType<Values>, path: string) => ({
  label: labelAt(path),
  ...form.getInputProps(path, { type: 'checkbox' }),
});

export const choices = ({ options }: { options: readonly (keyof typeof CHOICES)[] }) =>
  options.map((value) => ({ value, label: CHOICES[value] }));
