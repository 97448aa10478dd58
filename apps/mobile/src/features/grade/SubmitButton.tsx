import { useNavigation } from '@react-navigation/native';
import { gradeProduct, readLabel } from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import type { UseFormReturn } from 'react-hook-form';
import { storeGrade } from '../../data/grades';
import { fieldOf, type ProductForm } from '../../data/product-form';
import { gradeInputOf, type NewProduct } from '../../data/products';
import { useReference } from '../../data/reference';
import { Button } from '../../ui/Button';
import { undecided } from '../../ui/product/LabelReview';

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

  async function grade(product: NewProduct) {
    const read = readLabel(product.inciText, reference, product);
    const [question] = read.ok ? undecided(read.label, product.keepAsTyped) : [];
    if (question) return refuse('inciText', `Choose below what “${question.text}” says, then submit again.`);

    const result = gradeProduct(gradeInputOf(product), reference);
    if (!result.ok) return refuse(fieldOf(result.error), result.error.message);

    const gradeId = await storeGrade(product, result.grade);
    if (gradeId === null) navigation.navigate('Paywall', { reason: 'quota' });
    else navigation.navigate('Report', { gradeId });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: () => form.handleSubmit(grade, (errors) => reveal(Object.keys(errors).join()))(),
  });
  return <Button label="Submit" onPress={mutate} busy={isPending} />;
}
