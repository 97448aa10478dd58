import * as v from 'valibot';
import { defineEndpoints } from '../endpoint';
import type { Result } from '../result';

export const productIdSchema = v.picklist(['monthly', 'annual'], 'Choose the monthly or the annual plan.');
export type ProductId = v.InferOutput<typeof productIdSchema>;

const offeringSchema = v.object({
  productId: productIdSchema,
  title: v.string(),
  months: v.number(),
  priceMinor: v.number(),
  currency: v.string(),
});
export type Offering = v.InferOutput<typeof offeringSchema>;

const offeringsSchema = v.object({
  items: v.array(offeringSchema),
  /** `sandbox` grants a plan without payment. With `unavailable`, `purchase` refuses. */
  purchases: v.picklist(['sandbox', 'unavailable']),
});
export type Offerings = v.InferOutput<typeof offeringsSchema>;

export const entitlementSchema = v.object({
  premium: v.boolean(),
  /** The last plan and its end, which stay after the plan has run out. Null if there is none. */
  plan: v.nullable(productIdSchema),
  expiresAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
});
export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export const PLANS: Record<ProductId, Offering> = {
  monthly: { productId: 'monthly', title: 'Monthly', months: 1, priceMinor: 499, currency: 'USD' },
  annual: { productId: 'annual', title: 'Annual', months: 12, priceMinor: 2999, currency: 'USD' },
};

export interface Billing {
  getOfferings(): Promise<Result<Offerings>>;
  purchase(productId: ProductId): Promise<Result<Entitlement>>;
  restore(): Promise<Result<Entitlement>>;
  getEntitlement(): Promise<Result<Entitlement>>;
}

export const billingEndpoints = defineEndpoints({
  getOfferings: {
    method: 'GET',
    path: '/api/billing/offerings',
    access: 'public',
    summary: 'The plans on offer',
    reply: offeringsSchema,
  },
  purchase: {
    method: 'POST',
    path: '/api/billing/purchase',
    access: 'account',
    summary: 'Start a plan. Only demo mode grants one',
    body: v.object({ productId: productIdSchema }),
    reply: entitlementSchema,
  },
  restore: {
    method: 'POST',
    path: '/api/billing/restore',
    access: 'account',
    summary: "Bring the account's plan to this device",
    reply: entitlementSchema,
  },
  getEntitlement: {
    method: 'GET',
    path: '/api/billing/entitlement',
    access: 'account',
    summary: "The account's plan and its expiry",
    reply: entitlementSchema,
  },
});
