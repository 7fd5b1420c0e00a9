// A costly query that starts only while its screen is focused. Unlike one
// enabled by `useIsFocused`, it does not render its screen again on navigation.

import { useFocusEffect, useNavigation } from '@react-navigation/native';
import {
  type QueryFunction,
  type QueryKey,
  type SkipToken,
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

interface Options<Data> {
  queryKey: QueryKey;
  queryFn: QueryFunction<Data> | SkipToken;
}

export function useFocusedQuery<Data>(
  options: Options<Data>
): UseQueryResult<Data> {
  const navigation = useNavigation();
  const query = useQuery({ ...options, enabled: () => navigation.isFocused() });
  const { data, refetch } = query;
  const needsData = options.queryFn !== skipToken && data === undefined;

  // React Query does not notice when the result of `enabled` changes.
  useFocusEffect(
    useCallback(() => {
      if (needsData) {
        refetch({ cancelRefetch: false });
      }
    }, [needsData, refetch])
  );

  return query;
}
