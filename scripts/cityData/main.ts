// `npm run city-data:build`: the command line of the city database builder.

import { parseArgs } from 'node:util';
import { z } from 'zod';
import { buildCityData } from './buildCityData';
import {
  createDirectoryLoader,
  createDownloadLoader,
} from './exports/exportFiles';
import { PLAUSIBLE_ROW_COUNTS } from './exports/readCitySource';
import { OUTPUT_DIRECTORY } from './outputDirectory';

const DOWNLOAD_URLS = {
  portalUrl: 'https://data.winnipeg.ca',
  gtfsUrl: 'https://gtfs.winnipegtransit.com/google_transit.zip',
};

const USAGE = `Usage: npm run city-data:build -- [options]

  --input-directory <dir>   Read saved exports instead of downloading them
  --output-directory <dir>  Default: ${OUTPUT_DIRECTORY}
  --data-date <YYYY-MM-DD>  Default: the date of the oldest export`;

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'input-directory': { type: 'string' },
      'output-directory': { type: 'string' },
      'data-date': { type: 'string' },
      help: { type: 'boolean' },
    },
  });
  const { 'input-directory': inputDirectory, 'data-date': dataDate } = values;
  if (values.help) {
    console.log(USAGE);
    return;
  }
  if (!z.iso.date().optional().safeParse(dataDate).success) {
    throw new Error(`--data-date must be YYYY-MM-DD, not "${dataDate}"`);
  }
  await buildCityData({
    loadExport:
      inputDirectory === undefined
        ? createDownloadLoader(DOWNLOAD_URLS)
        : createDirectoryLoader(inputDirectory),
    minimumRowCounts: PLAUSIBLE_ROW_COUNTS,
    outputDirectory: values['output-directory'] ?? OUTPUT_DIRECTORY,
    dataDate,
    reportProgress: console.log,
  });
}

main().catch((error: Error) => {
  console.error(`City database not built. ${error.message}`);
  process.exitCode = 1;
});
