// The status notes of a card or list that draws on several feeds.

import type { ReactElement } from 'react';
import type { FeedState } from '../hooks/useFeed';
import { FeedStatusNote } from './FeedStatusNote';

interface Props {
  feeds: FeedState[];
  isInline?: boolean;
}

export function FeedStatusNotes({ feeds, isInline }: Props): ReactElement {
  return (
    <>
      {feeds.map(feed => (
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
