import { readLabel, type Reference } from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useDeferredValue, useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { fillDraft, startDraft } from '../../data/draft';
import type { ProductForm } from '../../data/product-form';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/Field';
import { dotted } from '../../ui/format';
import { LabelReview } from '../../ui/product/LabelReview';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { example } from './example';

export function ListField({ reference }: { reference: Reference }) {
  const { control, setValues, clearErrors } = useFormContext<ProductForm>();
  const [typed, keepAsTyped, name, barcode, credit] = useWatch({
    control,
    name: ['inciText', 'keepAsTyped', 'name', 'barcode', 'credit'],
  });
  const inciText = useDeferredValue(typed);
  const result = useMemo(
    () => readLabel(inciText, reference, { keepAsTyped }),
    [inciText, reference, keepAsTyped],
  );

  const tryExample = useMutation({ mutationFn: () => startDraft(example) });
  const paste = useMutation({
    mutationFn: async () => {
      const text = await getStringAsync().catch(() => '');
      if (text === '')
        throw new Error(
          'Nothing could be read from the clipboard. Copy the list, or paste it into the field.',
        );
      await fillDraft({ inciText: text });
    },
  });

  return (
    <Stack gap="sm">
      <FormField
        control={control}
        name="inciText"
        label="Ingredient list"
        placeholder="Aqua, Niacinamide, Glycerin, …"
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        spellCheck={false}
      />
      {typed === '' && (
        <Inline spread wrap>
          <Button kind="quiet" icon={ClipboardPaste} label="Paste" onPress={paste.mutate} />
          {name === '' && barcode === null && (
            <Button kind="quiet" label="Try an example" onPress={tryExample.mutate} />
          )}
        </Inline>
      )}
      <LabelReview
        result={result}
        inciText={inciText}
        keepAsTyped={keepAsTyped}
        onChange={(change) => {
          setValues((values) => ({ ...values, ...change }));
          clearErrors('inciText');
        }}
      />
      {(barcode ?? credit) !== null && (
        <Text variant="caption" color="muted">
          {dotted(barcode && `Barcode ${barcode}`, credit)}
        </Text>
      )}
    </Stack>
  );
}
