// The City's open data portal (Socrata).

import type { FeedRequest } from '../feedTransport';
import { MAX_ROW_COUNT } from '../parseRows';

export function buildPortalRequest(
  datasetId: string,
  query: Record<string, string> = {}
): FeedRequest {
  return {
    url: `https://data.winnipeg.ca/resource/${datasetId}.json`,
    // The portal truncates silently at $limit. One row over the app's limit
    // turns a truncated result into a visible failure.
    query: { $limit: String(MAX_ROW_COUNT + 1), ...query },
  };
}

/** Returns `text` as a SoQL string literal. */
export function quoteSoql(text: string): string {
  return `'${text.replaceAll("'", "''")}'`;
}

/** The City writes "no end date" as 2099-01-01. */
export function isPlaceholderEnd(end: number): boolean {
  return end >= Date.UTC(2099, 0, 1);
}
