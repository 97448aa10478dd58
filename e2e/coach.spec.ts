import { subscribe } from './account';
import { button, field, onboard, openTab, text } from './app';
import { expectAccessible } from './axe';
import { lastReply, say } from './coach';
import { expect, test } from './fixtures';
import { shelve } from './routine';

test('the coach answers about the shelf, follows up, and keeps its history on the device', async ({
  page,
}) => {
  await onboard(page);
  await shelve(page, 'Cloud Cleanser', 'Morning', 'Evening');
  await shelve(page, 'Night Retinol Serum');
  await shelve(page, 'Glycolic Toner');
  await openTab(page, 'Coach');
  await expectAccessible(page);
  await subscribe(page);
  await openTab(page, 'Coach');
  await expect(text(page, /3 shelf products and the coming week’s routine/)).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Can I use .*Retinol/).click();
  await expect(lastReply(page)).toContainText(
    'Night Retinol Serum has a retinoid and Glycolic Toner has an AHA',
  );
  await field(page, 'Message').fill('what do I use tonight');
  await page.keyboard.press('Enter');
  await button(page, 'And in the morning?').click();
  await expect(lastReply(page)).toContainText(/Tomorrow morning.*Cloud Cleanser/);
  await say(page, 'the redness is moving down my neck');
  await expect(lastReply(page)).toContainText('Please see a doctor');
  await expect(lastReply(page)).toBeInViewport();
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByRole('article')).toHaveCount(8);
  await expect(lastReply(page)).toBeInViewport();
  await button(page, 'Clear history').click();
  await button(page, 'Clear conversation').click();
  await expect(page.getByRole('article')).toHaveCount(0);
});

test('a silent server is given 30 seconds, and offline the field is closed', async ({ page, context }) => {
  await page.clock.install();
  await onboard(page);
  await subscribe(page);
  await openTab(page, 'Coach');
  await page.route('**/api/coach', () => undefined);
  const sent = page.waitForRequest('**/api/coach');
  await say(page, 'What is slugging?');
  await sent;
  await page.clock.fastForward(10_000);
  await expect(text(page, 'Answering…')).toBeVisible();
  await page.clock.fastForward(20_000);
  await expect(page.getByRole('alert')).toHaveText('Coach unavailable, try again');
  await expect(field(page, 'Message')).toHaveValue('What is slugging?');

  await context.setOffline(true);
  await expect(field(page, 'Message')).not.toBeEditable();
  await expect(text(page, 'The coach needs a connection.')).toBeVisible();
  await context.setOffline(false);
  await page.unroute('**/api/coach');
  await button(page, 'Send').click();
  await expect(lastReply(page)).toContainText('petrolatum');
});
