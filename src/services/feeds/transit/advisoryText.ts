// Reads routes, stops and the start time from an advisory's templated text.
// The feed has no fields for them, and its titles omit routes.

import uniq from 'lodash-es/uniq';
import { MONTH_NAMES } from '../../../domain/time/formatTime';
import { toInstant } from '../../../domain/time/winnipegTime';

const ROUTES_PATTERN =
  /\broutes? (.+?) (?:is|are) under the effects of a detour/i;
const START_PATTERN =
  /^As of ([A-Z][a-z]{2})\w* (\d{1,2}), (\d{4}) (\d{2}:\d{2})/;
const STOP_PATTERN = /^\* (\d{5}) [-–] /gm;
const TITLE_DATE_PATTERN = /^\([A-Z]+\.? ?\d{1,2}\/\d{2,4}\)\s*/i;

/** Returns no routes when `body` does not follow the detour template. */
export function readRouteIds(body: string): string[] {
  const routeList = ROUTES_PATTERN.exec(body)?.[1];
  return routeList ? uniq(routeList.toUpperCase().split(/,? AND |, */)) : [];
}

/** Only the bullet list counts: stops named in the steps are still served. */
export function readStopIds(body: string): string[] {
  return uniq([...body.matchAll(STOP_PATTERN)].map(([, id = '']) => id));
}

export function readStart(body: string): number | null {
  const [, month = '?', day = '', year, time] = START_PATTERN.exec(body) ?? [];
  const monthNumber = MONTH_NAMES.findIndex(name => name.startsWith(month)) + 1;
  const date = `${year}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return toInstant(date, time) || null;
}

/** Removes the "(MAY 9/23)" prefix, which can disagree with the body. */
export function removeTitleDate(title: string): string {
  return title.replace(TITLE_DATE_PATTERN, '');
}

/** In this markup `** ` opens a nested bullet, while `**text**` is bold. */
export function toPlainText(body: string): string {
  return body
    .replace(/^\*\* /gm, '    – ')
    .replace(/^\* /gm, '• ')
    .replaceAll('**', '');
}
