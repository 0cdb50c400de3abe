import { notifications } from '@hereabouts/mobile/src/device/native/notifications';
import * as Native from 'expo-notifications';
import { Platform } from 'react-native';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const picnic = {
  title: 'Picnic',
  body: 'Starts soon',
  path: '/e/picnic',
  at: new Date('2027-03-20'),
};
const walk = { ...picnic, title: 'Walk', path: '/e/walk' };

const tapOn = ({ path }) => ({ notification: { request: { content: { data: { path } } } } });

let scheduled;

beforeEach(() => {
  jest.resetAllMocks();
  scheduled = [];
  Native.getPermissionsAsync.mockResolvedValue({ granted: true });
  Native.scheduleNotificationAsync.mockImplementation(async (request) => scheduled.push(request));
  Native.cancelAllScheduledNotificationsAsync.mockImplementation(async () => (scheduled = []));
});

test('Android, and only Android, has its channels before the prompt', async () => {
  const steps = [];
  Native.setNotificationChannelAsync.mockImplementation(async (id) => steps.push(id));
  Native.requestPermissionsAsync.mockImplementation(async () => steps.push('prompt'));

  await notifications.requestPermission();

  expect(steps).toEqual(
    Platform.select({ ios: ['prompt'], android: ['notices', 'reminders', 'prompt'] }),
  );
});

test('a notification is shown at once, and carries its path', async () => {
  await notifications.show(picnic);

  expect(scheduled).toEqual([
    {
      content: { title: 'Picnic', body: 'Starts soon', sound: true, data: { path: '/e/picnic' } },
      trigger: { channelId: 'notices' },
    },
  ]);
});

test('a reminder is scheduled for its time', async () => {
  await notifications.setReminders([picnic]);

  expect(scheduled).toMatchObject([{ trigger: { type: 'date', date: picnic.at } }]);
});

test('of two lists of reminders set at once, only the later stays', async () => {
  await Promise.all([notifications.setReminders([picnic]), notifications.setReminders([walk])]);

  expect(scheduled).toMatchObject([{ content: { title: 'Walk' } }]);
});

test('clearing also removes reminders that were still being set', async () => {
  await Promise.all([notifications.setReminders([picnic, walk]), notifications.clear()]);

  expect(scheduled).toEqual([]);
});

test('nothing is scheduled without permission', async () => {
  Native.getPermissionsAsync.mockResolvedValue({ granted: false });

  await notifications.setReminders([picnic]);
  await notifications.show(walk);

  expect(scheduled).toEqual([]);
});

test('the tap that started the app is reported, and then forgotten', () => {
  Native.getLastNotificationResponse.mockReturnValue(tapOn(picnic));
  const listener = jest.fn();

  notifications.onTap(listener);

  expect(listener.mock.calls).toEqual([['/e/picnic']]);
  expect(Native.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap while the app runs is reported', () => {
  const listener = jest.fn();
  notifications.onTap(listener);
  const [sendTap] = Native.addNotificationResponseReceivedListener.mock.lastCall;

  sendTap(tapOn(walk));

  expect(listener.mock.calls).toEqual([['/e/walk']]);
});
