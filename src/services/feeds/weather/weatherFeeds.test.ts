import {
  buildAlertsBody,
  buildAqhiBody,
  buildConditionsBody,
} from '../../../../dev/fixtures/weatherBodies';
import { alertsFeed } from './alertsFeed';
import { aqhiFeed } from './aqhiFeed';
import { conditionsFeed } from './conditionsFeed';

const NOW = Date.parse('2027-01-11T07:00-05:00');

describe('weather-alerts', () => {
  const parseAlerts = alerts =>
    alertsFeed.parseBody(buildAlertsBody(NOW, alerts), NOW).records;

  test('expired and ended alerts are dropped', () => {
    const alerts = parseAlerts([
      { name: 'cold warning', expiresInHours: -1 },
      { name: 'snowfall warning', status: 'ended' },
      { name: 'fog advisory' },
    ]);
    expect(alerts.map(alert => alert.title)).toEqual(['Fog advisory']);
  });

  test('the heading has the official form', () => {
    const [alert] = parseAlerts([
      { name: 'blizzard warning', color: 'orange' },
    ]);
    expect(alert.heading).toBe('Orange Warning - Blizzard');
  });

  test('an unknown type is kept as an advisory', () => {
    expect(parseAlerts([{ name: 'ice bulletin' }])[0].level).toBe('advisory');
  });

  test('an alert listed for two zones is kept once', () => {
    expect(
      parseAlerts([{ name: 'fog advisory' }, { name: 'fog advisory' }])
    ).toHaveLength(1);
  });

  test('an error object fails the feed', () => {
    expect(() =>
      alertsFeed.parseBody({ code: 'NoApplicableCode' }, NOW)
    ).toThrow(/features/);
  });
});

describe('weather-aqhi', () => {
  test.each([
    [0.3, 1],
    [3.49, 3],
    [3.5, 4],
    [6.5, 7],
    [10.5, 11],
  ])('%d is rounded to %d', (value, expected) => {
    expect(
      aqhiFeed.parseBody(buildAqhiBody(NOW, value), NOW).records[0].aqhi
    ).toBe(expected);
  });

  test('a null value is no reading', () => {
    expect(aqhiFeed.parseBody(buildAqhiBody(NOW, null), NOW).records).toEqual(
      []
    );
  });
});

describe('weather-conditions', () => {
  const parseConditions = body =>
    conditionsFeed.parseBody(body, NOW).records[0];

  test('a wind chill left over from a colder observation is ignored', () => {
    const body = buildConditionsBody(NOW, { tempC: 4, windKmh: 20 });
    body.properties.currentConditions.windChill = { value: { en: -21 } };
    expect(parseConditions(body).feelsLikeC).toBe(4);
  });

  test('a calm wind is 0 km/h', () => {
    const body = buildConditionsBody(NOW, { tempC: -20, windKmh: 'calm' });
    expect(parseConditions(body)).toMatchObject({
      windKmh: 0,
      feelsLikeC: -20,
    });
  });

  test('missing current conditions keep the forecast, without a temperature', () => {
    const body = buildConditionsBody(NOW, { tempC: 4 });
    body.properties.currentConditions = {};
    const { hourly, tempC } = parseConditions(body);
    expect([tempC, hourly.length]).toEqual([null, 24]);
  });

  test('a forecast that is listed twice is kept once', () => {
    const body = buildConditionsBody(NOW, { tempC: 4 });
    const { hourlyForecasts } = body.properties.hourlyForecastGroup;
    hourlyForecasts.push(...hourlyForecasts);
    expect(parseConditions(body).hourly).toHaveLength(24);
  });

  test('a feature with no weather in it fails the feed', () => {
    expect(() => parseConditions({ properties: {} })).toThrow(
      'neither a temperature nor a forecast'
    );
  });
});
