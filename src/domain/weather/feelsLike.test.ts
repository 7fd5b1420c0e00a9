import { formatTemperature } from './conditions';
import { computeFeelsLike } from './feelsLike';

test.each([
  [-13.6, 7, -18],
  [-3.6, 28, -11],
  [-1.2, 4, -3],
  [-30, 20, -43],
  [-20, 0, -20],
  [4.6, 6, 4.6],
])('%d °C in a %d km/h wind feels like %d', (tempC, windKmh, expected) => {
  expect(computeFeelsLike({ tempC, windKmh, dewPointC: null })).toBe(expected);
});

test('30 °C with a dew point of 15 °C has a humidex of 34', () => {
  expect(computeFeelsLike({ tempC: 30, windKmh: 10, dewPointC: 15 })).toBe(34);
});

test('below freezing, an unknown wind gives no feels-like value', () => {
  expect(
    computeFeelsLike({ tempC: -20, windKmh: null, dewPointC: -24 })
  ).toBeNull();
});

test('a temperature just below zero has no minus sign', () => {
  expect(formatTemperature(-0.4)).toBe('0°');
});
