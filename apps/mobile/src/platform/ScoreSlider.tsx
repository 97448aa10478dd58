import Slider from '@react-native-community/slider';
import { SCORE_WORDS, TOP_SCORE } from '../ui/routine/scores';
import { useColors } from '../ui/theme';
import type { ScoreSliderProps } from './ScoreSlider.types';

export function ScoreSlider({ label, value, onChange }: ScoreSliderProps) {
  const colors = useColors();
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: `${value}, ${SCORE_WORDS[value]}` }}
      value={value}
      maximumValue={TOP_SCORE}
      step={1}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accent}
      onValueChange={onChange}
    />
  );
}
