// The civic address nearest to a point.

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '../context/DependenciesContext';
import type { Coordinates } from '../domain/geometry/coordinates';
import type { GazetteerResult } from '../domain/places/place';
import { findNearestAddress } from '../services/cityDatabase/gazetteer';

export function useNearestAddress({
  lat,
  lon,
}: Coordinates): UseQueryResult<GazetteerResult | null> {
  const { cityDatabase } = useDependencies();
  return useQuery({
    queryKey: ['nearestAddress', lat, lon],
    queryFn: () => findNearestAddress(cityDatabase, { lat, lon }),
  });
}
