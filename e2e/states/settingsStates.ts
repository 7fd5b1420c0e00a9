// Collection, Settings and Data sources.

import { openTab, press, type Step } from '../support/steps';
import { buildFeedStates, type ScreenState } from './screenState';

const toCollection = [openTab('Collection')];
const toSettings = [press('Settings')];
const toDataSources = [...toSettings, press(/^Data sources/)];
const confirmDeletion: Step = page =>
  page.getByRole('dialog').getByRole('button', { name: 'Delete all' }).click();
const toErasure = [...toSettings, press('Delete all my data'), confirmDeletion];

export const SETTINGS_STATES: ScreenState[] = [
  ...buildFeedStates('collection', toCollection, 'notifications=granted'),
  { name: 'collection.summer', query: 'scenario=summer', steps: toCollection },
  {
    name: 'collection.holiday',
    query: 'now=2026-11-09T14:00:00Z',
    steps: toCollection,
  },
  { name: 'collection.empty', query: 'profile=onboarded', steps: toCollection },
  {
    name: 'collection.denied',
    query: 'notifications=denied',
    steps: toCollection,
  },
  {
    name: 'collection.longest',
    query: 'profile=long-labels',
    steps: toCollection,
  },
  {
    name: 'collection.tomorrow',
    query: 'scenario=summer&now=2027-07-13T14:00:00Z',
    steps: toCollection,
  },
  {
    name: 'home-search',
    query: 'profile=onboarded',
    steps: [...toCollection, press('Set your home')],
  },
  { name: 'reminder-time', steps: [...toCollection, press(/^Reminder time/)] },

  { name: 'settings', steps: toSettings },
  { name: 'settings.empty', query: 'profile=onboarded', steps: toSettings },
  {
    name: 'settings.denied',
    query: 'location=denied&notifications=denied',
    steps: toSettings,
  },
  { name: 'erase.pending', query: 'fault=erase-pending', steps: toErasure },
  { name: 'erase.failed', query: 'fault=erase', steps: toErasure },
  { name: 'data-sources', steps: toDataSources },
  { name: 'data-sources.failed', query: 'fail=all', steps: toDataSources },
  { name: 'data-sources.no-key', query: 'keys=missing', steps: toDataSources },
];
