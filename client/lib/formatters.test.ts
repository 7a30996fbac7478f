import { formatPhone } from '@shared/format-phone';
import { createFormatters, formatCountdown, formatDetour, formatDuration } from './formatters';

const english = createFormatters('en');
const french = createFormatters('fr');
const normalizeSpaces = (text: string) => text.replace(/\s/g, ' ');

it('leaves the decimals out of whole euros', () => {
  expect(normalizeSpaces(english.formatEuros(100_000))).toBe('1,000 €');
});

it('writes French amounts with a decimal comma', () => {
  expect(normalizeSpaces(french.formatEuros(120_050))).toBe('1 200,50 €');
});

it.each([
  ['2027-03-12', '12 Mar'],
  ['2027-03-15', '12–15 Mar'],
  ['2027-04-02', '12 Mar – 2 Apr'],
])('writes a range from 12 March to %s as "%s"', (end, expected) => {
  expect(english.formatDateRange('2027-03-12', end)).toBe(expected);
});

it('pads the seconds of a countdown', () => {
  expect(formatCountdown(1745)).toBe('29:05');
});

it('writes a French phone number in pairs', () => {
  expect(normalizeSpaces(formatPhone('+33639981234'))).toBe('06 39 98 12 34');
});

it.each([
  [18, '18 min'],
  [119.6, '2 h'],
  [125, '2 h 05'],
])('writes %d minutes as "%s"', (durationMinutes, expected) => {
  expect(normalizeSpaces(formatDuration(durationMinutes))).toBe(expected);
});

it('writes a detour in minutes and whole kilometres', () => {
  expect(normalizeSpaces(formatDetour(18, 10.6))).toBe('+18 min · 11 km');
});
