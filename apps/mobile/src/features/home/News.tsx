import { useNavigation } from '@react-navigation/native';
import { daysBetween, describeTitrationStep, findProtocol, offersToStay, stayAtLevel } from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { StyleSheet } from 'react-native';
import { useRuns } from '../../data/routine/protocols';
import { changeRoutine, type RoutineView } from '../../data/routine/store';
import { Icon } from '../../ui/Icon';
import { List, Stack } from '../../ui/layout';
import { OfferToStay, VERDICTS } from '../../ui/routine/retinoid';
import { Row } from '../../ui/Row';
import { space } from '../../ui/theme';

const NEWS_DAYS = 3;

/** What has lately changed the calendar by itself: a titration review, or the end of a protocol. */
export function News({ view: { routine, today } }: { view: RoutineView }) {
  const navigation = useNavigation();
  const stay = useMutation({ mutationFn: () => changeRoutine(stayAtLevel) });
  const [run] = useRuns(1) ?? [];
  const finished =
    run?.state === 'finished' && daysBetween(run.endsAt, today) <= NEWS_DAYS && findProtocol(run.protocolId);
  const plan = routine.titration;
  const last = plan?.state === 'paused' ? undefined : plan?.steps.at(-1);
  const review =
    last && last.nightsAfter === plan?.nightsPerWeek && daysBetween(last.date, today) < NEWS_DAYS && last;
  if (!finished && !review) return null;
  return (
    <List>
      {review && (
        <Row
          leading={<Icon glyph={VERDICTS[review.outcome].icon} color={VERDICTS[review.outcome].tone} />}
          title={describeTitrationStep(review).title}
          detail={describeTitrationStep(review).reason}
          onPress={() => navigation.navigate('Titration')}
        />
      )}
      {review && offersToStay(plan) && (
        <Stack style={styles.offer}>
          <OfferToStay step={review} onStay={stay.mutate} />
        </Stack>
      )}
      {finished && (
        <Row
          leading={<Icon glyph={PartyPopper} color="accent" />}
          title={`You finished ${finished.title}`}
          detail="See how it went, and choose what comes next"
          onPress={() => navigation.navigate('Protocol', { protocolId: finished.id })}
        />
      )}
    </List>
  );
}

const styles = StyleSheet.create({ offer: { padding: space.lg } });
