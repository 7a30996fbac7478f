import { z } from 'zod';

import { appVersionSchema } from '../common/app-version.js';
import { operatorEnvironmentSchema } from './operator.js';

const httpUrlSchema = z.url({ protocol: /^https?$/, abort: true });

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** Sign-in codes and the gateway's secret must not cross a network unencrypted. */
function isEncryptedOrLoopback(url: string): boolean {
  const { protocol, hostname, searchParams } = new URL(url);
  // Without `requireTLS`, an smtp: connection stays unencrypted when STARTTLS is not offered.
  const requiresStartTls = protocol === 'smtp:' && searchParams.get('requireTLS') === 'true';
  const isEncrypted = ['https:', 'smtps:'].includes(protocol) || requiresStartTls;
  return isEncrypted || LOOPBACK_HOST_PATTERN.test(hostname);
}

export const databaseEnvironmentSchema = z.object({ DATABASE_URL: z.string() });

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: httpUrlSchema,
  HMAC_SECRET: z.string().min(32),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, abort: true })
    .refine(isEncryptedOrLoopback, 'must use smtps:// or ?requireTLS=true, except on loopback'),
  MAIL_FROM: z.string(),
  PHOTO_DIRECTORY: z.string(),
  PAYMENT_GATEWAY_URL: httpUrlSchema.refine(
    isEncryptedOrLoopback,
    'must use https://, except on loopback',
  ),
  PAYMENT_GATEWAY_SECRET: z.string(),
  PUSH_RELAY_URL: httpUrlSchema.optional(),
  MINIMUM_APP_VERSION: appVersionSchema.default('1.0.0'),
  IOS_BUNDLE_ID: z.string().default('app.hayon'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CORS_ORIGINS: z
    .string()
    .transform((origins) => origins.split(',').map((origin) => origin.trim()))
    .default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  ...operatorEnvironmentSchema.shape,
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
