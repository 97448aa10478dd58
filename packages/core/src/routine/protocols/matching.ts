import type { Day } from '../../days';
import { isRinseOff } from '../../grade/category';
import type { ActiveClass } from '../../reference';
import { nextUse } from '../calendar';
import { carries, EXFOLIANT_CLASSES, isExfoliant, isSunscreen, strongClasses } from '../classes';
import type { Routine, RoutineProduct } from '../schema';
import type { Protocol, ProtocolNeed } from './types';

export interface ProtocolMatch extends ProtocolNeed {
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
  // A retinoid in any other step would go on daily, and in the morning.
  if (retinoid === 'prescription' || (retinoid !== null && need !== 'retinoid')) return false;
  if (need === 'sunscreen' || isSunscreen(product)) return need === 'sunscreen' && isSunscreen(product);
  if (need === 'cleanser' || need === 'moisturiser') return category === need;
  // An active's step says to leave it on the whole face, which a peel, a wash or an eye cream is not made for.
  if (isRinseOff(category) || category === 'eye') return false;
  return need === 'exfoliant' ? isExfoliant(product) : carries(product, need);
}

/** The strong actives that a product would bring to a step that does not ask for them, as a salicylic cleanser does. */
export function unaskedClasses(product: RoutineProduct, need: ActiveClass): ActiveClass[] {
  const asked = need === 'exfoliant' || EXFOLIANT_CLASSES.includes(need) ? EXFOLIANT_CLASSES : [need];
  return strongClasses(product).filter((activeClass) => !asked.includes(activeClass));
}

/** Finds a shelf product for each need of a protocol: one made for the job and already in use, for preference. */
export function matchProtocol(
  routine: Routine,
  shelf: readonly RoutineProduct[],
  protocol: Protocol,
  today: Day,
  choices: ProtocolChoices = {},
): ProtocolMatch[] {
  const inUse = new Set(routine.products.filter(({ id }) => nextUse(routine, id, today)).map(({ id }) => id));
  return protocol.needs.map((need) => {
    const { activeClass } = need;
    const bringsMore = (product: RoutineProduct) => unaskedClasses(product, activeClass).length > 0;
    const rank = (product: RoutineProduct) =>
      Number(bringsMore(product)) * 4 +
      Number(product.traits.category === 'moisturiser') * 2 +
      Number(!inUse.has(product.id));
    const candidates = shelf.filter((one) => fits(one, activeClass)).sort((a, b) => rank(a) - rank(b));
    const titrated =
      activeClass === 'retinoid'
        ? routine.products.find(({ id }) => id === routine.titration?.productId)
        : undefined;
    const choice = choices[activeClass];
    const welcome = (one: RoutineProduct) => isSunscreen(one) || !bringsMore(one);
    const chosen = candidates.find((one) => (choice === undefined ? welcome(one) : one.id === choice));
    // Beside a prescription, no second retinoid is put forward.
    const prescribed = routine.products.some(
      ({ id, traits }) => traits.retinoid === 'prescription' && inUse.has(id),
    );
    const withheld = prescribed && activeClass === 'retinoid' && choice === undefined;
    const product = titrated ?? (withheld ? null : (chosen ?? null));
    return { ...need, product, candidates, titrated: titrated !== undefined };
  });
}
