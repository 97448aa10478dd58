import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePlan, type Plan } from '../../data/account/plan';
import { Button } from '../../ui/Button';
import { Illustration } from '../../ui/Illustration';
import { Stack } from '../../ui/layout';
import { useParams } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { Offer } from './Offer';
import { Pitch } from './Pitch';
import { Terms } from './Terms';
import { usePurchase } from './usePurchase';

export function PaywallScreen() {
  const navigation = useNavigation();
  const reason = useParams<'Paywall'>()?.reason;
  const plan = usePlan();
  // Held here, since signing in may bring a plan and so replace the offer.
  const buying = usePurchase();

  const satisfied = useIsFocused() && reason !== undefined && plan?.state === 'running';
  useEffect(() => {
    if (satisfied) navigation.goBack();
  }, [satisfied, navigation]);

  if (!plan) return null;
  return plan.state === 'running' ? (
    <Subscribed plan={plan} />
  ) : (
    <Offer plan={plan} reason={reason} buying={buying} />
  );
}

function Subscribed({ plan }: { plan: Plan }) {
  const navigation = useNavigation();
  return (
    <Screen footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <Illustration scene="dose" height={140} />
      <Pitch headline={`You have ${plan.title}`} text={`${plan.detail} It does not renew.`} />
      <Stack gap="none">
        <Button
          kind="quiet"
          label="Your account"
          onPress={() => navigation.navigate('Account', undefined, { pop: true })}
        />
        <Terms />
      </Stack>
    </Screen>
  );
}
