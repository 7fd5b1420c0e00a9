import { buildDemoCitySource } from '../../../dev/demoCity/demoCitySource';
import { loadDemoCity } from '../../../dev/testing/createTestDevice';
import {
  buildItinerary,
  buildRide,
} from '../../../dev/testing/transitBuilders';
import { cityRuler } from '../../domain/geometry/distance';
import { fillTripEnds } from '../../domain/transit/itinerary';
import { buildItineraryLines } from './itineraryLines';

const ORIGIN = { lat: 49.8858, lon: -97.1559 };
const DESTINATION = { lat: 49.8086, lon: -97.1307 };

function findStop(routeId, directionId, stopIndex) {
  const { patterns, stops } = buildDemoCitySource().transit;
  const stopId = patterns
    .find(it => it.routeId === routeId && it.directionId === directionId)
    .stopIds.at(stopIndex);
  const { lat, lon } = stops.find(stop => stop.id === stopId);
  return { stopId, lat, lon };
}

async function buildLines(boarding, routeIds, alighting) {
  const itinerary = buildItinerary([
    { type: 'walk', minutes: 3, from: ORIGIN, to: boarding },
    ...routeIds.map(routeId => buildRide(routeId)),
    { type: 'walk', minutes: 3, from: alighting, to: DESTINATION },
  ]);
  return buildItineraryLines(await loadDemoCity(), itinerary);
}

const describeLines = lines =>
  lines.map(({ routeId, coordinates }) => [
    routeId,
    coordinates.length > 2 ? 'pattern' : 'straight',
  ]);

test('draws a ride along its pattern and the walks straight', async () => {
  const lines = await buildLines(
    findStop('F8', 0, 2),
    ['F8'],
    findStop('F8', 0, -2)
  );
  expect(describeLines(lines)).toEqual([
    [null, 'straight'],
    ['F8', 'pattern'],
    [null, 'straight'],
  ]);
});

test('draws a ride on an unknown route straight', async () => {
  const lines = await buildLines(
    findStop('F8', 0, 2),
    ['18'],
    findStop('F8', 0, -2)
  );
  expect(describeLines(lines)[1]).toEqual(['18', 'straight']);
});

test('a bus changes its route at the terminus of the first route', async () => {
  const lines = await buildLines(
    findStop('D12', 0, 1),
    ['D12', 'D13'],
    findStop('D13', 1, -2)
  );
  const { lat, lon } = findStop('D12', 0, -1);
  expect(describeLines(lines).slice(1, 3)).toEqual([
    ['D12', 'pattern'],
    ['D13', 'pattern'],
  ]);
  expect(
    cityRuler.distance(lines[1].coordinates.at(-1), [lon, lat])
  ).toBeLessThan(20);
});

test('a plan without points is drawn between the ends of the trip', async () => {
  const itinerary = fillTripEnds(buildItinerary([buildRide('18')]), {
    origin: ORIGIN,
    destination: DESTINATION,
  });
  expect(await buildItineraryLines(await loadDemoCity(), itinerary)).toEqual([
    {
      routeId: '18',
      coordinates: [
        [-97.1559, 49.8858],
        [-97.1307, 49.8086],
      ],
    },
  ]);
});
