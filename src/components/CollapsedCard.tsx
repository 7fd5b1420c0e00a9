// One tappable line, for a Today card that does not match the travel mode.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useNow } from '../context/NowContext';
import { isSourceCurrent } from '../domain/evidence';
import { describeFeedProblem } from '../helpers/feedStatus';
import type { FeedState } from '../hooks/useFeed';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

interface Props {
  icon: LucideIcon;
  title: string;
  /** Replaced by the feed's state unless its data is current. */
  summary: string;
  feed: FeedState;
  onPress(): void;
}

export function CollapsedCard({
  icon,
  title,
  summary,
  feed,
  onPress,
}: Props): ReactElement {
  const now = useNow();
  const problem = describeFeedProblem(feed, now);
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={
          problem ?? (isSourceCurrent(feed, now) ? summary : 'Checking…')
        }
        hasChevron
        onPress={onPress}
      />
    </Card>
  );
}
