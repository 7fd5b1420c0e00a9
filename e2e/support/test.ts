// Playwright's `test`, failing on any console error, uncaught exception or
// request to another host.

import { test as baseTest, expect } from '@playwright/test';

/** The service worker in dev/public answers the second without the network. */
const LOCAL_HOSTNAMES = ['127.0.0.1', 'demo.pegwise.invalid'];

export const test = baseTest.extend({
  async context({ context }, runTest) {
    const faults: string[] = [];
    context.on('console', message => {
      if (message.type() === 'error') {
        faults.push(`Console error: ${message.text()}`);
      }
    });
    context.on('weberror', webError => {
      faults.push(`Uncaught exception: ${webError.error().stack}`);
    });
    context.on('request', request => {
      const { hostname } = new URL(request.url());
      if (hostname !== '' && !LOCAL_HOSTNAMES.includes(hostname)) {
        faults.push(`External request: ${request.url()}`);
      }
    });
    await runTest(context);
    expect(faults).toEqual([]);
  },
});
