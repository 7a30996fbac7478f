import { TRANSLATORS } from '@/i18n/translate';
import { createCardSchema, EMPTY_CARD_VALUES, formatCardNumber, formatExpiry } from './card-form';

jest.useFakeTimers({ now: new Date('2027-03-08T09:00:00') });

const cardSchema = createCardSchema(TRANSLATORS.en);
const VALID_CARD = { number: '4242 4242 4242 4242', expiry: '08 / 29', securityCode: '012' };

it.each([
  ['42424', '4242 4'],
  ['4242 ', '4242'],
  ['4242-4242-4242-4242', '4242 4242 4242 4242'],
  ['378282246310005', '3782 822463 10005'],
  ['55555555555544449', '5555 5555 5555 4444'],
])('formats the number "%s" as "%s"', (text, expectedText) => {
  expect(formatCardNumber(text)).toBe(expectedText);
});

it.each([
  ['1', '1'],
  ['8', '08'],
  ['1229', '12 / 29'],
  ['08 / ', '08'],
  ['08 / 291', '08 / 29'],
  ['1/2029', '01 / 29'],
])('formats the expiry "%s" as "%s"', (text, expectedText) => {
  expect(formatExpiry(text)).toBe(expectedText);
});

it('shortens a four-digit year that is typed one key at a time', () => {
  expect([...'08/2029'].reduce((text, key) => formatExpiry(text + key), '')).toBe('08 / 29');
});

it('converts a valid card to what the gateway takes', () => {
  expect(cardSchema.parse(VALID_CARD)).toEqual({
    number: '4242424242424242',
    expiryMonth: 8,
    expiryYear: 2029,
    securityCode: '012',
  });
});

it.each([
  ['a mistyped digit', { number: '4242 4242 4242 4241' }, ['number']],
  ['an unfinished year', { expiry: '08 / 202' }, ['expiry']],
  ['an expired card', { expiry: '02 / 27' }, ['expiry']],
  ['a 3-digit code for American Express', { number: '3782 822463 10005' }, ['securityCode']],
  ['every empty field at once', EMPTY_CARD_VALUES, ['number', 'expiry', 'securityCode']],
])('refuses %s', (_description, changes, expectedFields) => {
  const { error } = cardSchema.safeParse({ ...VALID_CARD, ...changes });
  expect(error?.issues.flatMap(({ path }) => path)).toEqual(expectedFields);
});
