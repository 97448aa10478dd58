import { FREE_GRADES_PER_MONTH } from '@skingrade/core';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, useColorScheme } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Card, Inline, Stack } from '../../ui/layout';
import { Heading, Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import { benefits, type Reason } from './benefits';

interface Props {
  headline: string;
  text: string;
  /** The benefit to put first. */
  reason?: Reason;
}

/** Why the user is here, and what Premium gives. */
export function Pitch({ headline, text, reason }: Props) {
  const colors = useColors();
  // The dark palette's accent is too bright for a panel of this size.
  const [ground, ink] =
    useColorScheme() === 'dark' ? (['accentSoft', 'ink'] as const) : (['accent', 'onAccent'] as const);
  const ordered = [...benefits].sort((a, b) => Number(b.reason === reason) - Number(a.reason === reason));
  return (
    <Stack gap="lg" style={[styles.panel, { backgroundColor: colors[ground] }]}>
      <Stack gap="sm">
        <Heading level={1} color={ink} maxFontSizeMultiplier={1.4}>
          {headline}
        </Heading>
        <Text color={ink}>{text}</Text>
      </Stack>
      <Stack style={[styles.benefits, { backgroundColor: colors.surface }]}>
        {ordered.map(({ icon, title, detail }) => (
          <Inline key={title} gap="md">
            <Icon glyph={icon} color="accent" size={24} />
            <Stack gap="none" grow>
              <Text variant="strong">{title}</Text>
              <Text variant="small" color="muted">
                {detail}
              </Text>
            </Stack>
          </Inline>
        ))}
      </Stack>
    </Stack>
  );
}

const free = [
  `${FREE_GRADES_PER_MONTH} summary reports a month`,
  'Dupes, routine and check-ins',
  'Every safety warning',
];

export function AlwaysFree() {
  return (
    <Card gap="sm">
      <Heading level={2} variant="strong">
        Always free
      </Heading>
      {free.map((line) => (
        <Inline key={line} align="flex-start">
          <Icon glyph={Check} color="good" />
          <Text variant="small">{line}</Text>
        </Inline>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.lg, paddingTop: space.xl, borderRadius: radius.lg },
  benefits: { margin: -space.sm, marginTop: 0, padding: space.md, borderRadius: radius.md },
});
