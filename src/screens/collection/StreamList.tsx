// The next date and countdown of each stream.

import type { ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useNow } from '../../context/NowContext';
import {
  describeMissingDate,
  STREAM_LABELS,
} from '../../domain/collection/describePickup';
import {
  type HomeSchedule,
  type Pickup,
  STREAMS,
} from '../../domain/collection/pickups';
import { preventBreakBeforeNumbers } from '../../domain/text';
import { formatCountdown, formatLongDate } from '../../domain/time/formatTime';
import { toCalendarDate } from '../../domain/time/winnipegTime';
import { STREAM_STYLES } from './streamStyles';

interface Props {
  schedule: HomeSchedule;
  pickups: Pickup[];
  isCalendarLoading: boolean;
}

export function StreamList({
  schedule,
  pickups,
  isCalendarLoading,
}: Props): ReactElement {
  const now = useNow();
  return (
    <RowGroup>
      {STREAMS.map(stream => {
        const next = pickups.find(({ streams }) => streams.includes(stream));
        const missingText = isCalendarLoading
          ? 'Checking…'
          : describeMissingDate(schedule, stream, toCalendarDate(now));
        return (
          <ListRow
            key={stream}
            leading={<IconTile {...STREAM_STYLES[stream]} />}
            title={STREAM_LABELS[stream]}
            subtitle={
              next
                ? preventBreakBeforeNumbers(formatLongDate(next.date))
                : missingText
            }
            value={next && formatCountdown(next.date, now)}
          />
        );
      })}
    </RowGroup>
  );
}
