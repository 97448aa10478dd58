import { active, cite } from '../define';
import * as official from '../publications/official';
import * as papers from '../publications/vitamins';
import * as rules from '../stability-rules';

export const vitamins = [
  active({
    id: 'l-ascorbic-acid',
    name: 'L-ascorbic acid',
    class: 'vitaminC',
    inciAliases: [
      'ascorbic acid',
      'l-ascorbic acid',
      'ascorbic acid (vitamin c)',
      'vitamin c (ascorbic acid)',
    ],
    effectiveMin: 5,
    effectiveMax: 20,
    irritationMax: 20,
    typicalUse: [5, 23],
    evidenceTier: 1,
    phRange: [2.5, 3.5],
    estimatedFields: ['irritationMax', 'phRange', 'typicalUse'],
    stability: [rules.needsSteadyLowPh, rules.oxidisesInWater, rules.spoiledByPeroxide],
    stabilityNotes:
      'It oxidises in water and needs a low pH. A serum that has turned dark orange or brown has lost strength.',
    nonActiveRole: 'An antioxidant that protects the formula',
    studies: [
      cite(papers.pinnell2001, 'Pig skin absorbed it only below pH 3.5, and absorbed most at 20%.'),
      cite(
        papers.humbert2018,
        'The author reports that six months of a 5% cream helped sun-damaged skin more than the plain base.',
      ),
      cite(
        papers.de2019,
        'In 31 trials run by a maker, higher doses gave more protection from darkening in UV light, and 10% gave strong protection.',
      ),
    ],
  }),
  active({
    id: 'ethyl-ascorbic-acid',
    name: '3-O-ethyl ascorbic acid',
    class: 'vitaminC',
    inciAliases: [
      '3-o-ethyl ascorbic acid',
      '3-o-ethyl-l-ascorbic acid',
      'ethyl ascorbic acid',
      'ethyl ascorbyl ether',
      '3-0-ethyl ascorbic acid',
      'ethylated ascorbic acid',
    ],
    effectiveMin: 1,
    effectiveMax: 5,
    typicalUse: [0.5, 15],
    evidenceTier: 3,
    phRange: [4, 6],
    estimatedFields: ['effectiveMax', 'phRange', 'typicalUse'],
    stabilityNotes: 'It keeps much better in water than pure vitamin C.',
    studies: [
      cite(
        official.koreaWhitening,
        'Korea lets a product claim brightening at 1 to 2%. That is a legal level, not a trial.',
      ),
      cite(
        papers.vasques2023,
        'Vitamin C derivatives have mainly been studied in the lab. The review names no dose.',
      ),
    ],
  }),
  active({
    id: 'ascorbyl-glucoside',
    name: 'Ascorbyl glucoside',
    class: 'vitaminC',
    inciAliases: ['ascorbyl glucoside', 'ascorbic acid 2-glucoside', 'l-ascorbic acid 2-glucoside'],
    effectiveMin: 2,
    effectiveMax: 12,
    typicalUse: [0.5, 12],
    evidenceTier: 3,
    phRange: [5, 7],
    estimatedFields: ['effectiveMax', 'phRange', 'typicalUse'],
    stability: [rules.needsNeutralising],
    stabilityNotes: 'It keeps well in water, once its acidity has been neutralised.',
    studies: [
      cite(
        official.koreaWhitening,
        'Korea lets a product claim brightening at 2%. That is a legal level, not a trial.',
      ),
      cite(
        papers.takada2024,
        'In 27 women, sun spots faded more than with a placebo, but with a 28% arginine complex, far stronger than usual products.',
      ),
    ],
  }),
  active({
    id: 'sodium-ascorbyl-phosphate',
    name: 'Sodium ascorbyl phosphate',
    class: 'vitaminC',
    inciAliases: [
      'sodium ascorbyl phosphate',
      'sodium l-ascorbyl-2-phosphate',
      'trisodium ascorbyl phosphate',
    ],
    effectiveMin: 5,
    effectiveMax: 10,
    typicalUse: [0.5, 10],
    evidenceTier: 2,
    phRange: [6, 7.5],
    estimatedFields: ['effectiveMax', 'phRange', 'typicalUse'],
    stability: [rules.spoiledByAcid],
    stabilityNotes: 'It keeps well near a neutral pH, and breaks down in an acidic formula.',
    nonActiveRole: 'An antioxidant that protects the formula',
    studies: [
      cite(
        papers.woolerylloyd2010,
        'In 50 people with acne, 12 weeks of a 5% lotion did better than the plain base.',
      ),
      cite(
        papers.sap2009,
        'Inflamed spots roughly halved after 8 weeks of 5%, about the same as with 0.2% retinol.',
      ),
    ],
  }),
  active({
    id: 'magnesium-ascorbyl-phosphate',
    name: 'Magnesium ascorbyl phosphate',
    class: 'vitaminC',
    inciAliases: [
      'magnesium ascorbyl phosphate',
      'magnesium l-ascorbyl-2-phosphate',
      'magnesium l-ascorbyl phosphate',
    ],
    effectiveMin: 3,
    effectiveMax: 10,
    typicalUse: [0.5, 10],
    evidenceTier: 3,
    phRange: [6, 8],
    estimatedFields: ['phRange', 'typicalUse'],
    stability: [rules.spoiledByAcid],
    stabilityNotes: 'It keeps well near a neutral pH, and breaks down in an acidic formula.',
    nonActiveRole: 'An antioxidant that protects the formula',
    studies: [
      cite(
        papers.kameyama1996,
        'Dark patches faded in 19 of 34 people who used a 10% cream. No placebo group is reported.',
      ),
      cite(
        official.koreaWhitening,
        'Korea lets a product claim brightening at 3%. That is a legal level, not a trial.',
      ),
      cite(papers.pinnell2001, 'Pig skin treated with it held no more vitamin C than before.'),
    ],
  }),
  active({
    id: 'tetrahexyldecyl-ascorbate',
    name: 'Tetrahexyldecyl ascorbate',
    class: 'vitaminC',
    inciAliases: [
      'tetrahexyldecyl ascorbate',
      'ascorbyl tetraisopalmitate',
      'ascorbyl tetra-2-hexyldecanoate',
      'thd ascorbate',
    ],
    effectiveMin: 2,
    effectiveMax: 20,
    typicalUse: [0.5, 20],
    evidenceTier: 3,
    estimatedFields: ['effectiveMax', 'typicalUse'],
    stability: [rules.needsPartnerAntioxidant],
    stabilityNotes: 'It dissolves in oil and needs no low pH, but keeps best with another antioxidant.',
    nonActiveRole: "An antioxidant that protects the formula's oils",
    studies: [
      cite(
        official.koreaWhitening,
        'Korea lets a product claim brightening at 2%. That is a legal level, not a trial.',
      ),
    ],
  }),
  active({
    id: 'niacinamide',
    name: 'Niacinamide',
    class: 'niacinamide',
    inciAliases: ['niacinamide', 'nicotinamide', 'niacinamide (vitamin b3)', 'vitamin b3 (niacinamide)'],
    effectiveMin: 2,
    effectiveMax: 5,
    irritationMax: 10,
    typicalUse: [2, 10],
    evidenceTier: 1,
    phRange: [5, 7],
    estimatedFields: ['irritationMax', 'phRange', 'typicalUse'],
    stability: [rules.turnsToNiacin],
    stabilityNotes:
      'It keeps well in most formulas. Strong acid slowly turns it into niacin, which can cause flushing.',
    studies: [
      cite(
        papers.draelos2006,
        'Two controlled trials of 130 people found less facial oil with 2%, each by a different measure.',
      ),
      cite(
        papers.navarretesolis2011,
        'In 27 people with melasma, 4% faded patches about as much as 4% hydroquinone.',
      ),
      cite(
        papers.niaNag2010,
        'In 202 women, 4% together with 2% acetyl glucosamine faded spots more than the plain base.',
      ),
      cite(
        official.koreaWhitening,
        'Korea lets a product claim brightening at 2 to 5%. That is a legal level, not a trial.',
      ),
    ],
  }),
];
