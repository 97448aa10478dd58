import type { Dupe } from '@skingrade/contract';
import type { Letter } from '@skingrade/core';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { productOf } from '../../data/catalog';
import { useRecentReports } from '../../data/grades';
import { productTitle, type NewProduct } from '../../data/products';
import { useShelf } from '../../data/routine/shelf';
import { Button } from '../../ui/Button';
import { CategoryIcon } from '../../ui/CategoryIcon';
import { dotted } from '../../ui/format';
import { GradeBadge } from '../../ui/GradeBadge';
import { List, Stack } from '../../ui/layout';
import { packText } from '../../ui/price-format';
import { useOpenTab } from '../../ui/routes';
import { Row } from '../../ui/Row';
import { EmptyState } from '../../ui/states';
import { Heading } from '../../ui/Text';

const RECENT = 20;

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
  const recent = useRecentReports(RECENT);
  const shelf = useShelf();
  if (!recent || !shelf) return null;

  const graded = recent.map(({ product, grade }) => ({ id: product.id, product, letter: grade.letter }));
  const letters = new Map(graded.map(({ id, letter }) => [id, letter]));
  const shelved = shelf.map(({ product }) => ({ id: product.id, product, letter: letters.get(product.id) }));
  const groups = Object.entries<Choice[]>({
    'On your shelf': shelved,
    'Recent grades': graded.filter(({ id }) => !shelved.some((other) => other.id === id)),
    Dupes: dupes.map((dupe) => ({ id: dupe.id, product: productOf(dupe, ''), letter: dupe.letter })),
  })
    .map(([title, choices]) => ({ title, choices: choices.filter(({ id }) => !except.includes(id)) }))
    .filter(({ choices }) => choices.length > 0);

  if (groups.length === 0) {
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
  return groups.map(({ title, choices }) => (
    <Stack key={title} gap="sm">
      <Heading level={3} variant="overline" color="muted">
        {title}
      </Heading>
      <List>
        {choices.map(({ id, product, letter }) => (
          <Row
            key={id}
            leading={
              letter ? <GradeBadge letter={letter} size={44} /> : <CategoryIcon category={product.category} />
            }
            title={productTitle(product)}
            detail={dotted(product.brand, packText(product))}
            onPress={() => onPick(id)}
          />
        ))}
      </List>
    </Stack>
  ));
}
