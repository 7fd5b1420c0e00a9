// The city limit.

import type { Coordinates } from '../../domain/geometry/coordinates';
import type { SqlReader } from '../storage/sqlDatabase';
import { findAreaNames } from './areas';

export async function isWithinCity(
  database: SqlReader,
  point: Coordinates
): Promise<boolean> {
  return (await findAreaNames(database, 'city_limit', point)).length > 0;
}
