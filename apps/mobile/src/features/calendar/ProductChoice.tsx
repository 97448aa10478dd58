import { conflictsBetween, type RoutineProduct } from '@skingrade/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { matchesSearch, type ShelfProduct } from '../../data/routine/shelf-products';
import { Button } from '../../ui/Button';
import { CategoryIcon } from '../../ui/CategoryIcon';
import { Field } from '../../ui/Field';
import { dotted } from '../../ui/format';
import { List, Section } from '../../ui/layout';
import { describeTraits } from '../../ui/routine-format';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';

const SEARCH_FROM = 9;
const MOST_SHOWN = 30;

interface Props {
  title: string;
  shelf: ShelfProduct[];
  /** The products that the slot already holds. */
  present: RoutineProduct[];
  onChoose: (productId: string) => void;
  onNew: () => void;
}

export function ProductChoice({ title, shelf, present, onChoose, onNew }: Props) {
  const [search, setSearch] = useState('');
  const others = shelf.filter(({ id }) => !present.some((one) => one.id === id));
  const found = others.filter((entry) => matchesSearch(entry, search));
  const clashesWith = (product: RoutineProduct) =>
    present.find((other) => conflictsBetween(product, other).some(({ severity }) => severity === 'block'));

  let hint = 'Choose from your shelf.';
  if (others.length === 0)
    hint = shelf.length === 0 ? 'Your shelf is empty.' : 'All of your shelf is already in this slot.';

  return (
    <Screen footer={<Button kind="secondary" icon={Plus} label="New product" onPress={onNew} />}>
      <Section title={title} hint={hint}>
        {others.length >= SEARCH_FROM && (
          <Field label="Search your shelf" value={search} onChangeText={setSearch} autoCorrect={false} />
        )}
        {found.length > 0 && (
          <List>
            {found.slice(0, MOST_SHOWN).map((product) => {
              const other = clashesWith(product);
              return (
                <Row
                  key={product.id}
                  leading={<CategoryIcon category={product.traits.category} />}
                  title={product.name}
                  detail={dotted(product.product.brand, describeTraits(product.traits))}
                  onPress={() => onChoose(product.id)}
                >
                  {other && <Tag tone="bad" icon={CircleAlert} label={`Clashes with ${other.name}`} />}
                </Row>
              );
            })}
          </List>
        )}
        {found.length > MOST_SHOWN && (
          <Text color="muted">Search to find the other {found.length - MOST_SHOWN}.</Text>
        )}
        {found.length === 0 && others.length > 0 && (
          <Text color="muted">Nothing matches. Try fewer letters.</Text>
        )}
      </Section>
    </Screen>
  );
}
