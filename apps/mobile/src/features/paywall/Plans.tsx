import type { Offering, ProductId } from '@skingrade/contract';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { formatPrice } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Inline, Stack } from '../../ui/layout';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface Props {
  offerings: Offering[];
  selected: ProductId;
  onSelect: (plan: ProductId) => void;
}

const perMonth = ({ priceMinor, months }: Offering) => priceMinor / months;

const periodOf = ({ months }: Offering) => ({ 1: 'a month', 12: 'a year' })[months] ?? `${months} months`;

export const priceOf = (offering: Offering): string =>
  `${formatPrice(offering.priceMinor, offering.currency)} for ${periodOf(offering)}`;

export function Plans({ offerings, selected, onSelect }: Props) {
  const colors = useColors();
  const dearest = Math.max(...offerings.map(perMonth));
  return (
    <Stack gap="sm" role="radiogroup" aria-label="Plan">
      {[...offerings]
        .sort((a, b) => perMonth(a) - perMonth(b))
        .map((offering) => {
          const { productId, title, months, currency } = offering;
          const on = productId === selected;
          // Rounded down, so that the saving is never overstated.
          const saving = Math.floor(100 * (1 - perMonth(offering) / dearest));
          return (
            <Touchable
              key={productId}
              role="radio"
              aria-checked={on}
              onPress={() => onSelect(productId)}
              style={[
                styles.plan,
                { backgroundColor: colors.surface, borderColor: on ? colors.accent : colors.line },
              ]}
            >
              <Icon glyph={on ? CircleCheck : Circle} color={on ? 'accent' : 'outline'} size={24} />
              <Stack gap="none" grow>
                <Inline spread wrap gap="xs">
                  <Text variant="strong">{title}</Text>
                  {saving > 0 && <Tag tone="good" label={`Save ${saving}%`} />}
                </Inline>
                <Text variant="small" color="muted">
                  <Text variant="small">{priceOf(offering)}</Text>
                  {months > 1 && ` · ${formatPrice(Math.ceil(perMonth(offering)), currency)} a month`}
                </Text>
              </Stack>
            </Touchable>
          );
        })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 2,
    borderRadius: radius.lg,
  },
});
