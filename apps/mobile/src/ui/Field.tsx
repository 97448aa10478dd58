import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode, Ref } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from './Icon';
import { Inline, Stack } from './layout';
import { Text } from './Text';
import { scaledText } from './text-scale';
import { radius, space, TARGET, textStyles, useColors } from './theme';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** A control inside the input's right edge. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({ label, hint, error, accessory, style, ...input }: Props) {
  const colors = useColors();
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          placeholderTextColor={colors.muted}
          {...input}
          style={scaledText([
            styles.input,
            !!accessory && { paddingRight: TARGET },
            input.multiline && styles.multiline,
            {
              color: colors.ink,
              backgroundColor: colors.surface,
              borderColor: error ? colors.bad : colors.outline,
            },
            style,
          ])}
        />
        {!!accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      {error !== undefined ? (
        <FieldError message={error} />
      ) : (
        hint !== undefined && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}

export function FieldError({ message }: { message: string }) {
  return (
    <Inline accessible role="alert" align="flex-start">
      <Icon glyph={CircleAlert} color="bad" size={18} />
      <Text variant="small" color="bad">
        {message}
      </Text>
    </Inline>
  );
}

/** A `Field` bound to a text value of a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Props & { control: Control<Values, unknown, Output>; name: FieldPathByValue<Values, string> }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      {...rest}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...textStyles.body,
    minHeight: TARGET,
    borderWidth: 1,
    borderRadius: radius.md,
    paddingHorizontal: space.md,
    paddingVertical: space.md,
  },
  accessory: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
  multiline: { minHeight: 140, maxHeight: 260, verticalAlign: 'top' },
});
