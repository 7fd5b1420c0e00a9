// A settable network state.

import type {
  NetworkMonitor,
  Unsubscribe,
} from '../../src/services/appDependencies';
import { Emitter } from './Emitter';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly changes = new Emitter<boolean>();
  private isOnline = true;

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.changes.subscribe(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  }
}
