// Closures & Delays, a disruption's details, and the map with its sheets.

import { openTab, press } from '../support/steps';
import { buildFeedStates, type ScreenState } from './screenState';

const toClosures = [openTab('Closures')];
const toMap = [openTab('Map')];

export const MAP_STATES: ScreenState[] = [
  ...buildFeedStates('closures', toClosures),
  { name: 'closures.summer', query: 'scenario=summer', steps: toClosures },
  {
    name: 'closures.transit',
    steps: [...toClosures, press(/^Transit/, 'radio')],
  },
  {
    name: 'closures.empty',
    query: 'scenario=clear',
    steps: [...toClosures, press(/^Parking/, 'radio')],
  },
  {
    name: 'closures.no-key',
    query: 'keys=missing',
    steps: [...toClosures, press(/^Transit/, 'radio')],
  },
  { name: 'closures.denied', query: 'location=denied', steps: toClosures },

  { name: 'detail', steps: [press(/^Langside St,/)] },
  {
    name: 'detail.transit',
    query: 'mode=transit',
    steps: [press(/^Route F8/)],
  },

  ...buildFeedStates('map', toMap),
  { name: 'map.summer', query: 'scenario=summer', steps: toMap },
  { name: 'map.longest', query: 'profile=long-labels', steps: toMap },
  {
    name: 'map.denied',
    query: 'location=denied',
    steps: [...toMap, press('Show my location')],
  },
  {
    name: 'map-item',
    steps: [...toMap, press(/^List/), press(/^Langside St,.*570 m/)],
  },
  {
    name: 'map-item.longest',
    query: 'profile=long-labels',
    steps: [...toMap, press(/^Grandma.*, saved place/)],
  },
  { name: 'map-list', steps: [...toMap, press(/^List/)] },
  { name: 'map-layers', steps: [...toMap, press('Map layers')] },
  {
    name: 'map-layers.no-key',
    query: 'keys=missing',
    steps: [...toMap, press('Map layers')],
  },
  { name: 'map-point-picker', steps: [...toMap, press('Add a place')] },
];
