// Reads tiles of the street graph.

import {
  type StreetTile,
  type Tier,
  TIERS,
} from '../../domain/routing/streetGraph';
import type { SqlReader } from '../storage/sqlDatabase';

/** The ids of the cells to read in each tier. */
export type TileSelection = Record<Tier, number[]>;

interface TileRow {
  cell_id: number;
  nodes: string;
  edges: string;
}

// The ids are computed integers, and can exceed the limit of 999 parameters.
function buildFilter(selection: TileSelection): string {
  const conditions = TIERS.map(
    tier => `(tier = '${tier}' AND cell_id IN (${selection[tier].join()}))`
  );
  return `WHERE ${conditions.join(' OR ')}`;
}

/** Reads the selected tiles in one query; without `selection`, every tile. */
export async function readStreetTiles(
  database: SqlReader,
  selection?: TileSelection
): Promise<StreetTile[]> {
  const filter = selection ? buildFilter(selection) : '';
  const rows = await database.queryRows<TileRow>(
    `SELECT cell_id, nodes, edges FROM street_tiles ${filter}`
  );
  return rows.map(row => ({
    cellId: row.cell_id,
    nodes: JSON.parse(row.nodes),
    edges: JSON.parse(row.edges),
  }));
}
