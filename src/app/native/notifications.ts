import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { Notifications, PermissionStatus, ScheduledNotification, Unsubscribe } from '@/shared/device';

import { keyValueStore } from './key-value-store';

const CHANNEL_ID = 'reminders';
const HAS_REQUESTED_KEY = 'device/has-requested-notifications';

// iOS truncates the trigger to whole seconds and throws unless it is still in the future.
const MIN_TRIGGER_DELAY_MS = 2000;

// iOS returns a date trigger as an interval without its start, so the time is kept in the data.
const dataSchema = z.object({ tripId: z.string(), fireAtMs: z.number() });

/** Android lets the user turn off one channel while the permission stays granted. */
async function isChannelBlocked(): Promise<boolean> {
  const channel = await ExpoNotifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === ExpoNotifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<PermissionStatus> {
  const { status, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  if (Platform.OS !== 'android') return status;
  if (status === 'granted') return (await isChannelBlocked()) ? 'denied' : status;
  if (!canAskAgain) return status;
  // Android reports `denied` before the first prompt as well as after a refusal.
  return (await keyValueStore.get(HAS_REQUESTED_KEY)) === null ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<PermissionStatus> {
  const { status } = await ExpoNotifications.requestPermissionsAsync();
  await keyValueStore.set(HAS_REQUESTED_KEY, 'true');
  return status;
}

async function listScheduled(): Promise<ScheduledNotification[]> {
  const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
  return requests.flatMap(({ identifier, content }) => {
    const { data } = dataSchema.safeParse(content.data);
    return data ? [{ id: identifier, title: content.title ?? '', body: content.body ?? '', ...data }] : [];
  });
}

async function scheduleNotification({
  id,
  fireAtMs,
  title,
  body,
  tripId,
}: ScheduledNotification): Promise<void> {
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    // At the default level, the Sleep focus of iOS silences the reminder of an early pick-up.
    content: { title, body, sound: true, interruptionLevel: 'timeSensitive', data: { tripId, fireAtMs } },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: Math.max(fireAtMs, Date.now() + MIN_TRIGGER_DELAY_MS),
      channelId: CHANNEL_ID,
    },
  });
}

function subscribeToTaps(listener: (tripId: string) => void): Unsubscribe {
  function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
    const { data } = dataSchema.safeParse(response?.notification.request.content.data);
    if (!data) return;
    ExpoNotifications.clearLastNotificationResponse();
    listener(data.tripId);
  }

  handleResponse(ExpoNotifications.getLastNotificationResponse());
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNotifications(): Notifications {
  // Without a handler, a reminder that is due while the app is open is dropped.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    requestPermission,
    async configureChannel(name) {
      if (Platform.OS !== 'android') return;
      await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: ExpoNotifications.AndroidImportance.HIGH,
      });
    },
    listScheduled,
    schedule: scheduleNotification,
    cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
    async clearAll() {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps,
  };
}
