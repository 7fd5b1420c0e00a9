// Transit updates, saved routes and the Trip Planner.

import { openTab, press, typeText } from '../support/steps';
import { buildFeedStates, LOADING, type ScreenState } from './screenState';

const toTransit = [press(/^Transit,/)];
const toSavedRoutes = [press('Settings'), press(/^Saved transit routes/)];
const toPlanner = [openTab('Commute'), press(/^Plan a trip/)];
const toTripEnd = [...toPlanner, press('Where to?')];
const toTrip = [...toTripEnd, press(/^Campus/)];

export const TRANSIT_STATES: ScreenState[] = [
  ...buildFeedStates('transit', toTransit),
  { name: 'transit.blizzard', query: 'scenario=blizzard', steps: toTransit },
  { name: 'transit.clear', query: 'scenario=clear', steps: toTransit },
  { name: 'transit.empty', query: 'profile=onboarded', steps: toTransit },

  { name: 'saved-routes', steps: toSavedRoutes },
  {
    name: 'saved-routes.no-match',
    steps: [...toSavedRoutes, typeText('Search routes', 'zzz')],
  },

  { name: 'trip-planner', steps: toTrip },
  {
    name: 'trip-planner.expanded',
    steps: [...toTrip, press('Expand the trip options')],
  },
  { name: 'trip-planner.empty', steps: toPlanner },
  { name: 'trip-planner.loading', query: LOADING, steps: toTrip },
  { name: 'trip-planner.failed', query: 'fail=all', steps: toTrip },
  { name: 'trip-planner.offline', query: 'network=offline', steps: toTrip },
  { name: 'trip-planner.no-key', query: 'keys=missing', steps: toPlanner },
  {
    name: 'trip-planner.longest',
    query: 'profile=long-labels&location=denied',
    steps: [...toTripEnd, press(/^Engineering/)],
  },
  { name: 'trip-end', steps: toTripEnd },
  { name: 'trip-end.denied', query: 'location=denied', steps: toTripEnd },
  { name: 'trip-departure', steps: [...toTrip, press(/^Departure time/)] },
];
