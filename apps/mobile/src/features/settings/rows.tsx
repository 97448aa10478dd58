import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from '../../ui/Icon';
import { Group, List } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { useLargeText } from '../../ui/text-scale';
import { radius, space, useColors, type Tone } from '../../ui/theme';

export function Settings({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Group title={title}>
      <List>{children}</List>
    </Group>
  );
}

interface Props {
  icon: Glyph;
  title: string;
  detail?: string;
  tone?: Tone;
  busy?: boolean;
  onPress: () => void;
}

export function Setting({ icon, tone = 'accent', busy, onPress, ...text }: Props) {
  const colors = useColors();
  const roomy = !useLargeText();
  return (
    <Row
      {...text}
      leading={
        roomy && (
          <View style={[styles.tile, { backgroundColor: colors[`${tone}Soft`] }]}>
            <Icon glyph={icon} color={tone} />
          </View>
        )
      }
      trailing={busy && <ActivityIndicator aria-label="Working" color={colors.accent} />}
      onPress={() => !busy && onPress()}
    />
  );
}

const styles = StyleSheet.create({ tile: { padding: space.sm, borderRadius: radius.md } });
