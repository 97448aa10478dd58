import { StyleSheet, View } from 'react-native';
import { ScoreSlider } from '../../platform/ScoreSlider';
import { Inline } from '../../ui/layout';
import { SCORE_WORDS, SCORES, type ScoreName } from '../../ui/routine/scores';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface Props {
  score: ScoreName;
  value: number;
  onChange: (value: number) => void;
}

/** A slider whose numbers can also be tapped. Keys go to the slider alone, so each score is one stop. */
export function ScoreField({ score, value, onChange }: Props) {
  const colors = useColors();
  const { label, hint } = SCORES[score];
  return (
    <View style={styles.field}>
      <Inline spread wrap align="flex-start" style={styles.heading}>
        <View style={styles.name}>
          <Text variant="strong">{label}</Text>
          <Text variant="small" color="muted">
            {hint}
          </Text>
        </View>
        <Text variant="lead" color="accent">
          {SCORE_WORDS[value]}
        </Text>
      </Inline>
      <View style={styles.overNumbers}>
        <View style={styles.slider}>
          <ScoreSlider label={label} value={value} onChange={onChange} />
        </View>
      </View>
      <Inline gap="none" role="radiogroup" aria-label={`${label} score`}>
        {SCORE_WORDS.map((word, level) => (
          <Touchable
            key={word}
            role="radio"
            tabIndex={-1}
            aria-label={`${label} ${level}, ${word}`}
            aria-checked={level === value}
            onPress={() => onChange(level)}
            style={styles.number}
          >
            <View style={[styles.disc, level === value && { backgroundColor: colors.accentSoft }]}>
              <Text variant="label" color={level === value ? 'accent' : 'muted'} maxFontSizeMultiplier={1.5}>
                {level}
              </Text>
            </View>
          </Touchable>
        ))}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: space.md, paddingHorizontal: space.xs },
  heading: { paddingHorizontal: space.md },
  name: { flexShrink: 1 },
  // From the middle of the first number to the middle of the last, and half a thumb further on each side.
  overNumbers: { marginHorizontal: `${50 / SCORE_WORDS.length}%` },
  slider: { marginHorizontal: -14, marginBottom: -space.xs },
  number: { flex: 1, minWidth: 0, alignItems: 'center' },
  disc: { width: 32, height: 32, borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
