// Splits a provider's free text into sentences.

/** A line break, or a full stop that is not part of "St. Anne" or "2.5 km". */
const SENTENCE_END_PATTERN = /\n|(?<!\b(?:St|Ste|Mt|[NESW]|U\.S))\.(?:\s|$)/;

/** Returns the sentences without their full stops. */
export function splitSentences(text: string): string[] {
  return text
    .split(SENTENCE_END_PATTERN)
    .map(sentence => sentence.trim())
    .filter(Boolean);
}
