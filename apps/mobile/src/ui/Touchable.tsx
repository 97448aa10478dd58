import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TARGET } from './theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and dimmed while pressed or disabled. */
export function Touchable({ style, role = 'button', disabled, ...rest }: Props) {
  // react-native-web presses on Space only for buttons, but Space is the key for every toggle.
  const toggles = role === 'checkbox' || role === 'radio' || role === 'switch';
  const keys = toggles && {
    onKeyDown: (event: Parameters<NonNullable<Props['onPress']>>[0] & { key: string }) => {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      rest.onPress?.(event);
    },
  };
  return (
    <Pressable
      {...rest}
      {...keys}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
        style,
        { opacity: disabled ? 0.45 : pressed ? 0.65 : 1 },
      ]}
    />
  );
}
