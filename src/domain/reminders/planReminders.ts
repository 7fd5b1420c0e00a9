// Which reminders should exist, and which stored ones no longer should.

import {
  describeMove,
  formatStreams,
  SET_OUT_INSTRUCTION,
} from '../collection/describePickup';
import {
  type HomeSchedule,
  listPickups,
  type Pickup,
} from '../collection/pickups';
import { DAY_MS } from '../time/durations';
import { formatWeekday } from '../time/formatTime';
import {
  addDays,
  type ClockTime,
  type IsoInstant,
  toCalendarDate,
  toInstant,
  toIsoInstant,
} from '../time/winnipegTime';

const REMINDER_COUNT = 4;

export interface ScheduledReminder {
  /** The home's key and the pickup date. */
  id: string;
  /** Every stream of the pickup, comma-separated. */
  stream: string;
  fireAt: IsoInstant;
  /** The id given to the scheduler; one per pickup date. */
  notificationId: string;
  text: string;
}

export interface ReminderSettings {
  /** Identifies the home's address. Null when no reminder may exist. */
  homeKey: string | null;
  /** Null when nothing can be planned; the home's reminders then stay. */
  schedule: HomeSchedule | null;
  reminderTime: ClockTime;
}

function buildIdPrefix(homeKey: string): string {
  return `${homeKey}|`;
}

function buildReminderText(pickup: Pickup, isLast: boolean): string {
  const sentences = [
    // The weekday keeps the text true if it is read after midnight.
    `${formatStreams(pickup.streams)} tomorrow, ${formatWeekday(pickup.date)}`,
    describeMove(pickup),
    SET_OUT_INSTRUCTION,
    isLast && 'Open Pegwise to keep getting reminders',
  ];
  return `${sentences.filter(Boolean).join('. ')}.`;
}

/**
 * Returns the reminders of the next four pickups whose eve time is ahead. If
 * `reminderTime` has passed today, a `stored` reminder that is still ahead
 * keeps its time: tomorrow's pickup would otherwise have none.
 */
export function planReminders(
  { homeKey, schedule, reminderTime }: ReminderSettings,
  now: number,
  stored: ScheduledReminder[] = []
): ScheduledReminder[] {
  if (homeKey === null || schedule === null) {
    return [];
  }
  const getId = ({ date }: Pickup): string => buildIdPrefix(homeKey) + date;
  const getFireAt = (pickup: Pickup): number => {
    const fireAt = toInstant(addDays(pickup.date, -1), reminderTime);
    const reminder = stored.find(({ id }) => id === getId(pickup));
    return fireAt <= now && reminder ? Date.parse(reminder.fireAt) : fireAt;
  };
  return listPickups(schedule, toCalendarDate(now))
    .filter(pickup => getFireAt(pickup) > now)
    .slice(0, REMINDER_COUNT)
    .map((pickup, index, pickups) => ({
      id: getId(pickup),
      stream: pickup.streams.join(),
      fireAt: toIsoInstant(getFireAt(pickup)),
      notificationId: `pickup-${pickup.date}`,
      text: buildReminderText(pickup, index === pickups.length - 1),
    }));
}

/** Returns the `stored` reminders to cancel. */
export function listObsoleteReminders(
  stored: ScheduledReminder[],
  settings: ReminderSettings,
  now: number
): ScheduledReminder[] {
  const { homeKey, schedule } = settings;
  const plannedIds = planReminders(settings, now, stored).map(({ id }) => id);
  return stored.filter(({ id, fireAt }) => {
    if (homeKey === null || !id.startsWith(buildIdPrefix(homeKey))) {
      return true;
    }
    const overdueMs = now - Date.parse(fireAt);
    if (overdueMs >= 0) {
      // Android's inexact alarms run late, so a due reminder may be pending.
      // It stays until its pickup day is certain to be over.
      return overdueMs > 2 * DAY_MS;
    }
    return schedule !== null && !plannedIds.includes(id);
  });
}
