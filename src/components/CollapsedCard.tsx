// One tappable line, for a Today card that does not match the travel mode.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useNow } from '../context/NowContext';
import { isSourceCurrent } from '../domain/evidence';
import { listFeedProblems } from '../helpers/feedStatus';
import type { FeedState } from '../hooks/useFeed';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

interface Props {
  icon: LucideIcon;
  title: string;
  /** Shown only while all `feeds` are current, unless `hasDisruption`. */
  summary: string;
  /** True when `summary` reports a disruption, which a failure must not hide. */
  hasDisruption: boolean;
  feeds: FeedState[];
  onPress(): void;
}

export function CollapsedCard({
  icon,
  title,
  summary,
  hasDisruption,
  feeds,
  onPress,
}: Props): ReactElement {
  const now = useNow();
  const problems = listFeedProblems(feeds, now);
  const isConfirmed =
    problems.length === 0 && feeds.every(feed => isSourceCurrent(feed, now));
  const lines = [
    ...(isConfirmed || hasDisruption ? [summary] : []),
    ...problems.map(problem => problem.conciseText),
  ];
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={lines.join('\n') || 'Checking…'}
        hasChevron
        onPress={onPress}
      />
    </Card>
  );
}
