import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors, type ColorName } from './theme';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

/** Decoration: the text or the control around it carries the meaning. */
export function Icon({ glyph: Shape, color = 'ink', size = 20 }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Shape color={colors[color]} size={size} strokeWidth={1.8} />
    </View>
  );
}
