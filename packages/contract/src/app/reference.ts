import { referenceSchema } from '@skingrade/core';
import { defineEndpoints } from '../endpoint';

export const referenceEndpoints = defineEndpoints({
  getReference: {
    method: 'GET',
    path: '/api/reference',
    access: 'public',
    summary: 'The published reference: actives, markers, ingredient groups and exchange rates',
    etag: true,
    reply: referenceSchema,
  },
});

/** A version is a release's edition, such as `2027.1`, then `+4` if it is a server's fourth publication. */
export const editionOf = (version: string): string => version.replace(/\+.*/, '');

function compareNumbers(a: string, b: string): number {
  const [left, right] = [a.split('.').map(Number), b.split('.').map(Number)];
  for (let index = 0; index < Math.max(left.length, right.length); index++) {
    const difference = (left[index] ?? 0) - (right[index] ?? 0);
    if (difference !== 0) return difference;
  }
  return 0;
}

/** Orders by edition, then by publication. A roll-back is a publication, so it is newer than what it undoes. */
export function isNewerReference(version: string, than: string): boolean {
  const publication = (text: string) => Number(text.split('+')[1] ?? 0);
  return (
    (compareNumbers(editionOf(version), editionOf(than)) || publication(version) - publication(than)) > 0
  );
}
