// The geometry of an itinerary, read from the city database.

import { skipToken, useQuery } from '@tanstack/react-query';
import { useDependencies } from '../context/DependenciesContext';
import type { Itinerary } from '../domain/transit/itinerary';
import {
  buildItineraryLines,
  type ItineraryLine,
} from '../services/cityDatabase/itineraryLines';

export function useItineraryLines(
  itinerary: Itinerary | undefined
): ItineraryLine[] {
  const { cityDatabase } = useDependencies();
  const { data } = useQuery({
    queryKey: ['itineraryLines', itinerary],
    queryFn: itinerary
      ? () => buildItineraryLines(cityDatabase, itinerary)
      : skipToken,
    gcTime: 0,
  });
  return data ?? [];
}
