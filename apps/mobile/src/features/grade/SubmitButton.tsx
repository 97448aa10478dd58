import { useNavigation } from '@react-navigation/native';
import { gradeProduct, readLabel } from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import type { UseFormReturn } from 'react-hook-form';
import { readReportAhead, storeGrade } from '../../data/grades';
import { fieldOf, type ProductForm } from '../../data/product-form';
import { gradeInputOf, type NewProduct } from '../../data/products';
import { useReference } from '../../data/reference';
import { Button } from '../../ui/Button';
import { undecided } from '../../ui/product/LabelReview';

const nextFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

interface Props {
  form: UseFormReturn<ProductForm, unknown, NewProduct>;
  /** Brings a refused field into view. */
  reveal: (field: string) => void;
}

/** Grades what is on the form, then opens its report or the Paywall. A refusal lands on its field. */
export function SubmitButton({ form, reveal }: Props) {
  const navigation = useNavigation();
  const reference = useReference();

  const refuse = (field: ReturnType<typeof fieldOf>, message: string) => {
    form.setError(field, { message }, { shouldFocus: true });
    reveal(field);
  };

  async function show(gradeId: string | null) {
    if (gradeId === null) return navigation.navigate('Paywall', { reason: 'quota' });
    await readReportAhead(gradeId);
    navigation.navigate('Report', { gradeId });
    // One frame draws the report's first screenful, and the next the rest of it.
    await nextFrame().then(nextFrame);
  }

  async function grade(product: NewProduct) {
    const read = readLabel(product.inciText, reference, product);
    const [question] = read.ok ? undecided(read.label, product.keepAsTyped) : [];
    if (question) return refuse('inciText', `Choose below what “${question.text}” says, then submit again.`);

    const result = gradeProduct(gradeInputOf(product), reference);
    if (!result.ok) return refuse(fieldOf(result.error), result.error.message);

    await storeGrade(product, result.grade, show);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: () => form.handleSubmit(grade, (errors) => reveal(Object.keys(errors).join()))(),
  });
  return <Button label="Submit" onPress={mutate} busy={isPending} />;
}
