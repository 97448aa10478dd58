import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { bundledReference } from '../reference';
import { familyOf, vocabulary } from '.';

const spellings = vocabulary().flatMap(({ name, synonyms }) => [name, ...synonyms]);

describe('the vocabulary', () => {
  it('holds well over 1,200 ingredients', () => {
    expect(vocabulary().length).toBeGreaterThan(1800);
  });

  it('spells each name in lower case on one line, and only once', () => {
    expect(spellings.filter((name) => !/^\S+(?: \S+)*$/.test(name) || name !== name.toLowerCase())).toEqual(
      [],
    );
    const keys = spellings.map((name) => name.normalize('NFD').replace(/[^a-z0-9/]/g, ''));
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  it('gives each a level that is a range of percentages', () => {
    expect(vocabulary().filter(({ usual: [low, high] }) => !(low > 0 && low < high && high < 100))).toEqual(
      [],
    );
  });

  it('knows the level of every marker, and puts none of those that draw the line above 1%', () => {
    for (const { names, useAsOnePercentLine } of bundledReference.markers) {
      const entry = vocabulary().find(({ name }) => names.includes(name));
      expect(entry, names[0]).toBeDefined();
      if (useAsOnePercentLine) expect(entry.usual[1], entry.name).toBeLessThanOrEqual(1);
    }
  });
});

describe('familyOf', () => {
  it.each([
    ['paeonia suffruticosa root extract', 'extract'],
    ['tasmannia lanceolata fruit/leaf extract', 'extract'],
    ['butyrospermum parkii', 'extract'],
    ['green tea leaf extract', 'extract'],
    ['salvia hispanica seed oil', 'oil'],
    ['salvia sclarea oil', 'fragrance'],
    ['citrus aurantium dulcis peel oil', 'fragrance'],
    ['prunus mume fruit water', 'plant water'],
    ['lactobacillus/pumpkin fruit ferment filtrate', 'ferment'],
    ['hydrolyzed pea protein', 'protein'],
    ['peg-15 glyceryl cocoate', 'emulsifier'],
    ['oleth-5', 'emulsifier'],
    ['polyglyceryl-10 pentaisostearate', 'emulsifier'],
    ['ppg-8-ceteth-20', 'emulsifier'],
    ['acetyl hexapeptide-38', 'peptide'],
    ['sh-polypeptide-9', 'peptide'],
    ['ci 12490', 'colourant'],
    ['d&c red no. 34 lake', 'colourant'],
    ['acrylates/ethylhexyl acrylate crosspolymer', 'film former'],
    ['behenyl dimethicone', 'silicone'],
    ['isocetyl myristate', 'emollient'],
    ['potassium myristoyl glutamate', 'surfactant'],
    ['magnesium citrate', 'salt'],
    ['pigment red 57:1', 'colourant'],
    ['sd alcohol 39-c', 'solvent'],
    ['kalanchoe pinnata leaf cell culture', 'extract'],
  ])('takes %s for %s', (name, role) => {
    expect(familyOf(name)).toMatchObject({ name, role });
  });

  it.each([
    ...['', 'extract', 'seed oil', 'copolymer', 'polypeptide', 'stearate', 'peg', 'crosspolymer-6'],
    ...['rinse with warm water', 'apply a few drops of oil', 'this luxurious oil', 'premium formula extract'],
    ...['contains vanilla bean extract', 'lorem ipsum', 'asdf qwerty extract', 'made in korea'],
  ])('takes no prose or lone word for a name: %j', (text) => {
    expect(familyOf(text)).toBeNull();
  });

  it.each([
    'retinyl palmitale',
    'retlnyl palmitate',
    'palmitoy tripeptide-1',
    'sodium hyaluronat',
    'niacinamide acrylates copolymer',
    'urea rosa damascena extract',
    'salix alba extract bambusa arundinacea stem extract',
  ])('leaves a misspelt active, or two names run together, for the reader to repair: %s', (text) => {
    expect(familyOf(text)).toBeNull();
  });

  it('never swallows an active that runs into the next name', () => {
    const actives = bundledReference.actives.flatMap(({ inciAliases }) => inciAliases);
    const members = spellings.filter((name) => familyOf(name));
    fc.assert(
      fc.property(fc.constantFrom(...actives), fc.constantFrom(...members), (active, member) => {
        expect(familyOf(`${active} ${member}`)).toBeNull();
      }),
      { seed: 3, numRuns: 3000 },
    );
  });
});
