// Everything that the user created, loaded together so it is always consistent.

import type { Commute } from '../../domain/commutes/commute';
import type { Place } from '../../domain/places/place';
import type { Preferences } from '../../domain/preferences';
import { listCommutes } from './commuteRepository';
import { listPlaces } from './placeRepository';
import { loadPreferences } from './preferencesRepository';
import type { SqlReader } from './sqlDatabase';

export interface UserData {
  preferences: Preferences;
  places: Place[];
  commutes: Commute[];
}

export async function loadUserData(database: SqlReader): Promise<UserData> {
  const [preferences, places, commutes] = await Promise.all([
    loadPreferences(database),
    listPlaces(database),
    listCommutes(database),
  ]);
  return { preferences, places, commutes };
}
