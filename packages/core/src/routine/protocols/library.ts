import type { Slot } from '../schema';
import type { Protocol, ProtocolStep } from './types';

const DAYS = 16;

function stepsOn(day: number): ProtocolStep[] {
  const step = (slot: Slot, activeClass: string, instruction: string) => ({
    day,
    slot,
    activeClass,
    instruction,
  });
  const active = [
    step('PM', 'aha', 'Exfoliation night: one thin layer on dry skin.'),
    step('PM', 'retinoid', 'Retinoid night: a pea-sized amount on dry skin, away from eyes and lips.'),
  ][(day - 1) % 4];
  return [
    step('AM', 'cleanser', 'Wash with a gentle cleanser or plain water.'),
    step('AM', 'moisturiser', 'Moisturise.'),
    step('AM', 'sunscreen', 'Finish with sunscreen, SPF 30 or more.'),
    step('PM', 'cleanser', 'Wash off the day and pat dry.'),
    ...(active ? [active] : []),
    step(
      'PM',
      'moisturiser',
      active ? 'Moisturise.' : 'Recovery night: moisturise generously, and nothing else.',
    ),
  ];
}

export const PROTOCOLS: readonly Protocol[] = [
  {
    id: 'skin-cycling',
    title: 'Classic Skin Cycling',
    premium: false,
    summary:
      'Four rounds of an exfoliation night, a retinoid night and two nights of recovery. The schedule is a way to limit irritation; no trial of it is known.',
    days: DAYS,
    optional: [],
    steps: Array.from({ length: DAYS }, (_, index) => stepsOn(index + 1)).flat(),
  },
];
