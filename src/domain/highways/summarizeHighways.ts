// The one line that stands for the highways card when the user does not drive.

import uniq from 'lodash-es/uniq';
import { formatCount, formatList } from '../text';
import type { Finding } from './corridorReport';
import type { Corridor } from './highway';
import type { RoadLevel } from './roadCondition';

export interface CorridorFinding extends Finding {
  corridor: Corridor;
}

function describeLevel(
  findings: CorridorFinding[],
  level: RoadLevel,
  phrase: string
): string | false {
  const highways = findings
    .filter(finding => finding.status.level === level)
    .map(finding => finding.corridor.highway);
  return highways.length > 0 && `${phrase} Hwy ${formatList(uniq(highways))}`;
}

/** Names the most serious disruption that is reported; false without one. */
export function describeWorstDisruption(
  findings: CorridorFinding[],
  perimeterClosureCount: number,
  advisoryCount: number
): string | false {
  return (
    describeLevel(findings, 'closed', 'Closures on') ||
    (perimeterClosureCount > 0 &&
      formatCount(perimeterClosureCount, 'Perimeter closure')) ||
    describeLevel(findings, 'poor', 'Poor driving on') ||
    (advisoryCount > 0 &&
      formatCount(advisoryCount, 'travel advisory', 'travel advisories')) ||
    describeLevel(findings, 'fair', 'Use caution on')
  );
}

export function summarizeHighways(
  findings: CorridorFinding[],
  perimeterClosureCount: number,
  advisoryCount: number
): string {
  return (
    describeWorstDisruption(findings, perimeterClosureCount, advisoryCount) ||
    describeLevel(findings, 'unknown', "Can't confirm") ||
    'Reported bare within 100 km'
  );
}
