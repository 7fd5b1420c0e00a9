// The status notes of a card or list: one line for each distinct problem of
// its feeds. Silent when there is none.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../context/NowContext';
import { listFeedProblems } from '../helpers/feedStatus';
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
  /** Omits "May be out of date" offline, when the banner gives the data's age. */
  isBelowOfflineBanner?: boolean;
}

export function FeedStatusNotes({
  feeds,
  isConcise,
  isInline,
  isBelowOfflineBanner,
}: Props): ReactElement {
  const isAgeStated = !useIsOnline() && isBelowOfflineBanner;
  const problems = listFeedProblems(feeds, useNow()).filter(
    ({ kind }) => !(isAgeStated && kind === 'outdated')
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
