import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Stack } from './layout';
import { Heading, Text } from './Text';
import { radius, space, useColors } from './theme';

interface Props {
  icon: Glyph;
  title: string;
  text: string;
  /** What to do next. */
  children?: ReactNode;
}

/** What stands in place of content that is missing, offline or failed. */
export function EmptyState({ icon, title, text, children }: Props) {
  const colors = useColors();
  return (
    <Stack gap="xl" style={styles.state}>
      <Stack align="center">
        <View style={[styles.disc, { backgroundColor: colors.accentSoft }]}>
          <Icon glyph={icon} color="accent" size={32} />
        </View>
        <Heading centered>{title}</Heading>
        <Text color="muted" centered>
          {text}
        </Text>
      </Stack>
      {children && <Stack gap="sm">{children}</Stack>}
    </Stack>
  );
}

export function Loading({ label }: { label: string }) {
  return (
    <Stack align="center" style={styles.state}>
      <ActivityIndicator aria-label={label} size="large" color={useColors().accent} />
      <Text aria-hidden color="muted" centered>
        {label}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: space.xxl },
  disc: { padding: 20, borderRadius: radius.round },
});
