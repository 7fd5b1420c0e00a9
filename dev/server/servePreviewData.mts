// Serves the built city database and a feed capture to the preview.

import fs from 'node:fs';
import path from 'node:path';
import { type Connect, loadEnv, type Plugin } from 'vite';
import {
  CITY_DATABASE_PATH,
  type FeedCapture,
  PREVIEW_DATA_PATH,
  type PreviewData,
} from './previewData.mts';

const CITY_DATA_DIRECTORY = 'build/city-data';
const CITY_MANIFEST_PATH = path.join(CITY_DATA_DIRECTORY, 'manifest.json');
const CAPTURE_FILE_NAME = 'capture.json';

function readCapture(directory: string): FeedCapture {
  const readText = (name: string): string =>
    fs.readFileSync(path.join(directory, name), 'utf8');
  const bodies = fs
    .readdirSync(directory)
    .filter(name => name.endsWith('.json') && name !== CAPTURE_FILE_NAME)
    .map(name => [path.basename(name, '.json'), readText(name)]);
  return {
    capturedAt: JSON.parse(readText(CAPTURE_FILE_NAME)).capturedAt,
    bodiesByFeedId: Object.fromEntries(bodies),
  };
}

function addRoutes({ middlewares }: { middlewares: Connect.Server }): void {
  const env = loadEnv('development', process.cwd(), '');
  const captureDirectory = env.FEED_CAPTURE_DIRECTORY;
  const capture = captureDirectory ? readCapture(captureDirectory) : null;

  middlewares.use(PREVIEW_DATA_PATH, (_request, response) => {
    const data: PreviewData = {
      hasCityDatabase: fs.existsSync(CITY_MANIFEST_PATH),
      capture,
      apiKeys: {
        transit: env.WINNIPEG_TRANSIT_API_KEY,
        province: env.MANITOBA_511_API_KEY,
      },
    };
    response.end(JSON.stringify(data));
  });
  middlewares.use(CITY_DATABASE_PATH, (_request, response) => {
    const { fileName } = JSON.parse(
      fs.readFileSync(CITY_MANIFEST_PATH, 'utf8')
    );
    response.end(fs.readFileSync(path.join(CITY_DATA_DIRECTORY, fileName)));
  });
}

export function servePreviewData(): Plugin {
  return {
    name: 'serve-preview-data',
    configureServer: addRoutes,
    configurePreviewServer: addRoutes,
  };
}
