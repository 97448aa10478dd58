import type { Dupe } from '@skingrade/contract';
import { productTraits, type Letter } from '@skingrade/core';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { productOf } from '../../data/catalog';
import { useRecentReports } from '../../data/grades';
import { gradeInputOf, productTitle, type NewProduct } from '../../data/products';
import { useReference } from '../../data/reference';
import { useShelf } from '../../data/routine/shelf';
import { Button } from '../../ui/Button';
import { dotted } from '../../ui/format';
import { GradeBadge } from '../../ui/grade/GradeBadge';
import { Group, List } from '../../ui/layout';
import { ProductArt } from '../../ui/product/packs';
import { packText } from '../../ui/product/price-format';
import { useOpenTab } from '../../ui/routes';
import { Row } from '../../ui/Row';
import { ShelfList } from '../../ui/product/ShelfList';
import { EmptyState } from '../../ui/states';

const RECENT = 10;

interface Choice {
  id: string;
  product: NewProduct;
  letter?: Letter;
}

interface Props {
  dupes: readonly Dupe[];
  /** The products that are being compared already. */
  except: readonly (string | undefined)[];
  onPick: (id: string) => void;
}

/** The products that can take a side: recent grades, the rest of the shelf, and dupes. */
export function Choices({ dupes, except, onPick }: Props) {
  const openTab = useOpenTab();
  const reference = useReference();
  const reports = useRecentReports(RECENT);
  const entries = useShelf();
  if (!reports || !entries) return null;

  const offered = (choices: Choice[]) => choices.filter(({ id }) => !except.includes(id));
  const recent = offered(
    reports.map(({ product, grade }) => ({ id: product.id, product, letter: grade.letter })),
  );
  const shelf = offered(entries.map(({ product }) => ({ id: product.id, product }))).filter(
    ({ id }) => !recent.some((other) => other.id === id),
  );
  const listed = offered(
    dupes.map((dupe) => ({ id: dupe.id, product: productOf(dupe, ''), letter: dupe.letter })),
  );

  if (recent.length + shelf.length + listed.length === 0) {
    return (
      <EmptyState
        icon={Columns2}
        title="Nothing else to compare yet"
        text="Grade another product or put one on your shelf, and it will be offered here."
      >
        <Button label="Grade a product" onPress={() => openTab('Grade')} />
      </EmptyState>
    );
  }

  const row = ({ id, product, letter }: Choice) => (
    <Row
      key={id}
      leading={
        letter ? (
          <GradeBadge letter={letter} />
        ) : (
          <ProductArt traits={productTraits(gradeInputOf(product), reference)} />
        )
      }
      title={productTitle(product)}
      detail={dotted(product.brand, packText(product))}
      onPress={() => onPick(id)}
    />
  );
  return (
    <>
      {recent.length > 0 && (
        <Group title="Recent grades">
          <List>{recent.map(row)}</List>
        </Group>
      )}
      {shelf.length > 0 && (
        <Group title="On your shelf">
          <ShelfList items={shelf} textOf={({ product }) => `${product.brand} ${productTitle(product)}`}>
            {row}
          </ShelfList>
        </Group>
      )}
      {listed.length > 0 && (
        <Group title="Dupes">
          <List>{listed.map(row)}</List>
        </Group>
      )}
    </>
  );
}
