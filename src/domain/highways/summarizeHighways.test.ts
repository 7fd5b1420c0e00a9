import { CORRIDORS } from './highway';
import { summarizeHighways } from './summarizeHighways';

const buildFindings = (...levels) =>
  CORRIDORS.map((corridor, index) => ({
    corridor,
    status: { level: levels[index] ?? 'good' },
  }));

test.each([
  [['closed', 'closed', 'closed', 'poor'], 1, 1, 'Closures on Hwy 1 and 75'],
  [['poor'], 1, 0, '1 Perimeter closure'],
  [[], 0, 2, '2 travel advisories'],
  [['unknown'], 0, 0, "Can't confirm Hwy 1"],
  [[], 0, 0, 'Reported bare within 100 km'],
])(
  'levels %j, %d Perimeter closures and %d advisories read "%s"',
  (levels, closureCount, advisoryCount, expected) => {
    expect(
      summarizeHighways(buildFindings(...levels), closureCount, advisoryCount)
    ).toBe(expected);
  }
);
