import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Inline } from './layout';
import { Text } from './Text';
import { radius, space, useColors, type Tone } from './theme';

export function Tag({ label, tone = 'muted', icon }: { label: string; tone?: Tone; icon?: Glyph }) {
  const colors = useColors();
  return (
    <Inline gap="xs" style={[styles.tag, { backgroundColor: colors[`${tone}Soft`] }]}>
      {icon && <Icon glyph={icon} color={tone} size={15} />}
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radius.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
  },
});
