// The Air Quality Health Index: rounding, risk bands and points.

import maxBy from 'lodash-es/maxBy';
import { isWithinAge } from '../evidence';
import { HOUR_MS } from '../time/durations';
import type { IsoInstant } from '../time/winnipegTime';

const MAX_READING_AGE_MS = 3 * HOUR_MS;

export interface AqhiReading {
  id: string;
  /** Already rounded: this one integer is displayed, banded and scored. */
  aqhi: number;
  observedAt: IsoInstant;
}

export type AqhiRisk = 'low' | 'moderate' | 'high' | 'very_high';

/** The advice is a paraphrase of Environment Canada's health messages. */
export const AQHI_BANDS: Record<
  AqhiRisk,
  {
    label: string;
    range: string;
    points: number;
    advice: string;
    atRiskAdvice: string;
  }
> = {
  low: {
    label: 'Low risk',
    range: '1–3',
    points: 0,
    advice: 'The air is good for time outside.',
    atRiskAdvice: 'Carry on with your usual activities.',
  },
  moderate: {
    label: 'Moderate risk',
    range: '4–6',
    points: 1,
    advice: 'Keep your plans unless you cough or your throat is irritated.',
    atRiskAdvice:
      'If you have symptoms, ease off hard outdoor exercise or move it to later.',
  },
  high: {
    label: 'High risk',
    range: '7–10',
    points: 3,
    advice:
      'If you have symptoms, ease off hard outdoor exercise or move it to later.',
    atRiskAdvice:
      'Cut back or postpone hard outdoor exercise. Children and older people should take it easy.',
  },
  very_high: {
    label: 'Very high risk',
    range: '10+',
    points: 3,
    advice:
      'Cut back or postpone hard outdoor exercise, especially if you have symptoms.',
    atRiskAdvice:
      'Skip hard outdoor exercise. Children and older people should not exert themselves outside.',
  },
};

export function roundAqhi(value: number): number {
  return Math.max(1, Math.round(value));
}

export function getAqhiRisk(aqhi: number): AqhiRisk {
  if (aqhi <= 3) {
    return 'low';
  }
  if (aqhi <= 6) {
    return 'moderate';
  }
  return aqhi <= 10 ? 'high' : 'very_high';
}

export function formatAqhi(aqhi: number): string {
  return aqhi > 10 ? '10+' : String(aqhi);
}

/** Returns the newest reading, or null when none is from the last 3 hours. */
export function findCurrentReading(
  readings: AqhiReading[],
  now: number
): AqhiReading | null {
  const recentReadings = readings.filter(reading =>
    isWithinAge(Date.parse(reading.observedAt), MAX_READING_AGE_MS, now)
  );
  return maxBy(recentReadings, reading => reading.observedAt) ?? null;
}
