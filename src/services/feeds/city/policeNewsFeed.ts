// Police news releases, read from the City's web page because no feed exists.

import { type HTMLElement, parse as parseHtml } from 'node-html-parser';
import { z } from 'zod';
import type { NewsItem } from '../../../domain/news/newsItem';
import { resolveLink } from '../../../domain/news/resolveLink';
import { toIsoInstant } from '../../../domain/time/winnipegTime';
import type { FeedDefinition } from '../feedDefinition';
import { FeedError } from '../feedError';
import { utcTimestampSchema, winnipegTimestampSchema } from '../fieldSchemas';
import { parseEnvelope, parseRows } from '../parseRows';

export const POLICE_NEWS_URL =
  'https://www.winnipeg.ca/police/community/news-releases';

const SUMMARY_SELECTOR = '.views-field-body, [class*="summary"], p';
const URL_DATE_PATTERN = /\/(\d{4}-\d{2}-\d{2})-/;

const timestampSchema = z
  .union([utcTimestampSchema, winnipegTimestampSchema])
  .transform(toIsoInstant);

const rowSchema = z.object({
  title: z.string().min(1),
  summary: z.string(),
  photoUrl: z.string().nullable(),
  publishedAt: timestampSchema,
  url: z.string(),
});

function readText(element: HTMLElement | null): string {
  return element?.structuredText.replace(/\s+/g, ' ').trim() ?? '';
}

function readUrl(element: HTMLElement | null, name: string): string | null {
  return resolveLink(element?.getAttribute(name) ?? '', POLICE_NEWS_URL);
}

function readRow(element: HTMLElement): unknown {
  const link = element.querySelector('h3 a');
  const url = readUrl(link, 'href');
  const timestamp = element.querySelector('time')?.getAttribute('datetime');
  return {
    title: readText(link),
    summary: readText(element.querySelector(SUMMARY_SELECTOR)),
    photoUrl: readUrl(element.querySelector('img'), 'src'),
    // An article's URL starts with its release date.
    publishedAt: timestampSchema.safeParse(timestamp).success
      ? timestamp
      : url?.match(URL_DATE_PATTERN)?.[1],
    url,
  };
}

export const policeNewsFeed: FeedDefinition<NewsItem> = {
  id: 'city-police-news',
  label: 'Police news',
  provider: 'city',
  format: 'html',
  isDeferred: true,
  canOmitRows: true,
  buildRequests: () => [{ url: POLICE_NEWS_URL }],
  parseBody(body) {
    const page = parseHtml(parseEnvelope(body, z.string()));
    const rows = page.querySelectorAll('.views-row').map(readRow);
    if (rows.length === 0) {
      throw new FeedError('malformed', 'The page has no .views-row element');
    }
    return parseRows(rows, rowSchema, row => ({
      id: `city-police-news:${row.url}`,
      ...row,
    }));
  },
};
