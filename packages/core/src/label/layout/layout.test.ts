import { describe, expect, it } from 'vitest';
import { bundledReference } from '../../reference';
import { LIST_LIMITS, readLabel } from '../read';

function labelOf(text, reference = bundledReference) {
  const result = readLabel(text, reference);
  if (!result.ok) throw new Error(result.error.message);
  return result.label;
}
const activesIn = (text) => labelOf(text).ingredients.flatMap(({ activeId }) => activeId ?? []);
const placesIn = (text) => labelOf(text).ingredients.map(({ position, section }) => position ?? section);
const refusalOf = (text) => readLabel(text, bundledReference).error;

describe('sections', () => {
  it('gives a bracketed blend one position', () => {
    const text =
      'Aqua, Repair Complex (Glycerin, Niacinamide (and) Zinc PCA), Iron Oxides (CI 77491, CI 77492)';
    expect(placesIn(text)).toEqual([1, 2, 2, 2, 3]);
    expect(activesIn(text)).toEqual(['niacinamide']);
  });

  it.each([
    'Aqua, Glycerin. May contain: Mica, Parfum',
    'Aqua, Glycerin [+/- Mica, Parfum]',
    'Aqua, Glycerin, [May Contain/Peut Contenir (+/-): Mica, Parfum]',
    'Aqua, Glycerin\nKann enthalten: Mica, Parfum',
  ])('gives what may be there no position and no marker: %j', (text) => {
    expect(placesIn(text)).toEqual([1, 2, 'mayContain', 'mayContain']);
    expect(labelOf(text).ingredients[3].markerId).toBeNull();
  });

  it.each([
    'Active ingredient: Salicylic Acid 2%. Inactive ingredients: Water, Glycerin, Xanthan Gum',
    'Drug Facts\nActive ingredient Purpose\nSalicylic acid 2%......Acne treatment\nWarnings For external use only\nInactive ingredients water, glycerin, xanthan gum\nQuestions? Call us',
    'Salicylic Acid 2%, Water, Glycerin, Xanthan Gum',
    'Active Ingredients: Salicylic Acid........2%\nInactive Ingredients: Water, Glycerin, Xanthan Gum',
    'Active ingredient (in each gram): Salicylic acid 20 mg (2%). Inactive ingredients: water, glycerin, xanthan gum',
    'Substance active : Acide salicylique 2 g pour 100 g. Excipients : eau, glycérine, gomme xanthane',
    'Salicylic Acid (2%) Water, Glycerin, Xanthan Gum',
    'Salicylic Acid: 2.0% Acne Treatment, Water, Glycerin, Xanthan Gum',
    'Ingrédient actif : Salicylic Acid 2 %. Ingrédients inactifs : Eau, Glycerin, Xanthan Gum',
  ])('sets a Drug Facts panel apart from the order: %j', (text) => {
    expect(placesIn(text)).toEqual(['drugFacts', 1, 2, 3]);
    expect(labelOf(text).ingredients[0]).toMatchObject({ activeId: 'salicylic-acid', percent: 2 });
  });

  it.each([
    'Natural Ingredients',
    '*Organic Ingredients',
    'Natural Active Ingredients',
    'Key Ingredients',
    'Trace Ingredients',
    'Perfume Composition',
    'Ingrédients Naturels',
    'Pflanzliche Wirkstoffe',
  ])('takes %j between the commas of a list for a name, and no heading', (name) => {
    const text = `Aqua, Glycerin, Betaine, ${name}, Niacinamide, Xanthan Gum, Phenoxyethanol`;
    expect(placesIn(text)).toEqual([1, 2, 3, 4, 5, 6, 7]);
    expect(labelOf(text).ingredients[4].activeId).toBe('niacinamide');
  });

  it.each([
    'Other ingredients',
    'Ingredients (continued)',
    'Ingrédients (suite)',
    'Weitere Inhaltsstoffe',
    'Otros ingredientes',
    'Altri ingredienti',
  ])('reads on in one list after %j', (heading) => {
    const text = `Aqua, Glycerin, Betaine. ${heading}: Niacinamide, Xanthan Gum, Phenoxyethanol`;
    expect(placesIn(text)).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it('takes up the list again after a bracketed may contain', () => {
    expect(placesIn('Aqua, Glycerin, [+/- Mica, CI 77491], Parfum')).toEqual([
      1,
      2,
      'mayContain',
      'mayContain',
      3,
    ]);
  });

  it("reads a medicine's wording as a panel", () => {
    const text =
      'Each gram contains tretinoin 0.025% in a cream of stearic acid, xanthan gum, and purified water.';
    expect(placesIn(text)).toEqual(['drugFacts', 1, 2, 3]);
    expect(labelOf(text).ingredients[0]).toMatchObject({ activeId: 'tretinoin', percent: 0.025 });
  });

  it("sets China's trace ingredients apart", () => {
    expect(placesIn('成分：Aqua、Glycerin。其他微量成分：Retinol、Parfum')).toEqual([1, 2, 'trace', 'trace']);
  });

  it('knows an alphabetical list from six names on', () => {
    const names = ['Allantoin', 'Carbomer', 'Glycerin', '1,2-Hexanediol', 'Niacinamide', 'Water'];
    expect(labelOf(names.join(', ')).alphabetical).toBe(true);
    expect(labelOf(names.slice(1).join(', ')).alphabetical).toBe(false);
    expect(labelOf(['Water', ...names.slice(0, 5)].join(', ')).alphabetical).toBe(false);
    expect(labelOf(['Water', ...names.slice(0, 5), 'Squalane', 'Urea'].join(', ')).alphabetical).toBe(true);
  });
});

describe('refusals', () => {
  const [peel, cream] = [
    'Water, Glycolic Acid, Glycerin, Phenoxyethanol',
    'Water, Retinol, Squalane, Parfum',
  ];

  it('takes no specks in a photo for the colons of two titles', () => {
    const text = `Water, Glycerin, Squalane, Niacinamide, Octyldodecanc:, Silica, Betaine, Dimethicone, PEG/PP(:-1 3/18
      Dimethicone, Alumina, Ethylhexylglycerin, Phenoxyethanol`;
    expect(readLabel(text, bundledReference)).toMatchObject({ ok: true });
  });

  it.each([
    [`Step 1: ${peel}. Step 2: ${cream}`, ['Step 1', 'Step 2']],
    [`Peel\nIngredients: ${peel}\n\nNight Cream\nIngredients: ${cream}`, ['Peel', 'Night Cream']],
    [`${peel}. ${cream}.`, ['List 1', 'List 2']],
    [`${peel}\n${cream}`, ['List 1', 'List 2']],
    [`${peel}\n-----\n${cream}`, ['List 1', 'List 2']],
    [`Glycolic Acid Peel\n${peel}\n\nRetinol Cream\n${cream}`, ['Glycolic Acid Peel', 'Retinol Cream']],
  ])("offers a kit's lists to pick from: %j", (text, titles) => {
    expect(refusalOf(text)).toMatchObject({
      code: 'severalLists',
      lists: [
        { title: titles[0], text: peel },
        { title: titles[1], text: cream },
      ],
    });
  });

  it('knows two lists without water by the blank line between them', () => {
    const oil = 'Squalane, Retinol, Tocopherol, Caprylic/Capric Triglyceride, BHT';
    const balm = 'Petrolatum, Beeswax, Lanolin, Cetyl Alcohol, Parfum';
    expect(refusalOf(`${oil}\n\n${balm}`).lists.map(({ text }) => text)).toEqual([oil, balm]);
  });

  it('takes a list in a little-known language, then in INCI names, for one', () => {
    const text = `Bestandteile: Wasser, Glyzerin, Sheafett, Harnstoff, Auszug aus Kamille, Salz, Fenchelöl, Parfum.
      Ingredients: Aqua, Glycerin, Shea Butter, Urea, Chamomilla Recutita Extract, Maris Sal, Limonene, Aroma`;
    expect(readLabel(text, bundledReference).label.ingredients[0].text).toBe('Aqua');
  });

  it('does not take the stop of an abbreviation for the end of a list', () => {
    const text = 'Propanediol, Glycerin, Squalane, Urea, Alcohol Denat. Aqua, Parfum, Retinol';
    expect(placesIn(text)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });

  it('does not take a second mention of water for a second product', () => {
    expect(placesIn('Water, Glycerin, Squalane, Niacinamide, Water, Parfum, Carbomer')).toHaveLength(7);
  });

  it.each([
    ['loueyjaAxouayd apiweuioeiN enby', /No ingredient list/],
    ['I love this cream. It has retinol and water in it.', /No ingredient list/],
    ['Packed with niacinamide, retinol, and caffeine for your skin', /No ingredient list/],
    ['Retinol is a form of vitamin A', /No ingredient list/],
    ['Retinol and niacinamide are great together', /No ingredient list/],
    ['12345, 678', /No ingredient list/],
    ['https://example.com/retinol-serum', /web address/],
    ['www.example.com/products/retinol', /web address/],
    ['https://example.com/serum?with=aqua,retinol', /web address/],
    ['shop.example.com/products/retinol', /web address/],
    ['Rinse with Water, then apply Retinol, Niacinamide and Urea.', /No ingredient list/],
    ['水、ナイアシンアミド、グリセリン、BG、EDTA-2Na', /Latin alphabet/],
    ['정제수, 나이아신아마이드, 글리세린', /Latin alphabet/],
  ])('names the cause for %j', (text, cause) => {
    expect(refusalOf(text)).toMatchObject({
      code: 'nothingRecognised',
      message: expect.stringMatching(cause),
    });
  });

  it('holds to its limits exactly', () => {
    const { characters, ingredients } = LIST_LIMITS;
    expect(refusalOf(' \n').code).toBe('empty');
    expect(refusalOf('Aqua'.padEnd(characters))).toBeUndefined();
    expect(refusalOf('Aqua'.padEnd(characters + 1)).code).toBe('tooLong');
    expect(refusalOf('Glycerin, '.repeat(ingredients))).toBeUndefined();
    expect(refusalOf('Glycerin, '.repeat(ingredients + 1)).code).toBe('tooManyIngredients');
  });
});
