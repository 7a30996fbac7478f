import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate, Locale, Timestamp } from '@api/types.gen';
import { TRANSLATORS } from '@/i18n/translate';
import { addCalendarDays, toCalendarDate } from './calendar';

const NO_BREAK_SPACE = '\u00A0';
const DATE_FNS_LOCALES = { en: enGB, fr };

/** "12 Mar", "Fri 12 March", "Fri 12", "March 2027" and "12 Mar 2027". */
const DATE_PATTERNS = {
  short: 'd MMM',
  long: 'EEE d MMMM',
  weekday: 'EEE d',
  month: 'LLLL yyyy',
  withYear: 'd MMM yyyy',
};

export interface Formatters {
  formatNumber: (value: number, fractionDigitCount?: number) => string;
  /** "60 €" or "60.50 €". */
  formatEuros: (cents: number) => string;
  /** "60.00 €", for sums and receipts. */
  formatExactEuros: (cents: number) => string;
  formatQuantity: (value: number, unit: 'kg' | 'km' | 'cm' | 'm³') => string;
  formatDate: (date: CalendarDate | Timestamp, style?: keyof typeof DATE_PATTERNS) => string;
  formatDateRange: (start: CalendarDate, end: CalendarDate, style?: 'short' | 'long') => string;
  /** "Today", "Tomorrow", "Yesterday" or "Fri 12 March". */
  formatRelativeDay: (date: CalendarDate | Timestamp) => string;
  /** "2027-03" gives "March", capitalized in French too. */
  formatMonthName: (month: string) => string;
  formatTime: (instant: Timestamp) => string;
  /** "Fri 12 March, 09:12". */
  formatDateTime: (instant: Timestamp) => string;
}

export function createFormatters(locale: Locale): Formatters {
  const t = TRANSLATORS[locale];
  const flexibleFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const fixedFormats = [0, 1, 2].map(
    (digitCount) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      }),
  );

  function formatNumber(value: number, fractionDigitCount = -1): string {
    return (fixedFormats[fractionDigitCount] ?? flexibleFormat).format(value);
  }

  function applyPattern(date: string, pattern: string): string {
    return format(parseISO(date), pattern, { locale: DATE_FNS_LOCALES[locale] });
  }

  return {
    formatNumber,
    formatEuros: (cents) =>
      `${formatNumber(cents / 100, cents % 100 === 0 ? 0 : 2)}${NO_BREAK_SPACE}€`,
    formatExactEuros: (cents) => `${formatNumber(cents / 100, 2)}${NO_BREAK_SPACE}€`,
    formatQuantity: (value, unit) => `${formatNumber(value)}${NO_BREAK_SPACE}${unit}`,
    formatDate: (date, style = 'long') => applyPattern(date, DATE_PATTERNS[style]),
    formatDateRange: (start, end, style = 'short') => {
      const endText = applyPattern(end, DATE_PATTERNS[style]);
      if (start === end) {
        return endText;
      }
      if (applyPattern(start, DATE_PATTERNS.month) !== applyPattern(end, DATE_PATTERNS.month)) {
        return `${applyPattern(start, DATE_PATTERNS[style])} – ${endText}`;
      }
      return style === 'short'
        ? `${applyPattern(start, 'd')}–${endText}`
        : `${applyPattern(start, DATE_PATTERNS.weekday)} – ${endText}`;
    },
    formatRelativeDay: (date) => {
      const today = toCalendarDate(new Date());
      const namesByDate = {
        [today]: t('common.today'),
        [addCalendarDays(today, 1)]: t('common.tomorrow'),
        [addCalendarDays(today, -1)]: t('common.yesterday'),
      };
      return (
        namesByDate[toCalendarDate(parseISO(date))] ??
        capitalizeText(applyPattern(date, DATE_PATTERNS.long))
      );
    },
    formatMonthName: (month) => capitalizeText(applyPattern(month, 'LLLL')),
    formatTime: (instant) => applyPattern(instant, 'HH:mm'),
    formatDateTime: (instant) => applyPattern(instant, `${DATE_PATTERNS.long}, HH:mm`),
  };
}

/** "18 min", "2 h" or "2 h 05", in both languages. */
export function formatDuration(durationMinutes: number): string {
  const totalMinutes = Math.round(durationMinutes);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes}${NO_BREAK_SPACE}min`;
  }
  const hoursText = `${hours}${NO_BREAK_SPACE}h`;
  return minutes === 0
    ? hoursText
    : `${hoursText}${NO_BREAK_SPACE}${String(minutes).padStart(2, '0')}`;
}

/** "+18 min · 11 km", or the time alone when a slower road adds no distance. */
export function formatDetour(detourMinutes: number, detourKm: number): string {
  const duration = `+${formatDuration(detourMinutes)}`;
  const roundedKm = Math.round(detourKm);
  return roundedKm === 0 ? duration : `${duration} · ${roundedKm}${NO_BREAK_SPACE}km`;
}

/** "29:05". */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function formatDimensions(item: {
  lengthCm: number;
  widthCm: number;
  heightCm: number;
}): string {
  return `${item.lengthCm} × ${item.widthCm} × ${item.heightCm}${NO_BREAK_SPACE}cm`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatRoute(...townNames: string[]): string {
  return townNames.join(' → ');
}
