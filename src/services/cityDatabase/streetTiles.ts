// Reads tiles of the street graph. A cell has up to two: its major streets
// (collectors and above) and its minor ones.

import type { StreetTile } from '../../domain/routing/streetGraph';
import type { SqlReader } from '../storage/sqlDatabase';

export interface TileSelection {
  majorCellIds: number[];
  minorCellIds: number[];
}

interface TileRow {
  cell_id: number;
  nodes: string;
  edges: string;
}

/** Reads the selected tiles in one query; without `selection`, every tile. */
export async function readStreetTiles(
  database: SqlReader,
  selection?: TileSelection
): Promise<StreetTile[]> {
  // The ids are computed integers, and can exceed the limit of 999 parameters.
  const filter = selection
    ? `WHERE (is_major = 1 AND cell_id IN (${selection.majorCellIds.join()}))
          OR (is_major = 0 AND cell_id IN (${selection.minorCellIds.join()}))`
    : '';
  const rows = await database.queryRows<TileRow>(
    `SELECT cell_id, nodes, edges FROM street_tiles ${filter}`
  );
  return rows.map(row => ({
    cellId: row.cell_id,
    nodes: JSON.parse(row.nodes),
    edges: JSON.parse(row.edges),
  }));
}
