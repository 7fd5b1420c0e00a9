// Current conditions and the forecast for Winnipeg (city page mb-38).

import uniqBy from 'lodash-es/uniqBy';
import { z } from 'zod';
import { toIsoInstant } from '../../../domain/time/winnipegTime';
import type {
  ForecastPeriod,
  HourlyForecast,
  WeatherConditions,
} from '../../../domain/weather/conditions';
import { computeFeelsLike } from '../../../domain/weather/feelsLike';
import type { FeedDefinition } from '../feedDefinition';
import { FeedError } from '../feedError';
import { numericSchema, utcTimestampSchema } from '../fieldSchemas';
import { parseEnvelope } from '../parseRows';
import { buildWeatherRequest } from './weatherApi';

/** The collection is experimental: any field may be absent or reshaped. */
function orNull<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().catch(null);
}

/** Unwraps the bilingual form `{en, fr}`. */
function inEnglish<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return orNull(z.object({ en: schema }).transform(({ en }) => en));
}

/** Unwraps the measurement form `{value}`. */
function inValue<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return orNull(z.object({ value: schema }).transform(({ value }) => value));
}

const instantSchema = utcTimestampSchema.transform(toIsoInstant);
const englishTextSchema = inEnglish(z.string());
const measurementSchema = inValue(inEnglish(numericSchema));
const iconSchema = inValue(numericSchema);
const calmSchema = z
  .string()
  .toLowerCase()
  .pipe(z.literal('calm'))
  .transform(() => 0);

const currentSchema = z.object({
  timestamp: inEnglish(instantSchema),
  temperature: measurementSchema,
  dewpoint: measurementSchema,
  relativeHumidity: measurementSchema,
  condition: englishTextSchema,
  iconCode: iconSchema,
  wind: orNull(
    z.object({
      speed: inValue(inEnglish(z.union([numericSchema, calmSchema]))),
      direction: inValue(englishTextSchema),
    })
  ),
});

const hourSchema = z
  .object({
    timestamp: instantSchema,
    temperature: measurementSchema,
    lop: measurementSchema,
    iconCode: iconSchema,
  })
  .transform((hour): HourlyForecast | null =>
    hour.temperature === null
      ? null
      : {
          forecastAt: hour.timestamp,
          tempC: hour.temperature,
          precipitationPercent: hour.lop,
          iconCode: hour.iconCode,
        }
  );

const periodSchema = z
  .object({
    period: z.object({ textForecastName: z.object({ en: z.string() }) }),
    textSummary: englishTextSchema,
    temperatures: orNull(z.object({ temperature: z.array(measurementSchema) })),
    abbreviatedForecast: orNull(z.object({ icon: iconSchema })),
  })
  .transform((forecast): ForecastPeriod => ({
    name: forecast.period.textForecastName.en,
    summary: forecast.textSummary ?? '',
    tempC: forecast.temperatures?.temperature[0] ?? null,
    iconCode: forecast.abbreviatedForecast?.icon ?? null,
  }));

const featureSchema = z.object({
  properties: z.object({
    currentConditions: orNull(currentSchema),
    hourlyForecastGroup: orNull(
      z.object({ hourlyForecasts: z.array(orNull(hourSchema)) })
    ),
    forecastGroup: orNull(
      z.object({ forecasts: z.array(orNull(periodSchema)) })
    ),
  }),
});

/** The service wraps the same feature in a collection when asked for a list. */
const bodySchema = z.union([
  featureSchema,
  z
    .object({ features: z.tuple([featureSchema]) })
    .transform(({ features: [feature] }) => feature),
]);

function toConditions({
  properties,
}: z.infer<typeof featureSchema>): WeatherConditions {
  const current = properties.currentConditions;
  const tempC = current?.temperature ?? null;
  const windKmh = current?.wind?.speed ?? null;
  const dewPointC = current?.dewpoint ?? null;
  const hourly = properties.hourlyForecastGroup?.hourlyForecasts ?? [];
  const periods = properties.forecastGroup?.forecasts ?? [];
  return {
    id: 'mb-38',
    tempC,
    feelsLikeC:
      tempC === null ? null : computeFeelsLike({ tempC, windKmh, dewPointC }),
    condition: current?.condition ?? '',
    iconCode: current?.iconCode ?? null,
    windKmh,
    windDirection: current?.wind?.direction ?? '',
    humidityPercent: current?.relativeHumidity ?? null,
    observedAt: current?.timestamp ?? null,
    // The service has been seen to list every forecast twice.
    hourly: uniqBy(
      hourly.filter(hour => hour !== null),
      'forecastAt'
    ),
    periods: uniqBy(
      periods.filter(period => period !== null),
      'name'
    ),
  };
}

export const conditionsFeed: FeedDefinition<WeatherConditions> = {
  id: 'weather-conditions',
  label: 'Weather',
  provider: 'weather',
  buildRequests: () => [
    buildWeatherRequest('citypageweather-realtime/items/mb-38'),
  ],
  parseBody(body) {
    const conditions = toConditions(parseEnvelope(body, bodySchema));
    const { hourly, periods, tempC } = conditions;
    if (tempC === null && hourly.length === 0 && periods.length === 0) {
      throw new FeedError(
        'malformed',
        'Response has neither a temperature nor a forecast'
      );
    }
    return { records: [conditions], rejectedCount: 0 };
  },
};
