import { useNavigation } from '@react-navigation/native';
import { GOAL_LABELS, SKIN_TYPE_LABELS } from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import Constants from 'expo-constants';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Coins from 'lucide-react-native/icons/coins';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { usePlan } from '../../data/account/plan';
import { currencyOf, profile, updateProfile, type Profile } from '../../data/profile';
import { useReference } from '../../data/reference';
import { useAccount } from '../../data/account/session';
import { useRestorePurchases } from '../../data/account/sign-in';
import { CurrencyPicker } from '../../ui/product/CurrencyPicker';
import { DISCLAIMER } from '../../ui/disclaimer';
import { dotted } from '../../ui/format';
import { formatTime } from '../../ui/routine/reminder-text';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Setting, Settings } from './rows';
import { YourData } from './YourData';

export function SettingsScreen() {
  const navigation = useNavigation();
  const reference = useReference();
  const stored = profile.useValue();
  if (!stored) return null;
  return (
    <Screen>
      <You stored={stored} />
      <Membership />
      <YourData />
      <Settings title="About">
        <Setting
          icon={BookOpen}
          title="How grading works"
          detail="The rules, and how often our estimates are right"
          onPress={() => navigation.navigate('HowItWorks')}
        />
        <Row title="This is not medical advice" detail={DISCLAIMER} />
      </Settings>
      <Text variant="caption" color="muted" centered>
        {dotted(`SkinGrade ${Constants.expoConfig?.version ?? ''}`, `reference ${reference.version}`)}
      </Text>
    </Screen>
  );
}

function You({ stored }: { stored: Profile }) {
  const navigation = useNavigation();
  const [choosingCurrency, setChoosingCurrency] = useState(false);
  const update = useMutation({ mutationFn: updateProfile });
  const { skinType, goals, reminderTime } = stored;
  const skin = dotted(skinType && SKIN_TYPE_LABELS[skinType], ...goals.map((goal) => GOAL_LABELS[goal]));
  return (
    <>
      <Settings title="You">
        <Setting
          icon={ScanFace}
          title="Skin profile"
          detail={skin || 'Add your skin type and goals'}
          onPress={() => navigation.navigate('SkinProfile')}
        />
        <Setting
          icon={Bell}
          title="Daily reminder"
          detail={reminderTime ? `At ${formatTime(reminderTime)}` : 'Off'}
          onPress={() => navigation.navigate('Reminder')}
        />
        <Setting
          icon={Coins}
          title="Currency"
          detail={`${currencyOf(stored)}, for the prices that you enter`}
          onPress={() => setChoosingCurrency(true)}
        />
      </Settings>
      {choosingCurrency && (
        <CurrencyPicker
          onPick={(currency) => update.mutate({ currency })}
          onClose={() => setChoosingCurrency(false)}
        />
      )}
    </>
  );
}

function Membership() {
  const navigation = useNavigation();
  const account = useAccount();
  const plan = usePlan();
  const { restore, busy } = useRestorePurchases();
  return (
    <Settings title="Account and plan">
      <Setting
        icon={UserRound}
        title="Account"
        detail={account?.email ?? 'Not signed in. Only Premium needs one.'}
        onPress={() => navigation.navigate('Account')}
      />
      <Setting
        icon={Sparkles}
        title={plan?.state === 'running' ? plan.title : 'Premium'}
        detail={plan && (plan.state === 'free' ? `You are on the free plan: ${plan.detail}` : plan.detail)}
        onPress={() => navigation.navigate('Paywall')}
      />
      <Setting icon={RotateCcw} title="Restore purchases" busy={busy} onPress={restore} />
    </Settings>
  );
}
