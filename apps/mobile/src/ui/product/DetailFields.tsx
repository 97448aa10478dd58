import { CATEGORIES, inferCategory, type Category } from '@skingrade/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Button } from '../Button';
import { Chips } from '../choices';
import { CurrencyPicker } from './CurrencyPicker';
import { FormField } from '../Field';
import { categoryLabel } from '../format';
import { Inline, Stack } from '../layout';

interface Details {
  name: string;
  brand: string;
  category: Category | null;
  price: string;
  currency: string;
  size: string;
}

const categories = CATEGORIES.map((value) => ({ value, label: categoryLabel(value) }));

/** A product's name, brand, price, size and category, for the form that a `FormProvider` gives. */
export function DetailFields() {
  const { control, setValue } = useFormContext<Details>();
  const [name, category, currency] = useWatch({ control, name: ['name', 'category', 'currency'] });
  const [choosingCurrency, setChoosingCurrency] = useState(false);
  return (
    <Stack gap="lg">
      <FormField
        control={control}
        name="name"
        label="Product name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField control={control} name="brand" label="Brand" autoCapitalize="words" autoCorrect={false} />
      <Stack gap="none">
        <Inline gap="md" align="flex-start">
          <Stack grow>
            <FormField control={control} name="price" label={`Price (${currency})`} inputMode="decimal" />
          </Stack>
          <Stack grow>
            <FormField control={control} name="size" label="Size (ml)" inputMode="decimal" />
          </Stack>
        </Inline>
        <Inline>
          <Button
            kind="quiet"
            icon={ChevronDown}
            label="Change currency"
            onPress={() => setChoosingCurrency(true)}
          />
        </Inline>
      </Stack>
      <Chips
        label="Category"
        options={categories}
        selected={category ?? inferCategory({ name })}
        onPress={(value) => setValue('category', value, { shouldDirty: true })}
      />
      {choosingCurrency && (
        <CurrencyPicker
          onPick={(code) => setValue('currency', code, { shouldDirty: true })}
          onClose={() => setChoosingCurrency(false)}
        />
      )}
    </Stack>
  );
}
