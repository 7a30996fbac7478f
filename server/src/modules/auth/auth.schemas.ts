import { z } from 'zod';

import { createCodeSchema, emailSchema } from '../../common/field-schemas.js';
import { localeSchema } from '../../common/locale.js';
import { accountSchema } from '../users/users.schemas.js';

export const SIGN_IN_CODE_LENGTH = 6;

export const codeRequestSchema = z
  .object({ email: emailSchema, locale: localeSchema.default('en') })
  .meta({ id: 'CodeRequest' });
export type CodeRequest = z.output<typeof codeRequestSchema>;

export const codeVerificationSchema = codeRequestSchema
  .extend({ code: createCodeSchema(SIGN_IN_CODE_LENGTH) })
  .meta({ id: 'CodeVerification' });
export type CodeVerification = z.output<typeof codeVerificationSchema>;

export const signInResultSchema = z
  .object({ token: z.string(), user: accountSchema })
  .meta({ id: 'SignInResult' });
export type SignInResult = z.input<typeof signInResultSchema>;
