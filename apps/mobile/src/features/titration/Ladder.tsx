import { addDays, LAST_LEVEL, localDate, type Day, type LadderRung } from '@skingrade/core';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import { dotted, formatDate } from '../../ui/format';
import { Icon, type Glyph } from '../../ui/Icon';
import { Inline, Stack } from '../../ui/layout';
import { formatDay } from '../../ui/routine/routine-format';
import { Text } from '../../ui/Text';
import { radius, space, useColors, type ColorName } from '../../ui/theme';

interface Look {
  bars: ColorName;
  faint?: boolean;
  ink: ColorName;
  icon?: Glyph;
  word: string;
}

const LOOKS: Record<LadderRung['standing'], Look> = {
  passed: { bars: 'accent', faint: true, ink: 'muted', icon: Check, word: 'From' },
  current: { bars: 'accent', ink: 'accent', word: 'Now' },
  ahead: { bars: 'surface', ink: 'ink', word: 'Earliest' },
  capped: { bars: 'surface', faint: true, ink: 'muted', icon: Lock, word: 'Capped' },
};

const BAR = 11;
const BAR_GAP = 3;

/** The four levels as stairs, with a bar for each night. It stands on the accent's soft ground. */
export function Ladder({ rungs, today }: { rungs: readonly LadderRung[]; today: Day }) {
  const colors = useColors();
  const dayOf = (date: Day) => (date < addDays(today, -180) ? formatDate(localDate(date)) : formatDay(date));
  return (
    <Inline align="flex-start">
      {rungs.map(({ nights, standing, date }) => {
        const { bars, faint, ink, icon, word } = LOOKS[standing];
        const notes = [(standing !== 'ahead' || date) && word, date && standing !== 'current' && dayOf(date)];
        return (
          <Stack
            key={nights}
            grow
            gap="none"
            align="center"
            accessible
            role="img"
            aria-label={dotted(`${nights} nights a week`, ...notes)}
          >
            <View style={[styles.stair, faint && styles.faint]}>
              {Array.from({ length: nights }, (_, night) => (
                <View key={night} style={[styles.bar, { backgroundColor: colors[bars] }]} />
              ))}
            </View>
            <Inline gap="xs">
              <Text variant="title" color={ink} maxFontSizeMultiplier={1.3}>
                {nights}
              </Text>
              {icon && <Icon glyph={icon} color={ink} size={14} />}
            </Inline>
            <Text
              variant="caption"
              color={standing === 'current' ? ink : 'muted'}
              centered
              maxFontSizeMultiplier={1.2}
            >
              {notes.filter(Boolean).join('\n')}
            </Text>
          </Stack>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  stair: {
    alignSelf: 'stretch',
    justifyContent: 'flex-end',
    gap: BAR_GAP,
    height: LAST_LEVEL * (BAR + BAR_GAP),
    marginBottom: space.sm,
  },
  faint: { opacity: 0.35 },
  bar: { height: BAR, borderRadius: radius.round },
});
