import type { Entitlement, ProductId } from '@skingrade/contract';
import { entitlementOf } from '../billing/plans';

export interface AccountRow {
  id: string;
  email: string;
  password_hash: string;
  curator: boolean;
  plan: ProductId | null;
  plan_expires_at: Date | null;
  created_at: Date;
}

export interface Account {
  id: string;
  email: string;
  curator: boolean;
  entitlement: Entitlement;
}

export const toAccount = (row: AccountRow): Account => ({
  id: row.id,
  email: row.email,
  curator: row.curator,
  entitlement: entitlementOf(row),
});
