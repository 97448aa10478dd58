import { useColorScheme } from 'react-native';
import { radius, space, TARGET, textStyles, useColors } from '../ui/theme';
import type { DateInputProps } from './DateInput.types';

export function DateInput({ label, value, latest, onChange }: DateInputProps) {
  const colors = useColors();
  return (
    <input
      type="date"
      required
      aria-label={label}
      // Left uncontrolled, since a date that is half typed has no value.
      defaultValue={value}
      max={latest}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      onBlur={({ target }) => (target.value = value)}
      style={{
        ...textStyles.body,
        lineHeight: 'normal',
        colorScheme: useColorScheme() === 'dark' ? 'dark' : 'light',
        minHeight: TARGET,
        boxSizing: 'border-box',
        padding: space.md,
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.md,
        color: colors.ink,
        backgroundColor: colors.surface,
      }}
    />
  );
}
