// Says why a pickup is not on its usual weekday. Silent otherwise.

import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { describeMove } from '../../domain/collection/describePickup';
import type { Pickup } from '../../domain/collection/pickups';
import { joinDetails } from '../../domain/text';
import { formatLongDate } from '../../domain/time/formatTime';

interface Props {
  pickup: Pickup;
}

export function MoveNotice({ pickup }: Props): ReactElement | null {
  const reason = describeMove(pickup);
  return reason ? (
    <Notice
      icon={CalendarClock}
      tone="caution"
      text={joinDetails(formatLongDate(pickup.date), reason)}
    />
  ) : null;
}
