import { useNavigation } from '@react-navigation/native';
import { emailSchema, newPasswordSchema, passwordSchema, unwrap } from '@skingrade/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import * as v from 'valibot';
import { api } from '../../data/api';
import { startSession } from '../../data/account/session';
import { tokenStore } from '../../platform/token-store';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { useParams } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { EmailField, PasswordField } from './fields';
import { Intro } from './Intro';
import { useServerForm } from './useServerForm';

const modes = {
  register: {
    title: 'Create your account',
    action: 'Create account',
    other: 'I already have an account',
    schema: v.object({ email: emailSchema, password: newPasswordSchema }),
  },
  signIn: {
    title: 'Welcome back',
    action: 'Sign in',
    other: 'I need an account',
    schema: v.object({ email: emailSchema, password: passwordSchema }),
  },
};

const reasons = {
  purchase:
    'Your plan belongs to an account, so that it follows you to another device. It starts right after this step.',
  grant: 'Once you have an account, this server’s curators can grant it Premium.',
  restore: 'Use the account that holds your plan, and Premium comes to this device.',
  coach: 'The coach answers from the server, which needs to know that you have Premium.',
};

export function SignInScreen() {
  const navigation = useNavigation();
  const reason = useParams<'SignIn'>()?.reason;
  const [mode, setMode] = useState<keyof typeof modes>(
    reason === 'purchase' || reason === 'grant' ? 'register' : 'signIn',
  );
  const { title, action, other, schema } = modes[mode];
  const { form, submit, reset, busy, problem } = useServerForm({
    schema,
    initial: { email: '', password: '' },
    send: async (login) =>
      startSession(await unwrap(api[mode]({ body: { ...login, useCookie: tokenStore.useCookie } }))),
    onDone: () => navigation.goBack(),
  });

  function switchMode() {
    setMode(mode === 'register' ? 'signIn' : 'register');
    form.reset(undefined, { keepValues: true });
    reset();
  }

  return (
    <Screen>
      <Intro title={title} text={(reason && reasons[reason]) ?? 'An account holds your Premium plan.'} />
      <Stack gap="lg">
        <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus('password')} />
        <PasswordField
          control={form.control}
          name="password"
          isNew={mode === 'register'}
          onSubmitEditing={submit}
        />
        {problem !== undefined && <Notice tone="bad" text={problem} />}
      </Stack>
      <Stack gap="xs">
        <Button label={action} onPress={submit} busy={busy} />
        {mode === 'signIn' && (
          <Button
            kind="quiet"
            label="Forgot your password?"
            onPress={() => navigation.navigate('ForgotPassword')}
          />
        )}
        <Button kind="quiet" label={other} onPress={switchMode} disabled={busy} />
      </Stack>
      <Notice
        icon={ShieldCheck}
        text="The account holds your email and your plan. Your grades, shelf and check-ins are kept only on this device."
      />
    </Screen>
  );
}
