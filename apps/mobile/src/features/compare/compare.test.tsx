import { screen, within } from '@testing-library/react-native';
import { renderApp } from '../../testing/app';
import { newDupe, serveDupes } from '../../testing/dupes';
import { seedPremium } from '../../testing/premium';
import { seedGrade } from '../../testing/products';
import { shelve } from '../../testing/routine';

const WEAK = 'Aqua, Glycerin, Niacinamide 1.3%, Phenoxyethanol';
const HIDDEN = /1\.3%|7%|under-dosed|% match|out of 100|Dose bar|Works at/;

/** The sample report is spent on another product, so that "Mine" is locked without a plan. */
async function compare(other: string, { premium = false } = {}) {
  serveDupes(() => [newDupe()]);
  const app = await renderApp({
    path: 'compare/mine',
    seed: async () => {
      if (premium) await seedPremium();
      await seedGrade({ name: 'Sample Toner', inciText: 'Aqua, Glycolic Acid 8%, Phenoxyethanol' });
      const stored = { id: 'mine', createdAt: new Date().toISOString() };
      await seedGrade({ ...stored, name: 'Mine', inciText: WEAK, priceMinor: 9000, sizeMl: 30 });
      await shelve('Shelved Serum', { inciText: 'Aqua, Niacinamide 7%, Phenoxyethanol, Lactic Acid' });
    },
  });
  await app.press(new RegExp(other));
  await screen.findByText('Price per ml');
  return app;
}

const cell = (name: string) => within(screen.getByLabelText(name));
const everyText = () =>
  screen.root
    .findAll(({ type }) => typeof type === 'string')
    .flatMap(({ props }) => [props['aria-label'], props.accessibilityLabel, props.children].flat())
    .filter((part) => typeof part === 'string' || typeof part === 'number')
    .join('');
const letters = () => screen.getAllByLabelText(/^Grade [A-F]$/).map(({ props }) => props['aria-label']);

test('without a plan, a locked report and a dupe show letters, names and prices, and no dose', async () => {
  await compare('Good Serum');
  expect(letters()).toEqual(['Grade D', 'Grade A']);
  expect(cell('Price per ml: Good Serum').getByText('83% less')).toBeOnTheScreen();
  expect(screen.getAllByText('dose locked')).toHaveLength(2);
  expect(everyText()).not.toMatch(HIDDEN);
});

test('without a plan, an ungraded product gets no letter, and its helpers look like its actives', async () => {
  await compare('Shelved Serum');
  expect(letters()).toEqual(['Grade D']);
  expect(cell('Only in this one: Mine').getByText('Glycerin')).toBeOnTheScreen();
  expect(cell('Lactic acid: Shelved Serum').getByText('dose locked')).toBeOnTheScreen();
  expect(everyText()).not.toMatch(HIDDEN);
});

test('the sample report stays open beside a locked one', async () => {
  await compare('Sample Toner');
  expect(cell('Glycolic acid: Sample Toner').getByText('8%')).toBeOnTheScreen();
  expect(everyText()).not.toMatch(/1\.3%|under-dosed|% match/);
});

test('with a plan both doses show, and either side can be changed', async () => {
  const { press } = await compare('Shelved Serum', { premium: true });
  expect(cell('Niacinamide: Mine').getByText('under-dosed')).toBeOnTheScreen();
  expect(cell('Niacinamide: Shelved Serum').getByLabelText(/^Dose bar: 7%/)).toBeOnTheScreen();
  expect(everyText()).toMatch(/40% match[^]*1\.3%/);

  await press(/Mine/);
  await press(/Good Serum/);
  expect(await screen.findByText('Their actives are a 100% match.')).toBeOnTheScreen();
});

test('a link to a product that is gone leads on', async () => {
  await renderApp({ path: 'compare/gone?right=also-gone' });
  await screen.findByText('This product is not here');
  expect(screen.getByRole('button', { name: 'Grade a product' })).toBeOnTheScreen();
});
