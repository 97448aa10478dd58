import { entitlementSchema, type Entitlement } from '@skingrade/contract';
import { isPremium } from '@skingrade/core';
import * as v from 'valibot';
import { useNow } from './clock';
import { defineDocument } from './database';
import { instantSchema, now } from './schemas';

export const entitlement = defineDocument(
  'entitlement',
  v.nullable(v.object({ ...entitlementSchema.entries, checkedAt: instantSchema })),
  () => null,
  { exported: false },
);

export const cacheEntitlement = (checked: Entitlement) =>
  entitlement.update(() => ({ ...checked, checkedAt: now() }));

/** Undefined until the cached entitlement has been read. */
export function usePremium(): boolean | undefined {
  const cached = entitlement.useValue();
  const premium = useNow((date) => isPremium(cached ?? null, date));
  return cached === undefined ? undefined : premium;
}
