// Turns a successful fetch into a snapshot, and decides when one is stale.

import { isWithinAge } from '../../domain/evidence';
import { DAY_MS, MINUTE_MS } from '../../domain/time/durations';
import type { FeedRecord, FeedSnapshot, ParsedFeed } from './feedDefinition';

export const REFRESH_INTERVAL_MS = 10 * MINUTE_MS;
export const CACHE_RETENTION_MS = 7 * DAY_MS;

/** Nothing counts as newly seen on a feed's first fetch. */
export function createSnapshot<Item extends FeedRecord>(
  parsed: ParsedFeed<Item>,
  previous: FeedSnapshot | undefined,
  now: number
): FeedSnapshot<Item> {
  const firstSeenAtById: Record<string, number> = {};
  if (previous && isWithinAge(previous.fetchedAt, CACHE_RETENTION_MS, now)) {
    const previousIds = new Set(previous.records.map(record => record.id));
    for (const { id } of parsed.records) {
      const firstSeenAt = previousIds.has(id)
        ? previous.firstSeenAtById[id]
        : now;
      if (firstSeenAt && isWithinAge(firstSeenAt, DAY_MS, now)) {
        firstSeenAtById[id] = firstSeenAt;
      }
    }
  }
  return { ...parsed, fetchedAt: now, firstSeenAtById };
}

export function isSnapshotStale(
  snapshot: FeedSnapshot | undefined,
  maxAgeMs: number,
  now: number
): boolean {
  return (
    !snapshot ||
    snapshot.isDamaged === true ||
    !isWithinAge(snapshot.fetchedAt, maxAgeMs, now)
  );
}
