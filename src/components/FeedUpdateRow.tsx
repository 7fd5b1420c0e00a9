// One feed's name and the time of its last update, or its problem.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import type { ReactElement } from 'react';
import { useNow } from '../context/NowContext';
import { formatInstant } from '../domain/time/formatTime';
import { describeFeedProblem } from '../helpers/feedStatus';
import type { FeedState } from '../hooks/useFeed';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

interface Props {
  feed: FeedState;
}

export function FeedUpdateRow({ feed }: Props): ReactElement {
  const now = useNow();
  const problem = describeFeedProblem(feed, now);
  if (problem) {
    const leading = <IconTile icon={RefreshCwOff} tone="watch" />;
    return <ListRow leading={leading} title={feed.label} subtitle={problem} />;
  }
  return feed.fetchedAt === null ? (
    <ListRow
      leading={<IconTile icon={RefreshCw} />}
      title={feed.label}
      subtitle="Checking…"
    />
  ) : (
    <ListRow
      leading={<IconTile icon={CircleCheck} tone="clear" />}
      title={feed.label}
      subtitle={`Updated ${formatInstant(feed.fetchedAt, now)}`}
    />
  );
}
