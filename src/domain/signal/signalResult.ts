// The result of the City Signal, and its four levels.

import type { IsoInstant } from '../time/winnipegTime';

/** In ascending order. */
export const SIGNAL_LEVELS = [
  { level: 'Clear', minScore: 0, range: '0' },
  { level: 'Watch', minScore: 1, range: '1–2' },
  { level: 'Caution', minScore: 3, range: '3–5' },
  { level: 'Disrupted', minScore: 6, range: '6+' },
] as const;

export type SignalLevel = (typeof SIGNAL_LEVELS)[number]['level'];

export type TermKind = 'alert' | 'ban' | 'nearby' | 'aqhi' | 'event';

export interface SignalTerm {
  kind: TermKind;
  points: number;
  reason: string;
}

export interface SignalResult {
  /** The sources that are not recent and complete. */
  missingLabels: string[];
  /** True while a source is missing and a refresh runs. */
  isChecking: boolean;
  /** Null when the score is 0 but a source is missing: "Can't confirm". */
  level: SignalLevel | null;
  score: number;
  /** The terms that scored: a weather warning first, then by points. */
  reasons: SignalTerm[];
  /** Facts that score nothing but are always stated. */
  notices: string[];
  computedAt: IsoInstant;
}

export function getSignalLevel(score: number): SignalLevel {
  const reached = SIGNAL_LEVELS.filter(({ minScore }) => score >= minScore);
  return reached.at(-1)?.level ?? 'Clear';
}
