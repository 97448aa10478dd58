import { COACH_LIMITS } from '@skingrade/core';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, TextInput, type TextInputKeyPressEvent } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Inline } from '../../ui/layout';
import { FieldError } from '../../ui/Field';
import { scaledText } from '../../ui/text-scale';
import { radius, space, TARGET, textStyles, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface Props {
  text: string;
  onChange: (text: string) => void;
  onSend: () => void;
  online: boolean;
  /** A reply is awaited. The next message can be typed, but not sent. */
  busy: boolean;
}

export function Composer({ text, onChange, onSend, online, busy }: Props) {
  const colors = useColors();
  const excess = text.trim().length - COACH_LIMITS.messageLength;
  const canSend = online && !busy && text.trim() !== '' && excess <= 0;
  const send = () => canSend && onSend();

  // Only a browser reports the shift key. There Enter sends, and Shift+Enter starts a line.
  const sendOnEnter = (event: TextInputKeyPressEvent) => {
    const { key, shiftKey, isComposing } = event.nativeEvent as {
      key: string;
      shiftKey?: boolean;
      isComposing?: boolean;
    };
    if (key !== 'Enter' || shiftKey !== false || isComposing) return;
    event.preventDefault();
    send();
  };

  return (
    <>
      {excess > 0 && <FieldError message={`That is too long to send. Cut ${excess} of its characters.`} />}
      <Inline align="flex-end">
        <TextInput
          multiline
          aria-label="Message"
          aria-disabled={!online}
          editable={online}
          value={text}
          onChangeText={onChange}
          onKeyPress={sendOnEnter}
          onSubmitEditing={send}
          submitBehavior="submit"
          enterKeyHint="send"
          placeholder={online ? 'Ask a question' : 'Offline'}
          placeholderTextColor={colors.muted}
          style={scaledText([
            styles.input,
            GROWS_IN_A_BROWSER,
            {
              color: colors.ink,
              backgroundColor: online ? colors.surface : colors.sunken,
              borderColor: online ? colors.outline : colors.line,
            },
          ])}
        />
        <Touchable
          aria-label="Send"
          disabled={!canSend}
          onPress={send}
          style={[styles.send, { backgroundColor: colors.accent }]}
        >
          <Icon glyph={ArrowUp} color="onAccent" size={24} />
        </Touchable>
      </Inline>
    </>
  );
}

/** A phone's field grows with its text by itself, and ignores this. */
const GROWS_IN_A_BROWSER: object = { fieldSizing: 'content' };

const styles = StyleSheet.create({
  input: {
    ...textStyles.body,
    flex: 1,
    minHeight: TARGET,
    maxHeight: 3 * TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.md - 1,
    borderWidth: 1,
    borderRadius: TARGET / 2,
  },
  send: { alignItems: 'center', borderRadius: radius.round },
});
