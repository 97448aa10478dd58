import type { Publication } from '../define';

export const kim2017: Publication = {
  title: 'Efficacy and Safety of Tranexamic Acid in Melasma: A Meta-analysis and Systematic Review',
  authors: 'Kim HJ, Moon SH, Cho SH, Lee JD, Kim HS',
  year: 2017,
  journal: 'Acta Derm Venereol',
  url: 'https://doi.org/10.2340/00015555-2668',
};

export const txaMeta: Publication = {
  title: 'Meta-analysis of 28 randomised trials of tranexamic acid in melasma, by route',
  url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC10810386',
};

export const chandorkar2021: Publication = {
  title: 'Alpha Arbutin as a Skin Lightening Agent: A Review',
  authors: 'Chandorkar N, Tambe S, Amin P, Madankar CS',
  year: 2021,
  journal: 'International Journal of Pharmaceutical Research',
  url: 'https://www.researchgate.net/publication/350621514_Alpha_Arbutin_as_a_Skin_Lightening_Agent_A_Review',
};

export const liyanage2022: Publication = {
  title: 'Comparative Study on Depigmenting Agents in Skin of Color',
  authors: 'Liyanage A, Liyanage G, Sirimanna G, Schürer N',
  year: 2022,
  journal: 'J Clin Aesthet Dermatol',
  url: 'https://jcadonline.com/study-depigmenting-agents-skin-color/',
};

export const deo2013: Publication = {
  title:
    'Kojic acid vis-a-vis its combinations with hydroquinone and betamethasone valerate in melasma: A randomized, single blind, comparative study of efficacy and safety',
  authors: 'Deo KS, et al.',
  year: 2013,
  journal: 'Indian J Dermatol',
  url: 'https://doi.org/10.4103/0019-5154.113940',
};

export const iraji2014: Publication = {
  title: 'Comparative trial of 2% kojic acid cream, as tabulated in a Society of Cosmetic Chemists review',
  authors: 'Iraji et al.',
  year: 2014,
  url: 'https://library.scconline.org/205adbo/42',
};

export const limaThiamidol: Publication = {
  title:
    'Efficacy and safety of topical isobutylamido thiazolyl resorcinol (Thiamidol) vs. 4% hydroquinone cream for facial melasma: an evaluator-blinded, randomized controlled trial',
  authors: 'Lima PB, Dias JAF, Cassiano DP, et al.',
  url: 'https://doi.org/10.1111/jdv.17344',
};

export const thiamidol24wk: Publication = {
  title: '24-week vehicle-controlled trial of Thiamidol in melasma',
  year: 2021,
  url: 'https://pubmed.ncbi.nlm.nih.gov/34676600/',
};

export const arrowitz: Publication = {
  title:
    'Effective Tyrosinase Inhibition by Thiamidol Results in Significant Improvement of Mild to Moderate Melasma',
  authors: 'Arrowitz C, Schoelermann AM, Mann T, et al.',
};

export const wu2023: Publication = {
  title:
    'Prospective, randomized, double-blind clinical study of split-body comparison of topical hydroquinone and hexylresorcinol for skin pigment appearance',
  authors: 'Wu H, et al.',
  year: 2023,
  journal: 'Arch Dermatol Res',
  url: 'https://doi.org/10.1007/s00403-022-02514-0',
};

export const huh2010: Publication = {
  title:
    'The Efficacy and Safety of 4-n-butylresorcinol 0.1% Cream for the Treatment of Melasma: A Randomized Controlled Split-face Trial',
  authors: 'Huh S, Shin JW, Na JI, et al.',
  year: 2010,
  journal: 'Ann Dermatol',
  url: 'https://doi.org/10.5021/ad.2010.22.1.21',
};

export const butylLiposome: Publication = {
  title:
    'Efficacy and safety of liposome-encapsulated 4-n-butylresorcinol 0.1% cream for the treatment of melasma: A randomized controlled split-face trial',
  url: 'https://www.scilit.net/publications/3c8ccde89fb6fe47e578c01c3768b5d5',
};

export const vielhaber2007: Publication = {
  title: '4-(1-Phenylethyl)1,3-Benzenediol: A New, Highly Efficient Lightening Agent',
  authors: 'Vielhaber G, Schmaus G, Jacobs K, et al.',
  year: 2007,
  journal: 'Int J Cosmet Sci',
  url: 'https://doi.org/10.1111/j.1467-2494.2007.00355_6.x',
};

export const bissett2007: Publication = {
  title: 'Reduction in the appearance of facial hyperpigmentation by topical N-acetyl glucosamine',
  authors: 'Bissett DL, Robinson LR, Raleigh PS, et al.',
  year: 2007,
  journal: 'J Cosmet Dermatol',
  url: 'https://doi.org/10.1111/j.1473-2165.2007.00295.x',
};
