// Fills a resident's data up to the app's limits, for timing the largest input.

import range from 'lodash-es/range';
import type { Commute } from '../../src/domain/commutes/commute';
import { MAX_COMMUTE_COUNT } from '../../src/domain/commutes/commuteForm';
import { CITY_CENTRE } from '../../src/domain/geometry/coordinates';
import type { Place } from '../../src/domain/places/place';
import { MAX_PLACE_COUNT } from '../../src/domain/places/placeRules';
import type { UserDataSeed } from '../standIns/seedUserData';

const GRID_COLUMN_COUNT = 7;
const GRID_STEP_DEGREES = 0.012;

/** The places lie on a grid to the south-west of the city centre. */
function buildPlace(index: number): Place {
  return {
    id: `place-${index}`,
    label: `Place ${index + 1}`,
    address: 'Dropped pin',
    civicAddress: null,
    lat:
      CITY_CENTRE.lat -
      Math.floor(index / GRID_COLUMN_COUNT) * GRID_STEP_DEGREES,
    lon: CITY_CENTRE.lon - (index % GRID_COLUMN_COUNT) * GRID_STEP_DEGREES,
    createdAt: '2026-12-20T12:00:00.000Z',
  };
}

function buildCommute(index: number): Commute {
  return {
    id: `commute-${index}`,
    label: `Commute ${index + 1}`,
    originPlaceId: 'home',
    destPlaceId: `place-${index * 5}`,
    mode: index % 2 === 0 ? 'driver' : 'cyclist',
    route: null,
  };
}

export function buildLargestProfile({
  preferences,
  places = [],
  commutes = [],
}: UserDataSeed): UserDataSeed {
  return {
    preferences,
    places: [
      ...places,
      ...range(places.length, MAX_PLACE_COUNT).map(buildPlace),
    ],
    commutes: [
      ...commutes,
      ...range(commutes.length, MAX_COMMUTE_COUNT).map(buildCommute),
    ],
  };
}
