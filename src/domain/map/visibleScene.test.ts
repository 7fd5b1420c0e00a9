import {
  buildDisruption,
  buildLineAtDistance,
  buildPlace,
} from '../../../dev/testing/builders';
import { WEST_BROADWAY } from '../../../dev/standIns/FakeLocationProvider';
import { buildMapItems } from './mapItem';
import { buildViewport } from './viewport';
import { buildSceneIndex, buildVisibleScene } from './visibleScene';

const buildClosure = (id, metres) =>
  buildDisruption({
    id,
    geometry: { type: 'LineString', coordinates: buildLineAtDistance(metres) },
  });

function buildScene({ disruptions, places = [], zoom, selectedId = null }) {
  const items = buildMapItems({
    ranked: disruptions.map(disruption => ({ disruption, distanceMetres: 0 })),
    cameras: [],
    events: [],
    places,
    homePlaceId: 'home',
  });
  const { markers, lineItems } = buildVisibleScene(
    buildSceneIndex(items, selectedId),
    buildViewport(WEST_BROADWAY, zoom, { width: 390, height: 760 })
  );
  return {
    kinds: markers.map(marker => marker.kind),
    lineIds: lineItems.map(item => item.id),
  };
}

const NEIGHBOURS = [buildClosure('a', 0), buildClosure('b', 20)];

describe('markers', () => {
  test('a disruption without a location has no pin', () => {
    const disruptions = [buildDisruption({ geometry: null })];
    expect(buildScene({ disruptions, zoom: 5 }).kinds).toEqual([]);
  });

  test('a pin far outside the view is not drawn', () => {
    const disruptions = [buildClosure('a', 9000)];
    expect(buildScene({ disruptions, zoom: 14 }).kinds).toEqual([]);
  });

  test('a saved place stays out of clusters', () => {
    const places = [buildPlace(WEST_BROADWAY)];
    expect(
      buildScene({ disruptions: NEIGHBOURS, places, zoom: 12 }).kinds
    ).toEqual(['home', 'cluster']);
  });

  test('the selected item leaves its cluster', () => {
    expect(
      buildScene({ disruptions: NEIGHBOURS, zoom: 12, selectedId: 'b' }).kinds
    ).toEqual(['lane_closure', 'lane_closure']);
  });
});

describe('lines', () => {
  test.each([
    [12, []],
    [14, ['c']],
    [14.999, ['a', 'b', 'c']],
    [15, ['a', 'b', 'c']],
  ])('at zoom %d they are drawn for %j', (zoom, expectedIds) => {
    const disruptions = [...NEIGHBOURS, buildClosure('c', 900)];
    expect(buildScene({ disruptions, zoom }).lineIds).toEqual(expectedIds);
  });

  test('the selected item has its line at any zoom', () => {
    expect(
      buildScene({ disruptions: NEIGHBOURS, zoom: 10, selectedId: 'a' }).lineIds
    ).toEqual(['a']);
  });

  test('a long line is drawn where it crosses the view, far from its pin', () => {
    const coordinates = [-500, 20_000].map(
      metres => buildLineAtDistance(metres)[0]
    );
    const disruptions = [
      buildDisruption({
        id: 'a',
        geometry: { type: 'LineString', coordinates },
      }),
    ];
    expect(buildScene({ disruptions, zoom: 16 })).toEqual({
      kinds: [],
      lineIds: ['a'],
    });
  });
});
