import { ApiError } from '@skingrade/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { askCoach } from '../../data/coach/conversation';

function problemOf(error: Error): string {
  if (!(error instanceof ApiError)) return error.message;
  const { failure } = error;
  return failure.kind === 'refused' && [401, 402, 429].includes(failure.status)
    ? failure.message
    : 'Coach unavailable, try again';
}

/** The message being typed or sent. One that fails goes back into the field, ahead of anything typed since. */
export function useAsking(lastId: string | undefined) {
  const [text, setText] = useState('');
  const asking = useMutation({
    mutationFn: (sent: { message: string; after: typeof lastId }) => askCoach(sent.message),
    meta: { showsOwnError: true },
    onSuccess: (reply) => AccessibilityInfo.announceForAccessibility(reply.text),
    onError: (_, { message }) => setText((since) => `${message} ${since}`.trim()),
  });
  const ask = (message: string) => asking.mutate({ message, after: lastId });
  return {
    text,
    setText,
    ask,
    sendTyped: () => {
      ask(text.trim());
      setText('');
    },
    // The stored exchange is on screen a moment before the request counts as ended.
    pending: asking.isPending && asking.variables.after === lastId ? asking.variables.message : undefined,
    problem: asking.error && problemOf(asking.error),
    remaining: asking.data?.remaining,
  };
}
