import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { button, field, text } from './app';
import { expect } from './fixtures';

export const newLogin = () => ({ email: `${randomUUID()}@example.com`, password: 'a long test password' });

/** Fills and sends the form of the sign-in screen, which must be on show. */
export async function enter(page: Page, action: 'Create account' | 'Sign in', login = newLogin()) {
  await field(page, 'Email').fill(login.email);
  await field(page, 'Password').fill(login.password);
  await button(page, action).click();
  return login;
}

/** Buys the annual plan with a new account, on the Paywall that is on show. */
export async function buy(page: Page) {
  await button(page, 'Start Premium').click();
  const login = await enter(page, 'Create account');
  await expect(text(page, 'Premium is on')).toBeVisible();
  return login;
}

/** Makes an onboarded user a subscriber, through the Paywall, and ends on Home. */
export async function subscribe(page: Page) {
  await page.goto(new URL('/premium', page.url()).href);
  const login = await buy(page);
  await page.goto(new URL('/', page.url()).href);
  return login;
}
