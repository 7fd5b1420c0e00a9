// What the transit card and its detail list show.

import partition from 'lodash-es/partition';
import { useDisruptions } from '../context/DisruptionsContext';
import { useNow } from '../context/NowContext';
import type { RankedDisruption } from '../domain/disruptions/disruption';
import { isSourceCurrent } from '../domain/evidence';
import {
  concernsRider,
  type TransitFacts,
} from '../domain/transit/transitBriefing';
import { advisoriesFeed } from '../services/feeds/transit/advisoriesFeed';
import { useEmergencyPlan } from './useEmergencyPlan';
import { type FeedState, useFeed } from './useFeed';
import { useRouteDelays } from './useRouteDelays';
import { usePreferences } from './useUserData';

export interface TransitBriefing extends Omit<TransitFacts, 'disruptions'> {
  /** On saved routes, then those that name no route; each nearest first. */
  riderItems: RankedDisruption[];
  otherItems: RankedDisruption[];
  /** The sampled routes, if a current sample found no delay on any of them. */
  undelayedRouteIds: string[];
  advisoriesFeed: FeedState;
  /** Every feed in use, with `advisoriesFeed` first. */
  feeds: FeedState[];
}

export function useTransitBriefing(): TransitBriefing {
  const now = useNow();
  const { savedRouteIds } = usePreferences();
  const { ranked } = useDisruptions();
  const advisories = useFeed(advisoriesFeed);
  const routeDelays = useRouteDelays();
  const { emergencyPlan, feed: serviceStatus } = useEmergencyPlan();

  const [riderItems, otherItems] = partition(
    ranked.filter(item => item.disruption.source === 'transit'),
    item => concernsRider(item.disruption, savedRouteIds)
  );
  // The provider calls its estimates unreliable during an emergency plan.
  const isUndelayed =
    routeDelays.feed !== null &&
    isSourceCurrent(routeDelays.feed, now) &&
    routeDelays.delays.length === 0 &&
    !emergencyPlan;

  return {
    savedRouteIds,
    emergencyPlan,
    riderItems: partition(
      riderItems,
      item => item.disruption.routeIds.length > 0
    ).flat(),
    otherItems,
    undelayedRouteIds: isUndelayed ? routeDelays.sampledRouteIds : [],
    unsampledRouteIds: routeDelays.unsampledRouteIds,
    advisoriesFeed: advisories,
    feeds: [advisories, routeDelays.feed, serviceStatus].filter(
      feed => feed !== null
    ),
  };
}
