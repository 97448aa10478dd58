import { useNavigation } from '@react-navigation/native';
import { canTitrate, planCycle, SKIN_TYPE_LABELS, suggestForCycle, type SkinType } from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';
import { profile, updateProfile } from '../../data/profile';
import { useShelfProducts } from '../../data/routine/shelf';
import type { ShelfProduct } from '../../data/routine/shelf-products';
import { changeRoutine, useRoutine, type RoutineView } from '../../data/routine/store';
import { Button } from '../../ui/Button';
import { Chips, optionsOf } from '../../ui/choices';
import { SkippedNotices } from '../../ui/routine/conflicts';
import { NightStrip } from '../../ui/routine/cycle';
import { Card, Section } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { PregnancyCaution } from '../../ui/routine/retinoid';
import { useOpenTab } from '../../ui/routes';
import { formatDay } from '../../ui/routine/routine-format';
import { Screen } from '../../ui/Screen';
import { EmptyState, Loading } from '../../ui/states';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { PlanProducts } from './PlanProducts';

const MISSING = {
  cleanser: 'There is no gentle cleanser for the evenings.',
  moisturiser: 'There is no moisturiser, which recovery nights rely on.',
  sunscreen: 'There is no sunscreen, which matters most after a retinoid or an acid.',
};

export function PlanScreen() {
  const navigation = useNavigation();
  const view = useRoutine();
  const shelf = useShelfProducts();
  const user = profile.useValue();
  if (!view || !shelf || !user) return <Loading label="Looking over your shelf" />;
  if (shelf.length > 0) return <Plan view={view} shelf={shelf} skinType={user.skinType} />;
  return (
    <Screen>
      <EmptyState
        icon={WandSparkles}
        title="First, what do you use?"
        text="The plan is made from your shelf. A name is enough for each product."
      >
        <Button icon={Plus} label="Add a product" onPress={() => navigation.navigate('NewShelfItem')} />
      </EmptyState>
    </Screen>
  );
}

function Plan({
  view,
  shelf,
  skinType,
}: {
  view: RoutineView;
  shelf: ShelfProduct[];
  skinType: SkinType | null;
}) {
  const openTab = useOpenTab();
  const { routine, today } = view;
  /** The user's own ticks, over the suggestion. */
  const [ticks, setTicks] = useState<Partial<Record<string, boolean>>>({});
  const suggested = suggestForCycle(routine, shelf, today);
  const chosen = [...new Set([...suggested, ...shelf])].filter(
    (one) => ticks[one.id] ?? suggested.includes(one),
  );
  const plan = planCycle(routine, chosen, skinType, today);

  const setSkinType = useMutation({ mutationFn: (type: SkinType) => updateProfile({ skinType: type }) });
  const apply = useMutation({
    mutationFn: () => changeRoutine((stored, date) => planCycle(stored, chosen, skinType, date).routine),
    onSuccess: () => {
      openTab('Routine');
      showToast('Your week is planned');
    },
  });

  return (
    <Screen
      footer={
        <>
          {routine.assignments.length > 0 && (
            <Text variant="small" color="muted" centered>
              {plan.from === today
                ? 'It replaces your own steps from today on.'
                : `It begins on ${formatDay(plan.from)}, after your protocol.`}
            </Text>
          )}
          <Button
            label="Use this plan"
            busy={apply.isPending}
            disabled={chosen.length === 0}
            onPress={apply.mutate}
          />
        </>
      }
    >
      <Section
        title="Your nights"
        hint="The week repeats, and you can change any night. A retinoid starts on two, and titration adds more."
      >
        <Card>
          <NightStrip routine={plan.routine} from={plan.from} legend />
        </Card>
        <SkippedNotices skipped={plan.skipped} />
        {plan.missing.length > 0 && (
          <Notice title="Worth adding" text={plan.missing.map((basic) => MISSING[basic]).join(' ')} />
        )}
      </Section>
      <Chips
        label="Your skin type, which sets the acid nights"
        options={optionsOf(SKIN_TYPE_LABELS)}
        selected={skinType}
        onPress={setSkinType.mutate}
      />
      <PlanProducts
        shelf={shelf}
        listed={shelf.filter((one) => one.id in ticks || suggested.includes(one))}
        chosen={chosen}
        plan={plan}
        onTick={(id, on) => setTicks({ ...ticks, [id]: on })}
      />
      {chosen.some(canTitrate) && <PregnancyCaution />}
    </Screen>
  );
}
