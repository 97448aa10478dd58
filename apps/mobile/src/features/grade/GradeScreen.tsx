import { memo } from 'react';
import { draft } from '../../data/draft';
import { emptyForm } from '../../data/product-form';
import { currencyOf, profile } from '../../data/profile';
import { GradeForm } from './GradeForm';

// The form reads the draft once, and each key press then changes the draft.
const Form = memo(GradeForm, (before, after) => before.revision === after.revision);

export function GradeScreen() {
  const stored = draft.useValue();
  const user = profile.useValue();
  if (!stored || !user) return null;
  const currency = currencyOf(user);
  return (
    <Form
      key={stored.revision + currency}
      revision={stored.revision}
      initial={stored.form ?? emptyForm(currency)}
    />
  );
}
