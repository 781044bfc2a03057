import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from './notifications';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expoNotifications = jest.mocked(ExpoNotifications);
const NOW_MS = Date.UTC(2027, 9, 15);
const REMINDER = { id: 'r1', fireAtMs: NOW_MS + 60_000, title: '06:30', body: 'Terminal 2', tripId: 't1' };
const TAP = { notification: { request: { content: { data: { tripId: 't1', fireAtMs: NOW_MS } } } } };
const getLastRequest = () => expoNotifications.scheduleNotificationAsync.mock.lastCall?.[0];

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  expoNotifications.getLastNotificationResponse.mockReturnValue(null);
  await AsyncStorage.clear();
});

it('schedules on the reminder channel at the given time', async () => {
  await createNotifications().schedule(REMINDER);
  expect(getLastRequest()?.trigger).toEqual({
    type: 'date',
    date: REMINDER.fireAtMs,
    channelId: 'reminders',
  });
});

it('marks a reminder as time-sensitive', async () => {
  await createNotifications().schedule(REMINDER);
  expect(getLastRequest()?.content.interruptionLevel).toBe('timeSensitive');
});

it('never passes a past trigger', async () => {
  await createNotifications().schedule({ ...REMINDER, fireAtMs: NOW_MS - 1 });
  expect(getLastRequest()?.trigger).toMatchObject({ date: NOW_MS + 2000 });
});

it('lists a notification as it was scheduled', async () => {
  const notifications = createNotifications();
  await notifications.schedule(REMINDER);
  expoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([getLastRequest() as never]);
  expect(await notifications.listScheduled()).toEqual([REMINDER]);
});

it('creates a high-importance channel on Android only', async () => {
  await createNotifications().configureChannel('行程提醒');
  const channel = { name: '行程提醒', importance: ExpoNotifications.AndroidImportance.HIGH };
  expect(expoNotifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [['reminders', channel]] : [],
  );
});

it('shows a reminder while the app is open', async () => {
  createNotifications();
  const handler = expoNotifications.setNotificationHandler.mock.lastCall?.[0];
  expect(await handler?.handleNotification(TAP.notification as never)).toMatchObject({
    shouldShowBanner: true,
  });
});

it('delivers the tap that launched the app', () => {
  const listener = jest.fn();
  expoNotifications.getLastNotificationResponse.mockReturnValue(TAP as never);
  createNotifications().subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledWith('t1');
});

it('delivers a tap while the app is running', () => {
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);
  expoNotifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](TAP as never);
  expect(listener).toHaveBeenCalledWith('t1');
});

it('is undetermined before the first prompt', async () => {
  const status = Platform.OS === 'android' ? 'denied' : 'undetermined';
  expoNotifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain: true } as never);
  expect(await createNotifications().getPermission()).toBe('undetermined');
});

it('is denied after a refusal', async () => {
  const refusal = { status: 'denied', canAskAgain: Platform.OS === 'android' } as never;
  expoNotifications.getPermissionsAsync.mockResolvedValue(refusal);
  expoNotifications.requestPermissionsAsync.mockResolvedValue(refusal);
  await createNotifications().requestPermission();
  expect(await createNotifications().getPermission()).toBe('denied');
});

it('is denied on Android when only the reminder channel is turned off', async () => {
  const channel = { importance: ExpoNotifications.AndroidImportance.NONE };
  expoNotifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' } as never);
  expoNotifications.getNotificationChannelAsync.mockResolvedValue(channel as never);
  expect(await createNotifications().getPermission()).toBe(Platform.OS === 'android' ? 'denied' : 'granted');
});
