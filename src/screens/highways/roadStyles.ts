// The colour and report text of a road's status.

import type { RoadLevel } from '../../domain/highways/roadCondition';
import { formatInstant } from '../../domain/time/formatTime';
import type { IsoInstant } from '../../domain/time/winnipegTime';
import type { ToneName } from '../../theme/theme';

export const ROAD_TONES: Record<RoadLevel, ToneName> = {
  closed: 'disrupted',
  poor: 'caution',
  fair: 'watch',
  unknown: 'neutral',
  good: 'clear',
};

export function formatReportTime(
  updatedAt: IsoInstant | null,
  now: number
): string {
  return updatedAt
    ? `As of ${formatInstant(Date.parse(updatedAt), now)}`
    : 'No report time';
}
