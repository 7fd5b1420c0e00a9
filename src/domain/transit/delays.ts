// Decides from the next buses at a stop whether a route is delayed.

import sortBy from 'lodash-es/sortBy';
import type { Disruption } from '../disruptions/disruption';
import { type Coordinates, toLonLat } from '../geometry/coordinates';
import { joinDetails } from '../text';
import { MINUTE_MS } from '../time/durations';
import { toClockTime, toIsoInstant } from '../time/winnipegTime';
import { buildRouteTitle } from './routeTitle';

/** Later buses are not tracked yet: their estimate equals the schedule. */
export const SAMPLED_BUS_COUNT = 2;
const MIN_DELAY_MS = 5 * MINUTE_MS;
const DELAY_LIFETIME_MS = 20 * MINUTE_MS;

export interface ScheduledBus {
  /** Epoch milliseconds. */
  scheduledAt: number;
  estimatedAt: number;
  isCancelled: boolean;
  /** The destination on the bus's sign, or ''. */
  headsign: string;
}

export interface RouteSchedule {
  routeId: string;
  stop: { id: string; name: string; position: Coordinates | null };
  buses: ScheduledBus[];
}

function isDisrupted(bus: ScheduledBus): boolean {
  return bus.isCancelled || bus.estimatedAt - bus.scheduledAt >= MIN_DELAY_MS;
}

function formatLateness({ estimatedAt, scheduledAt }: ScheduledBus): string {
  return `${Math.round((estimatedAt - scheduledAt) / MINUTE_MS)} min late`;
}

function summarizeBus(bus: ScheduledBus, isNext: boolean): string {
  const time = toClockTime(bus.scheduledAt);
  if (bus.isCancelled) {
    return `${time} bus cancelled`;
  }
  return `${isNext ? 'Next' : time} bus ${formatLateness(bus)}`;
}

function describeBus(bus: ScheduledBus): string {
  const destination = bus.headsign && ` to ${bus.headsign}`;
  const state = bus.isCancelled
    ? 'cancelled'
    : `expected at ${toClockTime(bus.estimatedAt)}, ${formatLateness(bus)}`;
  return `The ${toClockTime(bus.scheduledAt)} bus${destination} is ${state}.`;
}

/** Returns null unless a sampled bus is cancelled or 5 minutes or more late. */
export function findDelay(
  { routeId, stop, buses }: RouteSchedule,
  now: number
): Disruption | null {
  const nextBuses = sortBy(buses, 'scheduledAt').slice(0, SAMPLED_BUS_COUNT);
  const disruptedBuses = nextBuses.filter(isDisrupted);
  const worstBus =
    disruptedBuses.find(bus => bus.isCancelled) ?? disruptedBuses[0];
  if (!worstBus) {
    return null;
  }
  const cause = worstBus.isCancelled ? 'cancellation' : 'delay';
  // Screens read the time to the minute, so a later start would be upcoming.
  const start = now - (now % MINUTE_MS);
  return {
    id: `transit-stop-schedule:${routeId}:${stop.id}`,
    source: 'transit',
    type: 'transit_delay',
    title: buildRouteTitle([routeId], cause),
    summary: joinDetails(
      summarizeBus(worstBus, worstBus === nextBuses[0]),
      stop.name
    ),
    description: [
      ...disruptedBuses.map(describeBus),
      `Checked at ${toClockTime(now)} at stop ${stop.id}. Other stops on the route may differ.`,
    ].join('\n\n'),
    routeIds: [routeId],
    stopIds: [stop.id],
    geometry: stop.position && {
      type: 'Point',
      coordinates: toLonLat(stop.position),
    },
    startAt: toIsoInstant(start),
    endAt: toIsoInstant(start + DELAY_LIFETIME_MS),
    severity: 1,
    fetchedAt: toIsoInstant(now),
  };
}
