import { useNavigation } from '@react-navigation/native';
import { conflictsBetween, type RoutineProduct } from '@skingrade/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import { useReference } from '../../data/reference';
import { searchTextOf, shelfProductOf, type ShelfEntry } from '../../data/routine/shelf-products';
import { Button } from '../../ui/Button';
import { dotted } from '../../ui/format';
import { Section } from '../../ui/layout';
import { ProductArt } from '../../ui/product/packs';
import { describeTraits } from '../../ui/routine/routine-format';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ShelfList } from '../../ui/product/ShelfList';
import { Tag } from '../../ui/Tag';

interface Props {
  title: string;
  shelf: ShelfEntry[];
  /** The products that the slot already holds. */
  present: RoutineProduct[];
  onChoose: (productId: string) => void;
}

export function ProductChoice({ title, shelf, present, onChoose }: Props) {
  const navigation = useNavigation();
  const reference = useReference();
  const others = shelf.filter(({ item }) => !present.some(({ id }) => id === item.id));

  let hint = 'Choose from your shelf.';
  if (others.length === 0)
    hint =
      shelf.length === 0
        ? 'Your shelf is empty. A name is enough to add a product.'
        : 'All of your shelf is already in this slot.';

  return (
    <Screen
      footer={
        <Button
          kind="secondary"
          icon={Plus}
          label="New product"
          onPress={() => navigation.navigate('NewShelfItem')}
        />
      }
    >
      <Section title={title} hint={hint}>
        <ShelfList items={others} textOf={searchTextOf}>
          {(entry) => {
            const product = shelfProductOf(entry, reference);
            const blocker = present.find((other) =>
              conflictsBetween(product, other).some(({ severity }) => severity === 'block'),
            );
            return (
              <Row
                key={product.id}
                leading={<ProductArt traits={product.traits} />}
                title={product.name}
                detail={dotted(entry.product.brand, describeTraits(product.traits))}
                onPress={() => onChoose(product.id)}
              >
                {blocker && <Tag tone="bad" icon={CircleAlert} label={`Clashes with ${blocker.name}`} />}
              </Row>
            );
          }}
        </ShelfList>
      </Section>
    </Screen>
  );
}
