import { ALL_WEEKDAYS } from '@skingrade/core';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { saveCheckIn } from '../../data/routine/check-ins';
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

test('irritation 5 shows the referral with no routine at all', async () => {
  await renderApp({ seed: () => saveCheckIn(checkIn({ irritation: 5 })) });
  expect(await screen.findByText(/consult a dermatologist/)).toBeVisible();
});

test('a jar in use that is nearly due is named', async () => {
  await renderApp({
    seed: () => shelve('Barrier cream', { PM: [3], item: { openedAt: '2026-07-14', monthsAfterOpening: 6 } }),
  });
  expect(await screen.findByText('Use within 10 days')).toBeVisible();
});
