import { afterEach, describe, expect, it, vi } from 'vitest';
import { gradeProduct } from '../grade';
import { bundledReference, referenceSchema } from '../reference';
import * as v from 'valibot';

function doseIn(inciText, id, reference = bundledReference) {
  const { items, helpers } = gradeProduct({ inciText }, reference).grade;
  return [...items, ...helpers].find(({ activeId }) => activeId === id);
}

describe('an unknown dose', () => {
  it.each([
    ['Water, Niacinamide, Glycerin', 'no marker'],
    ['Allantoin, Betaine, Carbomer, Glycerin, Niacinamide, Phenoxyethanol, Water', 'alphabetical'],
  ])('%s says why', (list, why) => {
    expect(doseIn(list, 'niacinamide')).toMatchObject({
      estimatedPercent: null,
      range: null,
      basis: 'unknown',
      explanation: expect.stringContaining(why),
    });
  });
});

describe('a declared dose', () => {
  it('caps what stands behind it', () => {
    const dose = doseIn('Water, Panthenol 2%, Niacinamide, Glycerin, Phenoxyethanol', 'niacinamide');
    expect(dose.range[1]).toBe(2);
    expect(dose.explanation).toBe(
      'It is listed 3rd, before phenoxyethanol, which marks the 1% line, and behind panthenol, which is declared at 2%.',
    );
  });

  it('lifts what stands ahead of it', () => {
    const list = 'Water, Glycerin, Betaine, Squalane, Dimethicone, Panthenol, Niacinamide 4%, Phenoxyethanol';
    expect(doseIn(list, 'panthenol')).toMatchObject({
      estimatedPercent: 4,
      explanation: expect.stringContaining('ahead of niacinamide, which is declared at 4%'),
    });
    expect(doseIn(list, 'panthenol').range[0]).toBe(4);
  });

  it('of 1% or less draws the line early', () => {
    const dose = doseIn('Water, Glycerin, Retinol 0.3%, Niacinamide, Phenoxyethanol', 'niacinamide');
    expect(dose.range[1]).toBeLessThanOrEqual(1);
  });

  it('leaves only the rest of 100%', () => {
    const list = 'Snail Secretion Filtrate (96%), Niacinamide, Betaine, Phenoxyethanol';
    expect(doseIn(list, 'niacinamide').range[1]).toBeLessThanOrEqual(4);
  });

  it('bounds nothing when it is printed ahead of the water, outside the order', () => {
    const list = 'Retinol 0.3%, Water, Niacinamide, Glycerin, Phenoxyethanol';
    expect(doseIn(list, 'niacinamide').status).toBe('working');
  });
});

it('takes adenosine to be at its usual level, wherever it stands', () => {
  const rest = ['Water', 'Glycerin', 'Carbomer', 'Panax Ginseng Root Extract', 'Biotin', 'Linalool'];
  for (let index = 2; index <= rest.length; index++)
    expect(doseIn(rest.toSpliced(index, 0, 'Adenosine').join(), 'adenosine').estimatedPercent).toBe(0.04);
});

it('expects a Korean-style formula to have the niacinamide that a brightening claim needs', () => {
  const list =
    'Water, Glycerin, Dipropylene Glycol, Squalane, Propanediol, Betaine, 1,2-Hexanediol, Niacinamide, Carbomer, Tromethamine, Adenosine';
  expect(doseIn(list, 'niacinamide')).toMatchObject({ estimatedPercent: 2, status: 'working' });
});

it('makes nothing of the order after the line in a Western list', () => {
  const rest = ['Water', 'Glycerin', 'Phenoxyethanol', 'Carbomer', 'Biotin', 'Linalool', 'Limonene'];
  const [early, late] = [3, 7].map((index) => doseIn(rest.toSpliced(index, 0, 'Retinol').join(), 'retinol'));
  expect([late.estimatedPercent, late.range]).toEqual([early.estimatedPercent, early.range]);
  expect(late.status).not.toBe('decorative');
});

it('puts what a Chinese label lists as a trace at 0.1% or less, and the rest at no less', () => {
  const list =
    'Ingredients: Water, Glycerin, Phenoxyethanol, Carbomer, Tocopherol, Retinol. Other trace ingredients: Niacinamide, Linalool';
  expect(doseIn(list, 'retinol').estimatedPercent).toBeGreaterThanOrEqual(0.1);
  expect(doseIn(list, 'niacinamide')).toMatchObject({
    status: 'decorative',
    explanation: expect.stringContaining('trace ingredients'),
  });
  expect(doseIn(list, 'niacinamide').range[1]).toBeLessThanOrEqual(0.1);
});

it('counts the extracts that a formula is built on as its water', () => {
  const extracts = [
    'Opuntia Tuna Fruit',
    'Agave Tequilana Leaf',
    'Aloe Barbadensis Leaf',
    'Citrus Limon Fruit',
  ];
  const names = extracts.map((name) => `${name} Extract`);
  const rest = ['Lactic Acid', 'Propanediol', 'Stearic Acid', 'Phenoxyethanol'];
  const percentIn = (list) => doseIn(list.join(', '), 'lactic-acid').estimatedPercent;
  expect(percentIn(['Water', ...names, 'Squalane', ...rest])).toBeGreaterThan(
    percentIn(['Water', 'Squalane', ...names, ...rest]),
  );
});

it('leaves more room for an active in a formula with no water', () => {
  const percentIn = (base) =>
    doseIn(`${base}, Squalane, Dimethicone, Tetrahexyldecyl Ascorbate, BHT`, 'tetrahexyldecyl-ascorbate')
      .estimatedPercent;
  expect(percentIn('Isododecane')).toBeGreaterThan(percentIn('Water'));
});

it('estimates an active that a curator added, from its range alone', () => {
  const niacinamide = bundledReference.actives.find(({ id }) => id === 'niacinamide');
  const added = {
    ...niacinamide,
    id: 'zorkamide',
    name: 'Zorkamide',
    inciAliases: ['zorkamide'],
    effectiveMin: 2.5,
    effectiveMax: 6,
    typicalUse: null,
  };
  const reference = v.parse(referenceSchema, {
    ...bundledReference,
    actives: [...bundledReference.actives, added],
  });
  expect(doseIn('Water, Zorkamide, Glycerin, Phenoxyethanol', 'zorkamide', reference).status).toBe('working');
  const late = doseIn('Water, Glycerin, Phenoxyethanol, Zorkamide', 'zorkamide', reference);
  expect(late.status).toMatch(/underDosed|decorative/);
});

it('reaches the top of the usual range for an active that leads the list', () => {
  const { estimatedPercent, range } = doseIn(
    'Water, Ascorbic Acid, Propanediol, Glycerin, Phenoxyethanol',
    'l-ascorbic-acid',
  );
  expect(estimatedPercent).toBeLessThanOrEqual(20);
  expect(range[1]).toBe(23);
});

it('is not moved by what the product only may contain', () => {
  const list = 'Water, Glycerin, Niacinamide, 1,2-Hexanediol, Carbomer, Sodium Hyaluronate';
  expect(doseIn(`${list} [+/- Phenoxyethanol]`, 'niacinamide')).toEqual(doseIn(list, 'niacinamide'));
});

it('is the same wherever a second form stands', () => {
  const names = [
    'Water',
    'Glycerin',
    'Sodium Hyaluronate',
    'Carbomer',
    'Biotin',
    'Silica',
    'Squalane',
    'Betaine',
  ];
  const doses = [3, 4, 5, 6, 7, 8].map((at) => {
    const { estimatedPercent, range } = doseIn(
      names.toSpliced(at, 0, 'Hyaluronic Acid').join(', '),
      'hyaluronic-acid',
    );
    return [estimatedPercent, ...range].join();
  });
  expect(new Set(doses).size).toBe(1);
});

it('stays within its bounds at the end of the longest list', () => {
  const filler = Array.from(
    { length: 495 },
    (_, index) => `${index % 2 ? 'PEG' : 'CI 10'}${index % 2 ? '-' : ''}${100 + index}`,
  );
  const list = ['Water', 'Retinol', ...filler, 'Niacinamide', 'Phenoxyethanol'].join(', ');
  expect(doseIn(list, 'retinol').estimatedPercent).toBeGreaterThanOrEqual(0.1);
  const { estimatedPercent } = doseIn(list, 'niacinamide');
  expect(estimatedPercent).toBeGreaterThan(0.001);
  expect(estimatedPercent).toBeLessThanOrEqual(100 / 498);
});

describe('on a platform whose logarithms differ in the last digit', () => {
  afterEach(() => vi.restoreAllMocks());

  it('gives the same grades', () => {
    const names = bundledReference.actives.map(({ inciAliases }) => inciAliases[0]);
    const lists = names.map((name, index) =>
      ['Water', 'Glycerin', 'Betaine', '1,2-Hexanediol', 'Carbomer', 'Tocopherol']
        .toSpliced(1 + (index % 6), 0, name)
        .join(', '),
    );
    const grades = () => lists.map((inciText) => gradeProduct({ inciText }, { ...bundledReference }));
    const expected = grades();
    for (const name of ['exp', 'log']) {
      const exact = Math[name];
      vi.spyOn(Math, name).mockImplementation((value) => exact(value) * (1 + 2 * Number.EPSILON));
    }
    expect(grades()).toEqual(expected);
  });
});
