// Joins the feeds and the saved places into the Map tab's items.

import { useMemo } from 'react';
import { useDisruptions } from '../context/DisruptionsContext';
import { buildMapItems, type MapItem } from '../domain/map/mapItem';
import type { MapLayer } from '../domain/preferences';
import { closuresFeed } from '../services/feeds/city/closuresFeed';
import { camerasFeed } from '../services/feeds/province/camerasFeed';
import { type FeedState, useFeed } from './useFeed';
import { usePlaces, usePreferences } from './useUserData';

export type FeedsByLayer = Record<MapLayer, FeedState[]>;

interface MapItems {
  /** Of every layer, whether it is shown or not. */
  items: MapItem[];
  feedsByLayer: FeedsByLayer;
}

export function useMapItems(): MapItems {
  const { ranked, majorEvents: events, feedsByCategory } = useDisruptions();
  const places = usePlaces();
  const { homePlaceId } = usePreferences();
  const closures = useFeed(closuresFeed);
  const cameraFeed = useFeed(camerasFeed);
  const cameras = cameraFeed.records;

  const items = useMemo(
    () => buildMapItems({ ranked, cameras, events, places, homePlaceId }),
    [cameras, events, homePlaceId, places, ranked]
  );
  return {
    items,
    feedsByLayer: {
      closures: feedsByCategory.roads,
      reroutes: feedsByCategory.transit,
      cameras: [cameraFeed],
      events: [closures],
      places: [],
    },
  };
}
