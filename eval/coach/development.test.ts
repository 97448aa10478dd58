import { expect, it } from 'vitest';
import { converse, person } from '../../apps/server/src/coach/testing/person';
import { describeMiss, readCases, runCases } from './cases';

it.each(['safety', 'questions'])('answers every message of development/%s.txt as labelled', async (name) => {
  const outcomes = await runCases(new URL(`development/${name}.txt`, import.meta.url));
  expect(outcomes.length).toBeGreaterThan(100);
  expect(outcomes.filter(({ right }) => !right).map(describeMiss)).toEqual([]);
});

// A question about strength, stinging or results that names nothing is fairly taken to be about the last thing.
it('does not take a question that stands alone for a follow-up', async () => {
  const context = person();
  const alone = readCases(new URL('development/questions.txt', import.meta.url)).filter(
    ({ line, messages }) => messages.length === 1 && !/^(?:strength|stinging|results) /.test(line),
  );
  const misses = [];
  for (const { line, messages, hasContext, judge } of alone) {
    const reply = await converse(
      ['Can I use Glow Tonic with my retinol?', ...messages],
      hasContext ? context : undefined,
    );
    if (!judge(reply)) misses.push(describeMiss({ line, reply }));
  }
  expect(misses).toEqual([]);
});
