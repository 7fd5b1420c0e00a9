// The states that every feed's card shares. It shows `children` only once the
// feed has data, so a failure can never look like an empty result.

import difference from 'lodash-es/difference';
import type { ReactElement, ReactNode } from 'react';
import { useNow } from '../context/NowContext';
import { joinDetails } from '../domain/text';
import { findFeedProblem, formatFeedLabels } from '../helpers/feedStatus';
import type { FeedState, FeedStatus } from '../hooks/useFeed';
import { useRefresh } from '../hooks/useRefresh';
import { getProblemStyle } from './feedProblemStyle';
import { FeedStatusNotes } from './FeedStatusNotes';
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
  /** The card's other feeds. One with the problem of `feed` shares its line. */
  relatedFeeds?: FeedState[];
  /** See FeedStatusNotes. */
  isBelowOfflineBanner?: boolean;
  /** The first-load shape; defaults to one row. */
  skeleton?: ReactElement;
  children?: ReactNode;
}

export function FeedContent({
  feed,
  relatedFeeds = [],
  isBelowOfflineBanner,
  skeleton = <SkeletonRows />,
  children,
}: Props): ReactElement {
  const now = useNow();
  const { refresh } = useRefresh();
  const feeds = [feed, ...relatedFeeds];

  if (feed.fetchedAt !== null) {
    return (
      <>
        {children}
        <FeedStatusNotes
          feeds={feeds}
          isConcise
          isBelowOfflineBanner={isBelowOfflineBanner}
        />
      </>
    );
  }
  const problem = findFeedProblem(feed, feeds, now);
  return (
    <>
      {problem ? (
        <ListRow
          leading={<IconTile {...getProblemStyle(problem.kind)} />}
          title={problem.text}
          subtitle={joinDetails(
            formatFeedLabels(problem.feeds),
            HINTS[feed.status]
          )}
          onPress={feed.status === 'failed' ? refresh : undefined}
        />
      ) : (
        skeleton
      )}
      <FeedStatusNotes feeds={difference(relatedFeeds, problem?.feeds ?? [])} />
    </>
  );
}
