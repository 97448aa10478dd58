import { StyleSheet, View } from 'react-native';
import { radius, useColors } from './theme';

/** Decoration: the text beside it gives the figure. */
export function ProgressBar({ share }: { share: number }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.line }]}>
      <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.round } });
