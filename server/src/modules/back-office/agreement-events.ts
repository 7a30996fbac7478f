import { z } from 'zod';

import type { MessageRow } from '../../database/schema/chat.js';
import { messageSchema } from '../chat/chat.schemas.js';
import { scheduleSchema } from '../parcels/schedule.schemas.js';

/** Holds nothing that a party wrote: that is private, and reading it is audited. */
export const agreementEventSchema = messageSchema
  .pick({ id: true, event: true, priceCents: true, sentAt: true })
  .extend({
    schedule: scheduleSchema.nullable(),
    proposerId: z.string().nullable().describe('Null unless the event concerns a new date.'),
  })
  .meta({ id: 'AgreementEvent' });

export function toAgreementEvent(message: MessageRow): z.input<typeof agreementEventSchema> {
  const { id, event, priceCents, sentAt, details } = message;
  return {
    id,
    event,
    priceCents,
    sentAt,
    schedule: details.scheduleProposal?.schedule ?? details.schedule ?? null,
    proposerId: details.scheduleProposal?.proposerId ?? null,
  };
}
