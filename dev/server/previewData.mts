// What the preview's server tells the page about this machine.

import type { ApiKeys } from '../../src/services/feeds/providers';

export const PREVIEW_DATA_PATH = '/preview/data.json';
export const CITY_DATABASE_PATH = '/preview/city.db';

export interface FeedCapture {
  /** The clock to replay the capture at. */
  capturedAt: string;
  bodiesByFeedId: Record<string, string>;
}

export interface PreviewData {
  hasCityDatabase: boolean;
  /** Set when FEED_CAPTURE_DIRECTORY names a replay directory. */
  capture: FeedCapture | null;
  /** The keys of .env, for the live feeds scenario. */
  apiKeys: ApiKeys;
}
