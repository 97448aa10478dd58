import { useNavigation } from '@react-navigation/native';
import { routineEntry, SLOTS } from '@skingrade/core';
import Settings from 'lucide-react-native/icons/settings';
import { useNow, useToday } from '../../data/clock';
import { referralOf, useRoutine, type RoutineView } from '../../data/routine/store';
import { IconButton } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { ReferralNotice } from '../../ui/routine/ReferralNotice';
import { formatWeekday } from '../../ui/routine/routine-format';
import { RunCard } from '../../ui/routine/RunCard';
import { Screen } from '../../ui/Screen';
import { Alerts } from './Alerts';
import { CheckInCard } from './CheckInCard';
import { News } from './News';
import { Progress } from './Progress';
import { RecentGrades } from './RecentGrades';
import { StartRoutine } from './StartRoutine';
import { Steps } from './Steps';
import { Tonight } from './Tonight';

const EVENING_HOUR = 17;

export function HomeScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const view = useRoutine();
  return (
    <Screen
      title="Today"
      overline={formatWeekday(today)}
      action={<IconButton label="Settings" icon={Settings} onPress={() => navigation.navigate('Settings')} />}
    >
      {view && <ReferralNotice referral={referralOf(view)} />}
      {view && (view.inUse.length > 0 ? <Today view={view} /> : <FirstDay view={view} />)}
    </Screen>
  );
}

function FirstDay({ view }: { view: RoutineView }) {
  return (
    <>
      <News view={view} />
      <Alerts view={view} />
      <RecentGrades illustrated />
      <StartRoutine />
      <CheckInCard view={view} />
    </>
  );
}

function Today({ view }: { view: RoutineView }) {
  // The steps that are due come first.
  const evening = useNow((now) => now.getHours() >= EVENING_HOUR);
  const entries = (evening ? [...SLOTS].reverse() : SLOTS).map((slot) =>
    routineEntry(view.routine, view.today, slot),
  );
  return (
    <>
      <Stack>
        <News view={view} />
        <Tonight view={view} />
        <Alerts view={view} />
        <CheckInCard view={view} />
        <RunCard routine={view.routine} date={view.today} />
      </Stack>
      <Stack>
        {entries
          .filter(({ steps }) => steps.length > 0)
          .map((entry) => (
            <Steps key={entry.date + entry.slot} entry={entry} routine={view.routine} />
          ))}
      </Stack>
      <Progress view={view} />
      <RecentGrades />
    </>
  );
}
