// The status notes of a card or list: one line for each distinct problem of
// its feeds. Silent when there is none.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../context/NowContext';
import { isSourceRecent } from '../domain/evidence';
import { type FeedProblem, listFeedProblems } from '../helpers/feedStatus';
import type { FeedState } from '../hooks/useFeed';
import { useIsOnline } from '../hooks/useIsOnline';
import { spacing } from '../theme/theme';
import { getProblemStyle } from './feedProblemStyle';
import { IconLine } from './IconLine';

interface Props {
  feeds: FeedState[];
  /** Omits the feeds' names when all of `feeds` have the same problem. */
  isConcise?: boolean;
  /** Omits the row padding, inside a padded card. */
  isInline?: boolean;
  /** Offline, omits a problem of age alone, which the banner states. */
  isBelowOfflineBanner?: boolean;
}

/** A recent feed is `outdated` when it is incomplete, not because of its age. */
function isAgeProblem({ feeds, kind }: FeedProblem, now: number): boolean {
  return kind === 'outdated' && !feeds.some(feed => isSourceRecent(feed, now));
}

export function FeedStatusNotes({
  feeds,
  isConcise,
  isInline,
  isBelowOfflineBanner,
}: Props): ReactElement {
  const now = useNow();
  const isAgeStated = !useIsOnline() && isBelowOfflineBanner;
  const problems = listFeedProblems(feeds, now).filter(
    problem => !(isAgeStated && isAgeProblem(problem, now))
  );
  return (
    <>
      {problems.map(({ conciseText, kind, labelledText }) => (
        <IconLine
          key={kind}
          {...getProblemStyle(kind)}
          text={isConcise ? conciseText : labelledText}
          style={!isInline && styles.padded}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
