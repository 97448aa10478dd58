import type { Publication } from '../define';

export const huang2008: Publication = {
  title:
    'Ceramide 1 and ceramide 3 act synergistically on skin hydration and the transepidermal water loss of sodium lauryl sulfate-irritated skin',
  authors: 'Huang HC, Chang TM',
  year: 2008,
  journal: 'Int J Dermatol',
  url: 'https://doi.org/10.1111/j.1365-4632.2008.03687.x',
};

export const gwonCeramide: Publication = {
  title: 'Impact of Ceramide Acyl Chain Length on Human Skin Barrier Recovery and Hydration',
  authors: 'Gwon DH, Choi HK, Lee EO, et al.',
  url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC12979692/',
};

export const pavicic2011: Publication = {
  title:
    'Efficacy of cream-based novel formulations of hyaluronic acid of different molecular weights in anti-wrinkle treatment',
  authors: 'Pavicic T, Gauglitz GG, Lersch P, et al.',
  year: 2011,
  journal: 'J Drugs Dermatol',
  url: 'https://pubmed.ncbi.nlm.nih.gov/22052267/',
};

export const nobile2014: Publication = {
  title:
    'Anti-aging and filling efficacy of six types hyaluronic acid based dermo-cosmetic treatment: double blind, randomized clinical trial of efficacy and safety',
  authors: 'Nobile V, Buonocore D, Michelotti A, Marzatico F',
  year: 2014,
  journal: 'J Cosmet Dermatol',
  url: 'https://doi.org/10.1111/jocd.12120',
};

export const lacarrubba2020: Publication = {
  title: 'Review of low-strength urea (74 Suppl 187:e13626)',
  authors: 'Lacarrubba F, Nasca MR, Puglisi DF, Micali G',
  year: 2020,
  journal: 'Int J Clin Pract',
  url: 'https://metajournal.com/articles/1106481/clinical-evidences-urea-low-concentration',
};

export const dalloglio2020: Publication = {
  title: 'Clinical evidences of urea at medium concentration',
  authors: "Dall'Oglio F, Tedeschi A, Verzì AE, Lacarrubba F, Micali G",
  year: 2020,
  journal: 'Int J Clin Pract',
  url: 'https://www.metajournal.com/articles/1106483/clinical-evidences-urea-medium-concentration',
};

export const pan2013: Publication = {
  title: 'Urea: a comprehensive review of the clinical literature',
  authors: 'Pan M, Heinecke G, Bernardo S, Tsui C, Levitt J',
  year: 2013,
  journal: 'Dermatology Online Journal',
  url: 'http://escholarship.org/uc/item/11x463rp',
};

export const camargo2011: Publication = {
  title: 'Skin moisturizing effects of panthenol-based formulations',
  authors: 'Camargo FB, Gaspar LR, Maia Campos PMBG',
  year: 2011,
  journal: 'J Cosmet Sci',
  url: 'https://pubmed.ncbi.nlm.nih.gov/21982351/',
};

export const proksch2002: Publication = {
  title:
    'Dexpanthenol enhances skin barrier repair and reduces inflammation after sodium lauryl sulphate-induced irritation',
  authors: 'Proksch E, Nissen HP',
  year: 2002,
  journal: 'J Dermatolog Treat',
  url: 'https://doi.org/10.1080/09546630212345674',
};

export const madecassoside: Publication = {
  title: 'Clinical efficacy of topically applied vitamin C associated with madecassoside on skin aging',
  journal: 'J Am Acad Dermatol',
  url: 'https://www.jaad.org/article/S0190-9622(06)03026-X/fulltext',
};

export const kauth2022: Publication = {
  title:
    'Topical Ectoine Application in Children and Adults to Treat Inflammatory Diseases Associated with an Impaired Skin Barrier: A Systematic Review',
  authors: 'Kauth M, Trusova OV',
  year: 2022,
  journal: 'Dermatol Ther (Heidelb)',
  url: 'https://doi.org/10.1007/s13555-021-00676-9',
};

export const lisante2017: Publication = {
  title:
    'Efficacy and safety of an over-the-counter 1% colloidal oatmeal cream in the management of mild to moderate atopic dermatitis in children: a double-blind, randomized, active-controlled study',
  authors: 'Lisante TA, Nuñez C, Zhang P',
  year: 2017,
  journal: 'J Dermatolog Treat',
  url: 'https://doi.org/10.1080/09546634.2017.1303569',
};
