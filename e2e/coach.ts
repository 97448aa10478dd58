import type { Page } from '@playwright/test';
import { button, field } from './app';

export async function say(page: Page, message: string) {
  await field(page, 'Message').fill(message);
  await button(page, 'Send').click();
}

export const lastReply = (page: Page) => page.getByRole('article', { name: /^Coach:/ }).last();
