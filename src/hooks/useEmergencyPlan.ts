// Winnipeg Transit's emergency service plan, if one is in effect.

import type { ServiceStatus } from '../domain/transit/transitBriefing';
import { statusFeed } from '../services/feeds/transit/statusFeed';
import { type FeedState, useFeed } from './useFeed';

interface EmergencyPlan {
  emergencyPlan: ServiceStatus | null;
  feed: FeedState;
}

export function useEmergencyPlan(): EmergencyPlan {
  const feed = useFeed(statusFeed);
  const emergencyPlan = feed.records.find(status => status.isEmergency) ?? null;
  return { emergencyPlan, feed };
}
