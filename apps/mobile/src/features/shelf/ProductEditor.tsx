import { useNavigation } from '@react-navigation/native';
import { CATEGORIES, SLOTS } from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import { dequal } from 'dequal';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { productTitle } from '../../data/products';
import { useReference } from '../../data/reference';
import { deleteProduct, saveShelfEntry } from '../../data/routine/shelf';
import { shelfProductOf, type ShelfEntry } from '../../data/routine/shelf-products';
import type { RoutineView } from '../../data/routine/store';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/choices';
import { FormField } from '../../ui/Field';
import { categoryLabel } from '../../ui/format';
import { Stack } from '../../ui/layout';
import { LeaveGuard } from '../../ui/LeaveGuard';
import { useOpenTab } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { Confirm } from '../../ui/Sheet';
import { Heading } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { ActivesFields } from './ActivesFields';
import { productOf, shelfFormOf, shelfResolver, type ShelfForm } from './form';
import { OpenedFields } from './OpenedFields';
import { ReportLink } from './ReportLink';
import { SlotFields } from './SlotFields';

const categories = CATEGORIES.map((value) => ({ value, label: categoryLabel(value) }));

interface Props {
  entry: ShelfEntry;
  graded: boolean;
  view: RoutineView;
  isNew?: boolean;
}

export function ProductEditor({ entry, graded, view, isNew }: Props) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const reference = useReference();
  const stored = shelfFormOf(entry, view.routine);
  // Titration or the report may change what is stored meanwhile. Fields that are untouched follow it.
  const form = useForm({
    values: stored,
    resetOptions: { keepDirtyValues: true },
    resolver: shelfResolver(entry.product, reference),
  });
  const values = useWatch({ control: form.control }) as ShelfForm;
  const edited = shelfProductOf({ product: productOf(values, entry.product), item: values.item }, reference);
  const [confirming, setConfirming] = useState(false);

  const save = useMutation({
    mutationFn: () => {
      const changed = SLOTS.filter((slot) => !dequal(values.repeats[slot], stored.repeats[slot]));
      return saveShelfEntry(edited, Object.fromEntries(changed.map((slot) => [slot, values.repeats[slot]])));
    },
    onSuccess: () => showToast(isNew ? 'Added to your shelf' : 'Saved'),
  });
  const remove = useMutation({
    mutationFn: () => deleteProduct(entry.product.id),
    onSuccess: () => {
      openTab('Shelf');
      showToast('Product deleted');
    },
  });
  useEffect(() => {
    if (save.isSuccess) navigation.goBack();
  }, [save.isSuccess, navigation]);

  // A new product's days depend on what it is. For one on the shelf, they are what is most often changed.
  const use = (
    <>
      <SlotFields edited={edited} view={view} />
      <OpenedFields today={view.today} />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen
        footer={
          <Button
            label={isNew ? 'Add to shelf' : 'Save'}
            busy={save.isPending}
            onPress={() => void form.handleSubmit(() => save.mutate())()}
          />
        }
      >
        {!isNew && <Heading level={1}>{productTitle(entry.product)}</Heading>}
        {!isNew && <ReportLink product={entry.product} />}
        {!isNew && use}
        <Stack gap="lg">
          {!isNew && <Heading>Details</Heading>}
          <FormField
            control={form.control}
            name="name"
            label="Product name"
            placeholder="Retinol 0.3% Serum"
            hint={isNew ? 'As on the pack, so that its actives and category fill themselves in.' : undefined}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <FormField
            control={form.control}
            name="brand"
            label="Brand"
            autoCapitalize="words"
            autoCorrect={false}
          />
          <Chips
            label="Category"
            options={categories}
            selected={edited.traits.category}
            onPress={(category) => form.setValue('category', category, { shouldDirty: true })}
          />
        </Stack>
        <ActivesFields edited={edited} graded={graded} />
        {isNew && use}
        {!isNew && <Button kind="danger" icon={Trash} label="Delete" onPress={() => setConfirming(true)} />}
      </Screen>
      {confirming && (
        <Confirm
          title={`Delete ${edited.name}?`}
          text={`It leaves your shelf and every day of your routine, past days too${
            view.routine.titration?.productId === edited.id ? ', and its titration plan ends' : ''
          }.${graded ? ' Its report goes with it.' : ''} To keep its history, untick Morning and Evening instead.`}
          action="Delete product"
          busy={remove.isPending}
          onConfirm={remove.mutate}
          onClose={() => setConfirming(false)}
        />
      )}
      <LeaveGuard unsaved={!dequal(values, stored) && !save.isSuccess && !remove.isPending} />
    </FormProvider>
  );
}
