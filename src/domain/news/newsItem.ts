// A Winnipeg Police Service news release.

import { countDaysFromToday, formatShortDate } from '../time/formatTime';
import { type IsoInstant, toCalendarDate } from '../time/winnipegTime';

export interface NewsItem {
  id: string;
  title: string;
  /** Empty when the page shows none. */
  summary: string;
  photoUrl: string | null;
  publishedAt: IsoInstant;
  url: string;
}

/** Splits "Shooting Investigation: C26-218956" into its two parts. */
export function splitIncidentNumber(title: string): {
  headline: string;
  incidentNumber: string | null;
} {
  const [, headline = title, incidentNumber = null] =
    /^(.*\S)\s*:\s*([A-Z]\d{2}-\d[A-Z\d/, -]*)$/.exec(title) ?? [];
  return { headline, incidentNumber };
}

/** "Today", "Yesterday" or "Jan 8". */
export function formatPublishedDate(item: NewsItem, now: number): string {
  const date = toCalendarDate(Date.parse(item.publishedAt));
  const ageInDays = -countDaysFromToday(date, now);
  return ['Today', 'Yesterday'][ageInDays] ?? formatShortDate(date, now);
}
