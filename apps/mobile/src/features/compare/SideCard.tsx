import { useNavigation } from '@react-navigation/native';
import type { Dupe } from '@skingrade/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { useShelving } from '../../data/dupes';
import { productTitle } from '../../data/products';
import { Button } from '../../ui/Button';
import { GradeBadge } from '../../ui/grade/GradeBadge';
import { Icon } from '../../ui/Icon';
import { Card, Inline, Stack } from '../../ui/layout';
import { ProductArt } from '../../ui/product/packs';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { openGrade, type Side } from './side';

/** A column's head: the product, which a tap changes, and the way on to it. */
export function SideCard({ side, onChange }: { side: Side; onChange: () => void }) {
  const { product, letter } = side;
  const grade = openGrade(side);
  return (
    <Card gap="xs" style={styles.card}>
      <Touchable accessibilityHint="Chooses another product" onPress={onChange} style={styles.product}>
        <Inline spread align="flex-start">
          {letter ? (
            <GradeBadge letter={letter} size={56} />
          ) : (
            <ProductArt
              size={56}
              traits={{ category: product.category, classes: side.actives.map((active) => active.class) }}
            />
          )}
          <Icon glyph={ChevronDown} color="muted" />
        </Inline>
        <Stack gap="none">
          <Text variant="strong">{productTitle(product)}</Text>
          {product.brand !== '' && (
            <Text variant="small" color="muted">
              {product.brand}
            </Text>
          )}
          {grade && letter !== 'none' && <Text variant="small">{grade.score} out of 100</Text>}
          {letter === null && <Text variant="small">Not graded yet</Text>}
        </Stack>
      </Touchable>
      <Inline>
        {side.dupe ? <Shelve dupe={side.dupe} currency={product.currency} /> : <Open side={side} />}
      </Inline>
    </Card>
  );
}

function Open({ side: { id, gradeId } }: { side: Side }) {
  const navigation = useNavigation();
  return gradeId === null ? (
    <Button
      kind="quiet"
      label="Open product"
      onPress={() => navigation.navigate('ShelfItem', { productId: id })}
    />
  ) : (
    <Button kind="quiet" label="See report" onPress={() => navigation.navigate('Report', { gradeId })} />
  );
}

function Shelve({ dupe, currency }: { dupe: Dupe; currency: string }) {
  const navigation = useNavigation();
  const { shelvedId, shelve, busy } = useShelving(dupe, currency);
  return shelvedId === null ? (
    <Button kind="quiet" label="Add to shelf" busy={busy} onPress={shelve} />
  ) : (
    <Button
      kind="quiet"
      label="On shelf"
      onPress={() => navigation.navigate('ShelfItem', { productId: shelvedId })}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingBottom: space.xs },
  product: { flexGrow: 1, justifyContent: 'flex-start', gap: space.md },
});
