import { z } from 'zod';

import { appVersionSchema } from '../../common/app-version.js';

/** Identifiers and numbers only, so that no free text can reach the log. */
export const crashReportSchema = z
  .object({
    errorName: z
      .string()
      .max(60)
      .regex(/^[\w ]+$/),
    frames: z
      .array(
        z
          .string()
          .max(120)
          .regex(/^[\w$.<>]+:\d+:\d+$/),
      )
      .max(30)
      .describe('Each is function:line:column in the bundle.'),
    appVersion: appVersionSchema,
    platform: z.enum(['ios', 'android']),
    isFatal: z.boolean(),
  })
  .meta({ id: 'CrashReport' });
export type CrashReport = z.output<typeof crashReportSchema>;
