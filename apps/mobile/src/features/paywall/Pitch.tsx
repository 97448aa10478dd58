import Check from 'lucide-react-native/icons/check';
import { FREE_GRADES_PER_MONTH } from '@skingrade/core';
import { StyleSheet, View } from 'react-native';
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
  const ordered = [...benefits].sort((a, b) => Number(b.reason === reason) - Number(a.reason === reason));
  return (
    <Stack gap="lg">
      <Stack gap="sm">
        <Heading level={1}>{headline}</Heading>
        <Text color="muted">{text}</Text>
      </Stack>
      <Stack>
        {ordered.map(({ icon, title, detail }) => (
          <Inline key={title} gap="md">
            <View style={[styles.disc, { backgroundColor: colors.accentSoft }]}>
              <Icon glyph={icon} color="accent" />
            </View>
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
  `${FREE_GRADES_PER_MONTH} grades a month, with the letter and the actives`,
  'Dupes, your shelf, your routine and check-ins',
  'Every safety warning, on every product',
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

const styles = StyleSheet.create({ disc: { padding: space.md, borderRadius: radius.round } });
