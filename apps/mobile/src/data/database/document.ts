import * as v from 'valibot';
import { useStored } from './stored';
import { defineTable } from './table';
import { transact, type Transaction } from './transaction';

const ID = 'only';

/** A table of one value, such as the profile, which has a starting value until it is first written. */
export function defineDocument<Value>(
  name: string,
  schema: v.GenericSchema<unknown, Value>,
  initial: () => Value,
  options?: { exported: boolean },
) {
  const table = defineTable(
    name,
    v.object({ id: v.literal(ID), value: schema }) as v.GenericSchema<
      unknown,
      { id: typeof ID; value: Value }
    >,
    options,
  );
  const read = async () => (await table.find(ID))?.value ?? initial();
  const put = (transaction: Transaction, value: Value) => transaction.put(table, { id: ID, value });
  return {
    table,
    read,
    put,
    update: (change: (value: Value) => Value) =>
      transact(async (transaction) => put(transaction, change(await read()))),
    useValue: () => useStored([name], [table], read),
  };
}
