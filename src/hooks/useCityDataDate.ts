// The date of the exports that the bundled city database was built from.

import { useQuery } from '@tanstack/react-query';
import { useDependencies } from '../context/DependenciesContext';
import type { CalendarDate } from '../domain/time/winnipegTime';
import { getCityDataDate } from '../services/cityDatabase/cityMetadata';

export function useCityDataDate(): CalendarDate | undefined {
  const { cityDatabase } = useDependencies();
  return useQuery({
    queryKey: ['cityDataDate'],
    queryFn: () => getCityDataDate(cityDatabase),
  }).data;
}
