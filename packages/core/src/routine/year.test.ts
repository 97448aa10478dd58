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
  stop: (routine, _, __, { n }, today) => (n % 2 ? rules.stopTitration : rules.releaseNights)(routine, today),
  repeat: (routine, _, product, { slot, weekdays }, today) =>
    rules.setRepeatDays(routine, { product, slot, weekdays }, today).routine ?? routine,
  resolve: (routine, _, __, { n }, today) => {
    const [flag] = rules.routineFlags(routine, today);
    if (!flag) return routine;
    return n % 2
      ? rules.overrideBlock(routine, flag, null)
      : (rules.moveToFreeSlot(routine, flag, today)?.routine ?? routine);
  },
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
  kind: fc.constantFrom(
    ...Object.keys(EDITS),
    'add',
    'add',
    'tick',
    'titrate',
    'titrate',
    'reclass',
    'delete',
  ),
  which: fc.nat(),
  n: fc.nat(1000),
  slot: fc.constantFrom('AM', 'PM', 'PM'),
  weekdays: fc.subarray(rules.ALL_WEEKDAYS, { minLength: 1 }),
  useAnyway: fc.constantFrom(undefined, undefined, 'once', 'always'),
});
const score = fc.oneof({ weight: 15, arbitrary: fc.nat(3) }, fc.integer({ min: 4, max: 5 }));
const daily = (arbitrary) => fc.array(arbitrary, { minLength: YEAR, maxLength: YEAR });
const year = fc.record({
  edits: fc.array(edit, { minLength: 10, maxLength: 50, size: 'max' }),
  /** Null is a missed day. */
  irritation: daily(fc.option(score, { freq: 6 })),
  zones: fc.array(fc.constantFrom(...ZONES), { minLength: 12, maxLength: 12 }),
});

/** The date on a phone that flies somewhere each month. At 22:30 UTC, Berlin's clock changes move the date too. */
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

/** What the years have met, to show that the checks had something to check. */
const met = new Set();

function play({ edits, irritation }, dates, openedDaily) {
  let routine = rules.EMPTY_ROUTINE;
  let shelf = SHELF;
  let reclassed = false;
  const checkIns = new Map();
  const judged = [];
  const settle = (today) => {
    const settled = rules.settleRoutine(routine, [...checkIns.values()], today);
    judged.push(...settled.steps.map(({ date }) => date));
    for (const { outcome, cause } of settled.steps) met.add(outcome).add(cause);
    routine = settled.routine;
  };

  dates.forEach((today, moment) => {
    if (openedDaily) settle(today);
    if (irritation[moment] !== null && !checkIns.has(today)) {
      checkIns.set(today, {
        date: today,
        irritation: irritation[moment],
        breakouts: moment % 90 < 6 ? 4 : 0,
      });
    }
    const due = edits.filter((dice) => dice.moment === moment);
    if (openedDaily || due.length > 0 || moment === YEAR - 1) settle(today);
    for (const dice of due) {
      const chosen = shelf[dice.which % shelf.length];
      if (dice.kind === 'delete' && shelf.length > 1) {
        shelf = shelf.filter((one) => one !== chosen);
        routine = rules.forgetProduct(routine, chosen.id);
      } else if (dice.kind === 'reclass') {
        const edited = product(chosen.name, chosen.traits.category, [pick(rules.CONFLICT_CLASSES, dice)]);
        shelf = shelf.map((one) => (one === chosen ? edited : one));
        routine = rules.withProduct(routine, edited);
        reclassed = true;
      } else if (dice.kind in EDITS) {
        const lastWeek = daysFrom(addDays(today, -7), 7);
        const before = stepsOf(routine, lastWeek);
        routine = EDITS[dice.kind](routine, shelf, chosen, dice, today);
        expect(stepsOf(routine, lastWeek), 'the past stays true').toEqual(before);
      }
      settle(today);
      if (openedDaily) expectSound(routine, shelf, today, reclassed);
    }
  });
  expectSound(routine, shelf, dates.at(-1), reclassed);
  expect(new Set(judged).size, 'no period is judged twice').toBe(judged.length);
  return routine;
}

/** The three blocking rules, written again here so that the rules are not their own judge. */
const BLOCKED_WITH_RETINOID = {
  aha: 'retinoidWithAcid',
  bha: 'retinoidWithAcid',
  benzoylPeroxide: 'retinoidWithPeroxide',
  retinoid: 'twoRetinoids',
};

function blocksOn(routine, date, slot) {
  const products = rules.productsOn(routine, date, slot);
  return products
    .filter(({ traits }) => traits.classes.includes('retinoid'))
    .flatMap((retinoid) =>
      products
        .filter((other) => other !== retinoid)
        .flatMap(({ id, traits }) =>
          traits.classes.map((name) => ({
            rule: BLOCKED_WITH_RETINOID[name],
            ids: [retinoid.id, id],
            date,
            slot,
          })),
        ),
    )
    .filter(({ rule }) => rule);
}

function expectSound(routine, shelf, today, reclassed) {
  const flags = rules.routineFlags(routine, today);
  for (const date of daysFrom(today, 28)) {
    for (const block of rules.SLOTS.flatMap((slot) => blocksOn(routine, date, slot))) {
      const names = ({ rule, productIds }) =>
        rule === block.rule && block.ids.every((id) => productIds.includes(id));
      const overridden = routine.overrides.some((one) => names(one) && (one.date ?? date) === date);
      const flagged = flags.some((flag) => names(flag) && flag.slot === block.slot);
      expect(overridden || flagged, JSON.stringify(block)).toBe(true);
      met.add(overridden ? 'override' : 'flag');
    }
  }
  if (!reclassed) expect(flags, 'only an edit to a product can leave a block').toEqual([]);

  const stored = JSON.stringify(routine);
  const deleted = SHELF.filter(({ id }) => !shelf.some((one) => one.id === id));
  expect(deleted.filter(({ name }) => stored.includes(`"${name}"`))).toEqual([]);
  const pointers = [...stored.matchAll(/"productIds?":(\[[^\]]*\]|"[^"]*")/g)].flatMap(([, ids]) =>
    JSON.parse(ids),
  );
  expect(pointers.filter((id) => !shelf.some((one) => one.id === id))).toEqual([]);
  const uses = [...routine.assignments, ...routine.ticks];
  expect(uses.filter(({ productId }) => !routine.products.some(({ id }) => id === productId))).toEqual([]);

  expect(new Set(routine.ticks.map((tick) => Object.values(tick).join())).size).toBe(routine.ticks.length);
  const reviews = routine.titration?.steps.map(({ date }) => date) ?? [];
  expect(reviews.filter((date, index) => index > 0 && date < addDays(reviews[index - 1], 14))).toEqual([]);
  expect(v.parse(rules.routineSchema, routine)).toEqual(routine);
}

test('a year of use stays sound, and comes out the same whether the app is opened daily or only to edit and at the end', () => {
  fc.assert(
    fc.property(year, (use) => {
      const dates = datesOf(use.zones);
      const often = play(use, dates, true);
      const seldom = play(use, dates, false);
      const days = daysFrom(MONDAY, YEAR + 30);
      expect(stepsOf(seldom, days)).toEqual(stepsOf(often, days));
      expect([seldom.titration?.steps, seldom.runs]).toEqual([often.titration?.steps, often.runs]);
    }),
    { seed: 6, numRuns: 30, endOnFailure: true },
  );
  expect([...met]).toEqual(expect.arrayContaining(['up', 'hold', 'referral', 'override', 'flag']));
});

test('it stays sound when the date goes backwards, as over the date line', () => {
  fc.assert(
    fc.property(year, daily(fc.constantFrom(0, 0, 0, -2)), (use, jumps) => {
      play(
        use,
        jumps.map((jump, moment) => addDays(MONDAY, moment + jump)),
        true,
      );
    }),
    { seed: 6, numRuns: 15, endOnFailure: true },
  );
});
