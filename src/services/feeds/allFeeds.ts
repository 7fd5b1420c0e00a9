// Every feed, for the list of data sources and the feed check.

import { activitiesFeed } from './city/activitiesFeed';
import { closuresFeed } from './city/closuresFeed';
import { collectionCalendarFeed } from './city/collectionCalendarFeed';
import { collectionDaysFeed } from './city/collectionDaysFeed';
import { parkingBansFeed } from './city/parkingBansFeed';
import { plowShiftsFeed } from './city/plowShiftsFeed';
import { policeNewsFeed } from './city/policeNewsFeed';
import { recreationVenuesFeed } from './city/recreationVenuesFeed';
import type { FeedDefinition, FeedRecord } from './feedDefinition';
import { camerasFeed } from './province/camerasFeed';
import { highwayAdvisoriesFeed } from './province/highwayAdvisoriesFeed';
import { highwaysFeed } from './province/highwaysFeed';
import { trafficEventsFeed } from './province/trafficEventsFeed';
import { advisoriesFeed } from './transit/advisoriesFeed';
import { statusFeed } from './transit/statusFeed';
import { stopScheduleFeed } from './transit/stopScheduleFeed';
import { tripPlanFeed } from './transit/tripPlanFeed';
import { alertsFeed } from './weather/alertsFeed';
import { aqhiFeed } from './weather/aqhiFeed';
import { conditionsFeed } from './weather/conditionsFeed';

export const ALL_FEEDS: FeedDefinition<FeedRecord, unknown>[] = [
  closuresFeed,
  parkingBansFeed,
  plowShiftsFeed,
  collectionDaysFeed,
  collectionCalendarFeed,
  activitiesFeed,
  policeNewsFeed,
  recreationVenuesFeed,
  advisoriesFeed,
  statusFeed,
  stopScheduleFeed,
  tripPlanFeed,
  alertsFeed,
  aqhiFeed,
  conditionsFeed,
  camerasFeed,
  highwayAdvisoriesFeed,
  highwaysFeed,
  trafficEventsFeed,
];
