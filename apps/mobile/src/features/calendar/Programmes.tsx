import { useNavigation } from '@react-navigation/native';
import type { Routine } from '@skingrade/core';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { Icon } from '../../ui/Icon';
import { List } from '../../ui/layout';
import { describeTitration } from '../../ui/routine/routine-format';
import { PlanCycleRow, TitrationRow } from '../../ui/routine/routine-rows';
import { Row } from '../../ui/Row';

export function Programmes({ routine, offersPlan }: { routine: Routine; offersPlan: boolean }) {
  const navigation = useNavigation();
  return (
    <List>
      {offersPlan && <PlanCycleRow />}
      <TitrationRow detail={routine.titration ? describeTitration(routine.titration) : undefined} />
      <Row
        leading={<Icon glyph={ChartLine} color="accent" />}
        title="Skin history"
        detail="Your check-ins over time"
        onPress={() => navigation.navigate('History')}
      />
    </List>
  );
}
