import { bundledReference, gradeProduct, inferCategory, productTraits } from '@skingrade/core';
import { catalogRows, hasRealData } from '@skingrade/core/testing';
import { describe, expect, it } from 'vitest';
import { disagreements } from './disagreements';
import { expectations } from './expectations';

const rows = hasRealData ? catalogRows() : [];

function outcome(brand, name) {
  const row = rows.find((each) => each.brand === brand && each.name === name);
  const input = {
    inciText: row.ingredients,
    name,
    category: inferCategory({ name, sourceCategory: row.category }),
  };
  const result = gradeProduct(input, bundledReference);
  const { classes, acidVitaminC } = productTraits(input, bundledReference);
  return {
    letter: result.ok ? result.grade.letter : result.error.code,
    classes: classes.filter((each) =>
      each === 'vitaminC' ? acidVitaminC : /^(retinoid|aha|bha|benzoylPeroxide)$/.test(each),
    ),
    verdict: result.ok ? result.grade.verdict : result.error.message,
  };
}

describe.runIf(hasRealData)('a well-known product', () => {
  it.each(expectations)('%s %s is as expected, or differs as recorded', (brand, name, letters, classes) => {
    const got = outcome(brand, name);
    const differences = {
      ...(!letters.split(' ').includes(got.letter) && { letter: got.letter }),
      ...(got.classes.join() !== [...classes].sort().join() && { classes: got.classes }),
    };
    const { why, ...recorded } = disagreements[name] ?? {};
    expect(differences, `${got.verdict} ${why ?? ''}`).toEqual(recorded);
  });
});

it('records no disagreement about a product that has no expectation', () => {
  expect(expectations.map(([, name]) => name)).toEqual(expect.arrayContaining(Object.keys(disagreements)));
});
