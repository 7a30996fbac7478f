import { z } from 'zod';

import {
  createCodeSchema,
  emailSchema,
  idSchema,
  textSchema,
  timestampSchema,
} from '../../common/field-schemas.js';
import { localeSchema } from '../../common/locale.js';
import { createPageSchema } from '../../common/pagination.js';
import { accountSchema } from '../users/users.schemas.js';

export const SIGN_IN_CODE_LENGTH = 6;

const MAX_DEVICE_NAME_LENGTH = 60;

export const codeFormSchema = z
  .object({ code: createCodeSchema(SIGN_IN_CODE_LENGTH) })
  .meta({ id: 'CodeForm' });
export type CodeForm = z.output<typeof codeFormSchema>;

export const emailFormSchema = z.object({ email: emailSchema }).meta({ id: 'EmailForm' });
export type EmailForm = z.output<typeof emailFormSchema>;

export const emailChangeSchema = emailFormSchema
  .extend(codeFormSchema.shape)
  .meta({ id: 'EmailChange' });
export type EmailChange = z.output<typeof emailChangeSchema>;

export const codeRequestSchema = emailFormSchema
  .extend({
    locale: localeSchema.default('en'),
    clientId: idSchema.optional().describe('Chosen by the caller, so that a repeat sends no code.'),
  })
  .meta({ id: 'CodeRequest' });
export type CodeRequest = z.output<typeof codeRequestSchema>;

export const codeVerificationSchema = codeRequestSchema
  .omit({ clientId: true })
  .extend({
    ...codeFormSchema.shape,
    deviceName: textSchema
      .overwrite((name) => [...name].slice(0, MAX_DEVICE_NAME_LENGTH).join(''))
      .optional()
      .describe("Shown in the user's list of devices. A long name is shortened."),
  })
  .meta({ id: 'CodeVerification' });
export type CodeVerification = z.output<typeof codeVerificationSchema>;

export const signInResultSchema = z
  .object({ token: z.string(), user: accountSchema })
  .meta({ id: 'SignInResult' });
export type SignInResult = z.input<typeof signInResultSchema>;

const deviceSessionSchema = z
  .object({
    id: z.string(),
    deviceName: z.string().nullable(),
    isCurrent: z.boolean(),
    createdAt: timestampSchema.nullable(),
    lastUsedAt: timestampSchema.describe('Up to a day before the last request.'),
  })
  .meta({ id: 'DeviceSession' });
export type DeviceSession = z.input<typeof deviceSessionSchema>;

export const deviceSessionPageSchema = createPageSchema(deviceSessionSchema).meta({
  id: 'DeviceSessionPage',
});
