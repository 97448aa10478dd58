import { NativeModules } from 'react-native';

// Notifee's own JavaScript runs, with its checks on every argument. Only its native module is a stand-in.
const fresh = () => ({
  /** What is scheduled, by id. */
  triggers: new Map<string, { notification: object; trigger: { timestamp: number } }>(),
  settings: { authorizationStatus: 1, android: { alarm: 1 } },
  channelBlocked: false,
  initialNotification: null,
  opened: [] as string[],
});

const cancel = async (ids: string[]) => ids.forEach((id) => phone.triggers.delete(id));

const phone = {
  ...fresh(),
  reset: () => Object.assign(phone, fresh()),
  ANDROID_API_LEVEL: 35,
  addListener: () => undefined,
  removeListeners: () => undefined,
  createChannel: async () => undefined,
  createTriggerNotification: async (notification: { id: string }, trigger: { timestamp: number }) =>
    void phone.triggers.set(notification.id, { notification, trigger }),
  getTriggerNotificationIds: async () => [...phone.triggers.keys()],
  cancelAllNotificationsWithIds: cancel,
  cancelTriggerNotificationsWithIds: cancel,
  getNotificationSettings: async () => phone.settings,
  requestPermission: async () => phone.settings,
  isChannelBlocked: async () => phone.channelBlocked,
  getInitialNotification: async () => phone.initialNotification,
  openAlarmPermissionSettings: async () => void phone.opened.push('alarms'),
  openNotificationSettings: async () => void phone.opened.push('notifications'),
};

NativeModules.NotifeeApiModule = phone;

module.exports = jest.requireActual('@notifee/react-native');
