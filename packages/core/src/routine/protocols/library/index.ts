import type { Protocol } from '../types';
import { barrierReset } from './barrier-reset';
import { evenTone } from './even-tone';
import { firstRetinoid } from './first-retinoid';
import { glassSkin } from './glass-skin';
import { morningVitaminC } from './morning-vitamin-c';
import { oilyCongested } from './oily-congested';
import { sensitiveMinimal } from './sensitive-minimal';
import { skinCycling } from './skin-cycling';

export const FLAGSHIP_PROTOCOL = glassSkin;

export const PROTOCOLS: readonly Protocol[] = [
  glassSkin,
  skinCycling,
  firstRetinoid,
  barrierReset,
  evenTone,
  oilyCongested,
  sensitiveMinimal,
  morningVitaminC,
];

export const findProtocol = (id: string): Protocol | undefined => PROTOCOLS.find((one) => one.id === id);
