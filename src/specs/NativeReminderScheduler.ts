// The codegen spec of the native module that schedules local notifications.

import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Spec extends TurboModule {
  /** Replaces any reminder with the same id. `fireAt` is epoch milliseconds. */
  schedule(reminderId: string, fireAt: number, text: string): Promise<void>;
  cancel(reminderId: string): Promise<void>;
  cancelAll(): Promise<void>;
  permission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves true if a reminder was tapped since the previous call. */
  consumeTap(): Promise<boolean>;
  /** Signals a tap to consume. It is emitted after the first `consumeTap`. */
  readonly onTap: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ReminderScheduler');
