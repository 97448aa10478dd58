import { button, grade, NIACINAMIDE_SERUM, onboard, text } from '../app';
import { expect, test } from '../fixtures';

test('Check 6: dupes are similar, cheaper and in order, and need a connection', async ({ page, context }) => {
  await onboard(page);
  await grade(page, NIACINAMIDE_SERUM, {
    'Product name': 'Costly Serum',
    'Price (USD)': '90',
    'Size (ml)': '30',
  });
  await context.setOffline(true);
  await button(page, 'Find dupes').click();
  await expect(text(page, 'Dupes need a connection.')).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await expect(text(page, /% match$/).nth(1)).toBeVisible();
  const numbers = async (pattern) =>
    (await text(page, pattern).allTextContents()).map((shown) => Number(pattern.exec(shown)[1]));
  const [matches, prices] = [await numbers(/^(\d+)% match$/), await numbers(/\$([\d.]+) per ml$/)];
  const rows = matches.map((match, index) => ({ match, price: prices[index] }));
  expect(rows.filter(({ match, price }) => match >= 70 && price < 3)).toEqual(rows);
  expect(rows).toEqual(rows.toSorted((a, b) => b.match - a.match || a.price - b.price));
});
