// The user's preferences and their first-launch values.

import type { ClockTime } from './time/winnipegTime';
import type { TravelMode } from './travelMode';

export const MAP_LAYERS = [
  'closures',
  'reroutes',
  'cameras',
  'events',
  'places',
] as const;

export type MapLayer = (typeof MAP_LAYERS)[number];
export type Appearance = 'system' | 'light' | 'dark';

export interface Preferences {
  onboarded: boolean;
  travelMode: TravelMode;
  homePlaceId: string | null;
  savedRouteIds: string[];
  pickupReminderOn: boolean;
  reminderTime: ClockTime;
  mapLayers: MapLayer[];
  appearance: Appearance;
  /** False until the user opts in, whatever the system permission. */
  locationOn: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  onboarded: false,
  travelMode: 'driver',
  homePlaceId: null,
  savedRouteIds: [],
  pickupReminderOn: false,
  reminderTime: '19:00',
  mapLayers: [...MAP_LAYERS],
  appearance: 'system',
  locationOn: false,
};
