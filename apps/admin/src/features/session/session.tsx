import { Anchor, Button, Center, Code, Modal, Paper, Stack, Text } from '@mantine/core';
import { unwrap } from '@skingrade/contract';
import type { CuratorSession } from '@skingrade/contract/admin';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Link, useNavigate, useSearchParams } from 'react-router';
import { api, sessionQuery } from '../../data/api';
import { Page } from '../../ui/page';
import { Failure, Loaded, Notice } from '../../ui/states';
import { Wordmark } from '../../ui/wordmark';
import { CredentialsForm } from './credentials-form';

function Doorway({ children }: { children: ReactNode }) {
  return (
    <Center component="main" mih="100dvh" p="md">
      <Stack w="100%" maw="26rem" gap="xl">
        <Wordmark />
        {children}
      </Stack>
    </Center>
  );
}

function SignInPage() {
  return (
    <Page title="Sign in" lead="For the curators of the reference and the catalog.">
      <Paper withBorder p="lg">
        <CredentialsForm />
      </Paper>
      <Text size="sm" c="dimmed">
        Whoever runs this server makes a curator with <Code>skingrade curator add</Code>. A new demo prints a
        setup link when it starts. A forgotten password is reset in the app, under Account.
      </Text>
    </Page>
  );
}

type Account = CuratorSession['account'];

/** Lets curators in. When a session ends, the page stays beneath a sign-in dialog, so that no typing is lost. */
export function SessionGate({ children }: { children: (account: Account) => ReactNode }) {
  const session = useQuery(sessionQuery);
  const [account, setAccount] = useState<Account>();
  if (session.data && session.data.account !== account) setAccount(session.data.account);

  if (!account) {
    return (
      <Doorway>
        <Loaded query={session}>{() => <SignInPage />}</Loaded>
      </Doorway>
    );
  }
  return (
    <>
      {children(account)}
      <Modal
        opened={session.data === null}
        onClose={() => undefined}
        withCloseButton={false}
        title="Sign in again"
        zIndex={300}
      >
        <Text mb="md">Your session has ended. What you typed is still on the page.</Text>
        <CredentialsForm email={account.email} />
      </Modal>
    </>
  );
}

export function SetupPage() {
  const [params] = useSearchParams();
  const token = params.get('token');
  const navigate = useNavigate();
  return (
    <Doorway>
      <Page title="Become a curator" lead="Choose the email and password that you will sign in with.">
        {token ? (
          <Paper withBorder p="lg">
            <CredentialsForm
              token={token}
              email={params.get('email') ?? ''}
              onSignedIn={() => navigate('/', { replace: true })}
            />
          </Paper>
        ) : (
          <Notice tone="caution" title="This link is incomplete">
            Open the whole link that the server printed.
          </Notice>
        )}
        <Text size="sm" c="dimmed">
          Already a curator?{' '}
          <Anchor component={Link} to="/" inherit>
            Sign in
          </Anchor>
        </Text>
      </Page>
    </Doorway>
  );
}

export function SignOutButton() {
  const signOut = useMutation({
    mutationFn: () => unwrap(api.signOutCurator()),
    // Loading the page afresh leaves nothing of the session in memory.
    onSuccess: () => location.assign(import.meta.env.BASE_URL),
  });
  return (
    <>
      <Button variant="subtle" px="xs" flex="none" onClick={() => signOut.mutate()}>
        Sign out
      </Button>
      <Modal opened={signOut.isError} onClose={signOut.reset} title="You are not signed out">
        <Failure error={signOut.error} />
      </Modal>
    </>
  );
}
