// The live scenario's routes to the providers. Several providers send no CORS
// headers, so the preview's server forwards requests to these hosts only.

import type { ProxyOptions } from 'vite';

const PROVIDER_HOSTS = [
  'api.weather.gc.ca',
  'api.winnipegtransit.com',
  'data.winnipeg.ca',
  'myutility.winnipeg.ca',
  'www.manitoba511.ca',
  'www.winnipeg.ca',
];

export function toProxyPath(url: string): string {
  return url.replace('https://', '/preview/live/');
}

export const LIVE_FEED_PROXIES: Record<string, ProxyOptions> =
  Object.fromEntries(
    PROVIDER_HOSTS.map(host => {
      const target = `https://${host}`;
      const prefix = toProxyPath(target);
      const rewrite = (path: string): string => path.slice(prefix.length);
      return [`${prefix}/`, { target, changeOrigin: true, rewrite }];
    })
  );
