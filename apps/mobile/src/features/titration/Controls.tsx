import { useNavigation } from '@react-navigation/native';
import {
  MIN_CHECK_INS,
  pauseTitration,
  releaseNights,
  setTitrationCeiling,
  stopTitration,
  type TitrationLevel,
} from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import Pause from 'lucide-react-native/icons/pause';
import { useState } from 'react';
import { profile } from '../../data/profile';
import { changeRoutine } from '../../data/routine/store';
import type { PlanView } from '../../data/routine/titration';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { List, Section, Stack } from '../../ui/layout';
import { formatTime } from '../../ui/routine/reminder-text';
import { Row } from '../../ui/Row';
import { Confirm, Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Ceiling } from './Ceiling';

export function Controls({ plan, product }: PlanView) {
  const navigation = useNavigation();
  const reminderTime = profile.useValue()?.reminderTime;
  const { mutate, isPending } = useMutation({ mutationFn: changeRoutine });
  const [stopping, setStopping] = useState(false);
  const [lowering, setLowering] = useState<TitrationLevel | null>(null);
  const setCeiling = (ceiling: TitrationLevel) =>
    mutate((routine, today) => setTitrationCeiling(routine, ceiling, today), {
      onSuccess: () => setLowering(null),
    });

  return (
    <Section title="Adjust the plan">
      <Ceiling
        value={plan.ceiling}
        onChange={(ceiling) => (ceiling < plan.nightsPerWeek ? setLowering : setCeiling)(ceiling)}
      />
      <List>
        <Row
          leading={<Icon glyph={Bell} color="accent" />}
          title="Daily reminder"
          detail={reminderTime ? formatTime(reminderTime) : `A step up takes ${MIN_CHECK_INS} check-ins`}
          onPress={() => navigation.navigate('Reminder')}
        />
      </List>
      {plan.state === 'active' && (
        <Button kind="secondary" icon={Pause} label="Pause plan" onPress={() => mutate(pauseTitration)} />
      )}
      <Button kind="quiet" label="Stop plan" onPress={() => setStopping(true)} />
      {lowering && (
        <Confirm
          title={`Go down to ${lowering} nights?`}
          text="This takes effect today. Going back up takes 14 days for each level."
          action={`Go down to ${lowering} nights`}
          busy={isPending}
          onConfirm={() => setCeiling(lowering)}
          onClose={() => setLowering(null)}
        />
      )}
      {stopping && (
        <Sheet title="Stop this plan?" onClose={() => setStopping(false)}>
          <Text color="muted">
            Its reviews are deleted, and a new plan would start from the first level. Your check-ins stay, and{' '}
            {product.name} stays on your shelf.
          </Text>
          <Stack gap="sm">
            {plan.state !== 'paused' && (
              <Button
                kind="secondary"
                label="Stop, and keep its nights"
                onPress={() => mutate(releaseNights)}
              />
            )}
            <Button kind="danger" label="Stop, and clear its nights" onPress={() => mutate(stopTitration)} />
            <Button kind="quiet" label="Cancel" onPress={() => setStopping(false)} />
          </Stack>
        </Sheet>
      )}
    </Section>
  );
}
