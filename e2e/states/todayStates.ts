// Today, and the signal, weather and parking screens that it opens.

import { getControl, openTab, press, type Step } from '../support/steps';
import { buildFeedStates, type ScreenState } from './screenState';

const toSignal = [press(/^City Signal/)];
const toWeather = [press(/^Weather/)];
const toAirQuality = [press(/^Air quality/)];
const toParking = [press(/^(Details: Parking|Parking bans)/)];

const waitForCardFallback: Step = page =>
  getControl(page, /^Couldn't show/).waitFor();

export const TODAY_STATES: ScreenState[] = [
  ...buildFeedStates('today', []),
  { name: 'today.blizzard', query: 'scenario=blizzard', steps: [] },
  { name: 'today.summer', query: 'scenario=summer&mode=cyclist', steps: [] },
  { name: 'today.clear', query: 'scenario=clear&mode=walker', steps: [] },
  { name: 'today.transit', query: 'mode=transit', steps: [] },
  { name: 'today.empty', query: 'profile=onboarded&mode=transit', steps: [] },
  { name: 'today.no-key', query: 'keys=missing&mode=transit', steps: [] },
  { name: 'today.denied', query: 'location=denied', steps: [] },
  { name: 'today.outside-city', query: 'position=brandon', steps: [] },
  {
    name: 'today.failed-walker',
    query:
      'scenario=blizzard&mode=walker&fail=province-advisories,transit-status',
    steps: [],
  },

  {
    name: 'error-boundary.card',
    query: 'fault=card',
    steps: [waitForCardFallback],
  },
  {
    name: 'error-boundary.screen',
    query: 'fault=screen',
    steps: [openTab('Map')],
  },

  ...buildFeedStates('signal', toSignal),
  { name: 'signal.blizzard', query: 'scenario=blizzard', steps: toSignal },
  { name: 'signal.clear', query: 'scenario=clear', steps: toSignal },

  ...buildFeedStates('weather', toWeather),
  { name: 'weather.blizzard', query: 'scenario=blizzard', steps: toWeather },
  { name: 'weather.summer', query: 'scenario=summer', steps: toWeather },

  ...buildFeedStates('air-quality', toAirQuality),
  { name: 'air-quality.summer', query: 'scenario=summer', steps: toAirQuality },

  ...buildFeedStates('parking', toParking),
  { name: 'parking.blizzard', query: 'scenario=blizzard', steps: toParking },
  {
    name: 'parking.overnight',
    query: 'scenario=blizzard&now=2027-02-03T08:00:00Z',
    steps: toParking,
  },
  { name: 'parking.empty', query: 'scenario=clear', steps: toParking },
  { name: 'parking.no-home', query: 'profile=onboarded', steps: toParking },
];
