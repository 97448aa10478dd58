import { readFile } from 'node:fs/promises';
import { button, field, goBack, onboard, text } from './app';
import { expectAccessible } from './axe';
import { expect, test } from './fixtures';
import { checkbox, MONDAY, shelve, setChecked } from './routine';
import { checkIn, checkInDaily, slider } from './tracking';

test('a check-in can be made with the keyboard alone', async ({ page }) => {
  await onboard(page, '/check-in');
  await slider(page, 'Irritation').focus();
  for (const key of ['End', 'Tab', 'ArrowRight', 'ArrowRight', 'Tab', 'ArrowRight'])
    await page.keyboard.press(key);
  await expect(slider(page, 'Irritation')).toHaveAttribute('aria-valuetext', '5, Severe');
  await expect(text(page, 'Possible irritation – consult a dermatologist')).toBeVisible();
  await expectAccessible(page);
  for (const key of ['Tab', 'Tab', 'Space', 'Tab', 'Enter']) await page.keyboard.press(key);

  await expect(text(page, '1-day streak')).toBeVisible();
  await expect(text(page, 'Possible irritation – consult a dermatologist')).toBeVisible();
  await button(page, 'Checked in').click();
  await expect(slider(page, 'Breakouts')).toHaveValue('2');
  await expect(slider(page, 'Dryness')).toHaveValue('1');
});

test('a slider follows a drag and a tap on its numbers, and leaving asks first', async ({ page }) => {
  await onboard(page, '/check-in');
  const number = (name: string) => page.getByRole('radio', { name });
  const track = await slider(page, 'Dryness').boundingBox();
  const four = await number('Dryness 4').boundingBox();
  await page.mouse.move(track.x + 14, track.y + track.height / 2);
  await page.mouse.down();
  await page.mouse.move(four.x + four.width / 2, track.y + track.height / 2, { steps: 4 });
  await page.mouse.up();
  await expect(number('Dryness 4')).toBeChecked();
  await number('Breakouts 3').click();
  await expect(slider(page, 'Breakouts')).toHaveValue('3');
  await goBack(page);
  await expect(text(page, 'Discard your changes?')).toBeVisible();
});

test('the history marks the day on which a product was started', async ({ page }) => {
  await page.clock.install({ time: MONDAY });
  await onboard(page);
  await checkInDaily(page, 0, 3, { Breakouts: 3, note: '<b>Sore</b> chin' });
  await shelve(page, 'Niacinamide serum', 'Morning');
  await page.goto('/history');
  await expect(text(page, 'Jan 6: Niacinamide serum')).toBeVisible();
  await expect(text(page, '<b>Sore</b> chin')).toHaveCount(3);
  const lane = page.getByRole('img', { name: /^Breakouts over 3 check-ins: average 3/ });
  await expect(lane.getByTestId('score-line').locator('path')).toHaveAttribute(
    'd',
    /^\s*M[^L]+L[^L]+L[^L]+$/,
  );
  await expectAccessible(page);
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('the 25-hour day of the autumn clock change keeps the streak', async ({ page }) => {
    await page.clock.install({ time: '2027-11-06T22:00-04:00' });
    await onboard(page);
    for (const instant of ['2027-11-06T22:00-04:00', '2027-11-07T23:30-05:00', '2027-11-08T21:00-05:00']) {
      await page.clock.setSystemTime(instant);
      await page.reload();
      await checkIn(page);
    }
    await expect(text(page, '3-day streak')).toBeVisible();
  });

  test('a check-in can be changed until the local midnight, and not after it', async ({ page }) => {
    await page.clock.install({ time: '2027-01-31T23:15-05:00' });
    await onboard(page);
    await checkIn(page, { Irritation: 3 });
    await button(page, 'Checked in').click();
    await expect(slider(page, 'Irritation')).toHaveValue('3');
    await field(page, 'Note').fill('Typed late');
    await page.clock.fastForward('46:00');
    await expect(text(page, 'Sunday, Jan 31 can no longer be changed')).toBeVisible();
    await expect(slider(page, 'Irritation')).toHaveValue('0');
    await setChecked(checkbox(page, 'I did my routine'));
    await button(page, 'Save').click();
    await button(page, /2-day streak/).click();
    await expect(page.getByRole('img', { name: /^Irritation over 2 check-ins/ })).toHaveAccessibleName(
      /highest 3 on Jan 31, latest 0/,
    );
    await expect(text(page, 'Typed late')).toBeVisible();
  });

  test('the reminder is a daily calendar event at the chosen time, in no zone', async ({ page }) => {
    await page.clock.install({ time: '2027-10-30T22:00-04:00' });
    await onboard(page, '/reminder');
    await page.getByLabel('Reminder time').fill('21:30');
    const download = page.waitForEvent('download');
    await button(page, 'Add to my calendar').click();
    const lines = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
    expect(lines).toEqual(
      expect.arrayContaining(['DTSTART:20271030T213000', 'RRULE:FREQ=DAILY', 'BEGIN:VALARM', 'TRIGGER:PT0S']),
    );
    await expect(text(page, /Set for 9:30/)).toBeVisible();
    await expectAccessible(page);
  });
});

test('flying west keeps the dates and the streak', async ({ page }) => {
  const browser = await page.context().newCDPSession(page);
  await page.clock.install({ time: '2027-05-03T22:00+01:00' });
  await onboard(page);
  for (const [timezoneId, instant] of [
    ['Europe/London', '2027-05-03T22:00+01:00'],
    ['America/Los_Angeles', '2027-05-04T22:00-07:00'],
  ]) {
    await browser.send('Emulation.setTimezoneOverride', { timezoneId });
    await page.clock.setSystemTime(instant);
    await page.reload();
    await checkIn(page);
  }
  await button(page, /2-day streak/).click();
  await expect(text(page, /^(Monday, May 3|Tuesday, May 4)$/)).toHaveCount(2);
});
