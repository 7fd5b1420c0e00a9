// Says that a feed could not update, or is not available. Silent otherwise.

import type { ReactElement } from 'react';
import type { FeedState } from '../hooks/useFeed';
import { FeedStatusNotes } from './FeedStatusNotes';

interface Props {
  feed: FeedState;
  /** Names the feed, where a card or screen has several. */
  hasLabel?: boolean;
  /** Omits the row padding, inside a padded card. */
  isInline?: boolean;
}

export function FeedStatusNote({
  feed,
  hasLabel,
  isInline,
}: Props): ReactElement {
  return (
    <FeedStatusNotes feeds={[feed]} isConcise={!hasLabel} isInline={isInline} />
  );
}
