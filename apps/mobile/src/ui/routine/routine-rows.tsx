import { useNavigation } from '@react-navigation/native';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactNode } from 'react';
import { Icon } from '../Icon';
import { Row } from '../Row';

export function PlanCycleRow() {
  const navigation = useNavigation();
  return (
    <Row
      leading={<Icon glyph={WandSparkles} color="accent" />}
      title="Plan my cycle"
      detail="A week without clashes, from your shelf"
      onPress={() => navigation.navigate('PlanCycle')}
    />
  );
}

export function TitrationRow({
  detail = 'Add nights as your skin allows',
  children,
}: {
  detail?: string;
  children?: ReactNode;
}) {
  const navigation = useNavigation();
  return (
    <Row
      leading={<Icon glyph={TrendingUp} color="accent" />}
      title="Retinoid titration"
      detail={detail}
      onPress={() => navigation.navigate('Titration')}
    >
      {children}
    </Row>
  );
}
