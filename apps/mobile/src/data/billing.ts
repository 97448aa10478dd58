import { serverBilling, unwrap, type Entitlement, type ProductId, type Result } from '@skingrade/contract';
import { useQuery } from '@tanstack/react-query';
import { api } from './api';
import { transact } from './database';
import { checkedNow, entitlement } from './entitlement';
import { localBilling } from './local-billing';
import { account } from './session';

/** Never true in a release build. */
export const billsLocally = __DEV__ && process.env.EXPO_PUBLIC_BILLING === 'local';

const billing = billsLocally ? localBilling : serverBilling(api);

let asked = 0;
let answered = 0;

/** Caches the answer, unless the account has changed or a later question was answered first. */
async function cached(ask: () => Promise<Result<Entitlement>>): Promise<Entitlement> {
  const turn = ++asked;
  const asker = await account.read();
  const answer = await unwrap(ask());
  await transact(async (transaction) => {
    if (turn < answered || (await account.read())?.id !== asker?.id) return;
    answered = turn;
    entitlement.put(transaction, checkedNow(answer));
  });
  return answer;
}

export const purchase = (plan: ProductId) => cached(() => billing.purchase(plan));

export const restore = () => cached(() => billing.restore());

/** Asks for the plan as it stands now. A failure rejects, and leaves the cached one as it was. */
export const checkEntitlement = () => cached(() => billing.getEntitlement());

export const useOfferings = () =>
  useQuery({
    queryKey: ['offerings'],
    queryFn: () => unwrap(billing.getOfferings()),
    refetchOnReconnect: true,
  });
