import { useNavigation } from '@react-navigation/native';
import { counted, jarUseBy, routineFlags, titrationObstacles } from '@skingrade/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { productTitle } from '../../data/products';
import { useJarsDue } from '../../data/routine/shelf';
import type { RoutineView } from '../../data/routine/store';
import { Icon } from '../../ui/Icon';
import { List } from '../../ui/layout';
import { useOpenTab } from '../../ui/routes';
import { describeUseBy } from '../../ui/routine/routine-format';
import { Row } from '../../ui/Row';

/** What needs a decision: flagged blocks, nights that titration skips, and jars that are due. One in use is named for as long as it is. */
export function Alerts({ view: { routine, inUse, today } }: { view: RoutineView }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const flags = routineFlags(routine, today);
  const [obstacle] = titrationObstacles(routine, today);
  const spare = useJarsDue()?.filter(({ item }) => !inUse.some(({ id }) => id === item.id)) ?? [];
  const due = [...inUse, ...spare].flatMap(({ product, item }) => {
    const useBy = jarUseBy(item, today);
    return useBy && useBy.status !== 'fresh' ? { id: item.id, name: productTitle(product), useBy } : [];
  });
  if (flags.length === 0 && !obstacle && due.length === 0) return null;
  return (
    <List>
      {flags.length > 0 && (
        <Row
          leading={<Icon glyph={CircleAlert} color="bad" />}
          title={`${counted(flags.length, 'conflict')} to resolve`}
          detail={flags[0]?.message}
          onPress={() => openTab('Routine')}
        />
      )}
      {obstacle && (
        <Row
          leading={<Icon glyph={TriangleAlert} color="caution" />}
          title="Titration is skipping some nights"
          detail={`${obstacle.inTheWay.name} is in the way.`}
          onPress={() => openTab('Routine')}
        />
      )}
      {due.map(({ id, name, useBy }) => (
        <Row
          key={id}
          leading={<Icon glyph={Hourglass} color={useBy.status === 'past' ? 'bad' : 'caution'} />}
          title={name}
          detail={describeUseBy(useBy)}
          onPress={() => navigation.navigate('ShelfItem', { productId: id })}
        />
      ))}
    </List>
  );
}
