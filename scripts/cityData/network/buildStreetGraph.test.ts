import {
  buildGridSegment,
  toGridPoints,
} from '../../../dev/fixtures/networkFixtures';
import { ROAD_CLASS } from '../../../src/domain/routing/streetGraph';
import { buildStreetGraph } from './buildStreetGraph';

test('ends within half a metre share a node', () => {
  const [first, second] = buildStreetGraph([
    buildGridSegment([
      [0, 0],
      [100, 0],
    ]),
    buildGridSegment([
      [100.3, 0.3],
      [200, 0],
    ]),
  ]);

  expect(first.to).toBe(second.from);
});

test('an overpass is not joined to the street that it crosses', () => {
  const edges = buildStreetGraph([
    buildGridSegment([
      [0, 0],
      [100, 0],
      [200, 0],
    ]),
    buildGridSegment([
      [200, 0],
      [300, 0],
    ]),
    buildGridSegment([
      [100, -50],
      [100, 0],
      [100, 50],
    ]),
  ]);

  expect(edges.map(({ line }) => toGridPoints(line)[0])).toEqual([
    [0, 0],
    [200, 0],
  ]);
});

test('a one-way street with no exit is left to walkers', () => {
  const edges = buildStreetGraph([
    buildGridSegment([
      [0, 0],
      [100, 0],
    ]),
    buildGridSegment(
      [
        [100, 0],
        [200, 0],
      ],
      { travelDirection: 'forward' }
    ),
  ]);

  expect(edges.map(edge => edge.modeMask)).toEqual([0b111, 0b100]);
});

test('a long segment is split into equal edges', () => {
  const edges = buildStreetGraph([
    buildGridSegment([
      [0, 0],
      [900, 0],
    ]),
  ]);

  expect(edges.map(({ line }) => toGridPoints(line).at(-1))).toEqual([
    [300, 0],
    [600, 0],
    [900, 0],
  ]);
});

test('an unclassed stretch of an arterial is an arterial', () => {
  const [, unclassed] = buildStreetGraph([
    buildGridSegment(
      [
        [0, 0],
        [100, 0],
      ],
      { streetClass: 'Arterial' }
    ),
    buildGridSegment(
      [
        [100, 0],
        [200, 0],
      ],
      { streetClass: '' }
    ),
  ]);

  expect(unclassed.roadClass).toBe(ROAD_CLASS.arterial);
});
