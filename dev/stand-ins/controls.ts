import type { NotificationControls } from './notifications';
import type { RecordedOutputs } from './outputs';

/** `window.standIns`: for Playwright and the browser console. See README.md in this directory. */
export interface StandInControls extends RecordedOutputs, NotificationControls {
  receiveSharedText(text: string): void;
  receiveSharedImage(image: { base64: string; name: string; mimeType: string }): void;
}

declare global {
  interface Window {
    standIns: StandInControls;
  }
}
