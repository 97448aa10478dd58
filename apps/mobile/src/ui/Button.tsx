import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { radius, space, useColors, type ColorName } from './theme';
import { Touchable } from './Touchable';

const kinds = {
  primary: { text: 'onAccent', ground: 'accent' },
  secondary: { text: 'accent', ground: 'accentSoft' },
  danger: { text: 'bad', ground: 'badSoft' },
  quiet: { text: 'accent', ground: null },
} satisfies Record<string, { text: ColorName; ground: ColorName | null }>;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof kinds;
  icon?: Glyph;
  /** What a screen reader says, where the label alone is ambiguous. It should hold the label. */
  spokenLabel?: string;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({ label, onPress, kind = 'primary', icon, spokenLabel, busy, disabled }: Props) {
  const colors = useColors();
  const { text, ground } = kinds[kind];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={spokenLabel}
      style={[styles.button, ground && [styles.filled, { backgroundColor: colors[ground] }]]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon glyph={icon} color={text} />
      )}
      <Text variant="strong" color={text} centered>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  disabled,
}: Pick<Props, 'label' | 'onPress' | 'disabled'> & { icon: Glyph }) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} disabled={disabled} style={styles.icon}>
      <Icon glyph={icon} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.md,
  },
  filled: { minHeight: 52, paddingHorizontal: space.lg, paddingVertical: space.sm },
  icon: { alignItems: 'center', borderRadius: radius.round },
});
