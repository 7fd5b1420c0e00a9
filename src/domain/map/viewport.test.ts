import { CITY_CENTRE } from '../geometry/coordinates';
import { measureDistance } from '../geometry/distance';
import {
  buildViewport,
  fitViewport,
  getVisibleRegion,
  interpolateViewport,
  panViewport,
  projectToPixel,
  unprojectFromPixel,
  zoomViewport,
} from './viewport';

const SIZE = { width: 400, height: 800 };
const VIEWPORT = buildViewport(CITY_CENTRE, 14, SIZE);

const closeToPixel = (x, y) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

test('a pixel at zoom 14 covers 6.15 m in Winnipeg', () => {
  const position = unprojectFromPixel(VIEWPORT, { x: 300, y: 400 });
  expect(measureDistance(CITY_CENTRE, position)).toBeCloseTo(615, -1);
});

test('north is up', () => {
  const position = { ...CITY_CENTRE, lat: 49.9 };
  expect(projectToPixel(VIEWPORT, position).y).toBeLessThan(400);
});

test('fitting the visible region restores the viewport', () => {
  const fitted = fitViewport(getVisibleRegion(VIEWPORT), SIZE);
  expect(fitted.zoom).toBeCloseTo(14, 6);
  expect(projectToPixel(fitted, CITY_CENTRE)).toEqual(closeToPixel(200, 400));
});

test('a wide region is fitted by its width', () => {
  const region = { ...CITY_CENTRE, latDelta: 0.01, lonDelta: 0.1 };
  expect(getVisibleRegion(fitViewport(region, SIZE)).lonDelta).toBeCloseTo(0.1);
});

test('a tall region is fitted by its height', () => {
  const region = { ...CITY_CENTRE, latDelta: 0.1, lonDelta: 0.01 };
  expect(getVisibleRegion(fitViewport(region, SIZE)).latDelta).toBeCloseTo(0.1);
});

test('panning moves the content by the offset', () => {
  const panned = panViewport(VIEWPORT, { x: 30, y: -50 });
  expect(projectToPixel(panned, CITY_CENTRE)).toEqual(closeToPixel(230, 350));
});

test('zooming keeps the position at the focal pixel', () => {
  const focalPixel = { x: 50, y: 700 };
  const position = unprojectFromPixel(VIEWPORT, focalPixel);
  const zoomed = zoomViewport(VIEWPORT, 1.5, focalPixel);
  expect(projectToPixel(zoomed, position)).toEqual(closeToPixel(50, 700));
});

test.each([
  [20, 18],
  [-20, 5],
])('a zoom change of %d stops at level %d', (zoomDelta, expectedZoom) => {
  expect(zoomViewport(VIEWPORT, zoomDelta).zoom).toBe(expectedZoom);
});

test('an animated zoom keeps its focal position still throughout', () => {
  const focalPixel = { x: 50, y: 700 };
  const position = unprojectFromPixel(VIEWPORT, focalPixel);
  const target = zoomViewport(VIEWPORT, 2, focalPixel);
  const halfway = interpolateViewport(VIEWPORT, target, 0.5);
  expect(projectToPixel(halfway, position)).toEqual(closeToPixel(50, 700));
});
