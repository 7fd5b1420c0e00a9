// Runs an asynchronous action one call at a time, so a double tap acts once.

import { useRef, useState } from 'react';

interface ExclusiveAction<Args extends unknown[]> {
  isRunning: boolean;
  /** Does nothing while an earlier call is running. */
  run(...args: Args): Promise<void>;
}

export function useExclusiveAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>
): ExclusiveAction<Args> {
  const [isRunning, setIsRunning] = useState(false);
  // State changes only at the next render; a second tap can come before it.
  const isRunningRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, run };
}
