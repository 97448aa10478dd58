import type { Letter } from '@skingrade/core';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { fonts, useColors, type Tone } from '../theme';

const tones: Record<Letter, Tone> = {
  A: 'good',
  B: 'fair',
  C: 'caution',
  D: 'poor',
  F: 'bad',
  none: 'muted',
};

export function GradeBadge({ letter, size = 48 }: { letter: Letter; size?: number }) {
  const colors = useColors();
  const tone = tones[letter];
  return (
    <View
      accessible
      role="img"
      aria-label={letter === 'none' ? 'No grade' : `Grade ${letter}`}
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          borderWidth: size / 40,
          borderColor: colors[tone],
          backgroundColor: colors[`${tone}Soft`],
        },
      ]}
    >
      <Text
        color={tone}
        maxFontSizeMultiplier={1}
        // The serif's capitals sit high on their line.
        style={{
          fontFamily: fonts.serif,
          fontSize: size * 0.58,
          lineHeight: size * 0.7,
          marginTop: size * 0.12,
        }}
      >
        {letter === 'none' ? '–' : letter}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
