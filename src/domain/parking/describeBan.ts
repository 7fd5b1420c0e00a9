// The wording of a parking ban. None of it ever says that parking is allowed.

import { isInEffect } from '../disruptions/relevance';
import { joinDetails } from '../text';
import {
  countDaysFromToday,
  formatInstant,
  formatShortWeekday,
} from '../time/formatTime';
import {
  type IsoInstant,
  toCalendarDate,
  toClockTime,
} from '../time/winnipegTime';
import { appliesTonight, type ParkingBan } from './parkingBan';
import type { PlowShift } from './plowShift';

export interface HomeZone {
  /** Null without a home, or when the home lies in no zone. */
  zone: string | null;
  /** The zone's shift in the residential ban, if the City lists one. */
  shift: PlowShift | undefined;
}

/** "Mon 19:00" */
export function formatShiftTime(instant: IsoInstant): string {
  const time = Date.parse(instant);
  return `${formatShortWeekday(toCalendarDate(time))} ${toClockTime(time)}`;
}

/** "19:00 tonight", "07:00 today", "Tue 07:00" or "07:00 on Feb 9". */
function formatNearTime(instant: IsoInstant, now: number): string {
  const time = Date.parse(instant);
  const dayCount = countDaysFromToday(toCalendarDate(time), now);
  if (dayCount >= 7) {
    return formatInstant(time, now);
  }
  if (dayCount !== 0) {
    return formatShiftTime(instant);
  }
  const clockTime = toClockTime(time);
  return `${clockTime} ${clockTime >= '18:00' ? 'tonight' : 'today'}`;
}

function hasEnded(shift: PlowShift, now: number): boolean {
  return Date.parse(shift.endAt) <= now;
}

function formatShiftHours(shift: PlowShift, now: number): string {
  const end = toClockTime(Date.parse(shift.endAt));
  return isInEffect(shift, now)
    ? `until ${end}`
    : `${formatNearTime(shift.startAt, now)} to ${end}`;
}

function formatBanPeriod(ban: ParkingBan, now: number): string {
  if (!isInEffect(ban, now)) {
    return `from ${formatNearTime(ban.startAt, now)}`;
  }
  return ban.endAt
    ? `until ${formatNearTime(ban.endAt, now)}`
    : 'until further notice';
}

/** One line with the ban's hours, for the signal. */
export function describeBanReason(
  ban: ParkingBan,
  { zone, shift }: HomeZone,
  now: number
): string {
  if (ban.dailyHours && appliesTonight(ban, now)) {
    return `Winter route parking ban, ${ban.dailyHours}`;
  }
  if (ban.banKind === 'residential' && shift && !hasEnded(shift, now)) {
    const hours = isInEffect(shift, now)
      ? formatShiftHours(shift, now)
      : formatNearTime(shift.startAt, now);
    return `Zone ${zone} parking ban, ${hours}`;
  }
  return `${ban.title} ${formatBanPeriod(ban, now)}`;
}

/** The two lines of the parking card. */
export function describeBan(
  ban: ParkingBan,
  { zone, shift }: HomeZone,
  now: number
): { headline: string; detail: string } {
  const period = formatBanPeriod(ban, now);
  if (ban.dailyHours && appliesTonight(ban, now)) {
    const isRunning =
      toClockTime(now) >= ban.dailyHours.slice(0, 5) &&
      toClockTime(now) < ban.dailyHours.slice(-5);
    return isRunning
      ? {
          headline: `No parking now, ${ban.dailyHours}`,
          detail: joinDetails(ban.title, 'on signed routes'),
        }
      : {
          headline: `Tonight ${ban.dailyHours}`,
          detail: joinDetails(ban.title, 'no parking on signed routes'),
        };
  }
  if (ban.banKind !== 'residential') {
    return { headline: `${ban.title} ${period}`, detail: ban.summary };
  }
  if (!shift) {
    return {
      headline: `${ban.title} ${period}`,
      detail: zone
        ? `No shift listed for zone ${zone}. Check the City's site.`
        : "Check your snow zone's shift before you park",
    };
  }
  return hasEnded(shift, now)
    ? {
        headline: `Zone ${zone}'s shift ended ${formatNearTime(shift.endAt, now)}`,
        detail: `The ban continues in other zones ${period}`,
      }
    : {
        headline: `No parking ${formatShiftHours(shift, now)}`,
        detail: joinDetails('Residential ban', `your snow zone is ${zone}`),
      };
}
