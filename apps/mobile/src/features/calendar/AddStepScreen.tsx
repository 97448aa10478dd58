import { daySchema, productsOn, slotSchema, type Day, type Slot } from '@skingrade/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import * as v from 'valibot';
import { useReference } from '../../data/reference';
import { useShelf } from '../../data/routine/shelf';
import { shelfProductOf } from '../../data/routine/shelf-products';
import { useRoutine, type RoutineView } from '../../data/routine/store';
import { Button } from '../../ui/Button';
import { useOpenTab, useParams } from '../../ui/routes';
import { formatWeekday, SLOT_LABELS } from '../../ui/routine/routine-format';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { ProductChoice } from './ProductChoice';
import { StepForm } from './StepForm';

const paramsSchema = v.object({ date: daySchema, slot: slotSchema });

export function AddStepScreen() {
  const openTab = useOpenTab();
  const params = v.safeParse(paramsSchema, useParams<'AddStep'>());
  const view = useRoutine();
  if (!view) return null;
  if (params.success && params.output.date >= view.today) return <AddStep {...params.output} view={view} />;
  return (
    <Screen>
      <EmptyState
        icon={CalendarDays}
        title="That day cannot be changed"
        text="Steps can be added from today on."
      >
        <Button label="Open the calendar" onPress={() => openTab('Routine')} />
      </EmptyState>
    </Screen>
  );
}

function AddStep({ date, slot, view }: { date: Day; slot: Slot; view: RoutineView }) {
  const reference = useReference();
  const shelf = useShelf();
  const [chosenId, setChosenId] = useState<string | null>(null);
  if (!shelf) return null;

  const title = `${formatWeekday(date)} · ${SLOT_LABELS[slot]}`;
  const chosen = shelf.find(({ item }) => item.id === chosenId);
  if (chosen) {
    return (
      <StepForm
        title={title}
        product={shelfProductOf(chosen, reference)}
        date={date}
        slot={slot}
        view={view}
        onBack={() => setChosenId(null)}
      />
    );
  }
  const present = productsOn(view.routine, date, slot);
  return <ProductChoice title={title} shelf={shelf} present={present} onChoose={setChosenId} />;
}
