// The states that every feed's card shares. It shows `children` only once the
// feed has data, so a failure can never look like an empty result.

import type { ReactElement, ReactNode } from 'react';
import { useNow } from '../context/NowContext';
import { joinDetails } from '../domain/text';
import { describeFeedProblem } from '../helpers/feedStatus';
import type { FeedState, FeedStatus } from '../hooks/useFeed';
import { useRefresh } from '../hooks/useRefresh';
import { getProblemStyle } from './feedProblemStyle';
import { FeedStatusNote } from './FeedStatusNote';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { SkeletonRows } from './Skeleton';

const HINTS: Partial<Record<FeedStatus, string>> = {
  failed: 'Tap to try again',
  offline: "Loads when you're online",
  unavailable: 'Not set up in this version',
};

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
  return (
    <ListRow
      leading={<IconTile {...getProblemStyle(feed.status)} />}
      title={problem}
      subtitle={joinDetails(feed.label, HINTS[feed.status])}
      onPress={feed.status === 'failed' ? refresh : undefined}
    />
  );
}
