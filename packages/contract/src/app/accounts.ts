import * as v from 'valibot';
import { defineEndpoints, doneSchema } from '../endpoint';
import { entitlementSchema } from './billing';

export const PASSWORD_LIMITS = { min: 8, max: 256 };

const BAD_EMAIL = 'Enter an email address, such as name@example.com.';
export const emailSchema = v.pipe(
  v.string(BAD_EMAIL),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254, BAD_EMAIL),
  v.rfcEmail(BAD_EMAIL),
  v.regex(/\.[^.@]+$/, BAD_EMAIL),
);

/** A password that is being checked, which today's rule for new ones must not refuse. */
export const passwordSchema = v.pipe(
  v.string('Enter your password.'),
  v.nonEmpty('Enter your password.'),
  v.maxLength(PASSWORD_LIMITS.max, `Use at most ${PASSWORD_LIMITS.max} characters.`),
);

export const newPasswordSchema = v.pipe(
  v.string('Choose a password.'),
  v.minLength(PASSWORD_LIMITS.min, `Use at least ${PASSWORD_LIMITS.min} characters.`),
  v.maxLength(PASSWORD_LIMITS.max, `Use at most ${PASSWORD_LIMITS.max} characters.`),
);

export const tokenSchema = v.pipe(v.string(), v.maxLength(200));

/** True in a browser: the refresh token then travels in an HttpOnly cookie and never in a body. */
const useCookie = v.optional(v.boolean(), false);

export const accountSchema = v.object({ id: v.string(), email: v.string() });

const sessionSchema = v.object({
  token: v.string(),
  expiresInSeconds: v.number(),
  refreshToken: v.optional(v.string()),
  account: accountSchema,
  entitlement: entitlementSchema,
});
export type Session = v.InferOutput<typeof sessionSchema>;

/** Without `refreshToken`, the cookie's is meant. */
const heldSessionSchema = v.object({ refreshToken: v.optional(tokenSchema) });

export const accountEndpoints = defineEndpoints({
  register: {
    method: 'POST',
    path: '/api/auth/register',
    access: 'public',
    summary: 'Create an account and sign in',
    body: v.object({ email: emailSchema, password: newPasswordSchema, useCookie }),
    reply: sessionSchema,
  },
  signIn: {
    method: 'POST',
    path: '/api/auth/sign-in',
    access: 'public',
    summary: 'Sign in',
    body: v.object({ email: emailSchema, password: passwordSchema, useCookie }),
    reply: sessionSchema,
  },
  refresh: {
    method: 'POST',
    path: '/api/auth/refresh',
    access: 'public',
    summary: 'Trade the refresh token for a new pair of tokens',
    body: heldSessionSchema,
    reply: sessionSchema,
  },
  signOut: {
    method: 'POST',
    path: '/api/auth/sign-out',
    access: 'public',
    summary: 'End the session that the refresh token or the bearer token belongs to',
    body: v.object({
      ...heldSessionSchema.entries,
      /** Also removes the cookie that marks this as a device on which someone has signed in. */
      forgetDevice: v.optional(v.boolean(), false),
    }),
    reply: doneSchema,
  },
  requestPasswordReset: {
    method: 'POST',
    path: '/api/auth/request-reset',
    access: 'public',
    summary: 'Email a reset link. The reply is the same whether or not the account exists',
    body: v.object({ email: emailSchema }),
    reply: doneSchema,
  },
  resetPassword: {
    method: 'POST',
    path: '/api/auth/reset-password',
    access: 'public',
    summary: "Set a password with a reset link's token, end every session and sign in",
    body: v.object({ token: tokenSchema, password: newPasswordSchema, useCookie }),
    reply: sessionSchema,
  },
  getAccount: {
    method: 'GET',
    path: '/api/account',
    access: 'account',
    summary: 'Who is signed in',
    reply: accountSchema,
  },
  changePassword: {
    method: 'POST',
    path: '/api/account/password',
    access: 'account',
    summary: 'Change the password and end every other session',
    body: v.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema }),
    reply: doneSchema,
  },
  deleteAccount: {
    method: 'POST',
    path: '/api/account/delete',
    access: 'account',
    summary: 'Delete the account with its plan and sessions',
    body: v.object({ password: passwordSchema }),
    reply: doneSchema,
  },
});
