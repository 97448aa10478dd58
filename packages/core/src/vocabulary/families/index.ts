import type { Substance } from '../types';
import { botanicalKind } from './botanicals';
import { chemicalKind } from './chemicals';

/** What a lower-case name that has no entry of its own is, going by the family that it belongs to. */
export function familyOf(name: string): Substance | null {
  const kind = botanicalKind(name) ?? chemicalKind(name);
  return kind ? { name, role: kind.role, usual: kind.usual } : null;
}
