import type { ProductId } from '@skingrade/contract';
import { isPremium } from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import { purchase } from '../../data/account/billing';
import { entitlement } from '../../data/account/entitlement';
import { useRestorePurchases, useWithAccount } from '../../data/account/sign-in';
import { showToast } from '../../ui/toast';

async function buyUnlessOwned(plan: ProductId) {
  if (isPremium(await entitlement.read(), new Date())) return showToast('This account already has Premium');
  await purchase(plan);
  showToast('Premium is on');
}

/** Buying and restoring, each of which asks for an account first. */
export function usePurchase() {
  const withAccount = useWithAccount('purchase');
  const { restore, busy: restoring } = useRestorePurchases();
  const { mutate, isPending } = useMutation({ mutationFn: buyUnlessOwned });
  return { buy: (plan: ProductId) => withAccount(() => mutate(plan)), busy: isPending, restore, restoring };
}
