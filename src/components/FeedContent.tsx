// The states that every feed's card shares. It shows `children` only once the
// feed has data, so a failure can never look like an empty result.

import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useNow } from '../context/NowContext';
import { describeFeedProblem } from '../helpers/feedStatus';
import type { FeedState } from '../hooks/useFeed';
import { useRefresh } from '../hooks/useRefresh';
import { FeedStatusNote } from './FeedStatusNote';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { SkeletonRows } from './Skeleton';

interface Props {
  feed: FeedState;
  /** The first-load shape; defaults to one row. */
  skeleton?: ReactElement;
  children: ReactNode;
}

export function FeedContent({
  feed,
  skeleton = <SkeletonRows />,
  children,
}: Props): ReactElement {
  const problem = describeFeedProblem(feed, useNow());
  const { refresh } = useRefresh();

  if (feed.fetchedAt !== null) {
    return (
      <>
        {children}
        <FeedStatusNote feed={feed} />
      </>
    );
  }
  if (!problem) {
    return skeleton;
  }
  if (feed.status === 'failed') {
    return (
      <ListRow
        leading={<IconTile icon={RefreshCwOff} tone="watch" />}
        title={problem}
        subtitle={`${feed.label} · Tap to try again`}
        onPress={refresh}
      />
    );
  }
  const isOffline = feed.status === 'offline';
  return (
    <ListRow
      leading={<IconTile icon={isOffline ? WifiOff : CloudOff} />}
      title={problem}
      subtitle={`${feed.label} · ${
        isOffline ? "Loads when you're online" : 'Not set up in this version'
      }`}
    />
  );
}
