import initSqlJs from 'sql.js';
import { seedUserData } from '../../../dev/standIns/seedUserData';
import { SqlJsUserDatabase } from '../../../dev/standIns/SqlJsUserDatabase';
import { buildPlace } from '../../../dev/testing/builders';
import { listCommutes } from './commuteRepository';
import { deletePlace, listPlaces, savePlace } from './placeRepository';
import { loadPreferences } from './preferencesRepository';

const ROUTE = { polyline: 'abc', routeIds: [], isUserChosen: false };

const buildCommute = (originPlaceId, destPlaceId) => ({
  id: `${originPlaceId}-${destPlaceId}`,
  label: `${originPlaceId}-${destPlaceId}`,
  originPlaceId,
  destPlaceId,
  mode: 'driver',
  route: ROUTE,
});

let database;

const getHomePlaceId = async () =>
  (await loadPreferences(database)).homePlaceId;
const listIds = async listRecords =>
  (await listRecords(database)).map(record => record.id);
const listRoutes = async () =>
  (await listCommutes(database)).map(({ id, route }) => [id, route]);

beforeEach(async () => {
  database = new SqlJsUserDatabase(await initSqlJs());
  await seedUserData(database, {
    preferences: { homePlaceId: 'home' },
    places: ['gym', 'home', 'work'].map(id => buildPlace({ id })),
    commutes: [
      buildCommute('gym', 'home'),
      buildCommute('home', 'work'),
      buildCommute('work', 'gym'),
    ],
  });
});

describe('savePlace', () => {
  test('stores quotes and emoji in a label unchanged', async () => {
    const place = buildPlace({ id: 'zoo', label: `Mom's "🏠"; --` });
    await savePlace(database, place);
    expect(await listPlaces(database)).toContainEqual(place);
  });

  test.each([
    ['work', true, 'work'],
    ['work', false, 'home'],
    ['home', false, null],
    ['home', undefined, 'home'],
  ])(
    'of %s with isHome %s leaves the home as %s',
    async (id, isHome, expected) => {
      await savePlace(database, buildPlace({ id }), { isHome });
      expect(await getHomePlaceId()).toBe(expected);
    }
  );

  test('keeps commute lines when a place is renamed', async () => {
    await savePlace(database, buildPlace({ label: 'House' }));
    expect(await listRoutes()).toEqual([
      ['gym-home', ROUTE],
      ['home-work', ROUTE],
      ['work-gym', ROUTE],
    ]);
  });

  test('clears the lines of only its own commutes when a place moves', async () => {
    await savePlace(database, buildPlace({ lat: 49.9 }));
    expect(await listRoutes()).toEqual([
      ['gym-home', null],
      ['home-work', null],
      ['work-gym', ROUTE],
    ]);
  });
});

describe('deletePlace', () => {
  test('deletes the commutes that start or end there', async () => {
    await deletePlace(database, 'home');
    expect(await listIds(listCommutes)).toEqual(['work-gym']);
  });

  test.each([
    ['home', null],
    ['work', 'home'],
  ])('of %s leaves the home as %s', async (id, expected) => {
    await deletePlace(database, id);
    expect(await getHomePlaceId()).toBe(expected);
  });

  test('changes nothing when its last statement fails', async () => {
    await database.executeBatch([
      {
        sql: `CREATE TRIGGER fail_delete BEFORE DELETE ON places
          BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
      },
    ]);

    await expect(deletePlace(database, 'home')).rejects.toThrow('disk is full');

    expect(await listIds(listPlaces)).toEqual(['gym', 'home', 'work']);
    expect(await listIds(listCommutes)).toHaveLength(3);
    expect(await getHomePlaceId()).toBe('home');
  });
});
