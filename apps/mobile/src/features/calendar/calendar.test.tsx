import { ALL_WEEKDAYS, repeatDays, routineFlags } from '@skingrade/core';
import { screen } from '@testing-library/react-native';
import { saveProduct } from '../../data/grades';
import { readRoutine } from '../../data/routine/store';
import { renderApp } from '../../testing/app';
import { day, MONDAY, setToday, shelve } from '../../testing/routine';

beforeEach(() => setToday(MONDAY));

const stored = async () => (await readRoutine(MONDAY)).routine;
const retinolOnMondays = async () => {
  await shelve('Retinol serum', { PM: [0] });
  await shelve('Glycolic Acid Toner');
};

test('a blocked step can go to the nearest free night', async () => {
  const { press } = await renderApp({ path: 'routine', seed: retinolOnMondays });
  await press('Add to the evening');
  await press(/Glycolic Acid Toner/);
  expect(
    await screen.findByText(/Retinol serum has a retinoid and Glycolic Acid Toner has an AHA/),
  ).toBeVisible();
  await press('Add to Tuesday evening instead');
  expect(await screen.findByRole('radio', { name: /Tuesday.*Exfoliation night/ })).toBeVisible();
  expect((await stored()).overrides).toEqual([]);
});

test('"Use anyway" is recorded, and can be taken back', async () => {
  const { press } = await renderApp({ path: 'routine', seed: retinolOnMondays });
  await press('Add to the evening');
  await press(/Glycolic Acid Toner/);
  await press(/Always allow this pair/, 'checkbox');
  await press('Use anyway');
  await screen.findByText('You chose to use these anyway, always');
  expect((await stored()).overrides).toMatchObject([{ date: null }]);
  await press('Take that back');
  await press('Resolve');
  await press(/Take Glycolic Acid Toner out/);
  await screen.findByRole('radio', { name: /Monday.*has a warning/ });
  expect(routineFlags(await stored(), MONDAY)).toEqual([]);
});

const flaggedByAnEdit = async () => {
  await shelve('Retinol serum', { PM: [0] });
  const { product } = await shelve('Night cream', { PM: [0] });
  await saveProduct({ ...product, name: 'Night cream with AHA' });
};

test('a block that an edit caused is flagged on Home, and can move to the nearest free night', async () => {
  const { press } = await renderApp({ seed: flaggedByAnEdit });
  await press(/1 conflict to resolve/);
  await press('Resolve');
  await press(/Move Night cream with AHA to Tue/);
  await screen.findByRole('radio', { name: /Tuesday.*Exfoliation night/ });
  expect(routineFlags(await stored(), MONDAY)).toEqual([]);
});

test('a flagged block allowed once is flagged again for the week after', async () => {
  const { press } = await renderApp({ path: 'routine', seed: flaggedByAnEdit });
  await press('Resolve');
  await press(/Use anyway, once/);
  await screen.findByText('You chose to use these anyway');
  expect(routineFlags(await stored(), MONDAY)).toMatchObject([{ firstDate: day(7) }]);
});

test('the sun warning leads to the next morning, and a sunscreen there clears it', async () => {
  const { press } = await renderApp({
    path: 'routine',
    seed: async () => {
      await retinolOnMondays();
      await shelve('Fluid SPF 50');
    },
  });
  await press('Add a sunscreen');
  await press(/Fluid SPF 50/);
  await press('Add to routine');
  await screen.findByRole('radio', { name: /Tuesday.*1 step in the morning/ });
  expect(screen.queryByText('Sunscreen needed')).toBeNull();
});

test('a step leaves one night or a whole weekday, and a past day cannot be changed', async () => {
  const { press } = await renderApp({
    path: 'routine',
    seed: () => shelve('Barrier cream', { PM: ALL_WEEKDAYS }),
  });
  await press(/Barrier cream/);
  await press(/Remove from this evening only/);
  await screen.findByRole('radio', { name: /Monday.*nothing in the evening/ });
  await press(/Tuesday/, 'radio');
  await press(/Barrier cream/);
  await press(/Remove from every Tuesday evening/);
  await screen.findByRole('radio', { name: /Tuesday.*nothing in the evening/ });
  expect(repeatDays(await stored(), 'barrier', 'PM')).toEqual([0, 2, 3, 4, 5, 6]);
  await press('Previous week');
  await screen.findByText(/A past day/);
  expect(screen.queryByRole('button', { name: 'Add to the evening' })).toBeNull();
});

test('a retinoid night is put off past an acid night, just this once', async () => {
  const { press } = await renderApp({
    path: 'routine',
    seed: async () => {
      await shelve('Retinol serum', { PM: [0] });
      await shelve('Glycolic Acid Toner', { PM: [1] });
    },
  });
  await press(/Retinol serum/);
  await press(/Move to Wednesday evening/);
  await screen.findByRole('radio', { name: /Wednesday.*Retinoid night/ });
  expect(screen.getByRole('radio', { name: /Monday.*nothing in the evening/ })).toBeVisible();
  expect(repeatDays(await stored(), 'retinol', 'PM')).toEqual([0]);
});

test('"Plan my cycle" follows the skin type', async () => {
  const { press } = await renderApp({ path: 'routine/plan', seed: retinolOnMondays });
  await press('Oily', 'radio');
  await screen.findByRole('radio', { name: 'Oily', checked: true });
  expect(screen.getByText(/If you are pregnant/)).toBeVisible();
  await press('Use this plan');
  await screen.findByText('Your week is planned');
  const routine = await stored();
  expect(['retinol', 'glycolic'].map((id) => repeatDays(routine, id, 'PM').length)).toEqual([2, 3]);
});
