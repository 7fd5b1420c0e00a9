// Every feed, for the list of data sources and the feed check.

import { closuresFeed } from './city/closuresFeed';
import { parkingBansFeed } from './city/parkingBansFeed';
import { plowShiftsFeed } from './city/plowShiftsFeed';
import type { FeedDefinition, FeedRecord } from './feedDefinition';
import { advisoriesFeed } from './transit/advisoriesFeed';
import { alertsFeed } from './weather/alertsFeed';
import { aqhiFeed } from './weather/aqhiFeed';
import { conditionsFeed } from './weather/conditionsFeed';

export const ALL_FEEDS: FeedDefinition<FeedRecord, unknown>[] = [
  closuresFeed,
  parkingBansFeed,
  plowShiftsFeed,
  advisoriesFeed,
  conditionsFeed,
  alertsFeed,
  aqhiFeed,
];
