import { active, cite } from '../define';
import * as papers from '../publications/firming';
import * as official from '../publications/official';
import * as rules from '../stability-rules';

export const firming = [
  active({
    id: 'palmitoyl-pentapeptide-4',
    name: 'Palmitoyl pentapeptide-4',
    class: 'peptide',
    inciAliases: ['palmitoyl pentapeptide-4', 'palmitoyl pentapeptide-3', 'pal-kttks'],
    effectiveMin: 0.0003,
    effectiveMax: 0.001,
    typicalUse: [0.0001, 0.001],
    evidenceTier: 2,
    estimatedFields: ['effectiveMax', 'typicalUse'],
    tradeSolution: { name: 'Matrixyl', activeFraction: 0.0001, suspectLabelAbove: 0.1 },
    studies: [
      cite(
        papers.palkttksRct,
        'A moisturiser softened fine lines more with 0.0003% (3 parts per million) than without it.',
      ),
    ],
  }),
  active({
    id: 'palmitoyl-tripeptide-1-tetrapeptide-7',
    name: 'Palmitoyl tripeptide-1 / tetrapeptide-7',
    class: 'peptide',
    inciAliases: [
      'palmitoyl tripeptide-1',
      'palmitoyl tetrapeptide-7',
      'palmitoyl tetrapeptide-3',
      'pal-ghk',
      'palmitoyl tripeptide-1 acetate',
    ],
    effectiveMin: 0.0003,
    effectiveMax: 0.001,
    typicalUse: [0.0001, 0.001],
    evidenceTier: 3,
    estimatedFields: ['effectiveMin', 'effectiveMax', 'typicalUse'],
    stabilityNotes: 'They keep well in most formulas.',
    tradeSolution: { name: 'Matrixyl 3000', activeFraction: 0.0001, suspectLabelAbove: 0.1 },
    studies: [
      cite(
        official.cirPeptides,
        'A safety review found that products usually hold under 0.001%. It did not ask whether they work.',
      ),
    ],
  }),
  active({
    id: 'acetyl-hexapeptide-8',
    name: 'Acetyl hexapeptide-8',
    class: 'peptide',
    inciAliases: ['acetyl hexapeptide-8', 'acetyl hexapeptide-3', 'acetyl hexapeptide-8 amide', 'argireline'],
    effectiveMin: 0.0025,
    effectiveMax: 0.005,
    typicalUse: [0.0001, 0.005],
    evidenceTier: 2,
    estimatedFields: ['effectiveMin', 'effectiveMax', 'typicalUse'],
    tradeSolution: { name: 'Argireline solution', activeFraction: 0.0005, suspectLabelAbove: 0.1 },
    studies: [
      cite(
        papers.wang2013,
        'In 60 people, four weeks softened eye wrinkles more than a placebo. The summary names no strength.',
      ),
    ],
  }),
  active({
    id: 'copper-tripeptide-1',
    name: 'Copper tripeptide-1',
    class: 'peptide',
    graded: false,
    inciAliases: [
      'copper tripeptide-1',
      'ghk-cu',
      'tripeptide-1 copper',
      'prezatide copper acetate',
      'bis(tripeptide-1) copper acetate',
    ],
    typicalUse: [0.0001, 1],
    evidenceTier: 3,
    phRange: [5, 7],
    estimatedFields: ['effectiveMin', 'effectiveMax', 'phRange', 'typicalUse'],
    stability: [rules.losesCopper],
    stabilityNotes: 'Strong acids and pure vitamin C can pull it apart.',
    tradeSolution: { name: 'copper peptide solution', activeFraction: null, suspectLabelAbove: 1 },
    studies: [
      cite(
        official.cirPeptides,
        'A safety review found that products usually hold under 0.001%. It did not ask whether they work.',
      ),
    ],
  }),
  active({
    id: 'adenosine',
    name: 'Adenosine',
    class: 'adenosine',
    inciAliases: ['adenosine'],
    effectiveMin: 0.04,
    effectiveMax: 0.1,
    typicalUse: [0.04, 0.1],
    evidenceTier: 2,
    estimatedFields: ['effectiveMax', 'typicalUse'],
    studies: [
      cite(
        papers.abella,
        'In 126 women, it softened lines around the eyes more than a placebo. The summary names no strength.',
      ),
      cite(
        papers.adenosine004,
        'Wrinkles eased after four weeks of 0.04% with 2% niacinamide. There was no placebo.',
      ),
    ],
  }),
  active({
    id: 'caffeine',
    name: 'Caffeine',
    class: 'caffeine',
    inciAliases: ['caffeine', 'caffeine anhydrous', 'anhydrous caffeine'],
    effectiveMin: 1,
    effectiveMax: 3,
    typicalUse: [0.1, 5],
    evidenceTier: 3,
    estimatedFields: ['effectiveMin', 'typicalUse'],
    nonActiveRole: 'A small supporting addition',
    studies: [
      cite(
        papers.caffeine2015,
        'In 11 women, pads with 3% caffeine and 1% vitamin K did more for dark circles than pads of water.',
      ),
    ],
  }),
];
