import { DOSE_ACCURACY } from '@skingrade/core';
import { hasRealData } from '@skingrade/core/testing';
import { expect, it } from 'vitest';
import { declaredCases } from './cases';
import { crossValidate, summaryOf } from './measure';

it.runIf(hasRealData)('publishes the figures that cross-validation measures', { timeout: 600_000 }, () => {
  const cases = declaredCases();
  const { doses, medianError, ...shares } = summaryOf(crossValidate(cases));
  expect(DOSE_ACCURACY).toEqual({
    doses,
    brands: new Set(cases.map(({ brand }) => brand)).size,
    medianError: Number(medianError.toFixed(1)),
    ...Object.fromEntries(Object.entries(shares).map(([name, share]) => [name, Math.round(share)])),
  });
});
