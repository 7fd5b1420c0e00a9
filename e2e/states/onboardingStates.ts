// Onboarding's steps, and the recovery screen.

import { press, typeText } from '../support/steps';
import type { ScreenState } from './screenState';

const toTravelMode = [press('Get started')];
const toLocation = [...toTravelMode, press('Continue')];
const toHome = [...toLocation, press('Not now')];
const toHomeSearch = [...toHome, press('Find my address')];
const toHomeResults = [
  ...toHomeSearch,
  typeText('Home address', '204 Langside'),
];
const toHomeChosen = [...toHomeResults, press(/^204 Langside St,/)];

const query = 'profile=new';

export const ONBOARDING_STATES: ScreenState[] = [
  { name: 'onboarding-welcome', query, steps: [] },
  {
    name: 'onboarding-privacy',
    query,
    steps: [press('What leaves your phone')],
  },
  { name: 'onboarding-travel-mode', query, steps: toTravelMode },
  { name: 'onboarding-location', query, steps: toLocation },
  {
    name: 'onboarding-location.denied',
    query: `${query}&location=denied`,
    steps: [...toLocation, press('Use my location')],
  },
  { name: 'onboarding-home', query, steps: toHome },
  { name: 'onboarding-home.chosen', query, steps: toHomeChosen },
  { name: 'onboarding-home-search', query, steps: toHomeResults },
  { name: 'onboarding-home-search.empty', query, steps: toHomeSearch },
  {
    name: 'onboarding-reminder',
    query,
    steps: [...toHomeChosen, press('Continue')],
  },
  { name: 'recovery', query: 'profile=unreadable', steps: [] },
];
