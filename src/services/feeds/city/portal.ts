// The City's open data portal (Socrata).

import type { ClockTime } from '../../../domain/time/winnipegTime';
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

/** Converts "07:00 PM" to "19:00"; returns null for any other form. */
export function parseTwelveHourTime(text: string): ClockTime | null {
  const match = /^(0?[1-9]|1[0-2]):([0-5]\d)\s*([AP])M$/i.exec(text);
  if (!match) {
    return null;
  }
  const isAfternoon = match[3]?.toUpperCase() === 'P';
  const hour = (Number(match[1]) % 12) + (isAfternoon ? 12 : 0);
  return `${String(hour).padStart(2, '0')}:${match[2]}`;
}
