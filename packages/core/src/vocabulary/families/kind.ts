import type { Role, Substance } from '../types';

/** The role and usual level that a family's members share. */
export type Kind = Omit<Substance, 'name'>;

export const kind = (role: Role, low: number, high: number): Kind => ({ role, usual: [low, high] });
