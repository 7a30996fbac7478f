import { TRANSLATORS } from '@/i18n/translate';
import { getTicketPreview, getTicketTitle } from './ticket-texts';

it.each([
  { kind: 'question', topic: 'damage', expected: 'Damaged item' },
  { kind: 'dispute', topic: 'damage', expected: 'Delivery problem' },
] as const)('titles a $kind about $topic "$expected"', ({ expected, ...ticket }) => {
  expect(getTicketTitle(ticket, TRANSLATORS.en)).toBe(expected);
});

it.each([
  { lastMessageBody: 'I rang twice.', reason: 'nobody_there', expected: 'I rang twice.' },
  { lastMessageBody: '', reason: null, expected: 'Photo' },
  { lastMessageBody: null, reason: 'nobody_there', expected: 'Nobody is there' },
  { lastMessageBody: null, reason: null, expected: 'Tell us what happened.' },
] as const)('previews a ticket as "$expected"', ({ expected, ...ticket }) => {
  expect(getTicketPreview(ticket, TRANSLATORS.en)).toBe(expected);
});
