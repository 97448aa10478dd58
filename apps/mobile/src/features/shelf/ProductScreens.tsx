import ShelvingUnit from 'lucide-react-native/icons/shelving-unit';
import { useState } from 'react';
import { currencyOf, profile } from '../../data/profile';
import { blankShelfEntry, useShelfEntry, useShelfGrade } from '../../data/routine/shelf';
import { useRoutine, type RoutineView } from '../../data/routine/store';
import { Button } from '../../ui/Button';
import { useOpenTab, useParams } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { ProductEditor } from './ProductEditor';

export function NewProductScreen() {
  const view = useRoutine();
  const user = profile.useValue();
  return view && user ? <NewProduct view={view} currency={currencyOf(user)} /> : null;
}

function NewProduct({ view, currency }: { view: RoutineView; currency: string }) {
  const [entry] = useState(() => blankShelfEntry(currency));
  return <ProductEditor entry={entry} graded={false} view={view} isNew />;
}

export function EditProductScreen() {
  const openTab = useOpenTab();
  const { productId } = useParams<'ShelfItem'>();
  const entry = useShelfEntry(productId);
  const grade = useShelfGrade(productId);
  const view = useRoutine();
  if (entry === undefined || grade === undefined || !view) return null;
  if (entry === null) {
    return (
      <Screen>
        <EmptyState icon={ShelvingUnit} title="Not on your shelf" text="This product has been deleted.">
          <Button label="Open the shelf" onPress={() => openTab('Shelf')} />
        </EmptyState>
      </Screen>
    );
  }
  return <ProductEditor key={entry.item.id} entry={entry} graded={grade !== null} view={view} />;
}
