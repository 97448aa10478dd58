import type { Publication } from '../define';

export const pinnell2001: Publication = {
  title: 'Topical L-ascorbic acid: percutaneous absorption studies',
  authors: 'Pinnell SR, Yang H, Omar M, et al.',
  year: 2001,
  journal: 'Dermatol Surg',
  url: 'https://doi.org/10.1046/j.1524-4725.2001.00264.x',
};

export const humbert2018: Publication = {
  title: 'Vitamin C, Aged Skin, Skin Health',
  authors: 'Humbert P, Louvrier L, Saas P, Viennet C',
  year: 2018,
  journal: 'Vitamin C - an Update on Current Uses and Functions (book)',
  url: 'https://doi.org/10.5772/intechopen.81268',
};

export const de2019: Publication = {
  title: 'Bayesian meta-analysis of vitamin C against UV-induced pigmentation (12(2):E53-E59)',
  authors: 'de Dormael R, Bastien P, Sextius P, et al.',
  year: 2019,
  journal: 'J Clin Aesthet Dermatol',
  url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC6415704',
};

export const vasques2023: Publication = {
  title: 'Topical Application of Ascorbic Acid and its Derivatives: A Review Considering Clinical Trials',
  authors: 'Vasques LI, Vendruscolo CW, Leonardi GR',
  year: 2023,
  journal: 'Curr Med Chem',
  url: 'https://doi.org/10.2174/0929867329666221003102238',
};

export const takada2024: Publication = {
  title: 'Treatment with Ascorbyl Glucoside–Arginine Complex Ameliorates Solar Lentigos',
  authors: 'Takada M, Numano K, Nakano M, Yamamoto A, Imokawa G',
  year: 2024,
  journal: 'Int J Mol Sci',
  url: 'https://doi.org/10.3390/ijms252413453',
};

export const woolerylloyd2010: Publication = {
  title:
    'Sodium L-ascorbyl-2-phosphate 5% lotion for the treatment of acne vulgaris: a randomized, double-blind, controlled trial',
  authors: 'Woolery-Lloyd H, Baumann L, Ikeno H',
  year: 2010,
  journal: 'J Cosmet Dermatol',
  url: 'https://doi.org/10.1111/j.1473-2165.2010.00480.x',
};

export const sap2009: Publication = {
  title:
    'Comparison of clinical efficacies of sodium ascorbyl phosphate, retinol and their combination in acne treatment',
  year: 2009,
  journal: 'Int J Cosmet Sci',
  url: 'https://doi.org/10.1111/j.1468-2494.2008.00479.x',
};

export const kameyama1996: Publication = {
  title:
    'Inhibitory effect of magnesium L-ascorbyl-2-phosphate (VC-PMG) on melanogenesis in vitro and in vivo',
  authors: 'Kameyama K, et al.',
  year: 1996,
  journal: 'J Am Acad Dermatol',
  url: 'https://doi.org/10.1016/s0190-9622(96)90830-0',
};

export const draelos2006: Publication = {
  title: 'The effect of 2% niacinamide on facial sebum production',
  authors: 'Draelos ZD, Matsubara A, Smiles K',
  year: 2006,
  journal: 'J Cosmet Laser Ther',
  url: 'https://doi.org/10.1080/14764170600717704',
};

export const navarretesolis2011: Publication = {
  title:
    'A Double-Blind, Randomized Clinical Trial of Niacinamide 4% versus Hydroquinone 4% in the Treatment of Melasma',
  authors: 'Navarrete-Solís J, Castanedo-Cázares JP, Torres-Álvarez B, et al.',
  year: 2011,
  journal: 'Dermatol Res Pract',
  url: 'https://doi.org/10.1155/2011/379173',
};

export const niaNag2010: Publication = {
  title:
    'Reduction in the appearance of facial hyperpigmentation after use of moisturizers with a combination of topical niacinamide and N-acetyl glucosamine: results of a randomized, double-blind, vehicle-controlled trial',
  year: 2010,
  journal: 'Br J Dermatol',
  url: 'https://doi.org/10.1111/j.1365-2133.2009.09477.x',
};
