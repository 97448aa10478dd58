import { useNavigation } from '@react-navigation/native';
import { findProtocol, FLAGSHIP_PROTOCOL, PROTOCOLS, type Protocol } from '@skingrade/core';
import { StyleSheet } from 'react-native';
import { useToday } from '../../data/clock';
import { profile } from '../../data/profile';
import { useRuns } from '../../data/routine/protocols';
import { useRoutine } from '../../data/routine/store';
import { Card, Inline, List, Section, Stack } from '../../ui/layout';
import { describeRun } from '../../ui/routine/routine-format';
import { Row } from '../../ui/Row';
import { RunCard } from '../../ui/routine/RunCard';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useLargeText } from '../../ui/text-scale';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Cover } from './Cover';
import { Facts } from './Facts';

export function LibraryScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const view = useRoutine();
  const past = useRuns()?.filter(({ state }) => state !== 'active') ?? [];
  const goals = profile.useValue()?.goals;
  if (!view || !goals) return null;

  const others = PROTOCOLS.filter((protocol) => protocol !== FLAGSHIP_PROTOCOL);
  const suited = others.filter((protocol) => protocol.goals.some((goal) => goals.includes(goal)));
  const shelves = [
    { title: 'For your goals', protocols: suited },
    {
      title: suited.length > 0 ? 'More protocols' : 'The library',
      protocols: others.filter((one) => !suited.includes(one)),
    },
  ].filter(({ protocols }) => protocols.length > 0);

  return (
    <Screen>
      <RunCard routine={view.routine} date={today} />
      <Flagship protocol={FLAGSHIP_PROTOCOL} />
      {shelves.map(({ title, protocols }) => (
        <Section key={title} title={title}>
          <Stack gap="xl">
            {protocols.map((protocol) => (
              <Entry key={protocol.id} protocol={protocol} />
            ))}
          </Stack>
        </Section>
      ))}
      {past.length > 0 && (
        <Section title="Your past runs">
          <List>
            {past.map((run) => (
              <Row
                key={run.id}
                title={findProtocol(run.protocolId)?.title ?? 'A protocol'}
                detail={describeRun(run)}
                onPress={() => navigation.navigate('Protocol', { protocolId: run.protocolId })}
              />
            ))}
          </List>
        </Section>
      )}
    </Screen>
  );
}

function Flagship({ protocol }: { protocol: Protocol }) {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Protocol', { protocolId: protocol.id })}>
      <Card gap="none" style={styles.card}>
        <Cover protocol={protocol} height={200} />
        <Stack gap="sm" style={styles.words}>
          <Text variant="overline" color="accent">
            The flagship
          </Text>
          <Text variant="display">{protocol.title}</Text>
          <Text color="muted">{protocol.tagline}</Text>
          <Facts protocol={protocol} />
        </Stack>
      </Card>
    </Touchable>
  );
}

function Entry({ protocol }: { protocol: Protocol }) {
  const navigation = useNavigation();
  const stacked = useLargeText();
  const Layout = stacked ? Stack : Inline;
  return (
    <Touchable onPress={() => navigation.navigate('Protocol', { protocolId: protocol.id })}>
      <Layout gap="lg">
        <Card style={[styles.card, !stacked && styles.thumbnail]}>
          <Cover protocol={protocol} height={96} />
        </Card>
        <Stack gap="xs" grow={!stacked}>
          <Text variant="lead">{protocol.title}</Text>
          <Text variant="small" color="muted">
            {protocol.tagline}
          </Text>
          <Facts protocol={protocol} />
        </Stack>
      </Layout>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  words: { padding: space.lg },
  thumbnail: { width: 112 },
});
