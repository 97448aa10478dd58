import type { CatalogProduct } from '@skingrade/contract';
import PackageSearch from 'lucide-react-native/icons/package-search';
import Search from 'lucide-react-native/icons/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { creditOf, SHORTEST_SEARCH, useCatalogSearch } from '../../../data/catalog';
import { Button } from '../../../ui/Button';
import { Field } from '../../../ui/Field';
import { categoryLabel, counted, dotted, formatPrice } from '../../../ui/format';
import { List, Stack } from '../../../ui/layout';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { EmptyState, Loading } from '../../../ui/states';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { fieldsOf } from '../catalog-fields';
import { OtherWays } from '../OtherWays';
import { useHandOver } from '../useHandOver';

export function SearchScreen() {
  const [text, setText] = useState('');
  return (
    <Screen>
      <Field
        label="Product or brand"
        placeholder="Niacinamide serum"
        value={text}
        onChangeText={setText}
        inputMode="search"
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={200}
        autoFocus
      />
      <Results text={text.trim()} />
    </Screen>
  );
}

function Results({ text }: { text: string }) {
  const { data: products, error, refetch } = useCatalogSearch(text);
  const { handOver, question } = useHandOver();

  if (text.length < SHORTEST_SEARCH) {
    return (
      <EmptyState
        icon={Search}
        title="Find it by name"
        text="A few letters of the brand or the product will do. Spelling need not be perfect."
      />
    );
  }
  if (error && !products) {
    return (
      <EmptyState
        icon={WifiOff}
        title="Search needs a connection"
        text={`${error.message} Grading a label works without one.`}
      >
        <OtherWays best="photo" />
        <Button kind="quiet" label="Try again" onPress={() => void refetch()} />
      </EmptyState>
    );
  }
  if (!products) return <Loading label="Searching" />;
  if (products.length === 0) {
    return (
      <EmptyState
        icon={PackageSearch}
        title="Not in the catalog yet"
        text="Try fewer words. Or use the ingredient list, which is all that a grade needs."
      >
        <OtherWays best="photo" />
      </EmptyState>
    );
  }
  return (
    <>
      <Stack gap="sm">
        <Text variant="label" color="muted" aria-live="polite">
          {counted(products.length, 'result')}
        </Text>
        <List>
          {products.map((product) => (
            <ProductRow key={product.id} product={product} onPress={() => handOver(fieldsOf(product))} />
          ))}
        </List>
      </Stack>
      <Stack gap="sm">
        <Text variant="small" color="muted" centered>
          Not here, or has the formula changed?
        </Text>
        <OtherWays />
      </Stack>
      {question}
    </>
  );
}

function ProductRow({ product, onPress }: { product: CatalogProduct; onPress: () => void }) {
  const { name, brand, category, sizeMl, priceMinor, currency, sample } = product;
  const detail = dotted(
    brand,
    category !== 'other' && categoryLabel(category),
    sizeMl !== null && `${Number(sizeMl.toFixed(1))} ml`,
    priceMinor !== null && currency !== null && formatPrice(priceMinor, currency),
  );
  return (
    <Row title={name} detail={detail} onPress={onPress}>
      {sample ? (
        <Tag label="Fictional sample" />
      ) : (
        <Text variant="caption" color="muted">
          {creditOf(product)}
        </Text>
      )}
    </Row>
  );
}
