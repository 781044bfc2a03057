import type {
  DeviceLocale,
  FilePickResult,
  HapticFeedback,
  LocalFile,
  SocialProvider,
} from '@/shared/device';

import type { PermissionName, SimulatedPermissionState } from '../../dev/stand-ins/permissions';
import { FAKE_AUDIO, FAKE_IMAGE } from './files';

/** Assign to a field to arrange a test; read it to assert. */
export interface FakeDeviceState {
  locale: DeviceLocale;
  permissions: Record<PermissionName, SimulatedPermissionState>;
  clipboardText: string;
  clipboardImage: LocalFile | null;
  imagePickResult: FilePickResult;
  audioPickResult: FilePickResult;
  pendingImage: LocalFile | null;
  /** Each `dateTimePicker.pick` takes the first entry, and is cancelled if there is none. */
  dateTimeSelections: Date[];
  socialProviders: SocialProvider[];
  persistedFiles: Map<string, LocalFile>;
  playedHaptics: HapticFeedback[];
  capturedErrors: unknown[];
}

export function createDeviceState(): FakeDeviceState {
  return {
    locale: {
      languageTag: 'en-TW',
      regionCode: 'TW',
      currencyCode: 'TWD',
      weekStartsOn: 0,
      timeZone: 'Asia/Taipei',
    },
    permissions: { camera: 'granted', gallery: 'granted', microphone: 'granted', notifications: 'granted' },
    clipboardText: '',
    clipboardImage: null,
    imagePickResult: { kind: 'picked', file: FAKE_IMAGE },
    audioPickResult: { kind: 'picked', file: FAKE_AUDIO },
    pendingImage: null,
    dateTimeSelections: [],
    socialProviders: [],
    persistedFiles: new Map(),
    playedHaptics: [],
    capturedErrors: [],
  };
}
