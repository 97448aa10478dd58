import { useNavigation } from '@react-navigation/native';
import { unwrap, type ProductId } from '@skingrade/contract';
import { OFFLINE_GRACE_DAYS } from '@skingrade/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { billing } from '../../data/billing';
import { cacheEntitlement } from '../../data/entitlement';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/choices';
import { formatPrice } from '../../ui/format';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';

export function PaywallScreen() {
  const navigation = useNavigation();
  const [plan, setPlan] = useState<ProductId>('annual');
  const offerings = useQuery({ queryKey: ['offerings'], queryFn: () => unwrap(billing.getOfferings()) });
  const purchase = useMutation({
    mutationFn: async () => cacheEntitlement(await unwrap(billing.purchase(plan))),
    onSuccess: () => navigation.goBack(),
  });
  const plans = offerings.data?.items.map(({ productId, title, priceMinor, currency }) => ({
    value: productId,
    label: `${title}, ${formatPrice(priceMinor, currency)}`,
  }));
  return (
    <Screen footer={<Button label="Start Premium" busy={purchase.isPending} onPress={purchase.mutate} />}>
      <Heading level={1}>SkinGrade Premium</Heading>
      <Text>Unlimited grades, and every report in full with its receipts.</Text>
      <Chips label="Plan" options={plans ?? []} selected={plan} onPress={setPlan} />
      <Text variant="small" color="muted">
        This is a sandbox: nothing is charged and nothing renews. The plan is kept on this device, for at most{' '}
        {OFFLINE_GRACE_DAYS} days.
      </Text>
    </Screen>
  );
}
