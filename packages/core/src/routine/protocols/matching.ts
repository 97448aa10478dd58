import type { Day } from '../../days';
import type { ActiveClass } from '../../reference';
import { nextUse } from '../calendar';
import { carries, EXFOLIANT_CLASSES, isSunscreen, strongClasses } from '../classes';
import type { Routine, RoutineProduct } from '../schema';
import type { Protocol } from './types';

export interface ProtocolMatch {
  activeClass: ActiveClass;
  optional: boolean;
  /** Null when the shelf has nothing for it, or the user chose to go without. */
  product: RoutineProduct | null;
  /** Every shelf product that could stand for it, best first. */
  candidates: RoutineProduct[];
  /** The titration plan sets this retinoid's nights, so the protocol writes none. */
  titrated: boolean;
}

/** The user's own pick for a class: a product's id, or null to go without. */
export type ProtocolChoices = Partial<Record<ActiveClass, string | null>>;

function fits(product: RoutineProduct, need: ActiveClass): boolean {
  const { category, retinoid } = product.traits;
  if (retinoid === 'prescription') return false;
  if (need === 'sunscreen') return isSunscreen(product);
  if (isSunscreen(product)) return false;
  return need === 'cleanser' || need === 'moisturiser' ? category === need : carries(product, need);
}

/** It would bring a strong active that the step does not ask for, as a salicylic cleanser does. */
function bringsMore(product: RoutineProduct, need: ActiveClass): boolean {
  const asked = EXFOLIANT_CLASSES.includes(need) ? EXFOLIANT_CLASSES : [need];
  return strongClasses(product).some((activeClass) => !asked.includes(activeClass));
}

/** Finds a shelf product for each class in a protocol, leave-on and already in use for preference. */
export function matchProtocol(
  routine: Routine,
  shelf: readonly RoutineProduct[],
  protocol: Protocol,
  today: Day,
  choices: ProtocolChoices = {},
): ProtocolMatch[] {
  return [...new Set(protocol.steps.map(({ activeClass }) => activeClass))].map((activeClass) => {
    const rank = (product: RoutineProduct) =>
      Number(bringsMore(product, activeClass)) * 4 +
      Number(['cleanser', 'mask', 'peel', 'eye'].includes(product.traits.category)) * 2 +
      Number(nextUse(routine, product.id, today) === null);
    const candidates = shelf
      .filter((product) => fits(product, activeClass))
      .sort((a, b) => rank(a) - rank(b));
    const titrated = candidates.find(({ id }) => id === routine.titration?.productId);
    const choice = choices[activeClass];
    let product = candidates.find((one) =>
      choice === undefined ? !bringsMore(one, activeClass) : one.id === choice,
    );
    if (activeClass === 'retinoid' && titrated) product = titrated;
    return {
      activeClass,
      optional: protocol.optional.includes(activeClass),
      product: product ?? null,
      candidates,
      titrated: titrated !== undefined && product === titrated,
    };
  });
}
