// The demo city's landmarks, and addresses spaced along its streets.

import minBy from 'lodash-es/minBy';
import range from 'lodash-es/range';
import uniqBy from 'lodash-es/uniqBy';
import isPointInPolygon from 'point-in-polygon-hao';
import type {
  SourceAddress,
  SourceLandmark,
} from '../../scripts/cityData/citySource';
import {
  type LonLat,
  toCoordinates,
} from '../../src/domain/geometry/coordinates';
import { cityRuler } from '../../src/domain/geometry/distance';
import { getDemoPlowZone } from './demoPlowZones';
import { type DemoStreet, listDemoStreets } from './demoStreets';
import {
  CITY_LIMIT_PATH,
  LANDMARK_TABLE,
  NEIGHBOURHOOD_TABLE,
} from './placeTables';
import { parsePath, parsePosition, parseTable } from './textTable';

const LOCAL_SPACING_METRES = 25;
const MAIN_SPACING_METRES = 120;
const SETBACK_METRES = 18;
const STREET_NAME_PATTERN =
  /^(.+?)(?: (AVE|BLVD|CIR|CRES|DR|HWY|PKY|RD|ST))?(?: ([NSEW]))?$/;

/** Homes that the documentation and the tests name. Columns: address | position. */
const HOME_TABLE = `
  82 Nicholson Cres | 49.9548,-97.1682
  250 Langside St | 49.8872,-97.1556
  699 Langside St | 49.8993,-97.1554`;

export const DEMO_CITY_LIMIT = parsePath(CITY_LIMIT_PATH);

const NEIGHBOURHOODS = parseTable(NEIGHBOURHOOD_TABLE).map(
  ([name = '', centre = '']) => ({ name, centre: parsePosition(centre) })
);

/** "St Mary's Rd" becomes "ST MARYS RD". */
function toCivicSpelling(text: string): string {
  return text.toUpperCase().replaceAll("'", '');
}

function buildAddress(
  streetNumber: number,
  street: string,
  position: LonLat
): SourceAddress {
  const [, streetName = '', streetType = '', streetDirection = ''] =
    STREET_NAME_PATTERN.exec(toCivicSpelling(street)) ?? [];
  const neighbourhood = minBy(NEIGHBOURHOODS, ({ centre }) =>
    cityRuler.distance(centre, position)
  );
  return {
    ...toCoordinates(position),
    streetNumber,
    numberSuffix: '',
    streetName,
    streetType,
    streetDirection,
    neighbourhood: neighbourhood?.name ?? '',
    plowZone: getDemoPlowZone(position),
  };
}

function parseAddress([address = '', position = '']: string[]): SourceAddress {
  const [streetNumber, ...streetWords] = address.split(' ');
  return buildAddress(
    Number(streetNumber),
    streetWords.join(' '),
    parsePosition(position)
  );
}

/** Alternates even numbers on the left with odd numbers on the right. */
function spaceAddresses(street: DemoStreet): SourceAddress[] {
  const { name, kind, line } = street;
  const [firstNumber, lastNumber] = street.numberRange;
  if (firstNumber === undefined || lastNumber === undefined) {
    return [];
  }
  const lengthMetres = cityRuler.lineDistance(line);
  const spacing = kind === 'local' ? LOCAL_SPACING_METRES : MAIN_SPACING_METRES;
  return range(spacing / 2, lengthMetres - 1, spacing).map((offset, index) => {
    const isOdd = index % 2 === 1;
    const number =
      firstNumber + ((lastNumber - firstNumber) * offset) / lengthMetres;
    const centre = cityRuler.along(line, offset);
    const bearing = cityRuler.bearing(
      centre,
      cityRuler.along(line, offset + 1)
    );
    return buildAddress(
      2 * Math.round(number / 2) + Number(isOdd),
      name,
      cityRuler.destination(
        centre,
        SETBACK_METRES,
        bearing + (isOdd ? 90 : -90)
      )
    );
  });
}

export function buildDemoAddresses(): SourceAddress[] {
  const addresses = [
    ...parseTable(LANDMARK_TABLE).map(cells => parseAddress(cells.slice(2))),
    ...parseTable(HOME_TABLE).map(parseAddress),
    ...listDemoStreets().flatMap(spaceAddresses),
  ];
  return uniqBy(addresses, address =>
    [
      address.streetNumber,
      address.streetName,
      address.streetType,
      address.streetDirection,
    ].join()
  ).filter(({ lon, lat }) => isPointInPolygon([lon, lat], [DEMO_CITY_LIMIT]));
}

export function buildDemoLandmarks(): SourceLandmark[] {
  return parseTable(LANDMARK_TABLE).map(
    ([name = '', aliases, address = '']) => ({
      name,
      aliases: aliases ? aliases.split(', ') : [],
      address: toCivicSpelling(address),
    })
  );
}
