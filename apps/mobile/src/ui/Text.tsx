import { Text as NativeText, type TextProps } from 'react-native';
import { textStyles, useColors, type ColorName } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'ink', centered, style, ...rest }: Props) {
  const colors = useColors();
  return (
    <NativeText
      {...rest}
      style={[
        textStyles[variant],
        { color: colors[color], flexShrink: 1 },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

export function Heading({ level = 2, ...rest }: Props & { level?: 1 | 2 | 3 }) {
  const variant = ({ 1: 'display', 2: 'title', 3: 'strong' } as const)[level];
  return <Text role="heading" aria-level={level} variant={variant} {...rest} />;
}
