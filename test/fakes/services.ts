import { randomUUID } from 'node:crypto';

import { type AppVisibility, type DeviceServices, mergeDateTimeSelection } from '@/shared/device';

import { createEmitter } from '../../dev/stand-ins/emitter';
import { createSimulatedNotifications } from '../../dev/stand-ins/notifications';
import { createOutputServices } from '../../dev/stand-ins/outputs';
import { createSimulatedPermission, type PermissionName } from '../../dev/stand-ins/permissions';
import { createFakeAudioPlayer, createFakeRecorder } from './audio';
import { createDeviceState, type FakeDeviceState } from './device-state';
import { createFakeFiles } from './files';
import { createFakeKeyValueStore } from './key-value-store';
import { createFakeOpenRecordStore } from './record-store';

function createPermission(state: FakeDeviceState, name: PermissionName) {
  return createSimulatedPermission(
    () => state.permissions[name],
    (status) => void (state.permissions[name] = status),
  );
}

function createInputServices(state: FakeDeviceState) {
  return {
    clipboard: {
      readText: async () => state.clipboardText,
      readImage: async () => state.clipboardImage,
      writeText: async (text) => void (state.clipboardText = text),
    },
    dateTimePicker: {
      async pick(request) {
        const selection = state.dateTimeSelections.shift();
        if (!selection) return { kind: 'cancelled' };
        return { kind: 'picked', value: mergeDateTimeSelection(request, selection) };
      },
      Host: () => null,
    },
    imagePicker: {
      getPermission: (source) => createPermission(state, source).getPermission(),
      async pickImage(source) {
        const status = await createPermission(state, source).requestPermission();
        return status === 'granted' ? state.imagePickResult : { kind: 'denied' };
      },
      getPendingImage: async () => state.pendingImage,
    },
    audioFilePicker: { pickAudioFile: async () => state.audioPickResult },
    socialSignIn: {
      listProviders: async () => state.socialProviders,
      signIn: async (provider) => ({ kind: 'signedIn', provider, idToken: 'id-token', nonce: 'nonce' }),
    },
  } satisfies Partial<DeviceServices>;
}

/** In-memory `DeviceServices`, plus `device`, through which a test arranges and inspects the phone. */
export function createFakeServices() {
  const { links, sharing, screen, outputs, receiveShare } = createOutputServices();
  const state = Object.assign(outputs, createDeviceState());
  const networkChanges = createEmitter<boolean>();
  const visibilityChanges = createEmitter<AppVisibility>();
  const reminders = createSimulatedNotifications(createPermission(state, 'notifications'));
  const microphone = createFakeRecorder(createPermission(state, 'microphone'));

  const services: DeviceServices = {
    ...createInputServices(state),
    platform: 'ios',
    appVersion: '1.2.3',
    createId: () => randomUUID(),
    getLocale: () => state.locale,
    openRecordStore: createFakeOpenRecordStore(),
    keyValueStore: createFakeKeyValueStore(),
    secureStore: createFakeKeyValueStore(),
    network: { subscribe: networkChanges.subscribe },
    appLifecycle: { subscribe: visibilityChanges.subscribe },
    haptics: { play: (feedback) => void state.playedHaptics.push(feedback) },
    links,
    recorder: microphone.recorder,
    audioPlayer: createFakeAudioPlayer(),
    files: createFakeFiles(state.persistedFiles),
    sharing,
    notifications: reminders.notifications,
    screen,
    crashReporting: { captureError: (error) => void state.capturedErrors.push(error) },
  };

  const device = Object.assign(
    state,
    { ...reminders.controls, ...microphone.controls },
    {
      receiveShare,
      setVisibility: visibilityChanges.emit,
      setOnline: networkChanges.emit,
    },
  );

  return { ...services, device };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
