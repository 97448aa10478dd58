import { ALL_WEEKDAYS, repeatDays, startTitration } from '@skingrade/core';
import { screen } from '@testing-library/react-native';
import { saveCheckIn } from '../../data/routine/check-ins';
import { changeRoutine, readRoutine } from '../../data/routine/store';
import { renderApp } from '../../testing/app';
import { returnToApp } from '../../testing/app-state';
import { checkIn, day, MONDAY, setToday, shelve } from '../../testing/routine';

beforeEach(() => setToday(MONDAY));

const open = (seed?) => renderApp({ path: 'titration', seed });
const times = (count, value) => Array(count).fill(value);
const level = (nights) => screen.findByRole('heading', { name: `${nights} nights a week` });
const nightsOn = async (offset) => repeatDays((await readRoutine(day(offset))).routine, 'retinol', 'PM');

/** Starts a plan on Monday, checks in with each irritation in turn, and opens the screen on the day given. */
const openAfter = (irritations, offset = irritations.length, before = async () => undefined) =>
  open(async () => {
    await before();
    const retinol = await shelve('Retinol serum');
    await changeRoutine((routine, today) => startTitration(routine, retinol, today));
    for (const [index, irritation] of irritations.entries()) {
      setToday(day(index));
      await saveCheckIn(checkIn({ irritation }));
    }
    setToday(day(offset));
  });

test('with no retinoid it leads to adding one', async () => {
  const { press } = await open(() => shelve('Barrier cream'));
  expect(await screen.findByText('Your shelf has no retinoid yet')).toBeVisible();
  await press('Add a retinoid');
  expect(await screen.findByLabelText('Product name')).toBeVisible();
});

test('a prescription retinoid gets no plan, and another one starts under its ceiling', async () => {
  const { press } = await open(async () => {
    await shelve('Retinol serum');
    await shelve('Tretinoin cream');
  });
  await press('Tretinoin cream', 'radio');
  expect(screen.getByText('Follow your prescriber')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Start/ })).toBeNull();

  await press('Retinol serum', 'radio');
  await press('At most 3 nights', 'radio');
  expect(screen.getByText('Mon and Thu evenings, from tonight.')).toBeVisible();
  await press('Start at 2 nights a week');
  await level(2);
  expect(screen.getByRole('img', { name: '5 nights a week · Capped' })).toBeVisible();
  expect(screen.getByText('In purge window')).toBeVisible();
  expect(await nightsOn(0)).toEqual([0, 3]);
});

test('the retinoid in use is put forward, before a newer one', async () => {
  await open(async () => {
    await shelve('Retinol serum', { PM: [0] });
    setToday(day(1));
    await shelve('Retinal cream');
  });
  expect(await screen.findByRole('radio', { name: 'Retinol serum', checked: true })).toBeVisible();
});

test('a period under way shows its check-ins, its average and where it is heading', async () => {
  await openAfter([1, 2, 2, 1, 1, 2, 3], 8);
  expect(await screen.findByText('On course to step up to 3 nights.')).toBeVisible();
  expect(screen.getByText('Day 9 of 14')).toBeVisible();
  expect(screen.getByLabelText('Check-ins so far: 7')).toBeVisible();
  expect(screen.getByLabelText('Average irritation: 1.7')).toBeVisible();
  expect(screen.getByLabelText(/^Thursday, .* · retinoid night · irritation 1$/)).toBeVisible();
  expect(screen.getByLabelText(/^Monday, .* · retinoid night · no check-in$/)).toBeVisible();
});

test.each([
  [0, 'Step up: 0 to 2. Hold: to 3. Take a break: over 3.'],
  [14, 'Step up: 0 to 2. Hold: to 3. Step down: over 3.'],
  [42, 'Finish: 0 to 3. Step down: over 3.'],
])('after %i calm days, the gauge names the verdicts of that level', async (days, zones) => {
  await openAfter(times(days, 0));
  expect(await screen.findByLabelText(zones)).toBeVisible();
});

test('a step up after a sore day can be declined', async () => {
  const { press } = await openAfter([4, ...times(7, 0)], 14);
  await level(3);
  await press('Stay at 2 nights');
  await level(2);
  expect(screen.getByText('Held today')).toBeVisible();
  expect(screen.getAllByText('You chose to stay at this level.')).toHaveLength(2);
  expect(await nightsOn(14)).toEqual([0, 3]);
});

test('sore skin at the lowest level is offered a break, which clears the nights until it is resumed', async () => {
  const { press } = await openAfter([4, 4], 14);
  await press('Take a break');
  expect(await screen.findByText(/^Paused since/)).toBeVisible();
  expect(await nightsOn(14)).toEqual([]);
  await press('Resume plan');
  await screen.findByRole('button', { name: 'Pause plan' });
  expect(await nightsOn(14)).toEqual([0, 3]);
});

test('skipped nights name what is in the way, and moving it frees them', async () => {
  const { press } = await openAfter([], 0, () => shelve('Salicylic acid cleanser', { PM: ALL_WEEKDAYS }));
  expect(await screen.findByText('None free')).toBeVisible();
  await press('Move Salicylic acid cleanser to the morning');
  expect(await screen.findByText('Tonight')).toBeVisible();
  expect(await nightsOn(0)).toEqual([0, 3]);
});

test('irritation 5 shows the referral, and holds the plan', async () => {
  await openAfter([...times(7, 0), 5], 14);
  await level(2);
  expect(screen.getAllByText('Possible irritation – consult a dermatologist')).toHaveLength(2);
  expect(screen.getByText('Held at 2 nights a week')).toBeVisible();
});

test('under a referral no step up is promised, and a pause is one tap away', async () => {
  const { press } = await openAfter([0, 0, 5], 2);
  expect(await screen.findByLabelText(/^Next review: Monday, (Jan 18|18 Jan)/)).toBeVisible();
  expect(screen.getByLabelText(/^3 nights a week · Earliest · (Feb 1|1 Feb)$/)).toBeVisible();
  await press('Pause until I have had advice');
  expect(await screen.findByText(/^Paused since/)).toBeVisible();
  expect(await nightsOn(2)).toEqual([]);
});

test('the chart has the nights of a step up that was judged in an absence, and none of a pause', async () => {
  const { press } = await openAfter(times(7, 0), 20);
  expect(await screen.findByLabelText('7 retinoid nights up to today.')).toBeVisible();
  await press('Pause plan');
  await screen.findByText(/^Paused since/);
  setToday(day(48));
  returnToApp();
  await screen.findByText('It has been a while');
  expect(screen.getByLabelText('7 retinoid nights up to today.')).toBeVisible();
});

test('after six weeks away the window is over, and each period says why it held', async () => {
  await openAfter([], 42);
  expect(await screen.findByText('Purge window over')).toBeVisible();
  expect(screen.getAllByText('The period had 0 check-ins. It takes 7 to move on.')).toHaveLength(4);
});

test('a ceiling under the present level asks first', async () => {
  const { press } = await openAfter(times(7, 0), 14);
  await level(3);
  await press('At most 2 nights', 'radio');
  expect(await nightsOn(14)).toHaveLength(3);
  await press('Go down to 2 nights');
  await level(2);
  expect(await nightsOn(14)).toHaveLength(2);
});

test.each([
  ['keep', [0, 3]],
  ['clear', []],
])('stopping can %s the nights', async (choice, nights) => {
  const { press } = await openAfter([]);
  await press('Stop plan');
  await press(`Stop, and ${choice} its nights`);
  await screen.findByRole('button', { name: 'Start at 2 nights a week' });
  expect(await nightsOn(0)).toEqual(nights);
});

test('after a long pause it offers to start again from the first level', async () => {
  const { press } = await openAfter(times(7, 0), 14);
  await press('Pause plan');
  await screen.findByText(/^Paused since/);
  expect(screen.queryByText('It has been a while')).toBeNull();
  setToday(day(42));
  returnToApp();
  await press('Start again at 2 nights');
  await level(2);
  expect(await nightsOn(42)).toHaveLength(2);
});
