import { repeatDays } from '@skingrade/core';
import { screen } from '@testing-library/react-native';
import { readShelfProducts } from '../../data/routine/shelf';
import { readRoutine } from '../../data/routine/store';
import { renderApp } from '../../testing/app';
import { MONDAY, setToday, shelve } from '../../testing/routine';

beforeEach(() => setToday(MONDAY));

test('a name is enough, and its actives, slot and use-by date are kept', async () => {
  const { press, user } = await renderApp({ path: 'shelf' });
  await press('Add a product');
  await press('Add to shelf');
  expect(await screen.findByText(/Give it a name/)).toBeVisible();
  await user.paste(screen.getByLabelText('Product name'), 'Retinol night serum');
  await press('BHA', 'checkbox');
  await press('Evening', 'checkbox');
  await press('It is open', 'checkbox');
  await press('6M', 'radio');
  await press('Add to shelf');
  expect(await screen.findByText('PM · Mon and Thu')).toBeVisible();
  expect(await readShelfProducts(MONDAY)).toMatchObject([
    {
      traits: { category: 'serum', classes: ['bha', 'retinoid'] },
      item: { openedAt: MONDAY, monthsAfterOpening: 6 },
    },
  ]);
});

test('a slot that is blocked offers the free nights', async () => {
  const { press } = await renderApp({
    path: 'shelf/glycolic',
    seed: async () => {
      await shelve('Retinol serum', { PM: [0, 1, 2, 3, 4] });
      await shelve('Glycolic Acid Toner');
    },
  });
  await press('Evening', 'checkbox');
  await press('Saturday', 'checkbox');
  await press('Friday', 'checkbox');
  expect(await screen.findByText('Blocking conflict')).toBeVisible();
  await press('Use Sat and Sun evenings instead');
  await press('Save');
  await screen.findByText('Saved');
  expect(repeatDays((await readRoutine(MONDAY)).routine, 'glycolic', 'PM')).toEqual([5, 6]);
});

test('UV filters in the list raise the sunscreen question', async () => {
  const { press } = await renderApp({
    path: 'shelf/day',
    seed: () => shelve('Day fluid', { inciText: 'Aqua, Octocrylene, Zinc Oxide, Glycerin' }),
  });
  await press('Yes, it has an SPF', 'radio');
  await press('Save');
  await screen.findByText('Saved');
  expect(await readShelfProducts(MONDAY)).toMatchObject([{ traits: { sunscreen: 'yes' } }]);
});

test('a list that cannot be read is refused beside its field', async () => {
  const { press, user } = await renderApp({ path: 'shelf/day', seed: () => shelve('Day fluid') });
  await press('Add its ingredient list');
  await user.paste(screen.getByLabelText('Ingredient list'), 'https://example.com/shop');
  await press('Save');
  expect(await screen.findByLabelText('Ingredient list')).toHaveProp('aria-invalid', true);
  expect(await readShelfProducts(MONDAY)).toMatchObject([{ product: { inciText: '' } }]);
});

test('a shelved list can be graded later, and its letter then shows on the shelf', async () => {
  const { press } = await renderApp({
    path: 'shelf/day',
    seed: () => shelve('Day serum', { inciText: 'Aqua, Niacinamide, Glycerin, Phenoxyethanol' }),
  });
  await press(/Grade it/);
  await press('On shelf');
  expect(await screen.findByRole('img', { name: 'Grade A' })).toBeVisible();
  expect(await readShelfProducts(MONDAY)).toHaveLength(1);
});

test('a long shelf is searched, whatever the accents', async () => {
  const { user } = await renderApp({
    path: 'shelf',
    seed: async () => {
      await shelve('Riche crème');
      for (let count = 0; count < 30; count++) await shelve(`Toner${count}`);
    },
  });
  await user.paste(await screen.findByLabelText('Search your shelf'), 'CREME');
  expect(await screen.findByText('Riche crème')).toBeVisible();
  expect(screen.queryByText('Toner29')).toBeNull();
});

test('deleting asks first and returns to the shelf', async () => {
  const { press } = await renderApp({ path: 'shelf/day', seed: () => shelve('Day fluid', { AM: [0] }) });
  await press('Delete');
  await press('Delete product');
  expect(await screen.findByText('What is in your bathroom?')).toBeVisible();
});
