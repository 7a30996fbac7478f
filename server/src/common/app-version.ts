import { z } from 'zod';

export const appVersionSchema = z
  .string()
  .max(14)
  .regex(/^\d+\.\d+\.\d+$/);

const VERSION_COLLATOR = new Intl.Collator('en', { numeric: true });

export function isOlderVersion(version: string, otherVersion: string): boolean {
  return VERSION_COLLATOR.compare(version, otherVersion) < 0;
}
