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

export const collectionCalendarFeed: FeedDefinition<
  CollectionSchedule,
  { address: string }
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
    const through = entries.at(-1)?.date;
    // A dropped entry may have been a pickup, so the list is then incomplete.
    const coverage =
      through && rejectedCount === 0 ? { from: today, through } : null;
    const detailsByStream = {
      garbage: address.GarbageDetails,
      recycling: address.RecyclingDetails,
      yard: address.YardWasteDetails,
    };

    return {
      rejectedCount,
      records: STREAMS.map(stream => {
        const nextDates = entries
          .filter(({ codes }) => codes.includes(stream.toUpperCase()))
          .map(({ date }) => date);
        // The calendar is usually a neighbour's. If that address has no cart
        // service, it says nothing about the home's weekly pickups.
        const isApplicable = stream === 'yard' || nextDates.length > 0;
        return {
          id: stream,
          zone: detailsByStream[stream]?.PickupDay ?? '',
          stream,
          nextDates,
          coverage: isApplicable ? coverage : null,
        };
      }),
    };
  },
};
