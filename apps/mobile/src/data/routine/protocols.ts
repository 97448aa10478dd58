import {
  activeRun,
  isPremium,
  localDay,
  matchProtocol,
  runAsOf,
  startProtocol,
  type Protocol,
  type ProtocolChoices,
  type ProtocolNeed,
  type ProtocolRun,
} from '@skingrade/core';
import { useToday } from '../clock';
import { newId, Q, transact, useStored } from '../database';
import { entitlement } from '../account/entitlement';
import { products } from '../products';
import { currencyOf, profile } from '../profile';
import { blankShelfEntry, readShelfProducts } from './shelf';
import { putRoutine } from './store';
import { protocolRuns, shelfItems } from './tables';

export const beginProtocol = (
  protocol: Protocol,
  choices: ProtocolChoices,
  makeRoom: boolean,
): Promise<void> =>
  transact(async (transaction) => {
    if (protocol.premium && !isPremium(await entitlement.read(), new Date())) {
      throw new Error(`${protocol.title} is part of Premium.`);
    }
    const shelf = await readShelfProducts(localDay(new Date()));
    await putRoutine(transaction, ({ routine, today }) => {
      if (activeRun(routine))
        throw new Error('One protocol at a time: finish or abandon the one you are on.');
      const matches = matchProtocol(routine, shelf, protocol, today, choices);
      return startProtocol(routine, protocol, { runId: newId(), matches, makeRoom }, today);
    });
  });

/** Shelves a product for each need under the need's own name, for a user who owns them and will name them later. */
export const shelveNeeds = (needs: readonly ProtocolNeed[]): Promise<void> =>
  transact(async (transaction) => {
    const currency = currencyOf(await profile.read());
    for (const { activeClass, title, category } of needs) {
      const { product, item } = blankShelfEntry(currency);
      const ticks = activeClass === category ? [] : [activeClass === 'exfoliant' ? 'aha' : activeClass];
      transaction.put(products, { ...product, name: title, category });
      transaction.put(shelfItems, { ...item, ticks });
    }
  });

const RUNS_KEPT_IN_VIEW = 10;

/** The latest runs, newest first. */
export function useRuns(count = RUNS_KEPT_IN_VIEW): ProtocolRun[] | undefined {
  const today = useToday();
  return useStored(['runs', count], [protocolRuns], () =>
    protocolRuns.where(Q.sortBy('endsAt', Q.desc), Q.take(count)),
  )?.map((run) => runAsOf(run, today));
}
