import type { Card } from './types';
import { BLEMISH_USE, EXTRA_USE, GENTLE_USE, HYDRATOR_USE } from './usage';

/** The ingredients that hydrate, soothe or firm, and popular ones that are not graded. */
export const SUPPORTER_CARDS: Card[] = [
  {
    id: 'peptides',
    title: 'Do peptides work?',
    name: 'peptides',
    names: '(?:poly)?peptides? matrixyl(?:_3000)? argireline',
    activeIds: 'palmitoyl-pentapeptide-4 palmitoyl-tripeptide-1-tetrapeptide-7 acetyl-hexapeptide-8',
    use: GENTLE_USE,
    answer:
      'Peptides are short chains of amino acids, sold for fine lines. Matrixyl and Argireline each have a small controlled trial with a modest effect, far short of the evidence for retinol. They work in parts per million, so a low place in the list is normal.',
  },
  {
    id: 'copper-peptides',
    title: 'What do copper peptides do?',
    name: 'copper peptides',
    names: 'copper(?:_peptides?)? ghk(?:_cu)?',
    activeIds: 'copper-tripeptide-1',
    use: GENTLE_USE,
    answer:
      'Copper peptides showed modest gains in lines and firmness in a few studies. We found no tested dose, so SkinGrade shows them on a report but gives them no score.',
  },
  {
    id: 'ceramides',
    title: 'What do ceramides do?',
    name: 'ceramides',
    names: 'ceramides?',
    activeIds: 'ceramides',
    use: {
      ...HYDRATOR_USE,
      apply: 'They usually come in a moisturiser, which goes after serums and before sunscreen.',
    },
    answer:
      'Ceramides are fats that the skin’s own barrier is built from. In small controlled studies they cut water loss and sped the barrier’s recovery, which makes them good company for retinoids and acids.',
  },
  {
    id: 'hyaluronic-acid',
    title: 'What does hyaluronic acid do?',
    name: 'hyaluronic acid',
    names: 'hyaluronic(?:_acid)? hyaluronate ha(?!_ha)',
    activeIds: 'hyaluronic-acid',
    use: HYDRATOR_USE,
    answer:
      'Hyaluronic acid holds water in the surface of the skin, so it looks plumper and feels softer. It improved hydration and elasticity in a controlled trial. Despite the name it does not exfoliate, and a very little is enough.',
  },
  {
    id: 'urea',
    title: 'Is urea good for dry skin?',
    name: 'urea',
    names: 'urea',
    activeIds: 'urea',
    use: HYDRATOR_USE,
    answer:
      'Urea is among the best-studied ingredients for dry skin. At low strengths it draws in water and seldom stings. Foot creams hold far more, to loosen thick skin, and can irritate a face.',
  },
  {
    id: 'panthenol',
    title: 'What is panthenol for?',
    name: 'panthenol',
    names: 'panthenol (?:(?:pro_?)?vit(?:amin)?_)?b5',
    activeIds: 'panthenol',
    use: HYDRATOR_USE,
    answer:
      'Panthenol (provitamin B5) hydrates and soothes. In controlled studies it lowered water loss, sped barrier repair and calmed redness, so it suits recovery nights.',
  },
  {
    id: 'centella',
    title: 'Does cica calm skin?',
    name: 'centella',
    names: 'centella(?:_asiatica)? cica tiger_grass gotu_kola',
    activeIds: 'madecassoside',
    use: HYDRATOR_USE,
    answer:
      'Centella (cica) is a popular soother, and madecassoside is its studied part. The evidence is early: the trial we have tested it in a mixture. A high share of centella extract on a label says little about how much madecassoside is there.',
  },
  {
    id: 'oatmeal',
    title: 'What does colloidal oatmeal do?',
    name: 'colloidal oatmeal',
    names: '(?:colloidal_)?oat(?:meal|s)?',
    activeIds: 'colloidal-oatmeal',
    use: HYDRATOR_USE,
    answer:
      'Colloidal oatmeal is finely milled oat, which soothes dry, itchy skin. A cream with it did as well as a medical barrier cream in one trial.',
  },
  {
    id: 'supporting-ingredients',
    title: 'What do allantoin and zinc PCA do?',
    name: 'a supporting ingredient',
    names: 'allantoin zinc_pca bisabolol betaine(?!_salicylate) sodium_pca shea(?:_butter)?',
    use: GENTLE_USE,
    answer:
      'Allantoin and bisabolol are there to soothe, betaine, sodium PCA and shea butter to moisturise, and zinc PCA is sold for oily skin. All are mild supporting ingredients. SkinGrade’s reference has no tested dose for them, so they are not graded.',
  },
  {
    id: 'ectoin',
    title: 'What is ectoin?',
    name: 'ectoin',
    names: 'ectoine?',
    activeIds: 'ectoin',
    use: HYDRATOR_USE,
    answer:
      'Ectoin binds water and soothes. In six studies it eased dryness and itch, including the kind that retinoids cause, though at higher doses than many cosmetics hold.',
  },
  {
    id: 'adenosine',
    title: 'What is adenosine doing in my cream?',
    name: 'adenosine',
    names: 'adenosine',
    activeIds: 'adenosine',
    use: GENTLE_USE,
    answer:
      'Adenosine smoothed lines around the eyes in one placebo-controlled study. It works at a tiny dose, and Korean rules accept it for a wrinkle claim, which is why so many Korean products list it.',
  },
  {
    id: 'caffeine',
    title: 'Does caffeine do anything for eyes?',
    name: 'caffeine',
    names: 'caffeine',
    activeIds: 'caffeine',
    use: { ...EXTRA_USE, time: 'The morning makes most sense, since any effect on puffy eyes is brief.' },
    answer:
      'Caffeine is used for puffy eyes and dark circles. The evidence is thin: one study of 11 women, with vitamin K in the same pads. Expect a small and passing effect at most.',
  },
  {
    id: 'humectants',
    title: 'What does glycerin do?',
    name: 'glycerin',
    names: 'glycerine? glycerol humectants? emollients? polyglutamic(?:_acid)? beta_glucan amino_acids?',
    use: HYDRATOR_USE,
    answer:
      'Glycerin is a humectant: it draws water into the skin’s surface. Emollients then soften the skin, and occlusives slow the water’s escape. Nearly every product has glycerin, so SkinGrade counts it as part of the base and does not grade it.',
  },
  {
    id: 'antioxidants',
    title: 'What do antioxidants do for skin?',
    name: 'antioxidants',
    names: 'anti_?oxidants? vit(?:amin)?_e tocopherol ferulic(?:_acid)? resveratrol green_tea (?:co_?)?q10',
    use: GENTLE_USE,
    answer:
      'Antioxidants mop up some of the damage that sun and pollution start. Vitamin C has the best evidence. Vitamin E and ferulic acid are often there to keep the formula itself from spoiling, so they are not graded, and none replaces sunscreen.',
  },
  {
    id: 'snail-mucin',
    title: 'Is snail mucin worth it?',
    name: 'snail mucin',
    names: 'snail(?:_(?:mucin|essence|slime))? mucin',
    use: HYDRATOR_USE,
    answer:
      'Snail mucin is a pleasant hydrator. SkinGrade’s reference has no tested dose for it, so it is not graded and I cannot vouch for more than that. It has no known clash with actives.',
  },
  {
    id: 'collagen',
    title: 'Do collagen creams work?',
    name: 'collagen',
    names:
      '(?<!(?:boosts?|builds?|stimulates?|increases?|more)_)collagen(?!_(?:production|supplements?|drinks?|powder))',
    use: HYDRATOR_USE,
    answer:
      'Collagen in a cream is too large to reach the skin’s own, so it only moisturises the surface. To look after the collagen that you have, daily sunscreen and a retinoid have far better evidence. For supplements, ask a doctor or pharmacist.',
  },
  {
    id: 'botanicals',
    title: 'Does tea tree oil work?',
    name: 'a plant extract',
    names:
      'tea_tree(?:_oil)? witch_hazel aloe(?:_vera)? li(?:c|qu)orice(?:_root)? propolis mugwort rose_?water',
    use: { ...EXTRA_USE, care: BLEMISH_USE.care },
    answer:
      'Tea tree, witch hazel, aloe and other plant extracts vary from batch to batch, and SkinGrade has no tested dose for them, so they are not graded. Aloe is usually mild. Tea tree oil and witch hazel can irritate, so patch test, and never use an essential oil neat.',
  },
];
