// Manitoba 511's part of the briefing: traffic events near the city.

import type { Disruption } from '../domain/disruptions/disruption';
import type { FeedState } from './useFeed';

export interface ProvinceDisruptions {
  disruptions: Disruption[];
  /** The feeds behind `disruptions`; they score for a driver. */
  feeds: FeedState[];
}

const NONE: ProvinceDisruptions = { disruptions: [], feeds: [] };

export function useProvinceDisruptions(): ProvinceDisruptions {
  return NONE;
}
