import { buildReroute } from '../../../dev/testing/transitBuilders';
import {
  concernsRider,
  listTransitNotices,
  summarizeTransit,
} from './transitBriefing';

const NOW = Date.parse('2027-01-11T07:12:00-05:00');

const buildFacts = overrides => ({
  savedRouteIds: ['18'],
  unsampledRouteIds: [],
  emergencyPlan: null,
  disruptions: [],
  ...overrides,
});

test.each([
  [['22', '18'], true],
  [['D18'], false],
  [[], true],
])('a reroute of %j concerns a rider of route 18: %s', (routeIds, expected) => {
  expect(concernsRider(buildReroute(routeIds), ['18'])).toBe(expected);
});

describe('listTransitNotices', () => {
  const listNotices = disruption =>
    listTransitNotices(buildFacts({ disruptions: [disruption] }), NOW);

  test('states a reroute of a saved route that has no location', () => {
    expect(listNotices(buildReroute(['18'], { geometry: null }))).toEqual([
      'Route 18 — detour, location not given',
    ]);
  });

  test('omits a reroute with a location', () => {
    expect(listNotices(buildReroute(['18']))).toEqual([]);
  });

  test('omits a reroute of another route', () => {
    expect(listNotices(buildReroute(['22'], { geometry: null }))).toEqual([]);
  });

  test('omits a reroute that starts in two days', () => {
    const startAt = '2027-01-13T12:00:00.000Z';
    expect(
      listNotices(buildReroute(['18'], { geometry: null, startAt }))
    ).toEqual([]);
  });
});

test.each([
  [{}, 'No delays reported'],
  [{ savedRouteIds: [] }, 'Choose routes or plan a trip'],
  [{ unsampledRouteIds: ['18'] }, 'Delays not checked on route 18'],
  [{ emergencyPlan: { value: 'esp-1' } }, 'Emergency service plan in effect'],
])('summarizes %j as "%s"', (facts, summary) => {
  expect(summarizeTransit(buildFacts(facts))).toBe(summary);
});

test('summarizes several updates by the first', () => {
  const disruptions = [buildReroute(['18']), buildReroute([])];
  expect(summarizeTransit(buildFacts({ disruptions }))).toBe(
    'Route 18 — detour · 1 more update'
  );
});
