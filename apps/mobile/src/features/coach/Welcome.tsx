import { EMPTY_COACH_CONTEXT, type CoachContext } from '@skingrade/core';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ScrollView, StyleSheet } from 'react-native';
import { sharesSummary } from '../../data/coach/tables';
import { Icon } from '../../ui/Icon';
import { List, Stack } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Heading, Text } from '../../ui/Text';
import { GUTTER, space } from '../../ui/theme';
import { Bubble } from './Bubble';
import { inBrief } from './Sharing';
import { startersFor } from './starters';
import { Suggestions } from './Suggestions';

interface Props {
  summary: CoachContext;
  onAsk: (question: string) => void;
}

/** Before the first message: what will be sent, and questions to begin with. */
export function Welcome({
  summary,
  onAsk,
  onSharing,
  online,
}: Props & { onSharing: () => void; online: boolean }) {
  const shares = sharesSummary.useValue();
  const brief = inBrief(summary);
  const sent = shares
    ? brief
      ? `It goes with ${brief}.`
      : 'As you add products and check-ins, a summary of them goes with it.'
    : 'It goes alone, with no summary of your data.';
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Stack gap="lg">
        <Text variant="lead">Ask about any active, or about the products on your own shelf.</Text>
        <List>
          <Row
            leading={<Icon glyph={ShieldCheck} color="accent" size={24} />}
            title="What a message sends"
            detail={`${sent} The server keeps nothing.`}
            onPress={onSharing}
          />
        </List>
      </Stack>
      <Suggestions
        questions={startersFor(shares ? summary : EMPTY_COACH_CONTEXT)}
        onAsk={onAsk}
        disabled={!online}
      />
    </ScrollView>
  );
}

/** What a free user sees: an example, and the questions that their own data would raise. */
export function Invitation({ summary, onAsk }: Props) {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <Stack gap="xs">
        <Heading>A coach that knows your shelf</Heading>
        <Text color="muted">What goes together, what to use tonight, and when to step up.</Text>
      </Stack>
      <Stack gap="sm">
        <Text variant="overline" color="muted">
          For example
        </Text>
        <Bubble role="user" text="Can I use my acid toner tonight?" />
        <Bubble
          role="assistant"
          text="Not tonight. Your serum has a retinoid and your toner has an AHA. Together they are likely to irritate."
        />
      </Stack>
      <Stack gap="sm">
        <Text variant="overline" color="muted">
          You could ask
        </Text>
        <Suggestions questions={startersFor(summary).slice(0, 2)} onAsk={onAsk} />
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'space-between', padding: GUTTER, gap: space.xl },
});
