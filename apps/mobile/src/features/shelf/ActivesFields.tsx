import { className, CONFLICT_CLASSES, productTraits, readLabel } from '@skingrade/core';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { gradeInputOf } from '../../data/products';
import { useReference } from '../../data/reference';
import type { ShelfProduct } from '../../data/routine/shelf-products';
import { Button } from '../../ui/Button';
import { Chips, toggled } from '../../ui/choices';
import { FormField } from '../../ui/Field';
import { LabelReview } from '../../ui/product/LabelReview';
import { Inline, Section, Stack } from '../../ui/layout';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import type { ShelfForm } from './form';

/** These conflict with nothing, but protocols ask for them. */
const MILD_CLASSES = ['niacinamide', 'azelaic', 'humectant', 'brightener', 'soothing'];

const YES_NO = [
  { value: 'yes', label: 'Yes, it has an SPF' },
  { value: 'no', label: 'No' },
];

/** What the label shows, and what the user can add to it. These decide the product's conflicts. */
export function ActivesFields({
  edited: { product, item },
  graded,
}: {
  edited: ShelfProduct;
  graded: boolean;
}) {
  const reference = useReference();
  const { setValue } = useFormContext<ShelfForm>();
  const found = productTraits(gradeInputOf(product), reference);
  const [askedForMild, setAskedForMild] = useState(false);
  const showsMild = askedForMild || MILD_CLASSES.some((name) => item.ticks.includes(name));
  const tickable = showsMild ? [...CONFLICT_CLASSES, ...MILD_CLASSES] : CONFLICT_CLASSES;
  const asksSunscreen = found.sunscreen === 'ask' || (found.sunscreen === 'no' && item.sunscreen !== null);

  return (
    <Section title="Actives" hint="These decide what it can share a night with.">
      {found.classes.length > 0 && (
        <Stack gap="sm">
          <Text variant="label">Found on its label</Text>
          <Inline wrap gap="xs">
            {found.classes.map((name) => (
              <Tag key={name} tone="accent" label={className(name)} />
            ))}
          </Inline>
        </Stack>
      )}
      <Chips
        label={found.classes.length > 0 ? 'It also has' : 'It has'}
        options={tickable
          .filter((name) => !found.classes.includes(name))
          .map((value) => ({
            value,
            label: className(value),
          }))}
        selected={item.ticks}
        onPress={(name) => setValue('item.ticks', toggled(item.ticks, name), { shouldDirty: true })}
      />
      {!showsMild && (
        <Inline>
          <Button kind="quiet" icon={Plus} label="Milder actives" onPress={() => setAskedForMild(true)} />
        </Inline>
      )}
      {!graded && <ListField inciText={product.inciText} keepAsTyped={product.keepAsTyped} />}
      {asksSunscreen && (
        <Stack gap="xs">
          <Chips
            label="Is it a sunscreen?"
            options={YES_NO}
            selected={item.sunscreen === null ? null : item.sunscreen ? 'yes' : 'no'}
            onPress={(answer) => setValue('item.sunscreen', answer === 'yes', { shouldDirty: true })}
          />
          <Text variant="small" color="muted">
            It lists UV filters, which some products hold only to protect the formula.
          </Text>
        </Stack>
      )}
    </Section>
  );
}

function ListField({ inciText, keepAsTyped }: Pick<ShelfForm, 'inciText' | 'keepAsTyped'>) {
  const reference = useReference();
  const { control, setValue } = useFormContext<ShelfForm>();
  const [open, setOpen] = useState(inciText !== '');
  const result = useMemo(
    () => readLabel(inciText, reference, { keepAsTyped }),
    [inciText, reference, keepAsTyped],
  );
  if (!open) {
    return (
      <Inline>
        <Button
          kind="quiet"
          icon={ClipboardList}
          label="Add its ingredient list"
          onPress={() => setOpen(true)}
        />
      </Inline>
    );
  }
  return (
    <>
      <FormField
        control={control}
        name="inciText"
        label="Ingredient list"
        hint="Its actives are found for free, without a grade."
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        spellCheck={false}
      />
      <LabelReview
        result={result}
        inciText={inciText}
        keepAsTyped={keepAsTyped}
        onChange={(change) => {
          setValue('inciText', change.inciText ?? inciText, { shouldDirty: true });
          setValue('keepAsTyped', change.keepAsTyped ?? keepAsTyped, { shouldDirty: true });
        }}
      />
    </>
  );
}
