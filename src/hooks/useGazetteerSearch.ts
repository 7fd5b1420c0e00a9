// Searches the city database as the user types.

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDependencies } from '../context/DependenciesContext';
import { MAX_QUERY_LENGTH } from '../domain/gazetteer/addressQuery';
import type { Coordinates } from '../domain/geometry/coordinates';
import type { GazetteerResult } from '../domain/places/place';
import { searchGazetteer } from '../services/cityDatabase/gazetteer';
import type { SqlReader } from '../services/storage/sqlDatabase';

export type GazetteerSearch =
  | { status: 'idle' | 'too_long' | 'no_match' }
  | { status: 'matched'; results: GazetteerResult[] }
  | { status: 'failed'; retry(): void };

async function runSearch(
  database: SqlReader,
  query: string,
  near: Coordinates
): Promise<GazetteerSearch> {
  if (query === '') {
    return { status: 'idle' };
  }
  if (query.length > MAX_QUERY_LENGTH) {
    return { status: 'too_long' };
  }
  const results = await searchGazetteer(database, query, { near });
  return results.length > 0
    ? { status: 'matched', results }
    : { status: 'no_match' };
}

/** Returns the previous outcome until the search for `text` has finished. */
export function useGazetteerSearch(
  text: string,
  { lat, lon }: Coordinates
): GazetteerSearch {
  const { cityDatabase } = useDependencies();
  const query = text.trim();
  const { data, isError, refetch } = useQuery({
    queryKey: ['gazetteer', query, lat, lon],
    queryFn: () => runSearch(cityDatabase, query, { lat, lon }),
    placeholderData: keepPreviousData,
    // One entry per keystroke would otherwise stay for the whole session.
    gcTime: 0,
  });
  return isError
    ? { status: 'failed', retry: refetch }
    : (data ?? { status: 'idle' });
}
