import type { Reference } from '../schema';
import { barrier } from './actives/barrier';
import { blemish } from './actives/blemish';
import { brighteners } from './actives/brighteners';
import { exfoliants } from './actives/exfoliants';
import { firming } from './actives/firming';
import { retinoids } from './actives/retinoids';
import { vitamins } from './actives/vitamins';
import { ingredientGroups } from './ingredient-groups';
import { markers } from './markers';

/**
 * The reference that ships with the app and seeds a new server. A model compiled it from abstracts and
 * regulations, and no dermatologist or chemist has reviewed it. Any edit needs a new version.
 */
export const bundledReference: Reference = {
  version: '2027.1',
  actives: [...retinoids, ...vitamins, ...exfoliants, ...blemish, ...brighteners, ...firming, ...barrier],
  markers,
  ingredientGroups,
  exchangeRates: [{ currency: 'USD', perUsd: 1, date: '2027-01-06' }],
};
