import { addDays, type Day } from '../../days';
import { productsOn } from '../calendar';
import { EXFOLIANT_CLASSES } from '../classes';
import { routineEntry, type CycleType } from '../entries';
import { SLOTS, type ProtocolRun, type Routine, type Slot, type Tick } from '../schema';
import { findProtocol } from './library';
import { activeRun, runDay } from './runs';
import type { Protocol, ProtocolPhase, ProtocolStep } from './types';

export const protocolSteps = (protocol: Protocol, day: number, slot: Slot): ProtocolStep[] =>
  protocol.steps.filter((step) => step.day === day && step.slot === slot);

/** The kind of night that a protocol means a day to have. */
export function protocolNight(protocol: Protocol, day: number): CycleType {
  const classes = protocolSteps(protocol, day, 'PM').map(({ activeClass }) => activeClass);
  if (classes.includes('retinoid')) return 'retinoid';
  return classes.some((name) => name === 'exfoliant' || EXFOLIANT_CLASSES.includes(name))
    ? 'exfoliation'
    : 'recovery';
}

/** Daily steps that no protocol's story turns on, so that the notes hold without them. */
const BACKGROUND = ['cleanser', 'humectant', 'niacinamide', 'moisturiser', 'sunscreen'];

export interface ProtocolGuide {
  run: ProtocolRun;
  protocol: Protocol;
  day: number;
  phase: ProtocolPhase;
  /** The day's own note, or the phase's aim where the calendar has left the protocol and the note would mislead. */
  advice: string;
}

/** Where the running protocol stands on a date, and what it says for it. */
export function protocolGuide(routine: Routine, date: Day): ProtocolGuide | null {
  const run = activeRun(routine);
  const protocol = run && findProtocol(run.protocolId);
  if (!run || !protocol || date < run.startedAt || date > run.endsAt) return null;
  const day = runDay(run, date);
  const phase = protocol.phases.find(({ days }) => days.some((one) => one.day === day));
  const note = phase?.days.find((one) => one.day === day)?.note;
  if (!phase || note === undefined) return null;

  const isPlanned = ({ slot, activeClass }: ProtocolStep) =>
    protocol.needs.some((need) => need.activeClass === activeClass && need.optional) ||
    BACKGROUND.includes(activeClass) ||
    productsOn(routine, date, slot).some(({ id }) => classesOf(run, id).includes(activeClass));
  const followed =
    routineEntry(routine, date, 'PM').cycleType === protocolNight(protocol, day) &&
    protocol.steps.filter((step) => step.day === day).every(isPlanned);
  return { run, protocol, day, phase, advice: followed ? note : phase.aim };
}

const classesOf = (run: ProtocolRun, productId: string) =>
  run.matches.filter((match) => match.productId === productId).map(({ activeClass }) => activeClass);

/** What the protocol says about a step of that day, if the step is one of its own. */
export function stepInstruction(
  { run, protocol, day }: ProtocolGuide,
  { productId, slot }: Omit<Tick, 'date'>,
): string | null {
  const classes = classesOf(run, productId);
  // A moisturiser that also stands for a serum goes on as a moisturiser, which is the later step.
  const own = protocolSteps(protocol, day, slot).filter(({ activeClass }) => classes.includes(activeClass));
  return own.at(-1)?.instruction ?? null;
}

/** The days of a run, counted from 1, on which every step in the calendar was ticked. */
export const daysFollowed = (routine: Routine, run: ProtocolRun, today: Day): number[] =>
  Array.from({ length: runDay(run, today) }, (_, index) => index + 1).filter((day) => {
    const steps = SLOTS.flatMap((slot) => routineEntry(routine, addDays(run.startedAt, day - 1), slot).steps);
    return steps.length > 0 && steps.every(({ done }) => done);
  });
