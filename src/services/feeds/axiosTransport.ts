// Sends feed requests with axios, within the time and size limits.

import axios from 'axios';
import { SECOND_MS } from '../../domain/time/durations';
import { FeedError } from './feedError';
import { type FeedTransport, MAX_RESPONSE_BYTES } from './feedTransport';

interface TransportOptions {
  /** Environment Canada asks clients to identify themselves. */
  userAgent?: string;
  timeoutMs?: number;
}

export function createAxiosTransport({
  userAgent,
  timeoutMs = 10 * SECOND_MS,
}: TransportOptions = {}): FeedTransport {
  return {
    async send(feedId, { url, query }, signal) {
      // The phone's XMLHttpRequest ignores maxContentLength and Node's timeout
      // restarts with each byte, so both limits abort the request themselves.
      const controller = new AbortController();
      let limitError: FeedError | undefined;
      const abort = (): void => controller.abort();
      const timer = setTimeout(() => {
        limitError = new FeedError(
          'network',
          `${feedId} timed out after ${timeoutMs} ms`
        );
        abort();
      }, timeoutMs);
      signal.addEventListener('abort', abort);

      try {
        const response = await axios.get<string>(url, {
          params: query,
          headers: userAgent ? { 'User-Agent': userAgent } : {},
          responseType: 'text',
          validateStatus: null,
          withCredentials: false,
          signal: controller.signal,
          onDownloadProgress({ loaded, total = 0 }) {
            if (Math.max(loaded, total) > MAX_RESPONSE_BYTES) {
              limitError = new FeedError(
                'oversized',
                `${feedId} response exceeds ${MAX_RESPONSE_BYTES} bytes`
              );
              abort();
            }
          },
        });
        return { status: response.status, body: response.data };
      } catch (error) {
        // The axios error is not kept as the cause: it holds the request URL.
        const code = axios.isAxiosError(error) ? error.code : 'unknown';
        throw (
          limitError ??
          new FeedError('network', `${feedId} request failed with code ${code}`)
        );
      } finally {
        clearTimeout(timer);
        signal.removeEventListener('abort', abort);
      }
    },
  };
}
