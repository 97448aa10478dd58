import { useNavigation } from '@react-navigation/native';
import { daysFollowed, findProtocol, runDay, type Protocol, type ProtocolRun } from '@skingrade/core';
import { StyleSheet } from 'react-native';
import { usePremium } from '../../data/account/entitlement';
import { useRuns } from '../../data/routine/protocols';
import { useReadShelfAhead } from '../../data/routine/shelf';
import { useRoutine } from '../../data/routine/store';
import { Button } from '../../ui/Button';
import { Card, List, Section, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { ProductArt } from '../../ui/product/packs';
import { useOpenTab } from '../../ui/routes';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { Cover } from './Cover';
import { Days } from './Days';
import { Evidence } from './Evidence';
import { Facts } from './Facts';
import { RunProgress } from './RunProgress';
import { withProtocol } from './withProtocol';

export const ProtocolScreen = withProtocol(function Detail({ protocol }) {
  useReadShelfAhead();
  const runs = useRuns();
  const own = runs?.find(({ protocolId }) => protocolId === protocol.id);
  const run = own?.state === 'abandoned' ? undefined : own;
  const view = useRoutine(run && { from: run.startedAt, until: run.endsAt });
  if (!runs || !view) return null;
  const progress = run && {
    day: runDay(run, view.today),
    followed: daysFollowed(view.routine, run, view.today),
  };

  return (
    <Screen footer={<Action protocol={protocol} latest={runs[0]} />}>
      <Card style={styles.cover}>
        <Cover protocol={protocol} height={run ? 120 : 190} />
      </Card>
      <Stack gap="sm">
        <Facts protocol={protocol} />
        <Heading level={1}>{protocol.title}</Heading>
        {!run && <Text color="muted">{protocol.summary}</Text>}
      </Stack>
      {run && progress && <RunProgress protocol={protocol} run={run} {...progress} />}
      <Days protocol={protocol} progress={progress} />
      <Section title="You will need">
        <List>
          {protocol.needs.map(({ activeClass, category, title, lookFor, optional }) => (
            <Row
              key={activeClass}
              leading={<ProductArt traits={{ category, classes: [activeClass] }} />}
              title={optional ? `${title} (optional)` : title}
              detail={lookFor}
            />
          ))}
        </List>
      </Section>
      <Section title="What to expect">
        <Text>{protocol.expect}</Text>
      </Section>
      <Evidence protocol={protocol} />
      <Notice tone="caution" title="Take care" text={protocol.caution} />
    </Screen>
  );
});

function Action({ protocol, latest }: { protocol: Protocol; latest?: ProtocolRun }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const premium = usePremium();
  const running = latest?.state === 'active' ? findProtocol(latest.protocolId) : undefined;
  if (running === protocol) return <Button label="Go to today’s steps" onPress={() => openTab('Home')} />;
  const locked = protocol.premium && !premium;
  return (
    <Button
      label="Start"
      disabled={premium === undefined}
      onPress={() =>
        locked
          ? navigation.navigate('Paywall', { reason: 'protocol' })
          : navigation.navigate('StartProtocol', { protocolId: protocol.id })
      }
    />
  );
}

const styles = StyleSheet.create({ cover: { padding: 0, overflow: 'hidden' } });
