import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import {
  addDays,
  checkInFormSchema,
  NOTE_LIMIT,
  routineEntry,
  skinReferral,
  SLOTS,
  type CheckInForm,
} from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Undo from 'lucide-react-native/icons/undo-2';
import { useEffect, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { saveCheckIn } from '../../data/routine/check-ins';
import { useRoutine, type RoutineView } from '../../data/routine/store';
import { Button, IconButton } from '../../ui/Button';
import { Checkbox } from '../../ui/choices';
import { FormField } from '../../ui/Field';
import { Inline, List, Stack } from '../../ui/layout';
import { LeaveGuard } from '../../ui/LeaveGuard';
import { Notice } from '../../ui/Notice';
import { ReferralNotice } from '../../ui/routine/ReferralNotice';
import { formatWeekday } from '../../ui/routine/routine-format';
import { SCORE_NAMES } from '../../ui/routine/scores';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { ScoreField } from './ScoreField';

export function CheckInScreen() {
  const view = useRoutine();
  return view ? <Form view={view} /> : <Screen />;
}

/** Today's check-in as it was saved, or a blank one that knows whether every step has been ticked. */
function startingValues({ checkIns, routine, today }: RoutineView): CheckInForm {
  const saved = checkIns.find(({ date }) => date === today);
  if (saved) return v.parse(checkInFormSchema, saved);
  const steps = SLOTS.flatMap((slot) => routineEntry(routine, today, slot).steps);
  const routineDone = steps.length > 0 && steps.every(({ done }) => done);
  return { irritation: 0, breakouts: 0, dryness: 0, routineDone, note: '' };
}

function Form({ view }: { view: RoutineView }) {
  const { checkIns, routine, today } = view;
  const navigation = useNavigation();
  const [openedOn] = useState(today);
  // At midnight the form turns into the new day's, and keeps only what the user has changed.
  const { control, handleSubmit, formState, setValue } = useForm({
    values: startingValues(view),
    resetOptions: { keepDirtyValues: true },
    mode: 'onChange',
    resolver: valibotResolver(checkInFormSchema),
  });
  const [irritation, breakouts, note] = useWatch({ control, name: ['irritation', 'breakouts', 'note'] });
  const save = useMutation({ mutationFn: (form: CheckInForm) => saveCheckIn(form, today) });
  useEffect(() => {
    if (save.isSuccess) navigation.goBack();
  }, [save.isSuccess, navigation]);

  const others = checkIns.filter(({ date }) => date !== today);
  const referral = skinReferral(
    [...others, { date: today, irritation, breakouts }],
    routine.titration,
    today,
  );
  const yesterday = others.find(({ date }) => date === addDays(today, -1));
  const unsaved = Object.keys(formState.dirtyFields).length > 0 && !save.isSuccess;

  return (
    <Screen
      footer={
        <>
          <Controller
            control={control}
            name="routineDone"
            render={({ field }) => (
              <Checkbox label="I did my routine" checked={field.value} onChange={field.onChange} />
            )}
          />
          <Button
            label="Save"
            busy={save.isPending}
            onPress={() => void handleSubmit((form) => save.mutate(form))()}
          />
        </>
      }
    >
      <Stack>
        <Inline spread>
          <Stack gap="none" grow>
            <Text variant="overline" color="muted">
              {formatWeekday(today)}
            </Text>
            <Heading>How is your skin today?</Heading>
          </Stack>
          <IconButton label="History" icon={ChartLine} onPress={() => navigation.navigate('History')} />
        </Inline>
        {openedOn !== today && (
          <Notice
            title="A new day has begun"
            text={`${formatWeekday(openedOn)} can no longer be changed. Save makes this today’s check-in.`}
          />
        )}
        <List>
          {SCORE_NAMES.map((score) => (
            <Stack key={score} gap="none">
              <Controller
                control={control}
                name={score}
                render={({ field }) => (
                  <ScoreField score={score} value={field.value} onChange={field.onChange} />
                )}
              />
              {referral?.date === today && referral.cause === score && (
                <Stack style={styles.referral}>
                  <ReferralNotice referral={referral} />
                </Stack>
              )}
            </Stack>
          ))}
        </List>
        {yesterday && (
          <Button
            kind="quiet"
            icon={Undo}
            label="Same scores as yesterday"
            onPress={() =>
              SCORE_NAMES.forEach((score) => setValue(score, yesterday[score], { shouldDirty: true }))
            }
          />
        )}
        <FormField
          control={control}
          name="note"
          label="Note"
          placeholder="Sleep, weather, a new product"
          hint={`Optional · ${note.length} of ${NOTE_LIMIT} characters`}
          multiline
          style={styles.note}
        />
      </Stack>
      <LeaveGuard unsaved={unsaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  referral: { padding: space.sm, paddingTop: 0 },
  note: { minHeight: 84 },
});
