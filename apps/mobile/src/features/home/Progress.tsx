import { useNavigation } from '@react-navigation/native';
import { activeRun, canTitrate, describeOutlook, PERIOD_DAYS, periodProgress } from '@skingrade/core';
import BookOpen from 'lucide-react-native/icons/book-open';
import { StyleSheet } from 'react-native';
import type { RoutineView } from '../../data/routine/store';
import { Icon } from '../../ui/Icon';
import { List, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { describeTitration } from '../../ui/routine/routine-format';
import { TitrationRow } from '../../ui/routine/routine-rows';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

/** Where titration stands, or an invitation to it, and the way to the protocols. */
export function Progress({ view: { routine, checkIns, today } }: { view: RoutineView }) {
  const plan = routine.titration;
  const running = activeRun(routine) !== undefined;
  const retinoid = running ? undefined : routine.products.find(canTitrate);
  if (running && !plan) return null;

  const period = plan?.state === 'active' && periodProgress(plan, checkIns, today);
  const standing = plan
    ? describeTitration(plan)
    : retinoid && `Build up ${retinoid.name} as your skin allows`;
  return (
    <List>
      {standing !== undefined && (
        <TitrationRow detail={standing}>
          {period && (
            <Stack gap="sm" style={styles.period}>
              <ProgressBar share={period.days.filter(({ date }) => date <= today).length / PERIOD_DAYS} />
              <Text variant="small">{describeOutlook(period)}</Text>
            </Stack>
          )}
        </TitrationRow>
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

const styles = StyleSheet.create({ period: { paddingTop: space.xs } });
