import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from './token-store.types';

const KEY = 'skingrade.refresh-token';

// A backup must not carry the token to a second phone: the server ends a session that two devices hold.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  useCookie: false,
  read: async () => (await SecureStore.getItemAsync(KEY, options)) ?? undefined,
  write: (token) =>
    token === undefined
      ? SecureStore.deleteItemAsync(KEY, options)
      : SecureStore.setItemAsync(KEY, token, options),
};
