// Major events come from the closures feed, whose own label would name a
// different subject in a failure message.

import { type FeedState, useFeed } from '../../hooks/useFeed';
import { closuresFeed } from '../../services/feeds/city/closuresFeed';

export function useEventsFeed(): FeedState {
  return { ...useFeed(closuresFeed), label: 'Events' };
}
