// Winnipeg Transit's service advisories. An advisory has no end time: it ends
// when a later response omits it.

import { z } from 'zod';
import type { Disruption } from '../../../domain/disruptions/disruption';
import { toLonLat } from '../../../domain/geometry/coordinates';
import { toIsoInstant } from '../../../domain/time/winnipegTime';
import { buildRouteTitle } from '../../../domain/transit/routeTitle';
import { findTransitStops } from '../../cityDatabase/transitNetwork';
import type { SqlReader } from '../../storage/sqlDatabase';
import type { FeedDefinition } from '../feedDefinition';
import { idSchema, textSchema, winnipegTimestampSchema } from '../fieldSchemas';
import { parseEnvelope, parseRows } from '../parseRows';
import {
  readRouteIds,
  readStart,
  readStopIds,
  removeTitleDate,
  toPlainText,
} from './advisoryText';
import { buildTransitRequest } from './transitApi';

const envelopeSchema = z.object({ 'service-advisories': z.array(z.unknown()) });

const rowSchema = z
  .object({
    key: idSchema,
    title: textSchema,
    body: textSchema,
    category: textSchema,
    'updated-at': winnipegTimestampSchema.nullable().catch(null),
  })
  .refine(row => row.title || row.body, 'title and body are both empty');

function toDisruption(row: z.infer<typeof rowSchema>, now: number): Disruption {
  const isSystemWide = row.category.toLowerCase() === 'all';
  const routeIds = isSystemWide ? [] : readRouteIds(row.body);
  const cause = /detour|reroute/i.test(row.body) ? 'detour' : 'advisory';
  const start = readStart(row.body) ?? Math.min(row['updated-at'] ?? now, now);
  return {
    id: `transit-advisories:${row.key}`,
    source: 'transit',
    type: 'transit_reroute',
    title: buildRouteTitle(isSystemWide ? 'all' : routeIds, cause),
    summary: removeTitleDate(row.title),
    description: toPlainText(row.body),
    routeIds,
    stopIds: readStopIds(row.body),
    geometry: null,
    isCityWide: isSystemWide,
    startAt: toIsoInstant(start),
    endAt: null,
    severity: 2,
    fetchedAt: toIsoInstant(now),
  };
}

/** Gives each disruption the positions of those of its stops that are known. */
async function locateStops(
  disruptions: Disruption[],
  cityDatabase: SqlReader
): Promise<Disruption[]> {
  const stops = await findTransitStops(
    cityDatabase,
    disruptions.flatMap(disruption => disruption.stopIds ?? [])
  );
  const positionById = new Map(stops.map(stop => [stop.id, toLonLat(stop)]));
  return disruptions.map(disruption => {
    const coordinates = (disruption.stopIds ?? [])
      .map(stopId => positionById.get(stopId))
      .filter(position => position !== undefined);
    return coordinates.length > 0
      ? { ...disruption, geometry: { type: 'MultiPoint', coordinates } }
      : disruption;
  });
}

export const advisoriesFeed: FeedDefinition<Disruption> = {
  id: 'transit-advisories',
  label: 'Transit reroutes',
  provider: 'transit',
  buildRequests: () => [buildTransitRequest('service-advisories')],
  parseBody(body, now) {
    const rows = parseEnvelope(body, envelopeSchema)['service-advisories'];
    return parseRows(rows, rowSchema, row => toDisruption(row, now));
  },
  enrichRecords: locateStops,
};
