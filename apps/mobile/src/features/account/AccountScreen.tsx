import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { usePlan } from '../../data/account/plan';
import { forgetAccount, useAccount } from '../../data/account/session';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { List, Stack } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Confirm } from '../../ui/Sheet';
import { EmptyState } from '../../ui/states';
import { Heading, Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { ChangePasswordSheet, DeleteAccountSheet } from './sheets';

export function AccountScreen() {
  const navigation = useNavigation();
  const account = useAccount();
  if (account === undefined) return null;
  if (account) return <SignedIn email={account.email} />;
  return (
    <Screen>
      <EmptyState
        icon={UserRound}
        title="You are not signed in"
        text="An account is only for Premium. Grades, dupes, your routine and check-ins all work without one."
      >
        <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
        <Button kind="quiet" label="See Premium" onPress={() => navigation.navigate('Paywall')} />
      </EmptyState>
    </Screen>
  );
}

function SignedIn({ email }: { email: string }) {
  const navigation = useNavigation();
  const plan = usePlan();
  const [sheet, setSheet] = useState<'password' | 'signOut' | 'delete' | null>(null);
  const close = () => setSheet(null);
  const signOut = useMutation({ mutationFn: forgetAccount, onSuccess: () => showToast('Signed out') });
  if (!plan) return null;
  return (
    <Screen>
      <Stack gap="xs">
        <Text variant="overline" color="muted">
          Signed in as
        </Text>
        <Heading level={1} variant="title">
          {email}
        </Heading>
      </Stack>
      <List>
        <Row
          leading={<Icon glyph={Sparkles} color="accent" />}
          title={plan.title}
          detail={plan.detail}
          onPress={() => navigation.navigate('Paywall')}
        />
        <Row
          leading={<Icon glyph={KeyRound} color="accent" />}
          title="Change password"
          onPress={() => setSheet('password')}
        />
        <Row
          leading={<Icon glyph={LogOut} color="accent" />}
          title="Sign out"
          onPress={() => setSheet('signOut')}
        />
      </List>
      <Button kind="danger" label="Delete account" onPress={() => setSheet('delete')} />
      {sheet === 'password' && <ChangePasswordSheet onClose={close} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={close} />}
      {sheet === 'signOut' && (
        <Confirm
          title="Sign out?"
          text="Any plan stays with the account, and comes back when you sign in. Your grades, shelf and check-ins stay on this device."
          action="Sign out here"
          busy={signOut.isPending}
          onConfirm={signOut.mutate}
          onClose={close}
        />
      )}
    </Screen>
  );
}
