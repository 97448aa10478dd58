import { button, goBack, grade, NIACINAMIDE_SERUM, onboard, text } from '../app';
import { expectAccessible } from '../axe';
import { expect, test } from '../fixtures';

/** The overlap with a profile that holds niacinamide at 100 and nothing else. */
const similarityOf = ({ profile }) =>
  (profile.niacinamide ?? 0) /
  (Object.values(profile).reduce((sum, one) => sum + one, 100) - (profile.niacinamide ?? 0));

test('Check 6: dupes are similar, cheaper and in order, and need a connection', async ({ page, context }) => {
  await onboard(page);
  await grade(page, NIACINAMIDE_SERUM, {
    'Product name': 'Costly Serum',
    'Price (USD)': '90',
    'Size (ml)': '30',
  });
  const asking = page.waitForResponse('**/api/dupes');
  await button(page, 'Find dupes').click();
  const response = await asking;
  expect(response.request().postDataJSON()).toEqual({
    profile: { niacinamide: 100 },
    letter: 'A',
    priceMinor: 9000,
    currency: 'USD',
    sizeMl: 30,
    category: 'serum',
    sameCategory: true,
  });

  // Each figure is worked out here from the row's own profile, price and size.
  const dupes = (await response.json()).items.map((dupe) => ({
    ...dupe,
    match: similarityOf(dupe),
    perMl: dupe.priceMinor / 100 / dupe.sizeMl,
  }));
  expect(dupes.length).toBeGreaterThan(2);
  expect(dupes.length).toBeLessThanOrEqual(10);
  expect(dupes.filter(({ match, perMl, letter }) => match < 0.7 || perMl >= 3 || letter !== 'A')).toEqual([]);
  expect(dupes).toEqual(dupes.toSorted((a, b) => b.match - a.match || a.perMl - b.perMl));

  const cards = page.getByRole('listitem');
  await expect(cards).toHaveCount(dupes.length);
  for (const [index, { name, brand, match, perMl }] of dupes.entries()) {
    const card = cards.nth(index);
    await expect(card.getByRole('img', { name: 'Grade A' })).toBeVisible();
    for (const shown of [
      name,
      brand,
      `${Math.round(match * 100)}% match`,
      `$${perMl.toFixed(2)} per ml`,
      `${Math.round((1 - perMl / 3) * 100)}% cheaper`,
      /price of \w+ \d+, \d{4}/,
    ]) {
      await expect(card).toContainText(shown);
    }
  }
  await expectAccessible(page);

  await goBack(page);
  await context.setOffline(true);
  await button(page, 'Find dupes').click();
  await expect(text(page, 'Dupes need a connection.')).toBeVisible();
  await expect(cards).toHaveCount(0);
  await expectAccessible(page);

  await context.setOffline(false);
  await expect(cards).toHaveCount(dupes.length);
});
