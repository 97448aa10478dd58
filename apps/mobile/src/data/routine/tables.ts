import {
  activeClassSchema,
  assignmentSchema,
  checkInSchema,
  daySchema,
  overrideSchema,
  protocolRunSchema,
  titrationPlanSchema,
} from '@skingrade/core';
import * as v from 'valibot';
import { defineTable, type Table } from '../database';
import { idSchema, instantSchema } from '../schemas';

/** The `lastDay` of what has no end, so that one comparison finds all that reaches a date. */
export const NO_END = '9999-12-31';

const shelfItemSchema = v.object({
  /** Its product's id. */
  id: idSchema,
  addedAt: instantSchema,
  openedAt: v.nullable(daySchema),
  monthsAfterOpening: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(120))),
  ticks: v.array(activeClassSchema),
  sunscreen: v.nullable(v.boolean()),
});
export type ShelfItem = v.InferOutput<typeof shelfItemSchema>;

export const shelfItems = defineTable('shelf_items', shelfItemSchema);

export const assignments = defineTable(
  'assignments',
  v.object({ id: v.string(), lastDay: daySchema, ...assignmentSchema.entries }),
  { indexes: ['productId', 'from', 'lastDay'] },
);

/** A row for each day, whose id is the date, with the products ticked in each slot. */
export const tickedDays = defineTable(
  'ticked_days',
  v.object({ id: daySchema, AM: v.array(idSchema), PM: v.array(idSchema) }),
);

export const overrides = defineTable(
  'overrides',
  v.object({ id: v.string(), lastDay: daySchema, ...overrideSchema.entries }),
  { indexes: ['lastDay'] },
);

/** At most one row, whose id is its product's. */
export const titrationPlans = defineTable(
  'titration_plans',
  v.object({ id: idSchema, ...titrationPlanSchema.entries }),
);

export const protocolRuns = defineTable('protocol_runs', protocolRunSchema, {
  indexes: ['state', 'endsAt'],
});

/** The id is the date. */
export const checkIns = defineTable('check_ins', v.object({ id: daySchema, ...checkInSchema.entries }));

/** The first day on which each product was in the calendar, by the product's id. */
export const productStarts = defineTable('product_starts', v.object({ id: idSchema, date: daySchema }), {
  indexes: ['date'],
});

/** The use-by date of each opened jar, by its product's id, so that Home finds what is due without reading the shelf. */
export const jarDates = defineTable('jar_dates', v.object({ id: idSchema, date: daySchema }), {
  indexes: ['date'],
});

export const routineTables: Table[] = [
  shelfItems,
  assignments,
  tickedDays,
  overrides,
  titrationPlans,
  protocolRuns,
  checkIns,
  productStarts,
  jarDates,
];
