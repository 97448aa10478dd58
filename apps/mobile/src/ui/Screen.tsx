import { HeaderHeightContext } from '@react-navigation/elements';
import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Inline, Stack } from './layout';
import { Heading, Text } from './Text';
import { GUTTER, space, useColors } from './theme';

interface Props {
  /** A large heading, for a screen that has no navigation bar. */
  title?: string;
  overline?: string;
  /** Stands beside the title. */
  action?: ReactNode;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** False where the content scrolls by itself, as a long list does. It then has no margins. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** Keeps content clear of the status bar, the home bar and the keyboard, and lets it scroll. */
export function Screen({ title, overline, action, footer, scroll = true, scrollRef, children }: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const inTab = use(TabBarLayoutContext) !== undefined;
  const headerHeight = use(HeaderHeightContext) ?? 0;
  const barHeight = inTab ? 0 : headerHeight;
  const bottom = inTab ? 0 : insets.bottom;

  const heading = title !== undefined && (
    <Inline spread align="flex-end" style={!scroll && styles.fixedHeading}>
      <Stack gap="xs" grow>
        {overline !== undefined && (
          <Text variant="overline" color="muted">
            {overline}
          </Text>
        )}
        <Heading level={1}>{title}</Heading>
      </Stack>
      {action}
    </Inline>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={barHeight}
      style={[styles.fill, { backgroundColor: colors.ground }]}
    >
      <View style={[styles.fill, { paddingTop: barHeight > 0 ? 0 : insets.top }]}>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: space.xxl + (footer ? 0 : bottom) }]}
          >
            {heading}
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, { paddingBottom: footer ? 0 : bottom }]}>
            {heading}
            {children}
          </View>
        )}
        {footer && (
          <Stack
            gap="sm"
            style={[styles.footer, { borderColor: colors.line, paddingBottom: space.md + bottom }]}
          >
            {footer}
          </Stack>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: GUTTER, gap: space.xl },
  fixedHeading: { padding: GUTTER, paddingBottom: space.md },
  footer: { paddingHorizontal: GUTTER, paddingTop: space.md, borderTopWidth: 1 },
});
