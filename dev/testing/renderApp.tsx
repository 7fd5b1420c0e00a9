// Renders the whole app, with its real navigator, on a simulated phone.

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import {
  createTestDevice,
  type TestDevice,
  type TestDeviceOptions,
} from './createTestDevice';
import { hasPendingShortTimer, trackShortTimers } from './shortTimers';

trackShortTimers();

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Each round lets one dependent step finish: a query, a request, a render. */
const FLUSH_ROUND_COUNT = 8;
const FLUSH_ROUND_MS = 5;

async function runFlushRound(): Promise<void> {
  await act(() => new Promise(resolve => setTimeout(resolve, FLUSH_ROUND_MS)));
}

/** Runs `action`, then lets its queries, requests and transitions finish. */
export async function flushUpdates(action?: () => unknown): Promise<void> {
  await act(async () => {
    await action?.();
  });
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await runFlushRound();
  }
  while (hasPendingShortTimer()) {
    await runFlushRound();
  }
}

/** Starts the app on `device`, with whatever an earlier launch stored. */
export async function launchApp(device: TestDevice): Promise<void> {
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App dependencies={device} />
    </SafeAreaProvider>
  );
  await flushUpdates();
}

export async function relaunchApp(device: TestDevice): Promise<void> {
  screen.unmount();
  await launchApp(device);
}

export async function renderApp(
  options?: TestDeviceOptions
): Promise<TestDevice> {
  const device = await createTestDevice(options);
  await launchApp(device);
  return device;
}

/** Presses the one control with this role and accessible name. */
export async function press(
  name: string | RegExp,
  role = 'button'
): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await flushUpdates(() => fireEvent.press(control));
}

/** Lets `durationMs` pass in the background, then returns to the app. */
export function resumeAfter(
  device: TestDevice,
  durationMs: number
): Promise<void> {
  return flushUpdates(() => {
    device.clock.advance(durationMs);
    device.foregroundMonitor.emit();
  });
}
