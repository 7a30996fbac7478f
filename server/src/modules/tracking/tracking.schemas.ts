import { z } from 'zod';

import { createPageSchema } from '../../common/pagination.js';
import { stopNameEnum } from '../../database/schema/tracking.js';

export const stopNameSchema = z.enum(stopNameEnum.enumValues).meta({ id: 'StopName' });

export const trackingLinkSchema = z
  .object({ stopName: stopNameSchema, url: z.string() })
  .meta({ id: 'TrackingLink' });
export type TrackingLink = z.input<typeof trackingLinkSchema>;

export const trackingLinkPageSchema = createPageSchema(trackingLinkSchema).meta({
  id: 'TrackingLinkPage',
});
