import type { View } from 'react-native';

import type { LocalStore } from '@/lib/platform/storage/local-store';

export type Unsubscribe = () => void;

export type LocationResult =
  { status: 'found'; latitude: number; longitude: number } | { status: 'denied' };

export interface LocationService {
  /** Requests foreground permission first. Rejects when no position is available. */
  getCurrentLocation(): Promise<LocationResult>;
}

export interface PdfExporter {
  /** Resolves after the share sheet closes, also when the user cancels it. */
  sharePdf(document: { html: string; fileName: string }): Promise<void>;
}

export interface PictureExporter {
  /** Shares a PNG of `view`, which must be laid out and have `collapsable={false}`. */
  sharePicture(picture: { view: View; fileName: string }): Promise<void>;
}

export interface PickedFile {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface PickedCopy extends PickedFile {
  name: string;
  /** Deletes the picker's temporary copy if it made one, never the user's own file. */
  deleteCopy(): void;
}

export interface SharedFile {
  fileName: string;
  /** Android chooses the receiving apps by it. iOS uses the extension of `fileName`. */
  mimeType: string;
  /** UTF-8. */
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FileService {
  shareFile(file: SharedFile): Promise<void>;
  /** Resolves with null when the user cancels the picker. */
  pickFile(): Promise<PickedCopy | null>;
  /** Resolves with an empty list when the user cancels the picker. */
  pickFiles(): Promise<PickedCopy[]>;
  /** Deletes every file that sharing or picking left in the app's own storage. */
  deleteCachedFiles(): Promise<void>;
}

export interface DailyReminder {
  hour: number;
  minute: number;
  title: string;
  body: string;
  channelName: string;
}

export interface ReminderScheduler {
  isSupported: boolean;
  hasPermission(): Promise<boolean>;
  /** Prompts the user if the system allows it. `channelName` labels the Android channel. */
  requestPermission(channelName: string): Promise<boolean>;
  /** Replaces any reminder that is already scheduled. */
  scheduleReminder(reminder: DailyReminder): Promise<void>;
  cancelReminder(): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: () => void): Unsubscribe;
}

export class TokenReadError extends Error {}
export class TokenWriteError extends Error {}

export interface TokenStorage {
  /** Null if no token is stored. Rejects with a TokenReadError if the keychain cannot be read. */
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface ConnectivityMonitor {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface ClipboardService {
  copyText(text: string): Promise<void>;
}

export interface DeviceServices {
  store: LocalStore;
  location: LocationService;
  pdfExporter: PdfExporter;
  pictureExporter: PictureExporter;
  files: FileService;
  reminders: ReminderScheduler;
  tokenStorage: TokenStorage;
  connectivity: ConnectivityMonitor;
  clipboard: ClipboardService;
  /** Returns a random UUID. */
  createId(): string;
}
