import type { Page } from '@playwright/test';
import { expect } from './fixtures';

export const NIACINAMIDE_SERUM =
  'Aqua, Niacinamide, Glycerin, Propanediol, Zinc PCA, Betaine, Squalane, Phenoxyethanol';

// Screens further back stay in the page, hidden, so every look-up is for what is on show.
export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string | RegExp) => page.getByRole('textbox', { name, exact: true });
export const text = (page: Page, content: string | RegExp) =>
  page.getByText(content).filter({ visible: true });
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** A fresh install with the disclaimer accepted. */
export async function onboard(page: Page, url = '/') {
  await page.goto(url);
  for (const name of ['Skip', 'I understand and accept', 'Get started']) await button(page, name).click();
  await expect(button(page, 'Get started')).toBeHidden();
}

/** Fills the grade form from any tab, by its fields' labels, and submits it. */
export async function submit(page: Page, list: string, fields: Record<string, string> = {}) {
  await openTab(page, 'Grade');
  await field(page, 'Ingredient list').fill(list);
  for (const [label, value] of Object.entries(fields)) await field(page, label).fill(value);
  await button(page, 'Submit').click();
}

/** Grades a product from any tab, and stays on its report. */
export async function grade(page: Page, list: string, fields: Record<string, string> = {}) {
  await submit(page, list, fields);
  await expect(button(page, 'Find dupes')).toBeVisible();
}

export const goBack = (page: Page) =>
  page.getByRole('link', { name: /back/i }).or(button(page, /back$/i)).click();
