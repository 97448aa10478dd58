import { Text as NativeText, type TextProps } from 'react-native';
import { scaledText } from './text-scale';
import { textStyles, useColors, type ColorName } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'ink', centered, style, ...rest }: Props) {
  const colors = useColors();
  const limit = rest.allowFontScaling === false ? 1 : rest.maxFontSizeMultiplier;
  return (
    <NativeText
      {...rest}
      style={scaledText(
        [
          textStyles[variant],
          { color: colors[color], flexShrink: 1 },
          centered && { textAlign: 'center' },
          style,
        ],
        limit,
      )}
    />
  );
}

export function Heading({ level = 2, ...rest }: Props & { level?: 1 | 2 | 3 }) {
  const variant = ({ 1: 'display', 2: 'title', 3: 'strong' } as const)[level];
  // As on the platforms' own screens, text that is large already grows less, so that its words still fit a line.
  const limit = ({ 1: 1.3, 2: 1.6, 3: undefined } as const)[level];
  return <Text role="heading" aria-level={level} variant={variant} maxFontSizeMultiplier={limit} {...rest} />;
}
