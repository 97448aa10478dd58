import { accountEndpoints, unwrap } from '@skingrade/contract';
import { api } from '../../data/api';
import { forgetAccount } from '../../data/account/session';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { PasswordField } from './fields';
import { useServerForm } from './useServerForm';

export function ChangePasswordSheet({ onClose }: { onClose: () => void }) {
  const { form, submit, busy, problem } = useServerForm({
    schema: accountEndpoints.changePassword.body,
    initial: { currentPassword: '', newPassword: '' },
    async send(body) {
      await unwrap(api.changePassword({ body }));
      showToast('Password changed');
    },
    onDone: onClose,
  });
  return (
    <Sheet title="Change password" onClose={onClose}>
      <Text color="muted">Your other devices will be signed out.</Text>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        isNew
        onSubmitEditing={submit}
      />
      {problem !== undefined && <Notice tone="bad" text={problem} />}
      <Button label="Save password" onPress={submit} busy={busy} />
    </Sheet>
  );
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { form, submit, busy, problem } = useServerForm({
    schema: accountEndpoints.deleteAccount.body,
    initial: { password: '' },
    async send(body) {
      await unwrap(api.deleteAccount({ body }));
      await forgetAccount();
      showToast('Account deleted');
    },
  });
  return (
    <Sheet title="Delete your account?" onClose={onClose}>
      <Text color="muted">
        The server forgets your email, and any plan ends at once. This cannot be undone. Your grades, shelf
        and check-ins stay on this device.
      </Text>
      <PasswordField control={form.control} name="password" onSubmitEditing={submit} />
      {problem !== undefined && <Notice tone="bad" text={problem} />}
      <Button kind="danger" label="Delete for good" onPress={submit} busy={busy} />
    </Sheet>
  );
}
