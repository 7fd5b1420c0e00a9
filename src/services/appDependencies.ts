// Everything that the app needs from the device. index.js passes the phone's
// implementations; the preview and the tests pass the stand-ins in dev/.

import type { ComponentType, Ref } from 'react';
import type { Coordinates } from '../domain/geometry/coordinates';
import type { MapLine, MapMarker, MapRegion } from '../domain/map/mapScene';
import type { Appearance } from '../domain/preferences';
import type { CalendarDate, ClockTime } from '../domain/time/winnipegTime';
import type { FeedTransport } from './feeds/feedTransport';
import type { ApiKeys } from './feeds/providers';
import type { SqlReader, UserDatabase } from './storage/sqlDatabase';

export type Unsubscribe = () => void;

/** `undetermined` means not yet asked, which is not a refusal. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Clock {
  /** Returns epoch milliseconds. */
  now(): number;
  /** Returns the device zone's offset from UTC; Winnipeg's is negative. */
  getUtcOffsetMs(): number;
}

export interface LocationFix extends Coordinates {
  /** True when the user granted approximate location or accuracy is poor. */
  isCoarse: boolean;
}

export type LocationResult =
  | { status: 'located'; fix: LocationFix }
  | { status: 'denied' | 'unavailable' };

export interface LocationProvider {
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Never rejects: a timeout resolves as `unavailable`. */
  getCurrentPosition(): Promise<LocationResult>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface ForegroundMonitor {
  /** Calls `listener` each time the app returns to the foreground. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface ReminderScheduler {
  /** Replaces any reminder with the same id. `fireAt` is epoch milliseconds. */
  schedule(reminderId: string, fireAt: number, text: string): Promise<void>;
  cancel(reminderId: string): Promise<void>;
  /** Removes pending reminders and delivered notifications. */
  cancelAll(): Promise<void>;
  permission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Calls `listener` when a reminder is tapped, also if it launched the app. */
  subscribeToTaps(listener: () => void): Unsubscribe;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  /** The label of the destructive button. */
  confirmLabel: string;
}

export interface ConfirmationDialog {
  confirm(request: ConfirmationRequest): Promise<boolean>;
}

export interface LinkOpener {
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface MapHandle {
  moveToRegion(region: MapRegion): void;
}

/** The renderer fills its parent. */
export interface MapRendererProps {
  ref?: Ref<MapHandle>;
  initialRegion: MapRegion;
  markers: MapMarker[];
  lines: MapLine[];
  userPosition?: Coordinates | null;
  /** False for a small map inside a scrolling screen. */
  isInteractive: boolean;
  /** Called when a gesture or `moveToRegion` ends. */
  onRegionChange?(region: MapRegion): void;
  onMarkerPress?(marker: MapMarker): void;
  onPress?(): void;
  onLongPress?(point: Coordinates): void;
}

/** Values are Winnipeg wall-clock fields, whatever the device's zone. */
export type DateTimePickerProps = { label: string } & (
  | { mode: 'time'; value: ClockTime; onChange(value: ClockTime): void }
  | {
      mode: 'date';
      value: CalendarDate;
      minimumDate: CalendarDate;
      onChange(value: CalendarDate): void;
    }
);

export interface AppDependencies {
  apiKeys: ApiKeys;
  feedTransport: FeedTransport;
  userDatabase: UserDatabase;
  cityDatabase: SqlReader;
  reminderScheduler: ReminderScheduler;
  locationProvider: LocationProvider;
  networkMonitor: NetworkMonitor;
  foregroundMonitor: ForegroundMonitor;
  clock: Clock;
  confirmationDialog: ConfirmationDialog;
  linkOpener: LinkOpener;
  MapRenderer: ComponentType<MapRendererProps>;
  /** An inline control, for use inside a sheet. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Makes native alerts, keyboards and pickers follow `appearance`. */
  setNativeAppearance(appearance: Appearance): void;
  /** Returns the system text size setting, where 1 is the default. */
  useFontScale(): number;
}
