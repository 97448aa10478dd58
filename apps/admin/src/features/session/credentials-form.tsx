import { Button, PasswordInput, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { PASSWORD_LIMITS, unwrap } from '@skingrade/contract';
import { endpoints } from '@skingrade/contract/admin';
import { api, queryClient, sessionQuery } from '../../data/api';
import { checkWith } from '../../forms/errors';
import { useSubmit } from '../../forms/use-submit';
import { Failure } from '../../ui/states';

interface CredentialsFormProps {
  email?: string;
  /** With a one-time link's token, the form makes a curator. */
  token?: string;
  onSignedIn?: () => unknown;
}

export function CredentialsForm({ email = '', token, onSignedIn }: CredentialsFormProps) {
  const check = checkWith((token ? endpoints.setUpCurator : endpoints.signInCurator).body);
  const form = useForm({
    initialValues: { email, password: '' },
    validate: (values) => check({ ...values, token }),
  });
  const { formProps, pending, failure } = useSubmit(form, async (body) => {
    const session = await unwrap(
      token ? api.setUpCurator({ body: { ...body, token } }) : api.signInCurator({ body }),
    );
    await queryClient.cancelQueries(sessionQuery);
    queryClient.setQueryData(sessionQuery.queryKey, session);
    void queryClient.refetchQueries({ predicate: (query) => query.state.status === 'error' });
    await onSignedIn?.();
  });

  return (
    <form {...formProps}>
      <Stack>
        <TextInput
          label="Email"
          type="email"
          autoComplete="username"
          size="md"
          {...form.getInputProps('email')}
        />
        <PasswordInput
          label="Password"
          autoComplete={token ? 'new-password' : 'current-password'}
          description={token && `At least ${PASSWORD_LIMITS.min} characters.`}
          size="md"
          data-autofocus={email !== '' || undefined}
          aria-invalid={'password' in form.errors}
          visibilityToggleButtonProps={{ 'aria-label': 'Show what is typed', tabIndex: 0 }}
          {...form.getInputProps('password')}
        />
        <Failure error={failure} />
        <Button type="submit" size="md" mt="xs" aria-busy={pending}>
          {pending ? 'Checking…' : token ? 'Create curator' : 'Sign in'}
        </Button>
      </Stack>
    </form>
  );
}
