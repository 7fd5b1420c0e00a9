// The React Query keys that more than one module uses.

export const USER_DATA_QUERY_KEY = ['userData'];
export const POSITION_QUERY_KEY = ['position'];
export const FEED_QUERY_KEY_PREFIX = ['feed'];

export function getFeedQueryKey(feedId: string, paramsKey: string): string[] {
  return [...FEED_QUERY_KEY_PREFIX, feedId, paramsKey];
}
