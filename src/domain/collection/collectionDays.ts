// An address's collection weekdays, and how the home's row is found among the
// rows of its street.

import sortBy from 'lodash-es/sortBy';
import uniq from 'lodash-es/uniq';
import type { CivicAddress } from '../places/place';

/** Each day is a name in `WEEKDAY_NAMES`, or null if the City lists none. */
export interface CollectionDays {
  id: string;
  /** As the City writes it: "123 A EASY ST UNIT 4". */
  address: string;
  garbageDay: string | null;
  recyclingDay: string | null;
  yardDay: string | null;
  /** "A" or "B": the two areas are collected in alternate weeks. */
  yardArea: string | null;
}

interface HomeMatch {
  days: CollectionDays;
  /**
   * The street's lowest-numbered address with the same days. The calendar is
   * requested for it, so that all such homes send identical requests.
   */
  calendarAddress: string;
  /** Equal for all addresses with the same weekdays and yard waste area. */
  daysKey: string;
}

interface StreetRow {
  days: CollectionDays;
  streetNumber: number;
  numberSuffix: string;
  hasUnit: boolean;
}

/** "123", "123A", "123 A" or "123 1/2", optionally after a unit: "4-123". */
const NUMBER_PATTERN = /^(\w+ ?- ?)?(\d+)( 1\/2(?: ?[A-Z])?| ?[A-Z])?$/;
/** Any other text after the street name belongs to another street's name. */
const UNIT_PATTERN = /^,? (?:(?:UNIT|SUITE|APT|BLDG)\b|#)/;

function parseStreetRow(days: CollectionDays, streetName: string): StreetRow[] {
  const [numberText = '', unitText] = days.address.split(` ${streetName}`);
  const match = NUMBER_PATTERN.exec(numberText);
  if (!match || unitText === undefined) {
    return [];
  }
  if (unitText !== '' && !UNIT_PATTERN.test(unitText)) {
    return [];
  }
  const [, unitPrefix, streetNumber, numberSuffix = ''] = match;
  return [
    {
      days,
      streetNumber: Number(streetNumber),
      numberSuffix: numberSuffix.replaceAll(' ', ''),
      hasUnit: Boolean(unitPrefix || unitText),
    },
  ];
}

function getDaysKey({ days }: StreetRow): string {
  const { garbageDay, recyclingDay, yardDay, yardArea } = days;
  return [garbageDay, recyclingDay, yardDay, yardArea].join();
}

/** Returns null if the home has no row, or only unit rows that disagree. */
export function matchHome(
  records: CollectionDays[],
  { civicNumber, streetName }: CivicAddress
): HomeMatch | null {
  const streetRows = sortBy(
    records.flatMap(days => parseStreetRow(days, streetName)),
    ['streetNumber', 'numberSuffix', 'hasUnit', 'days.address']
  );
  const homeRows = streetRows.filter(
    row => `${row.streetNumber} ${row.numberSuffix}`.trim() === civicNumber
  );
  const [homeRow] = homeRows;
  if (
    !homeRow ||
    (homeRow.hasUnit && uniq(homeRows.map(getDaysKey)).length > 1)
  ) {
    return null;
  }
  const daysKey = getDaysKey(homeRow);
  const lowestRow =
    streetRows.find(row => getDaysKey(row) === daysKey) ?? homeRow;
  return {
    days: homeRow.days,
    calendarAddress: lowestRow.days.address,
    daysKey,
  };
}
