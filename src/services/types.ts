import type { AxiosRequestConfig } from 'axios';
import type { ComponentType } from 'react';

import type { LiveMessage, NotificationItem } from '../api';
import type { SessionEndReason } from '../store/sessionSlice';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkStatus {
  /** Calls `listener` when connectivity may have changed. Returns the unsubscribe function. */
  subscribe(listener: (isReachable: boolean) => void): () => void;
}

export interface DeviceLocale {
  /** IANA name, such as `America/New_York`. */
  getTimezone(): string;
  /** ISO 3166-1 alpha-2 code, such as `US`. */
  getRegion(): string;
}

export type DateTimeMode = 'date' | 'time' | 'datetime';

/** The picker is open for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: DateTimeMode;
  label: string;
  value: Date;
  /** IANA timezone in which `value` is displayed and edited. */
  timezone: string;
  minimumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface PickedPhoto {
  /** Local URI for an `Image` preview. */
  uri: string;
  sizeBytes: number;
  /** The value to pass to `FormData.append`. */
  formDataPart: Blob | { uri: string; name: string; type: string };
}

export type PhotoPickerResult =
  { status: 'picked'; photos: PickedPhoto[] } | { status: 'cancelled' | 'denied' | 'failed' };

export interface PhotoPicker {
  /** Opens the photo library and scales the chosen photos down. `maxCount` must be at least 1. */
  pickPhotos(maxCount: number): Promise<PhotoPickerResult>;
  /** Deletes the unencrypted copy that `pickPhotos` made. */
  releasePhoto(photo: PickedPhoto): Promise<void>;
}

export interface Position {
  lat: number;
  lng: number;
  accuracyM: number;
}

export interface Geolocation {
  /** Resolves to null when permission is refused or no fix arrives in time. */
  getPosition(): Promise<Position | null>;
}

export interface FileDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

export type FileSharingResult =
  { status: 'shared' | 'unreachable' } | { status: 'refused'; httpStatus: number; body: unknown };

export interface FileSharing {
  /** Downloads to a temporary file, opens the share sheet, then deletes the file. */
  shareDownload(download: FileDownload): Promise<FileSharingResult>;
}

export interface ExternalApps {
  shareText(text: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface LiveSession {
  token: string;
  /** Called when the server rejects `token`. The connection then stays closed. */
  onEnded: (reason: SessionEndReason) => void;
}

export interface LiveConnection {
  /** Stays connected, with backoff after a failure, until `disconnect`. */
  connect(session: LiveSession): void;
  /** Replaces the socket at once. Does nothing while disconnected. */
  reconnect(): void;
  disconnect(): void;
  /** Returns the unsubscribe function. */
  onMessage(listener: (message: LiveMessage) => void): () => void;
}

export interface PushService {
  /** Asks for permission. Resolves to the push token, or to null when permission is refused. */
  register(): Promise<string | null>;
  /** Returns the unsubscribe function. */
  onMessage(listener: (notification: NotificationItem) => void): () => void;
}

/** The operating system's notification centre. */
export interface LocalNotifications {
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Shows nothing without permission. */
  show(item: NotificationItem): Promise<void>;
  dismiss(notificationId: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  onPress(listener: (item: NotificationItem) => void): () => void;
}

/** Everything that depends on the device. The entry point passes it to `App`. */
export interface Services {
  /** Base URL of the API, without a trailing slash. */
  apiUrl: string;
  httpAdapter: AxiosRequestConfig['adapter'];
  secureStorage: KeyValueStorage;
  keyValueStorage: KeyValueStorage;
  networkStatus: NetworkStatus;
  liveConnection: LiveConnection;
  pushService: PushService;
  localNotifications: LocalNotifications;
  deviceLocale: DeviceLocale;
  dateTimePicker: ComponentType<DateTimePickerProps>;
  photoPicker: PhotoPicker;
  geolocation: Geolocation;
  fileSharing: FileSharing;
  externalApps: ExternalApps;
}
