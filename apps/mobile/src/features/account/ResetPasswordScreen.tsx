import { StackActions, useNavigation } from '@react-navigation/native';
import { newPasswordSchema, unwrap } from '@skingrade/contract';
import Unlink from 'lucide-react-native/icons/unlink';
import * as v from 'valibot';
import { api } from '../../data/api';
import { startSession } from '../../data/account/session';
import { tokenStore } from '../../platform/token-store';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useParams } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { showToast } from '../../ui/toast';
import { PasswordField } from './fields';
import { Intro } from './Intro';
import { useServerForm } from './useServerForm';

const schema = v.object({ password: newPasswordSchema });

export function ResetPasswordScreen() {
  const navigation = useNavigation();
  const token = useParams<'ResetPassword'>()?.token ?? '';
  const { form, submit, busy, problem, code } = useServerForm({
    schema,
    initial: { password: '' },
    send: async ({ password }) =>
      startSession(
        await unwrap(api.resetPassword({ body: { token, password, useCookie: tokenStore.useCookie } })),
      ),
    onDone() {
      navigation.dispatch(StackActions.replace('Account'));
      showToast('Password changed');
    },
  });

  if (token === '' || code === 'link_expired') {
    return (
      <Screen>
        <EmptyState
          icon={Unlink}
          title="This link no longer works"
          text="A link works once, for an hour, and only when it is whole."
        >
          <Button
            label="Ask for a new link"
            onPress={() => navigation.dispatch(StackActions.replace('ForgotPassword'))}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen>
      <Intro
        title="Choose a new password"
        text="You will be signed in here, and signed out everywhere else."
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={submit}
      />
      {problem !== undefined && <Notice tone="bad" text={problem} />}
      <Button label="Save password" onPress={submit} busy={busy} />
    </Screen>
  );
}
