// A loopback HTTP server that answers each feed with its fixture, or a fault.

import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { createAxiosTransport } from '../../src/services/feeds/axiosTransport';
import {
  type FeedTransport,
  MAX_RESPONSE_BYTES,
} from '../../src/services/feeds/feedTransport';

type Fault = (response: http.ServerResponse, validBody: string) => void;

const SHORT_TIMEOUT_MS = 30;

export const FAULTS = {
  timeout: () => undefined,
  'connection reset': response => response.socket?.resetAndDestroy(),
  'status 400': (response, body) => response.writeHead(400).end(body),
  'status 429': (response, body) => response.writeHead(429).end(body),
  'status 500': (response, body) => response.writeHead(500).end(body),
  'status 202': (response, body) => response.writeHead(202).end(body),
  'HTML with status 200': response =>
    response.end('<!doctype html><h1>Sign in to this network</h1>'),
  'truncated body': (response, body) => {
    response.writeHead(200, { 'Content-Length': Buffer.byteLength(body) });
    response.write(body.slice(0, body.length / 2), () => response.destroy());
  },
  'wrong shape': response => response.end('{"error":true,"code":"internal"}'),
  'oversized body': (response, body) =>
    response.end(body.padEnd(MAX_RESPONSE_BYTES + 1)),
} satisfies Record<string, Fault>;

export type FaultName = keyof typeof FAULTS;

export interface FeedServer {
  /** The real axios transport, with every URL moved to this server. */
  transport: FeedTransport;
  close(): void;
}

export async function startFeedServer(
  fixtureTransport: FeedTransport,
  faultByFeedId: Record<string, FaultName>
): Promise<FeedServer> {
  const server = http.createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(
      request.url ?? '',
      'http://127.0.0.1'
    );
    const [, feedId = '', providerUrl = ''] = pathname.split('/');
    const { body } = await fixtureTransport.send(
      feedId,
      {
        url: decodeURIComponent(providerUrl),
        query: Object.fromEntries(searchParams),
      },
      new AbortController().signal
    );
    const faultName = faultByFeedId[feedId];
    if (faultName) {
      FAULTS[faultName](response, body);
    } else {
      response.end(body);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    transport: {
      send(feedId, { url, query }, signal) {
        const isTimingOut = faultByFeedId[feedId] === 'timeout';
        const timeoutMs = isTimingOut ? SHORT_TIMEOUT_MS : undefined;
        const localUrl = `http://127.0.0.1:${port}/${feedId}/${encodeURIComponent(url)}`;
        return createAxiosTransport({ timeoutMs }).send(
          feedId,
          { url: localUrl, query },
          signal
        );
      },
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
