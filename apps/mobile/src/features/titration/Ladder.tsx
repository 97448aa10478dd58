import { TITRATION_LEVELS, type LadderRung } from '@skingrade/core';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import { StyleSheet, View } from 'react-native';
import { dotted } from '../../ui/format';
import { Icon, type Glyph } from '../../ui/Icon';
import { Inline, Stack } from '../../ui/layout';
import { formatDay } from '../../ui/routine-format';
import { Text } from '../../ui/Text';
import { fonts, radius, space, useColors, type ColorName } from '../../ui/theme';

interface Look {
  ground?: ColorName;
  border: ColorName;
  ink: ColorName;
  icon?: Glyph;
  word: string;
}

const LOOKS: Record<LadderRung['standing'], Look> = {
  passed: { ground: 'accentSoft', border: 'accentSoft', ink: 'accent', icon: Check, word: 'Done' },
  current: { ground: 'accent', border: 'accent', ink: 'onAccent', icon: Moon, word: 'Now' },
  ahead: { border: 'outline', ink: 'ink', word: 'Earliest' },
  capped: { ground: 'sunken', border: 'sunken', ink: 'muted', icon: Lock, word: 'Capped' },
};

const heightOf = (nights: number) => 34 + nights * 13;

/** The four levels as stairs, each as tall as its nights. */
export function Ladder({ rungs }: { rungs: readonly LadderRung[] }) {
  const colors = useColors();
  return (
    <Inline gap="xs" align="flex-start">
      {rungs.map(({ nights, standing, date }) => {
        const { ground, border, ink, icon, word } = LOOKS[standing];
        const state = (standing !== 'ahead' || date) && word;
        return (
          <Stack
            key={nights}
            grow
            gap="xs"
            accessible
            role="img"
            aria-label={dotted(`${nights} nights a week`, state, date && formatDay(date))}
          >
            <View style={styles.column}>
              <View
                style={[
                  styles.stair,
                  { height: heightOf(nights), borderColor: colors[border] },
                  ground && { backgroundColor: colors[ground] },
                ]}
              >
                <Text color={ink} style={styles.number} maxFontSizeMultiplier={1}>
                  {nights}
                </Text>
                {icon && <Icon glyph={icon} color={ink} size={16} />}
              </View>
            </View>
            <Text variant="caption" color="muted" centered maxFontSizeMultiplier={1.3}>
              {state}
              {date && `\n${formatDay(date)}`}
            </Text>
          </Stack>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  column: { height: heightOf(Math.max(...TITRATION_LEVELS)), justifyContent: 'flex-end' },
  stair: {
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: space.xs,
    paddingBottom: space.sm,
    borderWidth: 1,
    borderRadius: radius.sm,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  number: { fontFamily: fonts.serif, fontSize: 26, lineHeight: 30 },
});
