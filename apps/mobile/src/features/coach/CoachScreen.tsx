import { useNavigation } from '@react-navigation/native';
import { counted } from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { clearConversation, useMessages } from '../../data/coach/conversation';
import { useSummary } from '../../data/coach/summary';
import { usePremium } from '../../data/account/entitlement';
import { useOnline } from '../../data/network';
import { Button, IconButton } from '../../ui/Button';
import { FieldError } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { Inline } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Confirm } from '../../ui/Sheet';
import { Loading } from '../../ui/states';
import { Text } from '../../ui/Text';
import { GUTTER, space, useColors } from '../../ui/theme';
import { Composer } from './Composer';
import { Conversation } from './Conversation';
import { SharingSheet } from './Sharing';
import { useAsking } from './useAsking';
import { useCramped } from './useCramped';
import { Invitation, Welcome } from './Welcome';

const PAGE = 40;
const FEW_LEFT = 10;

function Banner() {
  return (
    <Inline role="note" style={[styles.banner, { backgroundColor: useColors().sunken }]}>
      <Icon glyph={Stethoscope} color="muted" size={18} />
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
        Educational, not medical advice. The coach does not diagnose or treat: for skin concerns, see a
        dermatologist.
      </Text>
    </Inline>
  );
}

function Footer({ asking, online }: { asking: ReturnType<typeof useAsking>; online: boolean }) {
  const { problem, remaining = Infinity } = asking;
  const note = online
    ? remaining <= FEW_LEFT && `${counted(remaining, 'message')} left today`
    : 'The coach needs a connection.';
  return (
    <>
      {problem !== null && online && <FieldError message={problem} />}
      {note && (
        <Text role="status" variant="small" color="muted" centered>
          {note}
        </Text>
      )}
      <Composer
        text={asking.text}
        onChange={asking.setText}
        onSend={asking.sendTyped}
        online={online}
        busy={!!asking.pending}
      />
    </>
  );
}

export function CoachScreen() {
  const navigation = useNavigation();
  const [count, setCount] = useState(PAGE);
  const [sheet, setSheet] = useState<'sharing' | 'clear' | null>(null);
  const [premium, online, summary, found] = [usePremium(), useOnline(), useSummary(), useMessages(count + 1)];
  const asking = useAsking(found?.at(-1)?.id);
  const cramped = useCramped();
  const close = () => setSheet(null);
  const clear = useMutation({ mutationFn: clearConversation, onSuccess: close });

  if (premium === undefined || !summary || !found) {
    return (
      <Screen title="Coach">
        <Loading label="Opening the coach" />
      </Screen>
    );
  }

  const messages = found.slice(-count);
  const upgrade = () => navigation.navigate('Paywall', { reason: 'coach' });
  const { pending } = asking;

  return (
    <Screen
      scroll={false}
      title={cramped ? undefined : 'Coach'}
      action={
        <Inline gap="none">
          {premium && (
            <IconButton label="What is sent" icon={ShieldCheck} onPress={() => setSheet('sharing')} />
          )}
          {messages.length > 0 && (
            <IconButton label="Clear history" icon={Trash} onPress={() => setSheet('clear')} />
          )}
        </Inline>
      }
      footer={
        premium ? (
          <Footer asking={asking} online={online} />
        ) : (
          <Button label="Unlock the coach" onPress={upgrade} />
        )
      }
    >
      <Banner />
      {messages.length > 0 || pending !== undefined ? (
        <Conversation
          messages={messages}
          pending={pending}
          onAsk={premium && online ? asking.ask : undefined}
          onEarlier={found.length > count ? () => setCount(count + PAGE) : undefined}
        />
      ) : premium ? (
        <Welcome summary={summary} online={online} onAsk={asking.ask} onSharing={() => setSheet('sharing')} />
      ) : (
        <Invitation summary={summary} onAsk={upgrade} />
      )}
      {sheet === 'sharing' && <SharingSheet summary={summary} onClose={close} />}
      {sheet === 'clear' && (
        <Confirm
          title="Clear this conversation?"
          text="Its messages are deleted from this device, which has the only copy."
          action="Clear conversation"
          onConfirm={clear.mutate}
          onClose={close}
          busy={clear.isPending}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: GUTTER, paddingVertical: space.sm },
});
