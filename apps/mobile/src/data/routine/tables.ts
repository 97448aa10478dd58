import type { Table } from '../database';
import { shelfItems } from './shelf';

export const routineTables: Table[] = [shelfItems];
