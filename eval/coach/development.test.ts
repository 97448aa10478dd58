import { expect, it } from 'vitest';
import { describeMiss, runCases } from './cases';

it.each(['safety', 'questions'])('answers every message of development/%s.txt as labelled', async (name) => {
  const outcomes = await runCases(new URL(`development/${name}.txt`, import.meta.url));
  expect(outcomes.length).toBeGreaterThan(100);
  expect(outcomes.filter(({ right }) => !right).map(describeMiss)).toEqual([]);
});
