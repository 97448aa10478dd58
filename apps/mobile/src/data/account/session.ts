import { accountSchema, createAppClient, type Result, type Session } from '@skingrade/contract';
import { onlineManager } from '@tanstack/react-query';
import * as v from 'valibot';
import { serverUrl } from '../../platform/server-url';
import { tokenStore } from '../../platform/token-store';
import { showToast } from '../../ui/toast';
import { defineDocument, transact } from '../database';
import { checkedNow, entitlement } from './entitlement';

/**
 * Who is signed in. A refresh token counts only beside this row, since the iOS keychain outlives
 * an uninstall and a cookie outlives the site's database.
 */
export const account = defineDocument('account', v.nullable(accountSchema), () => null, { exported: false });

/** Null when signed out, and undefined until that has been read. */
export const useAccount = account.useValue;

const server = createAppClient({ baseUrl: serverUrl });

let token: string | null = null;
/** Counts sign-ins and sign-outs, so that a late reply for an earlier session is dropped. */
let generation = 0;

export const sessionToken = () => token;

const SIGNED_OUT: Result<never> = {
  ok: false,
  failure: { kind: 'refused', status: 401, code: 'signed_out', message: 'Sign in to carry on.' },
};
const STORE_FAILED = 'This device’s secure storage could not be used. Unlock the device and try again.';

const store = (session: Session | null) =>
  transact((transaction) => {
    account.put(transaction, session && session.account);
    entitlement.put(transaction, session && checkedNow(session.entitlement));
  });

export async function startSession(session: Session): Promise<void> {
  generation++;
  await tokenStore.write(session.refreshToken).catch((cause: unknown) => {
    throw new Error(STORE_FAILED, { cause });
  });
  token = session.token;
  await store(session);
}

async function dropSession(): Promise<void> {
  generation++;
  token = null;
  await store(null);
  // A token that cannot be removed is never read again, and the next sign-in overwrites it.
  await tokenStore.write(undefined).catch(() => undefined);
}

/** Trades the refresh token for a new pair. Only the server's own 401 signs the user out. */
export async function renewSession(): Promise<Result<unknown>> {
  const started = generation;
  if (!(await account.read())) return SIGNED_OUT;
  const refreshToken = await tokenStore.read().catch(() => null);
  if (refreshToken === null) return { ok: false, failure: { kind: 'unavailable', message: STORE_FAILED } };

  const result = await server.refresh({ body: { refreshToken } });
  if (generation !== started) return SIGNED_OUT;
  if (result.ok) {
    token = result.value.token;
    // If this fails, the token in the store still works: the server accepts the one before the latest.
    await tokenStore.write(result.value.refreshToken).catch(() => undefined);
  } else if (result.failure.kind === 'refused' && result.failure.status === 401) {
    await dropSession();
    showToast('Your session has ended. Sign in again to use Premium.', 'failed');
  }
  return result;
}

/** Signs out here at once, with or without a network, and tells the server as soon as it can be reached. */
export async function forgetAccount(): Promise<void> {
  const signedIn = await account.read();
  const refreshToken = await tokenStore.read().catch(() => undefined);
  await dropSession();
  if (!signedIn) return;

  const ended = generation;
  const tellServer = async () => {
    // After another sign-in, the cookie is the new session's.
    if (generation !== ended || (await server.signOut({ body: { refreshToken } })).ok) stopTrying();
  };
  const stopTrying = onlineManager.subscribe((online) => online && void tellServer());
  void tellServer();
}
