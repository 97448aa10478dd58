import { describe, expect, it } from 'vitest';
import { bundledReference } from '../../reference';
import { readLabel } from '../read';
import { withNameAt } from './name';

const labelOf = (text, keepAsTyped) => readLabel(text, bundledReference, { keepAsTyped }).label;
const namesIn = (text, keepAsTyped) => labelOf(text, keepAsTyped).ingredients.map(({ name }) => name);
const among = (name) => labelOf(`Aqua, ${name}, Glycerin`);

describe('a misread label', () => {
  const text = 'Aqua, Niacinarnide, Glycerin Phenoxyethano1';

  it('is repaired, with each repair marked where it is', () => {
    expect(namesIn(text)).toEqual(['water', 'niacinamide', 'glycerin', 'phenoxyethanol']);
    expect(labelOf(text).repairs).toEqual([
      { kind: 'spelling', from: 'Niacinarnide', to: 'Niacinamide', span: [6, 18] },
      { kind: 'separator', from: 'Glycerin Phenoxyethano1', to: 'Glycerin, Phenoxyethano1', span: [28, 29] },
      { kind: 'spelling', from: 'Phenoxyethano1', to: 'Phenoxyethanol', span: [29, 43] },
    ]);
  });

  it('has its bars and hyphens taken for the letters and dots that they were', () => {
    expect(namesIn('Aqua, Glycerin, Benzoy| Peroxide, Parfum')[2]).toBe('benzoyl peroxide');
    expect(namesIn('AQUA-GLYCERIN-NIACINAMIDE-ALPHA-ARBUTIN-SODIUM HYALURONATE-PEG-40 STEARATE')).toEqual([
      'water',
      'glycerin',
      'niacinamide',
      'alpha-arbutin',
      'sodium hyaluronate',
      'peg-40 stearate',
    ]);
  });

  it('can have each repair undone', () => {
    expect(namesIn(text, ['Niacinarnide'])).toEqual(['water', null, 'glycerin', 'phenoxyethanol']);
    expect(namesIn(text, ['Glycerin Phenoxyethano1'])).toEqual(['water', 'niacinamide', null]);
    expect(namesIn(text, ['Phenoxyethano1'])).toEqual(['water', 'niacinamide', 'glycerin', null]);
    expect(labelOf(text).repairs).toHaveLength(3);
  });
});

describe('spelling', () => {
  it.each([
    ['Retin0l', 'Retinol'],
    ['Retina1', 'Retinal'],
    ['Niacinimide', 'Niacinamide'],
    ['Salicyclic Acid', 'Salicylic Acid'],
    ['Sodium Hyalurnoate', 'Sodium Hyaluronate'],
    ['Palmitoyl Tripeptide-l', 'Palmitoyl Tripeptide-1'],
    ['PEG-1OO Stearate', 'PEG-100 Stearate'],
    ['PHEHOXYETHAMOL', 'PHENOXYETHANOL'],
    ['HYDROXYAQTRONELLAL', 'HYDROXYCITRONELLAL'],
    ['Ethylhexyl Tnazone', 'Ethylhexyl Triazone'],
    ['SIUCA', 'SILICA'],
    ['Salicylic Add', 'Salicylic Acid'],
    ['Ascorbic Acicl', 'Ascorbic Acid'],
    ['Glycolic Acids', 'Glycolic Acid'],
    ['Caffe1ne', 'Caffeine'],
    ['3-O-Ethy1 Ascorbic Acid', '3-O-Ethyl Ascorbic Acid'],
    ['Ect0in', 'Ectoin'],
    ['Ph3noxyethanol', 'Phenoxyethanol'],
    ['Niacinam!de', 'Niacinamide'],
    ['Phenoxyethenol', 'Phenoxyethanol'],
    ['Sodum Benzoate', 'Sodium Benzoate'],
    ['Benzol Peroxide', 'Benzoyl Peroxide'],
    ['1RON OXIDES', 'IRON OXIDES'],
  ])('repairs %s to %s', (from, to) => {
    expect(among(from).repairs).toMatchObject([{ from, to }]);
  });

  it('keeps the amount and remark of a name that it repairs', () => {
    const { ingredients, repairs } = among('Retin0l (Vitamin A) 0.3%');
    expect(ingredients[1]).toMatchObject({ activeId: 'retinol', percent: 0.3 });
    expect(repairs[0].span).toEqual([6, 13]);
  });

  it.each([
    'Maleic Acid',
    'Glutaric Acid',
    'Baicalein',
    'Methyl Dehydroabietate',
    'Palmitoyl Tripeptide-2',
    'Acetyl Hexapeptide-9',
    'Methyl Ascorbic Acid',
    'Ceramide NH',
    'Isopropanolamine',
    'PEG-101 Stearate',
  ])('leaves %s alone, as it may be a real relative of a known name', (name) => {
    expect(among(name)).toMatchObject({ repairs: [], ingredients: [{}, { activeId: null }, {}] });
  });

  it('asks where two actives fit', () => {
    expect(among('Retinl')).toMatchObject({ repairs: [] });
    expect(among('Retinl').ingredients[1]).toMatchObject({ name: null, suggestions: ['Retinol', 'Retinal'] });
    expect(among('Vitamin C').ingredients[1].suggestions).toContain('Ascorbic Acid');
  });
});

describe('picking a name', () => {
  it.each([
    ['Retinl 0.3%', 'Retinal 0.3%'],
    ['0,3 % Retinl*', '0,3 % Retinal*'],
    ['Vitamin A（0.3％）', 'Retinal（0.3％）'],
  ])('keeps the rest of %s', (printed, picked) => {
    const { span } = among(printed).ingredients[1];
    expect(withNameAt(`Aqua, ${printed}, Glycerin`, span, 'Retinal')).toBe(`Aqua, ${picked}, Glycerin`);
  });
});

describe('lost commas', () => {
  it.each([
    ['Retinol\nSqualane', ['retinol', 'squalane']],
    ['Panthenol Rosa Canina Seed Oil', ['panthenol', 'rosa canina seed oil']],
    ['Salicylic AcidHelianthus Annuus Seed Oil', ['salicylic acid', 'helianthus annuus seed oil']],
    ['Parfum/Fragrance Niacinamide', ['fragrance', 'niacinamide']],
    ['Zorkia Blorp Niacinamide', [null, 'niacinamide']],
  ])('are restored in %j', (text, names) => {
    expect(namesIn(`Aqua, ${text}, Glycerin`).slice(1, -1)).toEqual(names);
  });

  it('are restored in a list that has none', () => {
    expect(namesIn('Aqua Niacinamide Hydroxyethyl Urea Zork Xanthan Gum Phenoxyethanol')).toEqual([
      'water',
      'niacinamide',
      'hydroxyethyl urea',
      null,
      'xanthan gum',
      'phenoxyethanol',
    ]);
  });

  it.each([
    'Allantoin Panthenol',
    'PEG-20 Beeswax',
    'Argan Oil PEG-8 Esters',
    'Acetyl Hexapeptide-8 Oligopeptide-133',
  ])('are not invented in %s', (name) => {
    expect(among(name).ingredients).toHaveLength(3);
  });
});
