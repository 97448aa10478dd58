import { counted, type Day } from '@skingrade/core';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SCALE_WIDTH } from '../../ui/chart/Lane';
import { Text } from '../../ui/Text';
import { space, textStyles, useColors } from '../../ui/theme';

const STROKE = 3;
const HEIGHT = 18;

interface Props {
  nights: readonly Day[];
  /** The days from which each level held. */
  levels: readonly { date: Day; nights: number }[];
  today: Day;
  xOf: (date: Day) => number;
}

/** A stroke for each retinoid night, over the scores of the same days. Those still to come are faint. */
export function NightsLane({ nights, levels, today, xOf }: Props) {
  const colors = useColors();
  const past = nights.filter((date) => date <= today);
  const strokes = (dates: readonly Day[]) =>
    dates.map((date) => `M${xOf(date)} ${STROKE}V${HEIGHT - STROKE}`).join('');
  const look = { stroke: colors.accent, strokeWidth: STROKE, strokeLinecap: 'round' } as const;
  return (
    <View accessible role="img" aria-label={`${counted(past.length, 'retinoid night')} up to today.`}>
      <Text variant="label" style={styles.title}>
        Retinoid nights
      </Text>
      <Svg width="100%" height={HEIGHT}>
        <Path d={strokes(past)} {...look} />
        <Path d={strokes(nights.filter((date) => date > today))} {...look} opacity={0.25} />
      </Svg>
      <View style={styles.levels}>
        {levels.map(({ date, nights: count }) => (
          <Text
            key={date}
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={1}
            style={[styles.level, { left: xOf(date) - STROKE / 2 }]}
          >
            {count}/week
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginLeft: -SCALE_WIDTH, marginBottom: space.sm },
  levels: { height: textStyles.caption.lineHeight },
  level: { position: 'absolute' },
});
