// What one feed declares. Fetching, caching, staleness and failure are written
// once for all definitions, so a new feed is one file.

import type { SqlReader } from '../storage/sqlDatabase';
import type { FeedRequest } from './feedTransport';
import type { ProviderId } from './providers';

export interface FeedRecord {
  id: string;
}

export interface ParsedFeed<Item extends FeedRecord> {
  records: Item[];
  /** The number of invalid rows that were dropped. */
  rejectedCount: number;
}

export interface FeedDefinition<Item extends FeedRecord, Params = undefined> {
  id: string;
  /** Shown to the user: "Street closures". */
  label: string;
  provider: ProviderId;
  /** A deferred feed, shown below the fold, waits for the other feeds. */
  isDeferred?: boolean;
  /** Set when no statement that nothing is wrong depends on every row. */
  canOmitRows?: boolean;
  /** Defaults to `json`. An `html` body reaches `parseBody` as a string. */
  format?: 'json' | 'html';
  /** Defaults to `week`. `none` keeps the records in memory only. */
  retention?: 'week' | 'permanent' | 'none';
  /** A success this recent is not repeated, even on pull to refresh. */
  minRefreshIntervalMs?: number;
  /** The records of all requests are concatenated; one failure fails all. */
  buildRequests(params: Params, now: number): FeedRequest[];
  /** Throws a FeedError when `body` does not have the contract's shape. */
  parseBody(body: unknown, now: number): ParsedFeed<Item>;
  /** Completes parsed records from the city database before they are cached. */
  enrichRecords?(records: Item[], cityDatabase: SqlReader): Promise<Item[]>;
}

/** A feed's last successful result. */
export interface FeedSnapshot<
  Item extends FeedRecord = FeedRecord,
> extends ParsedFeed<Item> {
  /** Epoch milliseconds. */
  fetchedAt: number;
  /** When each record of the last 24 hours first appeared, by record id. */
  firstSeenAtById: Record<string, number>;
  /** Set when a stored row was unreadable, so that `records` has a gap. */
  isDamaged?: boolean;
}
