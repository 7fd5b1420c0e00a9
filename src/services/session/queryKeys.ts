// The React Query keys that more than one module uses.

import { hashKey } from '@tanstack/react-query';

export const USER_DATA_QUERY_KEY = ['userData'];
export const POSITION_QUERY_KEY = ['position'];
export const FEED_QUERY_KEY_PREFIX = ['feed'];

/** Serializes a feed's request parameters, for its query key and its cache row. */
export function getParamsKey(params: unknown): string {
  return hashKey([params]);
}

export function getFeedQueryKey(feedId: string, paramsKey: string): string[] {
  return [...FEED_QUERY_KEY_PREFIX, feedId, paramsKey];
}
