import { ALL_WEEKDAYS, setTick } from '@skingrade/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { readCheckIns, saveCheckIn } from '../../data/routine/check-ins';
import { changeRoutine } from '../../data/routine/store';
import { renderApp } from '../../testing/app';
import { returnToApp } from '../../testing/app-state';
import { checkIn, day, MONDAY, setToday, shelve } from '../../testing/routine';

beforeEach(() => setToday(MONDAY));

const open = async (seed?) => {
  const app = await renderApp({ path: 'check-in', seed });
  await screen.findByText('How is your skin today?');
  return app;
};
const stored = () => readCheckIns(day(-99), day(99));
const savedAndHome = () => screen.findByRole('button', { name: 'Checked in' });

test('a slide, a tap and a note are saved as today’s check-in, which starts a streak', async () => {
  const { press } = await open();
  fireEvent(screen.getByLabelText('Irritation'), 'valueChange', 2);
  await press('Dryness 4, Strong', 'radio');
  await press('I did my routine', 'checkbox');
  fireEvent.changeText(screen.getByLabelText('Note'), 'tingly, "mild"\nsecond line');
  await press('Save');
  await savedAndHome();
  expect(await stored()).toMatchObject([
    { date: MONDAY, irritation: 2, breakouts: 0, dryness: 4, note: 'tingly, "mild"\nsecond line', streak: 1 },
  ]);
});

test('it knows that every step was ticked, and can repeat yesterday’s scores', async () => {
  const { press } = await open(async () => {
    await saveCheckIn(checkIn({ irritation: 3, breakouts: 2, note: 'Only for Monday' }));
    setToday(day(1));
    const { id } = await shelve('Barrier cream', { PM: ALL_WEEKDAYS });
    await changeRoutine((routine, date) => setTick(routine, { productId: id, slot: 'PM', date }, true));
  });
  await press('Same scores as yesterday');
  await press('Save');
  await savedAndHome();
  expect((await stored())[1]).toMatchObject({ irritation: 3, breakouts: 2, note: '', streak: 2 });
});

test('irritation 5 shows the referral before it is even saved', async () => {
  const { press } = await open();
  await press('Irritation 4, Strong', 'radio');
  expect(screen.queryByText(/consult a dermatologist/)).toBeNull();
  await press('Irritation 5, Severe', 'radio');
  expect(screen.getByText('Possible irritation – consult a dermatologist')).toBeVisible();
});

test('a note over 500 characters is refused and kept', async () => {
  const { press } = await open();
  fireEvent.changeText(screen.getByLabelText('Note'), 'x'.repeat(501));
  await press('Save');
  expect(await screen.findByText('Keep the note to 500 characters.')).toBeVisible();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('x'.repeat(501));
  expect(await stored()).toEqual([]);
});

test('at midnight the open form becomes the new day’s, keeps what was typed, and leaves yesterday alone', async () => {
  const { press } = await open(() => saveCheckIn(checkIn({ irritation: 3 })));
  fireEvent.changeText(screen.getByLabelText('Note'), 'Typed late');
  setToday(day(1));
  returnToApp();
  expect(await screen.findByText('A new day has begun')).toBeVisible();
  await press('Save');
  await savedAndHome();
  expect(await stored()).toMatchObject([
    { date: MONDAY, irritation: 3, note: '' },
    { date: day(1), irritation: 0, note: 'Typed late' },
  ]);
});

test('a save that midnight overtakes is refused, not moved to the new day', async () => {
  await open();
  setToday(day(1));
  await expect(saveCheckIn(checkIn(), MONDAY)).rejects.toThrow('A new day has begun');
  expect(await stored()).toEqual([]);
});

describe('history', () => {
  test('with no check-in it leads to one', async () => {
    const { press } = await renderApp({ path: 'history' });
    await screen.findByText('No check-ins yet');
    await press('Check in');
    expect(await screen.findByText('How is your skin today?')).toBeVisible();
  });

  test('it tells each score in words, marks a product’s start, and reaches old notes', async () => {
    const { press } = await renderApp({
      path: 'history',
      seed: async () => {
        await saveCheckIn(checkIn({ note: 'The first day' }));
        setToday(day(40));
        await shelve('Barrier cream', { PM: ALL_WEEKDAYS });
        await saveCheckIn(checkIn({ irritation: 4 }));
        setToday(day(41));
        await saveCheckIn(checkIn({ irritation: 1 }));
      },
    });
    expect(
      await screen.findByRole('img', {
        name: /^Irritation over 2 check-ins: average 2.5, highest 4 .*, latest 1/,
      }),
    ).toBeVisible();
    expect(screen.getByText(/: Barrier cream$/)).toBeVisible();
    expect(screen.queryByText('The first day')).toBeNull();
    await press('Earlier');
    expect(await screen.findByText('The first day')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Earlier' })).toBeDisabled();
  });
});
