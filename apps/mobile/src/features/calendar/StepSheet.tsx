import { useNavigation } from '@react-navigation/native';
import {
  dailyFrom,
  onceOn,
  postponeStep,
  removeStep,
  repeatDays,
  setTick,
  weekday,
  weekdayName,
  weeklyFrom,
  type Routine,
  type RoutineEntry,
  type RoutineProduct,
  type Schedule,
} from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import { useToday } from '../../data/clock';
import { changeRoutine } from '../../data/routine/store';
import { List } from '../../ui/layout';
import { describePlacement, formatDay, formatWeekday, SLOT_LABELS } from '../../ui/routine/routine-format';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';

interface Props {
  product: RoutineProduct;
  entry: RoutineEntry;
  routine: Routine;
  onClose: () => void;
}

/** Puts a step off, or takes it out of one slot, one weekday or every day. */
export function StepSheet({ product, entry: { date, slot }, routine, onClose }: Props) {
  const navigation = useNavigation();
  const remove = useMutation({
    mutationFn: (schedule: Schedule) =>
      changeRoutine((stored, today) =>
        removeStep(
          setTick(stored, { productId: product.id, slot, date }, false),
          { product, slot, schedule },
          today,
        ),
      ),
    onSuccess: () => {
      onClose();
      showToast(`${product.name} removed`);
    },
  });
  const step = { product, slot, schedule: onceOn(date) };
  const later = postponeStep(routine, step, useToday())?.to;
  const postpone = useMutation({
    mutationFn: () => changeRoutine((stored, today) => postponeStep(stored, step, today)?.routine ?? stored),
    onSuccess: () => {
      onClose();
      showToast(`${product.name} moved`);
    },
  });
  const time = SLOT_LABELS[slot].toLowerCase();
  const repeats = repeatDays(routine, product.id, slot);
  const onwards = `From ${formatDay(date)} on`;
  const choices = [
    { title: `Remove from this ${time} only`, detail: formatWeekday(date), schedule: onceOn(date) },
    repeats.includes(weekday(date)) && {
      title: `Remove from every ${weekdayName(date)} ${time}`,
      detail: onwards,
      schedule: weeklyFrom(date, [weekday(date)]),
    },
    repeats.length > 1 && { title: `Remove from all ${time}s`, detail: onwards, schedule: dailyFrom(date) },
  ].filter((choice) => choice !== false);

  return (
    <Sheet title={product.name} onClose={onClose}>
      {routine.titration?.productId === product.id && (
        <Text color="muted">
          Titration writes its nights afresh at each change of level. For a break, pause the plan.
        </Text>
      )}
      <List>
        {later && (
          <Row
            title={`Move to ${describePlacement(later)}`}
            detail="Just this once"
            onPress={postpone.mutate}
          />
        )}
        {choices.map(({ title, detail, schedule }) => (
          <Row key={title} title={title} detail={detail} onPress={() => remove.mutate(schedule)} />
        ))}
      </List>
      <List>
        <Row
          title="Edit the product"
          detail="Its days, actives and use-by date"
          onPress={() => {
            onClose();
            navigation.navigate('ShelfItem', { productId: product.id });
          }}
        />
      </List>
    </Sheet>
  );
}
