// The status of the highways in and out of the city, from three feeds.

import sortBy from 'lodash-es/sortBy';
import { useMemo } from 'react';
import { useNow } from '../context/NowContext';
import { isImminent } from '../domain/disruptions/relevance';
import { isSourceCurrent } from '../domain/evidence';
import {
  buildCorridorRoad,
  type CorridorRoad,
  findWorst,
  selectPerimeterClosures,
} from '../domain/highways/corridorReport';
import { CORRIDORS } from '../domain/highways/highway';
import type { CorridorFinding } from '../domain/highways/summarizeHighways';
import type {
  HighwayAdvisory,
  TrafficEvent,
} from '../domain/highways/trafficEvent';
import { highwayAdvisoriesFeed } from '../services/feeds/province/highwayAdvisoriesFeed';
import { highwaysFeed } from '../services/feeds/province/highwaysFeed';
import { trafficEventsFeed } from '../services/feeds/province/trafficEventsFeed';
import { type FeedState, useFeed } from './useFeed';

export interface Highways {
  corridors: (CorridorRoad & CorridorFinding)[];
  perimeterClosures: TrafficEvent[];
  /** In effect or starting within 12 hours, the important ones first. */
  advisories: HighwayAdvisory[];
  /** True when the conditions and the closures are both current. */
  isConfirmed: boolean;
  conditionsFeed: FeedState;
  eventsFeed: FeedState;
  advisoriesFeed: FeedState;
}

export function useHighways(): Highways {
  const now = useNow();
  const conditionsFeed = useFeed(highwaysFeed);
  const eventsFeed = useFeed(trafficEventsFeed);
  const advisoriesFeed = useFeed(highwayAdvisoriesFeed);

  // Measuring is the costly step, so it does not run as the minutes pass.
  const roads = useMemo(
    () =>
      CORRIDORS.map(corridor =>
        buildCorridorRoad(corridor, conditionsFeed.records, eventsFeed.records)
      ),
    [conditionsFeed.records, eventsFeed.records]
  );
  const isConfirmed =
    isSourceCurrent(conditionsFeed, now) && isSourceCurrent(eventsFeed, now);

  return {
    corridors: roads.map(road => ({
      ...road,
      ...findWorst(road, isConfirmed, now),
    })),
    perimeterClosures: selectPerimeterClosures(eventsFeed.records, now),
    advisories: sortBy(
      advisoriesFeed.records.filter(advisory => isImminent(advisory, now)),
      advisory => !advisory.isImportant
    ),
    isConfirmed,
    conditionsFeed,
    eventsFeed,
    advisoriesFeed,
  };
}
