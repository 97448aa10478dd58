import { bundledReference as bundled } from '@skingrade/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  applyChanges,
  carryChanges,
  changesBetween,
  entryOf,
  mergeFields,
  problemsCausedBy,
} from './changes';

const SEEDED = { seed: 4, numRuns: 60 };

function edit(section, key, fields) {
  const before = entryOf(bundled, section, key);
  return { section, key, before, after: fields && { ...before, ...fields } };
}

const anyChanges = fc.uniqueArray(
  fc.oneof(
    fc
      .tuple(fc.constantFrom(...bundled.actives), fc.option(fc.record({ name: fc.string() })))
      .map(([{ id }, fields]) => edit('actives', id, fields)),
    fc.constantFrom(...bundled.markers).map(({ id }) => edit('markers', id, null)),
    fc.constantFrom('water', 'wax').map((id) => edit('ingredientGroups', id, { id, names: ['cera alba'] })),
    fc.constantFrom('EUR', 'JPY').map((currency) => edit('exchangeRates', currency, { currency, perUsd: 2 })),
  ),
  { selector: ({ section, key }) => section + key },
);

it('finds again the changes that were applied, and can undo them', () => {
  fc.assert(
    fc.property(anyChanges, (changes) => {
      const changed = applyChanges(bundled, changes);
      expect(new Set(changesBetween(bundled, changed))).toEqual(new Set(changes));
      expect(changesBetween(bundled, applyChanges(changed, changesBetween(changed, bundled)))).toEqual([]);
      expect(carryChanges(changes, bundled)).toEqual(changed);
    }),
    SEEDED,
  );
});

it('joins two edits without losing either, and names the fields where they disagree', () => {
  const value = fc.constantFrom(1, 2, null, ['a']);
  const entry = fc.record({ a: value, b: value, c: value });
  fc.assert(
    fc.property(entry, entry, entry, (base, mine, theirs) => {
      const { merged, clashes } = mergeFields(base, mine, theirs);
      for (const field of ['a', 'b', 'c']) {
        expect(merged[field]).toEqual(mine[field] === base[field] ? theirs[field] : mine[field]);
        expect(clashes.includes(field)).toBe(new Set([base[field], mine[field], theirs[field]]).size === 3);
      }
    }),
    SEEDED,
  );
});

describe('problemsCausedBy', () => {
  it('blames a name used twice on the entry that is being edited, wherever it stands', () => {
    const change = edit('actives', 'retinol', { inciAliases: ['retinol', 'Niacinamide'] });
    expect(problemsCausedBy([change], bundled)).toEqual([
      {
        section: 'actives',
        key: 'retinol',
        field: 'inciAliases',
        message: expect.stringContaining('a name of Niacinamide'),
      },
    ]);
  });

  it('names the rules that removing a group would break', () => {
    expect(problemsCausedBy([edit('ingredientGroups', 'oxidiser', null)], bundled)).toContainEqual(
      expect.objectContaining({ key: 'retinol', field: expect.stringMatching(/^stability\.\d\.groups$/) }),
    );
  });

  it('lets a broken draft be mended one entry at a time', () => {
    const clash = (key) => edit('actives', key, { inciAliases: ['niacinamide'] });
    const broken = applyChanges(bundled, [
      clash('retinol'),
      edit('markers', 'phenoxyethanol', { maxPercent: 5 }),
    ]);
    expect(problemsCausedBy([edit('actives', 'retinol', {})], broken)).toEqual([]);
    expect(problemsCausedBy([clash('retinol')], broken)).toHaveLength(1);
  });
});
