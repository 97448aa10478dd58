import {
  localDay,
  matchProtocol,
  startProtocol,
  type Protocol,
  type ProtocolChoices,
  type ProtocolRun,
} from '@skingrade/core';
import { newId, Q, transact, useStored } from '../database';
import { readShelfProducts } from './shelf';
import { putRoutine } from './store';
import { protocolRuns } from './tables';

const PAST_RUNS_SHOWN = 20;

export const beginProtocol = (
  protocol: Protocol,
  choices: ProtocolChoices,
  makeRoom: boolean,
): Promise<void> =>
  transact(async (transaction) => {
    const shelf = await readShelfProducts(localDay(new Date()));
    await putRoutine(transaction, ({ routine, today }) => {
      if (routine.runs.some(({ state }) => state === 'active')) {
        throw new Error('One protocol at a time: finish or abandon the one you are on.');
      }
      const matches = matchProtocol(routine, shelf, protocol, today, choices);
      return startProtocol(routine, protocol, { runId: newId(), matches, makeRoom }, today);
    });
  });

/** Newest first. A run that has only just finished is still in `useRoutine`'s `routine.runs`, not here. */
export const usePastRuns = (): ProtocolRun[] | undefined =>
  useStored(['past-runs'], [protocolRuns], () =>
    protocolRuns.where(
      Q.where('state', Q.notEq('active')),
      Q.sortBy('startedAt', Q.desc),
      Q.take(PAST_RUNS_SHOWN),
    ),
  );
