import { getDemoStreetSection } from '../../../dev/demoCity/demoStreets';
import { buildDisruption } from '../../../dev/testing/builders';
import { GYM, HOME } from '../../../dev/testing/commuteBuilders';
import { loadDemoCity } from '../../../dev/testing/createTestDevice';
import { runsAlongClosure } from '../../domain/commutes/fullClosures';
import { decodePolyline } from '../../domain/geometry/polyline';
import { findDetourLine, findLikelyRoute } from './commuteRoutes';

const TRIP = { origin: HOME, destination: GYM, mode: 'cyclist' };

const buildClosure = (id, ...section) =>
  buildDisruption({
    id,
    severity: 3,
    geometry: {
      type: 'LineString',
      coordinates: getDemoStreetSection(...section),
    },
  });

const LANGSIDE = buildClosure(
  'langside',
  'Langside St',
  'Ellice Ave',
  'Sargent Ave'
);
const FURBY = buildClosure('furby', 'Furby St', 'Ellice Ave', 'Sargent Ave');

test('the likely route goes around an indefinite closure', async () => {
  const route = await findLikelyRoute(await loadDemoCity(), TRIP, [LANGSIDE]);
  expect(runsAlongClosure(decodePolyline(route.polyline), LANGSIDE)).toBe(
    false
  );
});

test('the likely route names only the closures that were in its way', async () => {
  const route = await findLikelyRoute(await loadDemoCity(), TRIP, [
    FURBY,
    LANGSIDE,
  ]);
  expect(route.avoidedClosureIds).toEqual(['langside']);
});

test('there is no likely route to a point far from any street', async () => {
  const trip = { ...TRIP, destination: { lat: 50.2, lon: -97.5 } };
  expect(await findLikelyRoute(await loadDemoCity(), trip, [])).toBeNull();
});

test('the way around one closure does not use another', async () => {
  const line = await findDetourLine(await loadDemoCity(), TRIP, [
    LANGSIDE,
    FURBY,
  ]);
  expect(runsAlongClosure(line, FURBY)).toBe(false);
});

test('there is no way around to an address deep inside a closure', async () => {
  const closure = buildClosure(
    'st-marys',
    "St Mary's Rd",
    'Dakota St',
    'Abinojii Mikanah'
  );
  const trip = { ...TRIP, destination: { lat: 49.829, lon: -97.1133 } };
  expect(
    await findDetourLine(await loadDemoCity(), trip, [closure])
  ).toBeNull();
});
