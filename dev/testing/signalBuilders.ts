// Builders of the City Signal's input, for its tests.

import type {
  Disruption,
  RankedDisruption,
} from '../../src/domain/disruptions/disruption';
import type { EvidenceSource } from '../../src/domain/evidence';
import {
  computeSignal,
  type SignalInput,
} from '../../src/domain/signal/computeSignal';
import type { SignalResult } from '../../src/domain/signal/signalResult';
import {
  type IsoInstant,
  toIsoInstant,
} from '../../src/domain/time/winnipegTime';
import { WEST_BROADWAY } from '../standIns/FakeLocationProvider';
import { buildDisruption } from './builders';

/** `time` is "HH:mm" in Winnipeg on Monday, 2027-01-11. */
export function parseTime(time: string): number {
  return Date.parse(`2027-01-11T${time}:00-05:00`);
}

export function buildIsoTime(time: string): IsoInstant {
  return toIsoInstant(parseTime(time));
}

export const NOON = parseTime('12:00');

export function buildSource(
  now: number,
  overrides: Partial<EvidenceSource> = {}
): EvidenceSource {
  return {
    label: 'Street closures',
    fetchedAt: now,
    isFetching: false,
    isIncomplete: false,
    ...overrides,
  };
}

export function buildRanked(
  distanceMetres: number | null,
  overrides: Partial<Disruption> = {}
): RankedDisruption {
  return { disruption: buildDisruption(overrides), distanceMetres };
}

/** Without overrides, a driver's signal at noon is Clear. */
export function computeSignalWith({
  aqhi = 2,
  now = NOON,
  ...overrides
}: Partial<SignalInput> & { aqhi?: number; now?: number } = {}): SignalResult {
  return computeSignal(
    {
      mode: 'driver',
      position: WEST_BROADWAY,
      ranked: [],
      alerts: [],
      aqhiReadings: [{ id: 'reading', aqhi, observedAt: toIsoInstant(now) }],
      bans: [],
      homeZone: { zone: null, shift: undefined },
      events: [],
      transitNotices: [],
      sources: [buildSource(now)],
      aqhiSource: buildSource(now, { label: 'Air quality' }),
      ...overrides,
    },
    now
  );
}
