import * as v from 'valibot';
import { accountSchema, emailSchema, newPasswordSchema, passwordSchema, tokenSchema } from '../app/accounts';
import { defineEndpoints, doneSchema } from '../endpoint';

const curatorSessionSchema = v.object({ account: accountSchema, csrfToken: v.string() });
export type CuratorSession = v.InferOutput<typeof curatorSessionSchema>;

export const curatorEndpoints = defineEndpoints({
  setUpCurator: {
    method: 'POST',
    path: '/api/admin/setup',
    access: 'public',
    summary: "Become a curator with a one-time link's token, and sign in",
    body: v.object({ token: tokenSchema, email: emailSchema, password: newPasswordSchema }),
    reply: curatorSessionSchema,
  },
  signInCurator: {
    method: 'POST',
    path: '/api/admin/sign-in',
    access: 'public',
    summary: 'Sign in to the admin',
    body: v.object({ email: emailSchema, password: passwordSchema }),
    reply: curatorSessionSchema,
  },
  getCuratorSession: {
    method: 'GET',
    path: '/api/admin/session',
    access: 'curator',
    summary: 'Who is signed in, and the CSRF token for their changes',
    reply: curatorSessionSchema,
  },
  signOutCurator: {
    method: 'POST',
    path: '/api/admin/sign-out',
    access: 'curator',
    summary: 'Sign out of the admin',
    reply: doneSchema,
  },
});
