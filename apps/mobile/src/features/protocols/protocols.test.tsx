import { abandonRun, ALL_WEEKDAYS, findProtocol, productsOn } from '@skingrade/core';
import { screen } from '@testing-library/react-native';
import { saveCheckIn } from '../../data/routine/check-ins';
import { beginProtocol } from '../../data/routine/protocols';
import { readRoutine } from '../../data/routine/store';
import { renderApp } from '../../testing/app';
import { openFreshDatabase } from '../../testing/database';
import { seedPremium } from '../../testing/premium';
import { checkIn, day, MONDAY, setToday, shelve } from '../../testing/routine';

beforeEach(() => setToday(MONDAY));

const eveningOf = async (date) =>
  productsOn((await readRoutine(MONDAY)).routine, date, 'PM').map(({ name }) => name);

async function fullShelf() {
  await shelve('Retinol serum', { PM: [2, 5] });
  await shelve('Barrier cream', { PM: ALL_WEEKDAYS });
  for (const name of ['Glycolic Acid Toner', 'Gentle cleanser', 'Fluid SPF 50']) await shelve(name);
}
const cycling = async () => {
  await fullShelf();
  await beginProtocol(findProtocol('skin-cycling'), {}, true);
};

test('a free user reads a premium protocol day by day, and meets the Paywall on Start', async () => {
  const { press } = await renderApp({ path: 'protocols' });
  await press(/Glass Skin Protocol/);
  await press('Day 15, retinoid night');
  expect(await screen.findByText(/Your first retinoid night/)).toBeVisible();
  await press('Start');
  expect(await screen.findByRole('button', { name: /Restore/ })).toBeVisible();
});

test('a premium protocol cannot be begun without Premium, nor a second beside a first', async () => {
  await openFreshDatabase();
  await cycling();
  await expect(beginProtocol(findProtocol('glass-skin'), {}, true)).rejects.toThrow('part of Premium');
  await expect(beginProtocol(findProtocol('barrier-reset'), {}, true)).rejects.toThrow(
    'One protocol at a time',
  );
});

test('with an empty shelf, what is missing can be shelved in one tap', async () => {
  const { press } = await renderApp({ path: 'protocols/glass-skin/start', seed: seedPremium });
  expect(await screen.findByText(/Missing: gentle cleanser, hydrating serum/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start with what I have' })).toBeDisabled();
  await press('I own these: add to my shelf');
  await press('Start today');
  expect(await screen.findByText('Day 1 of 28 · Hydrate')).toBeVisible();
  expect(await eveningOf(day(7))).toEqual(['Gentle cleanser', 'Exfoliating acid', 'Moisturiser']);
  expect(await eveningOf(day(14))).toEqual(['Gentle cleanser', 'Retinoid', 'Moisturiser']);
});

test('keeping one’s own steps shows the nights that would be skipped', async () => {
  const { press } = await renderApp({
    path: 'protocols/skin-cycling/start',
    seed: async () => {
      await fullShelf();
      await shelve('Adapalene gel', { PM: [0] });
    },
  });
  await press(/Set my own strong steps aside/, 'checkbox');
  expect(await screen.findByText(/Adapalene gel has a retinoid and Glycolic Acid Toner/)).toBeVisible();
  await press('Start today');
  await screen.findByText(/Day 1 of 16/);
  expect(await eveningOf(MONDAY)).toEqual(['Gentle cleanser', 'Adapalene gel', 'Barrier cream']);
});

test('Home gives the day’s note and each step’s instruction', async () => {
  await renderApp({ seed: cycling });
  expect(await screen.findByText(/Use the acid and nothing else strong/)).toBeVisible();
  expect(screen.getByText(/One thin layer on dry skin/)).toBeVisible();
});

test('abandoning takes out the protocol’s steps and gives back the user’s', async () => {
  const { press } = await renderApp({ path: 'protocols/skin-cycling', seed: cycling });
  await screen.findByText('Day 1 of 16');
  expect(await eveningOf(day(2))).toEqual(['Gentle cleanser', 'Barrier cream']);
  await press('Abandon');
  await press('Abandon protocol');
  await screen.findByRole('button', { name: 'Start' });
  expect(await eveningOf(day(2))).toEqual(['Retinol serum', 'Barrier cream']);
});

test('a run finishes by itself, and Home says so', async () => {
  const { press } = await renderApp({
    seed: async () => {
      await cycling();
      setToday(day(16));
    },
  });
  await press(/You finished Classic Skin Cycling/);
  expect(await screen.findByText(/^Finished/)).toBeVisible();
});

test('a finished run shows its own check-ins, even once another has begun', async () => {
  await renderApp({
    path: 'protocols/skin-cycling',
    seed: async () => {
      await cycling();
      await saveCheckIn(checkIn({ irritation: 3 }));
      setToday(day(40));
      await saveCheckIn(checkIn({ irritation: 0 }));
      await beginProtocol(findProtocol('barrier-reset'), {}, true);
    },
  });
  expect(await screen.findByLabelText(/^Irritation over 1 check-in: average 3/)).toBeVisible();
});

test('a cleanser in daily use keeps to the protocol’s evenings, and gets its mornings back', async () => {
  await openFreshDatabase();
  await shelve('Gentle cleanser', { AM: ALL_WEEKDAYS, PM: ALL_WEEKDAYS });
  await beginProtocol(findProtocol('barrier-reset'), {}, true);
  const { routine } = await readRoutine(MONDAY);
  const mornings = (from) => [0, 13, 14].map((offset) => productsOn(from, day(offset), 'AM').length);
  expect(mornings(routine)).toEqual([0, 0, 1]);
  expect(mornings(abandonRun(routine, routine.runs[0].id, day(5)))).toEqual([0, 1, 1]);
  expect(await eveningOf(MONDAY)).toEqual(['Gentle cleanser']);
});

test('a link to no protocol leads to the library', async () => {
  const { press } = await renderApp({ path: 'protocols/nothing' });
  await press('See all protocols');
  expect(await screen.findByText('Barrier Reset')).toBeVisible();
});
