import { NO_DUPES_MESSAGES } from '@skingrade/core';
import { screen } from '@testing-library/react-native';
import { grades } from '../../data/grades';
import { readShelf } from '../../data/routine/shelf-products';
import { usage } from '../../data/usage';
import { renderApp } from '../../testing/app';
import { newDupe, serveDupes } from '../../testing/dupes';
import { seedGrade } from '../../testing/products';

async function openDupes(fields = {}) {
  const app = await renderApp({
    path: 'grades',
    seed: () => seedGrade({ priceMinor: 9000, sizeMl: 30, ...fields }),
  });
  await app.press(/Test Serum/);
  await app.press('Find dupes');
  return app;
}

test('a dupe shows its figures, its dates and whom to credit', async () => {
  serveDupes(() => [newDupe({ rateDate: '2026-02-01' })]);
  await openDupes();
  await screen.findByText('1 cheaper dupe');
  for (const shown of [
    /^100%\smatch$/,
    /^\$0\.50\sper ml$/,
    /^83%\scheaper$/,
    /\$3\.00 per ml$/,
    '$15.00 for 30 ml · price of Mar 1, 2026 · exchange rate of Feb 1, 2026',
    'From Open Beauty Facts (ODbL 1.0)',
  ]) {
    expect(screen.getByText(shown)).toBeOnTheScreen();
  }
});

test('a dupe goes on the shelf once, with its credit, and uses no grade', async () => {
  serveDupes(() => [newDupe()]);
  const { press } = await openDupes();
  await screen.findByRole('button', { name: /^Add to shelf: Good/, busy: false });
  await press(/^Add to shelf: Good/);
  await screen.findByRole('button', { name: /^On shelf: Good/ });
  expect((await readShelf()).map(({ product }) => product)).toMatchObject([
    { name: 'Good Serum', source: 'catalog', priceMinor: 1500, credit: expect.stringContaining('ODbL') },
  ]);
  expect([await grades.count(), (await usage.read()).gradesUsedMonth]).toEqual([1, 1]);
});

test.each([
  ['otherCategories', 'Look in other categories', (query) => !query.sameCategory],
  ['noneCheaper', 'Show them anyway', (query) => query.priceMinor === undefined],
])('with %s, "%s" finds some', async (reason, action, isWidened) => {
  serveDupes((query) => (isWidened(query) ? [newDupe()] : reason));
  const { press } = await openDupes();
  await screen.findByText(NO_DUPES_MESSAGES[reason]);
  await press(action);
  expect(await screen.findByText('Good Serum')).toBeOnTheScreen();
});

test.each(['emptyCatalog', 'noneSimilar'])('%s is said, with a way on', async (reason) => {
  serveDupes(() => reason);
  const { press } = await openDupes();
  await screen.findByText(NO_DUPES_MESSAGES[reason]);
  await press('Compare with one of yours');
  expect(await screen.findByText('Nothing else to compare yet')).toBeOnTheScreen();
});

test.each([
  ['noActives', 'Aqua, Glycerin'],
  ['onlyDecorative', 'Aqua, Retinol 0.001%, Tocopherol, Phenoxyethanol'],
])('%s is said without asking the server', async (reason, inciText) => {
  const calls = serveDupes(() => []);
  await openDupes({ inciText });
  await screen.findByText(NO_DUPES_MESSAGES[reason]);
  expect(calls.map(({ path }) => path)).not.toContain('dupes');
});

test('offline, it says so and can try again', async () => {
  const { press } = await openDupes();
  await screen.findByText('Dupes need a connection.');
  serveDupes(() => [newDupe()]);
  await press('Try again');
  expect(await screen.findByText('Good Serum')).toBeOnTheScreen();
});
