import initSqlJs from 'sql.js';
import { buildStreetGraph } from '../../scripts/cityData/network/buildStreetGraph';
import { cityRuler } from '../../src/domain/geometry/distance';
import { MODE_BITS } from '../../src/domain/routing/streetGraph';
import { runsAlong } from '../../src/domain/routing/runsAlong';
import { findRoute } from '../../src/services/cityDatabase/findRoute';
import {
  findRideLine,
  findTransitStops,
} from '../../src/services/cityDatabase/transitNetwork';
import { createDemoCityDatabase } from './demoCityDatabase';
import { buildDemoCitySource } from './demoCitySource';
import { getDemoStreetSection } from './demoStreets';
import { listStreetLines } from './streetLines';

const measureKilometres = items =>
  items.reduce((sum, { line }) => sum + cityRuler.lineDistance(line), 0) / 1000;

let database;
beforeAll(async () => {
  database = createDemoCityDatabase(await initSqlJs());
});

test('every demo street can be reached and left by car', () => {
  const { segments } = buildDemoCitySource();
  const drivableEdges = buildStreetGraph(segments).filter(
    edge => edge.modeMask & MODE_BITS.driver
  );

  expect(measureKilometres(drivableEdges)).toBeCloseTo(
    measureKilometres(segments),
    3
  );
});

test('closing the Arlington Bridge moves a route off it', async () => {
  const bridge = getDemoStreetSection(
    'Arlington Bridge',
    'Logan Ave',
    'Dufferin Ave'
  );
  const trip = {
    origin: { lat: 49.91, lon: -97.1656 },
    destination: { lat: 49.921, lon: -97.1579 },
    mode: 'driver',
  };

  const usual = await findRoute(database, trip);
  const detour = await findRoute(database, { ...trip, blockedLines: [bridge] });

  expect(runsAlong(usual.line, bridge)).toBe(true);
  expect(runsAlong(detour.line, bridge)).toBe(false);
});

test('every demo bus pattern has a line from its first stop to its last', async () => {
  for (const { routeId, stopIds } of buildDemoCitySource().transit.patterns) {
    const stops = await findTransitStops(database, [
      stopIds[0],
      stopIds.at(-1),
    ]);
    const [from, to] = stops.map(stop => ({ ...stop, stopId: stop.id }));

    const line = await findRideLine(database, routeId, from, to);

    expect(cityRuler.distance(line[0], [from.lon, from.lat])).toBeLessThan(20);
    expect(cityRuler.distance(line.at(-1), [to.lon, to.lat])).toBeLessThan(20);
  }
});

test('a street section runs from the first cross street to the second', () => {
  const section = getDemoStreetSection(
    'Portage Ave',
    'Sherbrook St',
    'Main St'
  );

  expect(section[0][0]).toBeCloseTo(-97.16, 3);
  expect(section.at(-1)[0]).toBeCloseTo(-97.1385, 3);
});

test('a section between streets that do not meet names the streets that do', () => {
  expect(() =>
    getDemoStreetSection('Roslyn Rd', 'Osborne St', 'Main St')
  ).toThrow('it meets: Osborne St, Nassau St N, Wellington Cres');
});

test('major detail omits local streets from the drawn map', async () => {
  const bounds = { west: -97.16, south: 49.885, east: -97.15, north: 49.89 };
  const langside = getDemoStreetSection(
    'Langside St',
    'Broadway',
    'Portage Ave'
  );
  const hasLangside = async detail =>
    (await listStreetLines(database, bounds, detail)).some(({ line }) =>
      runsAlong(line, langside)
    );

  expect(await hasLangside('all')).toBe(true);
  expect(await hasLangside('major')).toBe(false);
});
