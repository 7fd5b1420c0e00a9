// Parses one CSV export into validated rows.

import { isUtf8 } from 'node:buffer';
import { parse } from 'csv-parse/sync';
import type { z } from 'zod';

export interface ParsedExport<Row> {
  rows: Row[];
  /** The line, column and cause of each row that was left out. */
  rejections: string[];
}

// The exports have a few rows without a location; more means a changed format.
const MAX_REJECTED_SHARE = 0.005;
const MAX_QUOTED_LENGTH = 60;

function normalizeHeader(header: string): string {
  return header.toLowerCase().replace(/[\s_]+/g, '');
}

function quoteValue(value = ''): string {
  return JSON.stringify(value.slice(0, MAX_QUOTED_LENGTH));
}

/** Returns the column of `schema` for each header, or false for the others. */
function matchColumns(
  headers: string[],
  schema: z.ZodObject
): (string | false)[] {
  const expectedColumns = Object.keys(schema.shape);
  const columns = headers.map(
    header =>
      expectedColumns.find(
        column => normalizeHeader(column) === normalizeHeader(header)
      ) ?? false
  );
  for (const column of expectedColumns) {
    if (!columns.includes(column)) {
      throw new Error(
        `missing column "${column}"; expected a comma-separated header in the first line, found ${quoteValue(headers.join(','))}`
      );
    }
    if (columns.indexOf(column) !== columns.lastIndexOf(column)) {
      throw new Error(`column "${column}" appears more than once`);
    }
  }
  return columns;
}

/** The keys of `schema` are the required columns. */
export function parseExport<Schema extends z.ZodObject>(
  bytes: Buffer,
  schema: Schema,
  minimumRowCount: number
): ParsedExport<z.output<Schema>> {
  if (!isUtf8(bytes)) {
    throw new Error('the file is not UTF-8 text; save it as CSV UTF-8');
  }
  const rows: z.output<Schema>[] = [];
  const rejections: string[] = [];
  parse<Record<string, string>>(bytes, {
    bom: true,
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    columns: (headers: string[]) => matchColumns(headers, schema),
    on_record: (record, { lines }) => {
      const result = schema.safeParse(record);
      if (result.success) {
        rows.push(result.data);
      } else {
        const [issue] = result.error.issues;
        const column = String(issue?.path[0]);
        rejections.push(
          `line ${lines}, column "${column}", value ${quoteValue(record[column])}: ${issue?.message}`
        );
      }
      return null;
    },
  });
  if (rejections.length > rows.length * MAX_REJECTED_SHARE) {
    throw new Error(
      `${rejections.length} of ${rows.length + rejections.length} rows are invalid; the first is ${rejections[0]}`
    );
  }
  if (rows.length < minimumRowCount) {
    throw new Error(
      `implausibly small export: ${rows.length} rows, expected at least ${minimumRowCount}`
    );
  }
  return { rows, rejections };
}
