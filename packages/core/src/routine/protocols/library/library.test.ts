import { describe, expect, test } from 'vitest';
import { daysFrom } from '../../../days';
import { bundledReference } from '../../../reference';
import {
  daysFollowed,
  matchProtocol,
  productTraits,
  protocolGuide,
  protocolNight,
  protocolSteps,
  PROTOCOLS,
  routineEntry,
  setTick,
  SLOTS,
  startProtocol,
  startTitration,
  stepInstruction,
} from '../..';
import { day, MONDAY, routineOf } from '../../testing/fixtures';

const named = (name) => ({ id: name, name, traits: productTraits({ name }, bundledReference) });

/** The harshest product that each need can be met with, as a user would name it. */
const SHELF = [
  'Gentle Cleanser',
  'Hyaluronic Acid Serum',
  'Ascorbic Acid 20% Serum',
  'Niacinamide Serum',
  'Tranexamic Acid Serum',
  'Azelaic Acid Suspension',
  'AHA BHA Toner',
  'Retinol Serum',
  'Panthenol Serum',
  'Plain Cream',
  'Fluid SPF 50',
].map(named);

const start = (protocol, routine = routineOf(), shelf = SHELF) =>
  startProtocol(
    routine,
    protocol,
    { runId: 'run', matches: matchProtocol(routine, shelf, protocol, MONDAY), makeRoom: true },
    MONDAY,
  );

test('the library leads with the premium 28-day flagship, and keeps the gentle protocols free', () => {
  expect(PROTOCOLS[0]).toMatchObject({ title: 'Glass Skin Protocol', premium: true, days: 28 });
  expect(new Set(PROTOCOLS.map(({ id }) => id)).size).toBeGreaterThanOrEqual(8);
  expect(PROTOCOLS.filter(({ goals, premium }) => goals.includes('calm') && premium)).toEqual([]);
});

describe.each(PROTOCOLS)('$title', (protocol) => {
  const dates = daysFrom(MONDAY, protocol.days);

  test('fills the calendar as written, in order, with no block and no warning', () => {
    const { routine, missing, skipped } = start(protocol);
    expect([missing, skipped]).toEqual([[], []]);
    const [{ matches }] = routine.runs;
    const productFor = ({ activeClass }) =>
      matches.find((match) => match.activeClass === activeClass).productId;
    dates.forEach((date, index) => {
      for (const slot of SLOTS) {
        const { steps, conflicts } = routineEntry(routine, date, slot);
        expect(conflicts).toEqual([]);
        expect(steps.map(({ product }) => product.id)).toEqual(
          protocolSteps(protocol, index + 1, slot).map(productFor),
        );
      }
      expect(routineEntry(routine, date, 'PM').cycleType).toBe(protocolNight(protocol, index + 1));
    });
  });

  test('has sunscreen every morning, at most two retinoid nights in any week, and three of rest', () => {
    const nights = dates.map((_, index) => protocolNight(protocol, index + 1));
    dates.forEach((_, index) => {
      expect(protocolSteps(protocol, index + 1, 'AM').at(-1).activeClass).toBe('sunscreen');
      const week = nights.slice(index, index + 7);
      expect(week.filter((night) => night === 'retinoid').length).toBeLessThanOrEqual(2);
      expect(week.filter((night) => night !== 'recovery').length).toBeLessThanOrEqual(4);
    });
  });

  test('rests on actives that the reference has studies for', () => {
    const cited = bundledReference.actives.filter(({ studies }) => studies.length > 0).map(({ id }) => id);
    expect(cited).toEqual(expect.arrayContaining([...protocol.studied]));
  });

  test('has a note of its own for each day, and promises no cure', () => {
    const { routine } = start(protocol);
    expect(new Set(dates.map((date) => protocolGuide(routine, date).advice)).size).toBe(protocol.days);
    expect(JSON.stringify(protocol)).not.toMatch(/\b(cures?|treats?|heals?|guarantee|proven|purg\w+)\b/i);
  });
});

const cycling = PROTOCOLS.find(({ id }) => id === 'skin-cycling');

test('a day’s note gives way to the phase’s aim when the calendar holds another kind of night', () => {
  const withoutRetinoid = SHELF.filter(({ id }) => id !== 'Retinol Serum');
  const lacking = protocolGuide(start(cycling, routineOf(), withoutRetinoid).routine, day(1));
  expect(lacking.advice).toBe(lacking.phase.aim);
  const titrating = startTitration(routineOf(), named('Retinol Serum'), MONDAY);
  const displaced = protocolGuide(start(cycling, titrating).routine, day(3));
  expect(displaced.advice).toBe(displaced.phase.aim);
});

test('the flagship keeps its daily notes on a shelf with no hydrating serum', () => {
  const flagship = PROTOCOLS.find(({ id }) => id === 'glass-skin');
  const shelf = SHELF.filter(({ traits }) => !traits.classes.includes('humectant'));
  const { routine, missing } = start(flagship, routineOf(), shelf);
  expect(missing).toMatchObject([{ activeClass: 'humectant' }]);
  expect(protocolGuide(routine, MONDAY).advice).toMatch(/^Take a photo/);
});

test('a step has the protocol’s instruction only within the run', () => {
  const { routine } = start(cycling);
  const step = { productId: 'Retinol Serum', slot: 'PM' };
  expect(stepInstruction(protocolGuide(routine, day(1)), step)).toMatch(/pea-sized/);
  expect(stepInstruction(protocolGuide(routine, day(2)), step)).toBeNull();
  expect([day(-1), day(16)].map((date) => protocolGuide(routine, date))).toEqual([null, null]);
});

test('a day counts as followed once all of its steps are ticked', () => {
  const { routine } = start(cycling);
  const ticks = SLOTS.flatMap((slot) =>
    routineEntry(routine, day(1), slot).steps.map(({ product }) => ({
      productId: product.id,
      slot,
      date: day(1),
    })),
  );
  const followed = (some) =>
    daysFollowed(
      some.reduce((next, tick) => setTick(next, tick, true), routine),
      routine.runs[0],
      day(3),
    );
  expect([followed(ticks), followed(ticks.slice(1))]).toEqual([[2], []]);
});
