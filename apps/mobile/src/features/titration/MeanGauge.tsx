import { FIRST_LEVEL, LAST_LEVEL, MEAN_LIMITS } from '@skingrade/core';
import { StyleSheet, View } from 'react-native';
import { Inline } from '../../ui/layout';
import { TOP_SCORE } from '../../ui/routine/scores';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';

const { up, hold } = MEAN_LIMITS;
const DOT = 18;

/** The top level has none to step up to, and the first none below. */
function zonesAt(nights: number) {
  const sore = {
    tone: 'bad',
    width: TOP_SCORE - hold,
    label: nights === FIRST_LEVEL ? 'Take a break' : 'Step down',
    means: `over ${hold}`,
  } as const;
  if (nights === LAST_LEVEL)
    return [{ tone: 'good', width: hold, label: 'Finish', means: `0 to ${hold}` }, sore] as const;
  return [
    { tone: 'good', width: up, label: 'Step up', means: `0 to ${up}` },
    { tone: 'caution', width: hold - up, label: 'Hold', means: `to ${hold}` },
    sore,
  ] as const;
}

/** The irritation scale, cut where the verdict changes, with the period's average on it. */
export function MeanGauge({ mean, nights }: { mean: number | null; nights: number }) {
  const colors = useColors();
  const zones = zonesAt(nights);
  return (
    <View accessible role="img" aria-label={zones.map(({ label, means }) => `${label}: ${means}.`).join(' ')}>
      <Inline gap="none" align="flex-start">
        {zones.map(({ tone, width, label, means }) => (
          <View key={label} style={{ flex: width }}>
            <View
              style={[styles.zone, { backgroundColor: colors[`${tone}Soft`], borderColor: colors[tone] }]}
            />
            <Text variant="caption" color="muted" centered maxFontSizeMultiplier={1.3}>
              {label}
              {'\n'}
              {means}
            </Text>
          </View>
        ))}
      </Inline>
      {mean !== null && (
        <View
          style={[
            styles.dot,
            {
              left: `${(mean / TOP_SCORE) * 100}%`,
              backgroundColor: colors.ink,
              borderColor: colors.surface,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  zone: {
    height: 10,
    marginVertical: space.xs,
    marginHorizontal: 1,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    marginLeft: -DOT / 2,
    borderWidth: 2,
    borderRadius: radius.round,
  },
});
