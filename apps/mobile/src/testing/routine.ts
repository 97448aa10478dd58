import { addDays, inferCategory, localDate, type Day, type Slot } from '@skingrade/core';
import { newShelfItem, readShelfProducts, saveShelfEntry } from '../data/routine/shelf';
import type { ShelfItem } from '../data/routine/tables';

export const MONDAY = '2027-01-04';
export const day = (offset: number) => addDays(MONDAY, offset);

/** Stops the date at noon of that day. Timers keep running. */
export function setToday(date: Day) {
  jest.useFakeTimers({
    now: localDate(date),
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
}

/** Shelves a product by its name, with the weekdays on which it repeats. Its id is the name's first word. */
export async function shelve(
  name: string,
  {
    inciText = '',
    item = {},
    ...slots
  }: Partial<Record<Slot, number[]>> & { inciText?: string; item?: Partial<ShelfItem> } = {},
) {
  const id = name.toLowerCase().replace(/ .*/, '');
  const product = {
    id,
    name,
    inciText,
    category: inferCategory({ name }),
    source: 'user' as const,
    credit: null,
    brand: '',
    barcode: null,
    labelPercents: [],
    keepAsTyped: [],
    priceMinor: null,
    currency: 'USD',
    sizeMl: null,
    createdAt: new Date().toISOString(),
  };
  const repeats = Object.entries(slots).map(([slot, weekdays]) => [slot, { weekdays, useAnyway: false }]);
  await saveShelfEntry({ product, item: { ...newShelfItem(id), ...item } }, Object.fromEntries(repeats));
  return (await readShelfProducts(MONDAY)).find((one) => one.id === id);
}

export const checkIn = (fields = {}) => ({
  irritation: 1,
  breakouts: 0,
  dryness: 0,
  routineDone: true,
  note: '',
  ...fields,
});
