import { useNavigation } from '@react-navigation/native';
import { activeRun, canTitrate, daysBetween, describeTitrationStep, findProtocol } from '@skingrade/core';
import BookOpen from 'lucide-react-native/icons/book-open';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useToday } from '../../data/clock';
import { useRuns } from '../../data/routine/protocols';
import type { RoutineView } from '../../data/routine/store';
import { Icon } from '../../ui/Icon';
import { List } from '../../ui/layout';
import { describeTitration } from '../../ui/routine-format';
import { Row } from '../../ui/Row';

const NEWS_DAYS = 3;

/** Where titration stands, or an invitation to it, and the way to the protocols. */
export function Progress({ view: { routine, today } }: { view: RoutineView }) {
  const navigation = useNavigation();
  const plan = routine.titration;
  const running = activeRun(routine) !== undefined;
  const retinoid = running ? undefined : routine.products.find(canTitrate);
  if (running && !plan) return null;

  const step = plan?.state === 'paused' ? undefined : plan?.steps.at(-1);
  const news = step && daysBetween(step.date, today) < NEWS_DAYS && describeTitrationStep(step);
  const standing = plan
    ? describeTitration(plan)
    : retinoid && `Build up ${retinoid.name} as your skin allows`;
  return (
    <List>
      {standing !== undefined && (
        <Row
          leading={<Icon glyph={TrendingUp} color="accent" />}
          title="Retinoid titration"
          detail={news ? `${news.title}. ${news.reason}` : standing}
          onPress={() => navigation.navigate('Titration')}
        />
      )}
      {!running && <ProtocolsRow />}
    </List>
  );
}

export function ProtocolsRow() {
  const navigation = useNavigation();
  return (
    <Row
      leading={<Icon glyph={BookOpen} color="accent" />}
      title="Follow a protocol"
      detail="Guided routines, day by day"
      onPress={() => navigation.navigate('Protocols')}
    />
  );
}

export function JustFinished() {
  const navigation = useNavigation();
  const today = useToday();
  const [run] = useRuns(1) ?? [];
  const protocol =
    run?.state === 'finished' && daysBetween(run.endsAt, today) <= NEWS_DAYS && findProtocol(run.protocolId);
  if (!protocol) return null;
  return (
    <List>
      <Row
        leading={<Icon glyph={PartyPopper} color="accent" />}
        title={`You finished ${protocol.title}`}
        detail="See how it went, and choose what comes next"
        onPress={() => navigation.navigate('Protocol', { protocolId: protocol.id })}
      />
    </List>
  );
}
