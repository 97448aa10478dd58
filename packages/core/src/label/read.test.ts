import { describe, expect, it } from 'vitest';
import { gradeProduct } from '../grade';
import { bundledReference } from '../reference';
import { readLabel } from './read';

function labelOf(text, reference = bundledReference) {
  const result = readLabel(text, reference);
  if (!result.ok) throw new Error(result.error.message);
  return result.label;
}
const namesIn = (text) => labelOf(text).ingredients.map(({ name }) => name);
const activesIn = (text) => labelOf(text).ingredients.flatMap(({ activeId }) => activeId ?? []);
const placesIn = (text) => labelOf(text).ingredients.map(({ position, section }) => position ?? section);

const CLEAN = ['water', 'niacinamide', 'glycerin', 'phenoxyethanol'];

describe('a list as people really paste it', () => {
  it.each([
    'AQUA • NIACINAMIDE • GLYCERIN • PHENOXYETHANOL',
    'Aqua · Niacinamide · Glycerin · Phenoxyethanol',
    'Aqua;Niacinamide;Glycerin;Phenoxyethanol',
    'Aqua|Niacinamide|Glycerin|Phenoxyethanol',
    'Aqua、Niacinamide，Glycerin、Phenoxyethanol。',
    'Aqua. Niacinamide. Glycerin. Phenoxyethanol.',
    'Aqua - Niacinamide - Glycerin - Phenoxyethanol',
    'Aqua / Niacinamide / Glycerin / Phenoxyethanol',
    'Aqua\tNiacinamide\tGlycerin\tPhenoxyethanol',
    'Aqua\nNiacinamide (evens tone)\nGlycerin\nPhenoxyethanol',
    'Aqua\r\n\r\nNiacinamide\r\n\r\nGlycerin\r\n\r\nPhenoxyethanol',
    '1. Aqua\n2. Niacinamide\n3. Glycerin\n4. Phenoxyethanol',
    '- Aqua\n- Niacinamide - evens tone\n- Glycerin: a humectant\n- Phenoxyethanol',
    '* Aqua\n* Niacinamide\n* Glycerin\n* Phenoxyethanol',
    '["Aqua", "Niacinamide", "Glycerin", "Phenoxyethanol"]',
    'Aqua,, Niacinamide , Glycerin and Phenoxyethanol,',
    'Aqua (and) Niacinamide, Glycerin (and) Phenoxyethanol',
    'Aqua, Niacin-\namide, Gly\ncerin, Phenoxy-\r\nethanol',
    'Aqua/Water/Eau, Niacinamide (Vitamin B3), Glycerin*, Phenoxyethanol <ILN42024>',
    'Water\\Aqua\\Eau, Vitamin B3 (Niacinamide), Organic Glycerin†, Phenoxyethanol. (F.I.L. Z7003/2).',
    'Aqua (Water, Eau), Ｎｉａｃｉｎａｍｉｄｅ, Glycérin, Phenoxy\u00adethanol',
    '\u001b[31mAqua\u001b[0m, <b>Niacinamide</b>&nbsp;, Glycerin,<br>Phenoxyethanol',
    'Ingredients (INCI): Aqua, Niacinamide, Glycerin, Phenoxyethanol',
    'Ingredients Aqua, Niacinamide, Glycerin, Phenoxyethanol',
    'INGRÉDIENTS : Aqua, Niacinamide, Glycerin, Phenoxyethanol',
    'Inhaltsstoffe: Aqua, Niacinamide, Glycerin, Phenoxyethanol',
    'Ingredientes/Ingredienti: Aqua, Niacinamide, Glycerin, Phenoxyethanol',
    'Retinol Night Cream\nAqua, Niacinamide, Glycerin,\nPhenoxyethanol\nRetinol may cause irritation',
    'Made with retinol, caffeine, and love. Ingredients: Aqua, Niacinamide, Glycerin, Phenoxyethanol.',
    'Key ingredients: Retinol, Urea, Caffeine. Ingredients: Aqua, Niacinamide, Glycerin, Phenoxyethanol',
    '-Retinol: Helps to smooth the look of lines.\n\nAqua, Niacinamide, Glycerin, Phenoxyethanol.',
    'Aqua, Niacinamide, Glycerin, Phenoxyethanol. Free from parabens, retinol, fragrance and alcohol.',
    'Aqua, Niacinamide, Glycerin, Phenoxyethanol\nFree from: retinol, fragrance, salicylic acid',
    'Aqua, Niacinamide, Glycerin*, Phenoxyethanol.\n*Organic. **Retinol',
    'Aqua, Niacinamide, Glycerin, Phenoxyethanol. pH 4.4 - 4.8 (pH skin neutral)',
    'Aqua, Niacinamide, Glycerin, Phenoxyethanol. Aqua, Niacinamide, Glycerin, Phenoxyethanol.',
    '\ufeffAqua,\u00a0Niacinamide,\u200b Glycerin,\u2009Phenoxyethanol\r\n',
    '1) Aqua 2) Niacinamide 3) Glycerin 4) Phenoxyethanol',
    '1 Aqua\n2 Niacinamide\n3 Glycerin\n4 Phenoxyethanol',
    'Aqua * Niacinamide * Glycerin * Phenoxyethanol',
    'Aqua 💧 Niacinamide ▸ Glycerin ⋅ Phenoxyethanol',
    'Aqua\tsolvent\nNiacinamide\tskin conditioning\nGlycerin\thumectant\nPhenoxyethanol\tpreservative',
    'Aqua – Solvent\nNiacinamide – Brightens, like retinol\nGlycerin: Humectant\nPhenoxyethanol – Preservative',
    '<p class="inci"><a href="/i/1">Aqua</a>, Niacinamide, Glycerin &amp; Phenoxyethanol</p>',
    '## Ingredients\n\n**Aqua**, _Niacinamide_, Glycerin, [Phenoxyethanol](https://shop.example/i)',
    '{"ingredients": "Aqua, Niacinamide,\\nGlycerin, Phenoxyethanol"}',
    '\u0410qua, Ni\u0430\u0441inamide, Gly\u0441erin, Phenoxyethanol',
    '정제수(Water), 나이아신아마이드(Niacinamide), 글리세린(Glycerin), 페녹시에탄올(Phenoxyethanol)',
    'Ingredientes: Agua, Niacinamida, Glicerina y Fenoxietanol. Modo de empleo: aplicar sobre la piel.',
    'Aqua 水, Niacinamide 나이아신아마이드, глицерин Glycerin, Phenoxyethanol/苯氧乙醇',
    'Glycolic Acid 7% Toning Solution\n\nAqua\nNiacinamide\nGlycerin\nPhenoxyethanol',
    "What's not in it: Retinol, Urea, Fragrance. What's in it: Aqua, Niacinamide, Glycerin, Phenoxyethanol",
    'Aqua, Niacinamide, Glycerin, Phenoxyethanol. Libre de: retinol, urea, perfume.',
    'Aqua, Niacinamide, Glycerin, Phenoxyethanol*\n*Retinol, Urea, Caffeine free',
    'G2047123 - Aqua, Niacinamide, Glycerin, Phenoxyethanol',
    'Aqua, Niacina-\n\nmide, Glycerin, Phenoxyethanol',
    'Aqua, Niacinamide, Glycerin and/or Phenoxyethanol',
    'Aqua, Niacinamide, and less than 2% of: Glycerin, Phenoxyethanol',
    'lNGREDlENTS: Aqua, Niacinamide, Glycerin, Phenoxyethanol',
    'The ingredients are water, niacinamide, glycerin and phenoxyethanol.',
    'Acme Glow Drops\nAqua (Water, Eau), Niacinamide, Glycerin, Phenoxyethanol\nAcme Labs, London, UK',
    'Caffeine Eye Cream: Aqua, Niacinamide, Glycerin, Phenoxyethanol',
    'Niacinamide\n\nAqua, Niacinamide, Glycerin, Phenoxyethanol',
    'Active ingredients: Niacinamide\nIngredients: Aqua, Niacinamide, Glycerin, Phenoxyethanol',
    '-Retinol, Urea, and Caffeine: Smooth the skin.\n\nAqua, Niacinamide, Glycerin, Phenoxyethanol',
    '-Retinol 1%: Smooths.\n\nAqua, Niacinamide, Glycerin, Phenoxyethanol',
    'FREE FROM\nRetinol\nFragrance\nUrea\n\nINGREDIENTS\nAqua\nNiacinamide\nGlycerin\nPhenoxyethanol',
    'Aqua, Niacinamide, Glycerin, Phenoxyethanol\nFree from retinol',
    'Aqua, Niacinamide, Glycerin, Phenoxyethanol Free from retinol, salicylic acid, fragrance',
    'Aqua, Niacinamide, Glycerin, Phenoxyethanol, free from retinol, urea and caffeine',
    'Aqua, Niacinamide, Glycerin, Phenoxyethanol. 0% retinol, 0% fragrance, 0% alcohol.',
    'Aqua, Niacinamide, Glycerin, Phenoxyethanol.\nPairs well with: Retinol, Caffeine, Urea',
    'Aqua, Niacinamide, Glycerin, Phenoxyethanol.\nYou may also like\nRetinol 1%\nSalicylic Acid 2%',
    'Aqua. Niacinamide. Glycerin. Phenoxyethanol. Keep in a cool place.',
    'Aqua–Niacinamide–Glycerin–Phenoxyethanol',
    'Aqua_Niacinamide_Glycerin_Phenoxyethanol',
    'Aqua I Niacinamide I Glycerin l Phenoxyethanol',
    'Ａｑｕａ､Ｎｉａｃｉｎａｍｉｄｅ﹐Glycerin；Phenoxyethanol',
    'Aqua\nNiacina\nmide\nGlycerin\nPhenoxyethanol',
    'Aqua, Niacinamide, Glycerin, Phenoxyethanol\n✗ Retinol ❌ Salicylic Acid',
    'Aqua, Niacinamide, Glycerin, Phenoxyethanol\n0% Retinol, 0% Parabens',
    'What’s in it Aqua, Niacinamide, Glycerin, Phenoxyethanol',
    'Made with Water, Niacinamide, Glycerin, Phenoxyethanol',
    'Aqua / Water / Eau / Niacinamide / Glycerin / Phenoxyethanol',
    'Contents Aqua, Niacinamide, Glycerin, Phenoxyethanol',
  ])('reads as its clean form: %j', (text) => {
    expect(namesIn(text)).toEqual(CLEAN);
    expect(placesIn(text)).toEqual([1, 2, 3, 4]);
    expect(labelOf(text).repairs).toEqual([]);
    expect(gradeProduct({ inciText: text }, bundledReference).grade).toMatchObject({
      letter: 'A',
      items: [{ activeId: 'niacinamide', status: 'working', basis: 'position' }],
    });
  });

  it('keeps a comma that is inside a name', () => {
    expect(namesIn('Aqua, Niacinamide, 1,2-Hexanediol, Phenoxyethanol')[2]).toBe('1,2-hexanediol');
    expect(namesIn('Aqua,Palmitoyl Tripeptide-1,1,2-Hexanediol,Polysorbate 20,1, 2-Hexanediol')).toEqual([
      'water',
      'palmitoyl tripeptide-1',
      '1,2-hexanediol',
      'polysorbate 20',
      '1,2-hexanediol',
    ]);
  });

  it.each([
    'Methyl 2,4-Dihydroxybenzoate',
    'Pigment Red 57:1',
    'Hydrolyzed Mother of Pearl',
    'Grape Skin Extract',
    'Oil of Evening Primrose',
    'Zorkium for Blorp',
    'Secret Ingredient',
    'Ingredient X',
    'Citrus Aurantium Dul\ncis Peel Oil',
    'C\nitrus Limon Peel Oil',
    'Copper Palmitoyl Heptapeptide-1\n4',
    `Lactobacillus/${'Zorkia Blorpis Root/'.repeat(25)}Rice Ferment`,
  ])('keeps %j as one name in its place', (name) => {
    expect(placesIn(`Aqua, ${name}, Retinol`)).toEqual([1, 2, 3]);
  });

  it('keeps a last name that has a word of prose in it', () => {
    expect(namesIn('Aqua, Glycerin, Retinol, Skin Renewal Complex')).toEqual([
      'water',
      'glycerin',
      'retinol',
      null,
    ]);
  });

  it('closes up a word whose line break became a space', () => {
    expect(namesIn('Aqua, Niacin- amide, Rosa Canina Fruit Ex- tract').slice(1)).toEqual([
      'niacinamide',
      'rosa canina fruit extract',
    ]);
  });

  it('closes up a rare word that a line broke, in a list of one case', () => {
    expect(namesIn('AQUA, RHUS SUCCEDANE\nA FRUIT WAX, GLYCERIN')[1]).toBe('rhus succedanea fruit wax');
  });

  it('joins a name that a stray separator cut in two', () => {
    expect(namesIn('Aqua, Caprylic, Capric Triglyceride')).toEqual(['water', 'caprylic/capric triglyceride']);
  });

  it.each([
    ['Vitamin A (Retinol)', 'retinol'],
    ['BG', 'butylene glycol'],
    ['EDTA-2Na', 'disodium edta'],
    ['Carboxyvinyl Polymer', 'carbomer'],
    ['Na Hyaluronate', 'sodium hyaluronate'],
  ])('knows %s as %s', (printed, name) => {
    expect(namesIn(`Aqua, ${printed}`)).toEqual(['water', name]);
  });

  it('takes a translated name as the 1% marker', () => {
    const { ingredients } = labelOf('Aqua/Water/Eau, Niacinamide, Glycerin, Parfum/Fragrance');
    expect(ingredients.map(({ markerId }) => markerId !== null)).toEqual([false, false, false, true]);
  });

  it('leaves a heading off the first name', () => {
    const text = 'Ingredients (INCI): Niacinamide, Aqua, Glycerin, Phenoxyethanol';
    expect(labelOf(text).ingredients[0]).toMatchObject({ text: 'Niacinamide', position: 1, span: [20, 31] });
  });
});

describe('names match whole', () => {
  it.each([
    'Lactic Acid/Glycolic Acid Copolymer',
    'Lactic Acid/Glycolic\nAcid\nCopolymer',
    'BHA',
    '0% Retinol',
    'LACTIC ACID / HYDROXYSTEARIC ACID COPOLYMER',
    'Niacinamide / Yeast Polypeptide',
    'Polyoxymethylene Melamine Urea*',
    'free from retinol',
    'Retinol-free',
    'Retinol Alternative',
    'Bio-Retinol',
    'Hydroxyethyl Urea',
    'Kojic Acid Dipalmitate',
    'Ascorbic Acid\nPolypeptide',
    'Poly (Lactic Acid)',
    'Sodium Ascorbate (Vitamin C)',
    'Biotin/Folic Acid/Niacinamide/Yeast Polypeptides',
    'Methoxy PEG-7 Ascorbic Acid',
  ])('%j is one ingredient, and no active', (name) => {
    const text = `Aqua, Glycerin, ${name}, Phenoxyethanol`;
    expect(activesIn(text)).toEqual([]);
    expect(placesIn(text)).toEqual([1, 2, 3, 4]);
  });

  it('keeps an unmatched name in its place, whatever brackets it or an alias has', () => {
    const actives = bundledReference.actives.map((active) =>
      active.id === 'niacinamide'
        ? { ...active, inciAliases: [...active.inciAliases, 'vitamin b3 (pure'] }
        : active,
    );
    const reference = { ...bundledReference, actives };
    const { ingredients } = labelOf('Aqua, Niacinamide, Mystery Leaf) Extract (, Phenoxyethanol', reference);
    expect(ingredients[2]).toMatchObject({ text: 'Mystery Leaf) Extract (', name: null, position: 3 });
    expect(ingredients[3].name).toBe('phenoxyethanol');
    expect(labelOf('Aqua, Vitamin B3 (Pure)', reference).ingredients[1].activeId).toBe('niacinamide');
  });

  it('reads every alias as its active, and every marker as itself', () => {
    const second = (name) => labelOf(`Aqua, ${name}, Glycerin`).ingredients[1];
    for (const { id, inciAliases } of bundledReference.actives) {
      for (const alias of inciAliases) expect(second(alias).activeId, alias).toBe(id);
    }
    for (const { id, names } of bundledReference.markers) {
      for (const name of names) expect(second(name).markerId, name).toBe(id);
    }
    for (const group of Object.values(bundledReference.ingredientGroups)) {
      for (const name of group) expect(group, name).toContain(second(name).name);
    }
  });
});
