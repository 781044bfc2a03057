import { useEffect, useState } from 'react';

import { selectSettings, settingsCollection } from '@/entities/settings';
import { getTripIndex, tripCollection } from '@/entities/trip';
import { useDeviceServices, type DeviceServices, type PermissionStatus } from '@/shared/device';
import { i18n, useLanguage, type Language } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { createMutex, useLocalStore, type LocalStore } from '@/shared/storage';

import { planReminders } from './plan-reminders';
import { reconcileReminders } from './reconcile-reminders';

/** Collects the changes of one pull or one batch save into one update. */
const UPDATE_DELAY_MS = 200;

function startReminders(services: DeviceServices, store: LocalStore, language: Language): () => void {
  const { notifications, appLifecycle, crashReporting } = services;
  const runExclusive = createMutex();
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasRequestedPermission = false;

  async function isPermitted(isNeeded: boolean): Promise<boolean> {
    const status = await notifications.getPermission();
    if (status !== 'undetermined' || !isNeeded || hasRequestedPermission) return status === 'granted';
    hasRequestedPermission = true;
    return (await notifications.requestPermission()) === 'granted';
  }

  async function updateReminders(): Promise<void> {
    const { reminderMin } = selectSettings(store.state.getState());
    const planned = planReminders(getTripIndex(store), { reminderMin, language, now: Date.now() });
    await notifications.configureChannel(i18n.getFixedT(language, 'reminders')('channel'));
    const reminders = (await isPermitted(planned.length > 0)) ? planned : [];
    // After a sign-out, the reminders have been cleared and must stay so.
    const { signal } = controller;
    if (!signal.aborted) await reconcileReminders(notifications, reminders, Date.now(), signal);
  }

  function requestUpdate(): void {
    timer ??= setTimeout(() => {
      timer = undefined;
      runExclusive(updateReminders).catch((error: unknown) => crashReporting.captureError(error));
    }, UPDATE_DELAY_MS);
  }

  const subscriptions = [
    store.subscribeToRecords(tripCollection, requestUpdate),
    store.subscribeToRecords(settingsCollection, requestUpdate),
    appLifecycle.subscribe(requestUpdate),
  ];
  requestUpdate();

  return () => {
    controller.abort();
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

/** Keeps the scheduled reminders in step with the trips. Permission is requested with the first reminder. */
export function useReminders(): void {
  const services = useDeviceServices();
  const store = useLocalStore();
  const language = useLanguage();
  useEffect(() => startReminders(services, store, language), [services, store, language]);
}

/** Opens the trip of a tapped reminder, including the tap that launched the app. */
export function useReminderTaps(): void {
  const { notifications } = useDeviceServices();
  const navigation = useAppNavigation();
  useEffect(
    () => notifications.subscribeToTaps((tripId) => navigation.navigate('TripDetail', { tripId })),
    [notifications, navigation],
  );
}

/** Read again when the app returns from the system's prompt or Settings, and when `isActive` turns true. */
export function useReminderPermission(isActive: boolean): PermissionStatus {
  const { notifications, appLifecycle } = useDeviceServices();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');
  useEffect(() => {
    if (!isActive) return undefined;
    const readPermission = () => void notifications.getPermission().then(setStatus);
    readPermission();
    return appLifecycle.subscribe(readPermission);
  }, [notifications, appLifecycle, isActive]);
  return status;
}
