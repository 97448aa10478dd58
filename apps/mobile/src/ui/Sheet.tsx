import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from './Button';
import { Inline, Stack } from './layout';
import { Heading, Text } from './Text';
import { COLUMN_WIDTH, GUTTER, space, useColors } from './theme';
import { Toast } from './toast';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A panel that rises over the screen for as long as it is rendered. */
export function Sheet({ title, onClose, children }: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <View style={[styles.sheet, { backgroundColor: colors.ground }]}>
          <Inline spread style={styles.header}>
            <Heading>{title}</Heading>
            <IconButton label="Close" icon={X} onPress={onClose} />
          </Inline>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: GUTTER + insets.bottom }]}
          >
            {children}
          </ScrollView>
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
        <Toast />
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps extends Omit<Props, 'children'> {
  text: string;
  /** The label of the button that goes ahead. */
  action: string;
  onConfirm: () => void;
  busy?: boolean;
}

/** Asks before something that cannot be undone. */
export function Confirm({ title, text, action, onConfirm, onClose, busy }: ConfirmProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{text}</Text>
      <Stack gap="sm">
        <Button kind="danger" label={action} onPress={onConfirm} busy={busy} />
        <Button kind="quiet" label="Cancel" onPress={onClose} />
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that the sheet comes first for the keyboard's focus and still sits at the bottom.
  scrim: { flex: 1, flexDirection: 'column-reverse' },
  outside: { flex: 1, minHeight: 64 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  header: { paddingLeft: GUTTER, paddingRight: space.sm, paddingTop: space.md },
  content: { paddingHorizontal: GUTTER, paddingTop: space.sm, gap: space.lg },
});
