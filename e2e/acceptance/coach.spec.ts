import { buy } from '../account';
import { button, field, onboard, openTab } from '../app';
import { lastReply, say } from '../coach';
import { expect, test } from '../fixtures';

test('Check 5: after a sandbox purchase, the coach accepts input', async ({ page }) => {
  await onboard(page);
  await openTab(page, 'Coach');
  await expect(field(page, 'Message')).toBeHidden();
  await button(page, 'Unlock the coach').click();
  await buy(page);

  await say(page, 'Can I use retinol with glycolic acid?');
  await expect(lastReply(page)).toContainText('No, not in the same routine.');
  await expect(page.getByRole('note')).toContainText('does not diagnose or treat');
});
