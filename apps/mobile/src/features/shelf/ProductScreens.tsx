import ShelvingUnit from 'lucide-react-native/icons/shelving-unit';
import { useState } from 'react';
import { newId } from '../../data/database';
import { currencyOf, profile } from '../../data/profile';
import type { Product } from '../../data/products';
import { newShelfItem, useShelfEntry } from '../../data/routine/shelf';
import { useRoutine } from '../../data/routine/store';
import { Button } from '../../ui/Button';
import { useOpenTab, useParams } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { ProductEditor } from './ProductEditor';

export function NewProductScreen() {
  const [item] = useState(() => newShelfItem(newId()));
  const view = useRoutine();
  const user = profile.useValue();
  if (!view || !user) return null;
  const product: Product = {
    id: item.id,
    createdAt: item.addedAt,
    source: 'user',
    credit: null,
    name: '',
    brand: '',
    barcode: null,
    category: 'other',
    inciText: '',
    labelPercents: [],
    keepAsTyped: [],
    priceMinor: null,
    currency: currencyOf(user),
    sizeMl: null,
  };
  return <ProductEditor entry={{ product, item }} gradeId={null} view={view} isNew />;
}

export function EditProductScreen() {
  const openTab = useOpenTab();
  const { productId } = useParams<'ShelfItem'>();
  const entry = useShelfEntry(productId);
  const view = useRoutine();
  if (entry === undefined || !view) return null;
  if (entry === null) {
    return (
      <Screen>
        <EmptyState icon={ShelvingUnit} title="Not on your shelf" text="This product has been deleted.">
          <Button label="Open the shelf" onPress={() => openTab('Shelf')} />
        </EmptyState>
      </Screen>
    );
  }
  return <ProductEditor key={entry.item.id} entry={entry} gradeId={entry.gradeId} view={view} />;
}
