import { useNavigation } from '@react-navigation/native';
import type { ProductId } from '@skingrade/contract';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { billsLocally, useOfferings } from '../../data/billing';
import { useOnline } from '../../data/network';
import type { Plan } from '../../data/plan';
import { useAccount } from '../../data/session';
import { Button } from '../../ui/Button';
import { Inline } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Loading } from '../../ui/states';
import { Text } from '../../ui/Text';
import { benefits, type Reason } from './benefits';
import { AlwaysFree, Pitch } from './Pitch';
import { Plans } from './Plans';
import { Terms } from './Terms';
import type { usePurchase } from './usePurchase';

interface Props {
  plan: Plan;
  reason?: Reason;
  buying: ReturnType<typeof usePurchase>;
}

export function Offer({ plan, reason, buying }: Props) {
  const navigation = useNavigation();
  const account = useAccount();
  const offline = !useOnline() && !billsLocally;
  const { data, error, isFetching, refetch } = useOfferings();
  const [selected, setSelected] = useState<ProductId>('annual');
  const leading = benefits.find((benefit) => benefit.reason === reason);

  function offer() {
    if (offline || error) {
      return {
        body: (
          <Notice
            tone="caution"
            icon={WifiOff}
            title={offline ? 'Plans need a connection' : 'The plans could not be loaded'}
            text={offline ? 'They will show here when you are back online.' : (error?.message ?? '')}
          />
        ),
        action: <Button label="Try again" busy={isFetching} onPress={() => void refetch()} />,
      };
    }
    if (!data) return { body: <Loading label="Loading the plans" /> };
    if (data.purchases === 'unavailable') {
      return {
        body: (
          <Notice
            title="Purchases are not available on this server"
            text={
              account
                ? `Its curators can grant Premium to ${account.email}. Then choose Restore purchases.`
                : 'Its curators can grant Premium to an account. Make one, and tell them its email.'
            }
          />
        ),
        action: !account && (
          <Button
            label="Make an account"
            onPress={() => navigation.navigate('SignIn', { reason: 'grant' })}
          />
        ),
      };
    }
    return {
      body: <Plans offerings={data.items} selected={selected} onSelect={setSelected} />,
      action: (
        <>
          <Button label="Start Premium" busy={buying.busy} onPress={() => buying.buy(selected)} />
          <Text variant="caption" color="muted" centered>
            Sandbox: nothing is charged, and nothing renews.
          </Text>
        </>
      ),
    };
  }

  const { body, action } = offer();
  return (
    <Screen footer={action}>
      {plan.state !== 'free' && <Notice tone="caution" title={plan.title} text={plan.detail} />}
      <Pitch
        reason={reason}
        headline={leading?.headline ?? 'Know what works'}
        text={leading?.why ?? 'Premium shows the dose behind every grade, on as many products as you like.'}
      />
      {body}
      <Inline spread wrap>
        <Button kind="quiet" label="Restore purchases" busy={buying.restoring} onPress={buying.restore} />
        <Terms />
      </Inline>
      <AlwaysFree />
    </Screen>
  );
}
