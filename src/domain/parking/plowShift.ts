// The 12-hour shifts of a residential ban.

import groupBy from 'lodash-es/groupBy';
import sortBy from 'lodash-es/sortBy';
import type { IsoInstant } from '../time/winnipegTime';

/** One zone's turn in one ban. */
export interface ZoneShift {
  id: string;
  banId: string;
  zone: string;
  startAt: IsoInstant;
  endAt: IsoInstant;
}

export interface PlowShift {
  startAt: IsoInstant;
  endAt: IsoInstant;
  zones: string[];
}

/** Returns the shifts of ban `banId` in time order, each with its zones. */
export function groupShifts(
  zoneShifts: ZoneShift[],
  banId: string
): PlowShift[] {
  const shiftsByStart = groupBy(
    zoneShifts.filter(shift => shift.banId === banId),
    shift => shift.startAt
  );
  const shifts = Object.entries(shiftsByStart).map(([startAt, group]) => ({
    startAt,
    endAt: group.reduce(
      (latest, { endAt }) => (endAt > latest ? endAt : latest),
      startAt
    ),
    zones: group.map(shift => shift.zone).sort(),
  }));
  return sortBy(shifts, shift => shift.startAt);
}

/** Returns the zone's running or next shift, or else its last one. */
export function findZoneShift(
  shifts: PlowShift[],
  zone: string | null,
  now: number
): PlowShift | undefined {
  const zoneShifts = shifts.filter(shift => zone && shift.zones.includes(zone));
  return (
    zoneShifts.find(shift => Date.parse(shift.endAt) > now) ?? zoneShifts.at(-1)
  );
}
