import DateTimePicker from '@react-native-community/datetimepicker';
import { localDate, localDay } from '@skingrade/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../ui/Button';
import { formatDate } from '../ui/format';
import { Inline } from '../ui/layout';
import { useColors } from '../ui/theme';
import type { DateInputProps } from './DateInput.types';

/** On iOS the picker is a control that stays on the screen. On Android it is a dialog that a button opens. */
export function DateInput({ label, value, latest, onChange }: DateInputProps) {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const inline = Platform.OS === 'ios';
  const date = localDate(value);
  return (
    <Inline>
      {!inline && (
        <Button
          kind="secondary"
          icon={CalendarDays}
          label={formatDate(date)}
          spokenLabel={`${label}: ${formatDate(date)}`}
          onPress={() => setOpen(true)}
        />
      )}
      {(inline || open) && (
        <DateTimePicker
          accessibilityLabel={label}
          accentColor={colors.accent}
          value={date}
          maximumDate={localDate(latest, 23, 59)}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, picked) => {
            setOpen(false);
            onChange(localDay(picked));
          }}
        />
      )}
    </Inline>
  );
}
