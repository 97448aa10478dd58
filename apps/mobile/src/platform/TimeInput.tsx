import DateTimePicker from '@react-native-community/datetimepicker';
import { useCalendars } from 'expo-localization';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../ui/Button';
import { clockAt, formatTime } from '../ui/routine/reminder-text';
import type { TimeInputProps } from './TimeInput.types';

/** On iOS a wheel that stays on the screen, and on Android a dialog that a button opens. */
export function TimeInput({ label, value, onChange }: TimeInputProps) {
  const [{ uses24hourClock }] = useCalendars();
  const [open, setOpen] = useState(false);
  const wheel = Platform.OS === 'ios';
  return (
    <>
      {!wheel && (
        <Button
          kind="secondary"
          icon={Clock}
          label={formatTime(value)}
          spokenLabel={`${label}: ${formatTime(value)}`}
          onPress={() => setOpen(true)}
        />
      )}
      {(wheel || open) && (
        <DateTimePicker
          accessibilityLabel={label}
          mode="time"
          display={wheel ? 'spinner' : 'default'}
          is24Hour={uses24hourClock ?? undefined}
          timeZoneName="UTC"
          value={clockAt(value)}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, picked) => {
            setOpen(false);
            onChange(picked.toISOString().slice(11, 16));
          }}
        />
      )}
    </>
  );
}
