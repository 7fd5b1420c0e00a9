// Delays and cancellations. The provider has no feed of them, so they are
// sampled from the live schedules of a few stops.

import { z } from 'zod';
import type { Disruption } from '../../../domain/disruptions/disruption';
import { SECOND_MS } from '../../../domain/time/durations';
import {
  findDelay,
  SAMPLED_BUS_COUNT,
  type ScheduledBus,
} from '../../../domain/transit/delays';
import type { StopSample } from '../../../domain/transit/delaySampling';
import type { FeedDefinition } from '../feedDefinition';
import { idSchema, textSchema, winnipegTimestampSchema } from '../fieldSchemas';
import { parseEnvelope, parseRows } from '../parseRows';
import {
  buildTransitRequest,
  centreSchema,
  headsignSchema,
} from './transitApi';

const singleStopSchema = z
  .object({ key: idSchema, name: textSchema, centre: centreSchema.nullish() })
  .transform(({ key, name, centre }) => ({
    id: key,
    name,
    position: centre ?? null,
  }));

/** At a schedule change, the stop can be listed once for each schedule. */
const stopSchema = z.preprocess(
  stop => (Array.isArray(stop) ? stop[0] : stop),
  singleStopSchema
);

const envelopeSchema = z.object({
  'stop-schedule': z.union([
    z.object({ stop: stopSchema, 'route-schedules': z.array(z.unknown()) }),
    // Strict, so that a renamed list is a failure and not an empty schedule.
    z
      .strictObject({ stop: stopSchema })
      .transform(({ stop }) => ({ stop, 'route-schedules': [] })),
  ]),
});

const timeSchema = z.object({
  scheduled: winnipegTimestampSchema,
  estimated: winnipegTimestampSchema.nullish(),
});

const busSchema = z
  .object({
    cancelled: z.union([z.boolean(), z.stringbool()]).default(false),
    times: z.union([
      z.object({ departure: timeSchema }).transform(times => times.departure),
      z.object({ arrival: timeSchema }).transform(times => times.arrival),
    ]),
    variant: headsignSchema,
  })
  .transform(({ cancelled, times, variant }): ScheduledBus => ({
    scheduledAt: times.scheduled,
    estimatedAt: times.estimated ?? times.scheduled,
    isCancelled: cancelled,
    headsign: variant,
  }));

const rowSchema = z.object({
  route: z.object({ key: idSchema }),
  'scheduled-stops': z.array(busSchema),
});

export const stopScheduleFeed: FeedDefinition<Disruption, StopSample[]> = {
  id: 'transit-stop-schedule',
  label: 'Transit delays',
  provider: 'transit',
  // Repeated pulls must leave part of the request limit for the trip planner.
  minRefreshIntervalMs: 30 * SECOND_MS,
  buildRequests: samples =>
    samples.map(({ stopId, routeIds }) =>
      buildTransitRequest(`stops/${encodeURIComponent(stopId)}/schedule`, {
        route: routeIds.join(),
        'max-results-per-route': String(SAMPLED_BUS_COUNT),
      })
    ),
  parseBody(body, now) {
    const schedule = parseEnvelope(body, envelopeSchema)['stop-schedule'];
    return parseRows(schedule['route-schedules'], rowSchema, row =>
      findDelay(
        {
          routeId: row.route.key,
          stop: schedule.stop,
          buses: row['scheduled-stops'],
        },
        now
      )
    );
  },
};
