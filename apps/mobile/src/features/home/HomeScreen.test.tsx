import { ALL_WEEKDAYS, bundledReference, startTitration } from '@skingrade/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { connection } from '../../data/database/connection';
import { downloadedReference } from '../../data/reference';
import { saveCheckIn } from '../../data/routine/check-ins';
import { changeRoutine, readRoutine } from '../../data/routine/store';
import { renderApp } from '../../testing/app';
import { checkIn, day, MONDAY, setToday, shelve } from '../../testing/routine';

beforeEach(() => setToday(MONDAY));

test('a first day says where to begin', async () => {
  await renderApp();
  expect(await screen.findByText('Set up your routine')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Check in' })).toBeVisible();
});

test('steps are ticked off, and returning the next day starts afresh with the streak standing', async () => {
  const { press } = await renderApp({
    seed: async () => {
      await shelve('Retinol serum', { PM: [0] });
      await shelve('Barrier cream', { PM: ALL_WEEKDAYS });
      await saveCheckIn(checkIn());
    },
  });
  expect(await screen.findByText('Retinoid night')).toBeVisible();
  expect(screen.getByText('Sunscreen needed')).toBeVisible();
  await press(/Retinol serum/, 'checkbox');
  await press(/Barrier cream/, 'checkbox');
  expect(await screen.findByText('Done')).toBeVisible();

  setToday(day(1));
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')));
  expect(await screen.findByText('Recovery night')).toBeVisible();
  expect(screen.getByRole('checkbox', { name: /Barrier cream/ })).not.toBeChecked();
  expect(screen.getByText('1-day streak')).toBeVisible();
});

test('a tick that cannot be saved goes back, and says so', async () => {
  const { press } = await renderApp({ seed: () => shelve('Barrier cream', { PM: ALL_WEEKDAYS }) });
  jest.spyOn(connection(), 'flush').mockRejectedValueOnce(new Error('Disk full'));
  await press('Tick all evening steps');
  expect(await screen.findByText(/That was not saved/)).toBeVisible();
  expect(await screen.findByRole('checkbox', { name: /Barrier cream/, checked: false })).toBeVisible();
});

test('a block that a new reference causes is flagged at once', async () => {
  await renderApp({
    seed: async () => {
      await shelve('Retinol serum', { PM: [0] });
      await shelve('Night cream', { PM: [0], inciText: 'Aqua, Novaretinoin, Glycerin, Phenoxyethanol' });
    },
  });
  await screen.findByText('Retinoid night');
  expect(screen.queryByText(/to resolve/)).toBeNull();
  const actives = bundledReference.actives.map((active) =>
    active.id === 'retinal' ? { ...active, inciAliases: [...active.inciAliases, 'novaretinoin'] } : active,
  );
  const version = `${bundledReference.version}.1`;
  const json = JSON.stringify({ ...bundledReference, version, actives });
  await act(() => downloadedReference.update(() => ({ etag: '', version, json })));
  expect(await screen.findByText('1 conflict to resolve')).toBeVisible();
});

test('a tick on a screen that has not yet turned to the new day loses nothing', async () => {
  const { press } = await renderApp({
    seed: async () => {
      await shelve('Gentle cleanser', { PM: [0] });
      await shelve('Barrier cream', { PM: [0] });
    },
  });
  await press(/Gentle cleanser/, 'checkbox');
  const ticks = async () => (await readRoutine(MONDAY)).routine.ticks;
  await waitFor(async () => expect(await ticks()).toHaveLength(1));
  const stale = await screen.findByRole('checkbox', { name: /Barrier cream/ });
  setToday(day(1));
  fireEvent.press(stale);
  expect(await screen.findByText(/That day has ended/)).toBeVisible();
  expect(await ticks()).toMatchObject([{ productId: 'gentle' }]);
});

test('irritation 5 shows the referral with no routine at all', async () => {
  await renderApp({ seed: () => saveCheckIn(checkIn({ irritation: 5 })) });
  expect(await screen.findByText(/consult a dermatologist/)).toBeVisible();
});

test.each([[[3]], [[]]])('a jar that is nearly due is named, used on the nights %j', async (PM) => {
  await renderApp({
    seed: () => shelve('Barrier cream', { PM, item: { openedAt: '2026-07-14', monthsAfterOpening: 6 } }),
  });
  expect(await screen.findByText('Use within 10 days')).toBeVisible();
});

test('a check-in made before the routine can be completed from Home, and keeps its scores', async () => {
  const { press } = await renderApp({
    seed: () => saveCheckIn(checkIn({ routineDone: false, dryness: 3, note: 'Windy' })),
  });
  await press(/I did my routine/, 'checkbox');
  expect(await screen.findByText('1-day streak')).toBeVisible();
  expect((await readRoutine(MONDAY)).checkIns).toMatchObject([
    { routineDone: true, dryness: 3, note: 'Windy' },
  ]);
});

test('a step up is news on Home, with the offer to stay', async () => {
  const { press } = await renderApp({
    seed: async () => {
      const retinol = await shelve('Retinol serum');
      await changeRoutine((routine, today) => startTitration(routine, retinol, today));
      for (const [offset, irritation] of [4, 0, 0, 0, 0, 0, 0].entries()) {
        setToday(day(offset));
        await saveCheckIn(checkIn({ irritation }));
      }
      setToday(day(14));
    },
  });
  expect(await screen.findByText('Stepped up to 3 nights a week')).toBeVisible();
  await press('Stay at 2 nights');
  expect(await screen.findByText('Held at 2 nights a week')).toBeVisible();
});
