// Schemas for field forms that several providers use.

import { z } from 'zod';
import { parseWinnipegTimestamp } from '../../domain/time/winnipegTime';

/** A provider's key, sent as a number or a string. */
export const idSchema = z
  .union([z.string().trim().min(1), z.number()])
  .transform(String);

/** A number, sent as a number or a string. Null and '' are not 0. */
export const numericSchema = z
  .union([z.number(), z.string().trim().min(1).transform(Number)])
  .pipe(z.number());

/** Optional text; absent and null become ''. */
export const textSchema = z
  .string()
  .nullish()
  .transform(text => text?.trim() ?? '');

/** An offset-free Winnipeg timestamp, as epoch milliseconds. */
export const winnipegTimestampSchema = z
  .string()
  .transform(parseWinnipegTimestamp)
  .pipe(z.number());

/** An ISO timestamp with an offset, as epoch milliseconds. */
export const utcTimestampSchema = z.iso
  .datetime({ offset: true })
  .transform(timestamp => Date.parse(timestamp));
