// Splits typed text into a civic number, name words and locality words.

import range from 'lodash-es/range';
import { foldText, splitWords } from './words';

export const MAX_QUERY_LENGTH = 200;
// Each division of the words costs several statements.
const MAX_STREET_PAIR_WORD_COUNT = 4;

export interface AddressQuery {
  streetNumber: number | null;
  /** "A", "1/2" or "1/2A"; '' when none was typed. */
  numberSuffix: string;
  /** The name, with any street type and direction. */
  words: string[];
  /** The words after the comma that ends the name. */
  localityWords: string[];
}

const POSTAL_CODE = /\br\d[a-z](?:[ -]?\d(?:[a-z]\d?)?)?\b/g;
const UNIT =
  /(?:#|\b(?:unite?|apt|app|apartment|appartement|suite|bureau|room)(?![a-z]))[\s.#]*(?:[a-z]{0,2}\d+[a-z]?|[a-z])\b|\bste[\s.#]*\d+\b/g;
// The unit of "10-138 Regis Dr", "5B 1975 Corydon Ave" or "B-12 Main St".
const LEADING_UNIT =
  /^(?:[a-z]{0,2} ?\d+[a-z]?[\s,/-]+|[a-z\d]{1,6} ?- ?){1,2}(?=\d+[a-z]?\b)/;
// "Bsmt 226 Yale Ave", "2nd floor, 510 Main St" and "No. 510 Main St".
const WORDS_BEFORE_NUMBER =
  /^(?:(?:basement|bsmt|upper|lower|rear|front|no|number)|\w+ (?:floor|flr|etage))[\s.,-]+(?=\d)/;
// The City writes "100 block of Main St" in its notices.
const BLOCK = /^(\d+) block(?: of)? /;
// "Corner of", and the direction of travel that starts the name of a stop.
const WORDS_BEFORE_INTERSECTION =
  /^\s*(?:(?:corner|intersection)(?: of)?|coin|angle|(?:north|south|east|west)bound|[nsew]b)\s/;
// The fraction of "12 1/2" is replaced by this before a unit is looked for.
const HALF = '½';
const LEADING_NUMBER =
  /^(\d{1,6})(?!\d|(?:st|nd|rd|th)\b)(½?(?:[a-z]\b)?)[\s,]*(.*)$/;
const TRAILING_NUMBER = /^([a-z][^\d,]* [a-z]+)[\s.,]+(\d{1,5})$/;

function trimPunctuation(text: string): string {
  return text.replace(/^[^a-z0-9]+/, '').trim();
}

function removeUnit(text: string): string {
  const remainder = text.replace(UNIT, ' ');
  // In "#510 Main St" the sign marks the civic number.
  const isCivicNumber = /^\s*#/.test(text) && !/\d/.test(remainder);
  return trimPunctuation(isCivicNumber ? text : remainder)
    .replace(WORDS_BEFORE_NUMBER, '')
    .replace(LEADING_UNIT, '');
}

function cleanText(text: string): string {
  const folded = foldText(text.replaceAll(HALF, ' 1/2'))
    .replace(/[\r\n]+/g, ',')
    .replace(/\s+/g, ' ')
    .replace(/[‐-―−]/g, '-')
    .replace(/(\d)[ -]1\/2(?!\d)/, `$1${HALF}`)
    .replace(/\b(\d),(\d{3})\b/, '$1$2')
    .replace(BLOCK, '$1 ')
    .replace(POSTAL_CODE, ' ');
  // A pasted address can start with the name of a business or a person.
  const withoutAddressee = folded.replace(/^[^\d,]+,\s*(?=\d.*[a-z]{3})/, '');
  return removeUnit(withoutAddressee).replace(TRAILING_NUMBER, '$2 $1');
}

export function parseAddressQuery(text: string): AddressQuery {
  const cleaned = cleanText(text);
  const [, digits, suffix = '', remainder = cleaned] =
    LEADING_NUMBER.exec(cleaned) ?? [];
  const [name = '', ...locality] = remainder.split(',');
  return {
    streetNumber: digits ? Number(digits) : null,
    numberSuffix: suffix.replace(HALF, '1/2').toUpperCase(),
    words: splitWords(name),
    localityWords: splitWords(locality.join(' ')),
  };
}

/** Returns both sides of "Portage and Main", or null for any other form. */
export function parseIntersectionQuery(
  text: string
): [AddressQuery, AddressQuery] | null {
  const [first, second] = foldText(text)
    .replace(WORDS_BEFORE_INTERSECTION, '')
    .split(/[&@+/]|\s(?:and|at|near|et|x)(?:\s|$)/)
    .map(parseAddressQuery);
  return first?.words.length && first.streetNumber === null && second
    ? [first, second]
    : null;
}

/** Returns each way to read "Corydon Stafford" as the names of two streets. */
export function listStreetPairs(
  query: AddressQuery
): [AddressQuery, AddressQuery][] {
  const { words } = query;
  if (words.length > MAX_STREET_PAIR_WORD_COUNT) {
    return [];
  }
  return range(1, words.length, 1).map(index => [
    { ...query, words: words.slice(0, index) },
    { ...query, words: words.slice(index) },
  ]);
}

/** Returns the digits of "10625", "#10625" or "stop 10625", or null. */
export function parseStopNumber(text: string): string | null {
  const match =
    /^(?:(?:bus )?(?:stop|arret) ?(?:no |number )?(\d+)|(\d{5}))$/.exec(
      splitWords(text).join(' ')
    );
  return match?.[1] ?? match?.[2] ?? null;
}
