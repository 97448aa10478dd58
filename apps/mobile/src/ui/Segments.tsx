import { StyleSheet, View } from 'react-native';
import type { Option } from './choices';
import { Text } from './Text';
import { radius, space, useColors } from './theme';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly (Option<Value> & { spokenLabel?: string })[];
  selected: string | number;
  onPress: (value: Value) => void;
}

/** One choice among a few short ones, side by side. */
export function Segments<Value extends string | number>({ label, options, selected, onPress }: Props<Value>) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.sunken }]}>
      {options.map((option) => {
        const on = option.value === selected;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.spokenLabel}
            aria-checked={on}
            onPress={() => onPress(option.value)}
            style={[styles.segment, on && { backgroundColor: colors.surface, borderColor: colors.accent }]}
          >
            <Text variant="label" color={on ? 'accent' : 'muted'} centered maxFontSizeMultiplier={1.4}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.md },
  segment: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: space.xs / 2,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.md,
  },
});
