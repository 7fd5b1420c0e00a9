// Every screen and sheet in each state, for screenshots and the axe scan.

import { COMMUTE_STATES } from './commuteStates';
import { MAP_STATES } from './mapStates';
import { ONBOARDING_STATES } from './onboardingStates';
import { PLACES_STATES } from './placesStates';
import { PROVINCE_STATES } from './provinceStates';
import { SETTINGS_STATES } from './settingsStates';
import { TODAY_STATES } from './todayStates';
import { TRANSIT_STATES } from './transitStates';

export const STATES_BY_AREA = {
  onboarding: ONBOARDING_STATES,
  today: TODAY_STATES,
  province: PROVINCE_STATES,
  map: MAP_STATES,
  commute: COMMUTE_STATES,
  transit: TRANSIT_STATES,
  places: PLACES_STATES,
  settings: SETTINGS_STATES,
};

export const ALL_STATES = Object.values(STATES_BY_AREA).flat();
