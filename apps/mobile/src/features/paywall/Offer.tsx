import { useNavigation } from '@react-navigation/native';
import type { Offering, ProductId } from '@skingrade/contract';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { billsLocally, useOfferings } from '../../data/account/billing';
import { useOnline } from '../../data/network';
import type { Plan } from '../../data/account/plan';
import { useAccount } from '../../data/account/session';
import { Button } from '../../ui/Button';
import { Inline, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Loading } from '../../ui/states';
import { Text } from '../../ui/Text';
import { benefits, type Reason } from './benefits';
import { AlwaysFree, Pitch } from './Pitch';
import { Plans, priceOf } from './Plans';
import { Terms } from './Terms';
import type { usePurchase } from './usePurchase';

interface Props {
  plan: Plan;
  reason?: Reason;
  buying: ReturnType<typeof usePurchase>;
}

/** The Paywall for someone without a running plan, as far as the server and the network allow. */
export function Offer(props: Props) {
  const offline = !useOnline() && !billsLocally;
  const { data, error, isFetching, refetch } = useOfferings();

  if (offline || error) {
    const obstacle = (
      <Notice
        tone="caution"
        icon={WifiOff}
        title={offline ? 'Plans need a connection' : 'The plans could not be loaded'}
        text={!offline && error ? error.message : 'They will show here when you are back online.'}
      />
    );
    const retry = <Button label="Try again" busy={isFetching} onPress={() => void refetch()} />;
    return <Page {...props} obstacle={obstacle} footer={retry} />;
  }
  if (!data) return <Page {...props} plans={<Loading label="Loading the plans" />} />;
  return data.purchases === 'unavailable' ? (
    <ByGrant {...props} />
  ) : (
    <OnSale {...props} offerings={data.items} />
  );
}

function OnSale({ offerings, ...props }: Props & { offerings: Offering[] }) {
  const [selected, setSelected] = useState<ProductId>('annual');
  const chosen = offerings.find(({ productId }) => productId === selected);
  return (
    <Page
      {...props}
      plans={<Plans offerings={offerings} selected={selected} onSelect={setSelected} />}
      footer={
        <>
          <Button label="Start Premium" busy={props.buying.busy} onPress={() => props.buying.buy(selected)} />
          <Text variant="caption" color="muted" centered>
            {chosen && `${priceOf(chosen)}. `}Sandbox: nothing is charged.
          </Text>
        </>
      }
    />
  );
}

function ByGrant(props: Props) {
  const navigation = useNavigation();
  const account = useAccount();
  const text = account
    ? `Its curators can grant Premium to ${account.email}. Then choose Restore purchases.`
    : 'Its curators can grant Premium to an account. Make one, and tell them its email.';
  return (
    <Page
      {...props}
      obstacle={<Notice title="Purchases are not available on this server" text={text} />}
      footer={
        !account && (
          <Button
            label="Make an account"
            onPress={() => navigation.navigate('SignIn', { reason: 'grant' })}
          />
        )
      }
    />
  );
}

function Page({
  plan,
  reason,
  buying,
  obstacle,
  plans,
  footer,
}: Props & Partial<Record<'obstacle' | 'plans' | 'footer', ReactNode>>) {
  const leading = benefits.find((benefit) => benefit.reason === reason);
  return (
    <Screen footer={footer}>
      {plan.state !== 'free' && <Notice tone="caution" title={plan.title} text={plan.detail} />}
      {obstacle}
      <Pitch
        reason={reason}
        headline={leading?.headline ?? 'Know what works'}
        text={leading?.why ?? 'The dose behind every grade, on as many products as you like.'}
      />
      <Stack gap="xs">
        {plans}
        <Inline spread wrap>
          <Button kind="quiet" label="Restore purchases" busy={buying.restoring} onPress={buying.restore} />
          <Terms />
        </Inline>
      </Stack>
      <AlwaysFree />
    </Screen>
  );
}
