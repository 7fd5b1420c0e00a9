import {
  buildGridLine,
  buildGridPoint,
} from '../../../dev/fixtures/networkFixtures';
import { buildDisruption } from '../../../dev/testing/builders';
import { deriveMajorEvents } from '../events/majorEvents';
import { formatDistance } from '../geometry/distance';
import { buildMapItems, measureItemDistance } from './mapItem';

test("an event's distance is to its nearest closed street, not to its pin", () => {
  const permit = buildDisruption({
    description: 'Closed for the Spring Parade.',
    isEventPermit: true,
    endAt: '2027-05-01T18:00:00.000Z',
    geometry: {
      type: 'LineString',
      coordinates: buildGridLine([0, 300], [0, 600], [0, 900]),
    },
  });
  const [item] = buildMapItems({
    events: deriveMajorEvents([permit]),
    ranked: [],
    cameras: [],
    places: [],
    homePlaceId: null,
  });
  expect(formatDistance(measureItemDistance(buildGridPoint(0, 0), item))).toBe(
    '300 m'
  );
});
