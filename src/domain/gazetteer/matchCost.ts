// Scores how far a gazetteer entry is from the query. Lower is better, and
// Infinity rejects the entry.

import type { AddressQuery } from './addressQuery';
import type { NamePattern } from './namePatterns';
import {
  CITY_WORDS,
  DIRECTION_WORDS,
  DIRECTIONS,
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
  typo: 8,
  shortenedName: 9,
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
    !STREET_TYPE_WORDS.has(typed) &&
    !DIRECTION_WORDS.has(typed) &&
    spellings.some(word => isOneTypoApart(typed, word));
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

/** Scores `words` as a street type and a direction, in either order. */
function scoreStreetWords(words: string[], name: MatchedName): number {
  const scoreType = (word?: string): number => {
    if (!word) {
      return name.streetType ? COSTS.omittedWord : 0;
    }
    return Math.min(
      scoreWord(word, STREET_TYPES.get(name.streetType)),
      STREET_TYPE_WORDS.has(word) ? COSTS.otherStreetWord : Infinity
    );
  };
  const scoreDirection = (word?: string): number => {
    if (!word) {
      return name.direction ? COSTS.omittedWord : 0;
    }
    return Math.min(
      scoreWord(word, DIRECTIONS.get(name.direction)),
      DIRECTION_WORDS.has(word) ? COSTS.otherStreetWord : Infinity
    );
  };
  const [first, second] = words;
  return words.length > 2
    ? Infinity
    : Math.min(
        scoreType(first) + scoreDirection(second),
        scoreDirection(first) + scoreType(second)
      );
}

function isIgnorableLeadingWord(word: string): boolean {
  return (
    PARTICLES.has(word) || (word.length === 1 && !DIRECTION_WORDS.has(word))
  );
}

// Tries each division of the trailing words into street words and locality.
function scoreSurroundingWords(
  { split: { leadingWords, trailingWords } }: NamePattern,
  name: MatchedName
): number {
  const prefixWords = leadingWords.filter(
    word => !isIgnorableLeadingWord(word)
  );
  let lowestCost = Infinity;
  for (let count = 0; count <= Math.min(2, trailingWords.length); count++) {
    const streetWords = [...prefixWords, ...trailingWords.slice(0, count)];
    const locality = trailingWords.slice(count);
    const [nextWord] = locality;
    let cost = scoreStreetWords(streetWords, name);
    if (
      nextWord &&
      (DIRECTION_WORDS.has(nextWord) || STREET_TYPE_WORDS.has(nextWord)) &&
      locality.length === 1
    ) {
      cost += COSTS.otherStreetWord;
    } else if (nextWord && isInLocality(locality, name.neighbourhood)) {
      cost += COSTS.extraWord;
    } else if (nextWord) {
      // Unknown words are ignored only after a complete street name.
      const isNameComplete = count > 0 && !DIRECTION_WORDS.has(nextWord);
      cost += isNameComplete ? COSTS.unknownLocality : Infinity;
    }
    lowestCost = Math.min(lowestCost, cost);
  }
  return lowestCost + (leadingWords.length > 0 ? COSTS.extraWord : 0);
}

function scoreKey(pattern: NamePattern, name: MatchedName): number {
  let cost = pattern.hasTypo ? COSTS.typo : 0;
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
  return (
    scoreKey(pattern, name) +
    scoreSurroundingWords(pattern, name) +
    (isInLocality(query.localityWords, name.neighbourhood)
      ? 0
      : COSTS.unknownLocality)
  );
}
