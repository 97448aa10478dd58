import { recordCheckIn, type CheckIn, type CheckInForm, type Day } from '@skingrade/core';
import { Q, transact, useStored } from '../database';
import { products, productTitle } from '../products';
import { putRoutine } from './store';
import { checkIns, productStarts } from './tables';

/** Saves today's check-in, with the streak and whatever it means for the titration plan. */
export const saveCheckIn = (form: CheckInForm): Promise<void> =>
  transact(async (transaction) => {
    await putRoutine(transaction, (view) => {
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
export const useCheckIns = (from: Day, until: Day): CheckIn[] | undefined =>
  useStored(['check-ins', from, until], [checkIns], () => checkIns.where(...between('id', from, until)));

/** The products that first came into the calendar on those days, in order of date. */
export const useProductStarts = (
  from: Day,
  until: Day,
): { id: string; date: Day; name: string }[] | undefined =>
  useStored(['product-starts', from, until], [productStarts, products], async () => {
    const starts = await productStarts.where(...between('date', from, until));
    const found = await products.findMany(starts.map(({ id }) => id));
    return starts.flatMap((start) =>
      found.filter(({ id }) => id === start.id).map((product) => ({ ...start, name: productTitle(product) })),
    );
  });
