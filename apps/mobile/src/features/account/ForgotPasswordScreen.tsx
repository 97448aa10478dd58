import { useNavigation } from '@react-navigation/native';
import { accountEndpoints, unwrap } from '@skingrade/contract';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { api } from '../../data/api';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { EmailField } from './fields';
import { Intro } from './Intro';
import { useServerForm } from './useServerForm';

export function ForgotPasswordScreen() {
  const navigation = useNavigation();
  const { form, submit, reset, busy, done, problem } = useServerForm({
    schema: accountEndpoints.requestPasswordReset.body,
    initial: { email: '' },
    send: (body) => unwrap(api.requestPasswordReset({ body })),
  });

  if (done) {
    return (
      <Screen>
        <EmptyState
          icon={MailCheck}
          title="Check your mail"
          text={`If ${form.getValues('email').trim()} has an account, a link is on its way. It works once, for an hour.`}
        >
          <Button label="Done" onPress={() => navigation.goBack()} />
          <Button kind="quiet" label="Send another link" onPress={reset} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen>
      <Intro title="Forgot your password?" text="We will mail you a link to choose a new one." />
      <EmailField control={form.control} name="email" onSubmitEditing={submit} />
      {problem !== undefined && <Notice tone="bad" text={problem} />}
      <Button label="Send the link" onPress={submit} busy={busy} />
    </Screen>
  );
}
