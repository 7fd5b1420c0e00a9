// The current time for rendering, to the minute.

import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { MINUTE_MS, SECOND_MS } from '../domain/time/durations';
import type { Clock } from '../services/appDependencies';
import { useDependencies } from './DependenciesContext';

const POLL_INTERVAL_MS = 10 * SECOND_MS;

const MinuteContext = createContext(0);

function getCurrentMinute(clock: Clock): number {
  return Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS;
}

interface Props {
  children: ReactNode;
}

export function NowProvider({ children }: Props): ReactElement {
  const { clock, foregroundMonitor } = useDependencies();
  const [minute, setMinute] = useState(() => getCurrentMinute(clock));

  useEffect(() => {
    const updateMinute = (): void => setMinute(getCurrentMinute(clock));
    const timer = setInterval(updateMinute, POLL_INTERVAL_MS);
    const unsubscribe = foregroundMonitor.subscribe(updateMinute);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, foregroundMonitor]);

  return <MinuteContext value={minute}>{children}</MinuteContext>;
}

/** Returns epoch milliseconds, and renders again when the minute changes. */
export function useNow(): number {
  // The context only triggers the render: its value can lag behind the clock.
  useContext(MinuteContext);
  return getCurrentMinute(useDependencies().clock);
}
