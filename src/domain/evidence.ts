// Decides whether the data is recent enough to reassure the user. "Clear" and
// every other statement that nothing is wrong must pass this check.

import lowerFirst from 'lodash-es/lowerFirst';
import { HOUR_MS, MINUTE_MS } from './time/durations';

const MAX_EVIDENCE_AGE_MS = HOUR_MS;

/** Screens read the time to the minute, and servers' clocks differ slightly. */
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

export interface EvidenceSource {
  /** Shown to the user: "Street closures". */
  label: string;
  /** The time of the last success, in epoch milliseconds. */
  fetchedAt: number | null;
  isFetching: boolean;
  /** True when the last success does not answer the question in full. */
  isIncomplete: boolean;
  /** True when the last success dropped an invalid row, which could matter. */
  hasUnreadableRows?: boolean;
  /** Extends the hour, for a list that is refreshed less often by design. */
  refreshIntervalMs?: number;
}

export interface Evidence {
  /** Empty when every source is recent and complete. */
  missingLabels: string[];
  /** True while a request for a missing source is running. */
  isChecking: boolean;
}

/** An `instant` in the future, after the clock was set back, has no age. */
export function isWithinAge(
  instant: number,
  maxAgeMs: number,
  now: number
): boolean {
  const ageMs = now - instant;
  return ageMs >= -CLOCK_TOLERANCE_MS && ageMs <= maxAgeMs;
}

export function isSourceRecent(source: EvidenceSource, now: number): boolean {
  const maxAgeMs = Math.max(MAX_EVIDENCE_AGE_MS, source.refreshIntervalMs ?? 0);
  return (
    source.fetchedAt !== null && isWithinAge(source.fetchedAt, maxAgeMs, now)
  );
}

export function isSourceCurrent(source: EvidenceSource, now: number): boolean {
  return (
    isSourceRecent(source, now) &&
    !source.isIncomplete &&
    !source.hasUnreadableRows
  );
}

function getMissingLabel(source: EvidenceSource, now: number): string {
  return source.hasUnreadableRows && isSourceRecent(source, now)
    ? `Some ${lowerFirst(source.label)}`
    : source.label;
}

export function assessEvidence(
  sources: EvidenceSource[],
  now: number
): Evidence {
  const missing = sources.filter(source => !isSourceCurrent(source, now));
  return {
    missingLabels: missing.map(source => getMissingLabel(source, now)),
    isChecking: missing.some(source => source.isFetching),
  };
}
