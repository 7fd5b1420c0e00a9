// The City's collection calendar of one address (myutility.winnipeg.ca), with
// holiday moves applied. It is the only source of yard waste dates.

import sortBy from 'lodash-es/sortBy';
import { z } from 'zod';
import {
  type CollectionSchedule,
  STREAMS,
} from '../../../domain/collection/pickups';
import { toCalendarDate } from '../../../domain/time/winnipegTime';
import type { FeedDefinition } from '../feedDefinition';
import { textSchema } from '../fieldSchemas';
import { parseEnvelope, parseRows } from '../parseRows';

const CALENDAR_URL =
  'https://myutility.winnipeg.ca/UtilityBillingService/CollectionManagement/getCollectionManagementDetails';

const streamDetailsSchema = z.object({ PickupDay: textSchema }).nullish();

const envelopeSchema = z.object({
  Address: z.object({
    GarbageDetails: streamDetailsSchema,
    RecyclingDetails: streamDetailsSchema,
    YardWasteDetails: streamDetailsSchema,
    PickUpDateDetails: z.array(z.unknown()),
  }),
});

const entrySchema = z.object({
  Date: z.iso.date(),
  WasteTypes: z.array(
    z.object({ WasteTypeCode: z.string(), IsEligible: z.boolean() })
  ),
});

interface CalendarParams {
  address: string;
  /**
   * Not sent. It is part of the cache key, so that a calendar fetched before
   * the City changed the home's weekday is discarded.
   */
  daysKey?: string;
}

export const collectionCalendarFeed: FeedDefinition<
  CollectionSchedule,
  CalendarParams
> = {
  id: 'city-collection-calendar',
  label: 'Collection calendar',
  provider: 'city',
  isDeferred: true,
  // Reminders reach four weeks ahead, and a failed fetch must not change them.
  retention: 'permanent',
  buildRequests: ({ address }) => [{ url: CALENDAR_URL, query: { address } }],
  parseBody(body, now) {
    const { Address: address } = parseEnvelope(body, envelopeSchema);
    const { records, rejectedCount } = parseRows(
      address.PickUpDateDetails,
      entrySchema,
      entry => ({
        id: entry.Date,
        date: entry.Date,
        codes: entry.WasteTypes.filter(type => type.IsEligible).map(
          type => type.WasteTypeCode
        ),
      })
    );
    const today = toCalendarDate(now);
    const entries = sortBy(records, 'date').filter(({ date }) => date >= today);
    const detailsByStream = {
      garbage: address.GarbageDetails,
      recycling: address.RecyclingDetails,
      yard: address.YardWasteDetails,
    };

    return {
      records: STREAMS.map(stream => {
        const nextDates = entries
          .filter(({ codes }) => codes.includes(stream.toUpperCase()))
          .map(({ date }) => date);
        // Carts are collected all year, so the calendar says nothing past their
        // last date: it may end early, or be of a neighbour without carts.
        const through =
          stream === 'yard' ? entries.at(-1)?.date : nextDates.at(-1);
        return {
          id: stream,
          zone: detailsByStream[stream]?.PickupDay ?? '',
          stream,
          nextDates,
          // A dropped entry may have been a pickup.
          coverage:
            through && rejectedCount === 0 ? { from: today, through } : null,
        };
      }),
      rejectedCount,
    };
  },
};
