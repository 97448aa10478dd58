import {
  addDays,
  counted,
  daysBetween,
  formatMeanScore,
  meanScore,
  type Day,
  type SkinScores,
} from '@skingrade/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, Stack } from '../layout';
import { formatDay } from '../routine/routine-format';
import { SCORES, type ScoreName } from '../routine/scores';
import { Text } from '../Text';
import { useColors } from '../theme';
import { Lane, SCALE_WIDTH } from './Lane';
import { dayCount, daysPerPoint, pointsOf, type DayRange } from './points';

/** Keeps the first and last dots whole. */
const EDGE = 3;

interface Props {
  range: DayRange;
  /** In order of date, and within the range. */
  checkIns: readonly SkinScores[];
  scores: readonly ScoreName[];
  shaded?: DayRange & { label: string };
  /** Groups of marked days. The first of each has a rule through every lane, and the others a notch. */
  marks?: readonly { dates: Day[] }[];
  /** Draws what stands over the lanes, given where each day lies. */
  children?: (xOf: (date: Day) => number) => ReactNode;
}

function describeScore(checkIns: readonly SkinScores[], score: ScoreName): string {
  const last = checkIns.at(-1);
  if (!last) return `${SCORES[score].label}: no check-ins.`;
  const peak = checkIns.reduce((highest, one) => (one[score] >= highest[score] ? one : highest));
  return (
    `${SCORES[score].label} over ${counted(checkIns.length, 'check-in')}: ` +
    `average ${formatMeanScore(meanScore(checkIns, score) ?? 0)}, ` +
    `highest ${peak[score]} on ${formatDay(peak.date)}, latest ${last[score]}.`
  );
}

/** A lane for each score over the same days, so that equal scores never hide each other and colour is not needed. */
export function ScoreChart({ range, checkIns, scores, shaded, marks = [], children }: Props) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const days = dayCount(range);
  const weekly = daysPerPoint(range) > 1;
  const dayWidth = (width - 2 * EDGE) / days;
  const xOf = (day: number) => EDGE + (day + 0.5) * dayWidth;
  const xOfDate = (date: Day) => xOf(daysBetween(range.from, date));
  const shown = shaded && shaded.until >= range.from ? shaded : null;
  const plot = {
    width,
    xOf,
    band: shown && { left: xOfDate(shown.from) - dayWidth / 2, right: xOfDate(shown.until) + dayWidth / 2 },
    rules: marks.flatMap(({ dates }) => dates.slice(0, 1).map(xOfDate)),
    notches: marks.flatMap(({ dates }) => dates.slice(1).map(xOfDate)),
  };

  return (
    <Stack gap="sm">
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {children?.(xOfDate)}
      </View>
      {scores.map((score) => {
        const mean = meanScore(checkIns, score);
        return (
          <View
            key={score}
            accessible
            role="img"
            aria-label={describeScore(checkIns, score) + (weekly ? ' Drawn by the week.' : '')}
          >
            <Inline spread wrap>
              <Text variant="label">{SCORES[score].label}</Text>
              {mean !== null && (
                <Text variant="small" color="muted">
                  Average {formatMeanScore(mean)}
                </Text>
              )}
            </Inline>
            <Lane {...plot} points={pointsOf(checkIns, score, range)} tone={SCORES[score].tone} />
          </View>
        );
      })}
      <Inline spread style={styles.plot}>
        {[range.from, addDays(range.from, Math.floor(days / 2)), range.until].map((date, place) => (
          <Text key={place} variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
            {formatDay(date)}
          </Text>
        ))}
      </Inline>
      {shown && (
        <Inline>
          <View
            style={[styles.swatch, { backgroundColor: colors.cautionSoft, borderColor: colors.caution }]}
          />
          <Text variant="small" color="muted">
            Shaded: {shown.label}, {formatDay(shown.from)} to {formatDay(shown.until)}
          </Text>
        </Inline>
      )}
      {weekly && (
        <Text variant="small" color="muted">
          Each dot is a week’s average.
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  plot: { marginLeft: SCALE_WIDTH },
  swatch: { width: 22, height: 14, borderWidth: 1, borderRadius: 3 },
});
