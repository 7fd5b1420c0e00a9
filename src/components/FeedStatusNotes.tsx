// The status notes of a card or list that draws on several feeds: one line
// for each problem, naming the feeds that have it.

import uniqBy from 'lodash-es/uniqBy';
import type { ReactElement } from 'react';
import { useNow } from '../context/NowContext';
import { describeFeedProblem, formatFeedLabels } from '../helpers/feedStatus';
import type { FeedState } from '../hooks/useFeed';
import { FeedStatusNote } from './FeedStatusNote';

interface Props {
  feeds: FeedState[];
  isInline?: boolean;
}

export function FeedStatusNotes({ feeds, isInline }: Props): ReactElement {
  const now = useNow();
  const getProblem = (feed: FeedState): string | null =>
    describeFeedProblem(feed, now);
  const mergedFeeds = uniqBy(feeds, getProblem).map(feed => ({
    ...feed,
    label: formatFeedLabels(
      feeds.filter(other => getProblem(other) === getProblem(feed))
    ),
  }));
  return (
    <>
      {mergedFeeds.map(feed => (
        <FeedStatusNote
          key={feed.label}
          feed={feed}
          hasLabel
          isInline={isInline}
        />
      ))}
    </>
  );
}
