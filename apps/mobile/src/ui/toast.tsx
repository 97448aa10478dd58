import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon';
import { Text } from './Text';
import { COLUMN_WIDTH, GUTTER, radius, space, useColors } from './theme';

interface Message {
  text: string;
  kind: 'done' | 'failed';
}

const SHOWN_MS = { done: 3000, failed: 9000 };

/** A sheet covers the app's own outlet and brings one of its own, so the latest one shows the message. */
const outlets: ((message: Message) => void)[] = [];

export function showToast(text: string, kind: Message['kind'] = 'done'): void {
  (kind === 'failed' ? outlets.at(-1) : outlets[0])?.({ text, kind });
  AccessibilityInfo.announceForAccessibility(text);
}

export function Toast() {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const [message, setMessage] = useState<Message | null>(null);

  useEffect(() => {
    outlets.push(setMessage);
    return () => void outlets.splice(outlets.indexOf(setMessage), 1);
  }, []);

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => setMessage(null), SHOWN_MS[message.kind]);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <View role="status" style={[styles.place, { top: top + space.sm }]}>
      {message && (
        <View
          style={[styles.toast, { backgroundColor: message.kind === 'failed' ? colors.bad : colors.ink }]}
        >
          <Icon glyph={message.kind === 'failed' ? CircleAlert : CircleCheck} color="ground" />
          <Text variant="label" color="ground">
            {message.text}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: GUTTER, right: GUTTER, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: '100%',
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
    maxWidth: COLUMN_WIDTH - 2 * GUTTER,
    padding: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
  },
});
