import type { Publication } from '../define';

export const eu2024996: Publication = {
  title: 'Commission Regulation (EU) 2024/996',
  authors: 'European Commission',
  year: 2024,
  journal: 'Official Journal of the EU',
  url: 'https://eur-lex.europa.eu/eli/reg/2024/996/oj',
};

export const euAnnexII: Publication = {
  title: 'Regulation (EC) No 1223/2009, Annex II',
  authors: 'European Commission (CosIng export, May 2024)',
  year: 2009,
  url: 'https://github.com/inhouse-work/cosing/blob/268e3cd368c2aa581046beb914b72f70093480fd/data/annex.II.csv',
};

export const mothertobaby: Publication = {
  title: 'Fact sheet on topical acne treatments in pregnancy',
  authors: 'MotherToBaby',
  url: 'https://mothertobaby.org/fact-sheets/topical-acne-treatments-pregnancy/',
};

export const koreaWhitening: Publication = {
  title:
    'Korean list of approved brightening ingredients and levels, as reported in a reprinted health column',
  authors: 'Ministry of Food and Drug Safety (Korea)',
  url: 'https://unnie.moneple.com/beautytip/3758260',
};

export const cirAha: Publication = {
  title: 'Alpha Hydroxy Acids',
  authors: 'Fiume MM (Cosmetic Ingredient Review)',
  year: 2017,
  journal: 'Int J Toxicol',
  url: 'https://doi.org/10.1177/1091581817716656',
};

export const cfr333: Publication = {
  title: '21 CFR 333.310 Acne active ingredients',
  authors: 'US Food and Drug Administration',
  year: 2010,
  journal: 'Code of Federal Regulations',
  url: 'https://www.accessdata.fda.gov/scripts/cdrh/cfdocs/cfcfr/CFRSearch.cfm?fr=333.310&SearchTerm=salicylic+acid',
};

export const euAnnexIII: Publication = {
  title: 'Regulation (EC) No 1223/2009, Annex III',
  authors: 'European Commission (CosIng export, May 2024)',
  year: 2009,
  url: 'https://github.com/inhouse-work/cosing/blob/268e3cd368c2aa581046beb914b72f70093480fd/data/annex.III.csv',
};

export const euAnnexV: Publication = {
  title: 'Regulation (EC) No 1223/2009, Annex V',
  authors: 'European Commission (CosIng export, May 2024)',
  year: 2009,
  url: 'https://github.com/inhouse-work/cosing/blob/268e3cd368c2aa581046beb914b72f70093480fd/data/annex.V.csv',
};

export const cirPeptides: Publication = {
  title:
    'Safety Assessment of Tripeptide-1, Hexapeptide-12, Their Metal Salts and Fatty Acyl Derivatives, and Palmitoyl Tetrapeptide-7 as Used in Cosmetics',
  authors: 'Johnson W, Bergfeld WF, Belsito DV, et al.',
  year: 2018,
  journal: 'Int J Toxicol',
  url: 'https://doi.org/10.1177/1091581818807863',
};

export const cfr347: Publication = {
  title: '21 CFR 347.10 Skin protectant active ingredients',
  authors: 'US Food and Drug Administration',
  journal: 'Code of Federal Regulations',
  url: 'http://www.law.cornell.edu/cfr/text/21/347.10?quicktabs_7=1',
};
