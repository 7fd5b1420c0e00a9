// Places, the place search and the place form.

import { openTab, press, typeText } from '../support/steps';
import type { ScreenState } from './screenState';

const toPlaces = [press('Places')];
const toSearch = [...toPlaces, press('Search to add a place')];
const toResults = [...toSearch, typeText('Search for a place', 'Portage')];
const toForm = [
  ...toSearch,
  typeText('Search for a place', 'The Forks'),
  press(/^The Forks/),
];

export const PLACES_STATES: ScreenState[] = [
  { name: 'places', steps: toPlaces },
  { name: 'places.empty', query: 'profile=onboarded', steps: toPlaces },
  { name: 'places.longest', query: 'profile=long-labels', steps: toPlaces },

  { name: 'place-search', steps: toResults },
  { name: 'place-search.empty', steps: toSearch },
  {
    name: 'place-search.no-match',
    steps: [...toSearch, typeText('Search for a place', 'zzzzzz')],
  },

  { name: 'place-form', steps: toForm },
  {
    name: 'place-form.errors',
    steps: [...toForm, typeText('Name', ''), press('Save')],
  },
  {
    name: 'place-form.map-point',
    steps: [openTab('Map'), press('Add a place'), press('Use this spot')],
  },
  {
    name: 'place-form.longest',
    query: 'profile=long-labels',
    steps: [...toPlaces, press(/^Grandma/)],
  },
  {
    name: 'change-address',
    steps: [...toPlaces, press(/^Campus,/), press(/Change address$/)],
  },
];
