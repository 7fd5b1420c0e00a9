// The plow zone of a point, from the zone polygons and the address list.

import type { Coordinates } from '../../domain/geometry/coordinates';
import type { SqlReader } from '../storage/sqlDatabase';
import { findAddressWithin } from './addresses';
import { findAreaNames } from './areas';

// A point takes the zone of an address only when it is on that lot.
const SAME_LOT_METRES = 10;
const SCHEDULED_ZONE = /^[A-V]$/;

/**
 * Returns "A" to "V" only when no source contradicts it. The address narrows
 * the polygon "B/D" to "B" or "D"; any other disagreement returns every
 * candidate in the same form ("H/I"), which matches no shift. "X" and
 * "Downtown" have no shift, so they yield to a zone that has one.
 */
export async function findPlowZone(
  database: SqlReader,
  point: Coordinates
): Promise<string | null> {
  const [areaNames, address] = await Promise.all([
    findAreaNames(database, 'plow_zone', point),
    findAddressWithin(database, point, SAME_LOT_METRES),
  ]);
  const polygonZones = areaNames.flatMap(name => name.split('/'));
  const addressZone = address?.plowZone ?? '';
  if (SCHEDULED_ZONE.test(addressZone) && polygonZones.includes(addressZone)) {
    return addressZone;
  }
  const zones = [...new Set([...polygonZones, addressZone])];
  const scheduledZones = zones.filter(zone => SCHEDULED_ZONE.test(zone));
  return scheduledZones.sort().join('/') || zones[0] || null;
}
