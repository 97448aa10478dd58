import type { Category } from '../../../grade';
import { SLOTS } from '../../schema';
import type { Protocol, ProtocolNeed, ProtocolStep } from '../types';

const NEEDS = {
  cleanser: ['Gentle cleanser', 'One with no acid and no scrub, that does not leave your skin tight.'],
  humectant: ['Hydrating serum', 'Hyaluronic acid from 0.1%, or urea from 2%.'],
  vitaminC: ['Vitamin C', 'Ascorbic acid at 5–20%, the best-tested form, in a pack that keeps out light.'],
  niacinamide: ['Niacinamide', '2–5% is what was tested. More is not known to do more.'],
  brightener: ['Brightening serum', 'Thiamidol has the best trials. Tranexamic acid and arbutin have fewer.'],
  azelaic: ['Azelaic acid', '10% or more. Most of the trials used 15–20%.'],
  exfoliant: [
    'Exfoliating acid',
    'A leave-on glycolic or lactic acid at 5–10%, or salicylic acid at 0.5–2%.',
  ],
  bha: ['Salicylic acid', 'A leave-on liquid or gel at 0.5–2%.'],
  retinoid: ['Retinoid', 'Retinol at 0.1–0.3%, or retinal at 0.05%. Stronger mostly stings more.'],
  soothing: ['Soothing layer', 'Panthenol at 1–5%, or colloidal oatmeal at 1%.'],
  moisturiser: ['Moisturiser', 'A plain one, with no retinoid or acid. Ceramides are a bonus.'],
  sunscreen: ['Sunscreen', 'Broad spectrum, SPF 30 or more, and pleasant enough to wear daily.'],
} satisfies Record<string, [title: string, lookFor: string]>;

const CATEGORIES: Partial<Record<Need, Category>> = {
  cleanser: 'cleanser',
  exfoliant: 'toner',
  bha: 'toner',
  azelaic: 'other',
  moisturiser: 'moisturiser',
  sunscreen: 'sunscreen',
};

type Need = keyof typeof NEEDS;

/** A morning or an evening: what goes on, in order, and how. */
export type Sitting = Partial<Record<Need, string>>;

interface Written extends Omit<Protocol, 'days' | 'needs' | 'phases' | 'steps'> {
  optional: Need[];
  phases: { title: string; aim: string; days: [morning: Sitting, evening: Sitting, note: string][] }[];
}

/** Numbers the days of a protocol as it is written, and lists its steps and the products that they need. */
export function defineProtocol({ optional, phases, ...about }: Written): Protocol {
  const written = phases.flatMap(({ days }) => days);
  const steps = written.flatMap((sittings, index) =>
    SLOTS.flatMap((slot) =>
      Object.entries(sittings[slot === 'AM' ? 0 : 1]).map(([activeClass, instruction]): ProtocolStep => ({
        day: index + 1,
        slot,
        activeClass,
        instruction,
      })),
    ),
  );
  const needs = (Object.keys(NEEDS) as Need[])
    .filter((need) => steps.some(({ activeClass }) => activeClass === need))
    .map((need): ProtocolNeed => {
      const [title, lookFor] = NEEDS[need];
      return {
        activeClass: need,
        title,
        lookFor,
        category: CATEGORIES[need] ?? 'serum',
        optional: optional.includes(need),
      };
    });
  return {
    ...about,
    days: written.length,
    needs,
    steps,
    phases: phases.map(({ days, ...phase }) => ({
      ...phase,
      days: days.map((one) => ({ day: written.indexOf(one) + 1, note: one[2] })),
    })),
  };
}
