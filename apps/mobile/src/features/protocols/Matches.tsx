import { useNavigation } from '@react-navigation/native';
import {
  className,
  listOf,
  midSentence,
  unaskedClasses,
  type ProtocolMatch,
  type RoutineProduct,
} from '@skingrade/core';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { List, Stack } from '../../ui/layout';
import { ProductArt } from '../../ui/product/packs';
import { describeTraits } from '../../ui/routine/routine-format';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { ShelfList } from '../../ui/product/ShelfList';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';

interface Props {
  matches: ProtocolMatch[];
  onChoose: (activeClass: string, productId: string | null) => void;
}

/** The shelf product that stands for each of a protocol's needs. */
export function Matches({ matches, onChoose }: Props) {
  const [openedClass, setOpenedClass] = useState<string | null>(null);
  const opened = matches.find(({ activeClass }) => activeClass === openedClass);
  return (
    <>
      <List>
        {matches.map(({ activeClass, category, title, product, optional, titrated, candidates }) => (
          <Row
            key={activeClass}
            leading={<ProductArt traits={product?.traits ?? { category, classes: [activeClass] }} />}
            title={title}
            detail={product?.name ?? (candidates.length > 0 ? 'None chosen' : 'Not on your shelf')}
            onPress={titrated ? undefined : () => setOpenedClass(activeClass)}
          >
            {titrated && <Tag tone="accent" label="On titration’s nights" />}
            {product && <AlsoHas product={product} activeClass={activeClass} />}
            {!product &&
              (optional ? (
                <Tag label="Optional" />
              ) : (
                <Tag tone="caution" icon={TriangleAlert} label="Missing" />
              ))}
          </Row>
        ))}
      </List>
      {opened && <Choice match={opened} onChoose={onChoose} onClose={() => setOpenedClass(null)} />}
    </>
  );
}

function AlsoHas({ product, activeClass }: { product: RoutineProduct; activeClass: string }) {
  const extra = unaskedClasses(product, activeClass).map((name) => midSentence(className(name)));
  return extra.length > 0 && <Tag tone="caution" icon={TriangleAlert} label={`Also has ${listOf(extra)}`} />;
}

function Choice({
  match,
  onChoose,
  onClose,
}: Pick<Props, 'onChoose'> & { match: ProtocolMatch; onClose: () => void }) {
  const navigation = useNavigation();
  const choose = (productId: string | null) => {
    onChoose(match.activeClass, productId);
    onClose();
  };
  return (
    <Sheet title={match.title} onClose={onClose}>
      <Text color="muted">{match.lookFor}</Text>
      <ShelfList items={match.candidates} textOf={({ name }) => name}>
        {(product) => (
          <Row
            key={product.id}
            leading={<ProductArt traits={product.traits} />}
            title={product.name}
            detail={describeTraits(product.traits)}
            trailing={product.id === match.product?.id ? <Icon glyph={Check} color="accent" /> : undefined}
            onPress={() => choose(product.id)}
          >
            <AlsoHas product={product} activeClass={match.activeClass} />
          </Row>
        )}
      </ShelfList>
      <Stack gap="sm">
        <Button
          kind="secondary"
          icon={Plus}
          label="New product"
          onPress={() => {
            onClose();
            navigation.navigate('NewShelfItem');
          }}
        />
        {match.product && <Button kind="quiet" label="Go without" onPress={() => choose(null)} />}
      </Stack>
    </Sheet>
  );
}
