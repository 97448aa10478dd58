import { useForm } from '@mantine/form';
import { changedFields, mergeFields, type Entry } from '@skingrade/contract/admin';
import { dequal } from 'dequal';
import { useState } from 'react';
import { refusalOf } from '../data/api';
import type { Errors } from './errors';
import { useSubmit } from './use-submit';

interface EditorOptions<Saved, Values> {
  /** The record as the page found it, or null for a new one. */
  loaded: Saved | null;
  valuesOf: (saved: Saved | null) => Values;
  check: (values: Values, base: Saved | null) => Errors;
  /** `base` is the record that the edit was made on. The server answers 409 if it has changed since. */
  save: (values: Values, base: Saved | null) => Promise<void>;
  reload: (values: Values) => Promise<Saved | null>;
}

export type Conflict<Values> =
  { kind: 'removed' } | { kind: 'edited'; before: Values; theirs: Values; clashes: string[] };

/** A form on a record that other curators may edit too. A conflict joins both edits, to be checked and saved again. */
export function useEditor<Saved, Values extends Entry>(options: EditorOptions<Saved, Values>) {
  const { valuesOf } = options;
  const [base, setBase] = useState(options.loaded);
  const [conflict, setConflict] = useState<Conflict<Values>>();
  const form = useForm<Values>({
    initialValues: valuesOf(base),
    validate: (values) => options.check(values, base),
  });

  const submit = useSubmit(form, async (values) => {
    try {
      await options.save(values, base);
    } catch (error) {
      const refusal = refusalOf(error);
      if (!refusal || refusal.fields || ![404, 409].includes(refusal.status)) throw error;
      const latest = await options.reload(values);
      // The record has not moved, so the refusal has another cause.
      if (dequal(latest, base)) throw error;
      setBase(latest);
      if (latest === null) return setConflict({ kind: 'removed' });

      const [before, theirs] = [valuesOf(base), valuesOf(latest)];
      const { merged, clashes } = mergeFields(before, form.getValues(), theirs);
      form.setValues(merged);
      setConflict({ kind: 'edited', before, theirs, clashes });
    }
  });

  return { form, base, conflict, unsaved: changedFields(valuesOf(base), form.values).length > 0, ...submit };
}

export type Editor<Values extends Entry> = Omit<ReturnType<typeof useEditor<unknown, Values>>, 'base'>;
