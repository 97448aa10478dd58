import { StyleSheet, useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';
import { browserScale } from './browser-scale';
import { COLUMN_WIDTH } from './theme';

/** Enlarges text in a browser as a phone's text size setting does, by at most `limit` times. */
export function scaledText(style: StyleProp<TextStyle>, limit?: number | null): StyleProp<TextStyle> {
  const scale = Math.min(browserScale, limit ?? Infinity);
  if (scale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}

/** True when text is so large for the window that things which stand side by side should stack. */
export function useLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, COLUMN_WIDTH) / (fontScale * browserScale) < 280;
}
