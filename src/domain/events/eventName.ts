// Reads an event's name and venue from the free text of its street permit.

import upperFirst from 'lodash-es/upperFirst';
import { splitSentences } from '../sentences';

export interface EventName {
  title: string;
  /** Null unless the text says "at <venue>". */
  venue: string | null;
}

/** The lookahead lets "for 2 hours for the parade" match at both words. */
const REASON_PATTERN =
  /\b(?:for|due to|during|to accommodate) (?=(?:the |an? )?(.+))/gi;
const NOT_A_REASON_PATTERN =
  /^(?:(?:morning|afternoon|am|pm) )?(?:rush hour|local|emergency|pedestrian|approx|up to|duration|(?:\d+|one|two|few|several) (?:min|hour|day|block))/i;
const REMARK_PATTERN =
  /\s*(?:[,;(]| - |\b(?:from|between|until|starting|at|on) (?:\d|(?:mon|tues|wednes|thurs|fri|satur|sun)day)).*/i;
/** Film shoots share one sentence with unnamed festivals. */
const FILM_PATTERN = /\bfilm(?! festival)|\bmovie (shoot|production)/i;
const GENERIC_NAME_PATTERN = /^(special )?events?(\/festival)?$/i;

function readReason(description: string): string | undefined {
  return splitSentences(description)
    .filter(
      sentence =>
        /\b(closed|reduced)\b/i.test(sentence) ||
        !/\b(open|maintained)\b/i.test(sentence)
    )
    .flatMap(sentence => [...sentence.matchAll(REASON_PATTERN)])
    .map(match => match[1] ?? '')
    .find(reason => !NOT_A_REASON_PATTERN.test(reason))
    ?.replace(REMARK_PATTERN, '');
}

/** Returns null for a film shoot, and for a permit that names no event. */
export function readEventName(description: string): EventName | null {
  const reason = readReason(description);
  if (
    !reason ||
    FILM_PATTERN.test(reason) ||
    GENERIC_NAME_PATTERN.test(reason)
  ) {
    return null;
  }
  const [, name = reason, venue = null] =
    /^(.+?) at (?:the )?([A-Z].*)$/.exec(reason) ?? [];
  // "Event at Princess Auto Stadium" says more than "Event".
  const title = GENERIC_NAME_PATTERN.test(name) ? reason : name;
  return { title: upperFirst(title), venue };
}
