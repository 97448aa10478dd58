import { GRADE_BANDS, type Letter } from '@skingrade/core';
import { StyleSheet } from 'react-native';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';

/** Places a letter among the five. It shows nothing that the letter does not, so it suits a locked report. */
export function LetterScale({ letter }: { letter: Letter }) {
  const colors = useColors();
  return (
    <Stack aria-hidden gap="xs">
      <Inline gap="xs">
        {GRADE_BANDS.map((band) => (
          <Stack
            key={band.letter}
            grow
            style={[styles.step, { backgroundColor: band.letter === letter ? colors.ink : colors.sunken }]}
          >
            <Text variant="label" color={band.letter === letter ? 'ground' : 'muted'} centered>
              {band.letter}
            </Text>
          </Stack>
        ))}
      </Inline>
      <Inline spread wrap>
        <Text variant="caption" color="muted">
          Likely to work
        </Text>
        <Text variant="caption" color="muted">
          Unlikely to work
        </Text>
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ step: { paddingVertical: space.xs, borderRadius: radius.sm } });
