import { useNavigation } from '@react-navigation/native';
import type { Grade } from '@skingrade/core';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Inline, List, Section } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { radius, useColors } from '../../ui/theme';

export function UnlockButton() {
  const navigation = useNavigation();
  return (
    <Button
      label="Upgrade to see the full report"
      onPress={() => navigation.navigate('Paywall', { reason: 'report' })}
    />
  );
}

/** Names only, from A to Z, over smudges that are the same for every active: nothing locked is rendered. */
export function LockedActives({ grade }: { grade: Grade }) {
  const { line } = useColors();
  const smudge = { backgroundColor: line, boxShadow: `0 0 6px 3px ${line}` };
  const names = [...grade.items, ...grade.ungraded]
    .map(({ name }) => name)
    .sort((a, b) => a.localeCompare(b));
  return (
    <Section
      title="Actives"
      hint="Premium shows each one’s dose, whether it works, and the studies behind it."
    >
      <List>
        {names.map((name) => (
          <Row key={name} title={name} trailing={<Icon glyph={Lock} color="muted" size={18} />}>
            <Inline aria-hidden gap="lg" style={styles.smudges}>
              <View style={[styles.smudge, smudge, { flex: 1 }]} />
              <View style={[styles.smudge, smudge, { flex: 2 }]} />
            </Inline>
          </Row>
        ))}
      </List>
      <UnlockButton />
    </Section>
  );
}

const styles = StyleSheet.create({
  smudges: { padding: 6 },
  smudge: { height: 8, borderRadius: radius.round },
});
