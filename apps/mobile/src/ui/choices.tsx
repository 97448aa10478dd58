import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Inline, Stack } from './layout';
import { Text } from './Text';
import { radius, space, useColors } from './theme';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export const optionsOf = <Value extends string>(labels: Record<Value, string>): Option<Value>[] =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));

interface ChipsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  /** One value or null for a single choice, and an array where several can be on. */
  selected: Value | null | readonly Value[];
  onPress: (value: Value) => void;
}

export function Chips<Value extends string | number>({
  label,
  options,
  selected,
  onPress,
}: ChipsProps<Value>) {
  const colors = useColors();
  const several = Array.isArray(selected);
  return (
    <Stack gap="sm">
      <Text variant="label">{label}</Text>
      <Inline wrap role={several ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map((option) => {
          const on = several ? selected.includes(option.value) : selected === option.value;
          return (
            <Touchable
              key={option.value}
              role={several ? 'checkbox' : 'radio'}
              aria-checked={on}
              onPress={() => onPress(option.value)}
              style={[
                styles.chip,
                {
                  backgroundColor: on ? colors.accentSoft : colors.surface,
                  borderColor: on ? colors.accent : colors.line,
                },
              ]}
            >
              {on && <Icon glyph={Check} color="accent" size={16} />}
              <Text variant="label" color={on ? 'accent' : 'ink'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Inline>
    </Stack>
  );
}

export const toggled = <Value,>(values: readonly Value[], value: Value): Value[] =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

interface CheckboxProps {
  label: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, detail, checked, onChange, disabled }: CheckboxProps) {
  const colors = useColors();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.checkbox}
    >
      <View
        style={[
          styles.box,
          checked
            ? { backgroundColor: colors.accent, borderColor: colors.accent }
            : { borderColor: colors.outline },
        ]}
      >
        {checked && <Icon glyph={Check} color="onAccent" size={18} />}
      </View>
      <Stack gap="none" grow>
        <Text>{label}</Text>
        {!!detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  box: {
    width: 26,
    height: 26,
    borderWidth: 1.5,
    borderRadius: radius.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
