import { z } from 'zod';

import { calendarDateSchema, idSchema } from '../../common/field-schemas.js';
import { createPageSchema } from '../../common/pagination.js';
import { parcelSummarySchema } from '../parcels/parcels.schemas.js';
import { weekdaySchema } from '../search/search.schemas.js';
import { publicUserSchema } from '../users/users.schemas.js';

/** All that a sender learns of a visible alert. */
const publicTripSchema = z
  .object({
    originTown: z.string(),
    destinationTown: z.string(),
    weekdays: z.array(weekdaySchema),
    date: calendarDateSchema.nullable(),
    detourMinutes: z
      .int()
      .nullable()
      .describe('From the centres of the two towns. Null for a trip with stops.'),
  })
  .meta({ id: 'PublicTrip' });
export type PublicTrip = z.input<typeof publicTripSchema>;

const matchingDriverSchema = z
  .object({
    driver: publicUserSchema,
    trip: publicTripSchema.nullable().describe('Null unless a visible alert matches the parcel.'),
    hasDeliveredBefore: z.boolean(),
    isInvited: z.boolean(),
  })
  .meta({ id: 'MatchingDriver' });
export type MatchingDriver = z.input<typeof matchingDriverSchema>;

export const matchingDriversSchema = createPageSchema(matchingDriverSchema)
  .extend({ remainingInvitationCount: z.int() })
  .meta({ id: 'MatchingDrivers' });
export type MatchingDrivers = z.input<typeof matchingDriversSchema>;

export const newInvitationSchema = z.object({ driverId: idSchema }).meta({ id: 'NewInvitation' });
export type NewInvitation = z.output<typeof newInvitationSchema>;

const invitationSchema = z
  .object({ parcel: parcelSummarySchema, sender: publicUserSchema })
  .meta({ id: 'Invitation' });
export type Invitation = z.input<typeof invitationSchema>;

export const invitationPageSchema = createPageSchema(invitationSchema).meta({
  id: 'InvitationPage',
});
