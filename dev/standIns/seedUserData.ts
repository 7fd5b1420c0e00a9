// Stores user data before the app starts, and the preview's demo resident.

import type { Place } from '../../src/domain/places/place';
import type { Preferences } from '../../src/domain/preferences';
import { searchGazetteer } from '../../src/services/cityDatabase/gazetteer';
import { saveCommute } from '../../src/services/storage/commuteRepository';
import { migrateDatabase } from '../../src/services/storage/migrations';
import { savePlace } from '../../src/services/storage/placeRepository';
import { savePreferences } from '../../src/services/storage/preferencesRepository';
import type {
  SqlDatabase,
  SqlReader,
} from '../../src/services/storage/sqlDatabase';
import type { UserData } from '../../src/services/storage/userData';

export interface UserDataSeed extends Partial<Omit<UserData, 'preferences'>> {
  preferences?: Partial<Preferences>;
}

/** Each address is in both the demo city and the full city. */
const RESIDENT_PLACES = [
  { id: 'home', label: 'Home', query: '250 Langside St' },
  { id: 'campus', label: 'Campus', query: '66 Chancellors Cir' },
  { id: 'work', label: 'Work', query: "1225 St Mary's Rd" },
  { id: 'gym', label: 'Gym', query: '699 Langside St' },
];

export async function seedUserData(
  database: SqlDatabase,
  { preferences = {}, places = [], commutes = [] }: UserDataSeed
): Promise<void> {
  await migrateDatabase(database);
  await savePreferences(database, preferences);
  await Promise.all([
    ...places.map(place => savePlace(database, place)),
    ...commutes.map(commute => saveCommute(database, commute)),
  ]);
}

async function findResidentPlace(
  cityDatabase: SqlReader,
  { id, label, query }: (typeof RESIDENT_PLACES)[number],
  index: number
): Promise<Place> {
  const [result] = await searchGazetteer(cityDatabase, query);
  if (result?.label !== query) {
    throw new Error(`The city database has no address "${query}"`);
  }
  const { civicAddress, lat, lon, label: address } = result;
  const createdAt = `2026-12-0${index + 1}T12:00:00.000Z`;
  return { id, label, lat, lon, address, civicAddress, createdAt };
}

export async function buildDemoResident(
  cityDatabase: SqlReader
): Promise<UserDataSeed> {
  const fromHome = { originPlaceId: 'home', route: null };
  return {
    preferences: {
      onboarded: true,
      locationOn: true,
      homePlaceId: 'home',
      savedRouteIds: ['F8', 'BLUE'],
      pickupReminderOn: true,
    },
    places: await Promise.all(
      RESIDENT_PLACES.map((place, index) =>
        findResidentPlace(cityDatabase, place, index)
      )
    ),
    commutes: [
      {
        ...fromHome,
        id: 'to-work',
        destPlaceId: 'work',
        mode: 'driver',
        label: 'Drive to work',
      },
      {
        ...fromHome,
        id: 'to-campus',
        destPlaceId: 'campus',
        mode: 'transit',
        label: 'Morning class',
      },
      {
        ...fromHome,
        id: 'to-gym',
        destPlaceId: 'gym',
        mode: 'cyclist',
        label: 'Ride to the gym',
      },
    ],
  };
}
