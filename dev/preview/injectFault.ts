// Makes one stand-in fail, to reach the states that no other setting shows.

import { policeNewsFeed } from '../../src/services/feeds/city/policeNewsFeed';
import {
  createSnapshot,
  REFRESH_INTERVAL_MS,
} from '../../src/services/feeds/feedSnapshot';
import { camerasFeed } from '../../src/services/feeds/province/camerasFeed';
import { getParamsKey } from '../../src/services/session/queryKeys';
import { saveCachedFeed } from '../../src/services/storage/feedCacheRepository';
import { buildCamerasBody } from '../fixtures/cameraFixtures';
import type { StandIns } from '../standIns/createStandIns';
import type { PreviewSettings } from './previewSettings';

function FailingMapRenderer(): never {
  throw new Error('MapRenderer is set to fail by fault=screen');
}

/** Caches a release without a title, which the news card cannot render. */
function cacheMalformedNews({ clock, userDatabase }: StandIns): Promise<void> {
  const snapshot = createSnapshot(
    { records: [{ id: 'malformed' }], rejectedCount: 0 },
    undefined,
    clock.now()
  );
  return saveCachedFeed(
    userDatabase,
    { feedId: policeNewsFeed.id, paramsKey: getParamsKey(undefined), snapshot },
    clock.now() + REFRESH_INTERVAL_MS
  );
}

export async function injectFault(
  standIns: StandIns,
  fault: PreviewSettings['fault']
): Promise<void> {
  const { feedTransport, userDatabase } = standIns;
  switch (fault) {
    case 'erase':
      userDatabase.deleteFile = () =>
        Promise.reject(new Error('deleteFile is set to fail by fault=erase'));
      break;
    case 'erase-pending':
      userDatabase.deleteFile = () => new Promise(() => undefined);
      break;
    case 'camera':
      // An out-of-range port fails to load without sending a request.
      feedTransport.fixtures[camerasFeed.id] = context =>
        JSON.stringify(buildCamerasBody(context)).replaceAll(
          '.invalid/',
          '.invalid:99999/'
        );
      break;
    case 'card':
      await cacheMalformedNews(standIns);
      break;
    case 'screen':
      standIns.MapRenderer = FailingMapRenderer;
      break;
  }
}
