import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SCORE_WORDS, TOP_SCORE } from '../routine/scores';
import { Text } from '../Text';
import { space, textStyles, useColors, type Tone } from '../theme';
import { PLOT_TOP, SCORE_HEIGHT, type Point } from './points';

export const SCALE_WIDTH = 16;

const yOf = (score: number) => PLOT_TOP + (TOP_SCORE - score) * SCORE_HEIGHT;
const HEIGHT = yOf(0) + space.sm;

interface Props {
  points: Point[];
  tone: Tone;
  /** Of the plot, beside the scale. The other measures are from its left edge. */
  width: number;
  xOf: (day: number) => number;
  band: { left: number; right: number } | null;
  rules: number[];
  notches: number[];
}

/** One score's plot. Each kind of mark is a single path, so that a long range costs no more than a short one. */
export function Lane({ points, tone, width, xOf, band, rules, notches }: Props) {
  const colors = useColors();
  // The web fetches the chart library only now. Until it is in, and if that fails, the dots tell the same.
  const library = useQuery({
    queryKey: ['charts'],
    queryFn: () => import('./ScoreLine'),
    staleTime: Infinity,
  }).data;
  const across = (score: number) => `M0 ${yOf(score)}H${width}`;
  const upright = (x: number) => `M${x} ${PLOT_TOP}V${yOf(0)}`;
  return (
    <View style={styles.lane}>
      {SCORE_WORDS.map((_, score) => (
        <Text
          key={score}
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={1}
          style={[styles.number, { top: yOf(score) }]}
        >
          {score}
        </Text>
      ))}
      {width > 0 && (
        <View style={styles.plot}>
          <Svg width={width} height={HEIGHT}>
            {band && (
              <Path
                d={`${upright(band.left)}H${band.right}V${PLOT_TOP}z`}
                fill={colors.cautionSoft}
                opacity={0.7}
              />
            )}
            <Path d={SCORE_WORDS.map((_, score) => across(score)).join('')} stroke={colors.line} />
            <Path
              d={[
                across(0),
                ...rules.map(upright),
                ...notches.map((x) => `M${x} ${PLOT_TOP}v${space.sm}`),
              ].join('')}
              stroke={colors.outline}
              strokeWidth={0.75}
            />
            <Path
              d={points.map(({ day, value }) => `M${xOf(day)} ${yOf(value)}h0.01`).join('')}
              stroke={colors[tone]}
              strokeWidth={Math.max(3, Math.min(6, width / points.length - 1))}
              strokeLinecap="round"
            />
          </Svg>
          {library && points.length > 1 && (
            <View testID="score-line" style={StyleSheet.absoluteFill}>
              <library.ScoreLine points={points} color={colors[tone]} width={width} xOf={xOf} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { height: HEIGHT, pointerEvents: 'none' },
  number: { position: 'absolute', marginTop: -textStyles.caption.lineHeight / 2 },
  plot: { marginLeft: SCALE_WIDTH },
});
