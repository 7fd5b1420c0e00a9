// Winnipeg Transit's trip planner: the only request that sends coordinates.

import { z } from 'zod';
import type { Coordinates } from '../../../domain/geometry/coordinates';
import {
  toCalendarDate,
  toClockTime,
  toIsoInstant,
} from '../../../domain/time/winnipegTime';
import type {
  Itinerary,
  ItineraryStep,
  TripEnds,
  TripPoint,
} from '../../../domain/transit/itinerary';
import type { FeedDefinition } from '../feedDefinition';
import {
  idSchema,
  numericSchema,
  textSchema,
  winnipegTimestampSchema,
} from '../fieldSchemas';
import { parseEnvelope, parseRows } from '../parseRows';
import {
  buildTransitRequest,
  centreSchema,
  headsignSchema,
} from './transitApi';

export interface TripPlanParams extends TripEnds {
  /** Epoch milliseconds, or null to leave now. */
  departAt: number | null;
}

const MAX_ITINERARY_COUNT = 3;

const siteSchema = z
  .object({ centre: centreSchema })
  .transform((site): TripPoint => site.centre);

const stopSchema = z
  .object({ key: idSchema, name: textSchema, centre: centreSchema })
  .transform((stop): TripPoint => ({
    ...stop.centre,
    stopId: stop.key,
    stopName: stop.name,
  }));

const locationSchema = z
  .object({
    stop: stopSchema,
    point: siteSchema,
    address: siteSchema,
    intersection: siteSchema,
    monument: z.object({ address: siteSchema }).transform(it => it.address),
  })
  .partial()
  .transform(forms => Object.values(forms)[0]);

const segmentEndSchema = z
  .object({
    stop: stopSchema,
    origin: locationSchema,
    destination: locationSchema,
  })
  .partial()
  .transform(end => end.stop ?? end.origin ?? end.destination)
  .nullish();

const timesSchema = z.object({
  start: winnipegTimestampSchema.transform(toIsoInstant),
  end: winnipegTimestampSchema.transform(toIsoInstant),
  durations: z.object({ walking: numericSchema.nullish() }).nullish(),
});

const segmentFields = {
  times: timesSchema,
  from: segmentEndSchema,
  to: segmentEndSchema,
};

const segmentSchema = z.discriminatedUnion('type', [
  z.object({ ...segmentFields, type: z.literal('walk') }),
  z.object({ ...segmentFields, type: z.literal('transfer') }),
  z.object({
    ...segmentFields,
    type: z.literal('ride'),
    route: z.object({ key: idSchema }),
    variant: headsignSchema,
  }),
]);

const planSchema = z.object({
  number: idSchema,
  times: timesSchema,
  segments: z.array(segmentSchema).min(1),
});

const envelopeSchema = z.object({ plans: z.array(z.unknown()) });

type Segment = z.infer<typeof segmentSchema>;

/** A ride has no ends of its own: they are those of its neighbours. */
function toStep(
  segment: Segment,
  index: number,
  segments: Segment[]
): ItineraryStep {
  const { start, end, durations } = segment.times;
  const base = {
    startAt: start,
    endAt: end,
    from: segment.from ?? segments[index - 1]?.to ?? null,
    to: segment.to ?? segments[index + 1]?.from ?? null,
  };
  switch (segment.type) {
    case 'walk':
      return { type: 'walk', ...base };
    case 'transfer':
      return {
        type: 'transfer',
        ...base,
        walkMinutes: durations?.walking ?? 0,
      };
    case 'ride':
      return {
        type: 'ride',
        ...base,
        routeId: segment.route.key,
        headsign: segment.variant,
      };
  }
}

function formatLocation({ lat, lon }: Coordinates): string {
  return `geo/${lat.toFixed(5)},${lon.toFixed(5)}`;
}

export const tripPlanFeed: FeedDefinition<Itinerary, TripPlanParams> = {
  id: 'transit-trip-plan',
  label: 'Trip planner',
  provider: 'transit',
  retention: 'none',
  buildRequests: ({ origin, destination, departAt }) => [
    buildTransitRequest('trip-planner', {
      origin: formatLocation(origin),
      destination: formatLocation(destination),
      mode: 'depart-after',
      ...(departAt !== null && {
        date: toCalendarDate(departAt),
        time: toClockTime(departAt),
      }),
    }),
  ],
  parseBody(body) {
    const { plans } = parseEnvelope(body, envelopeSchema);
    const { records, rejectedCount } = parseRows(plans, planSchema, plan => ({
      id: `transit-trip-plan:${plan.number}`,
      startAt: plan.times.start,
      endAt: plan.times.end,
      steps: plan.segments.map(toStep),
    }));
    return { records: records.slice(0, MAX_ITINERARY_COUNT), rejectedCount };
  },
};
