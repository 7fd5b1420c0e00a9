// Reads what is closed from the City's free-text description of a closure.

import type { Severity } from './disruption';

export interface TrafficEffect {
  /** "Street closed", "Curb lane closed", "Sidewalk closed" and so on. */
  label: string;
  severity: Severity;
  isSidewalkOnly: boolean;
}

const DIRECTION_PATTERN = /all (\w+bound) lanes/g;
const TRAVEL_LANE_PATTERN = /\blanes?\b|\btravel\b|\btraffic\b/;

/** Parts that carry no through traffic, in order of precedence. */
const MINOR_PARTS = [
  { pattern: /(back|public) lanes?/g, label: 'Back lane closed' },
  {
    pattern: /(bike|bicycle|cycling) (lane|path)s?/g,
    label: 'Bike lane closed',
  },
  { pattern: /parking lanes?/g, label: 'Parking lane closed' },
  { pattern: /sidewalks?/g, label: 'Sidewalk closed' },
];

/** Drops each sentence's reason ("closed for street work") and what is open. */
function extractClosedParts(description: string): string {
  return description
    .toLowerCase()
    .split(/[.\n]/)
    .filter(
      sentence =>
        sentence.includes('closed') || !/\b(open|maintained)\b/.test(sentence)
    )
    .map(sentence => sentence.replace(/\bfor\b(?!.*\bclosed\b).*/, ''))
    .join('. ');
}

/** "Local traffic maintained" is access only, and does not count. */
export function isTravelMaintained(description: string): boolean {
  return /\btravel (is |will be )?maintained/i.test(description);
}

/** Returns "eastbound" when the text closes all lanes of that direction only. */
export function findOnlyClosedDirection(
  description: string
): string | undefined {
  const [first, second] =
    extractClosedParts(description).matchAll(DIRECTION_PATTERN);
  return second ? undefined : first?.[1];
}

function describeFullClosure(description: string, streetName: string): string {
  const direction = findOnlyClosedDirection(description);
  if (direction) {
    return `Closed ${direction}`;
  }
  return /\bbridge$/i.test(streetName) ? 'Bridge closed' : 'Street closed';
}

export function readTrafficEffect(
  description: string,
  streetName: string,
  isFullClosure: boolean
): TrafficEffect {
  if (isFullClosure) {
    const label = describeFullClosure(description, streetName);
    return { label, severity: 3, isSidewalkOnly: false };
  }

  const closedParts = extractClosedParts(description);
  const otherParts = MINOR_PARTS.reduce(
    (text, { pattern }) => text.replace(pattern, ''),
    closedParts
  );
  if (TRAVEL_LANE_PATTERN.test(otherParts)) {
    const isCurbLane = otherParts.includes('curb lane');
    const label = isCurbLane ? 'Curb lane closed' : 'Lane closed';
    return { label, severity: 2, isSidewalkOnly: false };
  }

  const minorPart = MINOR_PARTS.find(({ pattern }) =>
    closedParts.match(pattern)
  );
  return {
    label: minorPart?.label ?? 'Partly closed',
    severity: 1,
    isSidewalkOnly:
      minorPart?.label === 'Sidewalk closed' &&
      !/\b(street|road|roadway|bridge)\b/.test(otherParts),
  };
}
