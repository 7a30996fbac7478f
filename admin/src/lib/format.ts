import type { CalendarDate, ParcelSummary, Timestamp, UserReference } from '@api/types.gen';

const LOCALE = 'en-GB';
const NO_BREAK_SPACE = '\u00A0';

/** Every deadline is in Paris time, wherever the agent works. */
const MARKET_TIME_ZONE = 'Europe/Paris';

export function formatCents(cents: number): string {
  const euros = (cents / 100).toLocaleString(LOCALE, { minimumFractionDigits: 2 });
  return `${euros}${NO_BREAK_SPACE}€`;
}

/** "12 Mar", with the year when it is not the current one. */
export function formatDate(value: Timestamp | CalendarDate): string {
  const date = new Date(value);
  const isCurrentYear = formatYear(date) === formatYear(new Date());
  return formatInParis(date, {
    day: 'numeric',
    month: 'short',
    year: isCurrentYear ? undefined : 'numeric',
  });
}

/** "Mar 2027". */
export function formatMonth(date: CalendarDate): string {
  return formatInParis(new Date(date), { month: 'short', year: 'numeric' });
}

export function getToday(): CalendarDate {
  return formatInParis(new Date(), { dateStyle: 'short' }).split('/').reverse().join('-');
}

export function formatNumber(value: number): string {
  return value.toLocaleString(LOCALE);
}

export function formatDateTime(timestamp: Timestamp): string {
  return `${formatDate(timestamp)}, ${formatInParis(new Date(timestamp), { timeStyle: 'short' })}`;
}

export function formatDuration(seconds: number): string {
  const minutes = Math.max(1, Math.ceil(seconds / 60));
  const hours = Math.floor(minutes / 60);
  if (hours === 0) {
    return `${minutes}${NO_BREAK_SPACE}min`;
  }
  return hours < 48 ? `${hours}${NO_BREAK_SPACE}h` : formatCount(Math.floor(hours / 24), 'day');
}

export function formatAge(timestamp: Timestamp): string {
  return formatDuration((Date.now() - Date.parse(timestamp)) / 1000);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString(LOCALE)}${NO_BREAK_SPACE}${count === 1 ? singular : plural}`;
}

export function formatRoute({ pickupTown, dropTown }: ParcelSummary): string {
  return `${pickupTown} to ${dropTown}`;
}

export function formatUserName({ displayName, email }: UserReference): string {
  return displayName ?? email ?? 'Deleted user';
}

/** For values that have no fixed list of labels: `account_closed` gives "Account closed". */
export function formatIdentifier(identifier: string): string {
  const words = identifier
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replaceAll('_', ' ')
    .toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function formatYear(date: Date): string {
  return formatInParis(date, { year: 'numeric' });
}

function formatInParis(date: Date, options: Intl.DateTimeFormatOptions): string {
  return date.toLocaleString(LOCALE, { ...options, timeZone: MARKET_TIME_ZONE });
}
