import { planSampling } from './delaySampling';

test('routes that share a stop share its request', () => {
  const { samples } = planSampling([
    { routeId: 'F8', stopIds: ['2', '1'] },
    { routeId: 'BLUE', stopIds: ['2'] },
  ]);
  expect(samples).toEqual([
    { stopId: '1', routeIds: ['F8'] },
    { stopId: '2', routeIds: ['F8', 'BLUE'] },
  ]);
});

test('a route without stops is unsampled', () => {
  expect(planSampling([{ routeId: '18', stopIds: [] }])).toEqual({
    samples: [],
    sampledRouteIds: [],
    unsampledRouteIds: ['18'],
  });
});

test('routes past 20 requests are unsampled', () => {
  const plan = planSampling(
    Array.from({ length: 12 }, (_, index) => ({
      routeId: `R${index + 1}`,
      stopIds: [`north-${index}`, `south-${index}`],
    }))
  );
  expect(plan.samples).toHaveLength(20);
  expect(plan.unsampledRouteIds).toEqual(['R11', 'R12']);
});
