// Assembles the preview's dependencies from its settings and server data.

import mapValues from 'lodash-es/mapValues';
import initSqlJs, { type SqlJsStatic } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { OfflineMap } from '../../src/components/map/OfflineMap';
import type { AppDependencies } from '../../src/services/appDependencies';
import { getCityDataDate } from '../../src/services/cityDatabase/cityMetadata';
import type { SqlReader } from '../../src/services/storage/sqlDatabase';
import { createDemoCityDatabase } from '../demoCity/demoCityDatabase';
import { SCENARIOS } from '../fixtures/fixture';
import { loadFixtureNetwork } from '../fixtures/fixtureNetwork';
import {
  CITY_DATABASE_PATH,
  PREVIEW_DATA_PATH,
  type PreviewData,
} from '../server/previewData.mts';
import { createLiveTransport } from '../standIns/createLiveTransport';
import { createStandIns, type StandIns } from '../standIns/createStandIns';
import { wrapSqlJsDatabase } from '../standIns/sqlJsDatabase';
import { browserConfirmationDialog, browserLinkOpener } from './browserDialogs';
import { injectFault } from './injectFault';
import { type PreviewSettings, resolvePosition } from './previewSettings';
import { openPreviewStorage } from './previewStorage';
import { seedProfile } from './seedProfile';

export interface Preview {
  dependencies: AppDependencies;
  standIns: StandIns;
  /** Says which city data and feeds the preview has. */
  description: string;
}

async function fetchBuiltCity(sqlJs: SqlJsStatic): Promise<SqlReader> {
  const bytes = await (await fetch(CITY_DATABASE_PATH)).arrayBuffer();
  return wrapSqlJsDatabase(new sqlJs.Database(new Uint8Array(bytes)));
}

/** sql.js blocks the current frame; a phone's SQLite replies in a later task. */
function deferReplies(database: SqlReader): SqlReader {
  return {
    async queryRows(sql, parameters) {
      await new Promise(resolve => setTimeout(resolve));
      return database.queryRows(sql, parameters);
    },
  };
}

/** Applies the settings that can change while the app runs. */
export function applySettings(
  standIns: StandIns,
  settings: PreviewSettings
): void {
  const { feedTransport, locationProvider } = standIns;
  feedTransport.latencyMs = settings.latency;
  feedTransport.failingFeedIds =
    settings.fail === 'all'
      ? Object.keys(feedTransport.fixtures)
      : settings.fail.split(',');
  locationProvider.state = settings.location;
  locationProvider.position = resolvePosition(settings.position);
  standIns.networkMonitor.setOnline(settings.network === 'online');
}

export async function createPreview(
  settings: PreviewSettings
): Promise<Preview> {
  const [sqlJs, { apiKeys, capture, hasCityDatabase }] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    fetch(PREVIEW_DATA_PATH).then<PreviewData>(response => response.json()),
  ]);
  const isBuiltCity = hasCityDatabase && settings.city === 'built';
  const cityDatabase = deferReplies(
    isBuiltCity ? await fetchBuiltCity(sqlJs) : createDemoCityDatabase(sqlJs)
  );

  // Loaded before the app starts, since it is the work of Transit's server.
  await loadFixtureNetwork(cityDatabase);

  const isLive = settings.scenario === 'live';
  const scenario = settings.scenario === 'live' ? 'clear' : settings.scenario;
  const startAt =
    settings.now ?? capture?.capturedAt ?? SCENARIOS[scenario].startAt;
  const storage = await openPreviewStorage(sqlJs, {
    timelineKey: [settings.scenario, startAt, isBuiltCity].join(),
    startInstant: isLive ? Date.now() : Date.parse(startAt),
    profile: settings.profile,
  });

  const standIns = createStandIns({ scenario, cityDatabase, ...storage });
  if (capture) {
    standIns.feedTransport.fixtures = mapValues(
      capture.bodiesByFeedId,
      body => () => body
    );
  }
  standIns.reminderScheduler.permissionStatus = settings.notifications;
  applySettings(standIns, settings);
  if (settings.profile) {
    await seedProfile(standIns, settings);
  }
  await injectFault(standIns, settings.fault);

  const cityText = isBuiltCity
    ? `the full city, dated ${await getCityDataDate(cityDatabase)}`
    : 'the small demo city';
  const captureText = capture
    ? ` Replaying a capture of ${capture.capturedAt}.`
    : '';
  return {
    standIns,
    description: `City data: ${cityText}.${captureText}`,
    dependencies: {
      ...standIns,
      ...(isLive && { apiKeys, feedTransport: createLiveTransport() }),
      ...(settings.keys === 'missing' && { apiKeys: {} }),
      ...(settings.map === 'offline' && { MapRenderer: OfflineMap }),
      confirmationDialog: browserConfirmationDialog,
      linkOpener: browserLinkOpener,
      useFontScale: () => Number(settings.textScale),
    },
  };
}
