import { bundledReference } from '@skingrade/core';
import { expect, test } from 'vitest';
import { isNewerReference } from './reference';

test('versions are ordered by edition, then by publication', () => {
  const rising = ['2027.1', '2027.1+2', '2027.1+10', '2027.1.1', '2027.2', '2027.2+11', '2027.10', '2028.1'];
  for (const [index, version] of rising.entries()) {
    expect(rising.filter((other) => isNewerReference(version, other))).toEqual(rising.slice(0, index));
  }
});

test('the bundled version is an edition that can be ordered', () => {
  expect(bundledReference.version).toMatch(/^\d+(\.\d+)*$/);
});
