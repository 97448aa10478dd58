import { Alert, Button, Paper, Skeleton, Stack, Text, ThemeIcon, Title, VisuallyHidden } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { CircleAlert, CircleCheck, CloudOff, Info, TriangleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface EmptyProps {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
  action?: ReactNode;
}

export function Empty({ icon: Icon, title, children, action }: EmptyProps) {
  return (
    <Paper withBorder py={56} px="lg">
      <Stack align="center" gap="xs" ta="center">
        <ThemeIcon variant="light" size={52} radius="xl">
          <Icon size={24} />
        </ThemeIcon>
        <Title order={2}>{title}</Title>
        <Text c="dimmed" maw="30rem" mb="xs">
          {children}
        </Text>
        {action}
      </Stack>
    </Paper>
  );
}

function Loading({ label = 'Loading' }: { label?: string }) {
  return (
    <Paper withBorder p="lg" role="status">
      <VisuallyHidden>{label}</VisuallyHidden>
      <Stack gap="lg">
        {['35%', '90%', '75%', '85%'].map((width) => (
          <Skeleton key={width} height={16} width={width} />
        ))}
      </Stack>
    </Paper>
  );
}

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  /** Waits for the server even if an earlier reply is at hand, as a form must that starts from it. */
  fresh?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or its loading or failed state. Data that is on screen stays through a failed refresh. */
export function Loaded<Data>({ query, fresh, children }: LoadedProps<Data>) {
  if (fresh && !query.isFetchedAfterMount) return <Loading />;
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Loading />;
  return (
    <div role="alert">
      <Empty
        icon={CloudOff}
        title="This could not be loaded"
        action={<Button onClick={() => void query.refetch()}>Try again</Button>}
      >
        {query.error.message}
      </Empty>
    </div>
  );
}

const NOTICE_ICONS = { good: CircleCheck, caution: TriangleAlert, bad: CircleAlert, accent: Info };

interface NoticeProps {
  tone: keyof typeof NOTICE_ICONS;
  title?: string;
  children: ReactNode;
}

export function Notice({ tone, title, children }: NoticeProps) {
  const Icon = NOTICE_ICONS[tone];
  return (
    <Alert
      role={tone === 'bad' || tone === 'caution' ? 'alert' : 'status'}
      title={title}
      icon={<Icon />}
      bg={`var(--${tone}-wash)`}
      c={`var(--${tone})`}
      styles={{ body: { minWidth: 0 }, message: { color: 'var(--mantine-color-text)' } }}
    >
      {children}
    </Alert>
  );
}

export function Failure({ error }: { error: Error | null }) {
  return error && <Notice tone="bad">{error.message}</Notice>;
}
