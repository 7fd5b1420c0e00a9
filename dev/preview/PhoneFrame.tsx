// The phone-sized frame, with the safe areas and status bar of a modern phone.

import BatteryFull from 'lucide-react-native/icons/battery-full';
import Signal from 'lucide-react-native/icons/signal';
import {
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { toClockTime } from '../../src/domain/time/winnipegTime';
import type { Clock } from '../../src/services/appDependencies';
import { usePolling } from './usePolling';

const INSETS = { top: 50, right: 0, bottom: 24, left: 0 };

interface Props {
  clock: Clock;
  children: ReactNode;
}

function StatusBar({ clock }: Pick<Props, 'clock'>): ReactElement {
  usePolling();
  return (
    <div className="status-bar" aria-hidden>
      {toClockTime(clock.now())}
      <span>
        <Signal size={17} />
        <BatteryFull size={20} />
      </span>
    </div>
  );
}

export function PhoneFrame({ clock, children }: Props): ReactElement {
  const phoneRef = useRef<HTMLElement>(null);
  const [frame, setFrame] = useState({ x: 0, y: 0, width: 390, height: 844 });

  useLayoutEffect(() => {
    const observer = new ResizeObserver(([entry]) => {
      const { width = 0, height = 0 } = entry?.contentRect ?? {};
      setFrame({ x: 0, y: 0, width, height });
    });
    if (phoneRef.current) {
      observer.observe(phoneRef.current);
    }
    return () => observer.disconnect();
  }, []);

  return (
    <main ref={phoneRef} className="phone">
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      <StatusBar clock={clock} />
    </main>
  );
}
