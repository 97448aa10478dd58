import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { syncReminder } from '../../data/reminder';
import { notifier } from '../../platform/reminders';

/** Renews the reminder whenever the app comes forward, and opens the check-in on a tap. It draws nothing. */
export function Reminders() {
  const navigation = useNavigation();
  const { mutate: sync } = useMutation({ mutationFn: syncReminder });

  useEffect(() => {
    sync();
    const returning = AppState.addEventListener('change', (state) => state === 'active' && sync());
    return () => returning.remove();
  }, [sync]);

  useEffect(() => notifier?.onTap(() => navigation.navigate('CheckIn')), [navigation]);
  return null;
}
