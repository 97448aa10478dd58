import { useNavigation } from '@react-navigation/native';
import type { Dupe } from '@skingrade/contract';
import { localDate } from '@skingrade/core';
import Check from 'lucide-react-native/icons/check';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { creditOf, productOf } from '../../data/catalog';
import { useShelving } from '../../data/dupes';
import { perMlOf } from '../../data/products';
import { Button } from '../../ui/Button';
import { categoryLabel, dotted, formatDate, formatMoney } from '../../ui/format';
import { GradeBadge } from '../../ui/grade/GradeBadge';
import { Card, Divider, Inline, Stack } from '../../ui/layout';
import { packText } from '../../ui/product/price-format';
import { Tag } from '../../ui/Tag';
import { Heading, Text } from '../../ui/Text';
import { radius, space, useColors, type ColorName } from '../../ui/theme';

interface Props {
  dupe: Dupe;
  /** The currency of the search. */
  currency: string;
  onCompare: () => void;
}

const dated = (what: string, day: string | null) =>
  day !== null && `${what} of ${formatDate(localDate(day))}`;

export function DupeCard({ dupe, currency, onCompare }: Props) {
  const navigation = useNavigation();
  const { ground } = useColors();
  const { shelvedId, shelve, busy } = useShelving(dupe, currency);
  const { name, brand, category, letter, similarity, pricePerMl, savingsPercent } = dupe;
  const product = productOf(dupe, currency);
  const perMl = pricePerMl ?? perMlOf(product);
  const title = dotted(name, brand);

  return (
    <Card role="listitem" gap="none" style={styles.card}>
      <Stack style={styles.facts}>
        <Inline gap="md">
          <GradeBadge letter={letter} />
          <Stack gap="none" grow>
            <Heading level={3}>{name}</Heading>
            <Text variant="small" color="muted">
              {dotted(brand, category !== 'other' && categoryLabel(category))}
            </Text>
          </Stack>
        </Inline>
        <Inline wrap align="flex-start" style={[styles.figures, { backgroundColor: ground }]}>
          <Figure value={`${Math.round(similarity * 100)}%`} label="match" />
          {perMl === null ? (
            <Figure value="–" label="no price" color="muted" />
          ) : (
            <Figure
              value={formatMoney(perMl, pricePerMl === null ? product.currency : currency)}
              label="per ml"
            />
          )}
          {savingsPercent !== null && (
            <Figure
              value={savingsPercent < 1 ? '<1%' : `${Math.min(99, savingsPercent)}%`}
              label="cheaper"
              color="good"
            />
          )}
        </Inline>
        <Inline wrap>
          <Text variant="caption" color="muted">
            {dotted(packText(product), dated('price', dupe.priceDate), dated('exchange rate', dupe.rateDate))}
          </Text>
          {dupe.sample ? (
            <Tag label="Fictional sample" />
          ) : (
            <Text variant="caption" color="muted">
              {creditOf(dupe)}
            </Text>
          )}
        </Inline>
      </Stack>
      <Divider />
      <Inline wrap spread gap="none" style={styles.actions}>
        <Button
          kind="quiet"
          icon={Columns2}
          label="Compare"
          spokenLabel={`Compare: ${title}`}
          onPress={onCompare}
        />
        {shelvedId === null ? (
          <Button
            kind="quiet"
            icon={Plus}
            label="Add to shelf"
            spokenLabel={`Add to shelf: ${title}`}
            busy={busy}
            onPress={shelve}
          />
        ) : (
          <Button
            kind="quiet"
            icon={Check}
            label="On shelf"
            spokenLabel={`On shelf: ${title}`}
            onPress={() => navigation.navigate('ShelfItem', { productId: shelvedId })}
          />
        )}
      </Inline>
    </Card>
  );
}

function Figure({ value, label, color }: { value: string; label: string; color?: ColorName }) {
  return (
    <Text variant="title" color={color} centered style={styles.figure}>
      {value}
      {'\n'}
      <Text variant="small" color={color ?? 'muted'}>
        {label}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  facts: { padding: space.lg },
  figures: { padding: space.sm, paddingTop: space.md, borderRadius: radius.md },
  figure: { flexGrow: 1, lineHeight: 24 },
  actions: { paddingHorizontal: space.lg },
});
