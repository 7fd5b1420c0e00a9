import { buildStatusBody } from '../../../../dev/fixtures/transitFixtures';
import { statusFeed } from './statusFeed';

test.each([
  ['regular', false],
  ['Regular', false],
  ['esp-2', true],
  ['suspended', true],
])('status "%s" has isEmergency %s', (value, isEmergency) => {
  const { records } = statusFeed.parseBody(buildStatusBody(value), 0);
  expect(records[0].isEmergency).toBe(isEmergency);
});

test('fails without a value', () => {
  expect(() => statusFeed.parseBody({ status: { message: 'Hi' } }, 0)).toThrow(
    'unexpected shape at status.value'
  );
});
