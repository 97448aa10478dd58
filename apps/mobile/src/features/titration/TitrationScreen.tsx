import { useNavigation } from '@react-navigation/native';
import { resumeTitration } from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import Play from 'lucide-react-native/icons/play';
import { changeRoutine } from '../../data/routine/store';
import { usePlan, type PlanView } from '../../data/routine/titration';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Advice, Referral } from './Advice';
import { Controls } from './Controls';
import { Decisions } from './Decisions';
import { Period } from './Period';
import { SkinChart } from './SkinChart';
import { Standing } from './Standing';
import { Start } from './Start';

export function TitrationScreen() {
  const view = usePlan();
  if (view === undefined) return <Screen />;
  return view ? <Plan {...view} /> : <Start />;
}

function Plan(view: PlanView) {
  const { plan, checkIns, today } = view;
  const navigation = useNavigation();
  const resume = useMutation({ mutationFn: () => changeRoutine(resumeTitration) });
  const footer =
    plan.state === 'paused' ? (
      <Button icon={Play} label="Resume plan" busy={resume.isPending} onPress={resume.mutate} />
    ) : (
      checkIns.at(-1)?.date !== today && (
        <Button label="Check in for today" onPress={() => navigation.navigate('CheckIn')} />
      )
    );
  return (
    <Screen footer={footer}>
      <Stack>
        <Referral {...view} />
        <Standing {...view} />
        <Advice {...view} />
      </Stack>
      {plan.state !== 'complete' && <Period {...view} />}
      <SkinChart {...view} />
      <Decisions plan={plan} />
      <Controls {...view} />
    </Screen>
  );
}
