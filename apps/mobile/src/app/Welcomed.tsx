import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Linking } from 'react-native';
import { profile } from '../data/profile';
import { ServerSync } from '../data/ServerSync';
import { Onboarding } from '../features/onboarding/Onboarding';
import { Navigation } from './Navigation';

/** Shows the app once the disclaimer is accepted. */
export function Welcomed() {
  const stored = profile.useValue();
  const [movedOn, setMovedOn] = useState(false);
  // A phone user's reset link opens in a browser that has never seen the app, and needs only its own screen.
  const resetLink = useQuery({
    queryKey: ['reset-link'],
    queryFn: async () => (await Linking.getInitialURL())?.includes('/reset-password?') ?? false,
    staleTime: Infinity,
  });

  if (!stored) return null;
  if (stored.disclaimerAcceptedAt) {
    return (
      <ServerSync>
        <Navigation />
      </ServerSync>
    );
  }
  if (resetLink.isPending) return null;
  if (!resetLink.data || movedOn) return <Onboarding />;
  return (
    <Navigation onScreen={(name) => setMovedOn(name !== 'ResetPassword' && name !== 'ForgotPassword')} />
  );
}
