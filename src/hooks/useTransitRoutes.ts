// The routes of the bundled transit network.

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '../context/DependenciesContext';
import type { TransitRoute } from '../domain/transit/transitNetwork';
import { listTransitRoutes } from '../services/cityDatabase/transitNetwork';

export function useTransitRoutes(): UseQueryResult<TransitRoute[]> {
  const { cityDatabase } = useDependencies();
  return useQuery({
    queryKey: ['transitRoutes'],
    queryFn: () => listTransitRoutes(cityDatabase),
  });
}
