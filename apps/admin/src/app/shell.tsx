import {
  ActionIcon,
  AppShell,
  Box,
  Burger,
  Button,
  Container,
  Group,
  NavLink,
  Stack,
  Text,
  useComputedColorScheme,
  useMantineColorScheme,
} from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { counted } from '@skingrade/core';
import {
  BadgeCheck,
  Coins,
  FileUp,
  FlaskConical,
  History,
  Layers,
  Milestone,
  Moon,
  Package,
  ScrollText,
  Send,
  Sun,
} from 'lucide-react';
import { NavLink as RouterLink, Outlet, ScrollRestoration } from 'react-router';
import { useDraft } from '../data/draft';
import { SignOutButton } from '../features/session/session';
import { SECTION_PAGES } from '../ui/sections';
import { Tag } from '../ui/tags';
import { Wordmark } from '../ui/wordmark';

const MENU = {
  Reference: [
    { ...SECTION_PAGES.actives, icon: FlaskConical },
    { ...SECTION_PAGES.markers, icon: Milestone },
    { ...SECTION_PAGES.ingredientGroups, icon: Layers },
    { ...SECTION_PAGES.exchangeRates, icon: Coins },
    { title: 'Publish', path: '/publish', icon: Send },
    { title: 'Versions', path: '/versions', icon: History },
  ],
  Catalog: [
    { title: 'Products', path: '/products', icon: Package },
    { title: 'Imports', path: '/imports', icon: FileUp },
  ],
  Service: [
    { title: 'Plans', path: '/plans', icon: BadgeCheck },
    { title: 'Audit log', path: '/audit', icon: ScrollText },
  ],
};

function Menu({ onChoose }: { onChoose: () => void }) {
  const waiting = useDraft().data?.changes.length ?? 0;
  return Object.entries(MENU).map(([heading, links]) => (
    <Stack key={heading} gap={2} role="group" aria-label={heading}>
      <Text size="xs" c="dimmed" fw={600} tt="uppercase" lts="0.06em" px="sm" mb={2}>
        {heading}
      </Text>
      {links.map(({ title, path, icon: Icon }) => (
        <NavLink
          key={path}
          component={RouterLink}
          to={path}
          className="nav-link"
          label={title}
          leftSection={<Icon size={18} strokeWidth={1.75} />}
          rightSection={
            path === '/publish' && waiting > 0 && <Tag tone="accent">{counted(waiting, 'change')}</Tag>
          }
          onClick={onChoose}
        />
      ))}
    </Stack>
  ));
}

function SchemeButton() {
  const { toggleColorScheme } = useMantineColorScheme();
  const dark = useComputedColorScheme() === 'dark';
  return (
    <ActionIcon
      variant="subtle"
      size="lg"
      aria-label={dark ? 'Use light colours' : 'Use dark colours'}
      onClick={toggleColorScheme}
    >
      {dark ? <Sun size={18} /> : <Moon size={18} />}
    </ActionIcon>
  );
}

export function Shell({ email }: { email: string }) {
  const [opened, { toggle, close }] = useDisclosure();
  return (
    <AppShell
      header={{ height: 60 }}
      navbar={{ width: 248, breakpoint: 'sm', collapsed: { mobile: !opened } }}
      transitionDuration={0}
      className="shell"
    >
      <AppShell.Header>
        <Button component="a" href="#content" className="skip-link">
          Skip to content
        </Button>
        <Group h="100%" px={{ base: 'sm', sm: 'lg' }} gap="xs" wrap="nowrap">
          <Burger
            opened={opened}
            onClick={toggle}
            hiddenFrom="sm"
            size="sm"
            aria-label="Menu"
            aria-expanded={opened}
          />
          <Box flex={1}>
            <Wordmark />
          </Box>
          <Text size="sm" c="dimmed" visibleFrom="sm" truncate maw="18rem">
            {email}
          </Text>
          <SchemeButton />
          <SignOutButton />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar aria-label="Pages" p="sm" pt="lg" data-opened={opened || undefined}>
        <Stack gap="lg">
          <Menu onChoose={close} />
        </Stack>
      </AppShell.Navbar>
      <AppShell.Main id="content" tabIndex={-1}>
        <Container size="68rem" px={{ base: 'md', sm: 'xl' }} py="xl">
          <Outlet />
        </Container>
      </AppShell.Main>
      <ScrollRestoration />
    </AppShell>
  );
}
