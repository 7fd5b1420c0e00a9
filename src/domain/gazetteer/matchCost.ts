// Scores how far a gazetteer entry is from the query. Lower is better, and
// Infinity rejects the entry.

import type { AddressQuery } from './addressQuery';
import type { NamePattern } from './namePatterns';
import {
  CITY_WORDS,
  DIRECTION_WORDS,
  DIRECTIONS,
  isStreetWord,
  OTHER_MUNICIPALITIES,
  PARTICLES,
  STREET_TYPE_WORDS,
  STREET_TYPES,
} from './vocabulary';
import { isOneTypoApart, splitWords } from './words';

// The order carries the rules. A near number on the street that was spelled
// out beats the exact number on a street of another type or direction, which
// can be 12 km away.
export const COSTS = {
  omittedWord: 1,
  extraWord: 1,
  otherSuffix: 1,
  unfinishedWord: 2,
  partialName: 3,
  unknownLocality: 3,
  nearestNumber: 7,
  omittedLetter: 8,
  otherTypo: 8.5,
  shortenedName: 10,
  otherStreetWord: 10,
};

export interface MatchedName {
  /** The search key that the pattern matched. */
  key: string;
  /** 1 when `key` omits the first words of the name. */
  isPartial: number;
  streetType: string;
  direction: string;
  neighbourhood: string;
}

function scoreWord(typed: string, spellings: string[] = []): number {
  if (spellings.includes(typed)) {
    return 0;
  }
  // "St" is another type, not a misspelt "Pt".
  const isMisspelt =
    !isStreetWord(typed) && spellings.some(word => isOneTypoApart(typed, word));
  return isMisspelt || spellings.some(word => word.startsWith(typed))
    ? COSTS.unfinishedWord
    : Infinity;
}

function isCityWord(typed: string): boolean {
  return CITY_WORDS.some(word => word.startsWith(typed));
}

function isInLocality(words: string[], neighbourhood: string): boolean {
  const typed = words.filter(word => !isCityWord(word)).join('');
  return !typed || splitWords(neighbourhood).join('').includes(typed);
}

/** True when `words` end in the name of a place outside the city. */
function isInOtherMunicipality(words: string[]): boolean {
  const text = words.filter(word => !isCityWord(word)).join(' ');
  return OTHER_MUNICIPALITIES.some(name => text.endsWith(name));
}

function scoreType(word: string | undefined, streetType: string): number {
  if (!word) {
    return streetType ? COSTS.omittedWord : 0;
  }
  const cost = scoreWord(word, STREET_TYPES.get(streetType));
  // Residents add a type to streets that have none: "Broadway Ave".
  const otherTypeCost = streetType ? COSTS.otherStreetWord : COSTS.extraWord;
  return STREET_TYPE_WORDS.has(word) ? Math.min(cost, otherTypeCost) : cost;
}

function scoreDirection(word: string | undefined, direction: string): number {
  if (!word) {
    return direction ? COSTS.omittedWord : 0;
  }
  const cost = scoreWord(word, DIRECTIONS.get(direction));
  return DIRECTION_WORDS.has(word)
    ? Math.min(cost, COSTS.otherStreetWord)
    : cost;
}

/** Scores `words` as a street type and a direction, in either order. */
function scoreStreetWords(
  words: string[],
  { streetType, direction }: MatchedName
): number {
  const [first, second] = words;
  return words.length > 2
    ? Infinity
    : Math.min(
        scoreType(first, streetType) + scoreDirection(second, direction),
        scoreDirection(first, direction) + scoreType(second, streetType)
      );
}

/** Scores the words that follow the street without a comma. */
function scoreExtraWords(
  words: string[],
  name: MatchedName,
  isStreetComplete: boolean
): number {
  const [firstWord, secondWord] = words;
  if (!firstWord) {
    return 0;
  }
  // The "W" of "Yale Ave W" is a direction, not the start of "Winnipeg";
  // the "West" of "Bannatyne Ave West Alexander" is not.
  const startsNeighbourhood =
    splitWords(name.neighbourhood).slice(0, 2).join() ===
    `${firstWord},${secondWord}`;
  if (isStreetWord(firstWord) && !startsNeighbourhood) {
    return COSTS.otherStreetWord;
  }
  if (isInLocality(words, name.neighbourhood)) {
    return COSTS.extraWord;
  }
  return isStreetComplete ? COSTS.unknownLocality : Infinity;
}

// Tries each division of the trailing words into street words and extra words.
function scoreSurroundingWords(
  { split: { leadingWords, trailingWords } }: NamePattern,
  name: MatchedName
): number {
  const prefixWords = leadingWords.filter(word => !PARTICLES.has(word));
  const costs = [0, 1, 2].map(count => {
    const streetWords = [...prefixWords, ...trailingWords.slice(0, count)];
    const isStreetComplete = streetWords.some(isStreetWord);
    return (
      scoreStreetWords(streetWords, name) +
      scoreExtraWords(trailingWords.slice(count), name, isStreetComplete)
    );
  });
  return Math.min(...costs) + (leadingWords.length > 0 ? COSTS.extraWord : 0);
}

function scoreKey(pattern: NamePattern, name: MatchedName): number {
  let cost = 0;
  if (pattern.hasTypo) {
    // A name has far fewer omissions than other typos, so each is likelier.
    const isOmission = pattern.text.length > pattern.split.key.length;
    cost += isOmission ? COSTS.omittedLetter : COSTS.otherTypo;
  }
  if (name.isPartial) {
    cost += COSTS.partialName;
  }
  if (name.key.length > pattern.text.length) {
    const isLastWord = pattern.split.trailingWords.length === 0;
    cost += isLastWord ? COSTS.unfinishedWord : COSTS.shortenedName;
  }
  return cost;
}

export function computeMatchCost(
  query: AddressQuery,
  pattern: NamePattern,
  name: MatchedName
): number {
  const wordsAfterName = [
    ...pattern.split.trailingWords,
    ...query.localityWords,
  ];
  if (isInOtherMunicipality(wordsAfterName)) {
    return Infinity;
  }
  return (
    scoreKey(pattern, name) +
    scoreSurroundingWords(pattern, name) +
    (isInLocality(query.localityWords, name.neighbourhood)
      ? 0
      : COSTS.unknownLocality)
  );
}
