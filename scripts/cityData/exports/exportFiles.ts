// Obtains the official exports, by download or from a directory.

import fs from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import axios from 'axios';
import {
  type CalendarDate,
  toCalendarDate,
} from '../../../src/domain/time/winnipegTime';

export const GTFS_FILE_NAME = 'google_transit.zip';

export interface ExportFile {
  /** The path or URL, for error messages. */
  location: string;
  bytes: Buffer;
  /** The date of the download, or the file's modification date. */
  date: CalendarDate;
}

/** `fileName` is GTFS_FILE_NAME or "<dataset id>.csv". */
export type ExportLoader = (fileName: string) => Promise<ExportFile>;

export interface DownloadUrls {
  portalUrl: string;
  gtfsUrl: string;
}

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Runs `operation`, and prefixes the message of any error with `location`. */
export async function withErrorLocation<Result>(
  location: string,
  operation: () => Result | Promise<Result>
): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    const message = cause instanceof Error ? cause.message : cause;
    throw new Error(`${location}: ${message}`, { cause });
  }
}

export function createDirectoryLoader(inputDirectory: string): ExportLoader {
  return async fileName => {
    const candidates = [fileName, `${fileName}.gz`];
    const [location, duplicate] = candidates
      .map(name => path.join(inputDirectory, name))
      .filter(filePath => fs.existsSync(filePath));
    if (!location) {
      throw new Error(`${inputDirectory} has no ${candidates.join(' or ')}`);
    }
    if (duplicate) {
      throw new Error(`${location} and ${duplicate} both exist; remove one`);
    }
    return withErrorLocation(location, () => {
      const content = fs.readFileSync(location);
      return {
        location,
        bytes: location.endsWith('.gz') ? gunzipSync(content) : content,
        date: toCalendarDate(fs.statSync(location).mtime.getTime()),
      };
    });
  };
}

export function createDownloadLoader(urls: DownloadUrls): ExportLoader {
  return fileName => {
    const datasetId = path.basename(fileName, '.csv');
    const location =
      fileName === GTFS_FILE_NAME
        ? urls.gtfsUrl
        : `${urls.portalUrl}/api/views/${datasetId}/rows.csv?accessType=DOWNLOAD`;
    return withErrorLocation(location, async () => {
      const response = await axios.get<ArrayBuffer>(location, {
        responseType: 'arraybuffer',
        timeout: DOWNLOAD_TIMEOUT_MS,
      });
      return {
        location,
        bytes: Buffer.from(response.data),
        date: toCalendarDate(Date.now()),
      };
    });
  };
}
