import fc from 'fast-check';
import * as v from 'valibot';
import { afterEach, expect, test, vi } from 'vitest';
import { addDays, daysFrom, localDay } from '../days';
import * as rules from '.';
import { MONDAY, product, SHELF } from './testing/fixtures';

afterEach(() => vi.unstubAllEnvs());

const YEAR = 365;
const ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland', 'Pacific/Honolulu'];

const pick = (list, { n }) => list[n % list.length];
const scheduleOf = ({ n, weekdays }, today) =>
  n % 2 ? rules.onceOn(addDays(today, n % 20)) : rules.weeklyFrom(addDays(today, n % 5), weekdays);

/** Each takes the routine, the shelf, the product picked, the dice and the date. */
const EDITS = {
  add: (routine, _, product, dice, today) => {
    const placement = { product, slot: dice.slot, schedule: scheduleOf(dice, today) };
    const result = rules.addStep(routine, placement, today, dice.useAnyway);
    if (result.ok) return result.routine;
    const { nearestFree } = rules.checkStep(routine, placement, today);
    if (!nearestFree) return routine;
    const instead = rules.addStep(routine, nearestFree, today);
    expect(instead.ok).toBe(true);
    return instead.routine;
  },
  remove: (routine, _, product, dice, today) =>
    rules.removeStep(routine, { product, slot: dice.slot, schedule: scheduleOf(dice, today) }, today),
  tick: (routine, _, { id }, { slot }, date) => rules.setTick(routine, { productId: id, slot, date }, true),
  plan: (routine, shelf, _, dice, today) =>
    rules.planCycle(
      routine,
      rules.suggestForCycle(routine, shelf, today),
      pick(['dry', 'oily', null], dice),
      today,
    ).routine,
  titrate: (routine, shelf, _, dice, today) => {
    const retinoid = pick(shelf.filter(rules.canTitrate), dice);
    return retinoid ? rules.startTitration(routine, retinoid, today) : routine;
  },
  pause: (routine, _, __, ___, today) =>
    (routine.titration?.state === 'paused' ? rules.resumeTitration : rules.pauseTitration)(routine, today),
  ceiling: (routine, _, __, dice, today) =>
    rules.setTitrationCeiling(routine, pick(rules.TITRATION_LEVELS, dice), today),
  stay: (routine, _, __, ___, today) => rules.stayAtLevel(routine, today),
  makeWay: (routine, _, __, dice, today) =>
    rules
      .titrationObstacles(routine, today)
      .reduce(
        (next, one) =>
          rules.moveAside(
            next,
            one,
            { productId: one.inTheWay.id, to: pick(['off', 'otherSlot'], dice) },
            today,
          ),
        routine,
      ),
  protocol: (routine, shelf, _, dice, today) => {
    const running = routine.runs.find(({ state }) => state === 'active');
    if (running) return rules.abandonRun(routine, running.id, today);
    const protocol = pick(rules.PROTOCOLS, dice);
    const matches = rules.matchProtocol(routine, shelf, protocol, today);
    return rules.startProtocol(
      routine,
      protocol,
      { runId: `run ${routine.runs.length}`, matches, makeRoom: dice.slot === 'AM' },
      today,
    ).routine;
  },
};

const edit = fc.record({
  moment: fc.nat(YEAR - 1),
  kind: fc.constantFrom(...Object.keys(EDITS), 'add', 'add', 'titrate', 'reclass', 'delete'),
  which: fc.nat(),
  n: fc.nat(1000),
  slot: fc.constantFrom('AM', 'PM', 'PM'),
  weekdays: fc.subarray(rules.ALL_WEEKDAYS, { minLength: 1 }),
  useAnyway: fc.constantFrom(undefined, undefined, 'once', 'always'),
});
const mood = fc.oneof(
  { weight: 30, arbitrary: fc.nat(3) },
  { weight: 6, arbitrary: fc.constant(null) },
  { weight: 2, arbitrary: fc.integer({ min: 4, max: 5 }) },
);
const year = fc.record({
  edits: fc.array(edit, { minLength: 10, maxLength: 50 }),
  irritation: fc.array(mood, { minLength: YEAR, maxLength: YEAR }),
  zones: fc.array(fc.constantFrom(...ZONES), { minLength: 12, maxLength: 12 }),
});

/** The date on a phone that is looked at every 24 hours and flies somewhere each month. */
const datesOf = (zones) =>
  Array.from({ length: YEAR }, (_, moment) => {
    if (moment % 31 === 0) vi.stubEnv('TZ', zones[moment / 31]);
    return localDay(new Date(Date.parse(`${MONDAY}T22:30Z`) + moment * 86_400_000));
  });

const stepsOf = (routine, days) =>
  days.flatMap((date) =>
    rules.SLOTS.map((slot) =>
      rules
        .productsOn(routine, date, slot)
        .map(({ id }) => id)
        .join(),
    ),
  );

function play({ edits, irritation }, dates, daily) {
  let routine = rules.EMPTY_ROUTINE;
  let shelf = SHELF;
  let checkIns = [];
  let reclassed = false;
  const settle = (today) => (routine = rules.settleRoutine(routine, checkIns, today).routine);

  dates.forEach((today, moment) => {
    if (daily) settle(today);
    if (irritation[moment] !== null && !checkIns.some(({ date }) => date === today)) {
      checkIns = [...checkIns, { date: today, irritation: irritation[moment], breakouts: 0, dryness: 0 }];
    }
    const due = edits.filter((dice) => dice.moment === moment);
    if (daily || due.length > 0 || moment === YEAR - 1) settle(today);
    for (const dice of due) {
      const chosen = shelf[dice.which % shelf.length];
      const lastWeek = daysFrom(addDays(today, -7), 7);
      const before = stepsOf(routine, lastWeek);
      if (dice.kind === 'delete' && shelf.length > 1) {
        shelf = shelf.filter((one) => one !== chosen);
        routine = rules.forgetProduct(routine, chosen.id);
        expect(JSON.stringify(routine)).not.toMatch(
          new RegExp(`"(id|productId)":"${chosen.id}"|productIds":[^\\]]*"${chosen.id}"`),
        );
      } else if (dice.kind === 'reclass') {
        const edited = product(chosen.name, chosen.traits.category, [pick(rules.CONFLICT_CLASSES, dice)]);
        shelf = shelf.map((one) => (one === chosen ? edited : one));
        routine = rules.withProduct(routine, edited);
        reclassed = true;
      } else if (dice.kind in EDITS) {
        routine = EDITS[dice.kind](routine, shelf, chosen, dice, today);
        expect(stepsOf(routine, lastWeek), 'the past stays true').toEqual(before);
      }
      settle(today);
      expectSound(routine, shelf, today, reclassed);
    }
  });
  return routine;
}

function expectSound(routine, shelf, today, reclassed) {
  const flagged = rules.routineFlags(routine, today).map(rules.conflictKey);
  const standing = daysFrom(today, 21)
    .flatMap((date) => rules.SLOTS.flatMap((slot) => rules.routineEntry(routine, date, slot).conflicts))
    .filter(({ severity, overridden }) => severity === 'block' && !overridden);
  expect(standing.filter(({ key }) => !flagged.includes(key))).toEqual([]);
  if (!reclassed) expect(flagged, 'only an edit to a product can leave a block').toEqual([]);
  const known = routine.products.filter(({ id }) => shelf.some((one) => one.id === id)).map(({ id }) => id);
  expect(
    [...routine.assignments, ...routine.ticks].filter(({ productId }) => !known.includes(productId)),
  ).toEqual([]);
  const judged = routine.titration?.steps.map(({ date }) => date) ?? [];
  expect(judged.filter((date, index) => index > 0 && date < addDays(judged[index - 1], 14))).toEqual([]);
}

test('a year of use stays sound, and comes out the same whether the app is opened daily or only to edit and at the end', () => {
  fc.assert(
    fc.property(year, (use) => {
      const dates = datesOf(use.zones);
      const daily = play(use, dates, true);
      const seldom = play(use, dates, false);
      const days = daysFrom(MONDAY, YEAR + 30);
      expect(stepsOf(seldom, days)).toEqual(stepsOf(daily, days));
      expect([seldom.titration?.steps, seldom.runs]).toEqual([daily.titration?.steps, daily.runs]);
      expect(v.parse(rules.routineSchema, daily)).toEqual(daily);
    }),
    { seed: 6, numRuns: 40, endOnFailure: true },
  );
});
