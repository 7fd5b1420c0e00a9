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
function buildCondition(selection: TileSelection): string {
  return TIERS.map(
    tier => `(tier = '${tier}' AND cell_id IN (${selection[tier].join()}))`
  ).join(' OR ');
}

/**
 * Reads the tiles of `selection`, or every tile without it, in one query.
 * Omits the tiles of `excludedSelections`.
 */
export async function readStreetTiles(
  database: SqlReader,
  selection?: TileSelection,
  excludedSelections: TileSelection[] = []
): Promise<StreetTile[]> {
  const conditions = [
    selection ? `(${buildCondition(selection)})` : '1',
    ...excludedSelections.map(excluded => `NOT (${buildCondition(excluded)})`),
  ];
  const rows = await database.queryRows<TileRow>(
    `SELECT cell_id, nodes, edges FROM street_tiles
     WHERE ${conditions.join(' AND ')}`
  );
  return rows.map(row => ({
    cellId: row.cell_id,
    nodes: JSON.parse(row.nodes),
    edges: JSON.parse(row.edges),
  }));
}
