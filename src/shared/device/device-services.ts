import type { DateTimePicker } from './date-time-picker';
import type { Files } from './files';
import type { DevicePlatform, Links } from './links';
import type { AudioFilePicker, AudioPlayer, Clipboard, ImagePicker, Recorder, Sharing } from './media';
import type { Notifications } from './notifications';
import type { RecordStore } from './record-store';
import type { SocialSignIn } from './social-sign-in';
import type {
  AppLifecycle,
  CrashReporting,
  DeviceLocale,
  Haptics,
  KeyValueStore,
  Network,
  Screen,
  SecureStore,
} from './system';

/** Everything that only a phone has. The entry point passes an implementation to `App`. */
export interface DeviceServices {
  platform: DevicePlatform;
  appVersion: string | undefined;
  /** A random UUID. */
  createId(): string;
  getLocale(): DeviceLocale;
  openRecordStore(accountId: string): Promise<RecordStore>;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  network: Network;
  appLifecycle: AppLifecycle;
  haptics: Haptics;
  clipboard: Clipboard;
  links: Links;
  dateTimePicker: DateTimePicker;
  imagePicker: ImagePicker;
  recorder: Recorder;
  audioPlayer: AudioPlayer;
  audioFilePicker: AudioFilePicker;
  files: Files;
  sharing: Sharing;
  notifications: Notifications;
  screen: Screen;
  socialSignIn: SocialSignIn;
  crashReporting: CrashReporting;
}
