import type { Publication } from '../define';

export const glycolic1998: Publication = {
  title:
    'A Double-Blind Randomized Clinical Trial on the Effectiveness of a Daily Glycolic Acid 5% Formulation in the Treatment of Photoaging',
  year: 1998,
  journal: 'Dermatol Surg',
};

export const stiller1996: Publication = {
  title:
    'Topical 8% glycolic acid and 8% L-lactic acid creams for the treatment of photodamaged skin. A double-blind vehicle-controlled clinical trial',
  authors: 'Stiller MJ, Bartolone J, Stern R, et al.',
  year: 1996,
  journal: 'Arch Dermatol',
  url: 'https://doi.org/10.1001/archderm.1996.03890300047009',
};

export const glycolicPeel1996: Publication = {
  title:
    'Clinical improvement of photoaged skin with 50% glycolic acid. A double-blind vehicle-controlled study',
  year: 1996,
  journal: 'Dermatol Surg',
  url: 'https://doi.org/10.1111/j.1524-4725.1996.tb00347.x',
};

export const narda2020: Publication = {
  title:
    'Glycolic acid adjusted to pH 4 stimulates collagen production and epidermal renewal without affecting levels of proinflammatory TNF-alpha in human skin explants',
  authors: 'Narda M, Trullas C, Brown A, et al.',
  year: 2020,
  journal: 'J Cosmet Dermatol',
  url: 'https://doi.org/10.1111/jocd.13570',
};

export const lactic1996: Publication = {
  title: 'Epidermal and dermal effects of topical lactic acid',
  year: 1996,
  journal: 'J Am Acad Dermatol',
  url: 'https://doi.org/10.1016/s0190-9622(96)90602-7',
};

export const lactic1998: Publication = {
  title: 'The roles of pH and concentration in lactic acid-induced stimulation of epidermal turnover',
  year: 1998,
  journal: 'Dermatol Surg',
  url: 'https://doi.org/10.1111/j.1524-4725.1998.tb04221.x',
};

export const debowska2015: Publication = {
  title:
    'Evaluation of the efficacy and tolerability of mandelic acid-containing cosmetic formulations for acne skin care',
  authors: 'Dębowska RM, Kaszuba A, Michalak I, et al.',
  year: 2015,
  journal: 'Przegl Dermatol',
  url: 'https://www.termedia.pl/Evaluation-of-the-efficacy-and-tolerability-of-mandelic-acid-containing-cosmetic-formulations-for-acne-skin-care,56,25608,1,1.html',
};

export const mandelic2018: Publication = {
  title: 'Effects of Topical Mandelic Acid Treatment on Facial Skin Viscoelasticity',
  year: 2018,
  journal: 'Facial Plast Surg',
  url: 'https://doi.org/10.1055/s-0038-1676048',
};

export const zander1992: Publication = {
  title: 'Treatment of acne vulgaris with salicylic acid pads',
  authors: 'Zander E, et al.',
  year: 1992,
  journal: 'Clin Ther',
  url: 'https://pubmed.ncbi.nlm.nih.gov/1535287/',
};

export const liu2020: Publication = {
  title:
    'Evidence-based topical treatments (azelaic acid, salicylic acid, nicotinamide, sulfur, zinc, and fruit acid) for acne: an abridged version of a Cochrane systematic review',
  authors: 'Liu H, Yu H, Xia J, et al.',
  year: 2020,
  journal: 'J Evid Based Med',
  url: 'https://doi.org/10.1111/jebm.12411',
};

export const lha2009: Publication = {
  title:
    'Randomized study comparing the efficacy and tolerance of a lipophilic hydroxy acid derivative of salicylic acid and 5% benzoyl peroxide in the treatment of facial acne vulgaris',
  year: 2009,
  journal: 'J Cosmet Dermatol',
  url: 'https://doi.org/10.1111/j.1473-2165.2009.00418.x',
};

export const lhaRegistry: Publication = {
  title:
    'Efficacy and Tolerance of a Derivative of Salicylic Acid and 5% Benzoyl Peroxide in Facial Acne Vulgaris (NCT00624676)',
  url: 'http://cdek.wustl.edu/trial/NCT00624676/',
};

export const hunt1992: Publication = {
  title: 'A comparative study of gluconolactone versus benzoyl peroxide in the treatment of acne',
  authors: 'Hunt MJ, Barnetson RS',
  year: 1992,
  journal: 'Australas J Dermatol',
  url: 'https://doi.org/10.1111/j.1440-0960.1992.tb00100.x',
};

export const green2008: Publication = {
  title: 'Antiaging Effects of Topical Lactobionic Acid: Results of a Controlled Usage Study',
  authors: 'Green BA, Edison BL, Sigler ML',
  year: 2008,
  journal: 'Cosmetic Dermatology',
  url: 'https://www.mdedge.com/dermatology/article/68853/aesthetic-dermatology/antiaging-effects-topical-lactobionic-acid-results',
};

export const lactobionic2010: Publication = {
  title:
    'Lactobionic acid in a natural alkylpolyglucoside-based vehicle: assessing safety and efficacy aspects in comparison to glycolic acid',
  year: 2010,
  journal: 'J Cosmet Dermatol',
  url: 'https://doi.org/10.1111/j.1473-2165.2010.00474.x',
};
