// The City Signal: adds the terms, and withholds Clear without evidence.

import sortBy from 'lodash-es/sortBy';
import type { RankedDisruption } from '../disruptions/disruption';
import { isImminent, isInEffect } from '../disruptions/relevance';
import { describeUnlocated } from '../disruptions/unlocated';
import type { MajorEvent } from '../events/cityEvent';
import { assessEvidence, type EvidenceSource } from '../evidence';
import type { Coordinates } from '../geometry/coordinates';
import { describeBanReason, type HomeZone } from '../parking/describeBan';
import type { ParkingBan } from '../parking/parkingBan';
import { toIsoInstant } from '../time/winnipegTime';
import type { TravelMode } from '../travelMode';
import { type AqhiReading, findCurrentReading } from '../weather/airQuality';
import { ALERT_POINTS, type WeatherAlert } from '../weather/weatherAlert';
import { getSignalLevel, type SignalResult } from './signalResult';
import {
  scoreAlerts,
  scoreAqhi,
  scoreBans,
  scoreEvents,
  scoreNearby,
} from './signalTerms';

export interface SignalInput {
  mode: TravelMode;
  position: Coordinates;
  ranked: RankedDisruption[];
  alerts: WeatherAlert[];
  aqhiReadings: AqhiReading[];
  bans: ParkingBan[];
  homeZone: HomeZone;
  events: MajorEvent[];
  /** Stated on a transit rider's badge. */
  transitNotices: string[];
  /** The feeds that score for `mode`, apart from air quality. */
  sources: EvidenceSource[];
  aqhiSource: EvidenceSource;
  /** True while a refresh runs. The other members may predate its start. */
  isRefreshing?: boolean;
}

/** A declared ban scores only once it starts, but a driver must see it coming. */
function listBanNotices(input: SignalInput, now: number): string[] {
  return input.bans
    .filter(ban => ban.banKind !== 'annual')
    .filter(ban => isImminent(ban, now) && !isInEffect(ban, now))
    .map(ban => describeBanReason(ban, input.homeZone, now));
}

export function computeSignal(input: SignalInput, now: number): SignalResult {
  const { aqhiSource, isRefreshing = false, mode } = input;
  const aqhi = findCurrentReading(input.aqhiReadings, now)?.aqhi ?? null;
  const terms = [
    scoreAlerts(input.alerts, now),
    scoreBans(input.bans, input.homeZone, mode, now),
    scoreNearby(input.ranked, mode, now),
    scoreAqhi(aqhi),
    scoreEvents(input.events, input.position, now),
  ].filter(term => term !== null);
  const score = terms.reduce((total, term) => total + term.points, 0);

  const { missingLabels } = assessEvidence(
    [
      ...input.sources,
      { ...aqhiSource, isIncomplete: aqhiSource.isIncomplete || aqhi === null },
    ],
    now
  );
  const isUnconfirmed = score === 0 && missingLabels.length > 0;

  return {
    missingLabels,
    isChecking: isRefreshing && missingLabels.length > 0,
    level: isUnconfirmed ? null : getSignalLevel(score),
    score,
    reasons: sortBy(
      terms,
      term => !(term.kind === 'alert' && term.points === ALERT_POINTS.warning),
      term => -term.points
    ),
    notices: [
      ...(mode === 'transit' ? input.transitNotices : []),
      ...(mode === 'driver' ? listBanNotices(input, now) : []),
      describeUnlocated(input.ranked, mode, now),
    ].filter(notice => notice !== null),
    computedAt: toIsoInstant(now),
  };
}
