import { describe, expect, it } from 'vitest';
import { bundledReference } from '../../reference';
import { readLabel } from '../read';
import { declaredPercents } from './percents';
import { claimsInName } from './product-name';

function declared(text, name) {
  const found = declaredPercents(readLabel(text, bundledReference).label, name, bundledReference);
  return Object.fromEntries(found.map(({ activeIds, percent }) => [activeIds.join(' + '), percent]));
}

describe('percentages in the list', () => {
  it.each([
    ['Retinol 0.3%', 0.3],
    ['Retinol 0,3 %', 0.3],
    ['Retinol (0,3%)', 0.3],
    ['Retinol .3%', 0.3],
    ['0,3% Retinol', 0.3],
    ['Retinol: 0.3% w/w', 0.3],
    ['Retinol - 0.3%', 0.3],
    ['Retinol, 0.3%', 0.3],
    ['Retinol (Vitamin A, 0.3%)', 0.3],
    ['Retinol（0.3％）', 0.3],
    ['Retinol(3,000ppm)', 0.3],
    ['Retinol 3.000 ppm', 0.3],
    ['Retinol (20,000 ppm)', 2],
    ['Retinol (1,5 ppm)', 0.00015],
    ['Retinol (1,000,000 ppb)', 0.1],
    ['Retinol 1.234,5 ppm', 0.12345],
    ['Retinol (0.3 wt%)', 0.3],
    ['Retinol 3 mg/g', 0.3],
    ['Retinol (3,300 IU/g, 0.1%)', 0.1],
    ['Retinol (0.3% Vitamin A)', 0.3],
    ['Retinol 1\n.5%', 1.5],
    ['Retinol 0,1-0,3%', undefined],
    ['Retinol 0·3%', 0.3],
    ['Retinol O.3%', 0.3],
    ['Retinol 0. 3%', 0.3],
    ['Retinol 1O%', 10],
    ["Retinol (3'000 ppm)", 0.3],
    ['Retinol 150%', 150],
    ['Retinol (<1%)', undefined],
    ['Retinol (less than 1%)', undefined],
    ['Retinol 0.1-0.3%', undefined],
    ['Retinol (99% pure)', undefined],
    ['Retinol (2,500 IU/g)', undefined],
  ])('reads %s as %s', (printed, percent) => {
    const text = `Aqua, ${printed}, Glycerin`;
    expect(declared(text).retinol).toBe(percent);
    expect(readLabel(text, bundledReference).label.ingredients.map(({ name }) => name)).toEqual([
      'water',
      'retinol',
      'glycerin',
    ]);
  });

  it("does not take a name's own number for part of its amount", () => {
    expect(declared('Aqua, Ceramide 3 100 ppm, Acetyl Hexapeptide-8 100 ppm')).toEqual({
      ceramides: 0.01,
      'acetyl-hexapeptide-8': 0.01,
    });
    expect(declared('Aqua,Polysorbate 20,2% Caffeine,Red 40,0.3% Retinol')).toEqual({
      caffeine: 2,
      retinol: 0.3,
    });
  });

  it.each([
    'Niacinamide 10% + Zinc 1%\nAqua, Niacinamide, Glycerin, Parfum',
    'Key ingredients: Niacinamide 10%. Ingredients: Aqua, Niacinamide, Glycerin, Parfum',
    '-Niacinamide 10%: Refines the look of pores.\n\nAqua, Niacinamide, Glycerin, Parfum',
  ])('gives an amount from above the list to the name in it: %j', (text) => {
    expect(readLabel(text, bundledReference).label.ingredients).toMatchObject([
      { name: 'water', position: 1 },
      { name: 'niacinamide', position: 2, percent: 10 },
      { position: 3 },
      { position: 4 },
    ]);
  });

  it.each(['Aqua, Glycerin, Retinol. 98% ingredients of natural origin', 'Aqua, Glycerin*, Retinol. *5%'])(
    "takes no footnote's figure for a dose: %s",
    (text) => expect(declared(text)).toEqual({}),
  );

  it("gives a blend's amount only to an active that is sold as a blend", () => {
    const blend = (names) => declared(`Aqua, Repair Complex (Dimethyl Isosorbide, ${names}) 2%, Glycerin`);
    expect(blend('Hydroxypinacolone Retinoate')).toEqual({ 'hydroxypinacolone-retinoate': 2 });
    expect(blend('Niacinamide')).toEqual({});
  });

  it('adds up the forms of an active, and counts a repeated name once', () => {
    expect(
      declared('Salicylic Acid 2%, Aqua, Ceramide NP 0.2%, Ceramide AP 0.1%, Salicylic Acid 2%'),
    ).toEqual({
      'salicylic-acid': 2,
      ceramides: 0.3,
    });
  });
});

describe('percentages in the name', () => {
  const list =
    'Aqua, Niacinamide, Lactic Acid, Glycolic Acid, Salicylic Acid, Ascorbic Acid, Retinol, Sodium Hyaluronate';

  it.each([
    ['Niacinamide 10% + Zinc 1%', { niacinamide: 10 }],
    ['Niacinamide 10% Retinol 0,5%', { niacinamide: 10, retinol: 0.5 }],
    ['10% Niacinamide 0.5% Retinol', { niacinamide: 10, retinol: 0.5 }],
    ['AHA 30% + BHA 2% Peeling Solution', { 'lactic-acid + glycolic-acid': 30, 'salicylic-acid': 2 }],
    ['Vitamin C Suspension 23% + HA Spheres 2%', { 'l-ascorbic-acid': 23, 'hyaluronic-acid': 2 }],
    ['10% Waterless Vitamin C Serum', { 'l-ascorbic-acid': 10 }],
    ['Retinol Remix 1% Retinol Treatment', { retinol: 1 }],
    ['7% Glycolic Toner', { 'glycolic-acid': 7 }],
    ['Retinol Night Serum 0.3%', { retinol: 0.3 }],
    ['Skin Refining 2% BHA Liquid', { 'salicylic-acid': 2 }],
    ['Zinc 1% Niacinamide 10%', { niacinamide: 10 }],
    ['1% Zinc 10% Niacinamide', { niacinamide: 10 }],
    ['Niacinamida al 10%', { niacinamide: 10 }],
    ['Niacinamide １０％', { niacinamide: 10 }],
    ['Retinol Anti-Aging Night Serum, 0.5%', { retinol: 0.5 }],
    ['Retinol, 5% Niacinamide', { niacinamide: 5 }],
    ['Niacinamide Cream 2% Zinc', {}],
    ['Retinol B3 Serum 0.3%', {}],
    ['Save 20% Niacinamide Serum', {}],
    ['Heartleaf 77% Niacinamide Toner', {}],
    ['99% Natural Retinol Cream', {}],
    ['Retinol Serum - 20% OFF', {}],
    ['AHA/BHA 10% Peel', {}],
    ['Niacinamide + Zinc 1%', {}],
    ['Azelaic Acid 10%', {}],
    ['PHA 5%', {}],
    ['1% Bio-Retinol', {}],
    ['2% Retinol Alternative', {}],
    ['100% Pure Retinol Serum', {}],
    ['0% Retinol', {}],
    ['Vitamin C Lactic 15% Serum', {}],
  ])('reads %s', (name, percents) => {
    expect(declared(list, name)).toEqual(percents);
  });

  it('come second to the list', () => {
    expect(declared('Aqua, Niacinamide 4%', 'Niacinamide 10%')).toEqual({ niacinamide: 4 });
  });

  it('may be 100 where the active is all there is', () => {
    expect(declared('Niacinamide', '100% Niacinamide Powder')).toEqual({ niacinamide: 100 });
  });

  it("follow a supplier's name to the active", () => {
    expect(declared('Aqua, Hydroxypinacolone Retinoate', 'Granactive Retinoid* 2% Emulsion')).toEqual({
      'hydroxypinacolone-retinoate': 2,
    });
  });
});

describe('claims in the name', () => {
  it.each([
    ['Retinol Night Cream', ['retinol'], ['retinoid']],
    ['AHA/BHA Peel', [], ['aha', 'bha']],
    ['Glycolic Toner with Vitamin C', ['glycolic-acid'], ['vitaminC', 'aha']],
    ['Bakuchiol Retinol Alternative', ['bakuchiol'], ['bakuchiol']],
    ['Retinol-Free Eye Cream', [], []],
    ['Post-Retinol Balm, the Alternative to Retinol', [], []],
    ['Intro to Retinol', ['retinol'], ['retinoid']],
    ['Vita-C Brightening Cream', [], ['vitaminC']],
    ['Vita Glow Crema con Vitamina E', [], []],
    ['Phat Alpha Bureau', [], []],
  ])('reads %s', (name, activeIds, classes) => {
    expect(claimsInName(name, bundledReference)).toEqual({ activeIds, classes });
  });
});
