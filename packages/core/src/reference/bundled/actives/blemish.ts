import { active, cite } from '../define';
import * as papers from '../publications/blemish';
import * as exfoliantsPapers from '../publications/exfoliants';
import * as official from '../publications/official';

export const blemish = [
  active({
    id: 'azelaic-acid',
    name: 'Azelaic acid',
    class: 'azelaic',
    inciAliases: ['azelaic acid', 'nonanedioic acid'],
    effectiveMin: 10,
    effectiveMax: 20,
    irritationMax: 20,
    typicalUse: [5, 20],
    evidenceTier: 1,
    phRange: [4, 5],
    estimatedFields: ['irritationMax', 'phRange', 'typicalUse'],
    studies: [
      cite(
        papers.azelaic2003,
        'Two trials of 664 people with rosacea found a 15% gel better than its plain base.',
      ),
      cite(
        papers.azelaic20,
        'A 20% cream helped acne more than its plain base, and cleared blocked pores as well as tretinoin.',
      ),
      cite(papers.tomic2021, 'Over 8 weeks, a 10% gel of very fine crystals was no worse than a 20% cream.'),
      cite(papers.khodaeinai2014, 'In 40 people, each of two 10% gels reduced spots. There was no placebo.'),
      cite(
        papers.chien2016,
        'The review counts it among the first choices in pregnancy, and names no strength.',
      ),
    ],
  }),
  active({
    id: 'benzoyl-peroxide',
    name: 'Benzoyl peroxide',
    class: 'benzoylPeroxide',
    inciAliases: [
      'benzoyl peroxide',
      'benzoyl peroxide usp',
      'hydrous benzoyl peroxide',
      'dibenzoyl peroxide',
      'micronized benzoyl peroxide',
    ],
    effectiveMin: 2.5,
    effectiveMax: 10,
    irritationMax: 10,
    typicalUse: [2.5, 10],
    evidenceTier: 1,
    estimatedFields: ['typicalUse'],
    stabilityNotes: 'Heat breaks it down. It oxidises many other actives, and bleaches fabric.',
    studies: [
      cite(
        papers.mills1986,
        'In 153 people, 2.5% did better than the plain base and as well as 5% or 10%. The strongest irritated most.',
      ),
      cite(official.cfr333, 'The US allows 2.5 to 10% in acne products sold without a prescription.'),
      cite(
        papers.chien2016,
        'The review counts it among the first choices in pregnancy, and names no strength.',
      ),
    ],
  }),
  active({
    id: 'sulfur',
    name: 'Sulfur',
    class: 'sulfur',
    inciAliases: [
      'sulfur',
      'sulphur',
      'colloidal sulfur',
      'colloidal sulphur',
      'precipitated sulfur',
      'sulfur usp',
    ],
    effectiveMin: 3,
    effectiveMax: 10,
    irritationMax: 10,
    typicalUse: [3, 10],
    evidenceTier: 3,
    estimatedFields: ['typicalUse'],
    studies: [
      cite(official.cfr333, 'The US allows 3 to 10% in acne products sold without a prescription.'),
      cite(exfoliantsPapers.liu2020, 'The trials were too weak for the reviewers to say whether it works.'),
    ],
  }),
];
