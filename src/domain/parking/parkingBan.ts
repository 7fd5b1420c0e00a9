// The City's winter parking bans, and when each one scores.

import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';
import type { Disruption } from '../disruptions/disruption';
import { isInEffect, isListed, overlapsWindow } from '../disruptions/relevance';
import {
  addDays,
  toCalendarDate,
  toClockTime,
  toInstant,
} from '../time/winnipegTime';

/** In order of precedence. */
const BAN_KINDS = ['residential', 'extended', 'unknown', 'annual'] as const;

export type BanKind = (typeof BAN_KINDS)[number];

export interface ParkingBan extends Disruption {
  banKind: BanKind;
  /** The City's key, which plow shifts refer to. */
  banId: string;
}

export const BAN_DESCRIPTIONS: Record<
  BanKind,
  { title: string; summary: string; description: string; dailyHours?: string }
> = {
  residential: {
    title: 'Residential parking ban',
    summary: 'One 12-hour shift for each snow zone',
    description:
      "Residential streets are plowed zone by zone. Parking on them is banned during your snow zone's 12-hour shift, and parked cars can be ticketed and towed.",
  },
  extended: {
    title: 'Extended winter route ban',
    summary: 'Signed winter routes, 00:00–07:00',
    description:
      'Declared after a heavy snowfall. Parking is banned on streets signed Winter Route or Snow Route from 00:00 to 07:00 every night.',
    dailyHours: '00:00–07:00',
  },
  annual: {
    title: 'Annual winter route ban',
    summary: 'Signed winter routes, 02:00–07:00',
    description:
      'Lasts all winter, whatever the weather. Parking is banned on streets signed Winter Route or Snow Route from 02:00 to 07:00 every night.',
    dailyHours: '02:00–07:00',
  },
  unknown: {
    title: 'Parking ban',
    summary: "Check the City's site for streets and hours",
    description:
      "The City has declared a kind of ban that Pegwise doesn't recognize. Check the City's site before you park.",
  },
};

const NIGHT_START = '18:00';
const NIGHT_END = '07:00';

/** Returns the next 07:00, when the nightly bans end. */
function getNightEnd(now: number): number {
  const today = toCalendarDate(now);
  const date = toClockTime(now) < NIGHT_END ? today : addDays(today, 1);
  return toInstant(date, NIGHT_END);
}

/** True when the ban is declared for any part of the time until 07:00. */
export function appliesTonight(ban: ParkingBan, now: number): boolean {
  return overlapsWindow(ban, now, getNightEnd(now) - now - 1);
}

function isScoring(ban: ParkingBan, now: number): boolean {
  if (ban.banKind !== 'annual') {
    return isInEffect(ban, now);
  }
  // The annual ban lasts all winter, so it scores only while cars are parked
  // for the night.
  const time = toClockTime(now);
  return (time >= NIGHT_START || time < NIGHT_END) && appliesTonight(ban, now);
}

/** Returns the bans in effect or within 7 days, the most pressing first. */
export function listCurrentBans(bans: ParkingBan[], now: number): ParkingBan[] {
  return sortBy(
    bans.filter(ban => isListed(ban, now)),
    ban => !appliesTonight(ban, now),
    ban => BAN_KINDS.indexOf(ban.banKind),
    ban => ban.startAt
  );
}

export function findScoringBan(
  bans: ParkingBan[],
  now: number
): ParkingBan | undefined {
  return listCurrentBans(bans, now).find(ban => isScoring(ban, now));
}

/** A residential ban suspends the annual ban. */
export function isSuspended(
  ban: ParkingBan,
  bans: ParkingBan[],
  now: number
): boolean {
  const lastNightMinute = getNightEnd(now) - 1;
  return (
    ban.banKind === 'annual' &&
    bans.some(
      other =>
        other.banKind === 'residential' &&
        isInEffect(other, now) &&
        isInEffect(other, lastNightMinute)
    )
  );
}

/**
 * Returns the first of each kind in `bans`, which is ordered by
 * `listCurrentBans`, without an annual ban that another one replaces tonight.
 */
export function selectDistinctBans(
  bans: ParkingBan[],
  now: number
): ParkingBan[] {
  const isExtendedTonight = bans.some(
    ban => ban.banKind === 'extended' && appliesTonight(ban, now)
  );
  return uniqBy(bans, ban => ban.banKind).filter(
    ban =>
      ban.banKind !== 'annual' ||
      !(isExtendedTonight || isSuspended(ban, bans, now))
  );
}
