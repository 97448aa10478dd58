import { useNavigation } from '@react-navigation/native';
import { currentStreak } from '@skingrade/core';
import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import { StyleSheet } from 'react-native';
import type { RoutineView } from '../../data/routine/store';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Card, Inline } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

export function CheckInCard({ view: { checkIns, today } }: { view: RoutineView }) {
  const navigation = useNavigation();
  const streak = currentStreak(checkIns, today);
  const checkedIn = checkIns.some(({ date }) => date === today);
  const open = () => navigation.navigate('CheckIn');
  return (
    <Card style={styles.card}>
      <Inline wrap>
        <Inline style={styles.streak}>
          <Icon glyph={Flame} color={streak > 0 ? 'poor' : 'muted'} size={26} />
          <Text variant="strong">{streak > 0 ? `${streak}-day streak` : 'No streak yet'}</Text>
        </Inline>
        {checkedIn ? (
          <Button kind="secondary" icon={Check} label="Checked in" onPress={open} />
        ) : (
          <Button label="Check in" onPress={open} />
        )}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  streak: { flexGrow: 1, flexBasis: 140 },
});
