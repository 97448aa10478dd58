import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { profile } from '../../data/profile';
import { mendDelivery, setReminder, useDelivery } from '../../data/reminder';
import { notifier } from '../../platform/reminders';
import type { Delivery } from '../../platform/reminders.types';
import { TimeInput } from '../../platform/TimeInput';
import { Button } from '../../ui/Button';
import { Card, Inline, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { formatTime } from '../../ui/routine/reminder-text';
import { Screen } from '../../ui/Screen';
import { Tag } from '../../ui/Tag';
import { Heading, Text } from '../../ui/Text';

const USUAL_TIME = '21:00';

export function ReminderScreen() {
  const stored = profile.useValue();
  const delivery = useDelivery();
  const [picked, setPicked] = useState<string | null>(null);
  const save = useMutation({ mutationFn: setReminder });
  if (!stored) return <Screen />;

  const saved = stored.reminderTime;
  const time = picked ?? saved ?? USUAL_TIME;
  const action = notifier
    ? { icon: Bell, label: saved ? 'Save the new time' : 'Turn on the reminder' }
    : { icon: CalendarPlus, label: 'Add to my calendar' };
  return (
    <Screen
      footer={
        (!notifier || time !== saved) && (
          <Button {...action} busy={save.isPending} onPress={() => save.mutate(time)} />
        )
      }
    >
      <Stack gap="sm">
        <Heading variant="display">A daily nudge</Heading>
        <Text color="muted">
          {notifier
            ? 'One notification a day, at your local time wherever you are. Tap it to open the check-in.'
            : 'A browser cannot remind you once SkinGrade is closed, so your calendar does it: download a daily event with an alert, and open it.'}
        </Text>
      </Stack>
      <Card gap="lg">
        <Inline spread wrap>
          <Text variant="label">Every day at</Text>
          <Status saved={saved} delivery={delivery} />
        </Inline>
        <TimeInput label="Reminder time" value={time} onChange={setPicked} />
      </Card>
      {saved && (
        <Stack gap="sm">
          {delivery && delivery !== 'onTime' && <Trouble delivery={delivery} />}
          {!notifier && (
            <Notice
              title="Open the file to finish"
              text="Your calendar then offers to add the event. To end the reminders, delete the event there: SkinGrade cannot reach your calendar."
            />
          )}
          <Button
            kind="quiet"
            label={notifier ? 'Turn off the reminder' : 'Forget this time'}
            onPress={() => save.mutate(null)}
          />
        </Stack>
      )}
    </Screen>
  );
}

function Status({ saved, delivery }: { saved: string | null; delivery: Delivery | null | undefined }) {
  if (!saved) return <Tag icon={BellOff} label="Off" />;
  if (delivery === 'refused') return <Tag tone="bad" icon={BellOff} label="Blocked" />;
  return <Tag tone="good" icon={Bell} label={`Set for ${formatTime(saved)}`} />;
}

const TROUBLES = {
  refused: {
    tone: 'bad',
    title: 'Notifications are off for SkinGrade',
    text: 'Your time is saved, but nothing will show until you allow them in your phone’s settings.',
    action: 'Allow notifications',
  },
  approximate: {
    tone: 'muted',
    title: 'It may come a little late',
    text: 'Android holds reminders back to save power. To get it on the minute, allow “Alarms and reminders”.',
    action: 'Allow exact timing',
  },
} as const;

function Trouble({ delivery }: { delivery: keyof typeof TROUBLES }) {
  const { mutate } = useMutation({ mutationFn: mendDelivery });
  const { action, ...notice } = TROUBLES[delivery];
  return (
    <Notice {...notice}>
      <Button kind="quiet" label={action} onPress={() => mutate(delivery)} />
    </Notice>
  );
}
