import { draft } from '../../data/draft';
import { emptyForm } from '../../data/product-form';
import { currencyOf, profile } from '../../data/profile';
import { GradeForm } from './GradeForm';

export function GradeScreen() {
  const stored = draft.useValue();
  const user = profile.useValue();
  if (!stored || !user) return null;
  const currency = currencyOf(user);
  return (
    <GradeForm
      key={stored.revision + currency}
      revision={stored.revision}
      initial={stored.form ?? emptyForm(currency)}
    />
  );
}
