// The five terms of the City Signal. Each returns null when it scores nothing.

import uniqBy from 'lodash-es/uniqBy';
import { CATEGORY_BY_TYPE } from '../disruptions/categories';
import type { RankedDisruption } from '../disruptions/disruption';
import { selectNearby } from '../disruptions/ranking';
import { isImminent, overlapsWindow } from '../disruptions/relevance';
import type { MajorEvent } from '../events/cityEvent';
import type { Coordinates } from '../geometry/coordinates';
import { measureDistanceToGeometry } from '../geometry/distance';
import { describeBanReason, type HomeZone } from '../parking/describeBan';
import { findScoringBan, type ParkingBan } from '../parking/parkingBan';
import { formatCount } from '../text';
import { addDays, toCalendarDate, toInstant } from '../time/winnipegTime';
import type { TravelMode } from '../travelMode';
import { AQHI_BANDS, formatAqhi, getAqhiRisk } from '../weather/airQuality';
import {
  ALERT_POINTS,
  selectActiveAlerts,
  type WeatherAlert,
} from '../weather/weatherAlert';
import type { SignalTerm } from './signalResult';

const MAX_NEARBY_POINTS = 4;
const BAN_POINTS = 2;
const EVENT_RADIUS_METRES = 3000;

function chooseNoun(items: RankedDisruption[]): string {
  const types = items.map(item => item.disruption.type);
  if (types.every(type => type.endsWith('_closure'))) {
    return 'closure';
  }
  return types.every(type => CATEGORY_BY_TYPE[type] === 'transit')
    ? 'transit disruption'
    : 'disruption';
}

export function scoreNearby(
  ranked: RankedDisruption[],
  mode: TravelMode,
  now: number
): SignalTerm | null {
  // The City can list one closure under several permits.
  const items = uniqBy(
    selectNearby(ranked, mode).filter(item => isImminent(item.disruption, now)),
    ({ disruption, distanceMetres }) =>
      `${disruption.title}|${disruption.summary}|${distanceMetres}`
  );
  if (items.length === 0) {
    return null;
  }
  const newCount = items.filter(item => item.isNew).length;
  const newText = newCount > 0 ? `, ${newCount} new` : '';
  return {
    kind: 'nearby',
    points: Math.min(items.length, MAX_NEARBY_POINTS),
    reason: `${formatCount(items.length, chooseNoun(items))} nearby${newText}`,
  };
}

export function scoreAlerts(
  alerts: WeatherAlert[],
  now: number
): SignalTerm | null {
  const [highest] = selectActiveAlerts(alerts, now);
  const points = highest ? ALERT_POINTS[highest.level] : 0;
  return highest && points > 0
    ? { kind: 'alert', points, reason: highest.title }
    : null;
}

export function scoreAqhi(aqhi: number | null): SignalTerm | null {
  if (aqhi === null) {
    return null;
  }
  const { label, points } = AQHI_BANDS[getAqhiRisk(aqhi)];
  const reason = `Air quality ${formatAqhi(aqhi)}, ${label.toLowerCase()}`;
  return points > 0 ? { kind: 'aqhi', points, reason } : null;
}

export function scoreBans(
  bans: ParkingBan[],
  homeZone: HomeZone,
  mode: TravelMode,
  now: number
): SignalTerm | null {
  const ban = mode === 'driver' && findScoringBan(bans, now);
  if (!ban) {
    return null;
  }
  const reason = describeBanReason(ban, homeZone, now);
  return { kind: 'ban', points: BAN_POINTS, reason };
}

export function scoreEvents(
  events: MajorEvent[],
  position: Coordinates,
  now: number
): SignalTerm | null {
  const restOfTodayMs = toInstant(addDays(toCalendarDate(now), 1)) - now - 1;
  const event = events.find(
    ({ geometry, ...period }) =>
      overlapsWindow(period, now, restOfTodayMs) &&
      geometry &&
      measureDistanceToGeometry(position, geometry) <= EVENT_RADIUS_METRES
  );
  return event
    ? { kind: 'event', points: 1, reason: `${event.title} today` }
    : null;
}
