import { profileOf, similarity } from '@skingrade/core';
import { productTitle } from '../../data/products';
import { Inline, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useLargeText } from '../../ui/text-scale';
import { Actives } from './Actives';
import { Ingredients } from './Ingredients';
import type { Sides } from './Pair';
import { Prices } from './Prices';
import { openGrade } from './side';
import { SideCard } from './SideCard';

export type Place = 'left' | 'right';

export function Comparison({ sides, onChange }: { sides: Sides; onChange: (place: Place) => void }) {
  const stacked = useLargeText();
  const [left, right] = sides;
  const [first, second] = sides.map(openGrade);
  const Columns = stacked ? Stack : Inline;
  return (
    <>
      <Stack>
        <Columns gap="sm" align="stretch">
          <Stack grow={!stacked}>
            <SideCard side={left} onChange={() => onChange('left')} />
          </Stack>
          <Stack grow={!stacked}>
            <SideCard side={right} onChange={() => onChange('right')} />
          </Stack>
        </Columns>
        {first && second && first.items.length + second.items.length > 0 && (
          <Text variant="lead" centered>
            Their actives are a {Math.round(similarity(profileOf(first), profileOf(second)) * 100)}% match.
          </Text>
        )}
        <Prices sides={sides} />
      </Stack>
      <Actives sides={sides} />
      {sides.map(
        ({ id, product, cautions }) =>
          cautions.length > 0 && (
            <Notice key={id} tone="caution" title={productTitle(product)} text={cautions.join('\n\n')} />
          ),
      )}
      <Ingredients sides={sides} />
      {sides.map(
        ({ id, product }) =>
          product.credit !== null && (
            <Text key={id} variant="caption" color="muted">
              {productTitle(product)}: {product.credit}.
            </Text>
          ),
      )}
    </>
  );
}
