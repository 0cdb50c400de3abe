import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  type NotificationTriggerInput,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notification, Notifications, Reminder } from '../notifications';

/** Android's Settings list these, each with its own switch. */
const CHANNEL_NAMES = { notices: 'Messages and updates', reminders: 'Event reminders' };

// Without a handler, nothing shows while the app is open. Without sound, Android shows no banner.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [id, name] of Object.entries(CHANNEL_NAMES)) {
    await setNotificationChannelAsync(id, { name, importance: AndroidImportance.HIGH });
  }
}

async function prepareToShow(): Promise<boolean> {
  const { granted } = await getPermissionsAsync();
  if (granted) await createChannels();
  return granted;
}

async function schedule(
  { title, body, path }: Notification,
  trigger: NotificationTriggerInput,
): Promise<void> {
  await scheduleNotificationAsync({
    content: { title, body, sound: true, data: { path } },
    trigger,
  });
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  if (!(await prepareToShow())) return;
  for (const { at: date, ...notification } of reminders) {
    await schedule(notification, {
      type: SchedulableTriggerInputTypes.DATE,
      date,
      channelId: 'reminders',
    });
  }
}

let lastReplacement = Promise.resolve();

/** One replacement at a time: two that overlapped would leave both lists scheduled. */
function setReminders(reminders: Reminder[]): Promise<void> {
  const replace = (): Promise<void> => replaceReminders(reminders);
  lastReplacement = lastReplacement.then(replace, replace);
  return lastReplacement;
}

export const notifications: Notifications = {
  async requestPermission() {
    // Android shows its prompt only to an app that has a channel.
    await createChannels();
    await requestPermissionsAsync();
  },

  async show(notification) {
    if (await prepareToShow()) await schedule(notification, { channelId: 'notices' });
  },

  setReminders,

  async clear() {
    await Promise.all([setReminders([]), dismissAllNotificationsAsync()]);
  },

  onTap(listener) {
    function report(tap: NotificationResponse | null): void {
      const path = tap?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      // Otherwise the next member to sign in would be taken there too.
      clearLastNotificationResponse();
      listener(path);
    }
    report(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
