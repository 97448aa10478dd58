/** Where the refresh token is kept between launches. */
export interface TokenStore {
  /** The server keeps the token in an HttpOnly cookie, and the app never sees it. */
  useCookie: boolean;
  read: () => Promise<string | undefined>;
  /** Undefined removes it. */
  write: (token: string | undefined) => Promise<void>;
}
