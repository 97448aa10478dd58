import { Checkbox, Input, NativeSelect, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { upperFirst } from '@mantine/hooks';
import { LABELS } from '@skingrade/contract/admin';
import { CATEGORIES, CURRENCIES, inferCategory, parseSize, type Reference } from '@skingrade/core';
import { bind, bindCheckbox } from '../../forms/bind';
import { DecimalField } from '../../forms/fields';
import { Repeated } from '../../forms/repeated';
import { Card } from '../../ui/page';
import type { ProductValues } from './product-values';

interface ProductFieldsProps {
  form: UseFormReturnType<ProductValues>;
  reference: Reference;
}

function PercentFields({ form, reference }: ProductFieldsProps) {
  const actives = reference.actives
    .map(({ id, name }) => ({ value: id, label: name }))
    .toSorted((a, b) => a.label.localeCompare(b.label));
  return (
    <Card title={LABELS.labelPercents} lead="Only those that neither the name nor the list states.">
      <Repeated<ProductValues, { activeId: string; percent: number | null }>
        form={form}
        field="labelPercents"
        noun="percentage"
        items={form.values.labelPercents}
        blank={{ activeId: actives[0]?.value ?? '', percent: null }}
      >
        {(path, { activeId }) => (
          <>
            <SimpleGrid cols={{ base: 1, xs: 2 }}>
              <NativeSelect
                {...bind(form, `${path}.activeId`)}
                data={actives.some(({ value }) => value === activeId) ? actives : [activeId, ...actives]}
              />
              <DecimalField {...bind(form, `${path}.percent`)} most={100} />
            </SimpleGrid>
            <Checkbox {...bindCheckbox(form, `${path}.classTotal`)} />
          </>
        )}
      </Repeated>
      {form.errors.labelPercents && <Input.Error>{form.errors.labelPercents}</Input.Error>}
    </Card>
  );
}

export function ProductFields({ form, reference }: ProductFieldsProps) {
  const { name, currency, size } = form.values;
  const price = bind(form, 'price');
  return (
    <>
      <Card title="Product">
        <TextInput {...bind(form, 'name')} description="A percentage in it counts as the label’s." />
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <TextInput {...bind(form, 'brand')} />
          <NativeSelect
            {...bind(form, 'category')}
            data={[
              { value: '', label: `From the name: ${inferCategory({ name })}` },
              ...CATEGORIES.map((value) => ({ value, label: upperFirst(value) })),
            ]}
          />
        </SimpleGrid>
        <Textarea {...bind(form, 'inciText')} autosize minRows={5} maxRows={14} spellCheck={false} />
        <TextInput
          {...bind(form, 'barcode')}
          inputMode="numeric"
          description="Optional. UPC, EAN or GTIN-14."
        />
      </Card>
      <PercentFields form={form} reference={reference} />
      <Card title="Price" lead="A search by price finds only products with a price and a size.">
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <TextInput
            {...price}
            inputMode="decimal"
            description="19.99 or 19,99."
            onChange={(event) => {
              // The old price's date is not the new one's.
              if (!form.isTouched('priceDate')) form.setValues({ priceDate: '' });
              price.onChange(event);
            }}
          />
          <NativeSelect {...bind(form, 'currency')} data={[...new Set([...CURRENCIES, currency])]} />
          <TextInput
            {...bind(form, 'size')}
            description={
              size && !parseSize(size).ok
                ? 'This gives no price per ml.'
                : 'Such as 30 ml, 1.7 fl oz or 50 g.'
            }
          />
          <TextInput
            {...bind(form, 'priceDate')}
            type="date"
            description="If empty, a new price is dated today."
          />
        </SimpleGrid>
      </Card>
      <Card title="Credit" lead="The app shows these with the product.">
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <TextInput {...bind(form, 'source')} description="If empty, SkinGrade’s curators." />
          <TextInput {...bind(form, 'licence')} />
        </SimpleGrid>
      </Card>
    </>
  );
}
