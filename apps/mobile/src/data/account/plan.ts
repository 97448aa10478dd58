import { PLANS } from '@skingrade/contract';
import { FREE_GRADES_PER_MONTH, OFFLINE_GRACE_DAYS } from '@skingrade/core';
import { formatDate } from '../../ui/format';
import { useNow } from '../clock';
import { entitlement, usePremium } from './entitlement';

export interface Plan {
  /** `unchecked` is a plan that may still run, but that the server must confirm first. */
  state: 'free' | 'running' | 'unchecked' | 'ended';
  title: string;
  detail: string;
}

/** The user's plan in words. Undefined until it has been read. */
export function usePlan(): Plan | undefined {
  const cached = entitlement.useValue();
  const premium = usePremium();
  const end = cached?.expiresAt ? new Date(cached.expiresAt) : null;
  const expired = useNow((now) => end !== null && end <= now);
  if (premium === undefined) return undefined;

  if (premium) {
    const title = cached?.plan ? `${PLANS[cached.plan].title} Premium` : 'Premium';
    return {
      state: 'running',
      title,
      detail: end ? `Runs until ${formatDate(end)}.` : 'It has no end date.',
    };
  }
  if (end && expired) {
    return {
      state: 'ended',
      title: 'Premium has ended',
      detail: `Your plan ran out on ${formatDate(end)}. All that you saved is still here.`,
    };
  }
  if (cached?.premium) {
    return {
      state: 'unchecked',
      title: 'Premium needs a check',
      detail: `Your plan works offline for ${OFFLINE_GRACE_DAYS} days, or until the clock is set back. Go online to carry on.`,
    };
  }
  return {
    state: 'free',
    title: 'Free plan',
    detail: `${FREE_GRADES_PER_MONTH} grades a month, with summary reports.`,
  };
}
