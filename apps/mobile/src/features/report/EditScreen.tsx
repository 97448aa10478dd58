import { useNavigation } from '@react-navigation/native';
import { gradeProduct } from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { saveProduct } from '../../data/grades';
import { formOf, productResolver } from '../../data/product-form';
import { gradeInputOf, type NewProduct } from '../../data/products';
import { useReference } from '../../data/reference';
import { Button } from '../../ui/Button';
import { DetailFields } from '../../ui/product/DetailFields';
import { Section } from '../../ui/layout';
import { LeaveGuard } from '../../ui/LeaveGuard';
import { PercentFields } from '../../ui/product/PercentFields';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { withReport, type ReportProps } from './withReport';

function EditView({ report: { product, grade } }: ReportProps) {
  const navigation = useNavigation();
  const reference = useReference();
  const form = useForm({ defaultValues: formOf(product), resolver: productResolver });
  const save = useMutation({ mutationFn: saveProduct });
  const present = new Set([...grade.items, ...grade.helpers].map(({ activeId }) => activeId));

  useEffect(() => {
    if (save.isSuccess) navigation.goBack();
  }, [save.isSuccess, navigation]);

  function check(fields: NewProduct) {
    const result = gradeProduct(gradeInputOf(fields), reference);
    if (result.ok) save.mutate({ ...product, ...fields });
    else
      form.setError(result.error.field === 'labelPercents' && present.size > 0 ? 'percents' : 'name', {
        message: result.error.message,
      });
  }

  return (
    <FormProvider {...form}>
      <Screen
        footer={<Button label="Save" busy={save.isPending} onPress={() => void form.handleSubmit(check)()} />}
      >
        <Text color="muted">
          Corrections are free. If one changes a dose, the report is worked out again.
          {grade.letter === 'none' && ' If it then gets its first letter, that counts as a grade.'}
        </Text>
        {present.size > 0 && (
          <PercentFields
            reference={reference}
            offered={reference.actives.filter(({ id }) => present.has(id))}
          />
        )}
        <Section title="About the product">
          <DetailFields />
        </Section>
      </Screen>
      <LeaveGuard unsaved={form.formState.isDirty && !save.isSuccess} />
    </FormProvider>
  );
}

export const EditScreen = withReport(EditView);
