// Highways, cameras, events, kids activities and police news.

import { press } from '../support/steps';
import { buildFeedStates, type ScreenState } from './screenState';

const toHighways = [press('See all: Highways in & out')];
const toHighway = [press(/^Highway 1, West/)];
const toCamera = [...toHighway, press(/^Hwy 1 at Headingley/)];
const toEvents = [press('See all: Events')];

export const PROVINCE_STATES: ScreenState[] = [
  ...buildFeedStates('highways', toHighways),
  { name: 'highways.blizzard', query: 'scenario=blizzard', steps: toHighways },
  { name: 'highway', steps: toHighway },
  { name: 'highway.blizzard', query: 'scenario=blizzard', steps: toHighway },
  { name: 'camera', steps: toCamera },
  { name: 'camera.failed', query: 'fault=camera', steps: toCamera },

  ...buildFeedStates('events', toEvents),
  { name: 'events.clear', query: 'scenario=clear', steps: toEvents },
  ...buildFeedStates('kids-activities', [press('See all: Kids activities')]),
  ...buildFeedStates('police-news', [press('See all: Police news')]),
];
