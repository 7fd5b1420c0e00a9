// The ways of getting around that tune the briefing.

export const TRAVEL_MODES = ['driver', 'transit', 'cyclist', 'walker'] as const;

export type TravelMode = (typeof TRAVEL_MODES)[number];

export const TRAVEL_MODE_LABELS: Record<TravelMode, string> = {
  driver: 'Driving',
  transit: 'Transit',
  cyclist: 'Cycling',
  walker: 'Walking',
};
