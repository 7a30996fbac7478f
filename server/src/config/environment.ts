import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });

export const databaseEnvironmentSchema = z.object({ DATABASE_URL: z.string() });

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: httpUrlSchema,
  HMAC_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  PHOTO_DIRECTORY: z.string(),
  PAYMENT_GATEWAY_URL: httpUrlSchema,
  PAYMENT_GATEWAY_SECRET: z.string(),
  PUSH_RELAY_URL: httpUrlSchema.optional(),
  IOS_BUNDLE_ID: z.string().default('app.hayon'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CORS_ORIGINS: z
    .string()
    .transform((origins) => origins.split(',').map((origin) => origin.trim()))
    .default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

/** Parses `variables`, or throws an error that names each missing or invalid one. */
export function parseEnvironment<Environment>(
  schema: z.ZodType<Environment>,
  variables: NodeJS.ProcessEnv,
): Environment {
  const nonEmptyVariables = Object.fromEntries(
    Object.entries(variables).filter(([, value]) => value),
  );
  const result = schema.safeParse(nonEmptyVariables, {
    error: (issue) => (issue.input === undefined ? 'missing' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid environment variables:\n${lines.join('\n')}`);
  }
  return result.data;
}
