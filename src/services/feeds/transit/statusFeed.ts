// Whether Winnipeg Transit runs its regular schedule or an emergency plan.

import { z } from 'zod';
import type { ServiceStatus } from '../../../domain/transit/transitBriefing';
import type { FeedDefinition } from '../feedDefinition';
import { textSchema } from '../fieldSchemas';
import { parseEnvelope } from '../parseRows';
import { buildTransitRequest } from './transitApi';

const envelopeSchema = z.object({
  status: z.object({
    value: z.string().trim().toLowerCase().min(1),
    message: textSchema,
  }),
});

export const statusFeed: FeedDefinition<ServiceStatus> = {
  id: 'transit-status',
  label: 'Transit service status',
  provider: 'transit',
  buildRequests: () => [buildTransitRequest('statuses/schedule')],
  parseBody(body) {
    const { value, message } = parseEnvelope(body, envelopeSchema).status;
    const isEmergency = value !== 'regular';
    return {
      records: [{ id: 'transit-status:schedule', value, isEmergency, message }],
      rejectedCount: 0,
    };
  },
};
