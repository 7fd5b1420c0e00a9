// A highway segment's reported condition, and how bad it is.

import type { Geometry } from '../geometry/coordinates';
import type { IsoInstant } from '../time/winnipegTime';
import type { Highway } from './highway';

export interface HighwayCondition {
  id: string;
  highway: Highway;
  /** "From Headingley to Elie" */
  segment: string;
  /** The provider's own text, as are `secondaryConditions` and `visibility`. */
  condition: string;
  secondaryConditions: string[];
  visibility: string;
  geometry: Geometry | null;
  updatedAt: IsoInstant | null;
}

/** From worst to best. An unknown stretch keeps a highway from reading good. */
export const ROAD_LEVELS = [
  'closed',
  'poor',
  'fair',
  'unknown',
  'good',
] as const;

export type RoadLevel = (typeof ROAD_LEVELS)[number];

export interface RoadStatus {
  level: RoadLevel;
  /** Short enough for a pill. */
  label: string;
}

export const CLOSED: RoadStatus = { level: 'closed', label: 'Closed' };
export const NO_REPORT: RoadStatus = { level: 'unknown', label: 'No report' };

const PARTLY_PATTERN = /\b(partly|ptly|partially)\b/i;
const COVERED_PATTERN = /\b(covered|cvd)\b/i;
const HAZARD_PATTERN = /\b(ic[ey]|sno?w|slush|frost|fog|slippery|drift)/i;

function describeCover(condition: string): string {
  if (/\bic[ey]\b/i.test(condition)) {
    return 'Ice covered';
  }
  return /\bsno?w\b/i.test(condition) ? 'Snow covered' : 'Covered';
}

/** Classifies by keyword, because the provider's exact strings are unknown. */
export function classifyCondition({
  condition,
  secondaryConditions,
  visibility,
}: Pick<
  HighwayCondition,
  'condition' | 'secondaryConditions' | 'visibility'
>): RoadStatus {
  const fullText = [condition, ...secondaryConditions].join(' ');
  const isPartlyCovered = PARTLY_PATTERN.test(condition);
  if (/\bclosed\b/i.test(fullText)) {
    return CLOSED;
  }
  if (/\bnot (advised|recommended)\b/i.test(fullText)) {
    return { level: 'poor', label: 'Avoid travel' };
  }
  if (COVERED_PATTERN.test(condition) && !isPartlyCovered) {
    return { level: 'poor', label: describeCover(condition) };
  }
  if (/\b(poor|zero|nil)\b/i.test(visibility)) {
    return { level: 'poor', label: 'Poor visibility' };
  }
  if (isPartlyCovered) {
    return { level: 'fair', label: 'Partly covered' };
  }
  if (HAZARD_PATTERN.test(fullText) || /\b(fair|reduced)\b/i.test(visibility)) {
    return { level: 'fair', label: 'Use caution' };
  }
  if (/^bare\b/i.test(condition)) {
    return { level: 'good', label: 'Bare' };
  }
  return /^(no report)?$/i.test(condition)
    ? NO_REPORT
    : { level: 'unknown', label: 'Unknown' };
}
