// Says that a feed could not update, or is not available. Silent otherwise.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../context/NowContext';
import { describeFeedProblem } from '../helpers/feedStatus';
import type { FeedState } from '../hooks/useFeed';
import { spacing } from '../theme/theme';
import { getProblemStyle } from './feedProblemStyle';
import { IconLine } from './IconLine';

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
}: Props): ReactElement | null {
  const problem = describeFeedProblem(feed, useNow());
  if (!problem) {
    return null;
  }
  return (
    <IconLine
      {...getProblemStyle(feed.status)}
      text={hasLabel ? `${feed.label}: ${problem}` : problem}
      style={!isInline && styles.padded}
    />
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
