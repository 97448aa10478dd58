import { fireEvent, screen } from '@testing-library/react-native';
import { draft } from '../../data/draft';
import { grades } from '../../data/grades';
import { products } from '../../data/products';
import { usage } from '../../data/usage';
import { renderApp } from '../../testing/app';

const SERUM = 'Aqua, Niacinamide, Glycerin, Phenoxyethanol';

const fill = async (label, value) => fireEvent.changeText(await screen.findByLabelText(label), value);

it('grades a pasted list, with decimal commas in the price and size', async () => {
  const { press } = await renderApp({ path: 'grade' });
  await fill('Ingredient list', SERUM);
  await fill('Price (USD)', '19,99');
  await fill('Size (ml)', '7,5');
  await press('Submit');

  expect(await screen.findByLabelText('Grade A')).toBeOnTheScreen();
  expect(screen.getByText('working')).toBeOnTheScreen();
  expect(await products.where()).toMatchObject([{ priceMinor: 1999, sizeMl: 7.5 }]);
  expect((await draft.read()).form).toBeNull();
});

it.each([
  ['nothing', '', /list/i],
  ['prose', 'What a lovely day it is outside', /ingredient/i],
  ['too much text', 'Aqua, '.repeat(4000), /20,000/],
])('refuses %s, storing nothing and using no quota', async (_, text, message) => {
  const { press } = await renderApp({ path: 'grade' });
  await fill('Ingredient list', text);
  await press('Submit');

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
  expect(await grades.count()).toBe(0);
  expect((await usage.read()).gradesUsedMonth).toBe(0);
});

it('shows a percentage from the name before Submit, and grades by the corrected figure', async () => {
  const { press } = await renderApp({ path: 'grade' });
  await fill('Ingredient list', SERUM);
  await fill('Product name', 'Niacinamide 10% Serum');
  expect(await screen.findByLabelText('Niacinamide (%)')).toHaveDisplayValue('10');

  await fill('Niacinamide (%)', '101');
  await press('Submit');
  expect(await screen.findByRole('alert')).toHaveTextContent(/up to 100/);

  await fill('Niacinamide (%)', '1,5');
  await press('Submit');
  expect(await screen.findByText('1.5%, by label')).toBeOnTheScreen();
  expect(screen.getByText('under-dosed')).toBeOnTheScreen();
});

it('shows a repair, and leaves the name unscored once it is undone', async () => {
  const { press } = await renderApp({ path: 'grade' });
  await fill('Ingredient list', 'Aqua, Niacinarnide, Glycerin, Phenoxyethanol');
  await press('Undo: keep Niacinarnide');
  await press('Submit');

  expect(await screen.findByText('No graded actives')).toBeOnTheScreen();
});

it('stores nothing until the user picks between two actives', async () => {
  const { press } = await renderApp({ path: 'grade' });
  await fill('Ingredient list', 'Aqua, Glycerin, Retinl, Tocopherol, Phenoxyethanol');
  await press('Submit');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Retinl/);
  expect(await grades.count()).toBe(0);

  await press('Retinal');
  await press('Submit');
  await screen.findByText('Find dupes');
  expect(await grades.where()).toMatchObject([{ grade: { items: [{ activeId: 'retinal' }] } }]);
});

it("lets the user pick one of a kit's lists", async () => {
  const { press } = await renderApp({ path: 'grade' });
  await fill(
    'Ingredient list',
    `Day Serum: ${SERUM}, Xanthan Gum, Citric Acid.\n\nNight Cream: Aqua, Glycerin, Squalane, Retinol, Tocopherol, Phenoxyethanol.`,
  );
  await press(/Night Cream/);
  await press('Submit');
  await screen.findByText('Find dupes');

  expect(await grades.where()).toMatchObject([{ grade: { items: [{ activeId: 'retinol' }] } }]);
});
