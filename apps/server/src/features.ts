import type { endpoints } from '@skingrade/contract/admin';
import { accounts } from './accounts/feature';
import { billing } from './billing/feature';
import { catalog } from './catalog/feature';
import { coach } from './coach/feature';
import { curation } from './curation/feature';
import { curators } from './curators/feature';
import type { Feature } from './feature';
import { health } from './health/feature';
import type { Handlers } from './http/handler';

/** In the order in which they are prepared: the catalog needs the reference. */
export const features: Omit<Feature, 'handlers'>[] = [accounts, billing, curators, curation, catalog, coach];

export const handlers: Handlers<typeof endpoints> = {
  ...health.handlers,
  ...accounts.handlers,
  ...billing.handlers,
  ...curators.handlers,
  ...curation.handlers,
  ...catalog.handlers,
  ...coach.handlers,
};
