import { z } from 'zod';

/** The payload of `session.start`, a socket's first frame. The server answers `session.ready`. */
export const sessionStartSchema = z
  .object({ token: z.string().max(200) })
  .meta({ id: 'SessionStart' });
export type SessionStart = z.output<typeof sessionStartSchema>;

/** The payload of `resource.changed`: what the app should fetch again. */
export const resourceChangeSchema = z
  .object({
    resource: z.enum([
      'account',
      'address',
      'alert',
      'card',
      'counterpart',
      'draft',
      'parcel',
      'settings',
      'sharing',
      'ticket',
      'wallet',
    ]),
    id: z.string(),
  })
  .meta({ id: 'ResourceChange' });
export type ResourceChange = z.output<typeof resourceChangeSchema>;
