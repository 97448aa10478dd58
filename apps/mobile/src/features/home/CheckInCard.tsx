import { useNavigation } from '@react-navigation/native';
import { currentStreak, type CheckIn } from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import { StyleSheet } from 'react-native';
import { saveCheckIn } from '../../data/routine/check-ins';
import type { RoutineView } from '../../data/routine/store';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/choices';
import { Icon } from '../../ui/Icon';
import { Card, Divider, Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useLargeText } from '../../ui/text-scale';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function CheckInCard({ view: { checkIns, today } }: { view: RoutineView }) {
  const navigation = useNavigation();
  const streak = currentStreak(checkIns, today);
  const checkedIn = checkIns.find(({ date }) => date === today);
  const markDone = useMutation({
    mutationFn: (saved: CheckIn) => saveCheckIn({ ...saved, routineDone: true }, saved.date),
  });
  const Layout = useLargeText() ? Stack : Inline;
  const open = () => navigation.navigate('CheckIn');
  return (
    <Card style={styles.card}>
      <Layout>
        <Touchable onPress={() => navigation.navigate('History')} style={styles.streak}>
          <Inline>
            <Icon glyph={Flame} color={streak > 0 ? 'poor' : 'muted'} size={26} />
            <Stack gap="none" grow>
              <Text variant="strong">{streak > 0 ? `${streak}-day streak` : 'No streak yet'}</Text>
              <Text variant="small" color="muted">
                See history
              </Text>
            </Stack>
          </Inline>
        </Touchable>
        {checkedIn ? (
          <Button kind="secondary" icon={Check} label="Checked in" onPress={open} />
        ) : (
          <Button label="Check in" onPress={open} />
        )}
      </Layout>
      {checkedIn && !checkedIn.routineDone && (
        <Stack gap="sm">
          <Divider />
          <Checkbox
            label="I did my routine"
            detail="Today counts toward your streak once you have."
            checked={markDone.isPending}
            onChange={() => markDone.mutate(checkedIn)}
          />
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  streak: { flexGrow: 1, flexShrink: 1 },
});
