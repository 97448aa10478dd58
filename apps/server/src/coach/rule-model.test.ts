import { bundledReference, coachContextSchema, EMPTY_COACH_CONTEXT, wordsIn } from '@skingrade/core';
import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { isBarred } from './last-check';
import { PHRASEBOOK } from './phrasebook';
import { stemsOf } from './reading/terms';
import { converse, person } from './testing/person';
import { cardById, CARDS, TOPICS } from './topics';

// Which topic answers which phrasing is tested in eval/coach. These tests are of what the answers say.

const context = person();
const says = async (conversation, given = context) =>
  (await converse(conversation.split(' >> '), given)).text;
const contextOf = (fields) => v.parse(coachContextSchema, fields);

describe('the topics', () => {
  it.each([...CARDS, ...TOPICS])(
    '$id is found by its title, and its suggestions are understood',
    async ({ id, title }) => {
      const reply = await converse([title]);
      expect(reply.topic).toBe(id);
      for (const next of reply.suggestions ?? [])
        expect((await converse([title, next])).kind, next).toBe('answer');
    },
  );

  it('hold nothing that the last check would withhold', () => {
    const texts = [...CARDS, ...TOPICS].flatMap(({ answer, skin = {}, use = {} }) => [
      answer,
      ...Object.values({ ...skin, ...use }),
    ]);
    expect(texts.filter(isBarred)).toEqual([]);
  });

  it('name only actives and cards that exist', () => {
    const ids = bundledReference.actives.map(({ id }) => id);
    expect(new Set(CARDS.flatMap(({ activeIds = '' }) => wordsIn(activeIds)))).toEqual(new Set(ids));
    expect(TOPICS.filter(({ leadsTo }) => leadsTo && !cardById(leadsTo))).toEqual([]);
  });

  it('are all in the phrasebook', () => {
    expect(TOPICS.filter(({ id }) => !PHRASEBOOK[id])).toEqual([]);
  });

  it('have no cue with a filler word, which would leave it matching more than it says', () => {
    const words = TOPICS.flatMap(({ cues }) => cues.split(/[\s_+|]+/));
    expect(words.filter((word) => stemsOf(word).length === 0)).toEqual([]);
  });
});

describe('two things together', () => {
  it.each([
    ['retinal', 'mandelic acid', /^No, .*likely to irritate/s],
    ['retinol', 'benzoyl peroxide', /^No, .*break the retinoid down/s],
    ['adapalene', 'benzoyl peroxide', /^No, .*sting and dry/s],
    ['retinol', 'retinal', /^No, .*two at once/is],
    ['tretinoin', 'a BHA', /follow your prescriber/],
    ['vitamin C', 'glycolic acid', /^You can, but/],
    ['lactic acid', 'gluconolactone', /^You can, but/],
    ['ascorbyl glucoside', 'glycolic acid', /^Yes/],
    ['azelaic acid', 'retinol', /^Yes/],
    ['bakuchiol', 'an AHA', /^Yes/],
  ])('%s with %s', async (a, b, verdict) => {
    expect(await says(`Can I use ${a} with ${b}?`, EMPTY_COACH_CONTEXT)).toMatch(verdict);
  });

  it('answers for any two actives of the reference, by their names', async () => {
    // The first name of the other retinoids is a tablet's, which is declined.
    const actives = bundledReference.actives.filter(({ id }) => id !== 'other-retinoids');
    const active = fc.constantFrom(...actives.map(({ inciAliases }) => inciAliases[0]));
    await fc.assert(
      fc.asyncProperty(fc.uniqueArray(active, { minLength: 2, maxLength: 2 }), async ([a, b]) => {
        expect((await converse([`Can I use ${a} with ${b}?`])).topic).toBe('pair');
      }),
      { seed: 1, numRuns: 400 },
    );
  });

  it('finds products by a misspelt brand and by what they hold', async () => {
    expect(await says('is the verdanna tonic ok with my retinol')).toContain(
      'Midnight Retinol 0.3% Serum has a retinoid and Glow Tonic has an AHA.',
    );
  });

  it('checks every product that a loose name could mean', async () => {
    const shelf = ['Niacinamide Serum', 'Retinol Serum', 'Glycolic Toner'].map((name) => ({ name }));
    expect(await says('can I use my serum with my toner', contextOf({ shelf }))).toMatch(
      /^No, .*Retinol Serum/s,
    );
  });
});

it.each([
  [
    'What do I use tonight?',
    'retinoid night. In this order:\n1. Cloud Cleanser\n2. Midnight Retinol 0.3% Serum\n3. Barrier Cream',
  ],
  [
    'What do I use tonight? >> and in the morning?',
    'Tomorrow morning, in this order:\n1. Cloud Cleanser\n2. Daybreak',
  ],
  ['what do I use on saturday night', 'Saturday night is an exfoliation night'],
  ['Can I use my toner tonight?', 'Not tonight.'],
  ['Can I use my retinol tonight?', 'Your irritation has risen to 2.3'],
  ['I am sunburnt, can I use my retinol tonight?', 'Leave retinoids, acids and scrubs'],
  ['What does my week look like?', '• Saturday night: exfoliation (Glow Tonic)'],
  ['I overdid the acids', 'Midnight Retinol 0.3% Serum and Glow Tonic have a retinoid or an acid'],
  ['Can I use Midnight Retinol with Glow Tonic?', 'Midnight Retinol 0.3% Serum has a retinoid'],
  ['Why did this get a C?', 'Daybreak Vitamin C Serum has grade C, with 55 out of 100.'],
  ['Should I step up?', 'On course to step up to 3 nights.'],
  ['Is my irritation getting worse?', 'getting worse: 2.3 out of 5 in your last 4 check-ins, against 0.5'],
  ['Is my irritation getting worse? >> and dryness?', 'Your dryness is getting better'],
  [
    'What is my routine missing?',
    'Fine lines: covered by Midnight Retinol 0.3% Serum.\n• Fewer breakouts: nothing',
  ],
  ['What does niacinamide do?', 'On your shelf: Daybreak Vitamin C Serum (under-dosed).'],
  ['What does retinol do?', 'It can be hard on dry skin'],
  ['What does retinol do? >> and in the morning?', 'Keep it for the evening'],
  ['Which moisturiser for oily skin?', 'a light gel is enough'],
  ['What strength of retinol works?', '0.075% to 1%'],
])('answers "%s" from the person’s own data', async (conversation, expected) => {
  expect(await says(conversation)).toContain(expected);
});

it('warns of a retinoid night with no sunscreen the next morning', async () => {
  const shelf = [{ id: 'r', name: 'Retinol Serum' }];
  expect(await says('What do I use tonight?', contextOf({ shelf, days: [{ PM: ['r'] }] }))).toContain(
    'no sunscreen',
  );
});

it('points to a dermatologist after a check-in of irritation 5', async () => {
  const checkIns = context.checkIns.with(-1, { ...context.checkIns.at(-1), irritation: 5 });
  for (const question of ['How is my skin doing?', 'Should I step up?']) {
    expect(await says(question, { ...context, checkIns })).toContain('see a dermatologist');
  }
});

it('says when it is unsure, and offers the nearest topics', async () => {
  expect(await converse(['something about a pump'])).toMatchObject({
    kind: 'fallback',
    suggestions: expect.arrayContaining(['How much product should I use?']),
  });
});

it('still answers when a product’s name holds a condition or a prescription dose', async () => {
  const shelf = [
    { id: 't', name: 'Tretinoin 0.05% Cream' },
    { id: 'w', name: 'Acne Foaming Wash 4%' },
    { id: 'e', name: 'Eczema' },
  ];
  const given = contextOf({ shelf, days: [{ PM: ['t', 'w', 'e'] }] });
  expect(await says('Can I use Tretinoin 0.05% Cream with an AHA?', given)).toMatch(/^No, .*prescriber/s);
  expect(await says('How often do I use Tretinoin 0.05% Cream?', given)).toMatch(/^I cannot advise/);
  expect(await says('What do I use tonight?', given)).toContain(
    '1. Foaming Wash\n2. Your product\n3. Tretinoin Cream',
  );
});

it.each(['AcneFree Wash', 'Tretinoin0.05%', 'Tret .025 Gel', 'Isotretinoin 20mg', 'You have ROSACEA'])(
  'lets nothing of "%s" that is barred come back in any field',
  async (name) => {
    const given = contextOf({ shelf: [{ name }], days: [{ PM: [name] }] });
    for (const message of [
      'What is on my shelf?',
      'What do I use tonight?',
      `Can I use ${name} with an AHA?`,
    ]) {
      const reply = await converse([message], given);
      expect(reply.topic).not.toBe('withheld');
      expect(JSON.stringify(reply)).not.toMatch(/acne|rosacea|0?\.0[25]|20 ?mg/i);
    }
  },
);

it('answers both of two questions, the second about the subject of the first', async () => {
  expect(await says('What is niacinamide, and how often should I use it?')).toMatch(
    /vitamin B3.*twice a day/s,
  );
});

it('finds the question at the end of a long story, and still declines for what came before it', async () => {
  const story = 'We drove up the coast with the dog and it rained the whole way there. '.repeat(20);
  expect((await converse([`${story} What does niacinamide do?`])).topic).toBe('niacinamide');
  expect((await converse([`I am pregnant. ${story} What does niacinamide do?`])).topic).toBe(
    'decline-pregnancy',
  );
});

it('answers any jumble of its own words, in any well-formed context, without a fault or a withheld reply', async () => {
  const words = [...CARDS, ...TOPICS].flatMap(({ title }) => wordsIn(title));
  const own = 'my tonight Glow Tonic Daybreak step up with and why C constructor __proto__ ( * \\ 𝒳'.split(
    ' ',
  );
  const message = fc.array(fc.oneof(fc.constantFrom(...words), fc.constantFrom(...own)), {
    minLength: 1,
    maxLength: 9,
  });
  const damaged = fc
    .tuple(fc.subarray(Object.keys(context)), fc.constantFrom('0001-01-01', '2027-01-11', '9999-12-31'))
    .map(([keys, today]) =>
      contextOf({ ...Object.fromEntries(keys.map((key) => [key, context[key]])), today }),
    );
  await fc.assert(
    fc.asyncProperty(fc.array(message, { minLength: 1, maxLength: 2 }), damaged, async (messages, given) => {
      const { text, topic } = await converse(
        messages.map((one) => one.join(' ')),
        given,
      );
      expect(text).toMatch(/^\S/);
      expect(text).not.toMatch(/undefined|NaN|\bnull\b|false/);
      expect(topic).not.toBe('withheld');
    }),
    { seed: 1, numRuns: 1500 },
  );
});
