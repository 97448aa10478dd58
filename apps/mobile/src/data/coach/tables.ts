import type { Table } from '../database';

export const coachTables: Table[] = [];
