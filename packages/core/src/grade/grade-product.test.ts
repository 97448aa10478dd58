import { describe, expect, it } from 'vitest';
import { bundledReference } from '../reference';
import { explainScore, foundPercents, gradeProduct, rulesetVersion } from '.';

const SERUM = 'Aqua, Niacinamide, Glycerin, Propanediol, Zinc PCA, Betaine, Xanthan Gum, Phenoxyethanol';
const BASE = 'Aqua, Glycerin, Phenoxyethanol';
const NO_MARKER = 'Aqua, Glycerin, Squalane, Betaine, Propanediol';

const attempt = (inciText, { percents = {}, ...rest } = {}) =>
  gradeProduct(
    {
      inciText,
      labelPercents: Object.entries(percents).map(([activeId, percent]) => ({ activeId, percent })),
      ...rest,
    },
    bundledReference,
  );
function grade(inciText, options?) {
  const result = attempt(inciText, options);
  if (!result.ok) throw new Error(result.error.message);
  return result.grade;
}
const ids = (actives) => actives.map(({ activeId }) => activeId);

describe('the worked examples', () => {
  it('finds niacinamide in second place working', () => {
    expect(grade(SERUM)).toMatchObject({
      letter: 'A',
      verdict: 'Niacinamide looks dosed to work.',
      lineIndex: 6,
      items: [{ activeId: 'niacinamide', status: 'working', basis: 'position' }],
    });
  });

  it('is unmoved by lactic and ascorbic acid at the end', () => {
    const { letter, items, helpers } = grade(`${SERUM}, Lactic Acid, Ascorbic Acid`);
    expect([letter, ids(items), ids(helpers)]).toEqual([
      'A',
      ['niacinamide'],
      ['lactic-acid', 'l-ascorbic-acid'],
    ]);
  });

  it.each(['aqua, glycerin', `${BASE}, Lactic Acid`])('gives %s no grade', (list) => {
    expect(grade(list)).toMatchObject({
      letter: 'none',
      score: 0,
      verdict: expect.stringMatching(/^No graded actives/),
    });
  });

  it('fails a lone trace of vitamin C', () => {
    expect(grade(`${BASE}, Ascorbic Acid`)).toMatchObject({
      letter: 'F',
      items: [{ class: 'vitaminC', status: 'decorative', traceOnly: true }],
    });
  });

  it('never finds niacinamide working after the line', () => {
    expect(grade(`${BASE}, Niacinamide`).items[0].status).toMatch(/underDosed|decorative/);
  });

  it('does not guess without a marker', () => {
    expect(grade('Aqua, Niacinamide, Glycerin')).toMatchObject({
      score: 50,
      letter: 'D',
      items: [{ status: 'unknown', basis: 'unknown', estimatedPercent: null }],
    });
  });

  it('finds vitamin C unstable without a pH adjuster', () => {
    expect(grade('Aqua, Ascorbic Acid 15%, Glycerin, Phenoxyethanol')).toMatchObject({
      score: 80,
      letter: 'B',
      items: [{ status: 'unstable', basis: 'label' }],
    });
  });

  it('finds 0.01% retinol decorative, with no list', () => {
    expect(grade('', { percents: { retinol: 0.01 } }).items).toMatchObject([
      {
        status: 'decorative',
        instabilities: [],
        thresholds: { effectiveMin: 0.075, effectiveMax: 1, evidenceTier: 1 },
      },
    ]);
  });

  it('is not swayed by marketing or by order under 1%', () => {
    const plain = grade('Aqua, Niacinamide, Phenoxyethanol, Disodium EDTA, Sodium Chloride', {
      name: 'Plain Serum',
    });
    const hyped = grade('Aqua, Niacinamide, Phenoxyethanol, Sodium Chloride, Disodium EDTA', {
      name: 'Miracle',
    });
    expect(plain.score).toBe(100);
    expect(hyped.items).toEqual(plain.items);
  });
});

describe('subscores and the score', () => {
  it.each([
    [0.49, 0, 'decorative'],
    [0.5, 40, 'underDosed'],
    [1.99, 40, 'underDosed'],
    [2, 100, 'working'],
    [10, 100, 'working'],
    [10.1, 70, 'working'],
  ])('gives niacinamide at %d percent a subscore of %i', (niacinamide, subscore, status) => {
    expect(grade('', { percents: { niacinamide } }).items).toMatchObject([{ subscore, status }]);
  });

  it('has no upper limit where none is known', () => {
    expect(grade('', { percents: { bakuchiol: 50 } }).score).toBe(100);
  });

  it('weighs by evidence, and shows the sum', () => {
    const result = grade('', { percents: { niacinamide: 5, bakuchiol: 0.2, 'alpha-arbutin': 0.01 } });
    expect(explainScore(result)).toMatchObject({
      rows: [{ points: 300 }, { points: 80 }, { points: 0 }],
      totalPoints: 380,
      totalWeight: 6,
      score: 63,
      letter: 'C',
    });
    expect(result.verdict).toBe(
      'Niacinamide is dosed to work, but bakuchiol is under-dosed, and alpha-arbutin is too dilute to do anything.',
    );
  });

  it.each([
    [84.5, 'A'],
    [84.4, 'B'],
    [69.5, 'B'],
    [69, 'C'],
    [55, 'C'],
    [54, 'D'],
    [40, 'D'],
    [39, 'F'],
  ])('rounds %d half up, then bands it %s', (subscore, letter) => {
    expect(explainScore({ items: [{ subscore, weight: 2 }] }).letter).toBe(letter);
  });

  it('names the rules and the reference in its version', () => {
    expect(grade(SERUM).rulesetVersion).toBe(rulesetVersion(bundledReference));
    expect(rulesetVersion({ ...bundledReference, version: 'next' })).not.toBe(
      rulesetVersion(bundledReference),
    );
  });
});

describe('formula helpers', () => {
  it.each([
    ['a preservative under its floor', `${SERUM}, Gluconolactone`, 'gluconolactone'],
    ['a late antioxidant of unknown dose', `${NO_MARKER}, Niacinamide, Ascorbic Acid`, 'l-ascorbic-acid'],
    ['a late hyaluronate', `${NO_MARKER}, Sodium Hyaluronate, Phenoxyethanol`, 'hyaluronic-acid'],
    ['late adenosine', `${SERUM}, Adenosine`, 'adenosine'],
    ['panthenol after the line', `${BASE}, Panthenol`, 'panthenol'],
    [
      'a weak form beside a working one',
      `${BASE}, Ascorbic Acid 10%, Arginine, Ascorbyl Glucoside`,
      'ascorbyl-glucoside',
    ],
  ])('sets aside %s', (_, list, id) => {
    expect(grade(list).helpers).toMatchObject([{ activeId: id, role: expect.stringMatching(/\w/) }]);
  });

  it.each([
    ['a leading hyaluronate', 'Aqua, Sodium Hyaluronate, Phenoxyethanol', {}, 'hyaluronic-acid'],
    ['a leading acid of unknown dose', 'Aqua, Lactic Acid, Glycerin', {}, 'lactic-acid'],
    ['an AHA before the line', 'Aqua, Glycerin, Betaine, Lactic Acid, Phenoxyethanol', {}, 'lactic-acid'],
    ['a stated trace', `${SERUM}, Lactic Acid 0.1%`, {}, 'lactic-acid'],
    ['what the name advertises', `${SERUM}, Caffeine`, { name: 'Caffeine Eye Serum' }, 'caffeine'],
    [
      'a class that the name advertises',
      `${SERUM}, Ascorbic Acid`,
      { name: 'Vitamin C Serum' },
      'l-ascorbic-acid',
    ],
  ])('scores %s', (_, list, options, id) => {
    expect(grade(list, options).items).toContainEqual(
      expect.objectContaining({ activeId: id, traceOnly: false }),
    );
  });

  it.each([
    { category: 'cleanser' },
    { category: 'sunscreen' },
    { name: 'Day Cream SPF 30', category: 'moisturiser' },
  ])('does not fail %o for a trace', (options) =>
    expect(grade(`${BASE}, Ascorbic Acid`, options).letter).toBe('none'),
  );

  it('holds a name that claims a class to its leading form', () => {
    const list = `${BASE}, Ascorbic Acid, Sodium Ascorbyl Phosphate, Ascorbyl Glucoside`;
    expect(ids(grade(list, { name: 'Vitamin C Serum' }).items)).toEqual([
      'l-ascorbic-acid',
      'ascorbyl-glucoside',
    ]);
  });

  it('counts the forms of one active once', () => {
    expect(ids(grade(`${BASE}, Ceramide NP, Ceramide AP, Ceramide EOP`).items)).toEqual(['ceramides']);
  });
});

describe('label percentages', () => {
  const name = 'Niacinamide 10% Serum';
  const acids = 'Glycolic Acid, Aqua, Lactic Acid, Sodium Hydroxide, Phenoxyethanol';

  it('takes the form, then the list, then the name', () => {
    const percent = (list, percents = {}) => grade(list, { name, percents }).items[0].estimatedPercent;
    expect([
      percent('Aqua, Niacinamide 4%', { niacinamide: 3 }),
      percent('Aqua, Niacinamide 4%'),
      percent(SERUM),
    ]).toEqual([3, 4, 10]);
  });

  it('lets only the form add an active', () => {
    expect(grade(BASE, { name }).items).toEqual([]);
    expect(ids(grade(BASE, { percents: { niacinamide: 5 } }).items)).toEqual(['niacinamide']);
  });

  it.each(['l-ascorbic-acid', ' L-Ascorbic-Acid.', 'ascorbic acid'])(
    'takes "%s" for an active’s id',
    (id) => {
      expect(ids(grade('', { percents: { [id]: 10 } }).items)).toEqual(['l-ascorbic-acid']);
    },
  );

  it('leaves the rest of a class total to the members with no figure of their own', () => {
    expect(grade(acids, { name: 'AHA 30% Peel', percents: { 'lactic-acid': 8 } }).items).toMatchObject([
      { activeId: 'glycolic-acid', estimatedPercent: 22 },
      { activeId: 'lactic-acid', estimatedPercent: 8 },
    ]);
  });

  it('judges a class total as one item, under the first one’s thresholds', () => {
    expect(grade(acids, { name: 'AHA 30% Peel' })).toMatchObject({
      items: [
        { activeId: 'glycolic-acid', otherActiveIds: ['lactic-acid'], estimatedPercent: 30, subscore: 70 },
      ],
      helpers: [],
    });
  });

  it('shows what it found in a form that can be corrected and sent back', () => {
    const input = { inciText: acids, name: 'AHA 30% Peel' };
    const [found] = foundPercents(input, bundledReference);
    expect(found).toMatchObject({ name: 'AHA in total', percent: 30, source: 'name' });
    expect(grade(acids, { ...input, labelPercents: [{ ...found, percent: 8 }] }).items).toMatchObject([
      { estimatedPercent: 8, otherActiveIds: ['lactic-acid'] },
    ]);
  });

  it.each([
    ['hydroxypinacolone-retinoate', 2, 0.2],
    ['acetyl-hexapeptide-8', 5, 0.0025],
    ['palmitoyl-pentapeptide-4', 3, 0.0003],
  ])('converts a supplier’s blend of %s', (id, printed, estimatedPercent) => {
    expect(grade('', { percents: { [id]: printed } }).items).toMatchObject([
      { estimatedPercent, status: 'working', explanation: expect.stringContaining('supplier’s blend') },
    ]);
  });

  it('ignores a blend of unknown strength, and says so', () => {
    expect(grade(`${BASE}, Retinol`, { percents: { retinol: 2.5 } }).items).toMatchObject([
      { basis: 'position', explanation: expect.stringContaining('ignored') },
    ]);
  });

  it.each([
    ['percentOutOfRange', 'labelPercents', SERUM, { percents: { retinol: 0 } }],
    ['percentOutOfRange', 'labelPercents', SERUM, { percents: { retinol: NaN } }],
    ['percentOutOfRange', 'labelPercents', SERUM, { percents: { retinol: 100.1 } }],
    ['percentOutOfRange', 'inciText', 'Aqua, Niacinamide 150%', {}],
    ['totalOver100', 'labelPercents', 'Aqua, Urea 60%', { percents: { niacinamide: 41 } }],
    ['totalOver100', 'inciText', 'Aqua, Urea 60%, Niacinamide 41%', {}],
    ['unknownActive', 'labelPercents', SERUM, { percents: { constructor: 1 } }],
    [
      'repeatedActive',
      'labelPercents',
      SERUM,
      { labelPercents: [1, 2].map((percent) => ({ activeId: 'urea', percent })) },
    ],
    ['nameTooLong', 'name', SERUM, { name: 'x'.repeat(301) }],
    ['empty', 'inciText', ' \n', { name }],
  ])('refuses with %s on %s', (code, field, list, options) => {
    expect(attempt(list, options)).toMatchObject({ ok: false, error: { code, field } });
  });

  it('accepts a total of exactly 100', () => {
    expect(attempt('', { percents: { urea: 33.1, niacinamide: 33.2, sulfur: 33.7 } }).ok).toBe(true);
  });
});
