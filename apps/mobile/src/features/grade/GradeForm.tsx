import { useMutation } from '@tanstack/react-query';
import { dequal } from 'dequal';
import { useEffect, useRef, useState } from 'react';
import { FormProvider, useForm, useFormContext, useWatch } from 'react-hook-form';
import { View, type ScrollView } from 'react-native';
import { saveDraft, startDraft } from '../../data/draft';
import { emptyForm, productResolver, type ProductForm } from '../../data/product-form';
import { useReference } from '../../data/reference';
import { Button } from '../../ui/Button';
import { DetailFields } from '../../ui/product/DetailFields';
import { Section } from '../../ui/layout';
import { PercentFields } from '../../ui/product/PercentFields';
import { Screen } from '../../ui/Screen';
import { Confirm } from '../../ui/Sheet';
import { Allowance } from './Allowance';
import { ListField } from './ListField';
import { Sources } from './Sources';
import { SubmitButton } from './SubmitButton';

/** Whatever changes with a key press or a request stands in a part of its own, so that the rest is not drawn again. */
export function GradeForm({ initial, revision }: { initial: ProductForm; revision: string }) {
  const reference = useReference();
  const form = useForm({ defaultValues: initial, resolver: productResolver });
  const scroll = useRef<ScrollView>(null);
  const detailsTop = useRef(0);
  // Focus alone brings a field into view, but leaves its error under the footer.
  const reveal = (field: string) => {
    if (field === 'percents') scroll.current?.scrollToEnd();
    else if (field !== 'inciText') scroll.current?.scrollTo({ y: detailsTop.current, animated: false });
  };

  return (
    <FormProvider {...form}>
      <Screen
        title="Grade"
        action={<ClearButton />}
        scrollRef={scroll}
        footer={<SubmitButton form={form} reveal={reveal} />}
      >
        <Allowance />
        <Sources />
        <ListField reference={reference} />
        <View onLayout={({ nativeEvent }) => (detailsTop.current = nativeEvent.layout.y)}>
          <Section
            title="About the product"
            hint="Optional. The name can reveal a dose, and a price and size find cheaper dupes."
          >
            <DetailFields />
          </Section>
        </View>
        <PercentFields reference={reference} offered={reference.actives.filter(({ graded }) => graded)} />
      </Screen>
      <DraftKeeper revision={revision} />
    </FormProvider>
  );
}

function ClearButton() {
  const filled = useWatch<ProductForm, boolean>({
    compute: (values) => !dequal(values, emptyForm(values.currency)),
  });
  const [clearing, setClearing] = useState(false);
  const clear = useMutation({ mutationFn: () => startDraft({}) });
  return (
    <>
      <Button
        disabled={!filled}
        kind="quiet"
        label="Clear"
        spokenLabel="Clear the form"
        onPress={() => setClearing(true)}
      />
      {clearing && (
        <Confirm
          title="Clear the form?"
          text="All that you have entered here is removed."
          action="Clear"
          onConfirm={clear.mutate}
          onClose={() => setClearing(false)}
        />
      )}
    </>
  );
}

function DraftKeeper({ revision }: { revision: string }) {
  const { subscribe } = useFormContext<ProductForm>();
  const { mutate: keep } = useMutation({ mutationFn: (values: ProductForm) => saveDraft(values, revision) });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => keep(values) }),
    [subscribe, keep],
  );
  return null;
}
