import { classifyCondition } from './roadCondition';

const classify = (condition, overrides = {}) =>
  classifyCondition({
    condition,
    secondaryConditions: [],
    visibility: 'Good',
    ...overrides,
  });

test.each([
  ['Bare', 'good', 'Bare'],
  ['bare wet', 'good', 'Bare'],
  ['Bare with icy sections', 'fair', 'Use caution'],
  ['Partly Covered Ice', 'fair', 'Partly covered'],
  ['Ptly Cvd Snw', 'fair', 'Partly covered'],
  ['Cvd Ice', 'poor', 'Ice covered'],
  ['Snow Covered', 'poor', 'Snow covered'],
  ['Covered', 'poor', 'Covered'],
  ['Travel not advised', 'poor', 'Avoid travel'],
  ['CLOSED', 'closed', 'Closed'],
  ['No Report', 'unknown', 'No report'],
  ['Code 7', 'unknown', 'Unknown'],
])('"%s" is %s and reads "%s"', (condition, level, label) => {
  expect(classify(condition)).toEqual({ level, label });
});

test('a bare road with poor visibility is poor', () => {
  expect(classify('Bare', { visibility: 'Poor' }).label).toBe(
    'Poor visibility'
  );
});

test('a bare road with frost is not good', () => {
  expect(classify('Bare', { secondaryConditions: ['Frost'] }).level).toBe(
    'fair'
  );
});
