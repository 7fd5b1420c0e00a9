import { createHash } from 'node:crypto';
import { SqlJsUserDatabase } from '../../../dev/standIns/SqlJsUserDatabase';
import { loadSqlJs } from '../../../dev/testing/createTestDevice';
import { migrateDatabase, MIGRATIONS } from './migrations';
import { loadUserData } from './userData';

const VERSION_1_ROWS = [
  `INSERT INTO preferences VALUES ('travelMode', '"cyclist"'), ('homePlaceId', '"p1"'), ('savedRouteIds', '["F8"]')`,
  `INSERT INTO places VALUES ('p1', 'Chez Mémère', 49.88, -97.12, '409 Tache Ave', '409', 'TACHE AVE', '2027-01-10T14:00:00.000Z')`,
  `INSERT INTO commutes VALUES ('c1', 'p1', 'p2', 'walker', 'Market', '{"polyline":"_p~iF","routeIds":[],"isUserChosen":true}')`,
];

async function createVersion1Database() {
  const database = new SqlJsUserDatabase(await loadSqlJs());
  await migrateDatabase(database, MIGRATIONS.slice(0, 1));
  await database.executeBatch(VERSION_1_ROWS.map(sql => ({ sql })));
  return database;
}

test('the released migration is unchanged', () => {
  const sql = MIGRATIONS[0].join(';').replace(/\s+/g, ' ');
  expect(createHash('sha256').update(sql).digest('hex').slice(0, 12)).toBe(
    '87e7134747a2'
  );
});

test('data stored in format version 1 opens whole', async () => {
  const database = await createVersion1Database();
  await migrateDatabase(database);
  expect(await loadUserData(database)).toMatchObject({
    preferences: {
      travelMode: 'cyclist',
      homePlaceId: 'p1',
      savedRouteIds: ['F8'],
    },
    places: [
      {
        id: 'p1',
        label: 'Chez Mémère',
        lat: 49.88,
        lon: -97.12,
        address: '409 Tache Ave',
        civicAddress: { civicNumber: '409', streetName: 'TACHE AVE' },
        createdAt: '2027-01-10T14:00:00.000Z',
      },
    ],
    commutes: [
      {
        id: 'c1',
        originPlaceId: 'p1',
        destPlaceId: 'p2',
        mode: 'walker',
        label: 'Market',
        route: { polyline: '_p~iF', routeIds: [], isUserChosen: true },
      },
    ],
  });
});

test('an interrupted migration changes neither the data nor the version', async () => {
  const database = await createVersion1Database();
  const failing = [
    MIGRATIONS[0],
    ['DELETE FROM places', 'SELECT * FROM missing'],
  ];
  await expect(migrateDatabase(database, failing)).rejects.toThrow(
    'no such table'
  );
  expect(await database.queryRows('SELECT id FROM places')).toEqual([
    { id: 'p1' },
  ]);
  expect(await database.queryRows('PRAGMA user_version')).toEqual([
    { user_version: 1 },
  ]);
});

test('a database from a later release is refused', async () => {
  const database = await createVersion1Database();
  await database.executeBatch([{ sql: 'PRAGMA user_version = 99' }]);
  await expect(migrateDatabase(database)).rejects.toThrow(
    'Database version 99 is newer'
  );
});
