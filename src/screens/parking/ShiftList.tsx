// Every shift of the residential ban, with the zones plowed in each.

import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { useNow } from '../../context/NowContext';
import { isInEffect } from '../../domain/disruptions/relevance';
import { formatShiftTime } from '../../domain/parking/describeBan';
import type { PlowShift } from '../../domain/parking/plowShift';
import { toClockTime } from '../../domain/time/winnipegTime';

interface Props {
  shifts: PlowShift[];
  homeShift: PlowShift | undefined;
}

export function ShiftList({ shifts, homeShift }: Props): ReactElement {
  const now = useNow();
  return (
    <Card>
      <RowGroup>
        {shifts.map(shift => {
          const end = Date.parse(shift.endAt);
          return (
            <ListRow
              key={shift.startAt}
              title={`${formatShiftTime(shift.startAt)} to ${toClockTime(end)}`}
              tag={shift === homeShift ? 'Your zone' : undefined}
              subtitle={`Zones ${shift.zones.join(', ')}`}
              trailing={
                isInEffect(shift, now) ? (
                  <Pill label="Now" tone="caution" />
                ) : (
                  end <= now && <Pill label="Ended" />
                )
              }
            />
          );
        })}
      </RowGroup>
    </Card>
  );
}
