// Validation shared by the feeds' parsers.

import type { z } from 'zod';
import type { FeedRecord, ParsedFeed } from './feedDefinition';
import { FeedError } from './feedError';

export const MAX_ROW_COUNT = 20_000;

function describeIssue({ issues: [issue] }: z.ZodError): string {
  return `${issue?.path.join('.') || '(root)'}: ${issue?.message}`;
}

/** Validates a whole body, or the envelope around its rows. */
export function parseEnvelope<Value>(
  body: unknown,
  schema: z.ZodType<Value>
): Value {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new FeedError(
      'malformed',
      `Response has an unexpected shape at ${describeIssue(result.error)}`
    );
  }
  return result.data;
}

/**
 * Validates and maps each row. Invalid rows are dropped and counted, unless
 * all are invalid, which fails the feed. `toRecord` returns null for a valid
 * row that the app has no use for.
 */
export function parseRows<Row, Item extends FeedRecord>(
  rows: unknown,
  rowSchema: z.ZodType<Row>,
  toRecord: (row: Row) => Item | null
): ParsedFeed<Item> {
  if (!Array.isArray(rows)) {
    throw new FeedError('malformed', 'Response rows are not an array');
  }
  if (rows.length > MAX_ROW_COUNT) {
    throw new FeedError(
      'oversized',
      `Response has ${rows.length} rows; the limit is ${MAX_ROW_COUNT}`
    );
  }

  const records: Item[] = [];
  let rejectedCount = 0;
  let firstError: z.ZodError | undefined;
  for (const row of rows) {
    const result = rowSchema.safeParse(row);
    if (!result.success) {
      rejectedCount += 1;
      firstError ??= result.error;
      continue;
    }
    const record = toRecord(result.data);
    if (record) {
      records.push(record);
    }
  }

  if (firstError && rejectedCount === rows.length) {
    throw new FeedError(
      'malformed',
      `All ${rows.length} rows are invalid; the first at ${describeIssue(firstError)}`
    );
  }
  return { records, rejectedCount };
}
