import { localDay } from '@skingrade/core';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useToday } from '../../data/clock';
import type { CoachMessage } from '../../data/coach/tables';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { formatWeekday } from '../../ui/routine/routine-format';
import { Text } from '../../ui/Text';
import { GUTTER, space } from '../../ui/theme';
import { Bubble, WaitingBubble } from './Bubble';
import { Suggestions } from './Suggestions';

interface Props {
  messages: CoachMessage[];
  /** The message that awaits its reply. */
  pending: string | undefined;
  /** Missing while nothing can be sent. */
  onAsk: ((question: string) => void) | undefined;
  /** Missing when the first message is on show. */
  onEarlier: (() => void) | undefined;
}

const dayOf = ({ createdAt }: CoachMessage) => localDay(new Date(createdAt));

export function Conversation({ messages, pending, onAsk, onEarlier }: Props) {
  const today = useToday();
  const scroller = useRef<ScrollView>(null);
  const latestTop = useRef(0);
  const isPaging = useRef(false);
  // The view stops at the last question, so that a long reply is read from its start.
  const showLatest = () => {
    if (!isPaging.current) scroller.current?.scrollTo({ y: latestTop.current - space.md, animated: false });
  };

  const rows = messages.map((message, index) => {
    const day = dayOf(message);
    const before = messages[index - 1];
    return (
      <Stack key={message.id}>
        {(!before || dayOf(before) !== day) && (
          <Text variant="caption" color="muted" centered>
            {day === today ? 'Today' : formatWeekday(day)}
          </Text>
        )}
        <Bubble {...message} />
      </Stack>
    );
  });
  const latest = pending === undefined ? rows.splice(-2) : [];
  const suggestions = messages.at(-1)?.suggestions ?? [];

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      aria-label="Conversation"
      role="log"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      onLayout={showLatest}
      onContentSizeChange={showLatest}
      contentContainerStyle={styles.content}
    >
      {onEarlier && (
        <Button
          kind="quiet"
          label="Show earlier messages"
          onPress={() => {
            isPaging.current = true;
            onEarlier();
          }}
        />
      )}
      {rows}
      <Stack
        key={pending ?? messages.at(-1)?.id}
        onLayout={({ nativeEvent }) => {
          latestTop.current = nativeEvent.layout.y;
          if (pending !== undefined) isPaging.current = false;
          showLatest();
        }}
      >
        {latest}
        {pending === undefined ? (
          onAsk && suggestions.length > 0 && <Suggestions questions={suggestions} onAsk={onAsk} />
        ) : (
          <>
            <Bubble role="user" text={pending} />
            <WaitingBubble />
          </>
        )}
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: GUTTER,
    paddingVertical: space.lg,
    gap: space.md,
  },
});
