import { z } from 'zod';

export const LOCALES = ['en', 'fr'] as const;
export const localeSchema = z.enum(LOCALES).meta({ id: 'Locale' });
export type Locale = z.infer<typeof localeSchema>;

export type LocalizedText = Record<Locale, string>;

export const TAGLINE: LocalizedText = {
  en: 'Hayon · Someone is already driving there.',
  fr: 'Hayon · Quelqu’un fait déjà le trajet.',
};

/** Formats `cents` with the euro sign after the amount, and no decimals for whole euros. */
export function formatEuros(cents: number, locale: Locale): string {
  const minimumFractionDigits = cents % 100 === 0 ? 0 : 2;
  return `${(cents / 100).toLocaleString(locale, { minimumFractionDigits })}\u00A0€`;
}
