import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { TOP_SCORE } from '../routine/scores';
import { PLOT_TOP, SCORE_HEIGHT, type Point } from './points';

interface Props {
  points: Point[];
  color: string;
  width: number;
  /** Where a day lies, from the plot's left edge. */
  xOf: (day: number) => number;
}

/** The library clips its line at its zero, so ours stands this far above that. */
const LIFT = 0.25;

export function ScoreLine({ points, color, width, xOf }: Props) {
  const data = points.map(({ day, value }, index) => ({
    value: value + LIFT,
    spacing: xOf(points[index + 1]?.day ?? day) - xOf(day),
  }));
  return (
    <LineChart
      // The library does not redraw its line when only the spacing changes.
      key={JSON.stringify(data)}
      // As the second series, because each point of the first also gets a view for an axis label.
      data2={data}
      lineSegments2={points.flatMap(({ gapAfter }, index) =>
        gapAfter ? { startIndex: index, endIndex: index + 1, thickness: 1, strokeDashArray: [2, 3] } : [],
      )}
      color2={color}
      thickness={2}
      width={width}
      height={(TOP_SCORE + LIFT) * SCORE_HEIGHT}
      maxValue={TOP_SCORE + LIFT}
      initialSpacing={xOf(points[0]?.day ?? 0)}
      // Its line is drawn one point above its axis.
      yAxisExtraHeight={PLOT_TOP + 1}
      yAxisLabelWidth={0}
      yAxisThickness={0}
      xAxisLabelsHeight={0}
      disableScroll
      hideAxesAndRules
      hideDataPoints
    />
  );
}
