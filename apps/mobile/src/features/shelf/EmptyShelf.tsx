import type { Category } from '@skingrade/core';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Button } from '../../ui/Button';
import { Card, Stack } from '../../ui/layout';
import { Pack } from '../../ui/product/packs';
import { useOpenTab } from '../../ui/routes';
import { Heading, Text } from '../../ui/Text';
import { useColors, type Tone } from '../../ui/theme';

const PACKS: [Category, Tone, x: number][] = [
  ['cleanser', 'muted', -58],
  ['toner', 'poor', -32],
  ['serum', 'accent', -6],
  ['moisturiser', 'good', 26],
  ['sunscreen', 'caution', 58],
];

export function EmptyShelf({ onAdd }: { onAdd: () => void }) {
  const colors = useColors();
  const openTab = useOpenTab();
  return (
    <Card gap="lg">
      <View aria-hidden>
        <Svg width="100%" height={160} viewBox="-84 -80 168 82">
          <Path d="M-76 0a76 76 0 0 1 152 0z" fill={colors.accentSoft} />
          {PACKS.map(([category, tone, x]) => (
            <Pack
              key={category}
              category={category}
              tone={tone}
              strokeWidth={0.9}
              transform={`translate(${x} 0)`}
            />
          ))}
          <Path d="M-83 0h166" stroke={colors.ink} strokeLinecap="round" />
        </Svg>
      </View>
      <Stack gap="xs">
        <Heading centered>What is in your bathroom?</Heading>
        <Text color="muted" centered>
          Add what you use, and SkinGrade puts it in order and keeps apart what clashes. It is free, and needs
          no grade.
        </Text>
      </Stack>
      <Stack gap="sm">
        <Button icon={Plus} label="Add a product" onPress={onAdd} />
        <Button kind="quiet" label="Scan or grade one" onPress={() => openTab('Grade')} />
      </Stack>
    </Card>
  );
}
