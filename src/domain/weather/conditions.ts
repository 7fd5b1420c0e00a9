// Current conditions and the forecast, and how a temperature is written.

import { isWithinAge } from '../evidence';
import { HOUR_MS } from '../time/durations';
import type { IsoInstant } from '../time/winnipegTime';
import { roundTemperature } from './feelsLike';

const MAX_OBSERVATION_AGE_MS = 2 * HOUR_MS;

export interface HourlyForecast {
  forecastAt: IsoInstant;
  tempC: number;
  precipitationPercent: number | null;
  iconCode: number | null;
}

export interface ForecastPeriod {
  /** "Tonight" */
  name: string;
  summary: string;
  tempC: number | null;
  iconCode: number | null;
}

/** A measurement that the station did not report is null, never 0. */
export interface WeatherConditions {
  id: string;
  tempC: number | null;
  feelsLikeC: number | null;
  condition: string;
  iconCode: number | null;
  windKmh: number | null;
  windDirection: string;
  humidityPercent: number | null;
  observedAt: IsoInstant | null;
  hourly: HourlyForecast[];
  periods: ForecastPeriod[];
}

/** "−21°", with a true minus sign. */
export function formatTemperature(tempC: number): string {
  return `${roundTemperature(tempC)}°`.replace('-', '−');
}

/** "minus 21 degrees": screen readers skip the minus sign. */
export function spellTemperature(tempC: number): string {
  return `${roundTemperature(tempC)} degrees`.replace('-', 'minus ');
}

export function isObservationStale(
  observedAt: IsoInstant,
  now: number
): boolean {
  return !isWithinAge(Date.parse(observedAt), MAX_OBSERVATION_AGE_MS, now);
}

/** Returns the forecast from the current hour on, for at most 24 hours. */
export function selectUpcomingHours(
  hourly: HourlyForecast[],
  now: number
): HourlyForecast[] {
  return hourly
    .filter(hour => Date.parse(hour.forecastAt) > now - HOUR_MS)
    .slice(0, 24);
}

/** "minus 21 degrees, feels like minus 31 degrees, Light snow" */
export function spellConditions(
  tempC: number,
  feelsLikeC: number | null,
  detail: string
): string {
  const feelsLike =
    feelsLikeC !== null && `feels like ${spellTemperature(feelsLikeC)}`;
  return [spellTemperature(tempC), feelsLike, detail]
    .filter(Boolean)
    .join(', ');
}
