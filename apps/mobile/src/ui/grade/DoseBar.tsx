import { formatPercent, type Dose, type GradeItem } from '@skingrade/core';
import { StyleSheet, View } from 'react-native';
import { doseScale, type Dosed } from './dose-scale';
import { Inline, Stack } from '../layout';
import { Text } from '../Text';
import { radius, useColors } from '../theme';

export function doseText({ estimatedPercent, basis }: Pick<Dose, 'estimatedPercent' | 'basis'>): string {
  if (estimatedPercent === null) return 'dose unknown';
  return `${basis === 'label' ? '' : 'about '}${formatPercent(estimatedPercent)}`;
}

export const spanText = (low: number, high: number): string =>
  `${formatPercent(low)} to ${formatPercent(high)}`;

interface Props {
  item: Dosed & Pick<GradeItem, 'basis'>;
  /** Other doses to share the scale with, so that bars can be compared. */
  beside?: readonly Dosed[];
  /** Leaves out the axis and the key. */
  compact?: boolean;
}

/** The effective range as a band on a log scale, with the estimate and its likely range on top. */
export function DoseBar({ item, beside = [], compact }: Props) {
  const colors = useColors();
  const { ticks, place } = doseScale([item, ...beside]);
  const { effectiveMin, effectiveMax } = item.thresholds;
  const across = (low: number, high: number) =>
    ({ left: `${place(low)}%`, width: `${place(high) - place(low)}%` }) as const;
  const band = { backgroundColor: colors.goodSoft, borderColor: colors.good };
  const dot = { backgroundColor: colors.ink, borderColor: colors.surface };
  const labelled =
    ticks.length > 4 ? ticks.filter((_, index) => (ticks.length - 1 - index) % 2 === 0) : ticks;

  return (
    <Stack
      gap="xs"
      accessible
      role="img"
      aria-label={`Dose bar: ${doseText(item)}, against an effective range of ${spanText(effectiveMin, effectiveMax)}`}
    >
      <View style={[styles.plot, { height: compact ? 18 : 30 }]}>
        <View style={[styles.track, { backgroundColor: colors.line }]} />
        <View style={[styles.band, band, across(effectiveMin, effectiveMax)]} />
        {item.range && (
          <View style={[styles.whisker, { backgroundColor: colors.ink }, across(...item.range)]} />
        )}
        {item.estimatedPercent !== null && (
          <View style={[styles.dot, styles.placed, dot, { left: `${place(item.estimatedPercent)}%` }]} />
        )}
      </View>
      {!compact && (
        <>
          <View style={styles.axis}>
            {labelled.map((tick) => (
              <Text
                key={tick}
                variant="caption"
                color="muted"
                maxFontSizeMultiplier={1.2}
                style={[styles.tick, tickPlace(place(tick))]}
              >
                {formatPercent(tick)}
              </Text>
            ))}
          </View>
          <Inline wrap gap="md">
            <Key label="Effective range" swatch={[styles.swatch, band]} />
            {item.estimatedPercent !== null && <Key label="This product" swatch={[styles.dot, dot]} />}
            {item.range && (
              <Key label="Likely range" swatch={{ width: 14, height: 2, backgroundColor: colors.ink }} />
            )}
          </Inline>
        </>
      )}
    </Stack>
  );
}

function Key({ label, swatch }: { label: string; swatch: View['props']['style'] }) {
  return (
    <Inline gap="xs">
      <View style={swatch} />
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Inline>
  );
}

const TICK_WIDTH = 72;

function tickPlace(at: number) {
  if (at < 1) return { left: 0 };
  if (at > 99) return { right: 0, textAlign: 'right' } as const;
  return { left: `${at}%`, marginLeft: -TICK_WIDTH / 2, textAlign: 'center' } as const;
}

const styles = StyleSheet.create({
  plot: { justifyContent: 'center' },
  track: { height: 6, borderRadius: radius.round },
  band: { position: 'absolute', top: 0, bottom: 0, minWidth: 6, borderWidth: 1, borderRadius: 5 },
  whisker: { position: 'absolute', height: 2, borderRadius: radius.round },
  dot: { width: 16, height: 16, borderWidth: 2, borderRadius: radius.round },
  placed: { position: 'absolute', marginLeft: -8 },
  swatch: { width: 14, height: 14, borderWidth: 1, borderRadius: 4 },
  axis: { height: 24 },
  tick: { position: 'absolute', width: TICK_WIDTH },
});
