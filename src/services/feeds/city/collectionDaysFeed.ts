// The collection weekdays of every address on one street (dataset 6rcy-9uik).
// The house number is matched on the device and never sent.

import capitalize from 'lodash-es/capitalize';
import { z } from 'zod';
import type { CollectionDays } from '../../../domain/collection/collectionDays';
import { WEEKDAY_NAMES } from '../../../domain/time/formatTime';
import type { FeedDefinition } from '../feedDefinition';
import { textSchema } from '../fieldSchemas';
import { parseRows } from '../parseRows';
import { buildPortalRequest, quoteSoql } from './portal';

const upperCaseTextSchema = textSchema.transform(text =>
  text.toUpperCase().replace(/\s+/g, ' ')
);

function parseWeekday(text = ''): string | null {
  return WEEKDAY_NAMES.find(name => name === capitalize(text)) ?? null;
}

const cartDaySchema = textSchema
  .refine(text => text === '' || parseWeekday(text), 'Expected a weekday')
  .transform(text => parseWeekday(text));

const rowSchema = z
  .object({
    combined_address: upperCaseTextSchema.pipe(z.string().min(1)),
    garbage_collection_day: cartDaySchema,
    recycle_collection_day: cartDaySchema,
    /** "FRIDAY A". An unreadable value must not cost the home its cart days. */
    yard_waste_collection_day: upperCaseTextSchema,
  })
  // Renamed columns then fail the feed, instead of replacing the stored days.
  .refine(
    row => row.garbage_collection_day ?? row.recycle_collection_day,
    'Expected garbage_collection_day or recycle_collection_day'
  );

function escapeLikeWildcards(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

export const collectionDaysFeed: FeedDefinition<
  CollectionDays,
  { streetName: string }
> = {
  id: 'city-collection-days',
  label: 'Collection days',
  provider: 'city',
  isDeferred: true,
  retention: 'permanent',
  buildRequests({ streetName }) {
    // The trailing wildcard admits units. It also admits streets with longer
    // names, which `matchHome` excludes.
    const pattern = quoteSoql(`% ${escapeLikeWildcards(streetName)}%`);
    return [
      buildPortalRequest('6rcy-9uik', {
        $where: `upper(combined_address) like ${pattern}`,
      }),
    ];
  },
  parseBody: body =>
    parseRows(body, rowSchema, row => {
      const yardText = row.yard_waste_collection_day;
      return {
        id: row.combined_address,
        address: row.combined_address,
        garbageDay: row.garbage_collection_day,
        recyclingDay: row.recycle_collection_day,
        yardDay: parseWeekday(yardText.split(' ')[0]),
        yardArea: / ([AB])$/.exec(yardText)?.[1] ?? null,
      };
    }),
};
