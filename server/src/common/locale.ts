import { z } from 'zod';

export const LOCALES = ['en', 'fr'] as const;
export const localeSchema = z.enum(LOCALES).meta({ id: 'Locale' });
export type Locale = z.infer<typeof localeSchema>;

/** Formats `cents` with the euro sign after the amount, and no decimals for whole euros. */
export function formatEuros(cents: number, locale: Locale): string {
  const minimumFractionDigits = cents % 100 === 0 ? 0 : 2;
  return `${(cents / 100).toLocaleString(locale, { minimumFractionDigits })}\u00A0€`;
}
