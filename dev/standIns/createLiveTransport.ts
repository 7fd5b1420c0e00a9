// The app's real transport, pointed at the preview server's proxy routes.

import { createAxiosTransport } from '../../src/services/feeds/axiosTransport';
import type { FeedTransport } from '../../src/services/feeds/feedTransport';
import { toProxyPath } from '../server/liveFeeds.mts';

export function createLiveTransport(): FeedTransport {
  const transport = createAxiosTransport();
  return {
    send: (feedId, request, signal) =>
      transport.send(
        feedId,
        { ...request, url: toProxyPath(request.url) },
        signal
      ),
  };
}
