// Every screen and sheet in each state, for screenshots and the axe scan.

import { COMMUTE_STATES } from './commuteStates';
import { MAP_STATES } from './mapStates';
import { ONBOARDING_STATES } from './onboardingStates';
import { PLACES_STATES } from './placesStates';
import { PROVINCE_STATES } from './provinceStates';
import { SETTINGS_STATES } from './settingsStates';
import { TODAY_STATES } from './todayStates';
import { TRANSIT_STATES } from './transitStates';

export const ALL_STATES = [
  ...ONBOARDING_STATES,
  ...TODAY_STATES,
  ...PROVINCE_STATES,
  ...MAP_STATES,
  ...COMMUTE_STATES,
  ...TRANSIT_STATES,
  ...PLACES_STATES,
  ...SETTINGS_STATES,
];
