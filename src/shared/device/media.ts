import type { LocalFile } from './files';
import type { PermissionStatus } from './permission';
import type { Unsubscribe } from './system';

export const MAX_RECORDING_MS = 180_000;

export type FilePickResult =
  | { kind: 'picked'; file: LocalFile }
  | { kind: 'cancelled' }
  | { kind: 'denied' }
  /** The file is unreadable, or the device has no such input. */
  | { kind: 'failed' };

export type ImageSource = 'camera' | 'gallery';

/** Images are returned downscaled; the caller checks `sizeBytes` against the upload limit. */
export interface ImagePicker {
  getPermission(source: ImageSource): Promise<PermissionStatus>;
  /** Requests the permission if it is needed. */
  pickImage(source: ImageSource): Promise<FilePickResult>;
  /** The image picked while Android destroyed the app's activity. Call it once at launch. */
  getPendingImage(): Promise<LocalFile | null>;
}

export interface AudioFilePicker {
  pickAudioFile(): Promise<FilePickResult>;
}

export interface RecordingProgress {
  elapsedMs: number;
  /** From 0 (silence) to 1. */
  level: number;
}

export type RecordingResult = { kind: 'recorded'; file: LocalFile; durationMs: number } | { kind: 'failed' };

export interface RecordingListeners {
  onProgress(progress: RecordingProgress): void;
  /** Called once: after `stop`, at `MAX_RECORDING_MS`, on a phone call, or when the app goes to the background. */
  onFinish(result: RecordingResult): void;
}

export type RecordingStartResult =
  { kind: 'started'; stop(): void } | { kind: 'denied' } | { kind: 'failed' };

export interface Recorder {
  getPermission(): Promise<PermissionStatus>;
  /** Requests the permission if it is needed. */
  startRecording(listeners: RecordingListeners): Promise<RecordingStartResult>;
}

export interface PlaybackStatus {
  isPlaying: boolean;
  positionMs: number;
  /** 0 until the file has loaded. */
  durationMs: number;
}

export interface Playback {
  /** Resumes, or restarts once the end was reached. */
  play(): void;
  pause(): void;
  release(): void;
}

export interface AudioPlayer {
  load(uri: string, onStatus: (status: PlaybackStatus) => void): Playback;
}

export interface Clipboard {
  /** An empty string if the clipboard holds no text or the user refuses the paste. */
  readText(): Promise<string>;
  readImage(): Promise<LocalFile | null>;
  writeText(text: string): Promise<void>;
}

export type IncomingShare = { kind: 'text'; text: string } | { kind: 'image'; file: LocalFile };

export interface Sharing {
  shareText(text: string): Promise<void>;
  /** Writes `content` unchanged as UTF-8 and opens the share sheet. */
  shareCsv(file: { name: string; content: string }): Promise<void>;
  /** Delivers each share from another app once, including the one that launched the app. */
  subscribeToIncoming(listener: (share: IncomingShare) => void): Unsubscribe;
}
