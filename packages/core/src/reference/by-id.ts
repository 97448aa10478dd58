import { oncePer } from '../once-per';
import type { Reference } from './schema';

export const activesById = oncePer(
  ({ actives }: Reference) => new Map(actives.map((active) => [active.id, active])),
);
