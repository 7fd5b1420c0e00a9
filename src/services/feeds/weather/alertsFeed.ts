// Weather alerts for the forecast zone that contains Portage and Main.

import uniqBy from 'lodash-es/uniqBy';
import upperFirst from 'lodash-es/upperFirst';
import { z } from 'zod';
import { toIsoInstant } from '../../../domain/time/winnipegTime';
import {
  ALERT_COLORS,
  isAlertActive,
  type WeatherAlert,
} from '../../../domain/weather/weatherAlert';
import type { FeedDefinition } from '../feedDefinition';
import { idSchema, textSchema, utcTimestampSchema } from '../fieldSchemas';
import { parseRows } from '../parseRows';
import { buildWeatherRequest, readFeatures } from './weatherApi';

const levelSchema = z
  .enum(['warning', 'watch', 'advisory', 'statement'])
  .catch('advisory');
const keywordSchema = textSchema.transform(text => text.toLowerCase());
const instantSchema = utcTimestampSchema
  .transform(toIsoInstant)
  .nullable()
  .catch(null);

// Only the name is required, so that an odd field never hides an alert.
const featureSchema = z.object({
  id: idSchema.optional(),
  properties: z.object({
    alert_name_en: z.string().trim().min(1),
    alert_type: keywordSchema,
    alert_text_en: textSchema,
    risk_colour_en: keywordSchema,
    status_en: keywordSchema,
    expiration_datetime: instantSchema,
    validity_datetime: instantSchema,
    event_end_datetime: instantSchema,
  }),
});

type AlertFeature = z.infer<typeof featureSchema>;

function toAlert({ id, properties }: AlertFeature): WeatherAlert {
  const { alert_name_en: name, alert_type: type } = properties;
  const color = ALERT_COLORS.find(known => known === properties.risk_colour_en);
  const hazard = name.replace(/ (warning|watch|advisory)$/i, '');
  return {
    id: id ?? name,
    title: upperFirst(name),
    heading: color
      ? `${upperFirst(color)} ${upperFirst(type)} - ${upperFirst(hazard)}`
      : upperFirst(name),
    level: levelSchema.parse(type),
    color: color ?? null,
    text: properties.alert_text_en,
    expiresAt: properties.expiration_datetime,
    hazardStartAt: properties.validity_datetime,
    hazardEndAt: properties.event_end_datetime,
  };
}

export const alertsFeed: FeedDefinition<WeatherAlert> = {
  id: 'weather-alerts',
  label: 'Weather alerts',
  provider: 'weather',
  buildRequests: () => [
    buildWeatherRequest('weather-alerts/items', {
      bbox: '-97.14,49.89,-97.14,49.89',
      skipGeometry: 'true',
      limit: '50',
    }),
  ],
  parseBody(body, now) {
    const parsed = parseRows(readFeatures(body), featureSchema, feature => {
      // An ended alert stays in the response, with its times in the future.
      const isEnded = feature.properties.status_en === 'ended';
      const alert = toAlert(feature);
      return !isEnded && isAlertActive(alert, now) ? alert : null;
    });
    // One alert appears once for each zone that it covers.
    const records = uniqBy(parsed.records, alert => alert.heading + alert.text);
    return { ...parsed, records };
  },
};
