import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { showToast } from '../../ui/toast';
import { billsLocally, restore } from './billing';
import { account, useAccount } from './session';

export type SignInReason = 'purchase' | 'grant' | 'restore' | 'coach';

/** Runs an action that needs an account: at once, or on coming back signed in from the sign-in screen. */
export function useWithAccount(reason: SignInReason): (action: () => void) => void {
  const navigation = useNavigation();
  const signedIn = useAccount();
  const waiting = useRef<() => void>(undefined);

  useFocusEffect(
    useCallback(() => {
      const action = waiting.current;
      waiting.current = undefined;
      if (action) void account.read().then((now) => now && action());
    }, []),
  );

  return (action) => {
    if (signedIn ?? billsLocally) return action();
    waiting.current = action;
    navigation.navigate('SignIn', { reason });
  };
}

/** Brings the account's plan to this device, and says what it found. */
export function useRestorePurchases(): { restore: () => void; busy: boolean } {
  const withAccount = useWithAccount('restore');
  const { mutate, isPending } = useMutation({
    mutationFn: restore,
    onSuccess: ({ premium }) =>
      showToast(premium ? 'Premium restored' : 'This account has no running plan to restore.'),
  });
  return {
    restore: () => withAccount(mutate),
    busy: isPending,
  };
}
