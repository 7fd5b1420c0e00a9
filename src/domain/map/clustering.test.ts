import fc from 'fast-check';
import { CITY_CENTRE, toCoordinates, toLonLat } from '../geometry/coordinates';
import { cityRuler } from '../geometry/distance';
import { buildClusterIndex, findExpansionViewport } from './clustering';
import { buildViewport, panViewport, projectToPixel } from './viewport';

const SIZE = { width: 390, height: 760 };
const SEED = { seed: 6, numRuns: 150 };

const buildPin = (id, eastMetres, northMetres = 0) => ({
  id,
  ...toCoordinates(
    cityRuler.offset(toLonLat(CITY_CENTRE), eastMetres, northMetres)
  ),
});
const buildView = zoom => buildViewport(CITY_CENTRE, zoom, SIZE);
const listGroupIds = (pins, viewport, marginPixels = Infinity) =>
  buildClusterIndex(pins)
    .listGroups(viewport, marginPixels)
    .map(group => group.pins.map(pin => pin.id));

function measurePixels(viewport, firstPin, secondPin) {
  const first = projectToPixel(viewport, firstPin);
  const second = projectToPixel(viewport, secondPin);
  return Math.hypot(first.x - second.x, first.y - second.y);
}

const offsetArbitrary = fc.integer({ min: -1500, max: 1500 });
const pinsArbitrary = fc
  .array(fc.tuple(offsetArbitrary, offsetArbitrary), {
    maxLength: 60,
    size: 'max',
  })
  .map(offsets =>
    offsets.map(([east, north], index) => buildPin(`${index}`, east, north))
  );
const viewArbitrary = fc
  .double({ min: 5, max: 18, noNaN: true })
  .map(buildView);

const checkProperty = predicate =>
  fc.assert(fc.property(pinsArbitrary, viewArbitrary, predicate), SEED);

describe('buildClusterIndex', () => {
  const pins = [buildPin('a', 0), buildPin('b', 200)];

  test('groups pins 200 m apart when zoomed out', () => {
    expect(listGroupIds(pins, buildView(13))).toEqual([['a', 'b']]);
  });

  test('separates pins 200 m apart when zoomed in', () => {
    expect(listGroupIds(pins, buildView(16))).toEqual([['a'], ['b']]);
  });

  test('treats a zoom just below a level as that level', () => {
    expect(listGroupIds(pins, buildView(15.999))).toEqual([['a'], ['b']]);
  });

  test('omits the groups outside the view', () => {
    expect(listGroupIds(pins, buildView(18), 0)).toEqual([['a']]);
  });

  test('puts every pin in exactly one group', () => {
    checkProperty((pins, viewport) => {
      expect(listGroupIds(pins, viewport).flat().sort()).toEqual(
        pins.map(pin => pin.id).sort()
      );
    });
  });

  test('keeps groups at least 65 pixels apart', () => {
    checkProperty((pins, viewport) => {
      const firstPins = buildClusterIndex(pins)
        .listGroups(viewport, Infinity)
        .map(group => group.pins[0]);
      const distances = firstPins.flatMap((pin, index) =>
        firstPins
          .slice(index + 1)
          .map(otherPin => measurePixels(viewport, pin, otherPin))
      );
      expect(Math.min(...distances)).toBeGreaterThanOrEqual(65);
    });
  });

  test('keeps every pin within 132 pixels of its group', () => {
    checkProperty((pins, viewport) => {
      const distances = buildClusterIndex(pins)
        .listGroups(viewport, Infinity)
        .flatMap(group =>
          group.pins.map(pin => measurePixels(viewport, pin, group.pins[0]))
        );
      expect(Math.max(...distances)).toBeLessThanOrEqual(132);
    });
  });

  test('gives the same groups for any order of the pins', () => {
    checkProperty((pins, viewport) => {
      expect(listGroupIds([...pins].reverse(), viewport)).toEqual(
        listGroupIds(pins, viewport)
      );
    });
  });

  test('does not regroup pins when the view pans', () => {
    checkProperty((pins, viewport) => {
      const pannedViewport = panViewport(viewport, { x: 137, y: -59 });
      expect(listGroupIds(pins, viewport)).toEqual(
        expect.arrayContaining(listGroupIds(pins, pannedViewport, 0))
      );
    });
  });
});

describe('findExpansionViewport', () => {
  test('zooms in until the cluster splits', () => {
    checkProperty((pins, viewport) => {
      for (const group of buildClusterIndex(pins).listGroups(viewport, 0)) {
        const expansion = findExpansionViewport(group.pins, viewport);
        if (expansion) {
          expect(expansion.zoom).toBeGreaterThan(viewport.zoom);
          expect(listGroupIds(group.pins, expansion).length).toBeGreaterThan(1);
        }
      }
    });
  });

  test('zooms to the maximum for pins 40 m apart', () => {
    const pins = [buildPin('a', 0), buildPin('b', 40)];
    expect(findExpansionViewport(pins, buildView(12)).zoom).toBe(18);
  });

  test('returns null for pins at one coordinate', () => {
    const pins = [buildPin('a', 0), buildPin('b', 0), buildPin('c', 0)];
    expect(findExpansionViewport(pins, buildView(12))).toBeNull();
  });

  test('returns null at the maximum zoom', () => {
    const pins = [buildPin('a', 0), buildPin('b', 20)];
    expect(findExpansionViewport(pins, buildView(18))).toBeNull();
  });
});
