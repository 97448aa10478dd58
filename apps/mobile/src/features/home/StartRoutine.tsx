import { useNavigation } from '@react-navigation/native';
import { counted } from '@skingrade/core';
import Plus from 'lucide-react-native/icons/plus';
import { useShelfSize } from '../../data/routine/shelf';
import { Icon } from '../../ui/Icon';
import { List, Section } from '../../ui/layout';
import { PlanCycleRow } from '../../ui/routine/routine-rows';
import { Row } from '../../ui/Row';
import { ProtocolsRow } from './Progress';

export function StartRoutine() {
  const navigation = useNavigation();
  const size = useShelfSize() ?? 0;
  return (
    <Section title="Set up your routine" hint="Today’s steps will appear here, in order.">
      <List>
        <Row
          leading={<Icon glyph={Plus} color="accent" />}
          title="Add what you use"
          detail={size > 0 ? `${counted(size, 'product')} on your shelf` : 'A name is enough'}
          onPress={() => navigation.navigate('NewShelfItem')}
        />
        <PlanCycleRow />
        <ProtocolsRow />
      </List>
    </Section>
  );
}
