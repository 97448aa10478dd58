import type { Routine, Tick } from '../schema';
import { PROTOCOLS } from './library';
import { runDay } from './runs';

/** What a running protocol says about a step, if the step is one of its own. */
export function stepInstruction(routine: Routine, { productId, slot, date }: Tick): string | null {
  const run = routine.runs.find(
    ({ state, startedAt, endsAt }) => state === 'active' && startedAt <= date && date <= endsAt,
  );
  if (!run) return null;
  const classes = run.matches
    .filter((match) => match.productId === productId)
    .map(({ activeClass }) => activeClass);
  const day = runDay(run, date);
  const steps = PROTOCOLS.find(({ id }) => id === run.protocolId)?.steps;
  return (
    steps?.find((step) => step.day === day && step.slot === slot && classes.includes(step.activeClass))
      ?.instruction ?? null
  );
}
