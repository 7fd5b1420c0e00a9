// `npm run feeds:check`: calls every live feed, or parses one saved body.

import fs from 'node:fs';
import { parseArgs } from 'node:util';
import { createAxiosTransport } from '../../src/services/feeds/axiosTransport';
import { checkLiveFeeds, saveCapture } from './checkLiveFeeds';
import { parseSavedBody } from './parseSavedBody';

async function runLiveCheck(saveDirectory: string | undefined): Promise<void> {
  if (fs.existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  const now = Date.now();
  const results = await checkLiveFeeds({
    transport: createAxiosTransport({ userAgent: 'Pegwise feed check' }),
    apiKeys: {
      transit: process.env.WINNIPEG_TRANSIT_API_KEY,
      province: process.env.MANITOBA_511_API_KEY,
    },
    now,
  });
  for (const { feedId, outcome, detail } of results) {
    console.log(`${outcome.padEnd(8)}${feedId.padEnd(27)}${detail}`);
  }
  if (saveDirectory) {
    saveCapture(saveDirectory, results, now);
  }
  process.exitCode = results.some(({ outcome }) => outcome === 'failed')
    ? 1
    : 0;
}

async function main(): Promise<void> {
  const { feed, input, now, save } = parseArgs({
    options: {
      feed: { type: 'string' },
      input: { type: 'string' },
      now: { type: 'string' },
      save: { type: 'string' },
    },
  }).values;

  if (feed === undefined && input === undefined) {
    await runLiveCheck(save);
  } else if (feed === undefined || input === undefined) {
    throw new Error('--feed and --input must be given together');
  } else {
    const text = new TextDecoder().decode(fs.readFileSync(input));
    console.log(JSON.stringify(parseSavedBody(feed, text, now)));
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
