import { strToU8, zipSync } from 'fflate';
import { readGtfs } from './readGtfs';

const FILES = {
  'routes.txt': [
    'route_id,route_long_name,route_color,route_sort_order',
    '220,Crestview,,',
    '22,Portage,052465,',
    'F8,Henderson - Pembina,00b262,',
    'BLUE,,0064B1,',
  ],
  'stops.txt': [
    '\uFEFFstop_id,stop_name,stop_lat,stop_lon',
    '10001,"Main at Portage, North",49.9,-97.1',
  ],
  'trips.txt': [
    'route_id,trip_id,trip_headsign,direction_id,shape_id',
    'F8,1,Glenway,1,7',
    'F8,2,Glenway,1,7',
  ],
  'stop_times.txt': [
    'trip_id,stop_id,stop_sequence',
    '1,10002,10',
    '1,10001,9',
    '2,10001,1',
    '2,10002,2',
  ],
  'shapes.txt': [
    'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence',
    '7,49.91,-97.1,10',
    '7,49.9,-97.1,9',
  ],
};

function buildZip(overrides = {}) {
  const entries = Object.entries({ ...FILES, ...overrides })
    .filter(([, rows]) => rows)
    .map(([name, rows]) => [name, strToU8(rows.join('\r\n'))]);
  return zipSync(Object.fromEntries(entries));
}

test('routes without a sort order are listed by tier and number', () => {
  expect(readGtfs(buildZip()).routes).toEqual([
    { id: 'BLUE', name: '', color: '#0064B1' },
    { id: 'F8', name: 'Henderson - Pembina', color: '#00B262' },
    { id: '22', name: 'Portage', color: '#052465' },
    { id: '220', name: 'Crestview', color: '#FFFFFF' },
  ]);
});

test("the agency's sort order comes first", () => {
  const zip = buildZip({
    'routes.txt': [FILES['routes.txt'][0], 'BLUE,,,10', '22,,,9'],
  });

  expect(readGtfs(zip).routes.map(({ id }) => id)).toEqual(['22', 'BLUE']);
});

test('stops are read from a file with a byte order mark', () => {
  expect(readGtfs(buildZip()).stops).toEqual([
    { id: '10001', name: 'Main at Portage, North', lat: 49.9, lon: -97.1 },
  ]);
});

test('like trips form one pattern, ordered by sequence number', () => {
  expect(readGtfs(buildZip()).patterns).toEqual([
    {
      routeId: 'F8',
      directionId: 1,
      headsign: 'Glenway',
      tripCount: 2,
      stopIds: ['10001', '10002'],
      shape: [
        [-97.1, 49.9],
        [-97.1, 49.91],
      ],
    },
  ]);
});

test('a missing file is named', () => {
  expect(() => readGtfs(buildZip({ 'shapes.txt': null }))).toThrow(
    'The GTFS archive has no shapes.txt'
  );
});

test('a missing column is named', () => {
  const zip = buildZip({
    'stops.txt': ['stop_id,stop_name,stop_lon', '1,Main,-97'],
  });

  expect(() => readGtfs(zip)).toThrow(
    'GTFS file stops.txt has no column "stop_lat"'
  );
});
