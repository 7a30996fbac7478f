import { z } from 'zod';

export const secondFactorSchema = z
  .object({
    isVerified: z.boolean().describe('Whether this session has passed the second factor.'),
    enrolment: z
      .object({
        key: z.string().describe('The Base32 key, for typing into an authenticator app.'),
        uri: z.string().describe('The otpauth URI, for a QR code.'),
      })
      .meta({ id: 'SecondFactorEnrolment', description: 'Given until the agent has enrolled.' })
      .nullable(),
  })
  .meta({ id: 'SecondFactor' });
export type SecondFactor = z.input<typeof secondFactorSchema>;
