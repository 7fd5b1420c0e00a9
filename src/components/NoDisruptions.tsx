// An empty list of disruptions. It reassures only if its feeds are current.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { useNow } from '../context/NowContext';
import { assessEvidence } from '../domain/evidence';
import { describeMissingSources } from '../helpers/feedStatus';
import type { FeedState } from '../hooks/useFeed';
import { useRefresh } from '../hooks/useRefresh';
import { EmptyState } from './EmptyState';
import { SkeletonRows } from './Skeleton';

interface Props {
  feeds: FeedState[];
  title: string;
  message: string;
}

export function NoDisruptions({ feeds, title, message }: Props): ReactElement {
  const { isChecking, missingLabels } = assessEvidence(feeds, useNow());
  const { refresh } = useRefresh();

  if (isChecking) {
    return <SkeletonRows rowCount={3} />;
  }
  if (missingLabels.length > 0) {
    return (
      <EmptyState
        icon={CircleQuestionMark}
        tone="neutral"
        title="Can't confirm"
        message={describeMissingSources(missingLabels)}
        action={{ label: 'Try again', onPress: refresh }}
      />
    );
  }
  return (
    <EmptyState
      icon={CircleCheck}
      tone="clear"
      title={title}
      message={message}
    />
  );
}
