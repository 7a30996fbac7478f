import type { Request } from 'express';
import { z } from 'zod';

import type { CalendarDate } from './calendar.js';

export const LOCALES = ['en', 'fr'] as const;
export const localeSchema = z.enum(LOCALES).meta({ id: 'Locale' });
export type Locale = z.infer<typeof localeSchema>;

export type LocalizedText = Record<Locale, string>;

export const TAGLINE: LocalizedText = {
  en: 'Hayon · Someone is already driving there.',
  fr: 'Hayon · Quelqu’un fait déjà le trajet.',
};

const WHOLE_AMOUNT_FORMATS: Record<Locale, Intl.NumberFormat> = {
  en: new Intl.NumberFormat('en'),
  fr: new Intl.NumberFormat('fr'),
};
const EXACT_AMOUNT_FORMATS: Record<Locale, Intl.NumberFormat> = {
  en: new Intl.NumberFormat('en', { minimumFractionDigits: 2 }),
  fr: new Intl.NumberFormat('fr', { minimumFractionDigits: 2 }),
};

/** The `lang` parameter overrides the browser's `Accept-Language`. */
export function selectPageLocale(request: Request): Locale {
  return localeSchema.catch('en').parse(request.query.lang ?? request.acceptsLanguages('fr', 'en'));
}

/** Formats `2027-03-08` as `08/03/2027`, which French and British readers both expect. */
export function formatNumericDate(date: CalendarDate): string {
  return date.split('-').reverse().join('/');
}

/** Formats `cents` with two decimals, for documents. */
export function formatExactEuros(cents: number, locale: Locale): string {
  return `${EXACT_AMOUNT_FORMATS[locale].format(cents / 100)}\u00A0€`;
}

/** Formats `cents` with the euro sign after the amount, and no decimals for whole euros. */
export function formatEuros(cents: number, locale: Locale): string {
  return cents % 100 === 0
    ? `${WHOLE_AMOUNT_FORMATS[locale].format(cents / 100)}\u00A0€`
    : formatExactEuros(cents, locale);
}
