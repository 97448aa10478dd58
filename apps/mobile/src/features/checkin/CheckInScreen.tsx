import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import { checkInFormSchema, type CheckInForm } from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useToday } from '../../data/clock';
import { saveCheckIn, useCheckIns } from '../../data/routine/check-ins';
import { Button } from '../../ui/Button';
import { Checkbox, Chips } from '../../ui/choices';
import { FormField } from '../../ui/Field';
import { LeaveGuard } from '../../ui/LeaveGuard';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

const scores = [
  ['irritation', 'Irritation'],
  ['breakouts', 'Breakouts'],
  ['dryness', 'Dryness'],
] as const;
const levels = [0, 1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));
const blank: CheckInForm = { irritation: 0, breakouts: 0, dryness: 0, routineDone: false, note: '' };

export function CheckInScreen() {
  const today = useToday();
  const saved = useCheckIns(today, today);
  return saved ? <Form initial={saved[0] ?? blank} /> : null;
}

function Form({ initial }: { initial: CheckInForm }) {
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: initial,
    resolver: valibotResolver(checkInFormSchema),
  });
  const save = useMutation({ mutationFn: saveCheckIn });
  useEffect(() => {
    if (save.isSuccess) navigation.goBack();
  }, [save.isSuccess, navigation]);

  return (
    <Screen
      footer={
        <Button
          label="Save"
          busy={save.isPending}
          onPress={() => void handleSubmit((form) => save.mutate(form))()}
        />
      }
    >
      <Text color="muted">How is your skin today? 0 is none, and 5 is severe.</Text>
      {scores.map(([name, label]) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <Chips label={label} options={levels} selected={field.value} onPress={field.onChange} />
          )}
        />
      ))}
      <Controller
        control={control}
        name="routineDone"
        render={({ field }) => (
          <Checkbox label="I did my routine" checked={field.value} onChange={field.onChange} />
        )}
      />
      <FormField control={control} name="note" label="Note" multiline />
      <LeaveGuard unsaved={formState.isDirty && !save.isSuccess} />
    </Screen>
  );
}
