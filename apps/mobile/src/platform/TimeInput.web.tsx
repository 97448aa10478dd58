import { useColorScheme } from 'react-native';
import { radius, space, textStyles, useColors } from '../ui/theme';
import type { TimeInputProps } from './TimeInput.types';

export function TimeInput({ label, value, onChange }: TimeInputProps) {
  const colors = useColors();
  const { fontFamily } = textStyles.display;
  return (
    <input
      type="time"
      required
      aria-label={label}
      // Left uncontrolled, since a time that is half typed has no value.
      defaultValue={value}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      onBlur={({ target }) => (target.value = value)}
      style={{
        alignSelf: 'center',
        maxWidth: '100%',
        boxSizing: 'border-box',
        padding: `${space.md}px ${space.lg}px`,
        font: `min(2.125rem, 11vw) ${fontFamily}`,
        colorScheme: useColorScheme() === 'dark' ? 'dark' : 'light',
        color: colors.ink,
        background: 'none',
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.md,
      }}
    />
  );
}
