import type { Publication } from '../define';

export const palkttksRct: Publication = {
  title: '12-week split-face trial of 3 ppm pal-KTTKS in 93 women (abstract shown without its title)',
};

export const wang2013: Publication = {
  title: 'The anti wrinkle efficacy of synthetic hexapeptide (Argireline) in Chinese Subjects',
  authors: 'Wang et al.',
  year: 2013,
  journal: 'J Cosmet Laser Ther',
  url: 'https://doi.org/10.3109/14764172.2012.759234',
};

export const abella: Publication = {
  title: 'Evaluation of anti-wrinkle efficacy of adenosine-containing products using the FOITS technique',
  authors: 'Abella ML',
  url: 'https://www.researchgate.net/publication/5361766_Evaluation_of_anti-wrinkle_efficacy_of_adenosine-containing_products_using_the_FOITS_technique',
};

export const adenosine004: Publication = {
  title: 'Verification of air brush effectiveness using cosmeceutical ingredients',
  year: 2018,
  journal: 'Biomedical Dermatology',
  url: 'https://doi.org/10.1186/s41702-018-0034-7',
};

export const caffeine2015: Publication = {
  title:
    'Evaluation of the clinical efficacy and safety of an eye counter pad containing caffeine and vitamin K in emulsified Emu oil base',
  year: 2015,
  journal: 'Adv Biomed Res',
  url: 'https://doi.org/10.4103/2277-9175.148292',
};
