import { Text as NativeText, type TextProps } from 'react-native';
import { scaledText } from './text-scale';
import { textStyles, useColors, type ColorName } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  color?: ColorName;
  centered?: boolean;
}

/** As on the platforms' own screens, text that is large already grows less, so that its words still fit a line. */
const GROWTH: Partial<Record<keyof typeof textStyles, number>> = { display: 1.3, title: 1.6, lead: 1.8 };

export function Text({
  variant = 'body',
  color = 'ink',
  maxFontSizeMultiplier = GROWTH[variant],
  centered,
  style,
  ...rest
}: Props) {
  const colors = useColors();
  return (
    <NativeText
      {...rest}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={scaledText(
        [
          textStyles[variant],
          { color: colors[color], flexShrink: 1 },
          centered && { textAlign: 'center' },
          style,
        ],
        maxFontSizeMultiplier,
      )}
    />
  );
}

export function Heading({ level = 2, ...rest }: Props & { level?: 1 | 2 | 3 }) {
  const variant = ({ 1: 'display', 2: 'title', 3: 'strong' } as const)[level];
  return <Text role="heading" aria-level={level} variant={variant} {...rest} />;
}
