import * as v from 'valibot';
import { defineDocument, newId, transact, type Transaction } from './database';
import { emptyForm, productFormSchema, type ProductForm } from './product-form';
import { currencyOf, profile } from './profile';

/** The grade form's values, kept so that a reload, the camera or the Paywall loses no typing. */
export const draft = defineDocument(
  'draft',
  v.object({
    form: v.nullable(productFormSchema),
    /** Changes when something other than the form writes the draft, which tells the form to show it. */
    revision: v.string(),
  }),
  () => ({ form: null, revision: '' }),
  { exported: false },
);

const rewrite = (fields: Partial<ProductForm>, keep: boolean) =>
  transact(async (transaction) => {
    const kept = keep ? (await draft.read()).form : null;
    const form = { ...(kept ?? emptyForm(currencyOf(await profile.read()))), ...fields };
    draft.put(transaction, { form, revision: newId() });
  });

/** Puts another product on the form, in place of all that is there. */
export const startDraft = (fields: Partial<ProductForm>) => rewrite(fields, false);

/** Fills some fields, and keeps the rest of what is there. */
export const fillDraft = (fields: Partial<ProductForm>) => rewrite(fields, true);

/** Keeps what the user has typed, unless the draft has since been replaced. */
export const saveDraft = (form: ProductForm, revision: string) =>
  draft.update((current) => (current.revision === revision ? { form, revision } : current));

export const clearDraft = (transaction: Transaction) =>
  draft.put(transaction, { form: null, revision: newId() });
