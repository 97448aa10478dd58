import { addDays, daysFrom, type Day } from '../../days';
import { addStep, dailyFrom, EMPTY_ROUTINE, productsOn } from '..';
import type { Routine, RoutineProduct, Schedule, Slot, Traits } from '..';

export const MONDAY = '2027-01-04';
export const day = (offset: number) => addDays(MONDAY, offset);

export const product = (
  name: string,
  category: Traits['category'],
  classes: string[] = [],
  traits: Partial<Traits> = {},
): RoutineProduct => ({
  id: name.toLowerCase(),
  name,
  traits: {
    category,
    classes,
    acidVitaminC: false,
    retinoid: classes.includes('retinoid') ? 'cosmetic' : null,
    sunscreen: category === 'sunscreen' ? 'yes' : 'no',
    ...traits,
  },
});

export const retinol = product('Retinol', 'serum', ['retinoid']);
export const retinal = product('Retinal', 'serum', ['retinoid']);
export const tretinoin = product('Tretinoin', 'other', ['retinoid'], { retinoid: 'prescription' });
export const toner = product('Toner', 'toner', ['aha']);
export const acidWash = product('Wash', 'cleanser', ['bha']);
export const peroxide = product('Peroxide', 'other', ['benzoylPeroxide']);
export const vitaminC = product('Ascorbic', 'serum', ['vitaminC'], { acidVitaminC: true });
export const cleanser = product('Cleanser', 'cleanser');
export const cream = product('Cream', 'moisturiser');
export const sunscreen = product('Sunscreen', 'sunscreen');
export const SHELF = [
  retinol,
  retinal,
  tretinoin,
  toner,
  acidWash,
  peroxide,
  vitaminC,
  cleanser,
  cream,
  sunscreen,
];

export function added(
  routine: Routine,
  one: RoutineProduct,
  slot: Slot,
  schedule: Schedule = dailyFrom(MONDAY),
  useAnyway?: 'once' | 'always',
) {
  const result = addStep(routine, { product: one, slot, schedule }, MONDAY, useAnyway);
  if (!result.ok) throw new Error(result.blocks[0]?.message);
  return result.routine;
}

export const routineOf = (...steps: [RoutineProduct, Slot, Schedule?][]) =>
  steps.reduce((routine, step) => added(routine, ...step), EMPTY_ROUTINE);

export const namesOn = (routine: Routine, date: Day, slot: Slot) =>
  productsOn(routine, date, slot).map(({ name }) => name);

/** The offsets, in the seven days from `from`, on which a product is used. */
export const weekOf = (routine: Routine, one: RoutineProduct, from: Day, slot: Slot = 'PM') =>
  daysFrom(from, 7).flatMap((date, offset) =>
    namesOn(routine, date, slot).includes(one.name) ? [offset] : [],
  );

export const scores = (from: Day, irritations: number[], breakouts = 0) =>
  irritations.map((irritation, offset) => ({
    date: addDays(from, offset),
    irritation,
    breakouts,
    dryness: 0,
  }));

export const times = (count: number, value: number) => Array<number>(count).fill(value);
