import { useNavigation } from '@react-navigation/native';
import { protocolGuide, type Day, type Routine } from '@skingrade/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { dotted } from '../format';
import { Icon } from '../Icon';
import { Card, Inline, Stack } from '../layout';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Where the running protocol stands on a date, and its word for the day. Nothing, outside a run. */
export function RunCard({ routine, date }: { routine: Routine; date: Day }) {
  const navigation = useNavigation();
  const guide = protocolGuide(routine, date);
  if (!guide) return null;
  const { protocol, day, phase, advice } = guide;
  return (
    <Touchable onPress={() => navigation.navigate('Protocol', { protocolId: protocol.id })}>
      <Card>
        <Inline>
          <Stack gap="none" grow>
            <Text variant="overline" color="accent">
              {protocol.title}
            </Text>
            <Text variant="small" color="muted">
              {dotted(`Day ${day} of ${protocol.days}`, phase.title)}
            </Text>
          </Stack>
          <Icon glyph={ChevronRight} color="muted" />
        </Inline>
        <ProgressBar share={day / protocol.days} />
        <Text variant="lead">{advice}</Text>
      </Card>
    </Touchable>
  );
}
