// An empty list of disruptions. It states its feeds' problems, and reassures
// only on current data.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { useNow } from '../context/NowContext';
import { assessEvidence, isSourceCurrent } from '../domain/evidence';
import {
  describeMissingSources,
  listFeedProblems,
} from '../helpers/feedStatus';
import type { FeedState } from '../hooks/useFeed';
import { useIsOnline } from '../hooks/useIsOnline';
import { useRefresh } from '../hooks/useRefresh';
import { EmptyState } from './EmptyState';
import { FeedStatusNotes } from './FeedStatusNotes';
import { SkeletonRows } from './Skeleton';

interface Props {
  feeds: FeedState[];
  /** Must all be current to reassure. Defaults to `feeds`. */
  requiredFeeds?: FeedState[];
  title: string;
  message: string;
}

export function NoDisruptions({
  feeds,
  requiredFeeds = feeds,
  title,
  message,
}: Props): ReactElement {
  const now = useNow();
  const { isChecking, missingLabels } = assessEvidence(requiredFeeds, now);
  const { refresh } = useRefresh();
  const canRetry =
    useIsOnline() &&
    requiredFeeds.some(
      feed => feed.status !== 'unavailable' && !isSourceCurrent(feed, now)
    );

  if (missingLabels.length > 0 && !isChecking) {
    const problemLines = listFeedProblems(feeds, now)
      .map(problem => problem.labelledText)
      .join('\n');
    return (
      <EmptyState
        icon={CircleQuestionMark}
        tone="neutral"
        title="Can't confirm"
        message={problemLines || describeMissingSources(missingLabels)}
        action={canRetry ? { label: 'Try again', onPress: refresh } : undefined}
      />
    );
  }
  return (
    <>
      {isChecking ? (
        <SkeletonRows rowCount={3} />
      ) : (
        <EmptyState
          icon={CircleCheck}
          tone="clear"
          title={title}
          message={message}
        />
      )}
      <FeedStatusNotes feeds={feeds} />
    </>
  );
}
