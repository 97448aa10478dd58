import { Anchor, Box, Group, Paper, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { ArrowLeft } from 'lucide-react';
import { useEffect, useId, useRef, type ReactNode } from 'react';
import { Link } from 'react-router';

interface PageProps {
  title: string;
  lead?: ReactNode;
  back?: { to: string; label: string };
  actions?: ReactNode;
  children?: ReactNode;
}

export function Page({ title, lead, back, actions, children }: PageProps) {
  useDocumentTitle(`${title} · SkinGrade curation`);
  const heading = useRef<HTMLHeadingElement>(null);
  // A new page is announced, and Tab goes on from its top.
  useEffect(() => heading.current?.focus({ preventScroll: true }), []);

  return (
    <Stack gap="lg">
      {back && (
        <Anchor component={Link} to={back.to} size="sm" underline="hover" w="fit-content">
          <Group gap={6} component="span" mih={24}>
            <ArrowLeft size={16} /> {back.label}
          </Group>
        </Anchor>
      )}
      <Group justify="space-between" align="flex-start">
        <Box flex="1 1 18rem" maw="42rem">
          <Title ref={heading} tabIndex={-1}>
            {title}
          </Title>
          {lead && (
            <Text c="dimmed" mt={4}>
              {lead}
            </Text>
          )}
        </Box>
        {actions && <Group gap="xs">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}

interface CardProps {
  title: string;
  lead?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Card({ title, lead, actions, children }: CardProps) {
  const id = useId();
  return (
    <Paper component="section" aria-labelledby={id} withBorder p={{ base: 'md', sm: 'lg' }}>
      <Stack>
        <Group justify="space-between" align="flex-start">
          <Box flex="1 1 14rem">
            <Title order={2} id={id}>
              {title}
            </Title>
            {lead && (
              <Text c="dimmed" size="sm">
                {lead}
              </Text>
            )}
          </Box>
          {actions}
        </Group>
        {children}
      </Stack>
    </Paper>
  );
}
