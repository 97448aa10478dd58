import { exchange, savingsPercent } from '@skingrade/core';
import { perMlOf } from '../../data/products';
import { useReference } from '../../data/reference';
import { formatMoney } from '../../ui/format';
import { List } from '../../ui/layout';
import { packText } from '../../ui/product/price-format';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { Pair, type Sides } from './Pair';
import type { Side } from './side';

export function Prices({ sides }: { sides: Sides }) {
  return (
    <List>
      <Pair title="Price per ml" sides={sides}>
        {(side, other) => <Price side={side} other={other} />}
      </Pair>
    </List>
  );
}

function Price({ side: { product }, other }: { side: Side; other: Side }) {
  const { exchangeRates } = useReference();
  const [own, theirs] = [perMlOf(product), perMlOf(other.product)];
  if (own === null) {
    return (
      <Text variant="small" color="muted">
        {product.priceMinor === null ? 'No price given' : 'No size given'}
      </Text>
    );
  }
  const converted = theirs && exchange(theirs, other.product.currency, product.currency, exchangeRates);
  const saved = converted ? Math.min(99, savingsPercent(converted, own)) : 0;
  return (
    <>
      <Text variant="title">{formatMoney(own, product.currency)}</Text>
      <Text variant="caption" color="muted">
        {packText(product)}
      </Text>
      {saved > 0 && <Tag tone="good" label={`${saved}% less`} />}
    </>
  );
}
