// Commute Scan, the commute form and the route map.

import { openTab, press } from '../support/steps';
import { buildFeedStates, type ScreenState } from './screenState';

const toScan = [openTab('Commute')];
const toForm = [...toScan, press('Add a commute')];
const toEditForm = [...toScan, press(/^Edit /)];

export const COMMUTE_STATES: ScreenState[] = [
  ...buildFeedStates('commute', toScan),
  { name: 'commute.summer', query: 'scenario=summer', steps: toScan },
  { name: 'commute.clear', query: 'scenario=clear', steps: toScan },
  { name: 'commute.empty', query: 'profile=onboarded', steps: toScan },
  { name: 'commute.no-key', query: 'keys=missing', steps: toScan },
  { name: 'commute.longest', query: 'profile=long-labels', steps: toScan },
  {
    name: 'commute-map',
    steps: [...toScan, press('Open the map of Ride to the gym')],
  },

  { name: 'commute-form', steps: toForm },
  { name: 'commute-form.errors', steps: [...toForm, press('Save commute')] },
  {
    name: 'commute-form.longest',
    query: 'profile=long-labels',
    steps: toEditForm,
  },
  { name: 'commute-place-sheet', steps: [...toForm, press(/^To: /)] },
  {
    name: 'commute-place-sheet.longest',
    query: 'profile=long-labels',
    steps: [...toForm, press(/^To: /)],
  },
];
