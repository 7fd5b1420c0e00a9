// Turns query words into patterns for the search keys. A key is a name without
// spaces, street type or direction: "stmarys" for St Mary's Rd.

import {
  CITY_WORDS,
  DIRECTION_WORDS,
  PARTICLES,
  STREET_TYPE_WORDS,
} from './vocabulary';
import { buildTypoPatterns } from './words';

/** One way to divide the query's words into a name and the words around it. */
export interface NameSplit {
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
const MIN_TYPO_KEY_LENGTH = 2;
const MIN_TYPO_PREFIX_LENGTH = 5;
// Each pattern is one SQL parameter, of which SQLite 3.9 allows 999.
const MAX_PATTERN_COUNT = 480;

function isStreetWord(word: string): boolean {
  return STREET_TYPE_WORDS.has(word) || DIRECTION_WORDS.has(word);
}

// "rue Main", "West Pacific Ave", "the Forks", and the suffix of "12 A Main".
function canPrecedeName(word: string): boolean {
  return isStreetWord(word) || PARTICLES.has(word) || word.length === 1;
}

function listSplits(words: string[]): NameSplit[] {
  const splits: NameSplit[] = [];
  for (let start = 0; start <= MAX_LEADING_WORD_COUNT; start++) {
    for (let end = start + 1; end <= words.length; end++) {
      splits.push({
        leadingWords: words.slice(0, start),
        key: words.slice(start, end).join(''),
        trailingWords: words.slice(end),
      });
    }
    if (!canPrecedeName(words[start] ?? '')) {
      break;
    }
  }
  return splits.filter(split => split.key.length <= MAX_KEY_LENGTH);
}

// "mainst": the omitted space is the typo.
function listJoinedTypeSplits(split: NameSplit): NameSplit[] {
  return [...STREET_TYPE_WORDS]
    .filter(type => split.key.endsWith(type) && split.key !== type)
    .map(type => ({
      leadingWords: split.leadingWords,
      key: split.key.slice(0, -type.length),
      trailingWords: [type, ...split.trailingWords],
    }));
}

/** Without `words`, the single pattern matches every name. */
export function buildLiteralPatterns(words: string[]): NamePattern[] {
  const splits = words.length
    ? listSplits(words)
    : [{ leadingWords: [], key: '', trailingWords: [] }];
  return splits.map(split => ({
    split,
    text: split.key,
    allowsPrefix: split.trailingWords.length === 0 || split.key.length >= 4,
    hasTypo: false,
  }));
}

/** Patterns for a name with one typo; the words after it must have none. */
export function buildMisspeltPatterns(words: string[]): NamePattern[] {
  const splits = listSplits(words).filter(
    ({ key, trailingWords: [nextWord] }) =>
      key.length >= MIN_TYPO_KEY_LENGTH &&
      (!nextWord || isStreetWord(nextWord) || CITY_WORDS.includes(nextWord))
  );
  return splits
    .flatMap(split => [
      ...listJoinedTypeSplits(split).map(joined => ({
        split: joined,
        text: joined.key,
        allowsPrefix: false,
        hasTypo: true,
      })),
      ...buildTypoPatterns(split.key).map(text => ({
        split,
        text,
        allowsPrefix:
          split.trailingWords.length === 0 &&
          split.key.length >= MIN_TYPO_PREFIX_LENGTH,
        hasTypo: true,
      })),
    ])
    .slice(0, MAX_PATTERN_COUNT);
}
