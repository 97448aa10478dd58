import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { button, openTab } from './app';
import { expect } from './fixtures';

/** From any tab. */
export async function openSettings(page: Page) {
  await openTab(page, 'Home');
  await button(page, 'Settings').click();
}

/** From Settings, the path of a downloaded export. */
export async function downloadExport(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await button(page, /^Export your data/).click();
  return (await download).path();
}

/** From Settings, the text of an export. */
export const exportFile = async (page: Page): Promise<string> => readFile(await downloadExport(page), 'utf8');

export async function openChooser(page: Page) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Import an export/).click();
  return chooser;
}

/** From Settings, picks a file that holds this text. */
export async function chooseFile(page: Page, text: string) {
  const chooser = await openChooser(page);
  await chooser.setFiles({ name: 'export.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

/** From Settings, imports an export's text, and ends on Home. */
export async function importFile(page: Page, text: string) {
  await chooseFile(page, text);
  await button(page, 'Replace my data').click();
  await expect(button(page, /^Import an export/)).toBeHidden();
}
