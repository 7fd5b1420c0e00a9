// Turns query words into patterns for the search keys. A key is a name without
// spaces, street type or direction: "stmarys" for St Mary's Rd.

import partition from 'lodash-es/partition';
import type { AddressQuery } from './addressQuery';
import {
  CITY_WORDS,
  isStreetWord,
  PARTICLES,
  STREET_TYPE_WORDS,
} from './vocabulary';
import { buildTypoPatterns } from './words';

/** One way to divide the query's words into a name and the words around it. */
interface NameSplit {
  numberSuffix: string;
  leadingWords: string[];
  key: string;
  trailingWords: string[];
}

export interface NamePattern {
  split: NameSplit;
  /** The key, in which `?` stands for any one character. */
  text: string;
  /** True when a longer key that starts with `text` also matches. */
  allowsPrefix: boolean;
  hasTypo: boolean;
}

const MAX_LEADING_WORD_COUNT = 3;
const MAX_KEY_LENGTH = 48;
const MIN_SHORTENED_KEY_LENGTH = 4;
const MIN_TYPO_KEY_LENGTH = 2;
const MIN_TYPO_PREFIX_LENGTH = 5;
// Each pattern is one row of a VALUES list; SQLite's compound limit is 500.
const MAX_PATTERN_COUNT = 480;

// "rue Main", "West Pacific Ave" and "the Forks". A leading "St" is "Saint".
function canPrecedeName(word = ''): boolean {
  return word !== 'st' && (isStreetWord(word) || PARTICLES.has(word));
}

function splitWordList(words: string[], numberSuffix: string): NameSplit[] {
  const splits: NameSplit[] = [];
  for (let start = 0; start <= MAX_LEADING_WORD_COUNT; start++) {
    for (let end = start + 1; end <= words.length; end++) {
      splits.push({
        numberSuffix,
        leadingWords: words.slice(0, start),
        key: words.slice(start, end).join(''),
        trailingWords: words.slice(end),
      });
    }
    if (!canPrecedeName(words[start])) {
      break;
    }
  }
  return splits.filter(split => split.key.length <= MAX_KEY_LENGTH);
}

function listSplits(query: AddressQuery): NameSplit[] {
  const { streetNumber, numberSuffix, words } = query;
  const [firstWord = '', ...otherWords] = words;
  // The letter is a suffix in "12 A Main St", but not in "12 E Mint Pl".
  const mayBeSuffix = streetNumber !== null && /^[a-n]$/.test(firstWord);
  return [
    ...splitWordList(words, numberSuffix),
    ...(mayBeSuffix
      ? splitWordList(otherWords, numberSuffix + firstWord.toUpperCase())
      : []),
  ];
}

// "mainst": the omitted space is the typo.
function listJoinedTypeSplits(split: NameSplit): NameSplit[] {
  return [...STREET_TYPE_WORDS]
    .filter(type => split.key.endsWith(type) && split.key !== type)
    .map(type => ({
      ...split,
      key: split.key.slice(0, -type.length),
      trailingWords: [type, ...split.trailingWords],
    }));
}

/** For a query without words, the single pattern matches every name. */
export function buildLiteralPatterns(query: AddressQuery): NamePattern[] {
  const { numberSuffix, words } = query;
  const splits = words.length
    ? listSplits(query)
    : [{ numberSuffix, leadingWords: [], key: '', trailingWords: [] }];
  return splits.map(split => ({
    split,
    text: split.key,
    allowsPrefix:
      split.trailingWords.length === 0 ||
      split.key.length >= MIN_SHORTENED_KEY_LENGTH,
    hasTypo: false,
  }));
}

function buildSplitTypoPatterns(split: NameSplit): NamePattern[] {
  const allowsPrefix =
    split.trailingWords.length === 0 &&
    split.key.length >= MIN_TYPO_PREFIX_LENGTH;
  return [
    ...listJoinedTypeSplits(split).map(joined => ({
      split: joined,
      text: joined.key,
      allowsPrefix: false,
      hasTypo: true,
    })),
    ...buildTypoPatterns(split.key).map(text => ({
      split,
      text,
      allowsPrefix,
      hasTypo: true,
    })),
  ];
}

/**
 * Returns the patterns for a name with one typo, in batches to try in order.
 * The last batch has the patterns that start with `?` and so scan every key.
 */
export function buildTypoPatternBatches(query: AddressQuery): NamePattern[][] {
  const patterns = listSplits(query)
    .filter(
      ({ key, trailingWords: [nextWord] }) =>
        key.length >= MIN_TYPO_KEY_LENGTH &&
        (!nextWord || isStreetWord(nextWord) || CITY_WORDS.includes(nextWord))
    )
    .flatMap(buildSplitTypoPatterns)
    .slice(0, MAX_PATTERN_COUNT);
  return partition(patterns, ({ text }) => !text.startsWith('?'));
}
