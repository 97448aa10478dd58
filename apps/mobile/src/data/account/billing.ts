import { serverBilling, unwrap, type Entitlement, type ProductId, type Result } from '@skingrade/contract';
import { useQuery } from '@tanstack/react-query';
import { api } from '../api';
import { transact } from '../database';
import { checkedNow, entitlement } from './entitlement';
import { localBilling } from './local-billing';
import { account } from './session';

/** Never true in a release build. */
export const billsLocally = __DEV__ && process.env.EXPO_PUBLIC_BILLING === 'local';

const billing = billsLocally ? localBilling : serverBilling(api);

type Ask = () => Promise<Result<Entitlement>>;

async function askAndCache(ask: Ask): Promise<Entitlement> {
  const asker = await account.read();
  const answer = await unwrap(ask());
  await transact(async (transaction) => {
    if ((await account.read())?.id === asker?.id) entitlement.put(transaction, checkedNow(answer));
  });
  return answer;
}

let last: Promise<unknown> = Promise.resolve();

/** One question at a time, or a check that crossed a purchase would overwrite it with "free". */
function cached(ask: Ask): Promise<Entitlement> {
  const answer = last.then(() => askAndCache(ask));
  last = answer.catch(() => undefined);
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
