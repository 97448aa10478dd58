import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { productTitle } from '../../data/products';
import { Inline, Stack } from '../../ui/layout';
import { Heading, Text } from '../../ui/Text';
import { useLargeText } from '../../ui/text-scale';
import { space, useColors } from '../../ui/theme';
import type { Side } from './side';

export type Sides = readonly [Side, Side];

interface Props {
  title: string;
  hint?: string;
  sides: Sides;
  children: (side: Side, other: Side) => ReactNode;
}

/** One row of the comparison, in two columns. With large text the two stack, each under its product's name. */
export function Pair({ title, hint, sides: [left, right], children }: Props) {
  const { line } = useColors();
  const stacked = useLargeText();
  const cell = (side: Side, other: Side) => (
    <Stack gap="xs" grow={!stacked} role="group" aria-label={`${title}: ${productTitle(side.product)}`}>
      {stacked && (
        <Text variant="caption" color="muted">
          {productTitle(side.product)}
        </Text>
      )}
      {children(side, other)}
    </Stack>
  );
  return (
    <Stack gap="sm" style={styles.pair}>
      <View>
        <Heading level={3}>{title}</Heading>
        {hint !== undefined && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )}
      </View>
      <Inline gap="md" align="stretch" style={stacked && styles.stacked}>
        {cell(left, right)}
        <View style={[styles.rule, { backgroundColor: line }]} />
        {cell(right, left)}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  pair: { padding: space.lg },
  stacked: { flexDirection: 'column' },
  rule: { minWidth: 1, minHeight: 1 },
});
