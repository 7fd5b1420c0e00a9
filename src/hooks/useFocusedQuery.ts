// A costly query that starts only while its screen is focused. Unlike one
// enabled by `useIsFocused`, it does not render its screen again on navigation.

import { useFocusEffect, useNavigation } from '@react-navigation/native';
import {
  type QueryFunction,
  type SkipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { useSession } from '../context/SessionContext';

interface Options<Data> {
  queryKey: [name: string, ...inputs: unknown[]];
  queryFn: QueryFunction<Data> | SkipToken;
}

export function useFocusedQuery<Data>(
  options: Options<Data>
): UseQueryResult<Data> {
  const navigation = useNavigation();
  const { queryClient } = useSession();
  const [name] = options.queryKey;

  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries(
        {
          queryKey: [name],
          type: 'active',
          predicate: query => query.state.data === undefined,
        },
        { cancelRefetch: false }
      );
    }, [name, queryClient])
  );

  return useQuery({ ...options, enabled: () => navigation.isFocused() });
}
