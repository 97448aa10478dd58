import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import which from 'which';

const commands = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];
const usualPlaces = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

export function findBrowser(): string | undefined {
  const onPath = commands.flatMap((command) => which.sync(command, { nothrow: true }) ?? []);
  return process.env.CHROME_PATH ?? [...onPath, ...usualPlaces, chromium.executablePath()].find(existsSync);
}
