// The boundary between the feeds and HTTP.

export const MAX_RESPONSE_BYTES = 20 * 1024 * 1024;

export interface FeedRequest {
  url: string;
  /** Unencoded query parameters. */
  query?: Record<string, string>;
}

export interface FeedResponse {
  status: number;
  body: string;
}

export interface FeedTransport {
  /** Resolves for any HTTP status; rejects with a FeedError otherwise. */
  send(
    feedId: string,
    request: FeedRequest,
    signal: AbortSignal
  ): Promise<FeedResponse>;
}
