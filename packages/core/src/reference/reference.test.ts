import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { bundledReference } from './bundled';
import { referenceSchema } from './schema';

function problemsAfter(edit) {
  const reference = JSON.parse(JSON.stringify(bundledReference));
  edit(reference);
  const { issues = [] } = v.safeParse(referenceSchema, reference);
  return issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`);
}

describe('the bundled reference', () => {
  it('is valid, and survives being sent as JSON', () => {
    expect(v.parse(referenceSchema, JSON.parse(JSON.stringify(bundledReference)))).toEqual(bundledReference);
  });

  it('grades 46 actives and knows 4 more', () => {
    expect(bundledReference.actives.filter((active) => active.graded)).toHaveLength(46);
    expect(bundledReference.actives).toHaveLength(50);
  });

  it('marks a range as estimated where it has no study behind it', () => {
    const unsupported = bundledReference.actives.filter((active) => active.graded && !active.studies.length);
    expect(unsupported.map((active) => active.id)).toEqual(['betaine-salicylate']);
    expect(unsupported[0].estimatedFields).toContain('effectiveMin');
  });
});

describe('an edited reference', () => {
  it.each([
    ['actives.0.effectiveMin: The effective minimum must be under', (r) => (r.actives[0].effectiveMin = 2)],
    ['actives.0.effectiveMin: A percentage must be above 0', (r) => (r.actives[0].effectiveMin = 0)],
    ['actives.0.effectiveMax: A graded active needs this', (r) => (r.actives[0].effectiveMax = null)],
    ['actives.0.evidenceTier: A graded active needs this', (r) => (r.actives[0].evidenceTier = null)],
    ['actives.0.irritationMax: The irritation limit', (r) => (r.actives[0].irritationMax = 0.5)],
    ['actives.0.typicalUse: The low end', (r) => (r.actives[0].typicalUse = [2, 1])],
    ['actives.0.phRange.1: A pH lies between', (r) => (r.actives[0].phRange = [2, 15])],
    ['actives.0.name: Use at most 80', (r) => (r.actives[0].name = 'x'.repeat(81))],
    ['actives.0.inciAliases: Give at least one', (r) => (r.actives[0].inciAliases = [])],
    ['actives.0.studies.0.url: Enter a link', (r) => (r.actives[0].studies[0].url = 'javascript:alert(1)')],
    ['actives.1.id: The id “retinol” already belongs to Retinol', (r) => (r.actives[1].id = 'retinol')],
    [
      'actives.1.inciAliases: “ RETINOL” is already a name of Retinol',
      (r) => r.actives[1].inciAliases.push(' RETINOL'),
    ],
    [
      'actives.0.stability.0.groups: There is no ingredient group called “constructor”',
      (r) => r.actives[0].stability[0].groups.push('constructor'),
    ],
    ['markers.1.id: Another marker', (r) => (r.markers[1].id = r.markers[0].id)],
    ['markers.1.names: “phenoxyethanol” is already', (r) => r.markers[1].names.push('phenoxyethanol')],
    ['markers.0.maxPercent: An ingredient that can exceed 1%', (r) => (r.markers[0].maxPercent = 2)],
    ['ingredientGroups: The group “water” is needed', (r) => delete r.ingredientGroups.water],
    ['exchangeRates.0.perUsd: The rate of the US dollar', (r) => (r.exchangeRates[0].perUsd = 2)],
    ['exchangeRates.1.currency: There is already', (r) => r.exchangeRates.push(r.exchangeRates[0])],
  ])('is refused with %s', (problem, edit) => {
    expect(problemsAfter(edit)).toEqual([expect.stringContaining(problem)]);
  });

  it('may hold an alias with an unpaired bracket', () => {
    expect(problemsAfter((r) => r.actives[0].inciAliases.push('vitamin a (pure'))).toEqual([]);
  });
});
