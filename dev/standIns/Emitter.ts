// A list of listeners. It is also the stand-in for the foreground monitor.

import type { Unsubscribe } from '../../src/services/appDependencies';

export class Emitter<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  subscribe(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emit(value: Value): void {
    this.listeners.forEach(listener => listener(value));
  }
}
