import { useNavigation } from '@react-navigation/native';
import type { Routine } from '@skingrade/core';
import ChartLine from 'lucide-react-native/icons/chart-line';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { Icon } from '../../ui/Icon';
import { List } from '../../ui/layout';
import { describeTitration } from '../../ui/routine-format';
import { Row } from '../../ui/Row';

export function Programmes({ routine, onPlan }: { routine: Routine; onPlan?: () => void }) {
  const navigation = useNavigation();
  return (
    <List>
      {onPlan && (
        <Row
          leading={<Icon glyph={WandSparkles} color="accent" />}
          title="Plan my cycle"
          detail="A week without clashes, from your shelf"
          onPress={onPlan}
        />
      )}
      <Row
        leading={<Icon glyph={TrendingUp} color="accent" />}
        title="Retinoid titration"
        detail={routine.titration ? describeTitration(routine.titration) : 'Add nights as your skin allows'}
        onPress={() => navigation.navigate('Titration')}
      />
      <Row
        leading={<Icon glyph={ChartLine} color="accent" />}
        title="Skin history"
        detail="Your check-ins over time"
        onPress={() => navigation.navigate('History')}
      />
    </List>
  );
}
