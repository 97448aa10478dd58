import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { CoachMessage } from '../../data/coach/tables';
import { Icon } from '../../ui/Icon';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, useColors, type ColorName } from '../../ui/theme';

interface FrameProps {
  side: 'left' | 'right';
  ground: ColorName;
  /** What a screen reader says for the whole bubble. */
  spoken: string;
  children: ReactNode;
}

function Frame({ side, ground, spoken, children }: FrameProps) {
  const colors = useColors();
  const borderColor = ground === 'surface' ? colors.line : colors[ground];
  return (
    <Stack
      accessible
      role="article"
      aria-label={spoken}
      gap="sm"
      style={[styles.bubble, styles[side], { backgroundColor: colors[ground], borderColor }]}
    >
      {children}
    </Stack>
  );
}

/** Replies are plain text, in which a line may begin with a bullet or a number. */
function Paragraph({ text }: { text: string }) {
  return (
    <Stack gap="xs">
      {text.split('\n').map((line, index) => {
        const [, mark, rest = line] = /^(•|\d+\.) (.*)/.exec(line) ?? [];
        return (
          <Inline key={index} align="flex-start">
            {mark && (
              <Text variant="strong" color="accent" style={[styles.mark, mark !== '•' && styles.number]}>
                {mark}
              </Text>
            )}
            <Text selectable>{rest}</Text>
          </Inline>
        );
      })}
    </Stack>
  );
}

export function Bubble({ role, text, kind, topic }: Pick<CoachMessage, 'role' | 'text' | 'kind' | 'topic'>) {
  if (role === 'user') {
    return (
      <Frame side="right" ground="accent" spoken={`You: ${text}`}>
        <Text selectable color="onAccent">
          {text}
        </Text>
      </Frame>
    );
  }
  const isUrgent = topic !== 'clinician';
  return (
    <Frame side="left" ground={kind === 'referral' ? 'badSoft' : 'surface'} spoken={`Coach: ${text}`}>
      {kind === 'referral' && (
        <Inline>
          <Icon glyph={isUrgent ? Siren : Stethoscope} color="bad" />
          <Text variant="strong" color="bad">
            {isUrgent ? 'Get help now' : 'Please see a doctor'}
          </Text>
        </Inline>
      )}
      {text.split('\n\n').map((paragraph, index) => (
        <Paragraph key={index} text={paragraph} />
      ))}
    </Frame>
  );
}

export function WaitingBubble() {
  return (
    <Frame side="left" ground="surface" spoken="The coach is answering">
      <Inline>
        <ActivityIndicator aria-hidden color={useColors().accent} />
        <Text color="muted">Answering…</Text>
      </Inline>
    </Frame>
  );
}

const styles = StyleSheet.create({
  bubble: { paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: radius.lg, borderWidth: 1 },
  left: { alignSelf: 'flex-start', maxWidth: '94%', borderBottomLeftRadius: space.xs },
  right: { alignSelf: 'flex-end', maxWidth: '84%', borderBottomRightRadius: space.xs },
  mark: { flexShrink: 0 },
  number: { minWidth: space.lg },
});
