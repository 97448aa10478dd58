import { useNavigation } from '@react-navigation/native';
import { canTitrate, describeTitrationStep, daysBetween, PROTOCOLS, runDay } from '@skingrade/core';
import BookOpen from 'lucide-react-native/icons/book-open';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { RoutineView } from '../../data/routine/store';
import { Icon } from '../../ui/Icon';
import { List } from '../../ui/layout';
import { describeTitration } from '../../ui/routine-format';
import { Row } from '../../ui/Row';

const NEWS_DAYS = 3;

/** Where titration and a running protocol stand, or an invitation to titrate the retinoid in use. */
export function Progress({ view: { routine, today } }: { view: RoutineView }) {
  const navigation = useNavigation();
  const plan = routine.titration;
  const retinoid = routine.products.find(canTitrate);
  const step = plan?.steps.at(-1);
  const news =
    step &&
    plan?.state !== 'paused' &&
    daysBetween(step.date, today) < NEWS_DAYS &&
    describeTitrationStep(step);
  const running = routine.runs.flatMap((run) =>
    PROTOCOLS.filter(({ id }) => run.state === 'active' && id === run.protocolId).map((protocol) => ({
      run,
      protocol,
    })),
  );
  if (!retinoid && running.length === 0) return null;

  const standing = plan ? describeTitration(plan) : `Build up ${retinoid?.name ?? ''} as your skin allows`;
  return (
    <List>
      {retinoid && (
        <Row
          leading={<Icon glyph={TrendingUp} color="accent" />}
          title="Retinoid titration"
          detail={news ? `${news.title}. ${news.reason}` : standing}
          onPress={() => navigation.navigate('Titration')}
        />
      )}
      {running.map(({ run, protocol }) => (
        <Row
          key={run.id}
          leading={<Icon glyph={BookOpen} color="accent" />}
          title={protocol.title}
          detail={`Day ${runDay(run, today)} of ${protocol.days}`}
          onPress={() => navigation.navigate('Protocols')}
        />
      ))}
    </List>
  );
}
