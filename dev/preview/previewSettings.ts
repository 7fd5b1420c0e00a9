// The preview's settings, which live in the page's query string.

import { z } from 'zod';
import type { Coordinates } from '../../src/domain/geometry/coordinates';
import { TRAVEL_MODES } from '../../src/domain/travelMode';
import {
  LOCATION_STATES,
  WEST_BROADWAY,
} from '../standIns/FakeLocationProvider';

export const POSITIONS: Record<string, Coordinates> = {
  'west-broadway': WEST_BROADWAY,
  downtown: { lat: 49.8935, lon: -97.1425 },
  'st-vital': { lat: 49.831, lon: -97.112 },
  transcona: { lat: 49.895, lon: -97.01 },
  brandon: { lat: 49.8485, lon: -99.95 },
};

export const SETTING_OPTIONS = {
  scenario: ['winter', 'blizzard', 'summer', 'clear', 'live'],
  network: ['online', 'offline'],
  location: LOCATION_STATES,
  notifications: ['undetermined', 'granted', 'denied'],
  keys: ['present', 'missing'],
  city: ['built', 'demo'],
  textScale: ['1', '1.5', '2'],
} as const;

const settingsSchema = z.object({
  scenario: z.enum(SETTING_OPTIONS.scenario).default('winter'),
  network: z.enum(SETTING_OPTIONS.network).default('online'),
  location: z.enum(SETTING_OPTIONS.location).default('granted'),
  notifications: z.enum(SETTING_OPTIONS.notifications).default('undetermined'),
  keys: z.enum(SETTING_OPTIONS.keys).default('present'),
  /** `built` falls back to the demo city until the database is built. */
  city: z.enum(SETTING_OPTIONS.city).default('built'),
  /** `offline` is the app's own map, without the preview's drawn streets. */
  map: z.enum(['streets', 'offline']).default('streets'),
  textScale: z.enum(SETTING_OPTIONS.textScale).default('1'),
  /** A name in POSITIONS, or "lat,lon". */
  position: z
    .union([
      z.enum(Object.keys(POSITIONS)),
      z.string().regex(/^-?[\d.]+, *-?[\d.]+$/),
    ])
    .default('west-broadway'),
  /** Comma-separated feed ids, or "all". */
  fail: z.string().default(''),
  /** Makes one stand-in fail; see injectFault. */
  fault: z
    .enum(['erase', 'erase-pending', 'camera', 'card', 'screen'])
    .optional(),
  latency: z.coerce.number().default(200),
  /** Overrides the scenario's clock. */
  now: z.iso.datetime({ offset: true }).optional(),
  /** Replaces the stored data on load. */
  profile: z
    .enum([
      'new',
      'onboarded',
      'resident',
      'long-labels',
      'largest',
      'unreadable',
    ])
    .optional(),
  /** The travel mode of `profile`. */
  mode: z.enum(TRAVEL_MODES).default('driver'),
});

export type PreviewSettings = z.infer<typeof settingsSchema>;

export function readSettings(): PreviewSettings {
  const query = Object.fromEntries(new URLSearchParams(location.search));
  const result = settingsSchema.safeParse(query);
  if (!result.success) {
    throw new Error(`Invalid preview URL.\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** An empty `value` removes the setting. */
export function writeSetting(name: keyof PreviewSettings, value: string): void {
  const url = new URL(location.href);
  if (value === '') {
    url.searchParams.delete(name);
  } else {
    url.searchParams.set(name, value);
  }
  history.replaceState(null, '', url);
}

export function resolvePosition(position: string): Coordinates {
  const [lat = 0, lon = 0] = position.split(',').map(Number);
  return POSITIONS[position] ?? { lat, lon };
}
