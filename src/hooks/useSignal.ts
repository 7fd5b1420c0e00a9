// The City Signal. It changes once when a refresh settles, not as each feed
// arrives, and at once when the mode or the reference position changes.

import { useMemo } from 'react';
import { useDisruptions } from '../context/DisruptionsContext';
import { useNow } from '../context/NowContext';
import {
  computeSignal,
  type SignalInput,
} from '../domain/signal/computeSignal';
import type { SignalResult } from '../domain/signal/signalResult';
import { alertsFeed } from '../services/feeds/weather/alertsFeed';
import { aqhiFeed } from '../services/feeds/weather/aqhiFeed';
import { type FeedState, useFeed } from './useFeed';
import { useParking } from './useParking';
import { useSettledValue } from './useSettledValue';
import { usePreferences } from './useUserData';

export interface Signal {
  result: SignalResult;
  /** The feeds that score for the travel mode. */
  feeds: FeedState[];
}

export function useSignal(): Signal {
  const now = useNow();
  const { travelMode: mode } = usePreferences();
  const { feedsByMode, majorEvents, position, ranked, transitNotices } =
    useDisruptions();
  const { bans, bansFeed, homeZone } = useParking();
  const alerts = useFeed(alertsFeed);
  const aqhi = useFeed(aqhiFeed);

  const sources = useMemo(
    () => [
      ...feedsByMode[mode],
      ...(mode === 'driver' ? [bansFeed] : []),
      alerts,
    ],
    [alerts, bansFeed, feedsByMode, mode]
  );
  const input = useMemo<SignalInput>(
    () => ({
      mode,
      position,
      ranked,
      alerts: alerts.records,
      aqhiReadings: aqhi.records,
      bans,
      homeZone,
      events: majorEvents,
      transitNotices,
      sources,
      aqhiSource: aqhi,
    }),
    [
      alerts,
      aqhi,
      bans,
      homeZone,
      majorEvents,
      mode,
      position,
      ranked,
      sources,
      transitNotices,
    ]
  );

  const feeds = [...sources, aqhi];
  const isRefreshing = feeds.some(feed => feed.isFetching);
  const settledInput = useSettledValue(
    input,
    heldInput =>
      isRefreshing && heldInput.mode === mode && heldInput.position === position
  );
  const result = useMemo(
    () => computeSignal({ ...settledInput, isRefreshing }, now),
    [isRefreshing, now, settledInput]
  );
  return { result, feeds };
}
