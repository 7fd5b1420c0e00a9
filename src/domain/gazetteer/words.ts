// Text normalization shared by the search index and by queries.

import { distance } from 'fastest-levenshtein';
import deburr from 'lodash-es/deburr';

/** Lower-cases `text` and removes its accents and apostrophes. */
export function foldText(text: string): string {
  return deburr(text.replace(/['‘’ʼ`´′]/g, '').normalize('NFKD')).toLowerCase();
}

export function splitWords(text: string): string[] {
  return foldText(text).match(/[a-z0-9]+/g) ?? [];
}

/**
 * Returns a pattern for each string one edit away from `word`: an insertion,
 * omission, substitution or transposition. `?` stands for any one character.
 */
export function buildTypoPatterns(word: string): string[] {
  const patterns = new Set([`${word}?`]);
  for (let index = 0; index < word.length; index++) {
    const head = word.slice(0, index);
    const character = word.charAt(index);
    const tail = word.slice(index + 1);
    patterns.add(head + tail);
    patterns.add(`${head}?${character}${tail}`);
    patterns.add(`${head}?${tail}`);
    patterns.add(head + tail.charAt(0) + character + tail.slice(1));
  }
  patterns.delete(word);
  return [...patterns];
}

/** True when one edit, counting a transposition, turns `typed` into `word`. */
export function isOneTypoApart(typed: string, word: string): boolean {
  const editCount = distance(typed, word);
  return (
    editCount === 1 ||
    (editCount === 2 && buildTypoPatterns(typed).includes(word))
  );
}
