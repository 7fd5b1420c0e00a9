// Helpers for display text.

const NO_BREAK_SPACE = '\u00a0';

/** "1 closure" or "2 closures". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "a", "a and b" or "a, b and c". */
export function formatList(items: string[]): string {
  return items.length > 1
    ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`
    : items.join('');
}

/** Joins the non-empty `parts` of a secondary line with a middle dot. */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

export function isHttpsUrl(url: string): boolean {
  return /^https:\/\/\S+$/i.test(url);
}

/** Keeps each number on the same line as the word that follows it. */
export function preventBreakAfterNumbers(text: string): string {
  return text.replace(/(\d) (?=\w)/g, `$1${NO_BREAK_SPACE}`);
}

/** Keeps each number on the same line as the word before it. */
export function preventBreakBeforeNumbers(text: string): string {
  return text.replace(/ (?=\d)/g, NO_BREAK_SPACE);
}
