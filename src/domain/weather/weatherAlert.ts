// Environment Canada's alerts, and the points of each level.

import sortBy from 'lodash-es/sortBy';
import type { IsoInstant } from '../time/winnipegTime';

export const ALERT_POINTS = { warning: 3, watch: 2, advisory: 1, statement: 0 };

export type AlertLevel = keyof typeof ALERT_POINTS;

export const ALERT_COLORS = ['red', 'orange', 'yellow'] as const;

export interface WeatherAlert {
  id: string;
  /** "Snowfall warning" */
  title: string;
  /** The official form: "Yellow Warning - Snowfall". */
  heading: string;
  level: AlertLevel;
  color: (typeof ALERT_COLORS)[number] | null;
  /** The official text, unaltered. */
  text: string;
  /** When the bulletin lapses, which is not when the hazard ends. */
  expiresAt: IsoInstant | null;
  hazardStartAt: IsoInstant | null;
  hazardEndAt: IsoInstant | null;
}

export function isAlertActive(alert: WeatherAlert, now: number): boolean {
  return alert.expiresAt === null || Date.parse(alert.expiresAt) > now;
}

/** Returns the unexpired alerts, the most serious first. */
export function selectActiveAlerts(
  alerts: WeatherAlert[],
  now: number
): WeatherAlert[] {
  return sortBy(
    alerts.filter(alert => isAlertActive(alert, now)),
    alert => -ALERT_POINTS[alert.level],
    ({ color }) => (color ? ALERT_COLORS.indexOf(color) : ALERT_COLORS.length)
  );
}
