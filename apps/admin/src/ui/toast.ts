import { notifications } from '@mantine/notifications';

/** Confirms what was done. Failures stay on the page, beside their cause. */
export function toast(message: string): void {
  notifications.show({ message, role: 'status', withBorder: true, withCloseButton: false });
}
