import { z } from 'zod';

import { createPageSchema } from '../../common/pagination.js';
import { stopNameSchema } from '../driver-positions/driver-positions.schemas.js';

export const trackingLinkSchema = z
  .object({ stopName: stopNameSchema, url: z.string() })
  .meta({ id: 'TrackingLink' });
export type TrackingLink = z.input<typeof trackingLinkSchema>;

export const trackingLinkPageSchema = createPageSchema(trackingLinkSchema).meta({
  id: 'TrackingLinkPage',
});
