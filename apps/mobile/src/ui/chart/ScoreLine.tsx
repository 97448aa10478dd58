import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { TOP_SCORE } from '../scores';
import { textStyles, useColors, type Tone } from '../theme';
import type { Point } from './points';

interface Props {
  points: Point[];
  tone: Tone;
  /** The room for the scale's numbers, and the size of the plot beside it. */
  scaleWidth: number;
  width: number;
  height: number;
  /** The room above the plot, for a dot at the top of the scale. */
  headroom: number;
  /** Where a day lies, from the plot's left edge. */
  xOf: (day: number) => number;
}

/** Closer than this, dots would merge into a thick line. */
const DOT_ROOM = 4;

/** Kept in a file of its own, so that the web fetches the chart library only when a chart is shown. */
export default function ScoreLine({ points, tone, scaleWidth, width, height, headroom, xOf }: Props) {
  const colors = useColors();
  const data = points.map(({ day, value }, index) => ({
    value,
    spacing: xOf(points[index + 1]?.day ?? day) - xOf(day),
  }));
  const crowded = width / points.length < DOT_ROOM;
  return (
    <LineChart
      // The library does not redraw its line when only the spacing changes.
      key={JSON.stringify(data)}
      data={data}
      width={width}
      height={height}
      initialSpacing={xOf(points[0]?.day ?? 0)}
      endSpacing={DOT_ROOM}
      disableScroll
      color={colors[tone]}
      thickness={crowded ? 1.5 : 2}
      dataPointsColor={colors[tone]}
      dataPointsRadius={crowded ? 1.2 : 2.6}
      lineSegments={points.flatMap(({ gapAfter }, index) =>
        gapAfter ? { startIndex: index, endIndex: index + 1, thickness: 1, strokeDashArray: [1, 4] } : [],
      )}
      maxValue={TOP_SCORE}
      noOfSections={TOP_SCORE}
      roundToDigits={0}
      showFractionalValues={false}
      allowFontScaling={false}
      yAxisExtraHeight={headroom}
      overflowBottom={DOT_ROOM}
      rulesType="solid"
      rulesColor={colors.line}
      rulesLength={width}
      xAxisColor={colors.outline}
      xAxisLength={width}
      xAxisLabelsHeight={0}
      yAxisThickness={0}
      yAxisLabelWidth={scaleWidth}
      yAxisTextStyle={{ ...textStyles.caption, color: colors.muted }}
    />
  );
}
