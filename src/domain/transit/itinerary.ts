// One way to make a trip by transit: its walks, rides and transfers in order.

import uniq from 'lodash-es/uniq';
import type { Coordinates } from '../geometry/coordinates';
import type { IsoInstant } from '../time/winnipegTime';

/** Where a step starts or ends. The stop fields are set at a stop. */
export interface TripPoint extends Coordinates {
  stopId?: string;
  stopName?: string;
}

interface StepBase {
  startAt: IsoInstant;
  endAt: IsoInstant;
  /** Null where the provider gives no point, as between consecutive rides. */
  from: TripPoint | null;
  to: TripPoint | null;
}

interface WalkStep extends StepBase {
  type: 'walk';
}

export interface TransferStep extends StepBase {
  type: 'transfer';
  walkMinutes: number;
}

export interface RideStep extends StepBase {
  type: 'ride';
  routeId: string;
  /** The destination on the bus's sign, or ''. */
  headsign: string;
}

export type ItineraryStep = WalkStep | TransferStep | RideStep;

export interface Itinerary {
  id: string;
  startAt: IsoInstant;
  endAt: IsoInstant;
  /** Never empty. Consecutive rides are one bus that changes its route. */
  steps: ItineraryStep[];
}

export interface TripEnds {
  origin: Coordinates;
  destination: Coordinates;
}

export function isRide(step: ItineraryStep | undefined): step is RideStep {
  return step?.type === 'ride';
}

/** Returns each route once, in travel order. */
export function listRouteIds(itinerary: Itinerary): string[] {
  return uniq(itinerary.steps.filter(isRide).map(ride => ride.routeId));
}

/**
 * Uses `origin` for the points that are missing up to the first boarding, and
 * `destination` for those missing from the last alighting on.
 */
export function fillTripEnds(
  itinerary: Itinerary,
  { origin, destination }: TripEnds
): Itinerary {
  const rideFlags = itinerary.steps.map(isRide);
  const firstRideIndex = Math.max(rideFlags.indexOf(true), 0);
  const lastRideIndex = Math.max(rideFlags.lastIndexOf(true), 0);
  const getFallback = (pointIndex: number): Coordinates | null => {
    if (pointIndex <= firstRideIndex) {
      return origin;
    }
    return pointIndex > lastRideIndex ? destination : null;
  };
  return {
    ...itinerary,
    steps: itinerary.steps.map((step, index) => ({
      ...step,
      from: step.from ?? getFallback(index),
      to: step.to ?? getFallback(index + 1),
    })),
  };
}
