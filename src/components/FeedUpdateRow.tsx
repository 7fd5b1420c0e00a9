// One feed's name and the time of its last update, or its problem.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { useNow } from '../context/NowContext';
import { formatCount, joinDetails } from '../domain/text';
import { formatInstant } from '../domain/time/formatTime';
import { listFeedProblems } from '../helpers/feedStatus';
import type { FeedState } from '../hooks/useFeed';
import { getProblemStyle } from './feedProblemStyle';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

interface Props {
  feed: FeedState;
  /** The number of invalid rows that the last update dropped. */
  rejectedCount?: number;
}

export function FeedUpdateRow({
  feed,
  rejectedCount = 0,
}: Props): ReactElement {
  const now = useNow();
  const [problem] = listFeedProblems([feed], now);
  const update =
    feed.fetchedAt !== null && `Updated ${formatInstant(feed.fetchedAt, now)}`;
  const statusText = problem?.text ?? update;

  if (!statusText) {
    return (
      <ListRow
        leading={<IconTile icon={CircleDashed} />}
        title={feed.label}
        subtitle={
          feed.status === 'disabled' ? 'Loads when you need it' : 'Checking…'
        }
      />
    );
  }
  return (
    <ListRow
      leading={
        problem ? (
          <IconTile {...getProblemStyle(problem.kind)} />
        ) : (
          <IconTile icon={CircleCheck} tone="clear" />
        )
      }
      title={feed.label}
      subtitle={joinDetails(
        statusText,
        rejectedCount > 0 &&
          `${formatCount(rejectedCount, 'unreadable item')} skipped`
      )}
    />
  );
}
