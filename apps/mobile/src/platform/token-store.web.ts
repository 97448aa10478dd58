import type { TokenStore } from './token-store.types';

export const tokenStore: TokenStore = {
  useCookie: true,
  read: () => Promise.resolve(undefined),
  write: () => Promise.resolve(),
};
