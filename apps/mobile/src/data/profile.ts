import { CURRENCIES, goalSchema, skinTypeSchema } from '@skingrade/core';
import { getLocales } from 'expo-localization';
import * as v from 'valibot';
import { defineDocument } from './database';
import { currencySchema, instantSchema } from './schemas';

const profileSchema = v.object({
  skinType: v.nullable(skinTypeSchema),
  goals: v.array(goalSchema),
  disclaimerAcceptedAt: v.nullable(instantSchema),
  reminderTime: v.nullable(v.pipe(v.string(), v.isoTime())),
  /** Null until the user chooses one. */
  currency: v.nullable(currencySchema),
});
export type Profile = v.InferOutput<typeof profileSchema>;

export const profile = defineDocument('profile', profileSchema, () => ({
  skinType: null,
  goals: [],
  disclaimerAcceptedAt: null,
  reminderTime: null,
  currency: null,
}));

export const updateProfile = (fields: Partial<Profile>) =>
  profile.update((current) => ({ ...current, ...fields }));

export function currencyOf({ currency }: Profile): string {
  if (currency) return currency;
  const [{ currencyCode }] = getLocales();
  return CURRENCIES.find((code) => code === currencyCode) ?? 'USD';
}
