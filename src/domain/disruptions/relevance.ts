// Which disruptions matter, by travel mode and by time.

import { DAY_MS, HOUR_MS } from '../time/durations';
import type { TravelMode } from '../travelMode';
import type { Disruption, DisruptionType } from './disruption';

const LISTING_WINDOW_MS = 7 * DAY_MS;
const IMMINENT_WINDOW_MS = 12 * HOUR_MS;

const TYPES_BY_MODE: Record<TravelMode, DisruptionType[]> = {
  driver: [
    'road_closure',
    'street_closure',
    'lane_closure',
    'parking_ban',
    'snow_route',
    'traffic_event',
  ],
  transit: ['transit_reroute', 'transit_delay', 'street_closure'],
  cyclist: ['street_closure', 'lane_closure'],
  walker: ['street_closure', 'lane_closure'],
};

type Period = Pick<Disruption, 'startAt' | 'endAt'>;

export function matchesMode(disruption: Disruption, mode: TravelMode): boolean {
  if (mode === 'driver' && disruption.isSidewalkOnly) {
    return false;
  }
  return TYPES_BY_MODE[mode].includes(disruption.type);
}

/** True when `period` has not ended, and starts at most `windowMs` from now. */
export function overlapsWindow(
  { startAt, endAt }: Period,
  now: number,
  windowMs: number
): boolean {
  return (
    (endAt === null || Date.parse(endAt) > now) &&
    Date.parse(startAt) <= now + windowMs
  );
}

export function isInEffect(period: Period, now: number): boolean {
  return overlapsWindow(period, now, 0);
}

/** The window of the signal and the commute scan: now, or within 12 hours. */
export function isImminent(period: Period, now: number): boolean {
  return overlapsWindow(period, now, IMMINENT_WINDOW_MS);
}

/** The window of the lists and the map: now, or within 7 days. */
export function isListed(period: Period, now: number): boolean {
  return overlapsWindow(period, now, LISTING_WINDOW_MS);
}
