import type { Card } from './types';
import { ACID_USE, BLEMISH_USE, BRIGHTENER_USE } from './usage';

const acid = { family: 'exfoliant', use: ACID_USE } as const;

/** The actives that exfoliate, clear breakouts or fade pigment. */
export const CLARIFIER_CARDS: Card[] = [
  {
    ...acid,
    id: 'exfoliation',
    title: 'What do exfoliating acids do?',
    name: 'an exfoliating acid',
    names: '(?:chemical_)?exfoli\\w+(?:_(?:acids?|toners?))? acids?(?:_toners?)?(?!_mantle)',
    activeIds: 'glycolic-acid lactic-acid mandelic-acid salicylic-acid gluconolactone',
    answer:
      'Exfoliating acids loosen dead surface cells, which leaves skin smoother and brighter. AHAs suit dull or rough skin, BHA suits oily skin and clogged pores, and PHAs are the mildest. Exfoliation is optional: one acid, once or twice a week, is enough to start.',
  },
  {
    ...acid,
    id: 'aha',
    title: 'What is an AHA?',
    name: 'an AHA',
    names: 'ahas? alpha_hydroxy(?:_acids?)? fruit_acids?',
    activeIds: 'glycolic-acid lactic-acid mandelic-acid',
    answer:
      'AHAs (glycolic, lactic and mandelic acid) are water-soluble acids that exfoliate the surface, for smoother texture and more even tone. They make skin more sensitive to the sun, so they need daily sunscreen.',
  },
  {
    ...acid,
    id: 'glycolic-acid',
    title: 'What does glycolic acid do?',
    name: 'glycolic acid',
    names: 'glycolic(?:_acid)?',
    activeIds: 'glycolic-acid',
    answer:
      'Glycolic acid is the smallest and best-studied AHA. In controlled trials it improved rough texture, uneven tone and sun damage. It is also the AHA most likely to sting, and it needs daily sunscreen.',
  },
  {
    ...acid,
    id: 'lactic-acid',
    title: 'What does lactic acid do?',
    name: 'lactic acid',
    names: 'lactic(?:_acid)?',
    activeIds: 'lactic-acid',
    answer:
      'Lactic acid is an AHA that smooths the surface and also holds water, so drier skin often finds it gentler than glycolic acid. The two did about equally well on sun damage in one trial. Near the end of a list, it only adjusts the pH.',
  },
  {
    ...acid,
    id: 'mandelic-acid',
    title: 'What is mandelic acid for?',
    name: 'mandelic acid',
    names: 'mandelic(?:_acid)?',
    activeIds: 'mandelic-acid',
    answer:
      'Mandelic acid is a larger AHA that tends to sting less than glycolic acid. Small studies without a control group suggest that it helps breakouts, so its evidence is early.',
  },
  {
    ...acid,
    id: 'salicylic-acid',
    title: 'What does salicylic acid do?',
    name: 'salicylic acid',
    names: 'salicylic(?:_acid)? bhas? beta_hydroxy(?:_acids?)? sal_acid lha',
    activeIds: 'salicylic-acid betaine-salicylate capryloyl-salicylic-acid',
    use: {
      ...ACID_USE,
      time: 'Morning or night, so long as it does not share the slot with a retinoid. Wear sunscreen either way.',
      often:
        'Start two or three times a week. Oily skin may build up to daily use, if it does not turn dry or tight.',
      results: BLEMISH_USE.results,
    },
    answer:
      'Salicylic acid (BHA) is an oil-soluble exfoliant, so it works inside pores, on blackheads and breakouts. It beat placebo in three studies, though reviewers rate their quality low. Betaine salicylate and LHA are milder relatives.',
  },
  {
    ...acid,
    id: 'pha',
    title: 'What are PHAs?',
    name: 'a PHA',
    names: 'phas? poly_?hydroxy(?:_acids?)? lactobionic(?:_acid)?',
    activeIds: 'gluconolactone lactobionic-acid',
    answer:
      'PHAs (gluconolactone and lactobionic acid) are the gentlest exfoliating acids. Lactobionic acid irritated less than glycolic acid in short tests, and gluconolactone reduced breakouts in one controlled trial. They suit skin that finds AHAs too much.',
  },
  {
    id: 'azelaic-acid',
    title: 'What is azelaic acid good for?',
    name: 'azelaic acid',
    names: 'azelaic(?:_acid)? az[ae]l[ei]+a?c(?:_acid)?',
    activeIds: 'azelaic-acid',
    use: {
      ...BLEMISH_USE,
      time: 'Morning or night. It is not an AHA, and does not make skin more sensitive to the sun.',
      care: 'Itching or tingling for a few minutes is common in the first weeks. Put it over moisturiser or use it less often, and stop if it burns.',
    },
    answer:
      'Azelaic acid helps breakouts and redness. Its strong trials used the strengths that a doctor prescribes, and the evidence for shop-bought ones is thinner. It is not an exfoliating acid, so it fits into most routines.',
  },
  {
    id: 'benzoyl-peroxide',
    title: 'How does benzoyl peroxide work?',
    name: 'benzoyl peroxide',
    names: 'benzoyl(?:_peroxide)? bpo? peroxide panoxyl',
    activeIds: 'benzoyl-peroxide',
    use: BLEMISH_USE,
    answer:
      'Benzoyl peroxide cuts the bacteria behind red, inflamed breakouts, and has strong evidence. The weakest strength did as well as the strongest in a trial, with less irritation. It dries the skin, and bleaches towels, pillowcases and clothes.',
  },
  {
    id: 'sulfur',
    title: 'Does sulfur help breakouts?',
    name: 'sulfur',
    names: 'sul(?:f|ph)ur',
    activeIds: 'sulfur',
    use: BLEMISH_USE,
    answer:
      'Sulfur is an old remedy that dries oil and spots, and US rules allow it in breakout products. A review of the trials could not tell whether it works, so salicylic acid and benzoyl peroxide are surer choices.',
  },
  {
    id: 'tranexamic-acid',
    title: 'Does tranexamic acid fade dark patches?',
    name: 'tranexamic acid',
    names: 'tranexamic(?:_acid)? txa',
    activeIds: 'tranexamic-acid',
    use: BRIGHTENER_USE,
    answer:
      'Tranexamic acid is used to fade dark patches, and does not exfoliate. The evidence for it in a serum is mixed: one pooled analysis found a benefit, and another found none that was significant. It is gentle enough to try beside sunscreen.',
  },
  {
    id: 'arbutin',
    title: 'What does alpha-arbutin do?',
    name: 'alpha-arbutin',
    names: '(?:alpha_)?arbutin',
    activeIds: 'alpha-arbutin arbutin',
    use: BRIGHTENER_USE,
    answer:
      'Alpha-arbutin slows the enzyme that makes pigment, so it is used on dark spots. It is usually well tolerated, but its evidence is early: we found no trial of it alone.',
  },
  {
    id: 'kojic-acid',
    title: 'Does kojic acid work?',
    name: 'kojic acid',
    names: 'kojic(?:_acid)?',
    activeIds: 'kojic-acid',
    use: {
      ...BRIGHTENER_USE,
      care: 'It irritates some people. Patch test first, and stop if it stings or reddens your skin.',
    },
    answer:
      'Kojic acid slows pigment production and does not exfoliate. It lightened dark patches over 12 weeks in a small trial with no placebo group. It can irritate, and the EU limits how much a product may hold.',
  },
  {
    id: 'resorcinols',
    title: 'What is Thiamidol?',
    name: 'Thiamidol',
    names: 'thiamidol \\w*resorcinols?',
    activeIds: 'thiamidol butylresorcinol hexylresorcinol phenylethyl-resorcinol',
    use: BRIGHTENER_USE,
    answer:
      'Thiamidol and the other resorcinols block the enzyme that makes pigment, and work at very low doses. Thiamidol and butylresorcinol each faded dark patches in three small controlled trials. The gain shrinks when you stop.',
  },
  {
    id: 'acetyl-glucosamine',
    title: 'What is acetyl glucosamine?',
    name: 'acetyl glucosamine',
    names: '(?:n_)?(?:acetyl_)?glucosamine',
    activeIds: 'acetyl-glucosamine',
    use: BRIGHTENER_USE,
    answer:
      'N-acetyl glucosamine is a gentle brightener. It reduced facial pigment against placebo in eight weeks, and did better still beside niacinamide.',
  },
];
