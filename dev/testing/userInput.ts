// Typing, and Android's back button, for screen tests.

import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { flushUpdates } from './renderApp';

/** Replaces the text of the field with this label. */
export function typeText(label: string, text: string): Promise<void> {
  return flushUpdates(() =>
    fireEvent.changeText(screen.getByLabelText(label), text)
  );
}

/**
 * Returns a function that presses the back button. Call it before rendering,
 * and `jest.restoreAllMocks` after the test.
 */
export function spyOnBackButton(): () => Promise<void> {
  const listeners = new Set<() => unknown>();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      const callListener = listener as () => unknown;
      listeners.add(callListener);
      return { remove: () => listeners.delete(callListener) };
    });
  // As on Android, the newest listener runs first and can consume the press.
  return () =>
    flushUpdates(() => [...listeners].reverse().some(listener => listener()));
}
