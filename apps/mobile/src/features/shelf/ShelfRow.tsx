import { useNavigation } from '@react-navigation/native';
import { describeWeekdays, jarUseBy, nextUse, repeatDays, SLOTS } from '@skingrade/core';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useReference } from '../../data/reference';
import { useShelfGrade } from '../../data/routine/shelf';
import { shelfProductOf, type ShelfEntry } from '../../data/routine/shelf-products';
import type { RoutineView } from '../../data/routine/store';
import { SLOT_ICONS } from '../../ui/routine/cycle';
import { dotted } from '../../ui/format';
import { GradeBadge } from '../../ui/grade/GradeBadge';
import { Inline } from '../../ui/layout';
import { ProductArt } from '../../ui/product/packs';
import { describeTraits, describeUseBy, formatDay } from '../../ui/routine/routine-format';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';

export function ShelfRow({ entry, view: { routine, today } }: { entry: ShelfEntry; view: RoutineView }) {
  const navigation = useNavigation();
  const { id, name, traits, product, item } = shelfProductOf(entry, useReference());
  const repeats = SLOTS.map((slot) => ({ slot, weekdays: repeatDays(routine, id, slot) })).filter(
    ({ weekdays }) => weekdays.length > 0,
  );
  const grade = useShelfGrade(id);
  const next = nextUse(routine, id, today);
  const useBy = jarUseBy(item, today);
  return (
    <Row
      leading={<ProductArt traits={traits} size={44} />}
      title={name}
      detail={dotted(product.brand, describeTraits(traits))}
      trailing={grade && grade.letter !== 'none' ? <GradeBadge letter={grade.letter} size={36} /> : undefined}
      onPress={() => navigation.navigate('ShelfItem', { productId: id })}
    >
      <Inline wrap gap="xs">
        {repeats.map(({ slot, weekdays }) => (
          <Tag
            key={slot}
            tone="accent"
            icon={SLOT_ICONS[slot]}
            label={dotted(slot, weekdays.length < 7 && describeWeekdays(weekdays))}
          />
        ))}
        {repeats.length === 0 && next && (
          <Tag label={next === today ? 'Today' : `Next on ${formatDay(next)}`} />
        )}
        {useBy && useBy.status !== 'fresh' && (
          <Tag
            tone={useBy.status === 'past' ? 'bad' : 'caution'}
            icon={Hourglass}
            label={describeUseBy(useBy)}
          />
        )}
        {traits.sunscreen === 'ask' && (
          <Tag tone="caution" icon={CircleQuestionMark} label="Is it a sunscreen?" />
        )}
      </Inline>
    </Row>
  );
}
