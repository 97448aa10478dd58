import { recordCheckIn, type CheckIn, type CheckInForm, type Day } from '@skingrade/core';
import { Q, transact, useStored } from '../database';
import { products, productTitle } from '../products';
import { putRoutine } from './store';
import { checkIns, productStarts } from './tables';

/**
 * Saves today's check-in, with the streak and whatever it means for the titration plan. `meantFor` is the
 * day that the user had in view, so that a save never lands on another one unseen.
 */
export const saveCheckIn = (form: CheckInForm, meantFor?: Day): Promise<void> =>
  transact(async (transaction) => {
    await putRoutine(transaction, (view) => {
      if (meantFor && meantFor !== view.today) {
        throw new Error(
          'A new day has begun, and only today’s check-in can be saved. Check it and save again.',
        );
      }
      const saved = recordCheckIn(view.checkIns, form, view.today);
      for (const checkIn of saved.filter(({ date }) => date >= view.today)) {
        transaction.put(checkIns, { ...checkIn, id: checkIn.date });
      }
      return { checkIns: saved };
    });
  });

const between = (column: string, from: Day, until: Day) => [
  Q.where(column, Q.gte(from)),
  Q.where(column, Q.lte(until)),
  Q.sortBy(column),
];

/** In order of date, with both ends included. */
export const readCheckIns = (from: Day, until: Day): Promise<CheckIn[]> =>
  checkIns.where(...between('id', from, until));

export interface ProductStart {
  date: Day;
  name: string;
}

async function readProductStarts(from: Day, until: Day): Promise<ProductStart[]> {
  const starts = await productStarts.where(...between('date', from, until));
  const found = new Map((await products.findMany(starts.map(({ id }) => id))).map((one) => [one.id, one]));
  return starts.flatMap(({ id, date }) => {
    const product = found.get(id);
    return product ? { date, name: productTitle(product) } : [];
  });
}

/** A stretch of days with its check-ins, and the products that first came into the calendar on them. */
export const useHistory = (from: Day, until: Day) =>
  useStored(['history', from, until], [checkIns, productStarts, products], async () => ({
    range: { from, until },
    checkIns: await readCheckIns(from, until),
    starts: await readProductStarts(from, until),
    hasEarlier: (await checkIns.count(Q.where('id', Q.lt(from)))) > 0,
  }));
