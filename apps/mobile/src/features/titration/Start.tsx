import { useNavigation } from '@react-navigation/native';
import {
  canTitrate,
  FIRST_LEVEL,
  FOLLOW_PRESCRIBER,
  LAST_LEVEL,
  MEAN_LIMITS,
  nextUse,
  PERIOD_DAYS,
  repeatDays,
  skinReferral,
  startTitration,
  suggestForCycle,
  TITRATION_LEVELS,
  titrationLadder,
  titrationObstacles,
  type Day,
  type Routine,
  type RoutineProduct,
  type TitrationLevel,
} from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState } from 'react';
import { useShelfProducts } from '../../data/routine/shelf';
import { changeRoutine, useRoutine } from '../../data/routine/store';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/choices';
import { Card, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { ReferralNotice } from '../../ui/routine/ReferralNotice';
import { PregnancyCaution } from '../../ui/routine/retinoid';
import { describeRepeat, formatWeekday } from '../../ui/routine/routine-format';
import { Screen } from '../../ui/Screen';
import { Loading } from '../../ui/states';
import { Heading, Text } from '../../ui/Text';
import { Ceiling } from './Ceiling';
import { Ladder } from './Ladder';

const UNSTARTED = TITRATION_LEVELS.map((nights) => ({ nights, standing: 'ahead' as const, date: null }));

/** What starting would put in the calendar, and what it would replace or run into. */
function describeStart(before: Routine, after: Routine, { id, name }: RoutineProduct, today: Day): string {
  const first = nextUse(after, id, today);
  const weekdays = repeatDays(after, id, 'PM');
  const inTheWay = [...new Set(titrationObstacles(after, today).map(({ inTheWay }) => inTheWay.name))];
  return [
    first &&
      weekdays.length > 0 &&
      `${describeRepeat('PM', weekdays)}, from ${first === today ? 'tonight' : formatWeekday(first)}.`,
    nextUse(before, id, today) && `This replaces the days that ${name} has now.`,
    inTheWay.length > 0 &&
      `Nights that clash with ${inTheWay.join(' and ')} are skipped. You can make room once the plan has started.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function Start() {
  const navigation = useNavigation();
  const view = useRoutine();
  const shelf = useShelfProducts();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [ceiling, setCeiling] = useState<TitrationLevel>(LAST_LEVEL);
  const start = useMutation({ mutationFn: changeRoutine });
  if (!view || !shelf) return <Loading label="Looking over your shelf" />;

  const { routine, checkIns, today } = view;
  const retinoids = shelf.filter(({ traits }) => traits.retinoid);
  const [suggested] = suggestForCycle(routine, retinoids.filter(canTitrate), today);
  const chosen = retinoids.find(({ id }) => id === chosenId) ?? suggested ?? retinoids[0];
  const product = chosen && canTitrate(chosen) ? chosen : null;
  const preview = product && startTitration(routine, product, today, ceiling);

  return (
    <Screen
      footer={
        product ? (
          <Button
            label={`Start at ${FIRST_LEVEL} nights a week`}
            busy={start.isPending}
            onPress={() => start.mutate((stored, date) => startTitration(stored, product, date, ceiling))}
          />
        ) : (
          <Button
            kind={chosen ? 'secondary' : 'primary'}
            icon={Plus}
            label="Add a retinoid"
            onPress={() => navigation.navigate('NewShelfItem')}
          />
        )
      }
    >
      <ReferralNotice referral={skinReferral(checkIns, null, today)} />
      <Stack gap="sm">
        <Heading variant="display">Ease into a retinoid, at your skin’s pace</Heading>
        <Text color="muted">
          Check in each day. Every {PERIOD_DAYS} days the plan steps up if your irritation averaged{' '}
          {MEAN_LIMITS.up} or less, steps down if it was over {MEAN_LIMITS.hold}, and otherwise holds.
        </Text>
      </Stack>
      {chosen ? (
        <Chips
          label="Your retinoid"
          options={retinoids.map(({ id, name }) => ({ value: id, label: name }))}
          selected={chosen.id}
          onPress={setChosenId}
        />
      ) : (
        <Notice
          tone="accent"
          title="Your shelf has no retinoid yet"
          text="Add a product with retinol, retinal or adapalene. Its name is enough, and it needs no grade."
        />
      )}
      {chosen && !product ? (
        <Notice tone="accent" icon={Stethoscope} title="Follow your prescriber" text={FOLLOW_PRESCRIBER} />
      ) : (
        <Card tone="accent">
          <Text variant="overline" color="accent">
            Nights a week
          </Text>
          <Ladder today={today} rungs={preview?.titration ? titrationLadder(preview.titration) : UNSTARTED} />
          {product && preview && (
            <Text variant="small">{describeStart(routine, preview, product, today)}</Text>
          )}
        </Card>
      )}
      {product && <PregnancyCaution />}
      {product && <Ceiling value={ceiling} onChange={setCeiling} />}
      <Text variant="small" color="muted">
        This schedule is a convention for limiting irritation. It is not medical advice.
      </Text>
    </Screen>
  );
}
