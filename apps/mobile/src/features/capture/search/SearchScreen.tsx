import type { CatalogProduct } from '@skingrade/contract';
import { counted, productTraits } from '@skingrade/core';
import PackageSearch from 'lucide-react-native/icons/package-search';
import Search from 'lucide-react-native/icons/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { creditOf, productOf, SHORTEST_SEARCH, useCatalogSearch } from '../../../data/catalog';
import { gradeInputOf } from '../../../data/products';
import { useReference } from '../../../data/reference';
import { Button } from '../../../ui/Button';
import { Field } from '../../../ui/Field';
import { dotted } from '../../../ui/format';
import { List, Stack } from '../../../ui/layout';
import { ProductArt } from '../../../ui/product/packs';
import { packText } from '../../../ui/product/price-format';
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
            <ProductRow key={product.id} listed={product} onPress={() => handOver(fieldsOf(product))} />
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

function ProductRow({ listed, onPress }: { listed: CatalogProduct; onPress: () => void }) {
  const product = productOf(listed, '');
  const traits = productTraits(gradeInputOf(product), useReference());
  return (
    <Row
      leading={<ProductArt traits={traits} />}
      title={product.name}
      detail={dotted(product.brand, packText(product))}
      onPress={onPress}
    >
      {listed.sample ? (
        <Tag label="Fictional sample" />
      ) : (
        <Text variant="caption" color="muted">
          {creditOf(listed)}
        </Text>
      )}
    </Row>
  );
}
