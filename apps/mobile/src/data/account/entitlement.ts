import { entitlementSchema, type Entitlement } from '@skingrade/contract';
import { isPremium } from '@skingrade/core';
import * as v from 'valibot';
import { useNow } from '../clock';
import { defineDocument, transact } from '../database';
import { instantSchema, now } from '../schemas';

export const entitlement = defineDocument(
  'entitlement',
  v.nullable(v.object({ ...entitlementSchema.entries, checkedAt: instantSchema, seenAt: instantSchema })),
  () => null,
  { exported: false },
);

export const checkedNow = (checked: Entitlement) => ({ ...checked, checkedAt: now(), seenAt: now() });

/** Records how far the clock has come, so that setting it back gains nothing. */
export const noteTime = () =>
  transact(async (transaction) => {
    const cached = await entitlement.read();
    if (cached?.premium && now() > cached.seenAt) entitlement.put(transaction, { ...cached, seenAt: now() });
  });

/** Undefined until the cached entitlement has been read. */
export function usePremium(): boolean | undefined {
  const cached = entitlement.useValue();
  const premium = useNow((date) => isPremium(cached ?? null, date));
  return cached === undefined ? undefined : premium;
}
