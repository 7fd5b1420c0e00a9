// Reads and checks all official exports, and combines them into a CitySource.

import { toCoordinates } from '../../../src/domain/geometry/coordinates';
import { formatCount } from '../../../src/domain/text';
import type {
  CitySource,
  SourceAddress,
  SourceLandmark,
  SourceTransit,
} from '../citySource';
import { formatCivicStreetName } from '../gazetteer/collectStreets';
import { LANDMARKS } from '../landmarks';
import { readGtfs } from '../network/readGtfs';
import { type DatasetName, type DatasetRow, DATASETS } from './datasets';
import {
  type ExportFile,
  type ExportLoader,
  GTFS_FILE_NAME,
  withErrorLocation,
} from './exportFiles';
import { joinSegments } from './joinSegments';
import { parseExport } from './parseExport';

export type RowCounts = Record<DatasetName | keyof SourceTransit, number>;

export interface ReadOptions {
  loadExport: ExportLoader;
  minimumRowCounts: RowCounts;
  reportProgress: (message: string) => void;
}

/** Somewhat below the counts of September 2026. */
export const PLAUSIBLE_ROW_COUNTS: RowCounts = {
  cityLimit: 1,
  plowZones: 60,
  speedLimits: 6_000,
  blocks: 20_000,
  segments: 28_000,
  addresses: 220_000,
  routes: 40,
  stops: 2_000,
  patterns: 80,
};

// Street names or measures that differ between the exports would silently
// make every street two-way.
const MIN_JOINED_SEGMENT_SHARE = 0.5;

function toSourceAddresses(row: DatasetRow<'addresses'>): SourceAddress[] {
  return row.Point.map(position => ({
    streetNumber: row['Street Number'],
    numberSuffix: row['Street Number Suffix'].replaceAll(' ', ''),
    streetName: row['Street Name'],
    streetType: row['Street Type'],
    streetDirection: row['Street Direction'],
    neighbourhood: row.Neighbourhood,
    plowZone: row['Plow Zone'],
    ...toCoordinates(position),
  }));
}

function selectLandmarks(
  addresses: SourceAddress[],
  { reportProgress }: ReadOptions
): SourceLandmark[] {
  const civicAddresses = new Set(
    addresses.map(
      address => `${address.streetNumber} ${formatCivicStreetName(address)}`
    )
  );
  return LANDMARKS.filter(({ name, address }) => {
    if (!civicAddresses.has(address)) {
      reportProgress(`  left out landmark "${name}": no address "${address}"`);
    }
    return civicAddresses.has(address);
  });
}

function parseTransit(file: ExportFile, options: ReadOptions): SourceTransit {
  const transit = readGtfs(file.bytes);
  for (const name of ['routes', 'stops', 'patterns'] as const) {
    const minimumCount = options.minimumRowCounts[name];
    if (transit[name].length < minimumCount) {
      throw new Error(
        `implausibly small export: ${transit[name].length} ${name}, expected at least ${minimumCount}`
      );
    }
  }
  return transit;
}

export async function readCitySource(
  options: ReadOptions
): Promise<CitySource> {
  const { minimumRowCounts, reportProgress } = options;
  const fileDates: string[] = [];

  async function loadFile(
    fileName: string,
    title: string
  ): Promise<ExportFile> {
    reportProgress(`Reading ${title} (${fileName})`);
    const file = await options.loadExport(fileName);
    fileDates.push(file.date);
    return file;
  }

  async function readRows<Name extends DatasetName>(
    name: Name
  ): Promise<DatasetRow<Name>[]> {
    const { id, title, rowSchema } = DATASETS[name];
    const file = await loadFile(`${id}.csv`, title);
    const { rows, rejections } = await withErrorLocation(file.location, () =>
      parseExport(file.bytes, rowSchema, minimumRowCounts[name])
    );
    reportProgress(`  ${formatCount(rows.length, 'row')}`);
    rejections.forEach(rejection => reportProgress(`  left out ${rejection}`));
    return rows as DatasetRow<Name>[];
  }

  const cityLimit = await readRows('cityLimit');
  const plowZones = await readRows('plowZones');
  const segments = joinSegments(
    await readRows('segments'),
    await readRows('blocks'),
    await readRows('speedLimits')
  );
  const joinedCount = segments.filter(segment => segment.streetClass).length;
  if (joinedCount < segments.length * MIN_JOINED_SEGMENT_SHARE) {
    throw new Error(
      `${DATASETS.blocks.id}.csv gives a Street Class to only ${joinedCount} of the ${segments.length} segments of ${DATASETS.segments.id}.csv`
    );
  }
  const gtfsFile = await loadFile(GTFS_FILE_NAME, 'transit schedule');
  const transit = await withErrorLocation(gtfsFile.location, () =>
    parseTransit(gtfsFile, options)
  );
  const addresses = (await readRows('addresses')).flatMap(toSourceAddresses);

  return {
    // The data is as old as its oldest export.
    dataDate: fileDates.sort()[0] ?? gtfsFile.date,
    cityLimit: cityLimit.flatMap(row => row.the_geom),
    plowZones: plowZones.map(row => ({
      zone: row['Plow Zone'],
      polygons: row.the_geom,
    })),
    addresses,
    segments,
    landmarks: selectLandmarks(addresses, options),
    transit,
  };
}
