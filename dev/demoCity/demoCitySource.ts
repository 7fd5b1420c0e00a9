// A small sketch of Winnipeg in the form of the official exports, for the
// preview and the tests. Its positions are approximate.

import once from 'lodash-es/once';
import type {
  CitySource,
  SourceSegment,
} from '../../scripts/cityData/citySource';
import { cityRuler } from '../../src/domain/geometry/distance';
import {
  buildDemoAddresses,
  buildDemoLandmarks,
  DEMO_CITY_LIMIT,
} from './demoAddresses';
import { buildDemoPlowZones } from './demoPlowZones';
import { type DemoStreet, listDemoStreets, sliceStreet } from './demoStreets';
import { buildDemoTransit } from './demoTransit';

type RoadTraits = Pick<SourceSegment, 'streetClass' | 'speedLimitKmh'>;

const LOCAL_TRAITS: RoadTraits = { streetClass: 'Local', speedLimitKmh: 50 };
const TRAITS_BY_KIND: Record<string, RoadTraits> = {
  freeway: { streetClass: '', speedLimitKmh: 90 },
  arterial: { streetClass: 'Arterial', speedLimitKmh: 60 },
  collector: { streetClass: 'Collector', speedLimitKmh: 50 },
};
/** Junctions nearer to each other than this are one point. */
const MIN_SEGMENT_METRES = 0.1;

function splitAtJunctions(street: DemoStreet): SourceSegment[] {
  const endOffsets = [
    ...street.junctions.map(({ offsetMetres }) => offsetMetres),
    cityRuler.lineDistance(street.line),
  ];
  return endOffsets.flatMap((toMetres, index) => {
    const fromMetres = endOffsets[index - 1] ?? 0;
    if (toMetres - fromMetres < MIN_SEGMENT_METRES) {
      return [];
    }
    return {
      ...(TRAITS_BY_KIND[street.kind] ?? LOCAL_TRAITS),
      streetName: street.name,
      qualifier: 'A',
      travelDirection: street.isOneWay ? 'forward' : 'both',
      line: sliceStreet({ street, fromMetres, toMetres }),
    };
  });
}

export const buildDemoCitySource = once((): CitySource => ({
  dataDate: '2027-01-01',
  cityLimit: [[DEMO_CITY_LIMIT]],
  plowZones: buildDemoPlowZones(),
  addresses: buildDemoAddresses(),
  segments: listDemoStreets().flatMap(splitAtJunctions),
  landmarks: buildDemoLandmarks(),
  transit: buildDemoTransit(),
}));
