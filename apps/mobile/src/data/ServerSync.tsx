import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { checkEntitlement } from './account/billing';
import { noteTime } from './account/entitlement';
import { useOnline } from './network';
import { updateReference, useStoredReference } from './reference';
import { useAccount } from './account/session';

/** At start, on coming back to the app or to a network, and every hour in between. */
const kept = { refetchOnReconnect: true, refetchInterval: 60 * 60_000, gcTime: 0 };

/**
 * Keeps the reference and the plan current. A failure leaves what is cached in use. The children wait
 * for the database's reference, and never for the network.
 */
export function ServerSync({ children }: { children: ReactNode }) {
  const account = useAccount();
  const enabled = useOnline();
  useQuery({ ...kept, enabled, queryKey: ['reference'], queryFn: ({ signal }) => updateReference(signal) });
  useQuery({
    ...kept,
    enabled: enabled && !!account,
    queryKey: ['entitlement', account?.id],
    queryFn: checkEntitlement,
  });
  useQuery({ ...kept, queryKey: ['clock'], queryFn: () => noteTime().then(() => null) });

  useEffect(() => {
    const watching = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => watching.remove();
  }, []);

  return useStoredReference() ? children : null;
}
