import { fireEvent, screen } from '@testing-library/react-native';
import { grades } from '../../data/grades';
import { products } from '../../data/products';
import { usage } from '../../data/usage';
import { renderApp } from '../../testing/app';
import { seedGrade } from '../../testing/products';

it("renders none of a locked report's values, but all of its cautions", async () => {
  const { press } = await renderApp({
    seed: async () => {
      await seedGrade();
      await seedGrade({
        name: 'Night Drops',
        inciText: 'Aqua, Glycerin, Retinol 0.37%, Tocopherol, Phenoxyethanol',
      });
    },
  });
  await press(/Night Drops/);

  expect(await screen.findByText('Retinol')).toBeOnTheScreen();
  expect(screen.getByText('Pregnant or planning to be?')).toBeOnTheScreen();
  const hidden = { includeHiddenElements: true };
  expect(screen.queryByText(/0\.37|working|100|dosed to work/, hidden)).toBeNull();
  expect(screen.queryByLabelText(/Dose bar/, hidden)).toBeNull();
});

it('grades again for free when a correction brings a percentage', async () => {
  const { press } = await renderApp({ seed: () => seedGrade({ inciText: 'Aqua, Niacinamide, Glycerin' }) });
  await press(/Test Serum/);
  expect(await screen.findByText('dose unknown')).toBeOnTheScreen();

  await press(/Edit details/);
  fireEvent.changeText(await screen.findByLabelText('Product name'), 'Niacinamide 5% Serum');
  await press('Save');

  expect(await screen.findByText('5%, by label')).toBeOnTheScreen();
  expect((await usage.read()).gradesUsedMonth).toBe(1);
});

it('counts a correction that brings the first letter as a grade, which can be the sample', async () => {
  const inciText = 'Aqua, Glycerin, Phenoxyethanol, Lactic Acid';
  const { press } = await renderApp({ seed: () => seedGrade({ inciText }) });
  await press(/Test Serum/);
  expect(await screen.findByText('No graded actives')).toBeOnTheScreen();

  await press(/Edit details/);
  fireEvent.changeText(await screen.findByLabelText('Product name'), 'Lactic Acid 5% Serum');
  await press('Save');

  expect(await screen.findByText('5%, by label')).toBeOnTheScreen();
  expect(await usage.read()).toMatchObject({ gradesUsedMonth: 1, sampleUsed: true });
});

it('deletes a product after a question, and gives no quota back', async () => {
  const { press } = await renderApp({ seed: () => seedGrade() });
  await press(/Test Serum/);
  await press('Delete');
  await press('Delete product');

  expect(await screen.findByText('Grade your first product')).toBeOnTheScreen();
  expect([await products.count(), await grades.count(), (await usage.read()).gradesUsedMonth]).toEqual([
    0, 0, 1,
  ]);
});

it('puts a product on the form to change its list, and keeps its report', async () => {
  const { press } = await renderApp({ seed: () => seedGrade({ inciText: 'Aqua, Niacinamide' }) });
  await press(/Test Serum/);
  await press(/Change the list/);
  await press('Open it on the form');

  expect(await screen.findByLabelText('Ingredient list')).toHaveDisplayValue('Aqua, Niacinamide');
  expect(screen.getByLabelText('Product name')).toHaveDisplayValue('Test Serum');
  expect(await grades.count()).toBe(1);
});
