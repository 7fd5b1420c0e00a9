// Request parameters for the feeds that need them, by feed id.

import { CITY_CENTRE } from '../../src/domain/geometry/coordinates';

const UNIVERSITY_OF_MANITOBA = { lat: 49.8096, lon: -97.133 };

export const SAMPLE_PARAMS: Record<string, unknown> = {
  'city-collection-days': { streetName: 'LANGSIDE ST' },
  'city-collection-calendar': { address: '123 EASY ST' },
  'transit-stop-schedule': [{ stopId: '10542', routeIds: ['BLUE'] }],
  'transit-trip-plan': {
    origin: CITY_CENTRE,
    destination: UNIVERSITY_OF_MANITOBA,
    departAt: null,
  },
};
