// Parses street names and derives the search keys of any name.

import {
  DIRECTIONS,
  findAbbreviation,
  PARTICLES,
  STREET_TYPES,
} from '../../../src/domain/gazetteer/vocabulary';
import { splitWords } from '../../../src/domain/gazetteer/words';

export interface StreetName {
  nameWords: string[];
  streetType: string;
  direction: string;
}

// Words of a name that residents spell in several ways.
const SYNONYMS = [
  ['st', 'saint', 'ste', 'sainte'],
  ['dr', 'doctor'],
  ['mount', 'mt'],
  ['fort', 'ft'],
  ['point', 'pt', 'pointe'],
  ['centre', 'center', 'ctr'],
  ['university', 'univ'],
  ['pth', 'highway', 'hwy'],
  ['north', 'n'],
  ['south', 's'],
  ['east', 'e'],
  ['west', 'w'],
  ['first', '1st'],
  ['second', '2nd'],
  ['third', '3rd'],
  ['fourth', '4th'],
  ['fifth', '5th'],
  ['sixth', '6th'],
  ['seventh', '7th'],
];

/** Parses either spelling: "ST MARYS RD" or "St Mary's Rd". */
export function parseStreetName(text: string): StreetName {
  const nameWords = splitWords(text.replace(/^saint /i, 'St '));
  const hasDirection =
    nameWords.length > 2 && DIRECTIONS.has(nameWords.at(-1) ?? '');
  const direction = hasDirection ? (nameWords.pop() ?? '') : '';
  const streetType =
    nameWords.length > 1
      ? findAbbreviation(STREET_TYPES, nameWords.at(-1) ?? '')
      : '';
  if (streetType) {
    nameWords.pop();
  }
  return { nameWords, streetType, direction };
}

function listSpellings([word, ...otherWords]: string[]): string[] {
  if (word === undefined) {
    return [''];
  }
  // The E of "Wildwood E" is not a direction.
  const synonyms = SYNONYMS.find(
    group => word.length > 1 && group.includes(word)
  );
  const spellings = synonyms ?? (PARTICLES.has(word) ? [word, ''] : [word]);
  const tails = listSpellings(otherWords);
  return spellings.flatMap(head => tails.map(tail => head + tail));
}

/**
 * Maps each search key of a name to whether it is partial, that is, starts at
 * a later word: "rizal" for Dr. Jose Rizal Way.
 */
export function buildSearchKeys(nameWords: string[]): Map<string, boolean> {
  const keys = new Map<string, boolean>();
  for (let start = nameWords.length - 1; start >= 0; start--) {
    for (const key of listSpellings(nameWords.slice(start))) {
      if (key.length >= (start > 0 ? 3 : 1)) {
        keys.set(key, start > 0);
      }
    }
  }
  return keys;
}
