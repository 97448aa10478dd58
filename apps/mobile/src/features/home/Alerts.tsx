import { useNavigation } from '@react-navigation/native';
import { jarUseBy, PURGE_LABELS, routineFlags, skinReferral, titrationObstacles } from '@skingrade/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { RoutineView } from '../../data/routine/store';
import { counted } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { List } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { useOpenTab } from '../../ui/routes';
import { describeUseBy, formatDay } from '../../ui/routine-format';
import { Row } from '../../ui/Row';

export function Referral({ view: { checkIns, routine, today } }: { view: RoutineView }) {
  const referral = skinReferral(checkIns, routine.titration, today);
  return (
    referral && (
      <Notice
        tone="bad"
        icon={Stethoscope}
        title={PURGE_LABELS.referral}
        text={`${formatDay(referral.date)}: ${referral.reason} SkinGrade cannot tell what is causing it.`}
      />
    )
  );
}

/** What needs a decision: flagged blocks, nights that titration skips, and jars in use that are due. */
export function Alerts({ view: { routine, inUse, today } }: { view: RoutineView }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const flags = routineFlags(routine, today);
  const [obstacle] = titrationObstacles(routine, today);
  const due = inUse.flatMap((product) => {
    const useBy = jarUseBy(product.item, today);
    return useBy && useBy.status !== 'fresh' ? { product, useBy } : [];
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
      {due.map(({ product: { id, name }, useBy }) => (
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
