import { StyleSheet } from 'react-native';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface Props {
  questions: string[];
  onAsk: (question: string) => void;
  disabled?: boolean;
}

/** Questions to send with one tap. They stand on the user's side, since they become the user's words. */
export function Suggestions({ questions, onAsk, disabled }: Props) {
  const colors = useColors();
  return (
    <Inline wrap role="group" aria-label="Suggested questions" style={styles.all}>
      {questions.map((question) => (
        <Touchable
          key={question}
          disabled={disabled}
          onPress={() => onAsk(question)}
          style={[styles.one, { backgroundColor: colors.accentSoft }]}
        >
          <Text variant="label" color="accent">
            {question}
          </Text>
        </Touchable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  all: { justifyContent: 'flex-end' },
  one: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderBottomRightRadius: space.xs,
  },
});
