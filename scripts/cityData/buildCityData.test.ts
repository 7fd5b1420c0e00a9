/** @jest-environment node */

import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import mapValues from 'lodash-es/mapValues';
import initSqlJs from 'sql.js';
import { wrapSqlJsDatabase } from '../../dev/standIns/sqlJsDatabase';
import { getCityDataDate } from '../../src/services/cityDatabase/cityMetadata';
import { searchGazetteer } from '../../src/services/cityDatabase/gazetteer';
import { buildCityData } from './buildCityData';
import {
  createDirectoryLoader,
  createDownloadLoader,
} from './exports/exportFiles';
import { PLAUSIBLE_ROW_COUNTS } from './exports/readCitySource';

const AREA =
  '"MULTIPOLYGON (((-97.3 49.7, -96.9 49.7, -96.9 50, -97.3 49.7)))"';
const INTERVAL_HEADER =
  'Street Name,Street Qualifier,Begin Measure,End Measure';
const INTERVAL = 'Main St,A,0,"1,100.5"';
const GTFS_TABLES = {
  'routes.txt': 'route_id,route_long_name,route_color\n18,Main,336699',
  'stops.txt':
    'stop_id,stop_name,stop_lat,stop_lon\n1,South,49.89,-97.14\n2,North,49.9,-97.14',
  'trips.txt':
    'route_id,trip_id,trip_headsign,direction_id,shape_id\n18,t,North,0,s',
  'stop_times.txt': 'trip_id,stop_id,stop_sequence\nt,1,1\nt,2,2',
  'shapes.txt':
    'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\ns,49.89,-97.14,1\ns,49.9,-97.14,2',
};
const ADDRESSES =
  'Street Number,Street Number Suffix,Street Name,Street Type,Street Direction,Neighbourhood,Point,Plow Zone\n' +
  '510,,MAIN,ST,,Civic Centre,POINT (-97.14 49.9),C\n';
const EXPORTS = {
  '2nyq-f444.csv': `the_geom\n${AREA}`,
  '39ur-higg.csv': `Plow Zone,the_geom\nC,${AREA}`,
  'jwfi-vjqw.csv': `${INTERVAL_HEADER},Location\n${INTERVAL},"MULTILINESTRING ((-97.14 49.89, -97.14 49.9))"`,
  'sr8r-ehr3.csv': `${INTERVAL_HEADER},Street Class,Oneway\n${INTERVAL},Arterial,0`,
  'j5wn-5wz7.csv': `${INTERVAL_HEADER},Speed Limit\n${INTERVAL},50`,
  'cam2-ii3u.csv': ADDRESSES,
  'google_transit.zip': zipSync(
    mapValues(GTFS_TABLES, text => Buffer.from(text))
  ),
};

let inputDirectory;
let outputDirectory;

beforeEach(() => {
  inputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'city-data-'));
  outputDirectory = path.join(inputDirectory, 'output');
  Object.entries(EXPORTS).forEach(([name, content]) =>
    writeInput(name, content)
  );
});

afterEach(() => fs.rmSync(inputDirectory, { recursive: true }));

function writeInput(name, content) {
  fs.writeFileSync(path.join(inputDirectory, name), content);
}

function runBuild(overrides = {}) {
  return buildCityData({
    loadExport: createDirectoryLoader(inputDirectory),
    minimumRowCounts: mapValues(PLAUSIBLE_ROW_COUNTS, () => 1),
    outputDirectory,
    reportProgress: () => {},
    ...overrides,
  });
}

function readDatabaseFileName() {
  const manifestPath = path.join(outputDirectory, 'manifest.json');
  return JSON.parse(fs.readFileSync(manifestPath, 'utf8')).fileName;
}

async function openOutput() {
  const { Database } = await initSqlJs();
  const bytes = fs.readFileSync(
    path.join(outputDirectory, readDatabaseFileName())
  );
  return wrapSqlJsDatabase(new Database(bytes));
}

async function findFirstLabel(query) {
  return (await searchGazetteer(await openOutput(), query))[0]?.label;
}

describe('saved exports', () => {
  test('a gzipped export is read', async () => {
    fs.rmSync(path.join(inputDirectory, 'cam2-ii3u.csv'));
    writeInput('cam2-ii3u.csv.gz', gzipSync(ADDRESSES));

    await runBuild();

    expect(await findFirstLabel('510 main')).toBe('510 Main St');
  });

  test('the data date is that of the oldest export', async () => {
    const savedAt = new Date('2026-09-19T17:00Z');
    fs.utimesSync(path.join(inputDirectory, 'jwfi-vjqw.csv'), savedAt, savedAt);

    await runBuild();

    expect(await getCityDataDate(await openOutput())).toBe('2026-09-19');
  });

  test('a landmark without an address is reported', async () => {
    const reportProgress = jest.fn();

    await runBuild({ reportProgress });

    expect(reportProgress).toHaveBeenCalledWith(
      '  left out landmark "The Forks": no address "1 FORKS MARKET RD"'
    );
  });

  test('changed content replaces the database under a new name', async () => {
    await runBuild();
    const firstName = readDatabaseFileName();
    writeInput('cam2-ii3u.csv', ADDRESSES.replace('510', '512'));

    await runBuild();

    expect(readDatabaseFileName()).not.toBe(firstName);
    expect(fs.readdirSync(outputDirectory)).toEqual([
      readDatabaseFileName(),
      'manifest.json',
    ]);
  });
});

describe('failures', () => {
  test.each(
    [
      [
        'cam2-ii3u.csv',
        ADDRESSES.replace('Point', 'Position'),
        'cam2-ii3u.csv: missing column "Point"',
      ],
      [
        '39ur-higg.csv',
        '',
        '39ur-higg.csv: implausibly small export: 0 rows, expected at least 1',
      ],
      [
        'sr8r-ehr3.csv',
        EXPORTS['sr8r-ehr3.csv'].replace('Main', 'Elm'),
        'gives a Street Class to only 0 of the 1 segments',
      ],
      [
        'google_transit.zip',
        '<html>Not found</html>',
        'google_transit.zip: invalid zip data',
      ],
    ].map(([name, content, message]) => ({ name, content, message }))
  )('a bad $name fails with the cause', async ({ name, content, message }) => {
    writeInput(name, content);

    await expect(runBuild()).rejects.toThrow(message);
  });

  test('a missing export is named', async () => {
    fs.rmSync(path.join(inputDirectory, 'j5wn-5wz7.csv'));

    await expect(runBuild()).rejects.toThrow(
      'has no j5wn-5wz7.csv or j5wn-5wz7.csv.gz'
    );
  });

  test('a failed build leaves the earlier database in place', async () => {
    await runBuild();
    writeInput('cam2-ii3u.csv', '');

    await expect(runBuild()).rejects.toThrow();

    expect(await findFirstLabel('510 main')).toBe('510 Main St');
  });
});

describe('download', () => {
  let server;

  afterEach(() => {
    server.closeAllConnections();
    server.close();
  });

  async function buildFromServer(handleRequest) {
    server = http.createServer(handleRequest);
    await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
    const portalUrl = `http://127.0.0.1:${server.address().port}`;
    const gtfsUrl = `${portalUrl}/google_transit.zip`;
    return runBuild({
      loadExport: createDownloadLoader({ portalUrl, gtfsUrl }),
    });
  }

  test('the exports are downloaded by dataset id', async () => {
    await buildFromServer(({ url }, response) => {
      const match = /^\/api\/views\/(.+)\/rows\.csv\?accessType=DOWNLOAD$/.exec(
        url
      );
      response.end(EXPORTS[match ? `${match[1]}.csv` : url.slice(1)]);
    });

    expect(await findFirstLabel('510 main')).toBe('510 Main St');
  });

  test('a refusal names the URL and the status', async () => {
    await expect(
      buildFromServer((_request, response) => response.writeHead(503).end())
    ).rejects.toThrow(/2nyq-f444.*503/);
  });

  test('a connection that closes early fails the build', async () => {
    await expect(
      buildFromServer((_request, response) =>
        response.write(EXPORTS['2nyq-f444.csv'], () => response.destroy())
      )
    ).rejects.toThrow(/2nyq-f444.*aborted/);
  });
});
