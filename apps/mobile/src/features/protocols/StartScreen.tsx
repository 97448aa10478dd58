import { useNavigation } from '@react-navigation/native';
import {
  activeRun,
  findProtocol,
  listOf,
  matchProtocol,
  midSentence,
  startProtocol,
  type Protocol,
  type ProtocolChoices,
} from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import Gem from 'lucide-react-native/icons/gem';
import { useState } from 'react';
import { usePremium } from '../../data/account/entitlement';
import { beginProtocol, shelveNeeds } from '../../data/routine/protocols';
import { useShelfProducts } from '../../data/routine/shelf';
import type { ShelfProduct } from '../../data/routine/shelf-products';
import { referralOf, useRoutine, type RoutineView } from '../../data/routine/store';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/choices';
import { SkippedNotices } from '../../ui/routine/conflicts';
import { NightStrip } from '../../ui/routine/cycle';
import { Card, Section, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { ReferralNotice } from '../../ui/routine/ReferralNotice';
import { useOpenTab } from '../../ui/routes';
import { formatWeekday } from '../../ui/routine/routine-format';
import { Screen } from '../../ui/Screen';
import { EmptyState, Loading } from '../../ui/states';
import { Heading, Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { Matches } from './Matches';
import { withProtocol } from './withProtocol';

export const StartScreen = withProtocol(function Start({ protocol }) {
  const navigation = useNavigation();
  const view = useRoutine();
  const shelf = useShelfProducts();
  const premium = usePremium();
  if (!view || !shelf || premium === undefined) return <Loading label="Looking over your shelf" />;

  const running = findProtocol(activeRun(view.routine)?.protocolId ?? '');
  if (running) {
    return (
      <Screen>
        <EmptyState
          icon={BookOpen}
          title={`You are on ${running.title}`}
          text="Two protocols at once would fill each other’s rest nights. Finish it or abandon it before you start another."
        >
          <Button
            label="Open it"
            onPress={() => navigation.navigate('Protocol', { protocolId: running.id }, { pop: true })}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (protocol.premium && !premium) {
    return (
      <Screen>
        <EmptyState icon={Gem} title={protocol.title} text="This protocol is part of Premium.">
          <Button
            label="See Premium"
            onPress={() => navigation.navigate('Paywall', { reason: 'protocol' })}
          />
        </EmptyState>
      </Screen>
    );
  }
  return <Preview protocol={protocol} view={view} shelf={shelf} />;
});

function Preview({
  protocol,
  view,
  shelf,
}: {
  protocol: Protocol;
  view: RoutineView;
  shelf: ShelfProduct[];
}) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { routine, today } = view;
  const [choices, setChoices] = useState<ProtocolChoices>({});
  const [makeRoom, setMakeRoom] = useState(true);
  const matches = matchProtocol(routine, shelf, protocol, today, choices);
  const preview = startProtocol(routine, protocol, { runId: 'preview', matches, makeRoom }, today);
  const { missing, ownActives, skipped } = preview;
  const unshelved = missing.filter(({ candidates }) => candidates.length === 0);

  const shelve = useMutation({
    mutationFn: shelveNeeds,
    onSuccess: () => showToast('Added. You can rename them on your shelf.'),
  });
  const begin = useMutation({
    mutationFn: () => beginProtocol(protocol, choices, makeRoom),
    onSuccess: () => {
      openTab('Home');
      showToast(`${protocol.title} is in your calendar`);
    },
  });

  return (
    <Screen
      footer={
        <Button
          label={missing.length > 0 ? 'Start with what I have' : 'Start today'}
          busy={begin.isPending}
          disabled={matches.every(({ product }) => product === null)}
          onPress={begin.mutate}
        />
      }
    >
      <Stack gap="xs">
        <Heading level={1}>{protocol.title}</Heading>
        <Text color="muted">
          From today until {formatWeekday(activeRun(preview.routine)?.endsAt ?? today)}.
        </Text>
      </Stack>
      <ReferralNotice referral={referralOf(view)} />
      <Section title="Your products" hint="From your shelf, on the protocol’s days. Choose one to swap it.">
        {missing.length > 0 && (
          <Notice
            tone="caution"
            title={`Missing: ${listOf(missing.map(({ title }) => midSentence(title)))}`}
            text="A step with no product is left out of your calendar."
          >
            {unshelved.length > 0 && (
              <Button
                kind="secondary"
                label={`I own ${unshelved.length > 1 ? 'these' : 'this'}: add to my shelf`}
                busy={shelve.isPending}
                onPress={() => shelve.mutate(unshelved)}
              />
            )}
          </Notice>
        )}
        <Matches
          matches={matches}
          onChoose={(activeClass, id) => setChoices({ ...choices, [activeClass]: id })}
        />
      </Section>
      <Section title="Your first week">
        <Card>
          <NightStrip routine={preview.routine} from={today} legend />
        </Card>
        {ownActives.length > 0 && (
          <Checkbox
            label="Set my own strong steps aside"
            detail={`Your usual days for ${listOf(
              ownActives.map(({ name }) => name),
              4,
            )} come back when it ends.`}
            checked={makeRoom}
            onChange={setMakeRoom}
          />
        )}
        {routine.titration && routine.titration.state !== 'paused' && (
          <Notice
            title="Titration keeps its nights"
            text="Its retinoid stays on the nights that your plan set, whatever this protocol says. For a rest from it, pause the plan."
          >
            <Button
              kind="secondary"
              label="Open titration"
              onPress={() => navigation.navigate('Titration')}
            />
          </Notice>
        )}
        <SkippedNotices skipped={skipped} />
      </Section>
      <Notice tone="caution" title="Take care" text={protocol.caution} />
    </Screen>
  );
}
