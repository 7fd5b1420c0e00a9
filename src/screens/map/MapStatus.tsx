// Says why the map may show less than there is, so that it never reassures.

import compact from 'lodash-es/compact';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import type { ComponentProps, ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../context/NowContext';
import { DAY_MS } from '../../domain/time/durations';
import { getOldestFetchTime, listFeedProblems } from '../../helpers/feedStatus';
import type { FeedState } from '../../hooks/useFeed';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePreferences } from '../../hooks/useUserData';

interface Props {
  /** The feeds of the layers that are on. */
  feeds: FeedState[];
  onPress(): void;
}

type NoticeProps = ComponentProps<typeof Notice>;

const CLOSURES_HIDDEN: NoticeProps = {
  icon: EyeOff,
  text: 'Closures are hidden',
};

function describeFeeds(feeds: FeedState[], now: number): NoticeProps | null {
  const [firstProblem, ...otherProblems] = feeds.flatMap(feed =>
    listFeedProblems([feed], now)
  );
  if (firstProblem) {
    const text =
      otherProblems.length === 0
        ? firstProblem.labelledText
        : 'Map may be incomplete';
    return { icon: RefreshCwOff, tone: 'watch', text };
  }
  return feeds.some(feed => feed.status === 'loading')
    ? { icon: Hourglass, text: 'Loading pins…' }
    : null;
}

export function MapStatus({ feeds, onPress }: Props): ReactElement {
  const now = useNow();
  const isOnline = useIsOnline();
  const { mapLayers } = usePreferences();
  // Offline, the banner already gives the age of whatever is cached.
  const reportedFeeds = feeds.filter(
    feed => isOnline || feed.fetchedAt === null
  );
  // The camera list is refreshed daily; its age says nothing about closures.
  const frequentFeeds = feeds.filter(
    feed => (feed.refreshIntervalMs ?? 0) < DAY_MS
  );
  const notices = compact([
    describeFeeds(reportedFeeds, now),
    !mapLayers.includes('closures') && CLOSURES_HIDDEN,
  ]);

  return (
    <>
      <OfflineBanner updatedAt={getOldestFetchTime(frequentFeeds)} />
      {notices.map(notice => (
        <Touchable
          key={notice.text}
          aria-label={notice.text}
          aria-live="polite"
          onPress={onPress}
        >
          <Notice {...notice} />
        </Touchable>
      ))}
    </>
  );
}
